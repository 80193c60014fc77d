import fs from 'node:fs';
import path from 'node:path';
import {SqliteContentStore} from '@core/content/SqliteContentStore';
import type {InstallOptions} from '@core/install/installGeneration';
import {openLibrary} from '@core/install/openLibrary';
import {SqliteUserStore} from '@core/user/SqliteUserStore';
import {USER_MIGRATIONS} from '@core/user/userSchema';
import type {Clock} from '@core/user/UserStore';
import type {DatabaseStorage} from '@platform/Platform';
import {openNodeDatabase} from '@tools/library/openNodeDatabase';
import type {LibraryBundle} from './buildLibraryBundle';

const CHUNK_BYTES = 16_384;

/** Real files in `directory`. The copy is written in parts, as on a phone. */
export function createNodeStorage(
  directory: string,
  {bytes}: LibraryBundle,
): DatabaseStorage {
  const resolveFile = (name: string) => path.join(directory, name);
  return {
    listFiles: async () => fs.readdirSync(directory),
    getFileSize: async name => fs.statSync(resolveFile(name)).size,
    getFreeBytes: async () => Infinity,
    async copyBundledDatabase(name, onProgress) {
      for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
        fs.appendFileSync(
          resolveFile(name),
          bytes.subarray(offset, offset + CHUNK_BYTES),
        );
        onProgress(offset);
      }
    },
    renameFile: async (name, newName) =>
      fs.renameSync(resolveFile(name), resolveFile(newName)),
    deleteFile: async name => fs.unlinkSync(resolveFile(name)),
    openDatabase: async name => openNodeDatabase(resolveFile(name)),
  };
}

/** Does what the app does at launch. */
export async function launchStores(
  directory: string,
  bundle: LibraryBundle,
  {
    clock = Date.now,
    ...overrides
  }: Partial<InstallOptions> & {clock?: Clock} = {},
) {
  const {database, notice} = await openLibrary({
    storage: createNodeStorage(directory, bundle),
    manifest: bundle.manifest,
    migrations: USER_MIGRATIONS,
    onProgress() {},
    ...overrides,
  });
  return {
    database,
    notice,
    contentStore: new SqliteContentStore(database),
    userStore: new SqliteUserStore(database, clock),
  };
}
