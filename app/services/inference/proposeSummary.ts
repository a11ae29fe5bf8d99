import {findSummary} from '../../database/summaryRepository';
import type {ContextUsage} from '../../domain/contextUsage';
import type {Conversation} from '../../domain/conversation';
import {formatSystemMessage} from '../../domain/prompt/promptContent';
import {computeTokenBudget} from '../../domain/prompt/tokenBudget';
import {type CountedText, countPromptTokens} from '../../domain/prompt/turns';
import {getSamplingSettings, type Settings} from '../../domain/settings';
import type {SummaryRange} from '../../domain/summary/planSummary';
import {loadTurns} from './loadTurns';
import {countText, type ModelSession} from './modelSession';
import {planNextPrompt} from './planChatPrompt';
import {summariseTurns, type SummaryProgress} from './summariseTurns';

/** A generated summary that is not stored until the user confirms it. */
export interface SummaryProposal extends CountedText {
  conversationId: string;
  range: SummaryRange;
  usageBefore: ContextUsage;
  usageAfter: ContextUsage;
}

export type SummaryOutcome =
  | {status: 'finished'; proposal: SummaryProposal}
  | {status: 'failed'; cause: 'emptyResult' | 'noRoomFreed' | 'generationFailed' | 'interrupted'};

interface ProposalRequest {
  conversation: Conversation;
  range: SummaryRange;
  settings: Settings;
}

export async function proposeSummary(
  session: ModelSession,
  {conversation, range, settings}: ProposalRequest,
  onProgress: (progress: SummaryProgress) => void,
  signal: AbortSignal,
): Promise<SummaryOutcome> {
  const {id: conversationId, language} = conversation;
  const {endSequence} = range;
  const storedSummary = await findSummary(session.database, conversationId);
  const previousSummary = storedSummary && (await countText(session, storedSummary.content));
  const turns = await loadTurns(session, conversation, {endSequence}, Infinity);
  const sampling = {...getSamplingSettings(settings), temperature: 0};
  const content = await summariseTurns(
    session,
    {turns, previousSummary, language, sampling},
    onProgress,
    signal,
  );
  if (content === '') {
    return {status: 'failed', cause: 'emptyResult'};
  }

  const previousSystem = await countText(
    session,
    formatSystemMessage(language, previousSummary?.content ?? null),
  );
  const nextSystem = await countText(session, formatSystemMessage(language, content));
  if (
    countPromptTokens(nextSystem, [], session.overhead) >=
    countPromptTokens(previousSystem, turns, session.overhead)
  ) {
    return {status: 'failed', cause: 'noRoomFreed'};
  }

  const tokenLimit = computeTokenBudget(
    session.contextSize,
    settings.maxNewTokens,
  ).promptTokenLimit;
  const before = await planNextPrompt(session, {conversation, tokenLimit});
  const after = await planNextPrompt(session, {
    conversation,
    tokenLimit,
    proposedSummary: {content, endSequence},
  });
  const summary = await countText(session, content);
  return {
    status: 'finished',
    proposal: {
      ...summary,
      conversationId,
      range,
      usageBefore: before.usage,
      usageAfter: after.usage,
    },
  };
}
