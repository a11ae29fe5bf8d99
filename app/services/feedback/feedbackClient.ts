import type {FeedbackPayload, FeedbackResult} from '../../domain/feedback';
import {NetworkError} from '../network/networkError';
import type {NetworkGate} from '../network/networkGate';

/** Leaves time to upload a chat of several megabytes on a slow connection. */
const TIMEOUT_MS = 60_000;

export interface FeedbackClient {
  /** Resolves to `sent` only after a 2xx response. */
  postFeedback(payload: FeedbackPayload): Promise<FeedbackResult>;
}

export function createFeedbackClient(network: NetworkGate, url: string): FeedbackClient {
  return {
    async postFeedback(payload) {
      try {
        const {statusCode} = await network.requestJson({
          feature: 'feedback',
          url,
          body: payload,
          timeoutMs: TIMEOUT_MS,
        });
        return statusCode >= 200 && statusCode < 300 ? 'sent' : 'failed';
      } catch (error) {
        if (error instanceof NetworkError) {
          return 'failed';
        }
        throw error;
      }
    },
  };
}
