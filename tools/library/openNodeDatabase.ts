import Database from 'better-sqlite3';
import type {SqlDatabase, SqlValue} from '@platform/Platform';

/** Opens a database file for the app's own stores, outside the app. */
export function openNodeDatabase(
  file: string,
  options?: Database.Options,
): SqlDatabase {
  const database = new Database(file, options);
  return {
    async query<Row>(sql: string, params: SqlValue[] = []): Promise<Row[]> {
      return database.prepare<SqlValue[], Row>(sql).all(...params);
    },
    async runTransaction(statements) {
      database.transaction(() => {
        for (const {sql, params = []} of statements) {
          database.prepare(sql).run(...params);
        }
      })();
    },
    async close() {
      database.close();
    },
  };
}
