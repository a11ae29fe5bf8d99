import clamp from 'lodash/clamp';
import type {Conversation, Message, RewriteAction, SearchResult} from '../../domain/conversation';
import {detectLanguage, type Language} from '../../domain/language';
import {INSTRUCTIONS} from '../../domain/prompt/instructions';
import type {Prompt} from '../../domain/prompt/prompt';
import {formatMessageContent, formatSearchResults} from '../../domain/prompt/promptContent';
import {computeMaxRewriteInput, computeMaxRewriteOutput} from '../../domain/prompt/rewriteBudget';
import {computeTokenBudget, estimateMaxLength} from '../../domain/prompt/tokenBudget';
import type {CountedText} from '../../domain/prompt/turns';
import {getSamplingSettings, SETTING_RANGES, type Settings} from '../../domain/settings';
import type {CompletionRequest} from '../inferenceEngine';
import {countText, type ModelSession} from './modelSession';
import {type ChatPrompt, planChatPrompt} from './planChatPrompt';

export interface ReplyRequest {
  conversation: Conversation;
  userMessage: Message;
  /** The text that the reply continues. Empty for a new reply. */
  replyPrefix: string;
  searchResults: SearchResult[];
  settings: Settings;
}

export interface ReplyPlan {
  status: 'ready';
  completionRequest: CompletionRequest;
  /** The search results that fit in the prompt. */
  sources: SearchResult[];
  /** Null for a rewrite, whose prompt has no history. */
  chatPrompt: ChatPrompt | null;
}

export interface ReplyRefusal {
  status: 'promptTooLarge';
  /** The approximate length in characters of a user message that fits. */
  maxLength: number;
}

/** Drops results from the end until their text fits in tokenLimit. */
async function fitSearchResults(
  session: ModelSession,
  results: SearchResult[],
  language: Language,
  tokenLimit: number,
): Promise<CountedText & {sources: SearchResult[]}> {
  const text = await countText(session, formatSearchResults(results, language));
  return results.length === 0 || text.tokenCount <= tokenLimit
    ? {...text, sources: results}
    : fitSearchResults(session, results.slice(0, -1), language, tokenLimit);
}

async function planChatReply(
  session: ModelSession,
  request: ReplyRequest,
): Promise<ReplyPlan | ReplyRefusal> {
  const {conversation, userMessage, replyPrefix, searchResults, settings} = request;
  const question = await countText(session, userMessage.content);
  const prefix = await countText(session, replyPrefix);
  const system = await countText(session, INSTRUCTIONS[conversation.language].system);
  const requiredTokenCount =
    session.overhead.baseTokenCount + system.tokenCount + question.tokenCount + prefix.tokenCount;
  // A continued reply has already used part of the context, so it accepts the part that remains.
  const maxNewTokens =
    replyPrefix === ''
      ? settings.maxNewTokens
      : clamp(
          session.contextSize - requiredTokenCount,
          SETTING_RANGES.maxNewTokens.min,
          settings.maxNewTokens,
        );
  const {promptTokenLimit, replyTokenLimit} = computeTokenBudget(session.contextSize, maxNewTokens);
  const search = await fitSearchResults(
    session,
    searchResults,
    conversation.language,
    promptTokenLimit - requiredTokenCount,
  );

  const chatPrompt = await planChatPrompt(session, {
    conversation,
    tokenLimit: promptTokenLimit,
    newestMessage: {
      content: question.content + search.content,
      tokenCount: question.tokenCount + search.tokenCount + prefix.tokenCount,
    },
    position: {messageId: userMessage.id, sequence: userMessage.sequence},
  });
  if (chatPrompt.status === 'promptTooLarge') {
    const maxLength = estimateMaxLength(
      question.content,
      question.tokenCount,
      chatPrompt.availableTokenCount,
    );
    return {status: 'promptTooLarge', maxLength};
  }
  return {
    status: 'ready',
    completionRequest: {
      prompt: {messages: chatPrompt.messages, replyPrefix},
      maxNewTokens: replyTokenLimit,
      sampling: getSamplingSettings(settings),
    },
    sources: search.sources,
    chatPrompt,
  };
}

async function planRewrite(
  session: ModelSession,
  request: ReplyRequest,
  action: RewriteAction,
): Promise<ReplyPlan | ReplyRefusal> {
  const {conversation, userMessage, replyPrefix, settings} = request;
  const language = detectLanguage(userMessage.content, conversation.language);
  const prompt: Prompt = {
    messages: [
      {role: 'system', content: INSTRUCTIONS[language].rewriteSystem},
      {role: 'user', content: formatMessageContent(userMessage, language)},
    ],
    replyPrefix,
  };
  const text = await countText(session, userMessage.content);
  const prefix = await countText(session, replyPrefix);
  const freeTokenCount = session.contextSize - (await session.engine.countPromptTokens(prompt));
  const maxTextTokenCount = computeMaxRewriteInput(
    action,
    freeTokenCount + text.tokenCount + prefix.tokenCount,
  );
  if (text.tokenCount > maxTextTokenCount || freeTokenCount <= 0) {
    return {
      status: 'promptTooLarge',
      maxLength: estimateMaxLength(text.content, text.tokenCount, maxTextTokenCount),
    };
  }

  // A correction repeats most of its input, which a repeat penalty would discourage.
  const samplingOverrides = action === 'correct' ? {temperature: 0, repeatPenalty: 1} : {};
  return {
    status: 'ready',
    completionRequest: {
      prompt,
      maxNewTokens: Math.min(freeTokenCount, computeMaxRewriteOutput(action, text.tokenCount)),
      sampling: {...getSamplingSettings(settings), ...samplingOverrides},
    },
    sources: [],
    chatPrompt: null,
  };
}

/** Builds the completion request that answers request.userMessage. */
export function planReply(
  session: ModelSession,
  request: ReplyRequest,
): Promise<ReplyPlan | ReplyRefusal> {
  const {rewriteAction} = request.userMessage;
  return rewriteAction
    ? planRewrite(session, request, rewriteAction)
    : planChatReply(session, request);
}
