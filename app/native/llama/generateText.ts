import type {CompletionParams, LlamaContext, NativeCompletionResult} from 'llama.rn';
import {EngineError, type CompletionResult} from '../../services/inferenceEngine';
import type {GenerationRequest} from '../../services/llama/llamaSession';

/** Sets every sampling value, because an omitted one persists from the previous call. */
function toCompletionParameters(request: GenerationRequest): CompletionParams {
  return {
    prompt: request.promptText,
    n_predict: request.maxNewTokens,
    temperature: request.sampling.temperature,
    top_k: request.sampling.topK,
    top_p: request.sampling.topP,
    // The default of 0.05 would limit the effect of topK and topP.
    min_p: 0,
    penalty_repeat: request.sampling.repeatPenalty,
  };
}

function getStopReason(result: NativeCompletionResult): CompletionResult['stopReason'] {
  if (result.interrupted) {
    return 'aborted';
  }
  if (result.stopped_eos) {
    return 'endOfTurn';
  }
  if (result.stopped_limit || result.context_full) {
    return 'length';
  }
  throw new EngineError('generationFailed', 'llama_decode failed: the result has no stop flag');
}

export async function generateText(
  context: LlamaContext,
  request: GenerationRequest,
  onText: (text: string) => void,
  signal: AbortSignal,
): Promise<CompletionResult> {
  // stopCompletion sets a flag and returns undefined, although its type is a promise.
  const requestStop = (): void => void context.stopCompletion();
  signal.addEventListener('abort', requestStop);
  try {
    const result = await context.completion(toCompletionParameters(request), data =>
      onText(data.token),
    );
    return {stopReason: getStopReason(result), promptTokenCount: result.tokens_evaluated};
  } catch (error) {
    if (error instanceof Error && error.message === 'Context is full') {
      throw new EngineError('promptTooLarge', 'The prompt has at least contextSize tokens');
    }
    throw error;
  } finally {
    signal.removeEventListener('abort', requestStop);
  }
}
