import {diffArrays} from 'diff';
import {CHARACTER} from './text';

/** An insertion has no removedText, and a deletion has no addedText. */
export interface TextChange {
  type: 'changed';
  removedText: string;
  addedText: string;
}

export type TextSegment = {type: 'unchanged'; text: string} | TextChange;

/** A diff takes time quadratic in its edit length. Together, these limits bound the total time. */
const MAX_EDIT_LENGTH = 128;
const MAX_SPLIT_DEPTH = 7;

const WORD = '[\\p{L}\\p{N}][\\p{L}\\p{N}\\p{M}]*';
/** A word with its inner apostrophes, a run of spaces, or one other character. */
const TOKEN = new RegExp(`${WORD}(?:['’]${WORD})*| +|${CHARACTER}`, 'gu');

function splitIntoTokens(text: string): string[] {
  return text.normalize().match(TOKEN) ?? [];
}

function indexUniqueTokens(tokens: string[]): Map<string, number> {
  const lastIndices = new Map(tokens.map((token, index) => [token, index]));
  const repeatedTokens = tokens.filter((token, index) => lastIndices.get(token) !== index);
  repeatedTokens.forEach(token => lastIndices.delete(token));
  return lastIndices;
}

/** Returns the indices of the most central token that occurs once in each list, or the midpoints. */
function findSplitIndices(oldTokens: string[], newTokens: string[]): [number, number] {
  const oldMidpoint = Math.floor(oldTokens.length / 2);
  const newMidpoint = Math.floor(newTokens.length / 2);
  const newIndices = indexUniqueTokens(newTokens);
  let splitIndices: [number, number] = [oldMidpoint, newMidpoint];
  let minDistance = Infinity;
  for (const [token, oldIndex] of indexUniqueTokens(oldTokens)) {
    const newIndex = newIndices.get(token) ?? Infinity;
    const distance = Math.abs(oldIndex - oldMidpoint) + Math.abs(newIndex - newMidpoint);
    if (distance < minDistance) {
      minDistance = distance;
      splitIndices = [oldIndex, newIndex];
    }
  }
  return splitIndices;
}

/** Lists that differ by more than MAX_EDIT_LENGTH tokens are compared in two halves. */
function diffTokens(oldTokens: string[], newTokens: string[], depth: number): TextSegment[] {
  const parts = diffArrays(oldTokens, newTokens, {maxEditLength: MAX_EDIT_LENGTH});
  if (parts) {
    return parts.map(({value, added, removed}) => {
      const text = value.join('');
      return added || removed
        ? {type: 'changed', removedText: removed ? text : '', addedText: added ? text : ''}
        : {type: 'unchanged', text};
    });
  }
  if (depth === MAX_SPLIT_DEPTH) {
    return [{type: 'changed', removedText: oldTokens.join(''), addedText: newTokens.join('')}];
  }
  const [oldIndex, newIndex] = findSplitIndices(oldTokens, newTokens);
  return [
    ...diffTokens(oldTokens.slice(0, oldIndex), newTokens.slice(0, newIndex), depth + 1),
    ...diffTokens(oldTokens.slice(oldIndex), newTokens.slice(newIndex), depth + 1),
  ];
}

/** Joins changes that at most a space separates, so that a replaced phrase is one change. */
function mergeAdjacentChanges(segments: TextSegment[]): TextSegment[] {
  const mergedSegments: TextSegment[] = [];
  segments.forEach((segment, index) => {
    const previous = mergedSegments.at(-1);
    if (previous?.type !== 'changed') {
      mergedSegments.push({...segment});
    } else if (segment.type === 'changed') {
      previous.removedText += segment.removedText;
      previous.addedText += segment.addedText;
    } else if (segment.text === ' ' && segments[index + 1]?.type === 'changed') {
      previous.removedText += ' ';
      previous.addedText += ' ';
    } else {
      mergedSegments.push(segment);
    }
  });
  return mergedSegments;
}

/** Compares word by word. Punctuation marks, emoji and line breaks count as words. */
export function compareTexts(originalText: string, rewrittenText: string): TextSegment[] {
  return mergeAdjacentChanges(
    diffTokens(splitIntoTokens(originalText), splitIntoTokens(rewrittenText), 0),
  );
}
