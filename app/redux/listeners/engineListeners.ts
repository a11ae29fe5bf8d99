import {foregroundChanged} from '../slices/sessionSlice';
import {clearEngineLimits, unloadEngine} from '../thunks/engineThunks';
import type {StartListening} from '../types';

export function addEngineListeners(startListening: StartListening): void {
  // iOS fails GPU work in the background, and its Metal backend then needs a new context.
  startListening({
    actionCreator: foregroundChanged,
    effect: ({payload: isInForeground}, {dispatch, getState, extra: {engineQueue, lifecycle}}) => {
      const isWorking = engineQueue.isBusy || getState().generation.active !== null;
      if (!isInForeground && isWorking && !lifecycle.allowsBackgroundInference) {
        dispatch(unloadEngine());
      }
    },
  });

  // A context size that the user chooses replaces one that the app has imposed.
  startListening({
    predicate: (_action, state, previousState) =>
      state.session.startup === 'ready' &&
      state.settings.contextSize !== previousState.settings.contextSize,
    effect: (_action, {dispatch}) => {
      dispatch(clearEngineLimits());
    },
  });
}
