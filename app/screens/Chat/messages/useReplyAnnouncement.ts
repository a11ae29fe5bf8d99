import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import {getIncompleteReason} from '../../../domain/chat/incompleteReply';
import {getPlainText} from '../../../domain/chat/messageText';
import {useAppSelector} from '../../../redux/hooks';
import {selectReplyGeneration} from '../../../redux/selectors/chatViewSelectors';

/** Has the screen reader speak a reply once, when it ends, or say why it ended early. */
export function useReplyAnnouncement(): void {
  const {t} = useTranslation();
  const replyId = useAppSelector(state => selectReplyGeneration(state)?.replyId ?? null);
  const newestMessage = useAppSelector(state => state.chat.messages.at(-1));
  const previousReplyId = useRef(replyId);

  useEffect(() => {
    if (replyId === null && newestMessage?.id === previousReplyId.current) {
      const reason = getIncompleteReason(newestMessage);
      AccessibilityInfo.announceForAccessibility(
        reason ? t(`chat.message.${reason}`) : getPlainText(newestMessage),
      );
    }
    previousReplyId.current = replyId;
  }, [newestMessage, replyId, t]);
}
