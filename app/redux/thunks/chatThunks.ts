import {findConversation, updateConversation} from '../../database/conversationRepository';
import {writeAtomically} from '../../database/database';
import {readDraft, writeDraft} from '../../database/draftRepository';
import {
  countMessages,
  deleteMessageRow,
  findMessage,
  type MessageFilter,
} from '../../database/messageRepository';
import {readMessageWindow, readNewerPage, readOlderPage} from '../../database/messageWindow';
import {findSummary} from '../../database/summaryRepository';
import type {Message} from '../../domain/conversation';
import {createAppAsyncThunk} from '../createAppAsyncThunk';
import {selectUnsentDraft} from '../selectors/chatSelectors';
import {selectActiveModel} from '../selectors/modelSelectors';
import {
  chatLoaded,
  chatLoadFailed,
  chatOpened,
  messageRemoved,
  newerPageLoaded,
  olderPageLoaded,
} from '../slices/chatSlice';
import {draftLoaded, editChanged} from '../slices/composerSlice';
import {publishConversation} from './publishConversation';
import {assignModel} from './resolveConversation';
import {runDeletion} from './runGeneration';

interface ChatPosition {
  conversationId: string;
  /** Loads the messages around this one instead of the newest. */
  messageId?: string;
  /** Defaults to whether messageId is summarised. */
  showsSummarised?: boolean;
}

function createFilter(conversationId: string, showsSummarised: boolean): MessageFilter {
  return showsSummarised ? {conversationId} : {conversationId, summarised: false};
}

/** Replaces the open chat's loaded messages. */
export const loadChat = createAppAsyncThunk(
  'chat/load',
  async (position: ChatPosition, {dispatch, extra: {database}}) => {
    const {conversationId, messageId} = position;
    try {
      dispatch(draftLoaded({conversationId, draft: await readDraft(database, conversationId)}));
      const centerMessage = messageId === undefined ? null : await findMessage(database, messageId);
      const showsSummarised = position.showsSummarised ?? centerMessage?.summarised ?? false;
      // Queued together, so that a reply's write cannot fall between the reads.
      const [conversation, summary, summarisedCount, messageWindow] = await Promise.all([
        findConversation(database, conversationId),
        findSummary(database, conversationId),
        countMessages(database, {conversationId, summarised: true}),
        readMessageWindow(
          database,
          createFilter(conversationId, showsSummarised),
          centerMessage?.sequence,
        ),
      ]);
      dispatch(
        chatLoaded({
          conversationId,
          conversation,
          summary,
          summarisedCount,
          showsSummarised,
          ...messageWindow,
        }),
      );
    } catch {
      dispatch(chatLoadFailed(conversationId));
    }
  },
);

/** The Chat screen dispatches this when it mounts, and chatClosed when it unmounts. */
export const openChat = createAppAsyncThunk(
  'chat/open',
  async (position: ChatPosition, {dispatch}) => {
    dispatch(chatOpened(position.conversationId));
    await dispatch(loadChat(position));
  },
);

export const loadOlderMessages = createAppAsyncThunk(
  'chat/loadOlder',
  async (_: void, {dispatch, getState, extra}) => {
    const {messages, hasOlderMessages, showsSummarised} = getState().chat;
    const [anchor] = messages;
    if (anchor && hasOlderMessages) {
      const filter = {
        ...createFilter(anchor.conversationId, showsSummarised),
        endSequence: anchor.sequence,
      };
      dispatch(
        olderPageLoaded({anchorId: anchor.id, ...(await readOlderPage(extra.database, filter))}),
      );
    }
  },
);

export const loadNewerMessages = createAppAsyncThunk(
  'chat/loadNewer',
  async (_: void, {dispatch, getState, extra}) => {
    const {messages, hasNewerMessages, showsSummarised} = getState().chat;
    const anchor = messages.at(-1);
    if (anchor && hasNewerMessages) {
      const filter = {
        ...createFilter(anchor.conversationId, showsSummarised),
        startSequence: anchor.sequence + 1,
      };
      dispatch(
        newerPageLoaded({anchorId: anchor.id, ...(await readNewerPage(extra.database, filter))}),
      );
    }
  },
);

/** Stops the chat's generation first, because its prompt holds the message. */
export const deleteMessage = createAppAsyncThunk(
  'chat/deleteMessage',
  async (message: Message, {dispatch, getState, extra: {database}}) => {
    const {id, conversationId} = message;
    await dispatch(
      runDeletion(conversationId, async () => {
        await writeAtomically(database, [
          deleteMessageRow(database, id),
          updateConversation(database, conversationId, {
            contextKey: null,
            contextStartMessageId: null,
          }),
        ]);
        dispatch(messageRemoved(message));
      }),
    );
    if (getState().composer.edits[conversationId]?.messageId === id) {
      dispatch(editChanged({conversationId, edit: null}));
    }
    await dispatch(publishConversation(conversationId));
  },
);

export const switchToActiveModel = createAppAsyncThunk(
  'chat/switchModel',
  async (conversationId: string, {dispatch, getState}) => {
    const model = selectActiveModel(getState());
    if (model) {
      await dispatch(assignModel(conversationId, model));
    }
  },
);

export const saveDraft = createAppAsyncThunk(
  'chat/saveDraft',
  async (conversationId: string, {getState, extra}) => {
    const isDraftLoaded = getState().composer.drafts[conversationId] !== undefined;
    if (isDraftLoaded) {
      await writeDraft(
        extra.database,
        conversationId,
        selectUnsentDraft(getState(), conversationId),
      );
    }
  },
);
