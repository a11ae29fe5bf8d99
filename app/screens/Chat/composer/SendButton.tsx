import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../components/IconButton';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import {selectReplyGeneration} from '../../../redux/selectors/chatViewSelectors';
import {selectLoadFailure} from '../../../redux/selectors/engineSelectors';
import {triggerHaptic} from '../../../redux/thunks/deviceThunks';
import {sendEdit, sendMessage} from '../../../redux/thunks/replyThunks';
import {stopGeneration} from '../../../redux/thunks/runGeneration';

interface Props {
  conversationId: string;
  isEditing: boolean;
  hasSendableText: boolean;
}

/** Becomes Stop while this chat generates a reply. */
export function SendButton({conversationId, isEditing, hasSendableText}: Props): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isReplying = useAppSelector(state => selectReplyGeneration(state) !== null);
  const isEngineAvailable = useAppSelector(
    state => state.generation.active === null && selectLoadFailure(state) === null,
  );
  const canSend = hasSendableText && isEngineAvailable;

  function stopReply(): void {
    dispatch(triggerHaptic());
    dispatch(stopGeneration(conversationId));
  }

  if (isReplying) {
    return (
      <IconButton
        icon="stop"
        variant="primary"
        label={t('chat.composer.stop')}
        onPress={stopReply}
      />
    );
  }
  return (
    <IconButton
      icon="arrow-up"
      variant={canSend ? 'primary' : 'tinted'}
      label={t('chat.composer.send')}
      isDisabled={!canSend}
      onPress={() => dispatch(isEditing ? sendEdit(conversationId) : sendMessage(conversationId))}
    />
  );
}
