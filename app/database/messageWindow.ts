import type {Message} from '../domain/conversation';
import type {Database} from './database';
import {listMessages, listNewestMessages, type MessageFilter} from './messageRepository';

const PAGE_SIZE = 30;

export interface OlderPage {
  messages: Message[];
  hasOlderMessages: boolean;
}

export interface NewerPage {
  messages: Message[];
  hasNewerMessages: boolean;
}

/** Consecutive messages, oldest first. */
export type MessageWindow = OlderPage & NewerPage;

export async function readOlderPage(database: Database, filter: MessageFilter): Promise<OlderPage> {
  const messages = await listNewestMessages(database, filter, PAGE_SIZE + 1);
  return {messages: messages.slice(-PAGE_SIZE), hasOlderMessages: messages.length > PAGE_SIZE};
}

export async function readNewerPage(database: Database, filter: MessageFilter): Promise<NewerPage> {
  const messages = await listMessages(database, filter, PAGE_SIZE + 1);
  return {messages: messages.slice(0, PAGE_SIZE), hasNewerMessages: messages.length > PAGE_SIZE};
}

/** Reads a page on each side of centerSequence, or the newest page without it. */
export async function readMessageWindow(
  database: Database,
  filter: MessageFilter,
  centerSequence?: number,
): Promise<MessageWindow> {
  const olderPage = await readOlderPage(database, {...filter, endSequence: centerSequence});
  if (centerSequence === undefined) {
    return {...olderPage, hasNewerMessages: false};
  }
  const newerPage = await readNewerPage(database, {...filter, startSequence: centerSequence});
  return {...olderPage, ...newerPage, messages: [...olderPage.messages, ...newerPage.messages]};
}
