import type {Message} from '../../app/domain/conversation';
import {selectVisibleMessages} from '../../app/redux/selectors/chatSelectors';
import type {RootState} from '../../app/redux/types';

export type StoredMessage = Pick<Message, 'id' | 'conversationId' | 'role' | 'content' | 'status'>;

/** The model of the fault test: the messages that the app has shown as stored. */
export class MessageLedger {
  private readonly acknowledgedMessages = new Map<string, Message>();
  private readonly deletableIds = new Set<string>();
  /** Messages that the user asked Edit or Regenerate to replace. */
  private readonly replaceableIds = new Set<string>();

  /** id is a message's or a conversation's. */
  allowDeletion(id: string): void {
    this.deletableIds.add(id);
  }

  /** While writes fail, a reply is shown without being stored, so includesReplies is false. */
  observeState(state: RootState, includesReplies: boolean): void {
    const request = state.generation.active?.request;
    const messages = selectVisibleMessages(state);
    if (request?.kind === 'regenerate') {
      this.replaceableIds.add(request.replacedMessageId);
    }
    if (request?.kind === 'edit') {
      const editedIndex = messages.findLastIndex(({role}) => role === 'user');
      messages.slice(editedIndex).forEach(({id}) => this.replaceableIds.add(id));
    }
    for (const message of messages) {
      if (message.role === 'user' || (includesReplies && message.status !== 'streaming')) {
        this.acknowledgedMessages.set(message.id, message);
      }
    }
  }

  /** Lists the acknowledged messages whose text is neither stored, replaced nor deleted on request. */
  findLostMessages(storedMessages: StoredMessage[]): Message[] {
    const contentById = new Map(storedMessages.map(({id, content}) => [id, content]));
    return [...this.acknowledgedMessages.values()].filter(({id, conversationId, content}) => {
      const isExempt =
        this.replaceableIds.has(id) ||
        this.deletableIds.has(id) ||
        this.deletableIds.has(conversationId);
      return !isExempt && !contentById.get(id)?.startsWith(content);
    });
  }
}
