import type {ReadingPath} from '@core/content/records';
import type {CompiledArticle} from '../compiledArticle';
import type {CategoryDefinition} from '../sources/categories';

/** Values by column name. */
export type Row = Record<string, string | number | null>;

/** The rows of CONTENT_SCHEMA's tables, apart from content_meta. */
export type Tables = Record<
  | 'category'
  | 'article'
  | 'asset'
  | 'glyph'
  | 'formula'
  | 'article_formula'
  | 'implementation'
  | 'example'
  | 'reading_path',
  Row[]
>;

function createCategoryRows(
  categories: CategoryDefinition[],
  articles: CompiledArticle[],
): Row[] {
  return categories
    .map(({id, parentId, title, summary, icon, order}) => ({
      id,
      parent_id: parentId,
      title,
      summary,
      icon,
      sort_order: order,
      article_count: articles.filter(({categoryId}) =>
        `${categoryId}/`.startsWith(`${id}/`),
      ).length,
    }))
    .filter(row => row.article_count > 0);
}

function createArticleRow(article: CompiledArticle): Row {
  return {
    id: article.id,
    category_id: article.categoryId,
    title: article.title,
    summary: article.summary,
    sort_order: article.order,
    example_id: article.exampleId,
    updated_at: article.updatedAt,
    aliases: JSON.stringify(article.aliases),
    costs: JSON.stringify(article.costs),
    sample: article.sample && JSON.stringify(article.sample),
    body_text: article.bodyText,
    body_html: article.bodyHtml,
  };
}

function createFormulaTables(
  articles: CompiledArticle[],
): Pick<Tables, 'glyph' | 'formula'> {
  const glyphIds = new Map<string, number>();
  const getGlyphId = (outline: string): number => {
    const id = glyphIds.get(outline) ?? glyphIds.size + 1;
    glyphIds.set(outline, id);
    return id;
  };
  const formulasById = new Map(
    articles
      .flatMap(article => article.formulas)
      .map(formula => [formula.id, formula]),
  );
  const formulaRows = [...formulasById.values()].map(
    ({isDisplay, placements, ...columns}) => ({
      ...columns,
      is_display: Number(isDisplay),
      placements: JSON.stringify(
        placements.map(({glyph, x, y}) => [getGlyphId(glyph.outline), x, y]),
      ),
    }),
  );
  return {
    glyph: [...glyphIds].map(([outline, id]) => ({id, outline})),
    formula: formulaRows,
  };
}

/** Each table follows the tables that it references. */
export function createTables(
  categories: CategoryDefinition[],
  articles: CompiledArticle[],
  readingPaths: ReadingPath[],
): Tables {
  return {
    category: createCategoryRows(categories, articles),
    article: articles.map(createArticleRow),
    asset: articles
      .flatMap(article => article.assets)
      .map(({articleId, ...columns}) => ({...columns, article_id: articleId})),
    ...createFormulaTables(articles),
    article_formula: articles.flatMap(article =>
      article.formulas.map(formula => ({
        article_id: article.id,
        formula_id: formula.id,
      })),
    ),
    implementation: articles
      .flatMap(article => article.implementations)
      .map(({articleId, lineCount, ...columns}) => ({
        ...columns,
        article_id: articleId,
        line_count: lineCount,
      })),
    example: articles
      .flatMap(article => article.example ?? [])
      .map(({articleId, htmlPath, ...columns}) => ({
        ...columns,
        article_id: articleId,
        html_path: htmlPath,
      })),
    reading_path: readingPaths.map(({stages, ...columns}, index) => ({
      ...columns,
      sort_order: index + 1,
      stages: JSON.stringify(stages),
    })),
  };
}
