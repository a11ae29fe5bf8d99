import {isAnyOf} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import {selectChatModel} from '../selectors/engineSelectors';
import {chatClosed, chatOpened, summaryStored} from '../slices/chatSlice';
import {draftChanged} from '../slices/composerSlice';
import {generationStarted} from '../slices/generationSlice';
import {foregroundChanged} from '../slices/sessionSlice';
import {deleteMessage, saveDraft} from '../thunks/chatThunks';
import {prepareChat} from '../thunks/prepareChat';
import type {RootState, StartListening} from '../types';

const DRAFT_SAVE_DELAY_MS = 300;
const DRAFT_PREFILL_DELAY_MS = 700;

/** A change in any of these values restarts prepareChat, which aborts its previous run. */
function selectPreparationInputs(state: RootState): unknown[] {
  const {chat, engine, generation, session, settings} = state;
  return [
    chat.conversationId,
    chat.status,
    chat.isInputFocused,
    engine.sessionContextSize,
    engine.fallbackContextSizes,
    generation.active === null,
    session.isInForeground,
    settings.contextSize,
    settings.maxNewTokens,
    selectChatModel(state)?.id,
  ];
}

const isHistoryChange = isAnyOf(summaryStored, deleteMessage.fulfilled);

function addPreparationListeners(startListening: StartListening): void {
  startListening({
    predicate: (action, state, previousState) =>
      isHistoryChange(action) ||
      !shallowEqual(selectPreparationInputs(state), selectPreparationInputs(previousState)),
    effect: (_action, {dispatch}) => {
      dispatch(prepareChat());
    },
  });
  startListening({
    actionCreator: draftChanged,
    effect: async (_action, {dispatch, cancelActiveListeners, delay}) => {
      cancelActiveListeners();
      await delay(DRAFT_PREFILL_DELAY_MS);
      dispatch(prepareChat());
    },
  });
}

function addDraftListeners(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(draftChanged, generationStarted, foregroundChanged, chatOpened, chatClosed),
    effect: async (action, {dispatch, getOriginalState, cancelActiveListeners, delay}) => {
      const {conversationId} = getOriginalState().chat;
      cancelActiveListeners();
      if (draftChanged.match(action)) {
        await delay(DRAFT_SAVE_DELAY_MS);
      }
      if (conversationId !== null) {
        dispatch(saveDraft(conversationId));
      }
    },
  });
}

export function addChatListeners(startListening: StartListening): void {
  addPreparationListeners(startListening);
  addDraftListeners(startListening);
}
