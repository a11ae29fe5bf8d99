import type {Token} from 'markdown-it';
import {
  type CodeBlock,
  getInlineText,
  type ListItem,
  type MarkdownBlock,
  type TableBlock,
  type TableCell,
} from './blocks';
import {markdownIt} from './markdownIt';
import {buildTokenTree, type TokenNode} from './tokenTree';

const WRAPPED_CELL_LENGTH = 14;

const ALIGNMENTS_BY_STYLE: Record<string, TableCell['alignment']> = {
  'text-align:center': 'center',
  'text-align:right': 'right',
};

function getInlineTokens(node: TokenNode): Token[] {
  return node.children[0]?.token.children ?? [];
}

function convertCode({info, content}: Token): CodeBlock {
  const [language = ''] = info.trim().split(/\s/);
  const lines = content === '' ? [] : content.replace(/\n$/, '').split('\n');
  return {type: 'code', language, lines};
}

function convertCell(node: TokenNode): TableCell {
  const alignment = ALIGNMENTS_BY_STYLE[node.token.attrGet('style') ?? ''] ?? 'left';
  return {alignment, tokens: getInlineTokens(node)};
}

/** Long text wraps, but not inside a word. */
function measureCell(cell: TableCell | undefined): number {
  const text = getInlineText(cell?.tokens ?? []);
  const wordLengths = text.split(' ').map(word => word.length);
  return Math.max(Math.min(text.length, WRAPPED_CELL_LENGTH), ...wordLengths);
}

function convertTable(sections: TokenNode[]): TableBlock {
  const allRows = sections.flatMap(({children}) =>
    children.map(row => row.children.map(convertCell)),
  );
  const [header = [], ...rows] = allRows;
  const columnLengths = header.map((_, columnIndex) =>
    Math.max(...allRows.map(row => measureCell(row[columnIndex]))),
  );
  return {type: 'table', header, rows, columnLengths};
}

function convertChildren(node: TokenNode): MarkdownBlock[] {
  return node.children.flatMap(convertNode);
}

/** Keeps the written number. Danish dates, such as "24. december", also parse as list items. */
function convertListItem(node: TokenNode): ListItem {
  const {info, markup} = node.token;
  return {marker: info === '' ? '•' : info + markup, blocks: convertChildren(node)};
}

/** Returns no block for a paragraph whose whole content is withheld. */
function convertNode(node: TokenNode): MarkdownBlock | [] {
  const {token, children} = node;
  switch (token.type) {
    case 'heading_open':
      return {
        type: 'text',
        headingLevel: Number(token.tag.slice(1)),
        tokens: getInlineTokens(node),
      };
    case 'bullet_list_open':
    case 'ordered_list_open':
      return {type: 'list', items: children.map(convertListItem)};
    case 'blockquote_open':
      return {type: 'quote', blocks: convertChildren(node)};
    case 'table_open':
      return convertTable(children);
    case 'fence':
    case 'code_block':
      return convertCode(token);
    case 'hr':
      return {type: 'rule'};
    default: {
      const tokens = getInlineTokens(node);
      return tokens.length > 0 ? {type: 'text', headingLevel: null, tokens} : [];
    }
  }
}

/** With isStreaming, syntax that is unfinished at the end of text is closed or withheld. */
export function parseMarkdown(text: string, isStreaming = false): MarkdownBlock[] {
  return buildTokenTree(markdownIt.parse(text, {isStreaming})).flatMap(convertNode);
}
