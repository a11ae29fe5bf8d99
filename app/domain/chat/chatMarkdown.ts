import type {Message, RewriteAction} from '../conversation';
import {hasText} from './incompleteReply';

const CODE_FENCE = '```';

export interface ChatLabels {
  user: string;
  assistant: string;
  sources: string;
  getRewriteLabel(action: RewriteAction): string;
}

/** A quote keeps a heading or an open code fence in the user's text from affecting later messages. */
function formatUserMessage({content, rewriteAction}: Message, labels: ChatLabels): string[] {
  const heading = rewriteAction
    ? `${labels.user} (${labels.getRewriteLabel(rewriteAction)})`
    : labels.user;
  return [`## ${heading}`, content.replace(/^/gm, '> ')];
}

/** A reply that was stopped can end inside a code block. */
function closeCodeBlock(text: string): string {
  const fenceCount = text.split('\n').filter(line => line.startsWith(CODE_FENCE)).length;
  return fenceCount % 2 === 0 ? text : `${text}\n${CODE_FENCE}`;
}

function formatReply({content, sources}: Message, labels: ChatLabels): string[] {
  const blocks = [`## ${labels.assistant}`, closeCodeBlock(content.trim())];
  if (sources.length > 0) {
    blocks.push(
      `${labels.sources}:`,
      sources.map(({title, url}) => `- ${title}: ${url}`).join('\n'),
    );
  }
  return blocks;
}

export function formatChatAsMarkdown(
  title: string,
  messages: Message[],
  labels: ChatLabels,
): string {
  const blocks = messages
    .filter(hasText)
    .flatMap(message =>
      message.role === 'user' ? formatUserMessage(message, labels) : formatReply(message, labels),
    );
  return `${[`# ${title}`, ...blocks].join('\n\n')}\n`;
}
