import fs from 'node:fs';
import path from 'node:path';
import which from 'which';
import {getArtifact} from '../cache';
import {findExecutable, getFileFingerprint} from '../executables';
import {runOrThrow, type Command} from '../runCommand';
import {createCompiler, type Toolchain} from './toolchain';

const COMMON_FLAGS = [
  ...['-Wall', '-Wextra', '-Wpedantic', '-Werror'],
  ...['-fsanitize=address,undefined', '-fno-sanitize-recover=all'],
  // An uninitialized variable then gives a wrong answer instead of a lucky 0.
  '-ftrivial-auto-var-init=pattern',
  // GCC 12's ASan crashes at random on a PIE where the kernel's ASLR is wide.
  '-no-pie',
  ...['-O0', '-g1', '-pipe', '-fdiagnostics-plain-output'],
];
const C_FLAGS = ['-std=gnu17', ...COMMON_FLAGS];
const CPP_FLAGS = ['-std=gnu++17', '-D_GLIBCXX_ASSERTIONS', ...COMMON_FLAGS];

/** Few, so that the whole library shares a few precompiled headers. */
const PRECOMPILED_HEADERS = ['algorithm', 'iostream', 'string', 'vector'];

const RUN_COMMAND: Command = {
  executable: './main',
  args: [],
  env: {ASAN_OPTIONS: 'hard_rss_limit_mb=2048:handle_abort=1'},
};

/** gold links in a third of the default linker's time. */
function getLinkerFlags(): string[] {
  const hasGold = which.sync('ld.gold', {nothrow: true}) !== null;
  return [...(hasGold ? ['-fuse-ld=gold'] : []), '-lm', '-o', 'main'];
}

/** Takes only headers that `source` includes, so it hides no missing one. */
async function precompileHeaders(
  executable: string,
  source: string,
): Promise<string> {
  const lines = source.split('\n');
  const header = PRECOMPILED_HEADERS.map(name => `#include <${name}>`)
    .filter(directive => lines.includes(directive))
    .join('\n');
  const directory = await getArtifact(
    [getFileFingerprint(executable), ...CPP_FLAGS, header],
    outputDirectory => {
      fs.writeFileSync(path.join(outputDirectory, 'headers.hpp'), header);
      return runOrThrow(
        {executable, args: [...CPP_FLAGS, 'headers.hpp']},
        outputDirectory,
      );
    },
  );
  return path.join(directory, 'headers.hpp');
}

export function openCToolchain(): Toolchain {
  const executable = findExecutable('gcc');
  const args = [...C_FLAGS, 'main.c', ...getLinkerFlags()];
  return {
    fingerprint: getFileFingerprint(executable),
    compile: createCompiler(() => [{executable, args}]),
    command: RUN_COMMAND,
  };
}

export function openCppToolchain(): Toolchain {
  const executable = findExecutable('g++');
  const args = [...CPP_FLAGS, 'main.cpp', ...getLinkerFlags()];
  return {
    fingerprint: getFileFingerprint(executable),
    compile: createCompiler(async directory => {
      const source = fs.readFileSync(path.join(directory, 'main.cpp'), 'utf8');
      const header = await precompileHeaders(executable, source);
      return [{executable, args: ['-include', header, ...args]}];
    }),
    command: RUN_COMMAND,
  };
}
