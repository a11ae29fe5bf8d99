import type {Message} from '../conversation';

const DEFAULT_KEPT_TURN_COUNT = 4;
const CONTEXT_SHARE = 1 / 8;
const TURN_SHARE = 1 / 3;
const MIN_TOKEN_LIMIT = 48;
const MAX_TOKEN_LIMIT = 768;

export type MessageOutline = Pick<Message, 'id' | 'sequence' | 'role' | 'tokenCount'>;

/** One choice of how many of the oldest turns to summarise. */
export interface SummaryRange {
  turnCount: number;
  /** The sequence of the first message that stays. */
  endSequence: number;
  coversUpToMessageId: string;
  /** A lower estimate of how far the context meter drops. */
  freedTokenCount: number;
}

export interface SummaryPlan {
  /** All unsummarised turns. */
  turnCount: number;
  /** Ascending. Empty when the chat is too short. */
  ranges: SummaryRange[];
  defaultIndex: number;
}

interface SummaryPlanInput {
  messages: MessageOutline[];
  previousSummaryTokenCount: number;
  /** Messages with a lower sequence are beyond the context, so summarising them frees nothing. */
  contextStartSequence: number;
  contextSize: number;
}

/** Bounded by the context and by the input, so that repeated summaries keep freeing room. */
export function computeSummaryTokenLimit(
  contextSize: number,
  previousSummaryTokenCount: number,
  turnTokenCount: number,
): number {
  const limit = Math.min(
    contextSize * CONTEXT_SHARE,
    previousSummaryTokenCount + turnTokenCount * TURN_SHARE,
    MAX_TOKEN_LIMIT,
  );
  return Math.max(MIN_TOKEN_LIMIT, Math.floor(limit));
}

/** Lists the ranges that end before a user message. */
export function planSummary(input: SummaryPlanInput): SummaryPlan {
  const {messages, previousSummaryTokenCount, contextStartSequence, contextSize} = input;
  const ranges: SummaryRange[] = [];
  let turnTokenCount = 0;
  let promptTokenCount = previousSummaryTokenCount;

  for (const [index, message] of messages.entries()) {
    turnTokenCount += message.tokenCount;
    promptTokenCount += message.sequence >= contextStartSequence ? message.tokenCount : 0;
    const nextMessage = messages[index + 1];
    if (nextMessage?.role === 'user') {
      const summaryTokenLimit = computeSummaryTokenLimit(
        contextSize,
        previousSummaryTokenCount,
        turnTokenCount,
      );
      ranges.push({
        turnCount: index + 1,
        endSequence: nextMessage.sequence,
        coversUpToMessageId: message.id,
        freedTokenCount: Math.max(0, promptTokenCount - summaryTokenLimit),
      });
    }
  }

  const defaultTurnCount = messages.length - DEFAULT_KEPT_TURN_COUNT;
  const defaultRangeCount = ranges.filter(range => range.turnCount <= defaultTurnCount).length;
  return {turnCount: messages.length, ranges, defaultIndex: Math.max(0, defaultRangeCount - 1)};
}
