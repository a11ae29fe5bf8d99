import {GGMLFileQuantizationType, GGUFValueType} from '@huggingface/gguf';
import {encodeGguf, type MetadataEntries} from './encodeGguf';
import {createTensors, type ModelShape} from './tensors';
import {BOS_TOKEN_ID, CHAT_TEMPLATE, createVocabulary, END_OF_TURN_TOKEN_ID} from './vocabulary';

/** A file of about 180 KB. Each additional unit of feedForwardWidth adds 384 bytes. */
const TINY_SHAPE: ModelShape = {
  layerCount: 1,
  width: 32,
  feedForwardWidth: 64,
  headCount: 1,
  vocabularySize: 512,
  isQuantised: false,
};

/** 105M parameters in a file of 102 MB. */
export const BENCHMARK_SHAPE: ModelShape = {
  layerCount: 12,
  width: 768,
  feedForwardWidth: 2304,
  headCount: 12,
  vocabularySize: 8192,
  isQuantised: true,
};

interface GgufOptions {
  seed?: number;
  name?: string;
  /** The tensors are always those of "llama", so llama.cpp loads only that value. */
  architecture?: string;
  /** Overrides values of TINY_SHAPE. */
  shape?: Partial<ModelShape>;
  hasChatTemplate?: boolean;
  /** Makes the model reply with this text, one byte a token. No byte may occur twice. */
  fixedReply?: string;
  /** Adds, replaces or (with null) removes header entries. */
  entries?: MetadataEntries;
}

function createTokenizerEntries(vocabularySize: number): MetadataEntries {
  const {ARRAY, FLOAT32, INT32, STRING} = GGUFValueType;
  const tokens = createVocabulary(vocabularySize);
  const texts = tokens.map(token => token.text);
  // The tokenizer merges the highest score first, so that it prefers long pieces.
  const scores = texts.map(text => text.length);
  const types = tokens.map(token => token.type);
  return {
    'tokenizer.ggml.model': 'llama',
    'tokenizer.ggml.tokens': {value: texts, type: ARRAY, subType: STRING},
    'tokenizer.ggml.scores': {value: scores, type: ARRAY, subType: FLOAT32},
    'tokenizer.ggml.token_type': {value: types, type: ARRAY, subType: INT32},
    'tokenizer.ggml.bos_token_id': BOS_TOKEN_ID,
    'tokenizer.ggml.eos_token_id': END_OF_TURN_TOKEN_ID,
    'tokenizer.ggml.add_bos_token': true,
    'tokenizer.ggml.add_space_prefix': false,
  };
}

/**
 * Builds a model that llama.cpp can run. Its weights are random, so it emits random syllables
 * until it reaches the token limit. Equal options give equal bytes.
 */
export function buildGguf(options: GgufOptions = {}): Uint8Array<ArrayBuffer> {
  const {
    seed = 1,
    name = 'Generated model',
    architecture = 'llama',
    hasChatTemplate = true,
  } = options;
  const shape = {...TINY_SHAPE, ...options.shape};
  const epsilon = {value: 1e-5, type: GGUFValueType.FLOAT32};
  const entries: MetadataEntries = {
    'general.architecture': architecture,
    'general.name': name,
    'general.license': 'CC0-1.0',
    'general.file_type': shape.isQuantised
      ? GGMLFileQuantizationType.Q4_0
      : GGMLFileQuantizationType.F32,
    [`${architecture}.context_length`]: 4096,
    [`${architecture}.block_count`]: shape.layerCount,
    [`${architecture}.embedding_length`]: shape.width,
    [`${architecture}.feed_forward_length`]: shape.feedForwardWidth,
    [`${architecture}.attention.head_count`]: shape.headCount,
    [`${architecture}.attention.layer_norm_rms_epsilon`]: epsilon,
    ...createTokenizerEntries(shape.vocabularySize),
    'tokenizer.chat_template': hasChatTemplate ? CHAT_TEMPLATE : null,
    ...options.entries,
  };
  return encodeGguf(entries, createTensors(shape, seed, options.fixedReply));
}
