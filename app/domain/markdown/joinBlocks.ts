import isEqual from 'lodash/isEqual';
import type {ListBlock, MarkdownBlock, TableBlock} from './blocks';

function joinLists(first: ListBlock, second: ListBlock, splitDepth: number): ListBlock {
  const lastItem = first.items.at(-1);
  if (splitDepth === 1 || !lastItem) {
    return {...first, items: first.items.concat(second.items)};
  }
  // The split is inside an item, whose second part starts with the heading that splitSource adds.
  const continuation = second.items[0]?.blocks.slice(1) ?? [];
  const joinedItem = {
    ...lastItem,
    blocks: joinBlocks(lastItem.blocks, continuation, splitDepth - 1),
  };
  return {...first, items: first.items.slice(0, -1).concat(joinedItem, second.items.slice(1))};
}

function joinTables(first: TableBlock, second: TableBlock): TableBlock {
  const columnLengths = first.columnLengths.map((length, columnIndex) =>
    Math.max(length, second.columnLengths[columnIndex] ?? 0),
  );
  const rows = first.rows.concat(second.rows);
  // A new columnLengths array makes every row render again.
  return isEqual(columnLengths, first.columnLengths)
    ? {...first, rows}
    : {...first, rows, columnLengths};
}

function joinParts(
  first: MarkdownBlock | undefined,
  second: MarkdownBlock | undefined,
  splitDepth: number,
): MarkdownBlock | null {
  if (first?.type === 'list' && second?.type === 'list') {
    return joinLists(first, second, splitDepth);
  }
  if (first?.type === 'table' && second?.type === 'table') {
    return joinTables(first, second);
  }
  if (first?.type === 'code' && second?.type === 'code') {
    return {...first, lines: first.lines.concat(second.lines)};
  }
  return null;
}

/** Combines the blocks of the two sources that splitSource returns. */
export function joinBlocks(
  firstBlocks: MarkdownBlock[],
  secondBlocks: MarkdownBlock[],
  splitDepth: number,
): MarkdownBlock[] {
  const joinedBlock =
    splitDepth > 0 ? joinParts(firstBlocks.at(-1), secondBlocks[0], splitDepth) : null;
  return joinedBlock
    ? firstBlocks.slice(0, -1).concat(joinedBlock, secondBlocks.slice(1))
    : firstBlocks.concat(secondBlocks);
}
