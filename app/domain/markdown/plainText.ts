import {getInlineText, type ListBlock, type MarkdownBlock} from './blocks';
import {parseMarkdown} from './parseMarkdown';

function formatList({items}: ListBlock): string {
  return items
    .map(({marker, blocks}) => {
      const content = blocks.map(formatBlock).join('\n').replaceAll('\n', '\n  ');
      return `${marker} ${content}`;
    })
    .join('\n');
}

function formatBlock(block: MarkdownBlock): string {
  switch (block.type) {
    case 'text':
      return getInlineText(block.tokens);
    case 'list':
      return formatList(block);
    case 'quote':
      return formatBlocks(block.blocks);
    case 'code':
      return block.lines.join('\n');
    case 'table':
      return [block.header, ...block.rows]
        .map(row => row.map(cell => getInlineText(cell.tokens)).join('\t'))
        .join('\n');
    case 'rule':
      return '';
  }
}

export function formatBlocks(blocks: MarkdownBlock[]): string {
  return blocks
    .map(formatBlock)
    .filter(text => text !== '')
    .join('\n\n');
}

/** Removes the formatting. Keeps line breaks, list markers and link addresses. */
export function convertMarkdownToPlainText(text: string): string {
  return formatBlocks(parseMarkdown(text));
}
