import type {Language} from './language';
import {collapseWhitespace, truncateText} from './text';

export const MESSAGE_ROLES = ['user', 'assistant', 'system'] as const;
export type MessageRole = (typeof MESSAGE_ROLES)[number];

export const MESSAGE_STATUSES = ['streaming', 'done', 'stopped', 'error'] as const;
export type MessageStatus = (typeof MESSAGE_STATUSES)[number];

export const REWRITE_ACTIONS = [
  'correct',
  'shorten',
  'formalise',
  'simplify',
  'translate',
] as const;
export type RewriteAction = (typeof REWRITE_ACTIONS)[number];

export const MAX_MESSAGE_LENGTH = 8000;
const DEFAULT_TITLE_LENGTH = 40;

/** Timestamps in all entities are milliseconds since the Unix epoch. */
export interface Conversation {
  id: string;
  title: string;
  modelId: string;
  /** A copy of the model's name, which remains after the model is deleted. */
  modelName: string;
  /** The language of the instructions to the model. */
  language: Language;
  createdAt: number;
  updatedAt: number;
  isPinned: boolean;
  summaryId: string | null;
  /** The size of the prompt when it was last assembled. */
  tokenCount: number;
  /** The oldest message in the prompt, or null when no unsummarised message is left out. */
  contextStartMessageId: string | null;
  /** Identifies the model and token limit for which contextStartMessageId was computed. */
  contextKey: string | null;
}

export interface SearchResult {
  title: string;
  url: string;
  snippet: string;
}

export interface Message {
  id: string;
  conversationId: string;
  /** Orders the messages of a conversation. Deletions leave gaps. */
  sequence: number;
  role: MessageRole;
  content: string;
  createdAt: number;
  /** The tokens that the message adds to a prompt, without the chat template's markers. */
  tokenCount: number;
  /** The model whose tokenizer produced tokenCount, or null when the content is not counted. */
  tokenizerModelId: string | null;
  summarised: boolean;
  status: MessageStatus;
  /** True when the reply ended at the reply length instead of at an end-of-turn token. */
  reachedLengthLimit: boolean;
  usedSearch: boolean;
  /** The search results that the prompt of this reply held. */
  sources: SearchResult[];
  /** Set on both the user message and the reply of a rewrite. */
  rewriteAction: RewriteAction | null;
}

export interface Summary {
  id: string;
  conversationId: string;
  content: string;
  coversUpToMessageId: string;
  createdAt: number;
  tokenCount: number;
}

/** Unsent input. A new chat has a draft before it has a Conversation. */
export interface Draft {
  text: string;
  rewriteAction: RewriteAction | null;
}

export const EMPTY_DRAFT: Draft = {text: '', rewriteAction: null};

export function isSendable(text: string): boolean {
  return text.length <= MAX_MESSAGE_LENGTH && text.trim() !== '';
}

/** Puts an unsent message back in front of what the user has typed since. */
export function mergeDrafts(unsentDraft: Draft, typedDraft: Draft): Draft {
  const text =
    typedDraft.text === '' ? unsentDraft.text : `${unsentDraft.text}\n\n${typedDraft.text}`;
  return {text, rewriteAction: unsentDraft.rewriteAction};
}

export function createDefaultTitle(firstMessage: string): string {
  return truncateText(collapseWhitespace(firstMessage), DEFAULT_TITLE_LENGTH).trimEnd();
}

type RequiredMessageField = 'id' | 'conversationId' | 'sequence' | 'role' | 'content' | 'createdAt';

/** Completes the fields with the values of a finished, uncounted message. */
export function createMessage(
  fields: Pick<Message, RequiredMessageField> & Partial<Message>,
): Message {
  return {
    tokenCount: 0,
    tokenizerModelId: null,
    summarised: false,
    status: 'done',
    reachedLengthLimit: false,
    usedSearch: false,
    sources: [],
    rewriteAction: null,
    ...fields,
  };
}

type RequiredConversationField =
  'id' | 'title' | 'modelId' | 'modelName' | 'language' | 'createdAt';

/** Completes the fields with the values of a new conversation. */
export function createConversation(
  fields: Pick<Conversation, RequiredConversationField> & Partial<Conversation>,
): Conversation {
  return {
    updatedAt: fields.createdAt,
    isPinned: false,
    summaryId: null,
    tokenCount: 0,
    contextStartMessageId: null,
    contextKey: null,
    ...fields,
  };
}
