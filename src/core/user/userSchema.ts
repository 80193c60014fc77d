import type {SqlDatabase} from '@platform/Platform';

// A version 4 UUID. SQLite generates it because Hermes has no crypto module.
const UUID_COLUMN = `id TEXT NOT NULL UNIQUE DEFAULT (lower(printf(
  '%s-%s-4%.3s-%X%.3s-%s', hex(randomblob(4)), hex(randomblob(2)),
  hex(randomblob(2)), 8 + (random() & 3), hex(randomblob(2)), hex(randomblob(6))
)))`;

export type Migration = readonly string[];

/** Entry n upgrades schema version n to n + 1. Never edit a released entry. */
export const USER_MIGRATIONS: readonly Migration[] = [
  [
    `CREATE TABLE user_bookmark (
      ${UUID_COLUMN},
      target_type TEXT NOT NULL,
      target_id TEXT NOT NULL,
      article_id TEXT NOT NULL,
      position INTEGER NOT NULL,
      created_at TEXT NOT NULL,
      UNIQUE (target_type, target_id)
    )`,
    `CREATE TABLE user_note (
      ${UUID_COLUMN},
      article_id TEXT NOT NULL UNIQUE,
      text TEXT NOT NULL,
      updated_at TEXT NOT NULL
    )`,
    `CREATE TABLE user_history (
      ${UUID_COLUMN},
      article_id TEXT NOT NULL,
      visited_at TEXT NOT NULL
    )`,
    `CREATE TABLE user_recent_query (
      ${UUID_COLUMN},
      text TEXT NOT NULL,
      folded_text TEXT NOT NULL UNIQUE,
      used_at TEXT NOT NULL
    )`,
    `CREATE TABLE user_reading_position (
      article_id TEXT NOT NULL UNIQUE,
      fraction REAL NOT NULL
    )`,
    'CREATE TABLE user_completed_article (article_id TEXT NOT NULL UNIQUE)',
    `CREATE TABLE user_known_title (
      article_id TEXT NOT NULL UNIQUE,
      title TEXT NOT NULL
    )`,
    `CREATE TABLE user_settings (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      font_step INTEGER NOT NULL DEFAULT 1 CHECK (font_step IN (0, 1, 2)),
      theme TEXT NOT NULL DEFAULT 'system'
        CHECK (theme IN ('system', 'light', 'dark')),
      preferred_language TEXT,
      wraps_code INTEGER NOT NULL DEFAULT 0,
      db_version TEXT NOT NULL
    )`,
  ],
];

export async function getSchemaVersion(database: SqlDatabase): Promise<number> {
  const [row] = await database.query<{user_version: number}>(
    'PRAGMA user_version',
  );
  return row.user_version;
}

/** Every user table's name starts with `user_`; an update carries over all of them. */
export async function listUserTables(database: SqlDatabase): Promise<string[]> {
  const rows = await database.query<{name: string}>(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name GLOB 'user_*'",
  );
  return rows.map(row => row.name);
}

/** Applies the pending entries of `migrations` in one transaction. */
export async function migrateUserTables(
  database: SqlDatabase,
  migrations: readonly Migration[],
): Promise<void> {
  const pending = migrations.slice(await getSchemaVersion(database));
  if (pending.length > 0) {
    await database.runTransaction(
      [...pending.flat(), `PRAGMA user_version = ${migrations.length}`].map(
        sql => ({sql}),
      ),
    );
  }
}
