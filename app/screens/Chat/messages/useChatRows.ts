import {useMemo} from 'react';
import {shallowEqual} from 'react-redux';
import {buildChatRows, type ChatRow, type ChatRowsInput} from '../../../domain/chat/chatRows';
import {useAppSelector} from '../../../redux/hooks';
import {selectVisibleMessages} from '../../../redux/selectors/chatSelectors';
import {selectReplyGeneration} from '../../../redux/selectors/chatViewSelectors';
import {selectPendingMessage} from '../../../redux/selectors/generationSelectors';
import {useStartOfToday} from '../../../hooks/useStartOfToday';

export function useChatRows(conversationId: string): ChatRow[] {
  const startOfToday = useStartOfToday();
  const input = useAppSelector((state): ChatRowsInput => {
    const {hasOlderMessages, hasNewerMessages, summary, contextUsage} = state.chat;
    const generation = selectReplyGeneration(state);
    return {
      messages: selectVisibleMessages(state),
      hasOlderMessages,
      hasNewerMessages,
      summary,
      contextStartSequence: contextUsage?.startSequence ?? null,
      pendingMessage: selectPendingMessage(state, conversationId),
      isWaiting: generation !== null && generation.phase !== 'writing',
      startOfToday,
    };
  }, shallowEqual);
  return useMemo(() => buildChatRows(input), [input]);
}
