import type {Database} from 'better-sqlite3';

export function buildSearchIndex(database: Database): void {
  database.exec('CREATE VIRTUAL TABLE search_index USING fts5 (title, body)');
}
