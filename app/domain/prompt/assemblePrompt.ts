import type {PromptMessage} from './prompt';
import {
  buildPromptMessages,
  type CountedText,
  countPromptTokens,
  countTurnTokens,
  type TemplateOverhead,
  type Turn,
} from './turns';

/** Trimming well below the limit keeps the prompt's start, and so the cache, for several turns. */
const TRIM_TARGET_RATIO = 0.75;
/** A trim counts a shorter newest message as this share, so a growing draft keeps the same start. */
const MIN_MESSAGE_RATIO = 0.1;

export interface PromptInput {
  system: CountedText;
  systemWithSummary: CountedText | null;
  /** Oldest first. */
  history: Turn[];
  newestMessage: CountedText;
  overhead: TemplateOverhead;
  tokenLimit: number;
}

export interface AssembledPrompt {
  status: 'ready';
  messages: PromptMessage[];
  tokenCount: number;
  /** The number of history turns that overflow removed from the start. */
  trimmedTurnCount: number;
  isSummaryOmitted: boolean;
}

export interface PromptTooLarge {
  status: 'promptTooLarge';
  /** The largest newestMessage.tokenCount that fits. */
  availableTokenCount: number;
}

/** Finds the oldest user turn from which the history needs at most tokenLimit tokens. */
function findStartIndex(
  history: Turn[],
  newestTurn: Turn,
  overhead: TemplateOverhead,
  tokenLimit: number,
): number {
  let startIndex = history.length;
  let tokenCount = 0;
  let nextTurn = newestTurn;
  for (const [index, turn] of [...history.entries()].reverse()) {
    tokenCount += countTurnTokens(turn, nextTurn, overhead);
    if (tokenCount > tokenLimit) {
      break;
    }
    if (turn.role === 'user') {
      startIndex = index;
    }
    nextTurn = turn;
  }
  return startIndex;
}

/** On overflow, gives up the oldest turns first, then the summary, and never the newest message. */
export function assemblePrompt(input: PromptInput): AssembledPrompt | PromptTooLarge {
  const {systemWithSummary, history, overhead, tokenLimit} = input;
  const newestTurn: Turn = {role: 'user', ...input.newestMessage};
  const fitsSummary =
    systemWithSummary !== null &&
    countPromptTokens(systemWithSummary, [newestTurn], overhead) <= tokenLimit;
  const system = fitsSummary ? systemWithSummary : input.system;

  const requiredTokenCount = countPromptTokens(system, [newestTurn], overhead);
  if (requiredTokenCount > tokenLimit) {
    return {
      status: 'promptTooLarge',
      availableTokenCount: tokenLimit - countPromptTokens(system, [], overhead),
    };
  }

  const fittingIndex = findStartIndex(
    history,
    newestTurn,
    overhead,
    tokenLimit - requiredTokenCount,
  );
  const overflows = history.slice(0, fittingIndex).some(turn => turn.role === 'user');
  const reservedTokenCount = Math.max(0, tokenLimit * MIN_MESSAGE_RATIO - newestTurn.tokenCount);
  const targetIndex = findStartIndex(
    history,
    newestTurn,
    overhead,
    tokenLimit * TRIM_TARGET_RATIO - requiredTokenCount - reservedTokenCount,
  );
  // A follow-up needs the previous exchange, which therefore stays whenever it fits the limit.
  const previousExchangeIndex = history.map(turn => turn.role).lastIndexOf('user');
  const startIndex = overflows
    ? Math.max(fittingIndex, Math.min(targetIndex, previousExchangeIndex))
    : fittingIndex;

  const turns = [...history.slice(startIndex), newestTurn];
  return {
    status: 'ready',
    messages: buildPromptMessages(system, turns),
    tokenCount: countPromptTokens(system, turns, overhead),
    trimmedTurnCount: overflows ? startIndex : 0,
    isSummaryOmitted: systemWithSummary !== null && !fitsSummary,
  };
}
