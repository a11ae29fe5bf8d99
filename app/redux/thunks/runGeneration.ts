import type {Conversation} from '../../domain/conversation';
import type {Settings} from '../../domain/settings';
import {createAppAsyncThunk} from '../createAppAsyncThunk';
import {selectUnsentDraft} from '../selectors/chatSelectors';
import {type LoadTarget, selectChatModel} from '../selectors/engineSelectors';
import {selectGeneration, selectPendingMessage} from '../selectors/generationSelectors';
import {selectIsSearchAvailable} from '../selectors/onlineSelectors';
import {draftChanged} from '../slices/composerSlice';
import {
  deletionEnded,
  deletionStarted,
  generationEnded,
  type GenerationRequest,
  generationStarted,
} from '../slices/generationSlice';
import type {AppThunk} from '../types';
import {resolveLoadTarget} from './engineThunks';
import {resolveConversation} from './resolveConversation';

/** A snapshot from the start of a generation, so that later changes do not disturb it. */
export interface GenerationContext {
  conversation: Conversation;
  request: GenerationRequest;
  settings: Settings;
  usesSearch: boolean;
  target: LoadTarget;
  signal: AbortSignal;
}

/** Runs task as the app's one generation, for the open chat. Does nothing while another runs. */
export function runGeneration(
  request: GenerationRequest,
  task: (context: GenerationContext) => Promise<void>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, {generationSlot}) => {
    const state = getState();
    const {chat, generation, settings} = state;
    const {conversationId} = chat;
    const model = selectChatModel(state);
    const isBlocked = generation.active !== null || generation.pendingDeletionCount > 0;
    if (isBlocked || conversationId === null || chat.status !== 'ready' || !model) {
      return;
    }

    dispatch(generationStarted({conversationId, request}));
    await generationSlot.runTask(async signal => {
      try {
        const text = 'draft' in request ? request.draft.text : '';
        const conversation = await dispatch(resolveConversation(conversationId, model, text));
        const target = await dispatch(resolveLoadTarget(model));
        const usesSearch = chat.isSearchOn && selectIsSearchAvailable(state);
        await task({conversation, request, settings, usesSearch, target, signal});
      } finally {
        if (selectPendingMessage(getState(), conversationId)) {
          dispatch(
            draftChanged({conversationId, draft: selectUnsentDraft(getState(), conversationId)}),
          );
        }
        dispatch(generationEnded());
      }
    });
  };
}

/** Resolves when the conversation's partial reply, if any, is stored. Does not wait for the engine. */
export const stopGeneration = createAppAsyncThunk(
  'generation/stop',
  async (conversationId: string, {getState, extra}) => {
    if (selectGeneration(getState(), conversationId)) {
      await extra.generationSlot.abortTask();
    }
  },
);

/** Stops the conversation's generation and blocks a new one, which could store deleted rows again. */
export function runDeletion(
  conversationId: string,
  task: () => Promise<void>,
): AppThunk<Promise<void>> {
  return async dispatch => {
    dispatch(deletionStarted());
    try {
      await dispatch(stopGeneration(conversationId));
      await task();
    } finally {
      dispatch(deletionEnded());
    }
  };
}
