import {foldText} from '../text/foldText';
import type {Snippet, TextRange} from './records';
import {stemWord} from './stemWord';
import {expandWord, matchWords} from './tokenize';

const CONTEXT_BEFORE = 30;
const CONTEXT_AFTER = 130;

function* iterateMatches(
  text: string,
  stems: string[],
): Generator<TextRange, undefined> {
  const prefixes = stems.map(stem => stem.slice(0, 2));
  for (const {0: rawWord, index} of matchWords(text)) {
    const folded = foldText(rawWord);
    // Stemming is the costly step, and a stem keeps its word's first two letters.
    if (
      /[+#*]/.test(rawWord) ||
      prefixes.some(prefix => folded.includes(prefix))
    ) {
      let previousEnd = 0;
      for (const {word, start, end} of expandWord(rawWord, index)) {
        if (start >= previousEnd && stems.includes(stemWord(word))) {
          previousEnd = end;
          yield {start, end};
        }
      }
    }
  }
}

/** The ranges of the words in `text` that have one of `stems`, in order. */
export function findMatches(text: string, stems: string[]): TextRange[] {
  return [...iterateMatches(text, stems)];
}

function createSnippet(
  text: string,
  stems: string[],
  lineNumber: number | null = null,
): Snippet {
  return {text, matches: findMatches(text, stems), lineNumber};
}

/** Cuts whole words around `match` from its line. */
function cutExcerpt(text: string, match: TextRange): string {
  const lineStart = text.lastIndexOf('\n', match.start) + 1;
  const before = text.slice(lineStart, match.start).trimStart();
  const [after] = text
    .slice(match.end, match.end + CONTEXT_AFTER + 1)
    .split('\n');
  return [
    before.length > CONTEXT_BEFORE
      ? before.slice(-CONTEXT_BEFORE).replace(/^\S*\s?/, '…')
      : before,
    text.slice(match.start, match.end),
    after.length > CONTEXT_AFTER
      ? after.replace(/\s?\S*$/, '…')
      : after.trimEnd(),
  ].join('');
}

export function createArticleSnippet(
  summary: string,
  bodyText: string,
  stems: string[],
): Snippet {
  const summarySnippet = createSnippet(summary, stems);
  if (summarySnippet.matches.length > 0) {
    return summarySnippet;
  }
  const match = iterateMatches(bodyText, stems).next().value;
  return match
    ? createSnippet(cutExcerpt(bodyText, match), stems)
    : summarySnippet;
}

/** A program that matched only by its article's name shows its opening comment. */
export function createCodeSnippet(code: string, stems: string[]): Snippet {
  const match = iterateMatches(code, stems).next().value;
  if (!match) {
    return createSnippet(/\S+( \S+){3,}/.exec(code)?.[0] ?? '', stems);
  }
  const lineNumber = code.slice(0, match.start).split('\n').length;
  return createSnippet(cutExcerpt(code, match), stems, lineNumber);
}
