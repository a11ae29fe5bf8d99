import {isSameDay} from 'date-fns/isSameDay';
import type {Draft, Message, Summary} from '../conversation';

/** The key of a message's row is the message's ID. */
export type ChatRow = {key: string} & (
  | {type: 'date'; timestamp: number}
  | {type: 'contextStart'}
  | {type: 'summary'; summary: Summary}
  | {type: 'userMessage'; message: Message}
  /** originalText is the text to show changes against, or null when there is no changes view. */
  | {type: 'reply'; message: Message; originalText: string | null}
  | {type: 'pendingMessage'; draft: Draft}
  | {type: 'wait'}
);

export interface ChatRowsInput {
  /** Consecutive messages, oldest first. */
  messages: Message[];
  hasOlderMessages: boolean;
  hasNewerMessages: boolean;
  summary: Summary | null;
  contextStartSequence: number | null;
  pendingMessage: Draft | null;
  /** True from the request for a reply until its first token. */
  isWaiting: boolean;
  startOfToday: number;
}

function findOriginalText(reply: Message, previous: Message | undefined): string | null {
  const hasChangesView =
    reply.rewriteAction !== null &&
    reply.rewriteAction !== 'translate' &&
    reply.status === 'done' &&
    !reply.reachedLengthLimit;
  const isOriginal = previous?.role === 'user' && previous.rewriteAction === reply.rewriteAction;
  return hasChangesView && isOriginal ? previous.content : null;
}

function isChatStartLoaded({messages, hasOlderMessages, summary}: ChatRowsInput): boolean {
  const hasHiddenTurns = summary !== null && !messages[0]?.summarised;
  return !hasOlderMessages && !hasHiddenTurns;
}

/** Without a previous message, the date is known to change only at the start of the chat. */
function createDateRows(
  timestamp: number,
  previous: Message | undefined,
  input: ChatRowsInput,
): ChatRow[] {
  const startsDay = previous ? !isSameDay(previous.createdAt, timestamp) : isChatStartLoaded(input);
  return startsDay ? [{type: 'date', key: `date-${previous?.id ?? 'first'}`, timestamp}] : [];
}

function createMessageRows(
  message: Message,
  previous: Message | undefined,
  input: ChatRowsInput,
): ChatRow[] {
  const rows = createDateRows(message.createdAt, previous, input);
  const startSequence = input.contextStartSequence ?? 0;
  if (previous && previous.sequence < startSequence && message.sequence >= startSequence) {
    rows.push({type: 'contextStart', key: 'contextStart'});
  }
  const awaitsFirstToken =
    input.isWaiting && message.status === 'streaming' && message.content === '';
  if (message.role === 'user') {
    rows.push({type: 'userMessage', key: message.id, message});
  } else if (!awaitsFirstToken) {
    const originalText = findOriginalText(message, previous);
    rows.push({type: 'reply', key: message.id, message, originalText});
  }
  return rows;
}

/** The summary follows the last summarised message, so it has a row only when that position is loaded. */
function createSummaryRows(summarisedCount: number, input: ChatRowsInput): ChatRow[] {
  const {messages, hasOlderMessages, hasNewerMessages, summary} = input;
  const isBeforeWindow = hasOlderMessages && summarisedCount === 0;
  const isAfterWindow = hasNewerMessages && summarisedCount === messages.length;
  return summary && !isBeforeWindow && !isAfterWindow
    ? [{type: 'summary', key: 'summary', summary}]
    : [];
}

function createWaitRows(input: ChatRowsInput): ChatRow[] {
  const {messages, hasNewerMessages, pendingMessage, isWaiting, startOfToday} = input;
  if (!isWaiting || hasNewerMessages) {
    return [];
  }
  const pendingRows: ChatRow[] = pendingMessage
    ? [
        ...createDateRows(startOfToday, messages.at(-1), input),
        {type: 'pendingMessage', key: 'pendingMessage', draft: pendingMessage},
      ]
    : [];
  return [...pendingRows, {type: 'wait', key: 'wait'}];
}

export function buildChatRows(input: ChatRowsInput): ChatRow[] {
  const {messages} = input;
  const rowsByMessage = messages.map((message, index) =>
    createMessageRows(message, messages[index - 1], input),
  );
  const summarisedCount = messages.filter(message => message.summarised).length;
  return [
    ...rowsByMessage.slice(0, summarisedCount).flat(),
    ...createSummaryRows(summarisedCount, input),
    ...rowsByMessage.slice(summarisedCount).flat(),
    ...createWaitRows(input),
  ];
}
