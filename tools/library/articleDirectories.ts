import fs from 'node:fs';
import path from 'node:path';
import {CONTENT_SOURCE_DIRECTORY} from './paths';

export interface ArticleDirectory {
  id: string;
  /** `<category>/<subcategory>`. */
  categoryId: string;
  /** Absolute. */
  path: string;
}

function listSubdirectories(directory: string): string[] {
  return fs
    .readdirSync(directory, {withFileTypes: true})
    .filter(entry => entry.isDirectory())
    .map(entry => path.join(directory, entry.name))
    .sort();
}

function matchesSelector(article: ArticleDirectory, selector: string): boolean {
  return (
    article.id === selector ||
    `${article.categoryId}/`.startsWith(`${selector}/`)
  );
}

/**
 * Lists the articles that match `selectors` (article ids, `sorting` or
 * `sorting/simple`), or all of them when there is no selector. It opens no
 * file, so another author's half-written article cannot make it fail.
 */
export function findArticleDirectories(
  selectors: readonly string[] = [],
  contentDirectory: string = CONTENT_SOURCE_DIRECTORY,
): ArticleDirectory[] {
  const articles = listSubdirectories(contentDirectory)
    .flatMap(listSubdirectories)
    .flatMap(listSubdirectories)
    .map(directory => {
      const [category, subcategory, id] = directory.split(path.sep).slice(-3);
      return {id, categoryId: `${category}/${subcategory}`, path: directory};
    });
  const unknown = selectors.filter(
    selector => !articles.some(article => matchesSelector(article, selector)),
  );
  if (unknown.length > 0) {
    throw new Error(`No article or category is named ${unknown.join(', ')}.`);
  }
  return articles.filter(
    article =>
      selectors.length === 0 ||
      selectors.some(selector => matchesSelector(article, selector)),
  );
}
