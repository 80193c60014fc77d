import {open} from 'react-native-nitro-sqlite';
import type {SqlDatabase, SqlValue} from '../Platform';

/** `location` is relative to the directory that react-native-fs calls DocumentDirectoryPath. */
export function openNativeDatabase(
  name: string,
  location: string,
): SqlDatabase {
  const connection = open({name, location});
  return {
    async query<Row>(sql: string, params?: SqlValue[]): Promise<Row[]> {
      const {results} = await connection.executeAsync(sql, params);
      return results as Row[];
    },
    async runTransaction(statements) {
      await connection.executeBatchAsync(
        statements.map(({sql, params}) => ({query: sql, params})),
      );
    },
    async close() {
      connection.close();
    },
  };
}
