import type {MarkdownBlock} from './blocks';
import {parseMarkdown} from './parseMarkdown';
import {splitSource} from './splitSource';

interface ParserState {
  text: string;
  finishedBlocks: MarkdownBlock[];
  /** The source of everything in text that follows finishedBlocks. */
  openSource: string;
  /** True when the first block of openSource continues the last finished block. */
  isInsideBlock: boolean;
}

const INITIAL_STATE: ParserState = {
  text: '',
  finishedBlocks: [],
  openSource: '',
  isInsideBlock: false,
};

function mergeBlocks(first?: MarkdownBlock, second?: MarkdownBlock): MarkdownBlock[] {
  if (first?.type === 'list' && second?.type === 'list') {
    return [{...first, items: first.items.concat(second.items)}];
  }
  if (first?.type === 'code' && second?.type === 'code') {
    return [{...first, lines: first.lines.concat(second.lines)}];
  }
  if (first?.type === 'table' && second?.type === 'table') {
    const columnLengths = first.columnLengths.map((length, columnIndex) =>
      Math.max(length, second.columnLengths[columnIndex] ?? 0),
    );
    return [{...first, rows: first.rows.concat(second.rows), columnLengths}];
  }
  return [first, second].filter(block => block !== undefined);
}

function appendBlocks(state: ParserState, blocks: MarkdownBlock[]): MarkdownBlock[] {
  const {finishedBlocks, isInsideBlock} = state;
  if (!isInsideBlock) {
    return finishedBlocks.concat(blocks);
  }
  const mergedBlocks = mergeBlocks(finishedBlocks.at(-1), blocks[0]);
  return finishedBlocks.slice(0, -1).concat(mergedBlocks, blocks.slice(1));
}

function collectFinishedBlocks(state: ParserState): ParserState {
  const {finishedSource, openSource, isInsideBlock} = splitSource(state.openSource);
  if (finishedSource === '') {
    return state;
  }
  const finishedBlocks = appendBlocks(state, parseMarkdown(finishedSource));
  return {text: state.text, finishedBlocks, openSource, isInsideBlock};
}

/**
 * Returns a function with the results of parseMarkdown. When its text extends that of the previous
 * call, it parses only the unfinished end, and finished blocks, items and rows keep their identity.
 */
export function createIncrementalParser(): (text: string, isStreaming: boolean) => MarkdownBlock[] {
  let state = INITIAL_STATE;
  return (text, isStreaming) => {
    if (!text.startsWith(state.text)) {
      state = INITIAL_STATE;
    }
    const addedText = text.slice(state.text.length);
    state = {...state, text, openSource: state.openSource + addedText};
    if (isStreaming && addedText.includes('\n')) {
      state = collectFinishedBlocks(state);
    }
    return appendBlocks(state, parseMarkdown(state.openSource, isStreaming));
  };
}
