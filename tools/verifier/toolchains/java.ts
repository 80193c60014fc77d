import fs from 'node:fs';
import path from 'node:path';
import {getArtifact} from '../cache';
import {appendLog} from '../excerpts';
import {findExecutable, getFileFingerprint} from '../executables';
import {runOrThrow, type Command} from '../runCommand';
import type {Toolchain} from './toolchain';

const JVM_FLAGS = [
  '-XX:TieredStopAtLevel=1',
  '-XX:+UseSerialGC',
  '-XX:-UsePerfData',
  '-Xmx1g',
];
const POLISH_FLAGS = ['-Duser.language=pl', '-Duser.country=PL'];
const HOST_FILES = ['BatchCompiler.java', 'CaseHost.java'].map(name =>
  path.join(__dirname, 'hosts', name),
);

export async function openJavaToolchain(): Promise<Toolchain> {
  const javac = findExecutable('javac');
  const java = findExecutable('java');
  const fingerprint = getFileFingerprint(java);
  const hostDirectory = await getArtifact(
    [fingerprint, ...HOST_FILES.map(file => fs.readFileSync(file, 'utf8'))],
    directory =>
      runOrThrow(
        {executable: javac, args: ['-d', '.', ...HOST_FILES]},
        directory,
      ),
  );

  function createCommand(classPath: string, args: string[]): Command {
    return {executable: java, args: [...JVM_FLAGS, '-cp', classPath, ...args]};
  }

  return {
    fingerprint,
    batchSize: 40,
    async compile(directories) {
      await runOrThrow(
        createCommand(hostDirectory, ['BatchCompiler', ...directories]),
        directories[0],
      );
      return directories.map(directory => {
        const log = fs.readFileSync(path.join(directory, 'javac.log'), 'utf8');
        return log ? appendLog('The compiler reported:', log, directory) : null;
      });
    },
    command: createCommand('.', ['Main']),
    polishCommand: createCommand('.', [...POLISH_FLAGS, 'Main']),
    hostCommand: createCommand(hostDirectory, [...POLISH_FLAGS, 'CaseHost']),
  };
}
