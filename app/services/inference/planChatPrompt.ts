import {findMessage} from '../../database/messageRepository';
import {findSummary} from '../../database/summaryRepository';
import type {ContextUsage} from '../../domain/contextUsage';
import type {Conversation} from '../../domain/conversation';
import {assemblePrompt, type PromptTooLarge} from '../../domain/prompt/assemblePrompt';
import type {PromptMessage} from '../../domain/prompt/prompt';
import {formatSystemMessage} from '../../domain/prompt/promptContent';
import type {CountedText} from '../../domain/prompt/turns';
import {loadTurns, type StoredTurn} from './loadTurns';
import {countText, type ModelSession} from './modelSession';

interface ChatPromptRequest {
  conversation: Conversation;
  tokenLimit: number;
  newestMessage: CountedText;
  /** The position of newestMessage. Omitted for a message that is not yet sent. */
  position?: MessagePosition;
  /** Replaces the stored summary, and the messages before endSequence. */
  proposedSummary?: {content: string; endSequence: number};
}

type MessagePosition = Pick<StoredTurn, 'messageId' | 'sequence'>;

/** The fields of a conversation that make its next prompt start where this one does. */
export type ContextFields = Pick<
  Conversation,
  'contextKey' | 'contextStartMessageId' | 'tokenCount'
>;

export interface ChatPrompt {
  status: 'ready';
  messages: PromptMessage[];
  usage: ContextUsage;
  contextFields: ContextFields;
}

async function findStoredStart(
  session: ModelSession,
  conversation: Conversation,
  contextKey: string,
): Promise<MessagePosition | undefined> {
  if (conversation.contextKey !== contextKey || conversation.contextStartMessageId === null) {
    return undefined;
  }
  const message = await findMessage(session.database, conversation.contextStartMessageId);
  return message && !message.summarised
    ? {messageId: message.id, sequence: message.sequence}
    : undefined;
}

/** Builds a conversation's prompt from its stored summary and messages. */
export async function planChatPrompt(
  session: ModelSession,
  request: ChatPromptRequest,
): Promise<ChatPrompt | PromptTooLarge> {
  const {conversation, tokenLimit, newestMessage, position, proposedSummary} = request;
  const {language} = conversation;
  const contextKey = `${session.modelId}:${tokenLimit}`;
  const summary = proposedSummary ?? (await findSummary(session.database, conversation.id));
  const storedStart = proposedSummary
    ? undefined
    : await findStoredStart(session, conversation, contextKey);
  const range = {
    startSequence: proposedSummary?.endSequence ?? storedStart?.sequence,
    endSequence: position?.sequence,
  };
  const history = await loadTurns(session, conversation, range, tokenLimit);

  const prompt = assemblePrompt({
    system: await countText(session, formatSystemMessage(language, null)),
    systemWithSummary:
      summary && (await countText(session, formatSystemMessage(language, summary.content))),
    history,
    newestMessage,
    overhead: session.overhead,
    tokenLimit,
  });
  if (prompt.status === 'promptTooLarge') {
    return prompt;
  }

  const {messages, tokenCount, trimmedTurnCount, isSummaryOmitted} = prompt;
  const lastTrimmedTurn = history[trimmedTurnCount - 1];
  const start = lastTrimmedTurn ? (history[trimmedTurnCount] ?? position) : storedStart;
  const startSequence = start?.sequence ?? (lastTrimmedTurn ? lastTrimmedTurn.sequence + 1 : null);
  return {
    status: 'ready',
    messages,
    usage: {usedTokenCount: tokenCount, tokenLimit, startSequence, isSummaryOmitted},
    contextFields: {contextKey, contextStartMessageId: start?.messageId ?? null, tokenCount},
  };
}

/** Builds the prompt for a next message that is still empty. The context meter shows its size. */
export async function planNextPrompt(
  session: ModelSession,
  request: Omit<ChatPromptRequest, 'newestMessage' | 'position'>,
): Promise<ChatPrompt> {
  const prompt = await planChatPrompt(session, {
    ...request,
    newestMessage: {content: '', tokenCount: 0},
  });
  if (prompt.status === 'promptTooLarge') {
    throw new RangeError(
      `The system message and chat template exceed tokenLimit ${request.tokenLimit}`,
    );
  }
  return prompt;
}
