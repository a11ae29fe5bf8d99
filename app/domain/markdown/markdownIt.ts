import MarkdownIt from 'markdown-it';
import {showLinksAsText} from './linksAsText';
import {hideUnfinishedSyntax} from './unfinishedSyntax';

/**
 * HTML stays text. So does a link reference definition, which would otherwise disappear from the
 * reply and change blocks that precede it.
 */
export const markdownIt = new MarkdownIt({html: false, linkify: false, typographer: false})
  .disable('reference')
  .use(showLinksAsText)
  .use(hideUnfinishedSyntax);
