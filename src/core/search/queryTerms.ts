import type {SqlDatabase} from '@platform/Platform';
import {stemWord} from './stemWord';
import {removeStopWords} from './stopWords';

export interface QueryTerm {
  word: string;
  stem: string;
  /** The stems of longer words, if the reader may not have finished this one. */
  completions: string[];
  /** How many articles hold the term; 0 for an unknown word. */
  articleCount: number;
}

export interface ParsedQuery {
  terms: QueryTerm[];
  /** "quick sort" as one word, so that it finds "quicksort". */
  joinedStem: string | null;
}

interface StemRow {
  stem: string;
  articleCount: number;
}

const MAX_COMPLETION_COUNT = 8;

async function resolveTerm(
  database: SqlDatabase,
  word: string,
  isLast: boolean,
): Promise<QueryTerm> {
  const stem = stemWord(word);
  const [exact, completions] = await Promise.all([
    database.query<StemRow>(
      'SELECT stem, article_count AS articleCount FROM search_word WHERE stem = ? LIMIT 1',
      [stem],
    ),
    isLast
      ? database.query<StemRow>(
          `SELECT stem, article_count AS articleCount FROM search_word
           WHERE word > ? AND word < ? AND stem <> ? GROUP BY +stem
           ORDER BY max(name_count) DESC, article_count DESC LIMIT ?`,
          [word, `${word}\uffff`, stem, MAX_COMPLETION_COUNT],
        )
      : [],
  ]);
  return {
    word,
    stem,
    completions: completions.map(row => row.stem),
    articleCount: Math.max(
      0,
      ...[...exact, ...completions].map(row => row.articleCount),
    ),
  };
}

export async function parseQuery(
  database: SqlDatabase,
  words: string[],
): Promise<ParsedQuery> {
  const lastWord = words[words.length - 1];
  const contentWords = [...new Set(removeStopWords(words))];
  return {
    terms: await Promise.all(
      contentWords.map(word => resolveTerm(database, word, word === lastWord)),
    ),
    joinedStem: words.length > 1 ? stemWord(words.join('')) : null,
  };
}

function listTermStems(term: QueryTerm): string[] {
  return [term.stem, ...term.completions];
}

export function listQueryStems({terms, joinedStem}: ParsedQuery): string[] {
  return [...terms.flatMap(listTermStems), ...(joinedStem ? [joinedStem] : [])];
}

/** Stems hold only letters and digits, and quoting keeps "and" from being an operator. */
export function buildAnyStemExpression(stems: string[]): string {
  return `(${stems.map(stem => `"${stem}"`).join(' OR ')})`;
}

export function buildAllTermsExpression({
  terms,
  joinedStem,
}: ParsedQuery): string {
  const expression = terms
    .map(term => buildAnyStemExpression(listTermStems(term)))
    .join(' AND ');
  return joinedStem ? `(${expression}) OR "${joinedStem}"` : expression;
}
