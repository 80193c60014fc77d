import {execFile} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import {promisify} from 'node:util';
import {lock} from 'proper-lockfile';
import {hashProjectSource, hashValues} from '@tools/compiler/cache/hashes';
import {BUILD_DIRECTORY, PROJECT_ROOT} from '@tools/library/paths';

const SOURCES = ['src', 'dev', 'assets/fonts', 'package-lock.json'];
const WEB_DIRECTORY = path.join(BUILD_DIRECTORY, 'web');

/** Makes a production build of the browser entry, once for each state of its sources. */
export async function buildWebApp(): Promise<string> {
  const hash = hashValues(SOURCES.map(hashProjectSource)).slice(0, 16);
  const directory = path.join(WEB_DIRECTORY, hash);
  fs.mkdirSync(WEB_DIRECTORY, {recursive: true});
  // Vite refuses to build twice at once, so other authors wait their turn.
  const releaseLock = await lock(WEB_DIRECTORY, {
    retries: {retries: 600, factor: 1},
  });
  try {
    if (!fs.existsSync(directory)) {
      const temporaryDirectory = path.join(WEB_DIRECTORY, 'partial');
      await promisify(execFile)(
        'npx',
        ['vite', 'build', 'dev/', '--outDir', temporaryDirectory],
        {cwd: PROJECT_ROOT, env: {...process.env, NODE_ENV: 'production'}},
      );
      fs.renameSync(temporaryDirectory, directory);
    }
  } finally {
    await releaseLock();
  }
  return directory;
}
