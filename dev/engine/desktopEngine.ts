import {Template} from '@huggingface/jinja';
import type {LlamaContextOptions, LlamaModel} from 'node-llama-cpp';
import {decodeControlTokens} from '../../app/domain/gguf/decodeControlTokens';
import {CPU_BATCH_SIZE, type KvCacheType} from '../../app/domain/memory';
import type {InferenceEngine, LoadParameters} from '../../app/services/inferenceEngine';
import type {LlamaSession} from '../../app/services/llama/llamaSession';
import {createSessionEngine} from '../../app/services/llama/sessionEngine';
import {readGgufFile} from '../../scripts/model/readGgufFile';
import {DesktopGenerator} from './desktopGenerator';
import {loadLlama} from './loadLlama';

const DEFAULT_THREAD_COUNT = 2;

const CACHE_OPTIONS: Record<KvCacheType, LlamaContextOptions> = {
  q8_0: {
    flashAttention: true,
    experimentalKvCacheKeyType: 'Q8_0',
    experimentalKvCacheValueType: 'Q8_0',
  },
  f16: {flashAttention: false},
};

interface DesktopOptions {
  batchSize?: number;
  threadCount?: number;
  kvCacheType?: KvCacheType;
  /** Called before each batch of prompt tokens is evaluated. */
  onBatch?: (tokenCount: number) => void;
}

export interface DesktopEngine extends InferenceEngine {
  /** Prompt tokens that were not in the cache, over all prefills and completions. */
  evaluatedTokenCount: number;
}

function createChatFormatter(model: LlamaModel): LlamaSession['formatChat'] {
  const template = new Template(model.fileInfo.metadata.tokenizer.chat_template ?? '');
  const {bosString, eosString, shouldPrependBosToken} = model.tokens;
  return async messages =>
    template.render({
      messages,
      add_generation_prompt: true,
      enable_thinking: false,
      bos_token: shouldPrependBosToken ? '' : bosString,
      eos_token: eosString,
    });
}

export async function openDesktopSession(
  {modelPath, contextSize, allowGpu}: LoadParameters,
  onProgress: (fraction: number) => void,
  options: DesktopOptions = {},
): Promise<LlamaSession> {
  const {
    batchSize = CPU_BATCH_SIZE,
    threadCount = DEFAULT_THREAD_COUNT,
    kvCacheType = 'q8_0',
    onBatch = () => {},
  } = options;
  const controlTokens = await readGgufFile(modelPath, decodeControlTokens);
  const llama = await loadLlama();
  const gpuLayers = allowGpu ? 'auto' : 0;
  const model = await llama.loadModel({modelPath, gpuLayers, onLoadProgress: onProgress});
  try {
    const context = await model.createContext({
      contextSize,
      batchSize,
      threads: threadCount,
      ...CACHE_OPTIONS[kvCacheType],
    });
    const generator = new DesktopGenerator(context.getSequence(), onBatch);
    return {
      usesGpu: model.gpuLayers > 0,
      controlTokens,
      addedTokenCount: generator.addedTokens.length,
      formatChat: createChatFormatter(model),
      countTokens: async text => model.tokenize(text, true).length,
      generateText: (request, onText, signal) => generator.generateText(request, onText, signal),
      release: () => model.dispose(),
    };
  } catch (error) {
    await model.dispose();
    throw error;
  }
}

/** Runs llama.cpp in this process, behind the same prompt handling as on the phone. */
export function createDesktopEngine(options: DesktopOptions = {}): DesktopEngine {
  const onBatch = (tokenCount: number): void => {
    engine.evaluatedTokenCount += tokenCount;
    options.onBatch?.(tokenCount);
  };
  const engine: DesktopEngine = {
    ...createSessionEngine((parameters, onProgress) =>
      openDesktopSession(parameters, onProgress, {...options, onBatch}),
    ),
    evaluatedTokenCount: 0,
  };
  return engine;
}
