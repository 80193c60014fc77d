import type {SqlDatabase, SqlStatement, SqlValue} from '@platform/Platform';
import {getSchemaVersion, listUserTables} from '../user/userSchema';
import {isCorruptionError} from './errors';

type Row = Record<string, SqlValue>;

/** Every readable user row, as statements for the schema that it was read from. */
export interface UserSnapshot {
  schemaVersion: number;
  inserts: SqlStatement[];
}

export const EMPTY_SNAPSHOT: UserSnapshot = {schemaVersion: 0, inserts: []};

// More than the rows of several pages, so that a scan gets past a damaged one.
const MAX_SKIPPED_ROWIDS = 1000;

async function salvageRows(
  database: SqlDatabase,
  table: string,
): Promise<Row[]> {
  const rows: Row[] = [];
  let cursor = 0;
  let skippedCount = 0;
  while (skippedCount < MAX_SKIPPED_ROWIDS) {
    try {
      const [next] = await database.query<Row>(
        `SELECT rowid AS salvaged_rowid, * FROM ${table} WHERE rowid >= ? ORDER BY rowid LIMIT 1`,
        [cursor],
      );
      if (!next) {
        break;
      }
      const {salvaged_rowid: rowid, ...row} = next;
      rows.push(row);
      cursor = Math.max(Number(rowid), cursor) + 1;
    } catch (error) {
      if (!isCorruptionError(error)) {
        throw error;
      }
      cursor += 1;
      skippedCount += 1;
    }
  }
  return rows;
}

async function readRows(database: SqlDatabase, table: string): Promise<Row[]> {
  try {
    return await database.query<Row>(`SELECT * FROM ${table} ORDER BY rowid`);
  } catch (error) {
    if (isCorruptionError(error)) {
      return salvageRows(database, table);
    }
    throw error;
  }
}

function buildInserts(table: string, rows: Row[]): SqlStatement[] {
  // OR IGNORE drops a damaged row that breaks a constraint.
  return rows.map(row => {
    const columns = Object.keys(row);
    return {
      sql: `INSERT OR IGNORE INTO ${table} (${columns.join()}) VALUES (${columns.map(() => '?').join()})`,
      params: Object.values(row),
    };
  });
}

/** Skips rows lost to corruption. Any other error may pass, so it is thrown. */
export async function readUserSnapshot(
  database: SqlDatabase,
): Promise<UserSnapshot> {
  try {
    const inserts: SqlStatement[][] = [];
    for (const table of await listUserTables(database)) {
      inserts.push(buildInserts(table, await readRows(database, table)));
    }
    return {
      schemaVersion: await getSchemaVersion(database),
      inserts: inserts.flat(),
    };
  } catch (error) {
    if (isCorruptionError(error)) {
      return EMPTY_SNAPSHOT;
    }
    throw error;
  }
}
