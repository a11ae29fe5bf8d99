import {selectNetworkPolicy} from '../selectors/onlineSelectors';
import {addressesLoaded} from '../slices/onlineSlice';
import {appStarted, foregroundChanged} from '../slices/sessionSlice';
import {failInterruptedFeedback, saveFeedbackDraft} from '../thunks/feedbackThunks';
import {loadNetworkActivity} from '../thunks/networkActivityThunks';
import {checkSearchKey, removeSearchKey} from '../thunks/searchKeyThunks';
import type {StartListening} from '../types';

/** Must be added before any listener that starts a request, which needs the new policy. */
export function addOnlineListeners(startListening: StartListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      state.settings !== previousState.settings ||
      state.session !== previousState.session ||
      state.online !== previousState.online,
    effect: (_action, {getState, extra}) =>
      extra.network.setPolicy(selectNetworkPolicy(getState())),
  });

  startListening({
    actionCreator: appStarted,
    effect: ({payload}, {dispatch, extra}) => {
      dispatch(addressesLoaded(extra.addresses));
      // On iOS a keychain item survives the removal of the app.
      dispatch(payload.isFirstLaunch ? removeSearchKey() : checkSearchKey());
      dispatch(failInterruptedFeedback());
      dispatch(loadNetworkActivity());
      extra.activityLog.addEntryListener(() => dispatch(loadNetworkActivity()));
    },
  });

  // The system can end the process in the background.
  startListening({
    predicate: action => foregroundChanged.match(action) && !action.payload,
    effect: (_action, {dispatch}) => dispatch(saveFeedbackDraft()),
  });
}
