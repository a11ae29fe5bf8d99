import type {Token} from 'markdown-it';

/** An opening or self-contained token, with the nodes that precede its closing token. */
export interface TokenNode {
  token: Token;
  children: TokenNode[];
}

export function buildTokenTree(tokens: Token[]): TokenNode[] {
  const roots: TokenNode[] = [];
  const openNodes: TokenNode[] = [];
  for (const token of tokens) {
    if (token.nesting === -1) {
      openNodes.pop();
      continue;
    }
    const node: TokenNode = {token, children: []};
    (openNodes.at(-1)?.children ?? roots).push(node);
    if (token.nesting === 1) {
      openNodes.push(node);
    }
  }
  return roots;
}
