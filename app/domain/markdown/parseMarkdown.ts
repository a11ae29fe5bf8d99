import type {Token} from 'markdown-it';
import {
  type CodeBlock,
  getInlineText,
  type MarkdownBlock,
  type TableBlock,
  type TableCell,
} from './blocks';
import {markdownIt} from './markdownIt';
import {buildTokenTree, type TokenNode} from './tokenTree';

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

function convertTable(sections: TokenNode[]): TableBlock {
  const allRows = sections.flatMap(({children}) =>
    children.map(row => row.children.map(convertCell)),
  );
  const [header = [], ...rows] = allRows;
  const columnLengths = header.map((_, columnIndex) =>
    Math.max(...allRows.map(row => getInlineText(row[columnIndex]?.tokens ?? []).length)),
  );
  return {type: 'table', header, rows, columnLengths};
}

function convertChildren(node: TokenNode): MarkdownBlock[] {
  return node.children.flatMap(convertNode);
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
      return {type: 'list', startNumber: null, items: children.map(convertChildren)};
    case 'ordered_list_open': {
      const startNumber = Number(token.attrGet('start') ?? 1);
      return {type: 'list', startNumber, items: children.map(convertChildren)};
    }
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
