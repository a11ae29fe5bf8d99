import type {Message} from '../conversation';
import type {SearchTerm} from './searchTerms';

/** A title or a message that contains every term of a query. */
export interface SearchMatch {
  /** The ID of the message, or of the conversation when its title matches. */
  id: string;
  conversationId: string;
  title: string;
  timestamp: number;
  /** Null when the title matches. */
  message: Pick<Message, 'role' | 'content'> | null;
}

export interface SearchOutcome {
  /** The terms as they were matched, for highlighting. */
  terms: SearchTerm[];
  /** Titles, then messages, each newest first. */
  matches: SearchMatch[];
}
