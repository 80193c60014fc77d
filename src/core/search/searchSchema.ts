/** A code_search rowid is its search_article rowid times this, plus the language's index. */
export const LANGUAGE_SLOT_COUNT = 16;

/** The full-text tables hold the stems of folded words, and no copy of the text. */
export const SEARCH_SCHEMA = `
-- names holds the stems of the title and of each other name: "|" between
-- names, a space between stems.
CREATE TABLE search_article (
  rowid INTEGER PRIMARY KEY,
  article_id TEXT NOT NULL,
  title TEXT NOT NULL,
  names TEXT NOT NULL,
  inbound_link_count INTEGER NOT NULL
);

CREATE VIRTUAL TABLE article_search
  USING fts5 (names, summary, body, content = '', tokenize = 'ascii');

CREATE VIRTUAL TABLE code_search
  USING fts5 (names, body, content = '', tokenize = 'ascii');

-- Every indexed word, for completion and spelling correction. name_count is
-- the number of articles with the word in a name; article_count, with its
-- stem anywhere.
CREATE TABLE search_word (
  word TEXT PRIMARY KEY,
  spelling TEXT NOT NULL,
  stem TEXT NOT NULL,
  name_count INTEGER NOT NULL,
  article_count INTEGER NOT NULL
) WITHOUT ROWID;
CREATE INDEX search_word_by_stem ON search_word (stem);
`;
