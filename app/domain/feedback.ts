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

export interface FeedbackForm {
  submissionId: string;
  state: FeedbackSubmission['state'];
  payload: FeedbackPayload;
}

export type FeedbackResult = 'sent' | 'failed';

export const MAX_COMMENT_LENGTH = 4000;

export function isCommentTooLong(comment: string): boolean {
  return comment.length > MAX_COMMENT_LENGTH;
}

export function isFormEditable({state, payload}: FeedbackForm): boolean {
  return (state === 'draft' || state === 'failed') && payload.messages.length > 0;
}

export function canSendForm(form: FeedbackForm): boolean {
  return isFormEditable(form) && !isCommentTooLong(form.payload.comment);
}

export function createSubmission({submissionId, state, payload}: FeedbackForm): FeedbackSubmission {
  const {conversationId, comment, publishConsent} = payload;
  return {id: submissionId, conversationId, comment, publishConsent, sentAt: null, state};
}
