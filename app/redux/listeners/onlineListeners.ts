import {appStarted} from '../slices/sessionSlice';
import type {StartListening} from '../types';

export function addOnlineListeners(startListening: StartListening): void {
  startListening({actionCreator: appStarted, effect: () => undefined});
}
