import measureEditDistance from 'damerau-levenshtein';
import type {SqlDatabase} from '@platform/Platform';
import {parseQuery} from './queryTerms';
import {normalizeWord, replaceWords, splitWords} from './tokenize';

const MIN_CORRECTED_LENGTH = 4;
const MIN_TWO_EDIT_LENGTH = 6;

/** A cheap lower bound on the edit distance. */
function countMissingLetters(word: string, candidate: string): number {
  return [...word].filter(letter => !candidate.includes(letter)).length;
}

async function findNearestSpelling(
  database: SqlDatabase,
  word: string,
): Promise<string | null> {
  if (word.length < MIN_CORRECTED_LENGTH) {
    return null;
  }
  const maxDistance = word.length < MIN_TWO_EDIT_LENGTH ? 1 : 2;
  // Words from names are few and the most likely; the rest must share two letters.
  const prefix = word.slice(0, 2);
  const candidates = await database.query<{word: string; spelling: string}>(
    `SELECT word, spelling FROM search_word
     WHERE (name_count > 0 OR word BETWEEN ? AND ?) AND abs(length(word) - ?) <= ?
     ORDER BY name_count DESC, article_count DESC`,
    [prefix, `${prefix}\uffff`, word.length, maxDistance],
  );
  let nearest = {spelling: null as string | null, distance: maxDistance + 1};
  for (const {word: candidate, spelling} of candidates) {
    if (countMissingLetters(word, candidate) < nearest.distance) {
      const distance = measureEditDistance(word, candidate).steps;
      if (distance < nearest.distance) {
        nearest = {spelling, distance};
      }
    }
  }
  return nearest.spelling;
}

/** Replaces each unknown word of `text` with the nearest known one. Null if there is none. */
export async function correctSpelling(
  database: SqlDatabase,
  text: string,
): Promise<string | null> {
  const {terms} = await parseQuery(database, splitWords(text));
  const corrections = new Map<string, string | null>();
  for (const {word} of terms.filter(term => term.articleCount === 0)) {
    corrections.set(word, await findNearestSpelling(database, word));
  }
  const corrected = replaceWords(
    text,
    rawWord => corrections.get(normalizeWord(rawWord)) ?? rawWord,
  );
  return corrected === text ? null : corrected.trim();
}
