import type {Prompt} from '../../app/domain/prompt/prompt';
import type {
  CompletionRequest,
  CompletionResult,
  InferenceEngine,
} from '../../app/services/inferenceEngine';

interface CompletionOptions extends Partial<CompletionRequest> {
  signal?: AbortSignal;
  onToken?: () => void;
}

interface CollectedCompletion extends CompletionResult {
  tokens: string[];
  text: string;
}

export function createPrompt(userText: string, replyPrefix?: string): Prompt {
  return {
    messages: [
      {role: 'system', content: 'Svar kort.'},
      {role: 'user', content: userText},
    ],
    replyPrefix,
  };
}

/** Runs a completion, greedy by default, and collects its tokens. */
export async function completeText(
  engine: InferenceEngine,
  {signal = new AbortController().signal, onToken, ...overrides}: CompletionOptions = {},
): Promise<CollectedCompletion> {
  const request: CompletionRequest = {
    prompt: createPrompt('Skriv et digt om havet'),
    maxNewTokens: 16,
    sampling: {temperature: 0, topK: 40, topP: 1, repeatPenalty: 1},
    ...overrides,
  };
  const tokens: string[] = [];
  const handleToken = (token: string): void => {
    tokens.push(token);
    onToken?.();
  };
  const result = await engine.complete(request, handleToken, signal);
  return {...result, tokens, text: tokens.join('')};
}
