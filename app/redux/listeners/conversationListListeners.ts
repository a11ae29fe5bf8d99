import {conversationSaved} from '../conversationActions';
import {appStarted} from '../slices/sessionSlice';
import {loadConversationList, reloadListItem} from '../thunks/conversationListThunks';
import type {StartListening} from '../types';

export function addConversationListListeners(startListening: StartListening): void {
  startListening({
    actionCreator: appStarted,
    effect: async (_action, {dispatch}) => {
      await dispatch(loadConversationList());
    },
  });
  startListening({
    actionCreator: conversationSaved,
    effect: async ({payload: conversation}, {dispatch}) => {
      await dispatch(reloadListItem(conversation.id));
    },
  });
}
