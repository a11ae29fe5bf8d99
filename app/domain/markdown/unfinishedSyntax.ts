import type MarkdownIt from 'markdown-it';
import type {StateCore} from 'markdown-it';
import remend, {INCOMPLETE_IMAGE_PLACEHOLDER, type RemendOptions} from 'remend';

/** A line that can still become a list item, heading, rule, underline, fence or table row. */
const MARKER_LINE = /^(?:[\s>#*+\-_=~`|:]|\d{1,9}[.)])*\d{0,9}$/;
/** Until its delimiter row is complete, a table's header parses as a paragraph's last line. */
const TABLE_HEADER_LINE = /(?:^|\n) *\|.*$/;
/** The start of an autolink, a character entity or an image. */
const TRAILING_OPENER = /(?:<[a-z]{0,5}|&#?\w{0,8}|!\[|(?:^|\s)!)$/;
/** The bound keeps matching linear on a long run of markers. */
const TRAILING_MARKERS = /[\s*_~`[\]\\]{1,16}$/;
const UNCLOSED_AUTOLINK = /<(https?:[^\s<>]*)$/;

const REMEND_OPTIONS: RemendOptions = {
  linkMode: 'text-only',
  comparisonOperators: false,
  htmlTags: false,
  katex: false,
  setextHeadings: false,
  singleTilde: false,
};

function closeInlineSyntax(content: string): string {
  const unambiguousContent = content
    .replace(TABLE_HEADER_LINE, '')
    .replace(TRAILING_OPENER, '')
    .replace(TRAILING_MARKERS, '')
    .replace(UNCLOSED_AUTOLINK, '$1');
  return remend(unambiguousContent, REMEND_OPTIONS).replace(INCOMPLETE_IMAGE_PLACEHOLDER, '');
}

function removeMarkerLine(state: StateCore): void {
  const lastLineOffset = state.src.lastIndexOf('\n') + 1;
  if (state.env.isStreaming && MARKER_LINE.test(state.src.slice(lastLineOffset))) {
    state.src = state.src.slice(0, lastLineOffset);
  }
}

function closeLastInlineToken(state: StateCore): void {
  const lastToken = state.tokens.filter(token => token.content !== '').at(-1);
  if (state.env.isStreaming && lastToken?.type === 'inline') {
    lastToken.content = closeInlineSyntax(lastToken.content);
  }
}

/**
 * A markdown-it plugin for a source that is still growing (`env.isStreaming`). It withholds markers
 * whose meaning depends on the next characters, and closes open emphasis, code spans and links.
 */
export function hideUnfinishedSyntax(parser: MarkdownIt): void {
  parser.core.ruler.before('block', 'remove_marker_line', removeMarkerLine);
  parser.core.ruler.before('inline', 'close_last_inline_token', closeLastInlineToken);
}
