import type {Token} from 'markdown-it';
import {markdownIt} from './markdownIt';

interface SourceSplit {
  /** The leading lines, whose meaning no later text can change. */
  finishedSource: string;
  /** The rest. After a split inside a fence or table, it repeats that block's opening lines. */
  openSource: string;
  /** True when both sources hold a part of the same list, table or fence. */
  isInsideBlock: boolean;
}

interface SplitPoint {
  lineIndex: number;
  openingLineCount: number;
}

/** Splits at the line endings that markdown-it recognises. Each returned line ends with LF. */
function splitLines(completeSource: string): string[] {
  return completeSource
    .split(/\r\n?|\n/)
    .slice(0, -1)
    .map(line => `${line}\n`);
}

function findLastToken(tokens: Token[], level: number): Token | undefined {
  return tokens.filter(token => token.level === level && token.map !== null).at(-1);
}

/** At the start of a source, markdown-it tries any line with a pipe as a table's header first. */
function canStartTable(line = ''): boolean {
  return line.includes('|');
}

/** Finds the start of the block's last item, row or code line. */
function findInnerSplitPoint(block: Token, tokens: Token[], lines: string[]): SplitPoint | null {
  const [startLineIndex, endLineIndex] = block.map ?? [0, 0];
  switch (block.type) {
    case 'bullet_list_open':
    case 'ordered_list_open': {
      const lineIndex = findLastToken(tokens, 1)?.map?.[0] ?? 0;
      return canStartTable(lines[lineIndex]) ? null : {lineIndex, openingLineCount: 0};
    }
    case 'table_open':
      return {lineIndex: endLineIndex - 1, openingLineCount: 2};
    case 'fence':
      return canStartTable(lines[startLineIndex])
        ? null
        : {lineIndex: endLineIndex - 1, openingLineCount: 1};
    default:
      return null;
  }
}

/** Splits a growing source before its last top-level block, list item, table row or code line. */
export function splitSource(source: string): SourceSplit {
  // An incomplete line can still change its type: "#" is a heading, and "#1" is not.
  const completeSource = source.slice(0, source.lastIndexOf('\n') + 1);
  const lines = splitLines(completeSource);
  const tokens = markdownIt.parse(completeSource, {});
  const lastBlock = findLastToken(tokens, 0);
  const blockLineIndex = lastBlock?.map?.[0] ?? 0;

  const innerPoint = lastBlock ? findInnerSplitPoint(lastBlock, tokens, lines) : null;
  const isInsideBlock =
    innerPoint !== null && innerPoint.lineIndex > blockLineIndex + innerPoint.openingLineCount;
  const {lineIndex, openingLineCount} = isInsideBlock
    ? innerPoint
    : {lineIndex: blockLineIndex, openingLineCount: 0};

  const openingLines = lines.slice(blockLineIndex, blockLineIndex + openingLineCount);
  const incompleteLine = source.slice(completeSource.length);
  return {
    finishedSource: lines.slice(0, lineIndex).join(''),
    openSource: [...openingLines, ...lines.slice(lineIndex), incompleteLine].join(''),
    isInsideBlock,
  };
}
