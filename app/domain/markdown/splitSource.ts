import {markdownIt} from './markdownIt';
import {buildTokenTree, type TokenNode} from './tokenTree';

interface SourceSplit {
  /** The leading lines, whose meaning no later text can change. */
  finishedSource: string;
  /** The rest, preceded by lines that reopen the blocks around the split. */
  openSource: string;
  /** The number of nested lists, tables and fences that have a part in both sources. */
  splitDepth: number;
}

interface SplitPoint {
  lineIndex: number;
  reopeningLines: string[];
  splitDepth: number;
}

const LIST_MARKER = /^ *(?:[-+*]|\d+[.)]) {1,4}(?=\S)/;

/** Splits at the line endings that markdown-it recognises. Each returned line ends with LF. */
function splitLines(completeSource: string): string[] {
  return completeSource
    .split(/\r\n?|\n/)
    .slice(0, -1)
    .map(line => `${line}\n`);
}

function getFirstLineIndex(node: TokenNode | undefined): number {
  return node?.token.map?.[0] ?? 0;
}

/** Where a block starts, markdown-it first tries any line with a pipe as a table's header. */
function canStartTable(node: TokenNode, lines: string[]): boolean {
  return lines[getFirstLineIndex(node)]?.includes('|') ?? false;
}

function splitBeforeLastLine(
  block: TokenNode,
  lines: string[],
  openingLineCount: number,
): SplitPoint | null {
  const [firstLineIndex, endLineIndex] = block.token.map ?? [0, 0];
  const bodyLineIndex = firstLineIndex + openingLineCount;
  const lineIndex = endLineIndex - 1;
  return lineIndex > bodyLineIndex
    ? {lineIndex, reopeningLines: lines.slice(firstLineIndex, bodyLineIndex), splitDepth: 1}
    : null;
}

function splitInsideItem(item: TokenNode, lines: string[]): SplitPoint | null {
  const lastBlock = item.children.at(-1);
  const marker = lines[getFirstLineIndex(item)]?.match(LIST_MARKER)?.[0];
  if (!marker || getFirstLineIndex(lastBlock) <= getFirstLineIndex(item)) {
    return null;
  }
  const point = splitInsideBlock(lastBlock, lines);
  // An empty heading reopens the item at its indentation, and cannot absorb the next line.
  return (
    point && {
      lineIndex: point.lineIndex,
      reopeningLines: [`${marker}#\n`, ...point.reopeningLines],
      splitDepth: point.splitDepth + 1,
    }
  );
}

function splitInsideList({children: items}: TokenNode, lines: string[]): SplitPoint | null {
  const lastItem = items.at(-1);
  if (!lastItem || canStartTable(lastItem, lines)) {
    return null;
  }
  const itemPoint = {lineIndex: getFirstLineIndex(lastItem), reopeningLines: [], splitDepth: 1};
  return splitInsideItem(lastItem, lines) ?? (items.length > 1 ? itemPoint : null);
}

function splitInsideBlock(block: TokenNode | undefined, lines: string[]): SplitPoint | null {
  switch (block?.token.type) {
    case 'bullet_list_open':
    case 'ordered_list_open':
      return splitInsideList(block, lines);
    case 'table_open':
      return splitBeforeLastLine(block, lines, 2);
    case 'fence':
      return canStartTable(block, lines) ? null : splitBeforeLastLine(block, lines, 1);
    default:
      return null;
  }
}

/** Splits a growing source before its last block, list item, table row or code line. */
export function splitSource(source: string): SourceSplit {
  // An incomplete line can still change its type: "#" is a heading, and "#1" is not.
  const completeSource = source.slice(0, source.lastIndexOf('\n') + 1);
  const incompleteLine = source.slice(completeSource.length);
  const lines = splitLines(completeSource);
  const lastBlock = buildTokenTree(markdownIt.parse(completeSource, {})).at(-1);
  const blockPoint = {lineIndex: getFirstLineIndex(lastBlock), reopeningLines: [], splitDepth: 0};
  const {lineIndex, reopeningLines, splitDepth} = splitInsideBlock(lastBlock, lines) ?? blockPoint;
  return {
    finishedSource: lines.slice(0, lineIndex).join(''),
    openSource: [...reopeningLines, ...lines.slice(lineIndex), incompleteLine].join(''),
    splitDepth,
  };
}
