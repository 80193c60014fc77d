import type {LanguageId} from '@core/content/languages';
import type {Diagnostic} from '@tools/library/diagnostic';
import type {Program} from '../programs';

const COLUMN_LIMIT = 80;

/** Without these, a program's meaning depends on the reader's settings. */
const REQUIRED_TEXT: Partial<Record<LanguageId, string>> = {
  pascal: '{$mode',
  'visual-basic': 'Option Strict On',
};

/** These work on Linux, but not on every reader's system. */
const NON_PORTABLE_TEXTS = ['<bits/stdc++.h>', '<unistd.h>', '/dev/stdin'];

function findLineFault(line: string): string | undefined {
  const columnCount = [...line].length;
  if (columnCount > COLUMN_LIMIT) {
    return `The line has ${columnCount} columns; the limit is ${COLUMN_LIMIT}.`;
  }
  if (line.includes('\t')) {
    return 'The line holds a tab.';
  }
  const nonPortableText = NON_PORTABLE_TEXTS.find(text => line.includes(text));
  return nonPortableText && `${nonPortableText} is not portable.`;
}

export function checkSourceRules({
  file,
  language,
  source,
}: Program): Diagnostic[] {
  const diagnostics: Diagnostic[] = source
    .split('\n')
    .flatMap((line, index) => {
      const message = findLineFault(line);
      return message ? {file, line: index + 1, message} : [];
    });
  const requiredText = REQUIRED_TEXT[language];
  if (requiredText && !source.includes(requiredText)) {
    diagnostics.push({file, message: `The program lacks "${requiredText}".`});
  }
  return diagnostics;
}

/** LF line ends, no trailing white space, and one final newline. */
export function normalizeWhiteSpace(source: string): string {
  return `${source.replace(/[ \t\r]+\n/g, '\n').trimEnd()}\n`;
}
