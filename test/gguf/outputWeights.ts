import type {Tensor} from './encodeGguf';
import {createVocabulary, END_OF_TURN_TOKEN_ID, getByteTokenId, SPACE} from './vocabulary';

// The layers barely change a token's embedding. An output row that is parallel to the embedding of
// one token therefore makes its own token the most probable successor.

/** The last byte of a formatted chat. */
const LINE_FEED = 0x0a;

function getRow({dimensions: [width = 0], values}: Tensor, tokenId: number): Float32Array {
  return values.subarray(tokenId * width, (tokenId + 1) * width);
}

/**
 * Makes a reply start with "A" and go on in one-token words. Like a real model's reply, it then
 * tokenizes to the tokens that were sampled, and stays in the prefix cache for the next turn.
 */
export function restrictOutputToWords(
  vocabularySize: number,
  embedding: Tensor,
  output: Tensor,
): void {
  const lineFeedRow = getRow(embedding, getByteTokenId(LINE_FEED));
  const scale = 2 / Math.sqrt(lineFeedRow.length);
  createVocabulary(vocabularySize).forEach(({text}, tokenId) => {
    if (text === 'A') {
      getRow(output, tokenId).set(lineFeedRow.map(value => value * scale));
    } else if (!text.startsWith(SPACE) || text === SPACE) {
      // A logit of 0 is below that of half of the words.
      getRow(output, tokenId).fill(0);
    }
  });
}

export function encodeFixedReply(reply: string, embedding: Tensor, output: Tensor): void {
  const tokenIds = [LINE_FEED, ...new TextEncoder().encode(reply)].map(getByteTokenId);
  if (new Set(tokenIds).size < tokenIds.length) {
    throw new RangeError(`fixedReply "${reply}" repeats a byte or has a line feed`);
  }
  output.values.fill(0);
  tokenIds.forEach((tokenId, index) => {
    getRow(output, tokenIds[index + 1] ?? END_OF_TURN_TOKEN_ID).set(getRow(embedding, tokenId));
  });
}
