import {appStarted} from '../slices/sessionSlice';
import type {StartListening} from '../types';

export function addModelListeners(startListening: StartListening): void {
  startListening({actionCreator: appStarted, effect: () => undefined});
}
