import type {Draft} from '../../domain/conversation';
import {selectDraft} from '../selectors/chatSelectors';
import {draftChanged} from '../slices/composerSlice';
import type {AppThunk} from '../types';

/** Lets a component change the draft without selecting it, which would render it on each keystroke. */
export function updateDraft(
  conversationId: string,
  getChanges: (draft: Draft) => Partial<Draft>,
): AppThunk {
  return (dispatch, getState) => {
    const draft = selectDraft(getState(), conversationId);
    dispatch(draftChanged({conversationId, draft: {...draft, ...getChanges(draft)}}));
  };
}
