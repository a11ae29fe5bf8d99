import type {Message} from '../conversation';
import {convertMarkdownToPlainText} from '../markdown/plainText';
import {collapseWhitespace} from '../text';

/** One line of plain text. Only a reply is Markdown, so a user's text keeps its markers. */
export function createPreviewLine({role, content}: Pick<Message, 'role' | 'content'>): string {
  return collapseWhitespace(role === 'assistant' ? convertMarkdownToPlainText(content) : content);
}
