import type {MessageRole} from '../conversation';

export interface PromptMessage {
  role: MessageRole;
  content: string;
}

export interface Prompt {
  /** One system message, then alternating user and assistant messages that end with a user message. */
  messages: PromptMessage[];
  /** The start of the reply, which the model continues. */
  replyPrefix?: string;
}
