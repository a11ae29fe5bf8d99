import type {Message} from './conversation';

export interface FeedbackSubmission {
  id: string;
  conversationId: string;
  comment: string;
  publishConsent: boolean;
  sentAt: number | null;
  state: 'draft' | 'sending' | 'sent' | 'failed';
}

export type FeedbackMessage = Pick<Message, 'role' | 'content'>;

/** The request body. The sheet shows and edits this object, so the preview is what is sent. */
export interface FeedbackPayload {
  conversationId: string;
  comment: string;
  publishConsent: boolean;
  messages: FeedbackMessage[];
}

export const MAX_COMMENT_LENGTH = 4000;

export function isCommentTooLong(comment: string): boolean {
  return comment.length > MAX_COMMENT_LENGTH;
}

/** Keeps the role and content of each message that the preview can show. */
export function createFeedbackMessages(messages: Message[]): FeedbackMessage[] {
  return messages
    .filter(({role, content}) => role !== 'system' && content.trim() !== '')
    .map(({role, content}) => ({role, content}));
}
