import type {Prompt} from '../domain/prompt/prompt';
import type {SamplingSettings} from '../domain/settings';

export interface LoadParameters {
  /** An absolute path. */
  modelPath: string;
  contextSize: number;
  /** False forces the CPU, also on a device that offers GPU offload. */
  allowGpu: boolean;
}

export interface LoadResult {
  usesGpu: boolean;
}

export interface CompletionRequest {
  prompt: Prompt;
  maxNewTokens: number;
  sampling: SamplingSettings;
}

export interface CompletionResult {
  /** `length` covers both maxNewTokens and a full context. */
  stopReason: 'endOfTurn' | 'length' | 'aborted';
  /** The size of the prompt as the engine counted it. Unspecified after an abort. */
  promptTokenCount: number;
}

export type EngineErrorCode =
  'loadFailed' | 'outOfMemory' | 'notLoaded' | 'busy' | 'promptTooLarge' | 'generationFailed';

export class EngineError extends Error {
  readonly code: EngineErrorCode;

  constructor(code: EngineErrorCode, message: string) {
    super(message);
    this.name = 'EngineError';
    this.code = code;
  }
}

/**
 * Runs one model, one operation at a time. Failures reject with an EngineError.
 *
 * Every text is data: the engine neutralises the model's control tokens in it. The longest common
 * token prefix with the previous prefill or completion is not evaluated again.
 */
export interface InferenceEngine {
  /** Requires that no model is loaded. onProgress receives a fraction from 0 to 1. */
  load(parameters: LoadParameters, onProgress: (fraction: number) => void): Promise<LoadResult>;
  /** Counts text as message content, without BOS or template markers. */
  countTextTokens(text: string): Promise<number>;
  /** Counts exactly the tokens that complete evaluates for this prompt with an empty cache. */
  countPromptTokens(prompt: Prompt): Promise<number>;
  /** Evaluates the prompt into the cache. An abort resolves at the next batch and keeps the work. */
  prefill(prompt: Prompt, signal: AbortSignal): Promise<void>;
  /**
   * Generates a reply. onToken receives whole characters, never prompt.replyPrefix, and nothing
   * after an abort. The concatenation of its arguments is the generated text.
   */
  complete(
    request: CompletionRequest,
    onToken: (text: string) => void,
    signal: AbortSignal,
  ): Promise<CompletionResult>;
  /** Frees the model. Does nothing when none is loaded. */
  release(): Promise<void>;
}
