import {removeStopWords} from '@core/search/stopWords';
import {splitWords} from '@core/search/tokenize';

const MAX_JOINED_WORD_COUNT = 3;

// "Algorytm Dijkstry" is also known as plain "Dijkstra".
const GENERIC_WORDS = new Set([
  'algorytm',
  'algorithm',
  'metoda',
  'method',
  'problem',
]);

/**
 * Lists what an article may be called, each name as folded words, the title
 * first: the title, its parts around a colon, brackets or "i", the aliases and the id.
 */
export function listArticleNames(
  id: string,
  title: string,
  aliases: string[],
): string[][] {
  const titleParts = title.split(/[:()]|\si\s/);
  const otherNames = [...aliases, id].map(splitWords);
  const fullNames = [
    ...[title, ...titleParts].map(splitWords),
    ...otherNames,
  ].map(removeStopWords);
  const shortNames = fullNames.map(words =>
    words.filter(word => !GENERIC_WORDS.has(word)),
  );
  // People also type "mergesort" and "sha256"; nobody joins Polish words.
  const joinedNames = [...aliases, id]
    .filter(name => /^[\w -]+$/.test(name))
    .map(splitWords)
    .filter(
      words =>
        words.length <= MAX_JOINED_WORD_COUNT &&
        !words.some(word => GENERIC_WORDS.has(word)),
    )
    .map(words => [words.join('')]);
  const names = [...fullNames, ...shortNames, ...joinedNames].filter(
    words => words.length > 0,
  );
  return [...new Map(names.map(words => [words.join(' '), words])).values()];
}
