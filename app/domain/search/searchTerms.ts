export const MAX_QUERY_LENGTH = 200;

/** Latin letters and digits, as the content of a character class in a RegExp or a GLOB pattern. */
export const WORD_CHARACTERS = '0-9A-Za-zÀ-ÖØ-öø-ɏ';

const SHORT_WORD_PATTERN = new RegExp(wrapInWordBoundaries(`[${WORD_CHARACTERS}]{1,2}`), 'g');

/** Literal text without whitespace, which matches in any case. */
export interface SearchTerm {
  text: string;
  /** False when the text may be part of a longer word. */
  isWholeWord: boolean;
}

/** The RegExp assertion \b treats æ, ø and å as separators. */
export function wrapInWordBoundaries(patternSource: string): string {
  return `(?<![${WORD_CHARACTERS}])${patternSource}(?![${WORD_CHARACTERS}])`;
}

/** Lists the words of one or two characters. */
export function listShortWords(text: string): string[] {
  return text.match(SHORT_WORD_PATTERN) ?? [];
}

/** Splits a query at whitespace. A short word must be a whole word: most texts contain "ø" or "i". */
export function parseSearchTerms(query: string): SearchTerm[] {
  const texts = new Set(query.match(/\S+/g));
  return [...texts].map(text => ({text, isWholeWord: listShortWords(text)[0] === text}));
}

/** Lists the single characters that equal character when case is ignored, itself first. */
export function listCaseVariants(character: string): string[] {
  const upperCase = character.toUpperCase();
  return [...new Set([character, character.toLowerCase(), upperCase])].filter(
    variant => variant.length === character.length && variant.toUpperCase() === upperCase,
  );
}
