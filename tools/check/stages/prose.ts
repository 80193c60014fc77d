import {
  findArticleDirectories,
  type ArticleDirectory,
} from '@tools/library/articleDirectories';
import {
  FRONT_MATTER,
  getArticleFile,
  getContentDirectory,
  readArticleFile,
} from '../articleFiles';
import type {Finding} from '../stage';

const MIN_WORD_COUNT = 400;
const MIN_SENTENCE_LENGTH = 9;
const EXCERPT_LENGTH = 70;

/** For a sentence that only its formulas make long, such as a specification. */
const MAX_FORMULA_SENTENCE_USES = 3;

/** Uses no Markdown parser, because every run reads every article. */
function readProse(article: ArticleDirectory): string {
  return readArticleFile(article)
    .replace(FRONT_MATTER, '')
    .replace(/```.*?```|\$\$.*?\$\$/gs, '');
}

/** Numbers, formulas and Markdown's own marks are not words. */
function countWords(prose: string): number {
  return prose
    .replace(/(?<!\\)\$[^$\n]+\$|^::: *question/gm, '')
    .split(/\s+/)
    .filter(token => /\p{L}/u.test(token)).length;
}

export function checkLength(article: ArticleDirectory): Finding[] {
  const wordCount = countWords(readProse(article));
  const message = `The text has ${wordCount} words; the minimum is ${MIN_WORD_COUNT}.`;
  return wordCount < MIN_WORD_COUNT
    ? [{file: getArticleFile(article), message}]
    : [];
}

function listLongSentences(article: ArticleDirectory): string[] {
  const sentences = readProse(article)
    .normalize()
    .split(/[.?!](?:\s|$)|\n\n/)
    .map(sentence => sentence.trim().split(/\s+/))
    .filter(tokens => tokens.length >= MIN_SENTENCE_LENGTH)
    .map(tokens => tokens.join(' '));
  return [...new Set(sentences)];
}

function indexSentences(contentDirectory: string): Map<string, string[]> {
  const idsBySentence = new Map<string, string[]>();
  for (const article of findArticleDirectories([], contentDirectory)) {
    for (const sentence of listLongSentences(article)) {
      const ids = idsBySentence.get(sentence) ?? [];
      ids.push(article.id);
      idsBySentence.set(sentence, ids);
    }
  }
  return idsBySentence;
}

/** Compares `articles` with the whole library, selected or not. */
export function findRepeatedSentences(articles: ArticleDirectory[]): Finding[] {
  if (articles.length === 0) {
    return [];
  }
  const idsBySentence = indexSentences(getContentDirectory(articles[0]));
  return articles.flatMap(article =>
    listLongSentences(article).flatMap(sentence => {
      const otherIds = (idsBySentence.get(sentence) ?? []).filter(
        id => id !== article.id,
      );
      const maxUseCount =
        countWords(sentence) < MIN_SENTENCE_LENGTH
          ? MAX_FORMULA_SENTENCE_USES
          : 1;
      const message = `A sentence is also in ${otherIds.slice(0, MAX_FORMULA_SENTENCE_USES).join(', ')}: "${sentence.slice(0, EXCERPT_LENGTH)}…"`;
      return otherIds.length >= maxUseCount
        ? {file: getArticleFile(article), message}
        : [];
    }),
  );
}
