import {transfer, wrap} from 'comlink';
import {DATABASE_FILE} from '@core/content/bundleLayout';
import type {DatabaseStorage, SqlValue} from '@platform/Platform';
import {fetchBundledFile} from './fetchBundledFile';
import type {SqliteApi} from './sqliteWorker';

const sqlite = wrap<SqliteApi>(
  new Worker(new URL('./sqliteWorker.ts', import.meta.url), {type: 'module'}),
);

export const browserStorage: DatabaseStorage = {
  listFiles: () => sqlite.listFiles(),
  getFileSize: name => sqlite.getFileSize(name),
  async getFreeBytes() {
    const {quota = Infinity, usage = 0} = await navigator.storage.estimate();
    return quota - usage;
  },
  async copyBundledDatabase(name, onProgress) {
    let copiedBytes = 0;
    const counter = new TransformStream<Uint8Array, Uint8Array>({
      transform(chunk, controller) {
        copiedBytes += chunk.length;
        onProgress(copiedBytes);
        controller.enqueue(chunk);
      },
    });
    const {body} = await fetchBundledFile(DATABASE_FILE);
    const buffer = await new Response(body?.pipeThrough(counter)).arrayBuffer();
    await sqlite.writeFile(name, transfer(new Uint8Array(buffer), [buffer]));
  },
  renameFile: (name, newName) => sqlite.renameFile(name, newName),
  deleteFile: name => sqlite.deleteFile(name),
  async openDatabase(name) {
    await sqlite.openDatabase(name);
    return {
      query: async <Row>(sql: string, params?: SqlValue[]) =>
        (await sqlite.query(name, sql, params)) as Row[],
      runTransaction: statements => sqlite.runTransaction(name, statements),
      close: () => sqlite.closeDatabase(name),
    };
  },
};
