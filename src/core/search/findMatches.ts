import {foldText} from '../text/foldText';
import type {TextRange} from './records';
import {getStemPrefix, stemWord} from './stemWord';
import {
  expandWord,
  getSymbolSpelling,
  matchWords,
  type Token,
} from './tokenize';

/** Returns a function that yields a text's matching words and identifier parts. */
export function createMatcher(
  stems: string[],
): (text: string) => Generator<Token, void> {
  const prefixes = stems.map(
    stem => getSymbolSpelling(stem) ?? getStemPrefix(stem),
  );
  // Tokenizing and stemming are costly, so only text that may match gets that far.
  function mayMatch(text: string): boolean {
    const folded = foldText(text).replace(/_/g, '');
    return prefixes.some(prefix => folded.includes(prefix));
  }
  return function* (text) {
    for (const match of mayMatch(text) ? matchWords(text) : []) {
      if (mayMatch(match[0])) {
        yield* expandWord(match[0], match.index).filter(token =>
          stems.includes(stemWord(token.word)),
        );
      }
    }
  };
}

/** The ranges of the words in `text` that have one of `stems`, in order and without overlaps. */
export function findMatches(text: string, stems: string[]): TextRange[] {
  const ranges: TextRange[] = [];
  for (const {start, end} of createMatcher(stems)(text)) {
    if (ranges.length === 0 || start >= ranges[ranges.length - 1].end) {
      ranges.push({start, end});
    }
  }
  return ranges;
}
