import fs from 'node:fs';
import which from 'which';

export function findExecutable(name: string): string {
  const executable = which.sync(name, {nothrow: true});
  if (!executable) {
    throw new Error(
      `${name} is not on PATH. Install it (see docs/programs.md), or select other languages with --languages.`,
    );
  }
  return executable;
}

/** Changes with an upgrade, and unlike `--version` costs no process. */
export function getFileFingerprint(file: string): string {
  const {size, mtimeMs} = fs.statSync(file);
  return `${fs.realpathSync(file)} ${size} ${mtimeMs}`;
}
