import Sqlite, {type Database} from 'better-sqlite3';
import {CONTENT_SCHEMA} from '@core/content/contentSchema';
import type {ContentMeta} from '@core/content/records';
import {buildSearchIndex} from '@tools/search/buildSearchIndex';
import type {Row, Tables} from './createTables';

function insertRows(database: Database, table: string, rows: Row[]): void {
  if (rows.length === 0) {
    return;
  }
  const columns = Object.keys(rows[0]);
  const parameters = columns.map(column => `@${column}`);
  const statement = database.prepare(
    `INSERT INTO ${table} (${columns.join(', ')}) VALUES (${parameters.join(', ')})`,
  );
  database.transaction(() => rows.forEach(row => statement.run(row)))();
}

/**
 * Returns the bytes of the database file. It is built in memory, so the file
 * is in rollback-journal mode and has no companion files.
 */
export function buildDatabase(tables: Tables, meta: ContentMeta): Buffer {
  const database = new Sqlite(':memory:');
  try {
    // A program is about 3 kB, which leaves much of a default 4 kB page unused.
    database.pragma('page_size = 16384');
    database.exec(CONTENT_SCHEMA);
    for (const [table, rows] of Object.entries(tables)) {
      insertRows(database, table, rows);
    }
    insertRows(database, 'content_meta', [
      {
        version: meta.version,
        article_count: meta.articleCount,
        asset_count: meta.assetCount,
        formula_count: meta.formulaCount,
        example_count: meta.exampleCount,
        implementation_count: meta.implementationCount,
        total_lines: meta.totalLines,
      },
    ]);
    buildSearchIndex(database);
    return database.serialize();
  } finally {
    database.close();
  }
}
