import initSqlite, {type OpfsSAHPoolDatabase} from '@sqlite.org/sqlite-wasm';
import {expose} from 'comlink';
import type {SqlStatement, SqlValue} from '@platform/Platform';

// The pool has a fixed number of slots: databases, their journals and damaged files.
const poolPromise = initSqlite().then(sqlite =>
  sqlite.installOpfsSAHPoolVfs({initialCapacity: 8}),
);
const connections = new Map<string, OpfsSAHPoolDatabase>();

function getConnection(name: string): OpfsSAHPoolDatabase {
  const connection = connections.get(name);
  if (!connection) {
    throw new Error(`Database ${name} is not open.`);
  }
  return connection;
}

const sqliteApi = {
  async listFiles(): Promise<string[]> {
    return (await poolPromise).getFileNames().map(path => path.slice(1));
  },
  async writeFile(name: string, bytes: Uint8Array): Promise<void> {
    await (await poolPromise).importDb(`/${name}`, bytes);
  },
  async getFileSize(name: string): Promise<number> {
    return (await (await poolPromise).exportFile(`/${name}`)).length;
  },
  // The pool cannot rename, but an imported file gets its name only once it is complete.
  async renameFile(name: string, newName: string): Promise<void> {
    const pool = await poolPromise;
    await pool.importDb(`/${newName}`, await pool.exportFile(`/${name}`));
    pool.unlink(`/${name}`);
  },
  async deleteFile(name: string): Promise<void> {
    (await poolPromise).unlink(`/${name}`);
  },
  async openDatabase(name: string): Promise<void> {
    const {OpfsSAHPoolDb} = await poolPromise;
    connections.set(name, new OpfsSAHPoolDb(`/${name}`));
  },
  query(name: string, sql: string, params?: SqlValue[]): unknown[] {
    return getConnection(name).selectObjects(sql, params);
  },
  runTransaction(name: string, statements: SqlStatement[]): void {
    getConnection(name).transaction(connection =>
      statements.forEach(({sql, params}) =>
        connection.exec({sql, bind: params}),
      ),
    );
  },
  closeDatabase(name: string): void {
    getConnection(name).close();
    connections.delete(name);
  },
};

export type SqliteApi = typeof sqliteApi;

expose(sqliteApi);
