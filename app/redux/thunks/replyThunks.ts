import {v4 as createUuid} from 'uuid';
import {listNewestMessages} from '../../database/messageRepository';
import {
  createMessage,
  type Draft,
  isSendable,
  type Message,
  type RewriteAction,
} from '../../domain/conversation';
import {createAppAsyncThunk} from '../createAppAsyncThunk';
import {
  selectDraft,
  selectEditableMessage,
  selectRegenerableReply,
} from '../selectors/chatSelectors';
import type {AppThunk} from '../types';
import {loadChat} from './chatThunks';
import {generateReply} from './generateReply';
import {runGeneration} from './runGeneration';

function createReplyAfter({conversationId, sequence, rewriteAction}: Message): Message {
  return createMessage({
    id: createUuid(),
    conversationId,
    sequence: sequence + 1,
    role: 'assistant',
    content: '',
    createdAt: Date.now(),
    rewriteAction,
  });
}

/** A chat that a search result opened has only older messages loaded. */
function showNewestMessages(conversationId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (getState().chat.hasNewerMessages) {
      await dispatch(loadChat({conversationId}));
    }
  };
}

function appendUserMessage(kind: 'send' | 'rewrite', draft: Draft): AppThunk<Promise<void>> {
  return (dispatch, _getState, {database}) =>
    dispatch(
      runGeneration({kind, draft}, async context => {
        const conversationId = context.conversation.id;
        await dispatch(showNewestMessages(conversationId));
        const [newestMessage] = await listNewestMessages(database, {conversationId}, 1);
        const userMessage = createMessage({
          id: createUuid(),
          conversationId,
          sequence: newestMessage ? newestMessage.sequence + 1 : 0,
          role: 'user',
          content: draft.text.trim(),
          createdAt: Date.now(),
          rewriteAction: draft.rewriteAction,
        });
        await dispatch(
          generateReply({
            ...context,
            userMessage,
            reply: createReplyAfter(userMessage),
            previousReplies: [],
          }),
        );
      }),
    );
}

/** Sends the open chat's draft, as a rewrite when it has a rewriteAction. */
export const sendMessage = createAppAsyncThunk(
  'reply/send',
  async (conversationId: string, {dispatch, getState}) => {
    const draft = selectDraft(getState(), conversationId);
    if (getState().chat.conversationId === conversationId && isSendable(draft.text)) {
      await dispatch(appendUserMessage('send', draft));
    }
  },
);

/** Sends the text of an existing message as a rewrite, and leaves the draft as it is. */
export const rewriteText = createAppAsyncThunk(
  'reply/rewrite',
  (draft: {text: string; rewriteAction: RewriteAction}, {dispatch}) =>
    dispatch(appendUserMessage('rewrite', draft)),
);

/** Replaces the last user message with the composer's edit, and answers it again. */
export const sendEdit = createAppAsyncThunk(
  'reply/sendEdit',
  async (conversationId: string, {dispatch, getState}) => {
    await dispatch(showNewestMessages(conversationId));
    const state = getState();
    const edit = state.composer.edits[conversationId];
    const original = selectEditableMessage(state);
    if (!edit || edit.messageId !== original?.id || !isSendable(edit.text)) {
      return;
    }
    const userMessage = {...original, content: edit.text.trim(), tokenizerModelId: null};
    const previousReplies = state.chat.messages.filter(
      ({sequence}) => sequence > original.sequence,
    );
    await dispatch(
      runGeneration({kind: 'edit'}, context =>
        dispatch(
          generateReply({
            ...context,
            userMessage,
            reply: createReplyAfter(userMessage),
            previousReplies,
          }),
        ),
      ),
    );
  },
);

export const regenerateReply = createAppAsyncThunk(
  'reply/regenerate',
  async (_: void, {dispatch, getState}) => {
    const userMessage = selectEditableMessage(getState());
    const previousReply = selectRegenerableReply(getState());
    if (userMessage && previousReply) {
      const reply = {...createReplyAfter(previousReply), rewriteAction: userMessage.rewriteAction};
      await dispatch(
        runGeneration({kind: 'regenerate', replacedMessageId: previousReply.id}, context =>
          dispatch(
            generateReply({...context, userMessage, reply, previousReplies: [previousReply]}),
          ),
        ),
      );
    }
  },
);

export const continueReply = createAppAsyncThunk(
  'reply/continue',
  async (_: void, {dispatch, getState}) => {
    const userMessage = selectEditableMessage(getState());
    const reply = selectRegenerableReply(getState());
    if (userMessage && reply) {
      await dispatch(
        runGeneration({kind: 'continue'}, context =>
          dispatch(generateReply({...context, userMessage, reply, previousReplies: []})),
        ),
      );
    }
  },
);
