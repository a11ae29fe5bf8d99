import {xoroshiro128plus} from 'pure-rand/generator/xoroshiro128plus';
import {END_OF_TURN_TOKEN_ID, getByteTokenId} from './vocabulary';

export interface ModelShape {
  layerCount: number;
  width: number;
  feedForwardWidth: number;
  /** A q8_0 KV cache requires that width / headCount is a multiple of 32. */
  headCount: number;
  vocabularySize: number;
}

export interface Tensor {
  name: string;
  dimensions: number[];
  values: Float32Array;
}

const LAYER_AMPLITUDE = 0.03;
const LINE_FEED = 0x0a;

/** Makes each token's successor the most probable token, from the prompt's final line feed. */
function encodeFixedReply(reply: string, embedding: Tensor, output: Tensor, width: number): void {
  const tokenIds = [LINE_FEED, ...new TextEncoder().encode(reply)].map(getByteTokenId);
  if (new Set(tokenIds).size < tokenIds.length) {
    throw new RangeError(`fixedReply "${reply}" repeats a byte or has a line feed`);
  }
  output.values.fill(0);
  tokenIds.forEach((tokenId, index) => {
    const row = embedding.values.subarray(tokenId * width, (tokenId + 1) * width);
    output.values.set(row, (tokenIds[index + 1] ?? END_OF_TURN_TOKEN_ID) * width);
  });
}

/** Creates the F32 tensors of the llama architecture, with seeded random weights. */
export function createTensors(shape: ModelShape, seed: number, fixedReply?: string): Tensor[] {
  const {layerCount, width, feedForwardWidth, vocabularySize} = shape;
  const generator = xoroshiro128plus(seed);

  function createMatrix(
    name: string,
    columnCount: number,
    rowCount: number,
    amplitude = LAYER_AMPLITUDE,
  ): Tensor {
    const values = new Float32Array(columnCount * rowCount);
    for (let index = 0; index < values.length; index += 1) {
      values[index] = (generator.next() / 2 ** 31) * amplitude;
    }
    return {name: `${name}.weight`, dimensions: [columnCount, rowCount], values};
  }

  function createNorm(name: string): Tensor {
    return {name: `${name}.weight`, dimensions: [width], values: new Float32Array(width).fill(1)};
  }

  const embedding = createMatrix('token_embd', width, vocabularySize, 1);
  const output = createMatrix('output', width, vocabularySize, 2 / Math.sqrt(width));
  // Special and byte tokens get a logit of 0, below that of half of the text tokens.
  output.values.fill(0, 0, getByteTokenId(256) * width);
  if (fixedReply !== undefined) {
    encodeFixedReply(fixedReply, embedding, output, width);
  }
  const layers = Array.from({length: layerCount}, (_, index) => [
    createNorm(`blk.${index}.attn_norm`),
    createMatrix(`blk.${index}.attn_q`, width, width),
    createMatrix(`blk.${index}.attn_k`, width, width),
    createMatrix(`blk.${index}.attn_v`, width, width),
    createMatrix(`blk.${index}.attn_output`, width, width),
    createNorm(`blk.${index}.ffn_norm`),
    createMatrix(`blk.${index}.ffn_gate`, width, feedForwardWidth),
    createMatrix(`blk.${index}.ffn_up`, width, feedForwardWidth),
    createMatrix(`blk.${index}.ffn_down`, feedForwardWidth, width),
  ]);
  return [embedding, ...layers.flat(), createNorm('output_norm'), output];
}
