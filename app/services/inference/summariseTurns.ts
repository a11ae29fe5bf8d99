import sumBy from 'lodash/sumBy';
import {detectLanguage, type Language} from '../../domain/language';
import {INSTRUCTIONS} from '../../domain/prompt/instructions';
import {formatSystemMessage} from '../../domain/prompt/promptContent';
import {
  buildPromptMessages,
  type CountedText,
  countPromptTokens,
  type Turn,
} from '../../domain/prompt/turns';
import type {SamplingSettings} from '../../domain/settings';
import {computeSummaryTokenLimit} from '../../domain/summary/planSummary';
import {
  CONTINUATION_TURN,
  countFittingTurns,
  removeIncompleteSentence,
  splitText,
} from '../../domain/summary/summaryPass';
import {countText, type ModelSession} from './modelSession';

/** Above the 1.6 tokens of a Danish word, so that the model usually ends before the limit. */
const TOKENS_PER_WORD = 2.2;
const MIN_PASS_TOKEN_LIMIT = 16;

export interface SummaryProgress {
  /** The text of the current pass. */
  text: string;
  /** From 0 to 1, over all passes. */
  fraction: number;
  passNumber: number;
  /** An estimate, which can change between passes. */
  passCount: number;
}

interface SummaryRequest {
  turns: Turn[];
  previousSummary: CountedText | null;
  /** The language of the conversation's system message. */
  language: Language;
  sampling: SamplingSettings;
}

async function createRequestTurn(
  session: ModelSession,
  {turns, language}: SummaryRequest,
  maxNewTokens: number,
): Promise<Turn> {
  const userTexts = turns.filter(turn => turn.role === 'user').map(turn => turn.content);
  const {summarise, formatWordLimit} = INSTRUCTIONS[detectLanguage(userTexts.join('\n'), language)];
  const content = `${summarise} ${formatWordLimit(Math.floor(maxNewTokens / TOKENS_PER_WORD))}`;
  return {role: 'user', ...(await countText(session, content))};
}

/** Divides the turns into one pass and the remainder. A first turn above tokenLimit is split. */
async function takePassTurns(
  session: ModelSession,
  turns: Turn[],
  requestTurn: Turn,
  tokenLimit: number,
): Promise<[Turn[], Turn[]]> {
  if (tokenLimit < MIN_PASS_TOKEN_LIMIT) {
    throw new RangeError(`tokenLimit is ${tokenLimit}, expected at least ${MIN_PASS_TOKEN_LIMIT}`);
  }
  const fittingCount = countFittingTurns(turns, requestTurn, session.overhead, tokenLimit);
  const [firstTurn] = turns;
  if (fittingCount > 0 || !firstTurn) {
    return [turns.slice(0, fittingCount), turns.slice(fittingCount)];
  }
  const [head, tail] = splitText(firstTurn.content, (0.8 * tokenLimit) / firstTurn.tokenCount);
  const parts = [await countText(session, head), await countText(session, tail)];
  const splitTurns = parts.map(part => ({...part, role: firstTurn.role}));
  return takePassTurns(session, [...splitTurns, ...turns.slice(1)], requestTurn, tokenLimit);
}

/**
 * Summarises the turns in as many passes as the context requires. Each request has the shape of
 * the chat's own prompt with the instruction last, so the first one reuses the engine's cache.
 * Resolves to an empty string when a pass is aborted or gives no text.
 */
export async function summariseTurns(
  session: ModelSession,
  request: SummaryRequest,
  onProgress: (progress: SummaryProgress) => void,
  signal: AbortSignal,
): Promise<string> {
  const {engine, contextSize, overhead} = session;
  const {turns, previousSummary, language, sampling} = request;
  const maxNewTokens = computeSummaryTokenLimit(
    contextSize,
    previousSummary?.tokenCount ?? 0,
    sumBy(turns, 'tokenCount'),
  );
  const requestTurn = await createRequestTurn(session, request, maxNewTokens);

  // A summary that was edited, or written for a larger context, can need several passes itself.
  const isSummaryOversized =
    previousSummary !== null && previousSummary.tokenCount > contextSize / 4;
  let summary = isSummaryOversized ? null : (previousSummary?.content ?? null);
  let pendingTurns: Turn[] = isSummaryOversized
    ? [{role: 'user', ...previousSummary}, ...turns]
    : turns;
  let completedFraction = 0;

  for (let passNumber = 1; pendingTurns.length > 0 && summary !== ''; passNumber += 1) {
    const system = await countText(session, formatSystemMessage(language, summary));
    const reservedTokenCount =
      countPromptTokens(system, [CONTINUATION_TURN, requestTurn], overhead) +
      overhead.exchangeTokenCount;
    const tokenLimit = contextSize - maxNewTokens - reservedTokenCount;
    const [passTurns, remainingTurns] = await takePassTurns(
      session,
      pendingTurns,
      requestTurn,
      tokenLimit,
    );
    const openingTurns = passTurns[0]?.role === 'assistant' ? [CONTINUATION_TURN] : [];
    const prompt = {
      messages: buildPromptMessages(system, [...openingTurns, ...passTurns, requestTurn]),
    };

    const laterPassCount = Math.ceil(sumBy(remainingTurns, 'tokenCount') / tokenLimit);
    const passFraction = (1 - completedFraction) / (1 + laterPassCount);
    let progress: SummaryProgress = {
      text: '',
      fraction: completedFraction,
      passNumber,
      passCount: passNumber + laterPassCount,
    };
    onProgress(progress);
    const {stopReason} = await engine.complete(
      {prompt, maxNewTokens, sampling},
      token => {
        progress = {
          ...progress,
          text: progress.text + token,
          fraction: progress.fraction + passFraction / maxNewTokens,
        };
        onProgress(progress);
      },
      signal,
    );
    if (stopReason === 'aborted') {
      return '';
    }
    summary = (
      stopReason === 'length' ? removeIncompleteSentence(progress.text) : progress.text
    ).trim();
    pendingTurns = remainingTurns;
    completedFraction += passFraction;
  }
  return summary ?? '';
}
