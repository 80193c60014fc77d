import {decodeTokens} from '@core/content/codeLines';
import {highlightCode} from '@tools/compiler/parts/highlightCode';
import type {ProgramFile} from '@tools/compiler/sources/articleFiles';
import {listWords, omitIdentifiers, type Word} from './words';

/** Quoted code, a documentation tag with its arguments, or a directive. */
const CODE_IN_COMMENT =
  /`[^`]*`|<\/?\w+[^<>]*>|(?:@\w+|#!|frozen_string_literal:|noqa|fmt:|prettier-ignore|clang-format).*/g;
const PYTHON_DOCSTRING = /^ *""".*?"""/gms;

function convertDocstringsToComments(source: string): string {
  return source.replace(PYTHON_DOCSTRING, docstring =>
    docstring.replace(/^/gm, '# '),
  );
}

/** Lists the words of a program's comments, except its own identifiers. */
export function listCommentWords(
  source: string,
  {file, language}: ProgramFile,
): Word[] {
  const code =
    language === 'python' ? convertDocstringsToComments(source) : source;
  const highlights = highlightCode(code, language).split('\n');
  const words: Word[] = [];
  const identifiers: string[] = [];
  for (const [index, lineText] of code.split('\n').entries()) {
    for (const {kind, text} of decodeTokens(lineText, highlights[index])) {
      if (kind === 'comment') {
        const prose = text.replace(CODE_IN_COMMENT, ' ');
        words.push(...listWords(prose, {file, line: index + 1}));
      } else {
        identifiers.push(...(text.match(/\w+/g) ?? []));
      }
    }
  }
  return omitIdentifiers(words, identifiers);
}
