import {createHash} from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import {CACHE_DIRECTORY} from '@tools/library/paths';

export const VERIFIER_CACHE_DIRECTORY = path.join(CACHE_DIRECTORY, 'verifier');

type Key = readonly (string | number)[];

export interface PassCache {
  has(key: Key): boolean;
  add(key: Key): void;
}

export function hashKey(key: Key): string {
  return createHash('sha256').update(JSON.stringify(key)).digest('hex');
}

function hashVerifierSources(): string {
  return hashKey(
    fs
      .readdirSync(__dirname, {recursive: true, encoding: 'utf8'})
      .sort()
      .map(name => path.join(__dirname, name))
      .filter(file => fs.statSync(file).isFile())
      .map(file => fs.readFileSync(file, 'utf8')),
  );
}

/**
 * A pass is an empty file, so concurrent runs cannot corrupt one. A change to
 * the verifier's flags or rules invalidates them all.
 */
export function openPassCache(cacheDirectory: string): PassCache {
  const directory = path.join(cacheDirectory, 'passes', hashVerifierSources());
  fs.mkdirSync(directory, {recursive: true});
  return {
    has: key => fs.existsSync(path.join(directory, hashKey(key))),
    add: key => fs.writeFileSync(path.join(directory, hashKey(key)), ''),
  };
}

type ArtifactBuilder = (directory: string) => Promise<unknown>;

const artifacts = new Map<string, Promise<void>>();

async function buildArtifact(
  directory: string,
  build: ArtifactBuilder,
): Promise<void> {
  fs.mkdirSync(path.dirname(directory), {recursive: true});
  const temporaryDirectory = fs.mkdtempSync(`${directory}-`);
  try {
    await build(temporaryDirectory);
    fs.renameSync(temporaryDirectory, directory);
  } catch (error) {
    fs.rmSync(temporaryDirectory, {recursive: true});
    // The rename fails when a concurrent run has built the same artifact.
    if (!fs.existsSync(directory)) {
      throw error;
    }
  }
}

/** Returns the directory that `build` fills, once for each `key`. */
export async function getArtifact(
  key: Key,
  build: ArtifactBuilder,
): Promise<string> {
  const directory = path.join(
    VERIFIER_CACHE_DIRECTORY,
    'artifacts',
    hashKey(key),
  );
  if (!artifacts.has(directory) && !fs.existsSync(directory)) {
    artifacts.set(directory, buildArtifact(directory, build));
  }
  await artifacts.get(directory);
  return directory;
}
