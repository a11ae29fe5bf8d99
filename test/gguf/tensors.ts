import {xoroshiro128plus} from 'pure-rand/generator/xoroshiro128plus';
import type {Tensor} from './encodeGguf';
import {encodeFixedReply, restrictOutputToWords} from './outputWeights';
import {MAX_QUANTISED_VALUE} from './quantiseValues';

export interface ModelShape {
  layerCount: number;
  width: number;
  feedForwardWidth: number;
  /** A q8_0 KV cache requires that width / headCount is a multiple of 32. */
  headCount: number;
  vocabularySize: number;
  /** Stores the layers as Q4_0, which requires widths that are multiples of 32. */
  isQuantised: boolean;
}

/** Creates the tensors of the llama architecture, with seeded random weights. */
export function createTensors(shape: ModelShape, seed: number, fixedReply?: string): Tensor[] {
  const {layerCount, width, feedForwardWidth, vocabularySize, isQuantised} = shape;
  const generator = xoroshiro128plus(seed);

  function createMatrix(
    name: string,
    columnCount: number,
    rowCount: number,
    amplitude: number,
  ): Tensor {
    const values = new Float32Array(columnCount * rowCount);
    for (let index = 0; index < values.length; index += 1) {
      values[index] = (generator.next() / 2 ** 31) * amplitude;
    }
    return {name: `${name}.weight`, dimensions: [columnCount, rowCount], values};
  }

  function createLayerMatrix(name: string, columnCount: number, rowCount: number): Tensor {
    return {...createMatrix(name, columnCount, rowCount, MAX_QUANTISED_VALUE), isQuantised};
  }

  function createNorm(name: string): Tensor {
    return {name: `${name}.weight`, dimensions: [width], values: new Float32Array(width).fill(1)};
  }

  const embedding = createMatrix('token_embd', width, vocabularySize, 1);
  const output = createMatrix('output', width, vocabularySize, 2 / Math.sqrt(width));
  if (fixedReply === undefined) {
    restrictOutputToWords(vocabularySize, embedding, output);
  } else {
    encodeFixedReply(fixedReply, embedding, output);
  }
  const layers = Array.from({length: layerCount}, (_, index) => [
    createNorm(`blk.${index}.attn_norm`),
    createLayerMatrix(`blk.${index}.attn_q`, width, width),
    createLayerMatrix(`blk.${index}.attn_k`, width, width),
    createLayerMatrix(`blk.${index}.attn_v`, width, width),
    createLayerMatrix(`blk.${index}.attn_output`, width, width),
    createNorm(`blk.${index}.ffn_norm`),
    createLayerMatrix(`blk.${index}.ffn_gate`, width, feedForwardWidth),
    createLayerMatrix(`blk.${index}.ffn_up`, width, feedForwardWidth),
    createLayerMatrix(`blk.${index}.ffn_down`, feedForwardWidth, width),
  ]);
  return [embedding, ...layers.flat(), createNorm('output_norm'), output];
}
