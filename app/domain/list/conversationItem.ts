import type {Conversation, Message} from '../conversation';

/** The fields that order the list. */
export type ListPosition = Pick<Conversation, 'isPinned' | 'updatedAt' | 'id'>;

/** What the list shows of a conversation. */
export interface ConversationItem extends ListPosition {
  title: string;
  modelName: string;
  /** The start of the newest message that has text. */
  previewMessage: Pick<Message, 'role' | 'content'> | null;
  hasSentFeedback: boolean;
}

/** Pinned first, then newest first. Agrees with the ORDER BY of listConversationItems. */
export function isListedBefore(first: ListPosition, second: ListPosition): boolean {
  if (first.isPinned !== second.isPinned) {
    return first.isPinned;
  }
  if (first.updatedAt !== second.updatedAt) {
    return first.updatedAt > second.updatedAt;
  }
  return first.id > second.id;
}
