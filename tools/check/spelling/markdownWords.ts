import {parser, type Token} from '@tools/compiler/markdown/parser';
import type {Block} from '../parseArticle';
import {listWords, type Word} from './words';

/** A suffix that touches it, as in `$n$tego`, is not looked up. */
const PLACEHOLDER = '0';
const FOREIGN_TERM = /\b(?:ang|łac|niem|fr)\.\s\*[^*]*\*/g;

function getInlineText(token: Token): string {
  switch (token.type) {
    case 'inline':
    case 'image':
      return (token.children ?? []).map(getInlineText).join('');
    case 'text':
    case 'text_special':
      return token.content;
    case 'code_inline':
    case 'math_inline':
      return PLACEHOLDER;
    case 'softbreak':
    case 'hardbreak':
      return '\n';
    case 'em_open':
    case 'em_close':
      return '*';
    case 'container_question_open': {
      const question = token.info.replace('question', '');
      return getInlineText(parser.parseInline(question, {})[0]);
    }
    default:
      return '';
  }
}

/** Skips formulas, code, link targets, and an italic term after "ang.". */
export function listMarkdownWords(blocks: Block[], file: string): Word[] {
  return blocks.flatMap(({token, line}) =>
    listWords(getInlineText(token).replace(FOREIGN_TERM, ''), {file, line}),
  );
}
