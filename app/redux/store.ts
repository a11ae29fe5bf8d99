import {configureStore, createListenerMiddleware, type Store} from '@reduxjs/toolkit';
import {type AppServices, createAppServices} from '../services/appServices';
import type {Services} from '../services/services';
import {addChatListeners} from './listeners/chatListeners';
import {addConversationListListeners} from './listeners/conversationListListeners';
import {addDeviceListeners} from './listeners/deviceListeners';
import {addEngineListeners} from './listeners/engineListeners';
import {addFailureListeners} from './listeners/failureListeners';
import {addModelListeners} from './listeners/modelListeners';
import {addOnlineListeners} from './listeners/onlineListeners';
import {rootReducer} from './rootReducer';
import {deviceLanguageChanged} from './slices/sessionSlice';
import type {AppDispatch, RootState} from './types';

export type AppStore = Store<RootState> & {dispatch: AppDispatch};

export function createAppStore(services: Services): AppStore {
  const appServices = createAppServices(services);
  const {middleware, startListening} = createListenerMiddleware<
    RootState,
    AppDispatch,
    AppServices
  >({extra: appServices});
  // First, so that the network gate knows of a change before another listener makes a request.
  addOnlineListeners(startListening);
  addChatListeners(startListening);
  addDeviceListeners(startListening);
  addEngineListeners(startListening);
  addConversationListListeners(startListening);
  addFailureListeners(startListening);
  addModelListeners(startListening);

  const store = configureStore({
    reducer: rootReducer,
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: appServices},
        // Both development checks traverse the whole state for every streamed token.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(middleware),
    enhancers: getDefaultEnhancers => getDefaultEnhancers({autoBatch: false}),
  });
  store.dispatch(deviceLanguageChanged(services.device.getLanguage()));
  return store;
}
