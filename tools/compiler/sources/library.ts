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
  /** Every id that a link may name: selected or not. */
  knownIds: Set<string>;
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
    knownIds: new Set(writtenIds),
  };
}
