import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import {hashProjectSource, hashValues} from '@tools/compiler/cache/hashes';
import {BUILD_DIRECTORY, PROJECT_ROOT} from '@tools/library/paths';

const SOURCES = ['src', 'dev', 'assets/fonts', 'package-lock.json'];

/** Makes a production build of the browser entry, once for each state of its sources. */
export function buildWebApp(): string {
  const hash = hashValues(SOURCES.map(hashProjectSource)).slice(0, 16);
  const directory = path.join(BUILD_DIRECTORY, 'web', hash);
  if (!fs.existsSync(directory)) {
    const temporaryDirectory = `${directory}-${process.pid}`;
    execFileSync(
      'npx',
      [
        'vite',
        'build',
        'dev/',
        '--logLevel',
        'warn',
        '--outDir',
        temporaryDirectory,
      ],
      {
        cwd: PROJECT_ROOT,
        env: {...process.env, NODE_ENV: 'production'},
        stdio: 'inherit',
      },
    );
    // Another author's build may have finished first.
    if (!fs.existsSync(directory)) {
      fs.renameSync(temporaryDirectory, directory);
    }
    fs.rmSync(temporaryDirectory, {recursive: true, force: true});
  }
  return directory;
}
