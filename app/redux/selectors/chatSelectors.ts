import {createSelector} from '@reduxjs/toolkit';
import findLast from 'lodash/findLast';
import {type Draft, EMPTY_DRAFT, mergeDrafts, type Message} from '../../domain/conversation';
import type {RootState} from '../types';
import {selectGeneration} from './generationSelectors';

export function selectDraft(state: RootState, conversationId: string): Draft {
  return state.composer.drafts[conversationId] ?? EMPTY_DRAFT;
}

/** The draft, preceded by a sent message that is not stored yet. */
export function selectUnsentDraft(state: RootState, conversationId: string): Draft {
  const draft = selectDraft(state, conversationId);
  const generation = selectGeneration(state, conversationId);
  return generation?.phase === 'preparing' && generation.request.kind === 'send'
    ? mergeDrafts(generation.request.draft, draft)
    : draft;
}

function selectReplyId(state: RootState): string | null {
  return state.generation.active?.replyId ?? null;
}

/** The previous reply stays stored until its replacement has succeeded. */
function selectReplacedMessageId({generation: {active}}: RootState): string | null {
  return active?.request.kind === 'regenerate' && active.replyId !== null
    ? active.request.replacedMessageId
    : null;
}

/** The loaded messages of the open chat. Only the reply being generated has the status streaming. */
export const selectVisibleMessages = createSelector(
  [(state: RootState) => state.chat.messages, selectReplyId, selectReplacedMessageId],
  (messages, replyId, replacedMessageId): Message[] =>
    messages
      .filter(message => message.id !== replacedMessageId)
      // A failed final write leaves a stored reply with the status streaming.
      .map(message =>
        message.status === 'streaming' && message.id !== replyId
          ? {...message, status: 'stopped'}
          : message,
      ),
);

function selectIsNewestTurnEditable({chat, generation}: RootState): boolean {
  return generation.active === null && !chat.hasNewerMessages;
}

/** The user message that Edit, Regenerate and Continue apply to, while they are available. */
export function selectEditableMessage(state: RootState): Message | null {
  const message = findLast(selectVisibleMessages(state), ({role}) => role === 'user');
  return message && !message.summarised && selectIsNewestTurnEditable(state) ? message : null;
}

/** The reply that Regenerate replaces and Continue extends, while they are available. */
export function selectRegenerableReply(state: RootState): Message | null {
  const message = selectVisibleMessages(state).at(-1);
  return message?.role === 'assistant' && selectEditableMessage(state) ? message : null;
}
