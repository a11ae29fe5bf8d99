import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {IconButton} from '../../../components/IconButton';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import {
  selectEngineUnavailableReason,
  selectReplyGeneration,
} from '../../../redux/selectors/chatViewSelectors';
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
  const unavailableReason = useAppSelector(selectEngineUnavailableReason);
  const canSend = hasSendableText && unavailableReason === null;

  function sendText(): void {
    // The reply needs the room.
    Keyboard.dismiss();
    dispatch(isEditing ? sendEdit(conversationId) : sendMessage(conversationId));
  }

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
      onPress={sendText}
    />
  );
}
