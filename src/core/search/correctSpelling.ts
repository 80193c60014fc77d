import measureEditDistance from 'damerau-levenshtein';
import type {SqlDatabase} from '@platform/Platform';
import {parseQuery} from './queryTerms';

const MIN_CORRECTED_LENGTH = 4;
const MIN_TWO_EDIT_LENGTH = 6;

/** A cheap lower bound on the edit distance. */
function countMissingLetters(word: string, candidate: string): number {
  return [...word].filter(letter => !candidate.includes(letter)).length;
}

async function findNearestWord(
  database: SqlDatabase,
  word: string,
): Promise<string> {
  if (word.length < MIN_CORRECTED_LENGTH) {
    return word;
  }
  const maxDistance = word.length < MIN_TWO_EDIT_LENGTH ? 1 : 2;
  // Words from names are few and the most likely; the rest must share two letters.
  const prefix = word.slice(0, 2);
  const candidates = await database.query<{word: string}>(
    `SELECT word FROM search_word
     WHERE (name_count > 0 OR word BETWEEN ? AND ?) AND abs(length(word) - ?) <= ?
     ORDER BY name_count DESC, article_count DESC`,
    [prefix, `${prefix}\uffff`, word.length, maxDistance],
  );
  let nearest = {word, distance: maxDistance + 1};
  for (const {word: candidate} of candidates) {
    if (countMissingLetters(word, candidate) < nearest.distance) {
      const distance = measureEditDistance(word, candidate).steps;
      if (distance < nearest.distance) {
        nearest = {word: candidate, distance};
      }
    }
  }
  return nearest.word;
}

/** Replaces each unknown word with the nearest known one. Null if nothing changes. */
export async function correctSpelling(
  database: SqlDatabase,
  words: string[],
): Promise<string[] | null> {
  const {terms} = await parseQuery(database, words);
  const unknownWords = terms
    .filter(term => term.articleCount === 0)
    .map(term => term.word);
  const corrected = await Promise.all(
    words.map(word =>
      unknownWords.includes(word) ? findNearestWord(database, word) : word,
    ),
  );
  return corrected.some((word, index) => word !== words[index])
    ? corrected
    : null;
}
