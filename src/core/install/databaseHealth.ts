import type {SqlDatabase, SqlValue} from '@platform/Platform';
import {getSchemaVersion, listUserTables} from '../user/userSchema';
import {isCorruptionError, NewerDatabaseError} from './errors';

export async function passesQuickCheck(
  database: SqlDatabase,
  table?: string,
): Promise<boolean> {
  const [row] = await database.query<{quick_check: string}>(
    table ? `PRAGMA quick_check(${table})` : 'PRAGMA quick_check',
  );
  return row.quick_check === 'ok';
}

/**
 * Returns the installed content version, or null if the database is damaged.
 * Only the user tables are scanned, so launch time does not grow with the library.
 */
export async function inspectDatabase(
  database: SqlDatabase,
  maxSchemaVersion: number,
): Promise<string | null> {
  try {
    const schemaVersion = await getSchemaVersion(database);
    if (schemaVersion > maxSchemaVersion) {
      throw new NewerDatabaseError(schemaVersion);
    }
    const tables = await listUserTables(database);
    if (!tables.includes('user_settings')) {
      return null;
    }
    for (const table of tables) {
      if (!(await passesQuickCheck(database, table))) {
        return null;
      }
    }
    const [settings] = await database.query<{db_version: string}>(
      'SELECT db_version FROM user_settings',
    );
    return settings?.db_version || null;
  } catch (error) {
    if (isCorruptionError(error)) {
      return null;
    }
    throw error;
  }
}

/**
 * Damage to the content tables shows only when a query meets it. Clearing
 * db_version then makes the next launch treat the database as damaged.
 */
export function watchForCorruption(database: SqlDatabase): SqlDatabase {
  return {
    ...database,
    async query<Row>(sql: string, params?: SqlValue[]): Promise<Row[]> {
      try {
        return await database.query<Row>(sql, params);
      } catch (error) {
        if (isCorruptionError(error)) {
          await database.runTransaction([
            {sql: "UPDATE user_settings SET db_version = ''"},
          ]);
        }
        throw error;
      }
    },
  };
}
