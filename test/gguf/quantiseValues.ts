const BLOCK_LENGTH = 32;
const BLOCK_BYTES = 18;
const SCALE = 2 ** -8;
/** SCALE as a little-endian 16-bit float. */
const SCALE_BYTES = [0x00, 0x1c];

export const MAX_QUANTISED_VALUE = 7 * SCALE;

function toNibble(value = 0): number {
  return Math.round(value / SCALE) + 8;
}

/** Encodes values of at most MAX_QUANTISED_VALUE as Q4_0, with the same scale in every block. */
export function quantiseValues(values: Float32Array): Uint8Array {
  const bytes = new Uint8Array((values.length / BLOCK_LENGTH) * BLOCK_BYTES);
  let offset = 0;
  for (let blockStart = 0; blockStart < values.length; blockStart += BLOCK_LENGTH) {
    bytes.set(SCALE_BYTES, offset);
    offset += SCALE_BYTES.length;
    for (let index = blockStart; index < blockStart + BLOCK_LENGTH / 2; index += 1) {
      bytes[offset] = toNibble(values[index]) + 16 * toNibble(values[index + BLOCK_LENGTH / 2]);
      offset += 1;
    }
  }
  return bytes;
}
