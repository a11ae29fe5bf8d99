import truncate from 'lodash/truncate';
import type {Message} from '../conversation';
import {convertMarkdownToPlainText} from '../markdown/plainText';
import {collapseWhitespace} from '../text';

/** The text as its bubble shows it. Only replies are Markdown. */
export function getPlainText({role, content}: Message): string {
  return role === 'user' ? content : convertMarkdownToPlainText(content);
}

/** Shortens text to one paragraph of at most maxLength characters that ends after a word. */
export function createExcerpt(text: string, maxLength: number): string {
  return truncate(collapseWhitespace(text), {
    length: maxLength,
    separator: /[,.]? /,
    omission: '…',
  });
}
