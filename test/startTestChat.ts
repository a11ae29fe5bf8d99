import {setImmediate} from 'node:timers/promises';
import type {AppStore} from '../app/redux/store';
import {ChatDriver} from './chatDriver';
import type {FakeServices} from './fakes/fakeServices';
import type {ConversationSeed} from './seedData';
import {restartServices, startTestStore, type TestContext, type TestOptions} from './testServices';

const CONVERSATION_ID = 'chat';

interface ChatOptions extends TestOptions {
  /** Without it, the chat is new. */
  conversation?: ConversationSeed;
}

export type TestChat = TestContext & {store: AppStore; chat: ChatDriver};

/** Resolves when only work that waits for a timer or for the test remains. */
export function flushPromises(): Promise<void> {
  return setImmediate();
}

/** Starts the store and opens the chat with the ID `chat`. */
export async function startTestChat({
  conversation,
  conversations = [],
  ...options
}: ChatOptions = {}): Promise<TestChat> {
  const seeds = conversation
    ? [{id: CONVERSATION_ID, ...conversation}, ...conversations]
    : conversations;
  const context = await startTestStore({...options, conversations: seeds});
  const chat = new ChatDriver(context.store, context.sqlDriver, CONVERSATION_ID);
  await chat.open();
  await flushPromises();
  return {...context, chat};
}

export function restartTestChat(services: FakeServices): Promise<TestChat> {
  return startTestChat({services: restartServices(services)});
}

/** Sends a message, and resolves when the reply has received the tokens and is still running. */
export async function startStreamingReply(
  {chat, engine}: TestChat,
  tokens: string[],
): Promise<void> {
  engine.options.isManual = true;
  void chat.sendText('Skriv et digt om havet');
  await engine.emitTokens(tokens);
  engine.options.isManual = false;
  await flushPromises();
}
