import type {ContentStore} from '@core/content/ContentStore';
import {sortByLanguage, type LanguageId} from '@core/content/languages';
import type {Article, ArticleSummary} from '@core/content/records';
import {classifyQuery, MAX_RESULT_COUNT} from '@core/search/limits';
import type {SearchResult, SearchScope} from '@core/search/records';
import {createArticleSnippet, createCodeSnippet} from '@core/search/snippets';
import {findMatches} from '@core/search/findMatches';
import {stemWord} from '@core/search/stemWord';
import {removeStopWords} from '@core/search/stopWords';
import {splitWords} from '@core/search/tokenize';
import {countRecords, getBodyText, type LibraryRecords} from './libraryRecords';

function summarizeArticle({
  id,
  categoryId,
  title,
  summary,
  order,
  exampleId,
}: Article): ArticleSummary {
  return {id, categoryId, title, summary, order, exampleId};
}

/** Expects each array in reading order. Its search matches whole words only. */
export class InMemoryContentStore implements ContentStore {
  constructor(private readonly library: LibraryRecords) {}

  async getContentMeta() {
    return countRecords(this.library);
  }

  async getCategory(id: string) {
    return this.library.categories.find(category => category.id === id) ?? null;
  }

  async getCategoryChildren(id: string | null) {
    return {
      categories: this.library.categories.filter(
        category => category.parentId === id,
      ),
      articles: this.library.articles
        .filter(article => `${article.categoryId}/`.startsWith(`${id}/`))
        .map(summarizeArticle),
    };
  }

  async getArticle(id: string) {
    const {articles, categories, assets, examples} = this.library;
    const article = articles.find(item => item.id === id);
    if (!article) {
      return null;
    }
    const breadcrumbs = categories.filter(category =>
      `${article.categoryId}/`.startsWith(`${category.id}/`),
    );
    const siblings = (await this.getCategoryChildren(breadcrumbs[0].id))
      .articles;
    const index = siblings.findIndex(sibling => sibling.id === id);
    return {
      ...article,
      breadcrumbs,
      assets: Object.fromEntries(
        assets
          .filter(asset => asset.articleId === id)
          .map(asset => [asset.id, asset]),
      ),
      formulas: {},
      implementations: (await this.getImplementations(id)).map(item => ({
        id: item.id,
        articleId: id,
        language: item.language,
        lineCount: item.lineCount,
      })),
      example: examples.find(example => example.articleId === id) ?? null,
      previous: siblings[index - 1] ?? null,
      next: siblings[index + 1] ?? null,
    };
  }

  async getArticleSummaries(ids: string[]) {
    return ids
      .flatMap(id => this.library.articles.filter(article => article.id === id))
      .map(summarizeArticle);
  }

  async getImplementations(articleId: string) {
    return sortByLanguage(
      this.library.implementations.filter(item => item.articleId === articleId),
    );
  }

  async getReadingPaths() {
    return this.library.paths;
  }

  async search(query: string, scope: SearchScope, language: LanguageId | null) {
    const stems =
      classifyQuery(query) === 'valid'
        ? removeStopWords(splitWords(query)).map(stemWord)
        : [];
    const matchesQuery = (...texts: string[]) =>
      stems.length > 0 &&
      stems.every(stem => findMatches(texts.join(' '), [stem]).length > 0);
    const titleResults: SearchResult[] = [];
    const otherResults: SearchResult[] = [];
    for (const article of this.library.articles) {
      const {id: articleId, title, aliases} = article;
      const isTitleMatch = matchesQuery(title, ...aliases);
      const hit = {articleId, title, isTitleMatch};
      const results = isTitleMatch ? titleResults : otherResults;
      const languages = (await this.getImplementations(articleId))
        .filter(
          item =>
            scope !== 'articles' &&
            item.language === (language ?? item.language) &&
            matchesQuery(title, ...aliases, item.code),
        )
        .map(item => item.language);
      if (scope === 'implementations') {
        languages.forEach(id =>
          results.push({
            docType: 'implementation',
            ...hit,
            languages: [id],
          }),
        );
      } else if (
        matchesQuery(title, ...aliases, article.summary, getBodyText(article))
      ) {
        results.push({docType: 'article', ...hit, languages});
      } else if (languages.length > 0) {
        results.push({docType: 'implementation', ...hit, languages});
      }
    }
    const results = [...titleResults, ...otherResults];
    return {
      results: results.slice(0, MAX_RESULT_COUNT),
      isCapped: results.length > MAX_RESULT_COUNT,
      suggestion: null,
      stems,
    };
  }

  async getSnippet(result: SearchResult, stems: string[]) {
    const {docType, articleId, languages} = result;
    if (docType === 'implementation') {
      const implementations = await this.getImplementations(articleId);
      return createCodeSnippet(
        implementations.find(item => item.language === languages[0])!.code,
        stems,
      );
    }
    const article = this.library.articles.find(item => item.id === articleId)!;
    return createArticleSnippet(
      result,
      {...article, bodyText: getBodyText(article)},
      stems,
    );
  }
}
