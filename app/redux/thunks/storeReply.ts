import {touchConversation, updateConversation} from '../../database/conversationRepository';
import {writeAtomically} from '../../database/database';
import {writeDraft} from '../../database/draftRepository';
import {
  deleteMessageRow,
  stopInterruptedReplies,
  updateMessage,
  upsertMessage,
} from '../../database/messageRepository';
import type {Message} from '../../domain/conversation';
import type {ReplyPlan} from '../../services/inference/planReply';
import {selectDraft} from '../selectors/chatSelectors';
import {messageRemoved, messageSaved} from '../slices/chatSlice';
import {editChanged, noticeChanged} from '../slices/composerSlice';
import {replyStarted} from '../slices/generationSlice';
import type {AppThunk} from '../types';
import {saveDraft} from './chatThunks';
import {publishConversation} from './publishConversation';
import type {GenerationContext} from './runGeneration';
import type {ReplyEnding} from './streamReply';

export interface ReplyJob extends GenerationContext {
  /** New, edited or already stored. */
  userMessage: Message;
  /** New and empty, or the stored reply that Continue extends. */
  reply: Message;
  /** The stored replies to userMessage that this one replaces. */
  previousReplies: Message[];
}

/** Stores the user's message and the streaming reply, and updates the draft, in one write. */
export function storeReplyStart({
  conversation,
  request,
  userMessage,
  reply,
  previousReplies,
}: ReplyJob): AppThunk<Promise<void>> {
  return async (dispatch, getState, {database}) => {
    const conversationId = conversation.id;
    const streamingReply: Message = {
      ...reply,
      status: 'streaming',
      reachedLengthLimit: false,
      tokenizerModelId: null,
    };
    // The replies to an edited message are obsolete; Regenerate keeps its previous one until the end.
    const obsoleteReplies = request.kind === 'edit' ? previousReplies : [];
    const isUserMessageStored = request.kind === 'regenerate' || request.kind === 'continue';
    const changedMessages = isUserMessageStored ? [streamingReply] : [userMessage, streamingReply];
    await writeAtomically(database, [
      stopInterruptedReplies(database),
      touchConversation(database, conversation, Date.now()),
      ...obsoleteReplies.map(({id}) => deleteMessageRow(database, id)),
      ...changedMessages.map(message => upsertMessage(database, message)),
      writeDraft(database, conversationId, selectDraft(getState(), conversationId)),
    ]);

    obsoleteReplies.forEach(message => dispatch(messageRemoved(message)));
    dispatch(replyStarted({replyId: reply.id, text: reply.content}));
    changedMessages.forEach(message => dispatch(messageSaved(message)));
    // An edit that has changed since it was sent stays in the composer.
    const editedText = getState().composer.edits[conversationId]?.text.trim();
    if (request.kind === 'edit' && editedText === userMessage.content) {
      dispatch(editChanged({conversationId, edit: null}));
    }
    // A save that was queued behind the write above has stored the sent text as the draft.
    dispatch(saveDraft(conversationId));
    await dispatch(publishConversation(conversationId));
  };
}

function discardReply(
  {conversation, reply}: ReplyJob,
  ending: ReplyEnding,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {database}) => {
    if (ending.status === 'error') {
      dispatch(
        noticeChanged({conversationId: conversation.id, notice: {kind: 'regenerateFailed'}}),
      );
    }
    await deleteMessageRow(database, reply.id);
    dispatch(messageRemoved(reply));
  };
}

function keepReply(
  {conversation, reply, previousReplies}: ReplyJob,
  ending: ReplyEnding,
  plan: ReplyPlan | null,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {database}) => {
    const sources = plan?.sources ?? reply.sources;
    const changes = {...ending, sources, usedSearch: sources.length > 0, tokenizerModelId: null};
    try {
      await writeAtomically(database, [
        updateMessage(database, reply.id, changes),
        ...previousReplies.map(({id}) => deleteMessageRow(database, id)),
        updateConversation(database, conversation.id, {
          ...plan?.chatPrompt?.contextFields,
          updatedAt: Date.now(),
        }),
      ]);
      previousReplies.forEach(message => dispatch(messageRemoved(message)));
    } finally {
      // After a failed write the text stays on the screen, where the user can copy it.
      dispatch(messageSaved({...reply, ...changes}));
    }
  };
}

/** Stores the finished reply. A Regenerate that failed or gave no text restores the previous one. */
export function storeReplyEnd(
  job: ReplyJob,
  ending: ReplyEnding,
  plan: ReplyPlan | null,
): AppThunk<Promise<void>> {
  return async dispatch => {
    const isUnusable = ending.status === 'error' || ending.content.trim() === '';
    await dispatch(
      job.request.kind === 'regenerate' && isUnusable
        ? discardReply(job, ending)
        : keepReply(job, ending, plan),
    );
    await dispatch(publishConversation(job.conversation.id));
  };
}
