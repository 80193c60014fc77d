import path from 'node:path';
import {isSeq, parseDocument} from 'yaml';
import type {ArticleDirectory} from '@tools/library/articleDirectories';
import {readRawFrontMatter} from '../articleFiles';
import type {Finding} from '../stage';
import {loadDictionary} from './dictionary';
import {splitTokens, type Word} from './words';

/** In lower case. A fault elsewhere in the front matter does not hide them. */
export function readAllowedWords(article: ArticleDirectory): string[] {
  const frontMatter = parseDocument(readRawFrontMatter(article));
  return ['aliases', 'words']
    .map(key => frontMatter.get(key))
    .flatMap(list => (isSeq(list) ? list.items : []))
    .flatMap(item => splitTokens(String(item).toLowerCase()));
}

function formatOccurrences([{text, file, line}, ...others]: Word[]): string {
  const suffix = others.length > 0 ? ` +${others.length}` : '';
  return `${text} (${path.basename(file)}:${line}${suffix})`;
}

/** Gives at most one finding, which names each unknown word once. */
export async function checkSpelling(
  article: ArticleDirectory,
  words: Word[],
): Promise<Finding[]> {
  const dictionary = await loadDictionary();
  const allowedWords = new Set(readAllowedWords(article));
  const occurrencesByWord = new Map<string, Word[]>();
  for (const word of words) {
    const lowerCase = word.text.toLowerCase();
    const isKnown =
      allowedWords.has(lowerCase) ||
      dictionary.has(lowerCase) ||
      dictionary.has(word.text);
    if (!isKnown) {
      const occurrences = occurrencesByWord.get(lowerCase) ?? [];
      occurrencesByWord.set(lowerCase, [...occurrences, word]);
    }
  }
  const list = [...occurrencesByWord.values()]
    .map(formatOccurrences)
    .join(', ');
  const message = `Unknown words (correct them, or add them to \`words\`): ${list}`;
  return list ? [{file: article.path, message}] : [];
}
