import {v4 as createUuid, v5 as deriveUuid} from 'uuid';
import type {Message} from '../conversation';
import type {BackupConversation} from './backupFormat';

const COPY_ID_NAMESPACE = '3f6c1f0e-8a57-4c1b-9d42-6e0b7a9c5d21';

export type RestoreOutcome = 'added' | 'skipped' | 'copied';

/** The number of conversations with each outcome. */
export type RestoreReport = Record<RestoreOutcome, number>;

type MessageText = Pick<Message, 'role' | 'content'>;

/** True when storedMessages has all of backupMessages in order. A stored reply may be continued. */
export function containsMessages(
  storedMessages: MessageText[],
  backupMessages: MessageText[],
): boolean {
  let matchCount = 0;
  for (const {role, content} of storedMessages) {
    const expected = backupMessages[matchCount];
    if (expected?.role === role && content.startsWith(expected.content)) {
      matchCount += 1;
    }
  }
  return matchCount === backupMessages.length;
}

/** Deterministic, so that a second restore finds the copy that the first one made. */
export function deriveCopyId(conversationId: string): string {
  return deriveUuid(conversationId, COPY_ID_NAMESPACE);
}

/** Gives the messages and the summary new IDs. */
export function replaceContentIds(conversation: BackupConversation): BackupConversation {
  const {messages, summary} = conversation;
  const coversUpToMessageId = createUuid();
  return {
    ...conversation,
    summary: summary && {...summary, id: createUuid(), coversUpToMessageId},
    messages: messages.map(message => ({
      ...message,
      id: message.id === summary?.coversUpToMessageId ? coversUpToMessageId : createUuid(),
    })),
  };
}
