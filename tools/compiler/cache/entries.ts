import fs from 'node:fs';
import path from 'node:path';
import v8 from 'node:v8';
import {listFiles, readFileIfPresent, writeFileAtomically} from '../fileSystem';

/** More than one, so that two checkouts do not evict each other's entries. */
const ENTRIES_PER_DIRECTORY = 4;

function removeOldEntries(directory: string): void {
  const newestFirst = listFiles(directory)
    .map(file => ({
      file,
      modifiedAt: fs.statSync(file, {throwIfNoEntry: false})?.mtimeMs ?? 0,
    }))
    .sort((a, b) => b.modifiedAt - a.modifiedAt);
  for (const {file} of newestFirst.slice(ENTRIES_PER_DIRECTORY)) {
    fs.rmSync(file, {force: true});
  }
}

/** Returns undefined when the entry is missing or corrupt. */
export function readCacheEntry<Value>(file: string): Value | undefined {
  const contents = readFileIfPresent(file);
  try {
    return contents ? v8.deserialize(contents) : undefined;
  } catch {
    return undefined;
  }
}

export function writeCacheEntry(file: string, value: unknown): void {
  writeFileAtomically(file, v8.serialize(value));
  removeOldEntries(path.dirname(file));
}
