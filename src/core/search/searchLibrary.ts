import type {SqlDatabase} from '@platform/Platform';
import type {LanguageId} from '../content/languages';
import {correctSpelling} from './correctSpelling';
import {findArticleHits, findCodeHits, type Hit} from './findHits';
import {extractLanguage} from './languageWords';
import {classifyQuery, MAX_RESULT_COUNT} from './limits';
import {listQueryStems, parseQuery, type ParsedQuery} from './queryTerms';
import type {SearchFilter, SearchResponse, SearchResult} from './records';
import {splitWords} from './tokenize';

const EMPTY_RESPONSE: SearchResponse = {
  results: [],
  isCapped: false,
  suggestion: null,
  stems: [],
};

function createResult(
  docType: SearchResult['docType'],
  {articleId, title, isTitleMatch}: Hit,
  languages: LanguageId[],
): SearchResult {
  return {docType, articleId, title, isTitleMatch, languages};
}

function createResponse(
  query: ParsedQuery,
  results: SearchResult[],
): SearchResponse {
  return {
    results: results.slice(0, MAX_RESULT_COUNT),
    isCapped: results.length > MAX_RESULT_COUNT,
    suggestion: null,
    stems: listQueryStems(query),
  };
}

/** One row an article: its programs join its row, or share one of their own. */
function mergeHits(articleHits: Hit[], codeHits: Hit[]): SearchResult[] {
  const languagesByArticle = new Map(
    codeHits.map(hit => [hit.articleId, hit.languages]),
  );
  const articleIds = new Set(articleHits.map(hit => hit.articleId));
  return [
    ...articleHits.map(hit =>
      createResult('article', hit, languagesByArticle.get(hit.articleId) ?? []),
    ),
    ...codeHits
      .filter(hit => !articleIds.has(hit.articleId))
      .map(hit => createResult('implementation', hit, hit.languages)),
  ];
}

async function findResults(
  database: SqlDatabase,
  query: ParsedQuery,
  {scope, language}: SearchFilter,
): Promise<SearchResult[]> {
  const [articleHits, codeHits] = await Promise.all([
    scope === 'implementations' ? [] : findArticleHits(database, query),
    scope === 'articles' ? [] : findCodeHits(database, query, language),
  ]);
  if (scope === 'implementations') {
    return codeHits.flatMap(hit =>
      hit.languages.map(id => createResult('implementation', hit, [id])),
    );
  }
  return mergeHits(articleHits, codeHits);
}

async function searchWords(
  database: SqlDatabase,
  words: string[],
  filter: SearchFilter,
): Promise<SearchResponse> {
  const query = await parseQuery(database, words);
  const request = extractLanguage(words);
  // In "pascal triangle" the language's name is part of the article's name.
  if (!request || (await findArticleHits(database, query))[0]?.isTitleMatch) {
    return createResponse(query, await findResults(database, query, filter));
  }
  const topic = await parseQuery(database, request.words);
  const results = await findResults(database, topic, {
    scope: filter.scope,
    language: filter.language ?? request.language,
  });
  // Whoever names a language is looking for the program, not the article.
  return createResponse(
    topic,
    results.map(result =>
      result.languages.length > 0
        ? {...result, docType: 'implementation'}
        : result,
    ),
  );
}

export async function searchLibrary(
  database: SqlDatabase,
  text: string,
  filter: SearchFilter,
): Promise<SearchResponse> {
  const words = classifyQuery(text) === 'valid' ? splitWords(text) : [];
  if (words.length === 0) {
    return EMPTY_RESPONSE;
  }
  const response = await searchWords(database, words, filter);
  if (response.results.length > 0) {
    return response;
  }
  const suggestion = await correctSpelling(database, text);
  if (!suggestion) {
    return response;
  }
  const corrected = await searchWords(database, splitWords(suggestion), filter);
  return corrected.results.length > 0 ? {...corrected, suggestion} : response;
}
