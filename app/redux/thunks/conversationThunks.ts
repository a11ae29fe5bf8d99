import {v4 as createUuid} from 'uuid';
import {deleteConversationRows, updateConversation} from '../../database/conversationRepository';
import {findUnsentConversationId} from '../../database/draftRepository';
import {collapseWhitespace} from '../../domain/text';
import {conversationDeleted} from '../conversationActions';
import {createAppAsyncThunk} from '../createAppAsyncThunk';
import {publishConversation} from './publishConversation';
import {runDeletion} from './runGeneration';

/** Resolves to the ID for the Chat route. An unsent chat's ID is reused, which restores its draft. */
export const getNewConversationId = createAppAsyncThunk(
  'conversations/getNewId',
  async (_: void, {extra}) => (await findUnsentConversationId(extra.database)) ?? createUuid(),
);

export const renameConversation = createAppAsyncThunk(
  'conversations/rename',
  async ({conversationId, title}: {conversationId: string; title: string}, {dispatch, extra}) => {
    await updateConversation(extra.database, conversationId, {title: collapseWhitespace(title)});
    await dispatch(publishConversation(conversationId));
  },
);

export const pinConversation = createAppAsyncThunk(
  'conversations/pin',
  async (
    {conversationId, isPinned}: {conversationId: string; isPinned: boolean},
    {dispatch, extra},
  ) => {
    await updateConversation(extra.database, conversationId, {isPinned});
    await dispatch(publishConversation(conversationId));
  },
);

export const deleteConversation = createAppAsyncThunk(
  'conversations/delete',
  async (conversationId: string, {dispatch, extra}) => {
    await dispatch(
      runDeletion(conversationId, async () => {
        await deleteConversationRows(extra.database, conversationId);
        dispatch(conversationDeleted(conversationId));
      }),
    );
  },
);
