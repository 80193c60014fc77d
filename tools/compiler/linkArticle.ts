import path from 'node:path';
import type {Asset} from '@core/content/records';
import type {ArticleDirectory} from '@tools/library/articleDirectories';
import type {Diagnostic} from '@tools/library/diagnostic';
import type {CompiledArticle} from './compiledArticle';
import type {ArticleParts} from './parts/partTypes';
import {
  ARTICLE_FILE,
  CASES_FILE,
  FIGURES_FILE,
  hasArticleFile,
  ID_PATTERN,
} from './sources/articleFiles';
import {findExportLine} from './sources/articleModules';
import {CATEGORIES_FILE} from './sources/categories';
import type {Library} from './sources/library';

const ARTICLE_LINK = /<a href="article:([^"]*)">(.*?)<\/a>/g;

export interface ArticleResult {
  /** Null exactly when there are diagnostics. */
  compiled: CompiledArticle | null;
  diagnostics: Diagnostic[];
}

function checkDirectory(
  article: ArticleDirectory,
  {code}: ArticleParts,
  library: Library,
): Diagnostic[] {
  const messages: string[] = [];
  if (!ID_PATTERN.test(article.id)) {
    messages.push(
      `Article id "${article.id}" must be lower-case letters, digits and hyphens.`,
    );
  }
  if (!library.categories.some(({id}) => id === article.categoryId)) {
    messages.push(
      `Category "${article.categoryId}" is not in ${CATEGORIES_FILE}.`,
    );
  }
  const duplicate = library.articles.find(
    ({id, categoryId}) =>
      id === article.id && categoryId !== article.categoryId,
  );
  if (duplicate) {
    messages.push(
      `Article id "${article.id}" is also used in ${duplicate.categoryId}.`,
    );
  }
  if (code.value.length > 0 && !hasArticleFile(article, CASES_FILE)) {
    messages.push(`An article with programs needs ${CASES_FILE}.`);
  }
  const file = path.join(article.path, ARTICLE_FILE);
  return messages.map(message => ({file, line: 1, message}));
}

function checkLinks(
  article: ArticleDirectory,
  {text}: ArticleParts,
  library: Library,
): Diagnostic[] {
  return text.value.links
    .filter(({articleId}) => !library.knownIds.has(articleId))
    .map(({fileName, line, articleId}) => ({
      file: path.join(article.path, fileName),
      line,
      message: `Link to unknown article "${articleId}".`,
    }));
}

function checkFigures(
  article: ArticleDirectory,
  {text, figures}: ArticleParts,
): Diagnostic[] {
  // When figures.ts fails, its exports are unknown.
  if (figures.diagnostics.length > 0) {
    return [];
  }
  const references = text.value.figureReferences;
  const figuresFile = path.join(article.path, FIGURES_FILE);
  const unknown = references.filter(
    ({name}) => !figures.value.some(figure => figure.name === name),
  );
  const unused = figures.value.filter(
    ({name}) => !references.some(reference => reference.name === name),
  );
  return [
    ...unknown.map(({name, line}) => ({
      file: path.join(article.path, ARTICLE_FILE),
      line,
      message: `Figure "${name}" is not exported by ${FIGURES_FILE}.`,
    })),
    ...unused.map(({name}) => ({
      file: figuresFile,
      line: findExportLine(figuresFile, name),
      message: `Figure "${name}" is not used in ${ARTICLE_FILE}.`,
    })),
  ];
}

function createAssets(
  articleId: string,
  {text, figures}: ArticleParts,
): Asset[] {
  return text.value.figureReferences.map(({name, caption}) => {
    const {kind, file, width, height} = figures.value.find(
      figure => figure.name === name,
    )!;
    return {
      id: `${articleId}/${name}`,
      articleId,
      kind,
      path: file.path,
      caption,
      width,
      height,
    };
  });
}

function unwrapAbsentLinks(html: string, library: Library): string {
  return html.replace(ARTICLE_LINK, (link, targetId: string, label: string) =>
    library.articles.some(({id}) => id === targetId) ? link : label,
  );
}

/** Resolves the references between an article's parts, and to other articles. */
export function linkArticle(
  article: ArticleDirectory,
  parts: ArticleParts,
  library: Library,
): ArticleResult {
  const diagnostics = [
    ...Object.values(parts).flatMap(part => part.diagnostics),
    ...checkDirectory(article, parts, library),
    ...checkLinks(article, parts, library),
    ...checkFigures(article, parts),
  ].sort(
    (a, b) => a.file.localeCompare(b.file) || (a.line ?? 0) - (b.line ?? 0),
  );
  const {header, bodyHtml, bodyText, sample, formulas, wideFormulas} =
    parts.text.value;
  if (diagnostics.length > 0 || !header) {
    return {compiled: null, diagnostics};
  }
  const example = parts.example.value;
  const figureFiles = parts.figures.value.map(figure => figure.file);
  return {
    compiled: {
      id: article.id,
      categoryId: article.categoryId,
      ...header,
      exampleId: example?.record.id ?? null,
      bodyHtml: unwrapAbsentLinks(bodyHtml, library),
      bodyText,
      sample,
      assets: createAssets(article.id, parts),
      formulas,
      wideFormulas,
      implementations: parts.code.value,
      example: example?.record ?? null,
      files: example ? [...figureFiles, example.file] : figureFiles,
    },
    diagnostics,
  };
}
