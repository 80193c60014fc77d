import {container} from '@mdit/plugin-container';
import {tex} from '@mdit/plugin-tex';
import MarkdownIt from 'markdown-it';

export type Token = ReturnType<MarkdownIt['parse']>[number];

/** Only its tokens are used: the app draws a small, fixed subset of HTML. */
export const parser = new MarkdownIt({html: false})
  // Without text_join, an escaped \$ stays distinct from an unmatched $.
  .disable(['strikethrough', 'text_join'])
  .use(tex, {render: () => ''})
  .use(container, {name: 'question'});

// Every URL becomes a token, so that the renderer can report it.
parser.validateLink = () => true;
parser.normalizeLink = url => url;

export const {escapeHtml} = parser.utils;
