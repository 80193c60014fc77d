import type {DatabaseStorage} from '@platform/Platform';
import type {ContentManifest} from '../content/bundleLayout';
import {migrateUserTables, type Migration} from '../user/userSchema';
import {
  deleteDatabase,
  getGenerationFile,
  STAGING_FILE,
  withDatabase,
} from './databaseFiles';
import {passesQuickCheck} from './databaseHealth';
import {isDiskFullError, StorageFullError} from './errors';
import type {UserSnapshot} from './userSnapshot';

export interface InstallOptions {
  storage: DatabaseStorage;
  manifest: ContentManifest;
  migrations: readonly Migration[];
  /** Receives values from 0 to 1 while the bundled database is being copied. */
  onProgress: (fraction: number) => void;
}

/** Room for the user rows and SQLite's journal. */
export const SPARE_BYTES = 5_000_000;

async function prepareStagingFile(
  {storage, manifest, migrations, onProgress}: InstallOptions,
  snapshot: UserSnapshot,
): Promise<void> {
  onProgress(0);
  await storage.copyBundledDatabase(STAGING_FILE, copiedBytes =>
    onProgress(copiedBytes / manifest.databaseBytes),
  );
  const size = await storage.getFileSize(STAGING_FILE);
  if (size !== manifest.databaseBytes) {
    throw new Error(
      `The copied database has ${size} bytes; expected ${manifest.databaseBytes}.`,
    );
  }
  onProgress(1);

  await withDatabase(storage, STAGING_FILE, async database => {
    if (!(await passesQuickCheck(database))) {
      throw new Error('The copied database fails PRAGMA quick_check.');
    }
    await migrateUserTables(
      database,
      migrations.slice(0, snapshot.schemaVersion),
    );
    if (snapshot.inserts.length > 0) {
      await database.runTransaction(snapshot.inserts);
    }
    await migrateUserTables(database, migrations);
    await database.runTransaction([
      {
        sql: 'REPLACE INTO user_known_title (article_id, title) SELECT id, title FROM article',
      },
      {
        sql: `INSERT INTO user_settings (id, db_version) VALUES (1, ?)
              ON CONFLICT (id) DO UPDATE SET db_version = excluded.db_version`,
        params: [manifest.version],
      },
    ]);
  });
}

/** All or nothing: the final rename is the only step that a later launch can see. */
export async function installGeneration(
  options: InstallOptions,
  generation: number,
  snapshot: UserSnapshot,
): Promise<void> {
  const {storage, manifest} = options;
  const requiredBytes = manifest.databaseBytes + SPARE_BYTES;
  const lacksSpace = async (): Promise<boolean> =>
    (await storage.getFreeBytes()) < requiredBytes;

  await deleteDatabase(storage, STAGING_FILE);
  if (await lacksSpace()) {
    throw new StorageFullError(requiredBytes);
  }
  try {
    await prepareStagingFile(options, snapshot);
    await storage.renameFile(STAGING_FILE, getGenerationFile(generation));
  } catch (error) {
    await deleteDatabase(storage, STAGING_FILE);
    // iOS localizes its error messages, so the free space is checked as well.
    if (isDiskFullError(error) || (await lacksSpace())) {
      throw new StorageFullError(requiredBytes);
    }
    throw error;
  }
}
