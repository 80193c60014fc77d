import {randomUUID} from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

/** Lists the files at or under `root`, sorted, without hidden ones. */
export function listFiles(root: string): string[] {
  const stats = fs.statSync(root, {throwIfNoEntry: false});
  if (!stats?.isDirectory()) {
    return stats ? [root] : [];
  }
  return fs
    .readdirSync(root)
    .filter(name => !name.startsWith('.'))
    .sort()
    .flatMap(name => listFiles(path.join(root, name)));
}

export function readFileIfPresent(file: string): Buffer | null {
  try {
    return fs.readFileSync(file);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') {
      return null;
    }
    throw error;
  }
}

/** A concurrent reader sees the old contents or the new, never a part. */
export function writeFileAtomically(
  file: string,
  contents: Buffer | string,
): void {
  const directory = path.dirname(file);
  const temporaryFile = path.join(directory, `.${randomUUID()}.tmp`);
  fs.mkdirSync(directory, {recursive: true});
  try {
    fs.writeFileSync(temporaryFile, contents);
    fs.renameSync(temporaryFile, file);
  } finally {
    fs.rmSync(temporaryFile, {force: true});
  }
}
