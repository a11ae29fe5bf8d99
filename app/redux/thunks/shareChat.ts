import {listMessages} from '../../database/messageRepository';
import {type ChatLabels, formatChatAsMarkdown} from '../../domain/chat/chatMarkdown';
import type {Conversation} from '../../domain/conversation';
import {createAppAsyncThunk} from '../createAppAsyncThunk';

interface ShareRequest {
  conversation: Conversation;
  labels: ChatLabels;
}

/** Shares every stored message, also those that are summarised or not loaded. */
export const shareChat = createAppAsyncThunk(
  'chat/share',
  async ({conversation, labels}: ShareRequest, {extra: {database, device}}) => {
    const messages = await listMessages(database, {conversationId: conversation.id});
    await device.shareText(formatChatAsMarkdown(conversation.title, messages, labels));
  },
);
