import {
  EngineError,
  type CompletionResult,
  type LoadParameters,
} from '../../app/services/inferenceEngine';
import type {
  GenerationRequest,
  LlamaSession,
  SessionProperties,
} from '../../app/services/llama/llamaSession';

/** One connection to this path carries one LlamaSession. */
export const BRIDGE_PATH = '/engine';

export interface ServerFunctions extends Pick<
  LlamaSession,
  'formatChat' | 'countTokens' | 'release'
> {
  openSession(parameters: LoadParameters): Promise<SessionProperties>;
  generateText(request: GenerationRequest): Promise<CompletionResult>;
  abortGeneration(): void;
}

export interface ClientFunctions {
  reportProgress(fraction: number): void;
  reportText(text: string): void;
}

/** The birpc options of both ends. An error keeps its message, and an EngineError its code. */
export const CHANNEL_OPTIONS = {
  timeout: -1,
  serialize: (message: unknown): string =>
    JSON.stringify(message, (_key, value) =>
      value instanceof Error
        ? {errorMessage: value.message, code: value instanceof EngineError ? value.code : null}
        : value,
    ),
  deserialize: (data: unknown): unknown =>
    JSON.parse(String(data), (_key, value) => {
      if (typeof value?.errorMessage !== 'string') {
        return value;
      }
      const {code, errorMessage} = value;
      return code ? new EngineError(code, errorMessage) : new Error(errorMessage);
    }),
};
