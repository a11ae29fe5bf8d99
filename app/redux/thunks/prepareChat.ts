import isMatch from 'lodash/isMatch';
import {updateConversation} from '../../database/conversationRepository';
import {type Conversation, isSendable} from '../../domain/conversation';
import {computeTokenBudget} from '../../domain/prompt/tokenBudget';
import {countText, type ModelSession} from '../../services/inference/modelSession';
import {
  type ChatPrompt,
  planChatPrompt,
  planNextPrompt,
} from '../../services/inference/planChatPrompt';
import {createAppAsyncThunk} from '../createAppAsyncThunk';
import {selectDraft} from '../selectors/chatSelectors';
import {selectChatModel, selectLoadFailure} from '../selectors/engineSelectors';
import {contextMeasured} from '../slices/chatSlice';
import {engineStatusChanged} from '../slices/engineSlice';
import type {AppThunk, RootState} from '../types';
import {resolveLoadTarget} from './engineThunks';
import {resolveConversation} from './resolveConversation';
import {runWithModel} from './runWithModel';

function shouldPrefill(state: RootState, conversationId: string): boolean {
  const {chat, engine} = state;
  const draft = selectDraft(state, conversationId);
  const isAboutToWrite = chat.isInputFocused || draft.text !== '' || chat.hasMovedPrefix;
  return isAboutToWrite && draft.rewriteAction === null && engine.lastMemoryWarningAt === null;
}

function measureContext(
  session: ModelSession,
  conversation: Conversation,
): AppThunk<Promise<ChatPrompt>> {
  return async (dispatch, getState) => {
    const {promptTokenLimit} = computeTokenBudget(
      session.contextSize,
      getState().settings.maxNewTokens,
    );
    const prompt = await planNextPrompt(session, {conversation, tokenLimit: promptTokenLimit});
    dispatch(contextMeasured({conversationId: conversation.id, usage: prompt.usage}));
    if (!isMatch(conversation, prompt.contextFields)) {
      await updateConversation(session.database, conversation.id, prompt.contextFields);
    }
    return prompt;
  };
}

/** Evaluates the history with the draft, so that a trim which the draft causes happens before Send. */
async function prefillDraft(
  session: ModelSession,
  conversation: Conversation,
  emptyPrompt: ChatPrompt,
  text: string,
  signal: AbortSignal,
): Promise<void> {
  const {tokenLimit} = emptyPrompt.usage;
  const prompt = isSendable(text)
    ? await planChatPrompt(session, {
        conversation,
        tokenLimit,
        newestMessage: await countText(session, text.trim()),
      })
    : emptyPrompt;
  if (prompt.status === 'ready' && !signal.aborted) {
    await session.engine.prefill({messages: prompt.messages}, signal);
  }
}

/** Loads the open chat's model, updates the meter, and prefills when the user is about to write. */
export const prepareChat = createAppAsyncThunk(
  'chat/prepare',
  (_: void, {dispatch, getState, extra}) =>
    extra.preparationSlot.runTask(async signal => {
      const state = getState();
      const {conversationId, status} = state.chat;
      const model = selectChatModel(state);
      const isEngineAvailable =
        state.session.isInForeground && !state.generation.active && !selectLoadFailure(state);
      if (conversationId === null || status !== 'ready' || !model || !isEngineAvailable) {
        return;
      }

      const {text} = selectDraft(state, conversationId);
      const conversation = await dispatch(resolveConversation(conversationId, model, text));
      const target = await dispatch(resolveLoadTarget(model));
      await dispatch(
        runWithModel(target, signal, async session => {
          const prompt = await dispatch(measureContext(session, conversation));
          if (shouldPrefill(getState(), conversationId) && !(await extra.device.isLowPowerMode())) {
            await prefillDraft(session, conversation, prompt, text, signal);
          }
        }),
      );
    }),
);

export function retryLoad(): AppThunk {
  return dispatch => {
    dispatch(engineStatusChanged({kind: 'unloaded'}));
    dispatch(prepareChat());
  };
}
