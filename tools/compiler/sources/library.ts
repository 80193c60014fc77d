import fs from 'node:fs';
import path from 'node:path';
import {
  type ArticleDirectory,
  findArticleDirectories,
} from '@tools/library/articleDirectories';
import {ARTICLE_FILE, hasArticleFile} from './articleFiles';
import {type CategoryDefinition, readCategories} from './categories';

export interface Library {
  categories: CategoryDefinition[];
  /** The articles of this compilation. */
  articles: ArticleDirectory[];
  /** Every id that a link may name: written or planned, selected or not. */
  knownIds: Set<string>;
}

function readPlannedIds(contentDirectory: string): string[] {
  const file = path.join(contentDirectory, 'planned.tsv');
  if (!fs.existsSync(file)) {
    return [];
  }
  const [, ...rows] = fs.readFileSync(file, 'utf8').trim().split('\n');
  return rows.map(row => row.split('\t')[0]);
}

function findWrittenArticles(
  contentDirectory: string,
  selectors: readonly string[],
): ArticleDirectory[] {
  return findArticleDirectories(selectors, contentDirectory).filter(article =>
    hasArticleFile(article, ARTICLE_FILE),
  );
}

/** Opens no article, so an unselected, half-written one cannot make it fail. */
export function readLibrary(
  contentDirectory: string,
  selectors: readonly string[] = [],
): Library {
  const writtenIds = findWrittenArticles(contentDirectory, []).map(
    ({id}) => id,
  );
  return {
    categories: readCategories(contentDirectory),
    articles: findWrittenArticles(contentDirectory, selectors),
    knownIds: new Set([...writtenIds, ...readPlannedIds(contentDirectory)]),
  };
}
