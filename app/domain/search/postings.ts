// A posting list names the rows of a block that contain one n-gram. It is a string with one
// character for each row, whose code is FIRST_CHARACTER_CODE plus the row's offset in the block.
import {collectTextNgrams} from './ngrams';

/** Follows the space, which can therefore separate posting lists. */
const FIRST_CHARACTER_CODE = 0x21;

export type PostingListsByNgram = Map<number, string>;

export function addPostings(postingLists: PostingListsByNgram, offset: number, text: string): void {
  const posting = String.fromCharCode(FIRST_CHARACTER_CODE + offset);
  for (const ngram of collectTextNgrams(text)) {
    postingLists.set(ngram, (postingLists.get(ngram) ?? '') + posting);
  }
}

/** Lists the offsets that are in every posting list. Requires at least one list. */
export function intersectPostingLists(postingLists: string[]): number[] {
  const shortestList = postingLists.reduce((shortest, list) =>
    list.length < shortest.length ? list : shortest,
  );
  return shortestList
    .split('')
    .filter(posting => postingLists.every(list => list.includes(posting)))
    .map(posting => posting.charCodeAt(0) - FIRST_CHARACTER_CODE);
}
