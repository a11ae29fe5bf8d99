import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../components/IconButton';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import {
  selectEngineUnavailableReason,
  selectReplyGeneration,
} from '../../../redux/selectors/chatViewSelectors';
import {triggerHaptic} from '../../../redux/thunks/deviceThunks';
import {stopGeneration} from '../../../redux/thunks/runGeneration';

interface Props {
  conversationId: string;
  hasSendableText: boolean;
  onSend: () => void;
}

/** Becomes Stop while this chat generates a reply. */
export function SendButton({conversationId, hasSendableText, onSend}: Props): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isReplying = useAppSelector(state => selectReplyGeneration(state) !== null);
  const unavailableReason = useAppSelector(selectEngineUnavailableReason);
  const canSend = hasSendableText && unavailableReason === null;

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
      onPress={onSend}
    />
  );
}
