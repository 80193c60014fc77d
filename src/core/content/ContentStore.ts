import type {
  SearchResponse,
  SearchResult,
  SearchScope,
  Snippet,
} from '../search/records';
import type {LanguageId} from './languages';
import type {
  Article,
  ArticleSummary,
  Asset,
  Category,
  ContentMeta,
  Example,
  Formula,
  Implementation,
  ImplementationSummary,
  ReadingPath,
} from './records';

export interface CategoryChildren {
  categories: Category[];
  /** The category's own articles and those of its subcategories. */
  articles: ArticleSummary[];
}

/** An article with all that its screen draws. */
export interface ArticleDetails extends Article {
  /** The top-level category, then the subcategory. */
  breadcrumbs: Category[];
  assets: Record<string, Asset>;
  formulas: Record<string, Formula>;
  implementations: ImplementationSummary[];
  example: Example | null;
  /** Neighbors in reading order within the top-level category. */
  previous: ArticleSummary | null;
  next: ArticleSummary | null;
}

export interface ContentStore {
  getContentMeta(): Promise<ContentMeta>;
  getCategory(id: string): Promise<Category | null>;
  /** A null `id` gives the top-level categories, and no articles. */
  getCategoryChildren(id: string | null): Promise<CategoryChildren>;
  getArticle(id: string): Promise<ArticleDetails | null>;
  /** In the order of `ids`. Unknown ids are left out. */
  getArticleSummaries(ids: string[]): Promise<ArticleSummary[]>;
  /** In the order of LANGUAGE_IDS. */
  getImplementations(articleId: string): Promise<Implementation[]>;
  getReadingPaths(): Promise<ReadingPath[]>;
  search(
    query: string,
    scope: SearchScope,
    language: LanguageId | null,
  ): Promise<SearchResponse>;
  /** Separate from `search`, so that only visible rows pay for a snippet. */
  getSnippet(result: SearchResult, stems: string[]): Promise<Snippet>;
}
