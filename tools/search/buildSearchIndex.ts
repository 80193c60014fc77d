import type {Database} from 'better-sqlite3';
import {
  LANGUAGE_IDS,
  LANGUAGES,
  sortByLanguage,
  type LanguageId,
} from '@core/content/languages';
import {LANGUAGE_SLOT_COUNT, SEARCH_SCHEMA} from '@core/search/searchSchema';
import {listArticleNames} from './articleNames';
import {Vocabulary} from './Vocabulary';

interface ArticleRow {
  id: string;
  title: string;
  aliases: string;
  summary: string;
  categoryTitle: string;
  bodyText: string;
  bodyHtml: string;
}

function countInboundLinks(articles: ArticleRow[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const {bodyHtml} of articles) {
    for (const id of new Set(bodyHtml.match(/(?<=href="article:)[^"]+/g))) {
      counts.set(id, (counts.get(id) ?? 0) + 1);
    }
  }
  return counts;
}

/** Creates the search tables and fills them from the content tables. */
export function buildSearchIndex(database: Database): void {
  database.exec(SEARCH_SCHEMA);
  const articles = database
    .prepare<[], ArticleRow>(
      `SELECT article.id, article.title, aliases, article.summary,
         category.title AS categoryTitle, body_text AS bodyText, body_html AS bodyHtml
       FROM article JOIN category ON category.id = category_id ORDER BY article.id`,
    )
    .all();
  const selectPrograms = database.prepare<
    [string],
    {language: LanguageId; code: string}
  >('SELECT language, code FROM implementation WHERE article_id = ?');
  const insertArticle = database.prepare(
    'INSERT INTO search_article VALUES (?, ?, ?, ?, ?)',
  );
  const insertText = database.prepare(
    'INSERT INTO article_search (rowid, names, summary, body) VALUES (?, ?, ?, ?)',
  );
  const insertCode = database.prepare(
    'INSERT INTO code_search (rowid, names, body) VALUES (?, ?, ?)',
  );
  const insertWord = database.prepare(
    'INSERT INTO search_word VALUES (:word, :spelling, :stem, :nameCount, :articleCount)',
  );
  const inboundLinkCounts = countInboundLinks(articles);
  const vocabulary = new Vocabulary();

  function indexArticle(article: ArticleRow, rowid: number): void {
    const names = listArticleNames(
      article.id,
      article.title,
      JSON.parse(article.aliases),
    );
    const stemmedNames = [
      ...new Set(names.map(words => vocabulary.stemWords(words))),
    ];
    const nameStems = [...new Set(stemmedNames.join(' ').split(' '))].join(' ');
    const texts = [
      nameStems,
      vocabulary.stemText(
        `${article.title} ${article.summary} ${article.categoryTitle}`,
      ),
      vocabulary.stemText(article.bodyText),
    ];
    insertArticle.run(
      rowid,
      article.id,
      article.title,
      stemmedNames.join('|'),
      inboundLinkCounts.get(article.id) ?? 0,
    );
    insertText.run(rowid, ...texts);

    // FTS5 flushes its buffer whenever a rowid is lower than the one before.
    for (const {language, code} of sortByLanguage(
      selectPrograms.all(article.id),
    )) {
      const programTexts = [
        `${nameStems} ${vocabulary.stemText(LANGUAGES[language].name)}`,
        vocabulary.stemText(code),
      ];
      insertCode.run(
        rowid * LANGUAGE_SLOT_COUNT + LANGUAGE_IDS.indexOf(language),
        ...programTexts,
      );
      texts.push(...programTexts);
    }
    vocabulary.countArticle(names.flat(), texts);
  }

  database.transaction(() => {
    articles.forEach((article, index) => indexArticle(article, index + 1));
    vocabulary.listRows().forEach(row => insertWord.run(row));
    for (const table of ['article_search', 'code_search']) {
      database.exec(`INSERT INTO ${table} (${table}) VALUES ('optimize')`);
    }
  })();
}
