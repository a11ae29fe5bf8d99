import type {Language} from '../../domain/language';
import type {SearchOutcome} from '../../domain/webSearch';
import type {AppThunk} from '../types';

/** Never rejects. The outcome is `cancelled` only when signal is aborted. */
export function searchWeb(
  text: string,
  language: Language,
  signal: AbortSignal,
): AppThunk<Promise<SearchOutcome>> {
  return async (_dispatch, _getState, {searchClient}) =>
    searchClient?.searchWeb(text, language, signal) ?? {status: 'failed', failure: 'failed'};
}
