import type {RootState} from '../types';

/** True only when the database is known to have no conversation. */
export function selectIsListEmpty({conversationList}: RootState): boolean {
  const {status, items, nextCursor} = conversationList;
  return status === 'ready' && items.length === 0 && nextCursor === null;
}
