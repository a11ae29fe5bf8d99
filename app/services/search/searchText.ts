import {decode} from 'html-entities';
import {collapseWhitespace} from '../../domain/text';

const MAX_QUERY_LENGTH = 400;
const MAX_QUERY_WORD_COUNT = 50;
const HTML_TAG_PATTERN = /<\/?[a-z][^<>]*>/gi;
// eslint-disable-next-line no-control-regex -- Matches control and text direction characters.
const CONTROL_CHARACTER_PATTERN = /[\u0000-\u001f\u007f-\u009f\u202a-\u202e\u2066-\u2069]/g;

/** Counts UTF-16 code units, because one user-perceived character can have any length. */
function limitLength(text: string, maxLength: number): string {
  return text
    .slice(0, maxLength)
    .replace(/[\ud800-\udbff]$/, '')
    .trimEnd();
}

/** Truncates a message to the provider's limits for a query. */
export function createQuery(text: string): string {
  const words = collapseWhitespace(text).split(' ', MAX_QUERY_WORD_COUNT);
  return limitLength(words.join(' '), MAX_QUERY_LENGTH);
}

/** Returns one line of at most maxLength code units, without tags and entities. */
export function convertToPlainText(html: string, maxLength: number): string {
  const decodedText = decode(html.replace(HTML_TAG_PATTERN, ''), {scope: 'strict'});
  const text = collapseWhitespace(decodedText.replace(CONTROL_CHARACTER_PATTERN, ' '));
  return text.length > maxLength ? `${limitLength(text, maxLength - 1)}…` : text;
}
