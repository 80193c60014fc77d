import {createHash} from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import {PROJECT_ROOT} from '@tools/library/paths';
import {listFiles} from '../fileSystem';

const sourceHashes = new Map<string, string>();

export function hashValues(values: (string | Buffer)[]): string {
  const hash = createHash('sha256');
  for (const value of values) {
    hash.update(`${value.length}:`).update(value);
  }
  return hash.digest('hex');
}

/** Names are relative to `baseDirectory`, so that every checkout agrees. */
export function hashFiles(files: string[], baseDirectory: string): string {
  return hashValues(
    files.flatMap(file => [
      path.relative(baseDirectory, file).replaceAll(path.sep, '/'),
      fs.readFileSync(file),
    ]),
  );
}

/**
 * Hashes a file or directory of the project. It is read once a process, as
 * the modules that are loaded from it are.
 */
export function hashProjectSource(relativePath: string): string {
  const hash =
    sourceHashes.get(relativePath) ??
    hashFiles(listFiles(path.join(PROJECT_ROOT, relativePath)), PROJECT_ROOT);
  sourceHashes.set(relativePath, hash);
  return hash;
}
