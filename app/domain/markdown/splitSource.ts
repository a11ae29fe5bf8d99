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

const LINE = /[^\r\n]*(?:\r\n?|\n)/g;

function findLastToken(tokens: Token[], level: number): Token | undefined {
  return tokens.filter(token => token.level === level && token.map !== null).at(-1);
}

/** Finds the start of the block's last item, row or code line. */
function findInnerSplitPoint(block: Token, tokens: Token[], lines: string[]): SplitPoint | null {
  const endLineIndex = block.map?.[1] ?? 0;
  switch (block.type) {
    case 'bullet_list_open':
    case 'ordered_list_open': {
      const lineIndex = findLastToken(tokens, 1)?.map?.[0] ?? 0;
      // As the first line of a source, an item with a pipe can parse as a table's header.
      return lines[lineIndex]?.includes('|') ? null : {lineIndex, openingLineCount: 0};
    }
    case 'table_open':
      return {lineIndex: endLineIndex - 1, openingLineCount: 2};
    case 'fence':
      return {lineIndex: endLineIndex - 1, openingLineCount: 1};
    default:
      return null;
  }
}

/** Splits a growing source before its last top-level block, list item, table row or code line. */
export function splitSource(source: string): SourceSplit {
  // An incomplete line can still change its type: "#" is a heading, and "#1" is not.
  const completeSource = source.slice(0, source.lastIndexOf('\n') + 1);
  const lines = completeSource.match(LINE) ?? [];
  const tokens = markdownIt.parse(completeSource, {});
  const lastBlock = findLastToken(tokens, 0);
  const blockLineIndex = lastBlock?.map?.[0] ?? 0;

  const innerPoint = lastBlock ? findInnerSplitPoint(lastBlock, tokens, lines) : null;
  const isInsideBlock =
    innerPoint !== null && innerPoint.lineIndex > blockLineIndex + innerPoint.openingLineCount;
  const {lineIndex, openingLineCount} = isInsideBlock
    ? innerPoint
    : {lineIndex: blockLineIndex, openingLineCount: 0};

  const finishedSource = lines.slice(0, lineIndex).join('');
  const openingSource = lines.slice(blockLineIndex, blockLineIndex + openingLineCount).join('');
  const openSource = openingSource + source.slice(finishedSource.length);
  return {finishedSource, openSource, isInsideBlock};
}
