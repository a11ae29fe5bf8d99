import {initLlama, type ContextParams, type LlamaContext} from 'llama.rn';
import {getTotalMemory} from 'react-native-device-info';
import {estimateMemory} from '../../domain/memory';
import {DEFAULT_SETTINGS} from '../../domain/settings';
import type {InferenceEngine, LoadParameters} from '../../services/inferenceEngine';
import type {LlamaSession} from '../../services/llama/llamaSession';
import {createSessionEngine, toEngineError} from '../../services/llama/sessionEngine';
import {listContextParameters} from './contextParameters';
import {generateText} from './generateText';
import {readModelFile} from './readModelFile';

const TEMPLATE_OPTIONS = {jinja: true, add_generation_prompt: true, enable_thinking: false};
const PROBE_REQUEST = {promptText: 'a', maxNewTokens: 1, sampling: DEFAULT_SETTINGS};

/**
 * llama.rn gives no cause for a failed load. For a valid file that needs more than this share of
 * the device's memory, the likely cause is memory.
 */
const OUT_OF_MEMORY_SHARE = 0.25;

async function countTokens(context: LlamaContext, text: string): Promise<number> {
  return (await context.tokenize(text)).tokens.length;
}

async function createSession(
  contextParameters: ContextParams,
  controlTokens: string[],
  onProgress: (fraction: number) => void,
): Promise<LlamaSession> {
  const context = await initLlama(contextParameters, percentage => onProgress(percentage / 100));
  try {
    // One decode shows that the backend works, and whether the tokenizer adds BOS.
    const probe = await generateText(
      context,
      PROBE_REQUEST,
      () => {},
      new AbortController().signal,
    );
    const probeTextTokenCount = await countTokens(context, PROBE_REQUEST.promptText);
    return {
      usesGpu: context.gpu,
      controlTokens,
      addedTokenCount: probe.promptTokenCount - probeTextTokenCount,
      formatChat: async messages =>
        (await context.getFormattedChat(messages, null, TEMPLATE_OPTIONS)).prompt,
      countTokens: text => countTokens(context, text),
      generateText: (request, onText, signal) => generateText(context, request, onText, signal),
      release: () => context.release(),
    };
  } catch (error) {
    await context.release();
    throw error;
  }
}

async function openSession(
  parameters: LoadParameters,
  onProgress: (fraction: number) => void,
): Promise<LlamaSession> {
  const model = await readModelFile(parameters.modelPath);
  const totalMemoryBytes = await getTotalMemory();
  const candidates = await listContextParameters(parameters, model, totalMemoryBytes);
  const failures: unknown[] = [];
  for (const contextParameters of candidates) {
    try {
      return await createSession(contextParameters, model.controlTokens, onProgress);
    } catch (error) {
      failures.push(error);
    }
  }
  const isLarge = estimateMemory(model, parameters) > totalMemoryBytes * OUT_OF_MEMORY_SHARE;
  throw toEngineError(failures.join('; '), isLarge ? 'outOfMemory' : 'loadFailed');
}

export function createLlamaEngine(): InferenceEngine {
  return createSessionEngine(openSession);
}
