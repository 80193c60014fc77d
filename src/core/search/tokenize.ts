import {foldText} from '../text/foldText';
import type {TextRange} from './records';

/** A folded word, with its range in the original text. */
export interface Token extends TextRange {
  word: string;
}

const SYMBOL_NAMES = new Map([
  ['c++', 'cpp'],
  ['c#', 'csharp'],
  ['a*', 'astar'],
  ['b+', 'bplus'],
]);

// Latin letters with their combining marks, and Greek letters.
const WORD_CHARACTER = '[\\wÀ-ÖØ-öø-ɏΑ-ω\\u0300-\\u036f]';
// In "a*b" and "b+1" the sign is an operator, not part of a name.
const SYMBOL_NAME = 'c\\+\\+|c#|(?:a\\*|b\\+)(?![\\d(+*=]|[a-z]\\b)';
// Polish inflects foreign surnames after an apostrophe: Hoare'a, Grundy'ego.
const APOSTROPHE_ENDING = "['’`][a-z]{1,3}\\b";
const TOKEN_PATTERN = new RegExp(
  `${SYMBOL_NAME}|${WORD_CHARACTER}+(?:${APOSTROPHE_ENDING})?`,
  'gi',
);

const COMPOUND_IDENTIFIER = /^\w*(?:[a-z][A-Z]|[^_]_+[^_])\w*$/;
const IDENTIFIER_PART = /[A-Z]+(?![a-z])\d*|[A-Z]?[a-z]+\d*|\d+/g;

/** `c++` for the stem of `cpp`, and undefined for an ordinary stem. */
export function getSymbolSpelling(stem: string): string | undefined {
  return [...SYMBOL_NAMES].find(([, name]) => name === stem)?.[0];
}

/** Finds the words of `text` as they are written. */
export function matchWords(text: string): IterableIterator<RegExpExecArray> {
  return text.matchAll(TOKEN_PATTERN);
}

export function replaceWords(
  text: string,
  replace: (rawWord: string) => string,
): string {
  return text.replace(TOKEN_PATTERN, replace);
}

/** Gives quicksort, quick_sort and quickSort one spelling, with only letters and digits. */
export function normalizeWord(rawWord: string): string {
  const folded = foldText(rawWord);
  return (
    SYMBOL_NAMES.get(folded) ?? folded.replace(/['’`].*|[^a-z0-9α-ω]/g, '')
  );
}

/** The whole of `rawWord`, then its parts if it is a compound identifier. */
export function expandWord(rawWord: string, offset = 0): Token[] {
  const parts = COMPOUND_IDENTIFIER.test(rawWord)
    ? [...rawWord.matchAll(IDENTIFIER_PART)]
    : [];
  return [
    {word: normalizeWord(rawWord), start: offset, end: offset + rawWord.length},
    ...parts.map(({0: part, index}) => ({
      word: part.toLowerCase(),
      start: offset + index,
      end: offset + index + part.length,
    })),
  ].filter(token => token.word !== '');
}

export function splitWords(text: string): string[] {
  return Array.from(matchWords(text), ([rawWord]) =>
    normalizeWord(rawWord),
  ).filter(word => word !== '');
}
