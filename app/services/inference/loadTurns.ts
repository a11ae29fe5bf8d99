import {type Database, type Write, writeAtomically} from '../../database/database';
import {
  listNewestMessages,
  type MessageFilter,
  updateMessage,
} from '../../database/messageRepository';
import type {Conversation, Message} from '../../domain/conversation';
import {formatMessageContent} from '../../domain/prompt/promptContent';
import type {Turn} from '../../domain/prompt/turns';
import type {ModelSession} from './modelSession';

const PAGE_SIZE = 50;

export interface StoredTurn extends Turn {
  messageId: string;
  sequence: number;
}

/** Calls visit for each message from the newest backwards, until it resolves to 'stop'. */
async function visitMessages(
  database: Database,
  filter: MessageFilter,
  visit: (message: Message) => Promise<'continue' | 'stop'>,
): Promise<void> {
  const page = await listNewestMessages(database, filter, PAGE_SIZE);
  for (const message of [...page].reverse()) {
    if ((await visit(message)) === 'stop') {
      return;
    }
  }
  if (page.length === PAGE_SIZE) {
    await visitMessages(database, {...filter, endSequence: page[0]?.sequence}, visit);
  }
}

/**
 * Loads the newest unsummarised turns of a range, oldest first, back to the first user turn at
 * which they exceed tokenLimit. Only messages that this model has not counted are tokenized.
 */
export async function loadTurns(
  session: ModelSession,
  conversation: Conversation,
  range: Pick<MessageFilter, 'startSequence' | 'endSequence'>,
  tokenLimit: number,
): Promise<StoredTurn[]> {
  const {database, engine, modelId, overhead} = session;
  const turns: StoredTurn[] = [];
  const countWrites: Write[] = [];
  let totalTokenCount = 0;

  await visitMessages(
    database,
    {conversationId: conversation.id, summarised: false, ...range},
    async message => {
      const {id, role, sequence} = message;
      if (role === 'system' || message.content.trim() === '') {
        return 'continue';
      }
      const content = formatMessageContent(message, conversation.language);
      const isCounted = message.tokenizerModelId === modelId;
      const tokenCount = isCounted ? message.tokenCount : await engine.countTextTokens(content);
      if (!isCounted) {
        countWrites.push(updateMessage(database, id, {tokenCount, tokenizerModelId: modelId}));
      }
      const startsExchange = role === 'user' && turns.at(-1)?.role === 'assistant';
      totalTokenCount += tokenCount + (startsExchange ? overhead.exchangeTokenCount : 0);
      turns.push({messageId: id, sequence, role, content, tokenCount});
      return role === 'user' && totalTokenCount > tokenLimit ? 'stop' : 'continue';
    },
  );

  await writeAtomically(database, countWrites);
  return turns.reverse();
}
