import type {SqlDatabase} from '@platform/Platform';
import {loadSnippet} from '../search/loadSnippet';
import type {
  SearchResponse,
  SearchResult,
  SearchScope,
  Snippet,
} from '../search/records';
import {searchLibrary} from '../search/searchLibrary';
import type {
  ArticleDetails,
  CategoryChildren,
  ContentStore,
} from './ContentStore';
import {sortByLanguage, type LanguageId} from './languages';
import {loadFormulas} from './loadFormulas';
import type {
  Article,
  ArticleSummary,
  Asset,
  Category,
  ContentMeta,
  Example,
  Implementation,
  ImplementationSummary,
  ReadingPath,
} from './records';

type WithJson<Item, Key extends keyof Item> = Omit<Item, Key> &
  Record<Key, string>;

const CATEGORY_COLUMNS = `id, parent_id AS parentId, title, summary, icon,
  sort_order AS [order], article_count AS articleCount`;
const ARTICLE_COLUMNS = `article.id, category_id AS categoryId, article.title,
  article.summary, article.sort_order AS [order], example_id AS exampleId`;
const IMPLEMENTATION_COLUMNS =
  'id, article_id AS articleId, language, line_count AS lineCount';

function indexById<Item extends {id: string}>(
  items: Item[],
): Record<string, Item> {
  return Object.fromEntries(items.map(item => [item.id, item]));
}

export class SqliteContentStore implements ContentStore {
  constructor(private readonly database: SqlDatabase) {}

  async getContentMeta(): Promise<ContentMeta> {
    const [meta] = await this.database.query<ContentMeta>(
      `SELECT version, article_count AS articleCount, asset_count AS assetCount,
         formula_count AS formulaCount, example_count AS exampleCount,
         implementation_count AS implementationCount, total_lines AS totalLines
       FROM content_meta`,
    );
    return meta;
  }

  async getCategory(id: string): Promise<Category | null> {
    const [category] = await this.database.query<Category>(
      `SELECT ${CATEGORY_COLUMNS} FROM category WHERE id = ?`,
      [id],
    );
    return category ?? null;
  }

  async getCategoryChildren(id: string | null): Promise<CategoryChildren> {
    const [categories, articles] = await Promise.all([
      this.database.query<Category>(
        `SELECT ${CATEGORY_COLUMNS} FROM category WHERE parent_id IS ? ORDER BY sort_order`,
        [id],
      ),
      id === null ? [] : this.getCategoryArticles(id),
    ]);
    return {categories, articles};
  }

  async getArticle(id: string): Promise<ArticleDetails | null> {
    const article = await this.getArticleRecord(id);
    if (!article) {
      return null;
    }
    const [topCategoryId] = article.categoryId.split('/');
    const [formulas, breadcrumbs, siblings, assets, implementations, examples] =
      await Promise.all([
        loadFormulas(this.database, id),
        this.database.query<Category>(
          `SELECT ${CATEGORY_COLUMNS} FROM category WHERE id IN (?, ?) ORDER BY id`,
          [topCategoryId, article.categoryId],
        ),
        this.getCategoryArticles(topCategoryId),
        this.database.query<Asset>(
          `SELECT id, article_id AS articleId, kind, path, caption, width, height
         FROM asset WHERE article_id = ?`,
          [id],
        ),
        this.database.query<ImplementationSummary>(
          `SELECT ${IMPLEMENTATION_COLUMNS} FROM implementation WHERE article_id = ?`,
          [id],
        ),
        this.database.query<Example>(
          `SELECT id, article_id AS articleId, html_path AS htmlPath, title
         FROM example WHERE id = ?`,
          [article.exampleId],
        ),
      ]);
    const index = siblings.findIndex(sibling => sibling.id === id);
    return {
      ...article,
      breadcrumbs,
      assets: indexById(assets),
      formulas: indexById(formulas),
      implementations: sortByLanguage(implementations),
      example: examples[0] ?? null,
      previous: siblings[index - 1] ?? null,
      next: siblings[index + 1] ?? null,
    };
  }

  getArticleSummaries(ids: string[]): Promise<ArticleSummary[]> {
    return this.database.query(
      `SELECT ${ARTICLE_COLUMNS}
       FROM json_each(?) AS requested JOIN article ON article.id = requested.value
       ORDER BY requested.key`,
      [JSON.stringify(ids)],
    );
  }

  async getImplementations(articleId: string): Promise<Implementation[]> {
    return sortByLanguage(
      await this.database.query<Implementation>(
        `SELECT ${IMPLEMENTATION_COLUMNS}, code, highlights
         FROM implementation WHERE article_id = ?`,
        [articleId],
      ),
    );
  }

  async getReadingPaths(): Promise<ReadingPath[]> {
    const rows = await this.database.query<WithJson<ReadingPath, 'stages'>>(
      'SELECT id, title, summary, icon, stages FROM reading_path ORDER BY sort_order',
    );
    return rows.map(row => ({...row, stages: JSON.parse(row.stages)}));
  }

  search(
    query: string,
    scope: SearchScope,
    language: LanguageId | null,
  ): Promise<SearchResponse> {
    return searchLibrary(this.database, query, {scope, language});
  }

  getSnippet(result: SearchResult, stems: string[]): Promise<Snippet> {
    return loadSnippet(this.database, result, stems);
  }

  private getCategoryArticles(categoryId: string): Promise<ArticleSummary[]> {
    return this.database.query(
      `SELECT ${ARTICLE_COLUMNS}
       FROM category CROSS JOIN article ON category_id = category.id
       WHERE ? IN (category.id, category.parent_id)
       ORDER BY category.sort_order, article.sort_order`,
      [categoryId],
    );
  }

  private async getArticleRecord(id: string): Promise<Article | null> {
    const [row] = await this.database.query<
      WithJson<Article, 'aliases' | 'costs' | 'sample'>
    >(
      `SELECT ${ARTICLE_COLUMNS}, body_html AS bodyHtml, updated_at AS updatedAt,
         aliases, costs, coalesce(sample, 'null') AS sample
       FROM article WHERE id = ?`,
      [id],
    );
    if (!row) {
      return null;
    }
    return {
      ...row,
      aliases: JSON.parse(row.aliases),
      costs: JSON.parse(row.costs),
      sample: JSON.parse(row.sample),
    };
  }
}
