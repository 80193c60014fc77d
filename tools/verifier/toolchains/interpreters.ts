import os from 'node:os';
import {findExecutable, getFileFingerprint} from '../executables';
import {runOrThrow} from '../runCommand';
import type {Toolchain} from './toolchain';

function createInterpreter(executable: string, args: string[]): Toolchain {
  return {
    fingerprint: getFileFingerprint(executable),
    command: {executable, args},
  };
}

export async function openPythonToolchain(): Promise<Toolchain> {
  // A version manager's shim takes ten times as long to start as Python does.
  const executable = await runOrThrow(
    {
      executable: findExecutable('python3'),
      args: ['-S', '-c', 'import sys; print(sys.executable)'],
    },
    os.tmpdir(),
  );
  return createInterpreter(executable.trim(), [
    '-I',
    '-S',
    '-Werror',
    'main.py',
  ]);
}

export function openJavaScriptToolchain(): Toolchain {
  return createInterpreter(process.execPath, ['main.js']);
}

export function openPhpToolchain(): Toolchain {
  return createInterpreter(findExecutable('php'), [
    '-derror_reporting=-1',
    '-ddisplay_errors=stderr',
    '-dlog_errors=0',
    // PHP's own default, which Debian's php.ini lifts.
    '-dmemory_limit=128M',
    'main.php',
  ]);
}

export function openRubyToolchain(): Toolchain {
  return createInterpreter(findExecutable('ruby'), [
    '-w',
    '--disable-gems',
    'main.rb',
  ]);
}
