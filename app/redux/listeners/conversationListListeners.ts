import type {UnknownAction} from '@reduxjs/toolkit';
import {conversationSaved} from '../conversationActions';
import {backupEnded} from '../slices/backupSlice';
import {appStarted} from '../slices/sessionSlice';
import {loadConversationList, reloadListItem} from '../thunks/conversationListThunks';
import {updateOutdatedSearchIndex} from '../thunks/conversationSearchThunks';
import type {StartListening} from '../types';

function isRestoreResult(action: UnknownAction): boolean {
  return backupEnded.match(action) && action.payload !== null && 'report' in action.payload;
}

export function addConversationListListeners(startListening: StartListening): void {
  startListening({
    predicate: action => appStarted.match(action) || isRestoreResult(action),
    effect: async (_action, {dispatch}) => {
      await dispatch(loadConversationList());
      await dispatch(updateOutdatedSearchIndex());
    },
  });
  startListening({
    actionCreator: conversationSaved,
    effect: async ({payload: conversation}, {dispatch}) => {
      await dispatch(reloadListItem(conversation.id));
    },
  });
}
