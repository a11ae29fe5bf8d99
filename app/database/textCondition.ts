import {and, type SQL, sql, type SQLWrapper} from 'drizzle-orm';
import {listCaseVariants, type SearchTerm, WORD_CHARACTERS} from '../domain/search/searchTerms';

const MAX_ASCII_CODE = 0x7f;

/** LIKE ignores case only for ASCII, so the other letters of text are folded with replace(). */
function buildSubstringCondition(column: SQLWrapper, text: string): SQL {
  let foldedColumn = sql`${column}`;
  let foldedText = text;
  for (const character of new Set(text)) {
    const [, otherCase] = listCaseVariants(character);
    if (otherCase !== undefined && character.charCodeAt(0) > MAX_ASCII_CODE) {
      foldedColumn = sql`replace(${foldedColumn}, ${otherCase}, ${character})`;
      foldedText = foldedText.replaceAll(otherCase, character);
    }
  }
  const pattern = `%${foldedText.replace(/[\\%_]/g, '\\$&')}%`;
  return sql`${foldedColumn} LIKE ${pattern} ESCAPE '\\'`;
}

/** Requires a word of WORD_CHARACTERS, none of which is special in a GLOB pattern. */
function buildWholeWordCondition(column: SQLWrapper, word: string): SQL {
  const letters = [...word].map(character => `[${listCaseVariants(character).join('')}]`).join('');
  const pattern = `*[^${WORD_CHARACTERS}]${letters}[^${WORD_CHARACTERS}]*`;
  return sql`(' ' || ${column} || ' ') GLOB ${pattern}`;
}

/** True when column contains every term. The slower whole-word conditions come last. */
export function buildTextCondition(column: SQLWrapper, terms: SearchTerm[]): SQL | undefined {
  const wholeWords = terms.filter(term => term.isWholeWord);
  return and(
    ...terms.map(({text}) => buildSubstringCondition(column, text)),
    ...wholeWords.map(({text}) => buildWholeWordCondition(column, text)),
  );
}
