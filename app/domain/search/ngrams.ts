// An n-gram is a substring of one to three characters without whitespace, or a short word after a
// space. It is in upper case, because toLowerCase depends on the neighbouring characters.
// N-grams are stored, so a change to them needs a migration that marks every block as stale.
import {listShortWords, type SearchTerm} from './searchTerms';

const MAX_NGRAM_LENGTH = 3;
/** More n-grams of a long query cost more to read than they save. */
const MAX_QUERY_NGRAM_COUNT = 16;
/** Keeps an n-gram within 30 bits. Higher character codes collide, which only adds candidates. */
const CHARACTER_CODE_COUNT = 1024;

function encodeNgram(text: string, startIndex: number, length: number): number {
  let ngram = 0;
  for (let index = startIndex; index < startIndex + length; index++) {
    ngram = ngram * CHARACTER_CODE_COUNT + (text.charCodeAt(index) % CHARACTER_CODE_COUNT);
  }
  return ngram;
}

function encodeShortWord(word: string): number {
  return encodeNgram(` ${word.toUpperCase()}`, 0, word.length + 1);
}

function addSubstrings(ngrams: Set<number>, token: string, length: number): void {
  for (let index = 0; index + length <= token.length; index++) {
    ngrams.add(encodeNgram(token, index, length));
  }
}

export function collectTextNgrams(text: string): Set<number> {
  const ngrams = new Set(listShortWords(text).map(encodeShortWord));
  for (const token of text.toUpperCase().split(/\s+/)) {
    for (let length = 1; length <= MAX_NGRAM_LENGTH; length++) {
      addSubstrings(ngrams, token, length);
    }
  }
  return ngrams;
}

/** Lists distinct n-grams that every text with all of the terms has. */
export function listQueryNgrams(terms: SearchTerm[]): number[] {
  const ngrams = new Set<number>();
  for (const {text, isWholeWord} of terms) {
    if (isWholeWord) {
      ngrams.add(encodeShortWord(text));
    } else {
      addSubstrings(ngrams, text.toUpperCase(), Math.min(text.length, MAX_NGRAM_LENGTH));
    }
  }
  return [...ngrams].slice(0, MAX_QUERY_NGRAM_COUNT);
}
