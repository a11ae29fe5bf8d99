import type {MarkdownBlock} from './blocks';
import {joinBlocks} from './joinBlocks';
import {parseMarkdown} from './parseMarkdown';
import {splitSource} from './splitSource';

interface ParserState {
  text: string;
  finishedBlocks: MarkdownBlock[];
  /** The source of everything in text that follows finishedBlocks. */
  openSource: string;
  splitDepth: number;
}

const INITIAL_STATE: ParserState = {
  text: '',
  finishedBlocks: [],
  openSource: '',
  splitDepth: 0,
};

function collectFinishedBlocks(state: ParserState): ParserState {
  const {finishedSource, openSource, splitDepth} = splitSource(state.openSource);
  if (finishedSource === '') {
    return state;
  }
  const finishedBlocks = joinBlocks(
    state.finishedBlocks,
    parseMarkdown(finishedSource),
    state.splitDepth,
  );
  return {text: state.text, finishedBlocks, openSource, splitDepth};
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
    const openBlocks = parseMarkdown(state.openSource, isStreaming);
    return joinBlocks(state.finishedBlocks, openBlocks, state.splitDepth);
  };
}
