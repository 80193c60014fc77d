import type {DatabaseStorage, SqlDatabase} from '@platform/Platform';

// iOS cannot rename over an existing file, so each install gets the next
// generation number, and the highest number is the current database.
const GENERATION_PATTERN = /^algownik-(\d+)\.db$/;
const JOURNAL_SUFFIX = '-journal';

export const STAGING_FILE = 'algownik-staging.db';

export function getGenerationFile(generation: number): string {
  return `algownik-${generation}.db`;
}

/** Newest first. */
export async function listGenerations(
  storage: DatabaseStorage,
): Promise<number[]> {
  return (await storage.listFiles())
    .flatMap(name => GENERATION_PATTERN.exec(name)?.[1] ?? [])
    .map(Number)
    .sort((first, second) => second - first);
}

/** Deletes the journal first: SQLite would replay it into a later file of that name. */
export async function deleteDatabase(
  storage: DatabaseStorage,
  name: string,
): Promise<void> {
  const existingFiles = await storage.listFiles();
  for (const file of [name + JOURNAL_SUFFIX, name]) {
    if (existingFiles.includes(file)) {
      await storage.deleteFile(file);
    }
  }
}

export async function withDatabase<Result>(
  storage: DatabaseStorage,
  name: string,
  callback: (database: SqlDatabase) => Promise<Result>,
): Promise<Result> {
  const database = await storage.openDatabase(name);
  try {
    return await callback(database);
  } finally {
    await database.close();
  }
}
