import type {PromptMessage} from '../../domain/prompt/prompt';
import type {SamplingSettings} from '../../domain/settings';
import type {CompletionResult, LoadParameters} from '../inferenceEngine';

export interface SessionProperties {
  usesGpu: boolean;
  controlTokens: string[];
  /** The tokens that generateText adds to every prompt, such as BOS. */
  addedTokenCount: number;
}

export interface GenerationRequest {
  promptText: string;
  maxNewTokens: number;
  sampling: SamplingSettings;
}

/** One model, loaded by a llama.cpp binding. Every method parses control tokens in its text. */
export interface LlamaSession extends SessionProperties {
  /** Applies the model's chat template, up to the start of the assistant's reply. */
  formatChat(messages: PromptMessage[]): Promise<string>;
  /** Excludes addedTokenCount. */
  countTokens(text: string): Promise<number>;
  /** Requires a signal that is not yet aborted. onText can still be called after an abort. */
  generateText(
    request: GenerationRequest,
    onText: (text: string) => void,
    signal: AbortSignal,
  ): Promise<CompletionResult>;
  release(): Promise<void>;
}

export type OpenSession = (
  parameters: LoadParameters,
  onProgress: (fraction: number) => void,
) => Promise<LlamaSession>;
