/** The read-only tables. The content compiler creates and fills them. */
export const CONTENT_SCHEMA = `
CREATE TABLE category (
  id TEXT PRIMARY KEY,
  parent_id TEXT REFERENCES category (id),
  title TEXT NOT NULL,
  summary TEXT NOT NULL,
  icon TEXT NOT NULL,
  sort_order INTEGER NOT NULL,
  article_count INTEGER NOT NULL
);

-- aliases, costs and sample hold JSON. Long columns come last, so that
-- listing articles reads no overflow page.
CREATE TABLE article (
  id TEXT PRIMARY KEY,
  category_id TEXT NOT NULL REFERENCES category (id),
  title TEXT NOT NULL,
  summary TEXT NOT NULL,
  sort_order INTEGER NOT NULL,
  example_id TEXT,
  updated_at TEXT NOT NULL,
  aliases TEXT NOT NULL,
  costs TEXT NOT NULL,
  sample TEXT,
  body_text TEXT NOT NULL,
  body_html TEXT NOT NULL
);
CREATE INDEX article_by_category ON article (category_id, sort_order);

CREATE TABLE asset (
  id TEXT PRIMARY KEY,
  article_id TEXT NOT NULL REFERENCES article (id),
  kind TEXT NOT NULL,
  path TEXT NOT NULL,
  caption TEXT NOT NULL,
  width INTEGER NOT NULL,
  height INTEGER NOT NULL
);
CREATE INDEX asset_by_article ON asset (article_id);

-- outline holds relative path commands only and starts with "m".
CREATE TABLE glyph (
  id INTEGER PRIMARY KEY,
  outline TEXT NOT NULL
);

-- placements is a JSON array of [glyph id, x, y]. The formula's path is
-- "M x y" followed by the glyph's outline, for each placement in turn.
CREATE TABLE formula (
  id TEXT PRIMARY KEY,
  is_display INTEGER NOT NULL,
  text TEXT NOT NULL,
  width INTEGER NOT NULL,
  height INTEGER NOT NULL,
  depth INTEGER NOT NULL,
  placements TEXT NOT NULL
) WITHOUT ROWID;

CREATE TABLE article_formula (
  article_id TEXT NOT NULL REFERENCES article (id),
  formula_id TEXT NOT NULL REFERENCES formula (id),
  PRIMARY KEY (article_id, formula_id)
) WITHOUT ROWID;

CREATE TABLE implementation (
  id TEXT PRIMARY KEY,
  article_id TEXT NOT NULL REFERENCES article (id),
  language TEXT NOT NULL,
  line_count INTEGER NOT NULL,
  code TEXT NOT NULL,
  highlights TEXT NOT NULL
);
CREATE INDEX implementation_by_article ON implementation (article_id);

CREATE TABLE example (
  id TEXT PRIMARY KEY,
  article_id TEXT NOT NULL REFERENCES article (id),
  html_path TEXT NOT NULL,
  title TEXT NOT NULL
);

-- stages holds JSON.
CREATE TABLE reading_path (
  id TEXT PRIMARY KEY,
  title TEXT NOT NULL,
  summary TEXT NOT NULL,
  icon TEXT NOT NULL,
  sort_order INTEGER NOT NULL,
  stages TEXT NOT NULL
);

CREATE TABLE content_meta (
  version TEXT NOT NULL,
  article_count INTEGER NOT NULL,
  asset_count INTEGER NOT NULL,
  formula_count INTEGER NOT NULL,
  example_count INTEGER NOT NULL,
  implementation_count INTEGER NOT NULL,
  total_lines INTEGER NOT NULL
);
`;
