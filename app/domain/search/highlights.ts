import type {Message} from '../conversation';
import {createPreviewLine} from '../list/previewLine';
import {collapseWhitespace, truncateText} from '../text';
import {type SearchTerm, wrapInWordBoundaries} from './searchTerms';

/** The text on each side of a match that is converted from Markdown. */
const EXCERPT_RADIUS = 200;
/** Keeps the match within the first line of a snippet on a small phone. */
const MAX_LEADING_LENGTH = 28;

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Has one capturing group, so that split keeps the matches. */
function buildTermsPattern(terms: SearchTerm[]): RegExp {
  const longestFirst = [...terms].sort((first, second) => second.text.length - first.text.length);
  const sources = longestFirst.map(({text, isWholeWord}) => {
    const source = text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
    return isWholeWord ? wrapInWordBoundaries(source) : source;
  });
  return new RegExp(`(${sources.join('|')})`, 'i');
}

export function splitAtMatches(text: string, terms: SearchTerm[]): TextSegment[] {
  return text
    .split(buildTermsPattern(terms))
    .map((segmentText, index) => ({text: segmentText, isMatch: index % 2 === 1}))
    .filter(segment => segment.text !== '');
}

/** The index of the first word that starts at most maxDistance before matchIndex. */
function findWordStart(text: string, matchIndex: number, maxDistance: number): number {
  const minIndex = matchIndex - maxDistance;
  if (minIndex <= 0) {
    return 0;
  }
  const spaceOffset = text.slice(minIndex, matchIndex).search(/\s/);
  return spaceOffset === -1 ? matchIndex : minIndex + spaceOffset + 1;
}

/** One line of the text around a message's first match. */
export function createSnippet(
  {role, content}: Pick<Message, 'role' | 'content'>,
  terms: SearchTerm[],
): string {
  const pattern = buildTermsPattern(terms);
  const excerptStart = findWordStart(content, content.search(pattern), EXCERPT_RADIUS);
  const excerpt = truncateText(content.slice(excerptStart), 2 * EXCERPT_RADIUS);
  const plainLine = createPreviewLine({role, content: excerpt});
  // The conversion removes a match that is a Markdown marker, such as "*".
  const line = pattern.test(plainLine) ? plainLine : collapseWhitespace(excerpt);
  const lineStart = findWordStart(line, line.search(pattern), MAX_LEADING_LENGTH);
  return (excerptStart + lineStart > 0 ? '…' : '') + line.slice(lineStart);
}
