export interface FeedbackSubmission {
  id: string;
  conversationId: string;
  comment: string;
  publishConsent: boolean;
  sentAt: number | null;
  state: 'draft' | 'sending' | 'sent' | 'failed';
}
