import {findConversation} from '../../database/conversationRepository';
import {conversationSaved} from '../conversationActions';
import type {AppThunk} from '../types';

/** Reads a conversation after a write, and passes it to the screens that show it. */
export function publishConversation(conversationId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {database}) => {
    const conversation = await findConversation(database, conversationId);
    if (conversation) {
      dispatch(conversationSaved(conversation));
    }
  };
}
