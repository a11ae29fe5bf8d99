import type {Language} from '../../domain/language';
import type {SearchOutcome} from '../../domain/webSearch';

export interface SearchClient {
  /** Never rejects. The outcome is `cancelled` only when signal is aborted. */
  searchWeb(text: string, language: Language, signal: AbortSignal): Promise<SearchOutcome>;
}
