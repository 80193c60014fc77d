import type {SqlDatabase} from '@platform/Platform';
import {LANGUAGE_IDS, type LanguageId} from '../content/languages';
import {
  buildAllTermsExpression,
  buildAnyStemExpression,
  listQueryStems,
  type ParsedQuery,
} from './queryTerms';
import type {SearchResult} from './records';
import {scoreNames} from './scoreNames';
import {LANGUAGE_SLOT_COUNT} from './searchSchema';

interface HitRow {
  articleId: string;
  title: string;
  names: string;
  inboundLinkCount: number;
  /** BM25; more is better. */
  relevance: number;
  /** For code: a JSON array of indexes into LANGUAGE_IDS. */
  languageIndexes?: string;
}

export type Hit = Omit<SearchResult, 'docType'>;

const HIT_COLUMNS = `article_id AS articleId, title, search_article.names,
  inbound_link_count AS inboundLinkCount`;

// Weights beside the name score, whose weight is 1. Inbound links favor the
// basic article on a topic over its specialized variants.
const RELEVANCE_WEIGHT = 0.25;
const INBOUND_LINK_WEIGHT = 0.03;

const MIN_QUESTION_TERM_COUNT = 2;
const MIN_PARTIAL_NAME_SCORE = 0.5;

/** Title matches come first. */
function rankRows(query: ParsedQuery, rows: HitRow[]): Hit[] {
  const maxRelevance = rows.reduce(
    (max, row) => Math.max(max, row.relevance),
    Number.MIN_VALUE,
  );
  return rows
    .map(
      ({
        articleId,
        title,
        names,
        relevance,
        inboundLinkCount,
        languageIndexes,
      }) => {
        const {isTitleMatch, nameScore} = scoreNames(query, names);
        const score =
          nameScore +
          (RELEVANCE_WEIGHT * relevance) / maxRelevance +
          INBOUND_LINK_WEIGHT * Math.log1p(inboundLinkCount);
        const indexes: number[] = JSON.parse(languageIndexes ?? '[]');
        const languages = LANGUAGE_IDS.filter((_, index) =>
          indexes.includes(index),
        );
        return {articleId, title, isTitleMatch, languages, score};
      },
    )
    .sort(
      (first, second) =>
        Number(second.isTitleMatch) - Number(first.isTitleMatch) ||
        second.score - first.score,
    );
}

function queryArticles(
  database: SqlDatabase,
  expression: string,
): Promise<HitRow[]> {
  return database.query(
    `SELECT ${HIT_COLUMNS}, -bm25(article_search, 8, 4, 1) AS relevance
     FROM article_search JOIN search_article ON search_article.rowid = article_search.rowid
     WHERE article_search MATCH ?`,
    [expression],
  );
}

export async function findArticleHits(
  database: SqlDatabase,
  query: ParsedQuery,
): Promise<Hit[]> {
  const rows = await queryArticles(database, buildAllTermsExpression(query));
  const hits = rankRows(query, rows);
  const isQuestion =
    query.terms.length >= MIN_QUESTION_TERM_COUNT &&
    query.terms.every(term => term.articleCount > 0);
  if (hits[0]?.isTitleMatch || !isQuestion) {
    return hits;
  }
  // A question may name an article and add a word that the article never uses.
  const foundIds = new Set(rows.map(row => row.articleId));
  const namedRows = await queryArticles(
    database,
    `names: ${buildAnyStemExpression(listQueryStems(query))}`,
  );
  const extraRows = namedRows.filter(
    row =>
      !foundIds.has(row.articleId) &&
      scoreNames(query, row.names).nameScore >= MIN_PARTIAL_NAME_SCORE,
  );
  return rankRows(query, [...rows, ...extraRows]);
}

/** One hit for each article with a matching program. */
export async function findCodeHits(
  database: SqlDatabase,
  query: ParsedQuery,
  language: LanguageId | null,
): Promise<Hit[]> {
  const languageCondition = language
    ? `AND rowid % ${LANGUAGE_SLOT_COUNT} = ${LANGUAGE_IDS.indexOf(language)}`
    : '';
  const rows = await database.query<HitRow>(
    `WITH program AS MATERIALIZED (
       SELECT rowid AS id, -bm25(code_search, 4, 1) AS relevance
       FROM code_search WHERE code_search MATCH ? ${languageCondition}
     )
     SELECT ${HIT_COLUMNS}, max(relevance) AS relevance,
       json_group_array(id % ${LANGUAGE_SLOT_COUNT}) AS languageIndexes
     FROM program JOIN search_article ON search_article.rowid = id / ${LANGUAGE_SLOT_COUNT}
     GROUP BY search_article.rowid`,
    [buildAllTermsExpression(query)],
  );
  return rankRows(query, rows);
}
