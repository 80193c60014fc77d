import type {SqlDatabase} from '@platform/Platform';
import {migrateUserTables} from '../user/userSchema';
import {
  deleteDatabase,
  getGenerationFile,
  listGenerations,
  withDatabase,
} from './databaseFiles';
import {inspectDatabase, watchForCorruption} from './databaseHealth';
import {installGeneration, type InstallOptions} from './installGeneration';
import {EMPTY_SNAPSHOT, readUserSnapshot} from './userSnapshot';

export type LaunchNotice =
  {kind: 'recovered'} | {kind: 'update-failed'; error: unknown};

export interface OpenedLibrary {
  database: SqlDatabase;
  notice: LaunchNotice | null;
}

function inspectGeneration(
  {storage, migrations}: InstallOptions,
  generation: number,
): Promise<string | null> {
  return withDatabase(storage, getGenerationFile(generation), database =>
    inspectDatabase(database, migrations.length),
  );
}

async function installIfNeeded(
  options: InstallOptions,
): Promise<LaunchNotice | null> {
  const [generation] = await listGenerations(options.storage);
  if (generation === undefined) {
    await installGeneration(options, 1, EMPTY_SNAPSHOT);
    return null;
  }
  const installedVersion = await inspectGeneration(options, generation);
  if (installedVersion === options.manifest.version) {
    return null;
  }
  const isDamaged = installedVersion === null;
  try {
    const snapshot = await withDatabase(
      options.storage,
      getGenerationFile(generation),
      readUserSnapshot,
    );
    await installGeneration(options, generation + 1, snapshot);
    return isDamaged ? {kind: 'recovered'} : null;
  } catch (error) {
    if (isDamaged) {
      throw error;
    }
    return {kind: 'update-failed', error};
  }
}

/** Deletes a superseded database, or sets it aside if it is damaged. */
async function retireGeneration(
  options: InstallOptions,
  generation: number,
): Promise<void> {
  const name = getGenerationFile(generation);
  if ((await inspectGeneration(options, generation)) === null) {
    await options.storage.renameFile(name, `${name}.damaged`);
  } else {
    await deleteDatabase(options.storage, name);
  }
}

/**
 * Opens the app's database, first installing the bundled content if it is
 * missing, outdated or damaged. A failed update opens the old library.
 */
export async function openLibrary(
  options: InstallOptions,
): Promise<OpenedLibrary> {
  const notice = await installIfNeeded(options);
  const [current, ...superseded] = await listGenerations(options.storage);
  for (const generation of superseded) {
    await retireGeneration(options, generation);
  }
  const database = await options.storage.openDatabase(
    getGenerationFile(current),
  );
  try {
    await migrateUserTables(database, options.migrations);
  } catch (error) {
    await database.close();
    throw error;
  }
  return {database: watchForCorruption(database), notice};
}
