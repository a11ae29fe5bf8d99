import type {Token} from 'markdown-it';

export interface TextBlock {
  type: 'text';
  /** From 1 to 6, or null for a paragraph. */
  headingLevel: number | null;
  tokens: Token[];
}

export interface ListItem {
  marker: string;
  blocks: MarkdownBlock[];
}

export interface ListBlock {
  type: 'list';
  items: ListItem[];
}

export interface CodeBlock {
  type: 'code';
  language: string;
  lines: string[];
}

export interface TableCell {
  alignment: 'left' | 'center' | 'right';
  tokens: Token[];
}

export interface TableBlock {
  type: 'table';
  header: TableCell[];
  rows: TableCell[][];
  /** The number of characters that each column needs on one line. */
  columnLengths: number[];
}

export type MarkdownBlock =
  | TextBlock
  | ListBlock
  | CodeBlock
  | TableBlock
  | {type: 'quote'; blocks: MarkdownBlock[]}
  | {type: 'rule'};

export function getInlineText(tokens: Token[]): string {
  return tokens
    .map(({type, content}) => (type === 'softbreak' || type === 'hardbreak' ? '\n' : content))
    .join('');
}
