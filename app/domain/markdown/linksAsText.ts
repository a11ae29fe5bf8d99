import type MarkdownIt from 'markdown-it';
import type {StateCore, Token} from 'markdown-it';
import {getInlineText} from './blocks';

/** Returns no token when the label already shows the address. */
function createAddressTokens(state: StateCore, address: string, labelTokens: Token[]): Token[] {
  const label = getInlineText(labelTokens);
  if (['', label, `mailto:${label}`].includes(address)) {
    return [];
  }
  const token = new state.Token('address', '', 0);
  token.content = label === '' ? address : ` (${address})`;
  return [token];
}

function replaceLinks(state: StateCore, tokens: Token[]): Token[] {
  const output: Token[] = [];
  let link = {address: '', labelIndex: 0};
  for (const token of tokens) {
    if (token.type === 'link_open') {
      link = {address: token.attrGet('href') ?? '', labelIndex: output.length};
    } else if (token.type === 'link_close') {
      output.push(...createAddressTokens(state, link.address, output.slice(link.labelIndex)));
    } else if (token.type === 'image') {
      const labelTokens = replaceLinks(state, token.children ?? []);
      const address = token.attrGet('src') ?? '';
      output.push(...labelTokens, ...createAddressTokens(state, address, labelTokens));
    } else {
      output.push(token);
    }
  }
  return output;
}

/**
 * A markdown-it plugin that replaces each link and image with its label and an `address` token, so
 * that the renderer receives nothing to open or load.
 */
export function showLinksAsText(parser: MarkdownIt): void {
  // An address is only displayed, so it needs neither a scheme check nor percent-encoding.
  parser.validateLink = () => true;
  parser.normalizeLink = address => address;
  parser.normalizeLinkText = address => address;
  parser.core.ruler.after('inline', 'links_as_text', state => {
    for (const token of state.tokens) {
      token.children &&= replaceLinks(state, token.children);
    }
  });
}
