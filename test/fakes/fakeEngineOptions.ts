import type {CompletionRequest} from '../../app/services/inferenceEngine';

export interface FakeEngineOptions {
  /** When true, a completion without a queued reply waits for emitTokens and finishCompletion. */
  isManual: boolean;
  /** Returns the text after request.prompt.replyPrefix. */
  createReply: (request: CompletionRequest) => string;
  loadDelayMs: number;
  /** The delay for each batch of 32 prompt tokens. */
  batchDelayMs: number;
  tokenDelayMs: number;
  /** A load with a larger contextSize rejects with outOfMemory. */
  maxContextSize: number;
}

export const DEFAULT_OPTIONS: FakeEngineOptions = {
  isManual: false,
  createReply: () => 'This is a scripted reply.',
  loadDelayMs: 0,
  batchDelayMs: 0,
  tokenDelayMs: 0,
  maxContextSize: Infinity,
};
