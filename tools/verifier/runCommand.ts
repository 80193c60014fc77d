import {spawn} from 'node:child_process';
import type {Readable} from 'node:stream';

export interface Command {
  executable: string;
  args: readonly string[];
  env?: Readonly<Record<string, string>>;
}

interface RunOptions {
  directory: string;
  input?: string;
  cpuLimitSeconds?: number;
}

export interface CommandResult {
  stdout: string;
  stderr: string;
  /** How the process ended, or null for exit code 0. */
  failure: string | null;
}

/** Ends a blocked process. Far above what a busy machine adds to a sound one. */
const WALL_CLOCK_LIMIT_SECONDS = 300;
const OUTPUT_LIMIT_MEBIBYTES = 16;

/** Variables such as NODE_OPTIONS or CPATH must not change a verdict. */
function createEnvironment(command: Command): NodeJS.ProcessEnv {
  const {PATH, HOME, TMPDIR} = process.env;
  return {PATH, HOME, TMPDIR, LANG: 'C.UTF-8', ...command.env};
}

function limitCpuTime(command: Command, seconds: number): Command {
  const script = `ulimit -c 0; ulimit -S -t ${seconds}; exec "$@"`;
  return {
    executable: '/bin/sh',
    args: ['-c', script, 'sh', command.executable, ...command.args],
  };
}

function collectText(stream: Readable, onOverflow: () => void): () => string {
  const chunks: Buffer[] = [];
  let byteCount = 0;
  stream.on('data', (chunk: Buffer) => {
    byteCount += chunk.length;
    if (byteCount > OUTPUT_LIMIT_MEBIBYTES * 2 ** 20) {
      onOverflow();
    } else {
      chunks.push(chunk);
    }
  });
  return () => Buffer.concat(chunks).toString();
}

export function runCommand(
  command: Command,
  {directory, input, cpuLimitSeconds}: RunOptions,
): Promise<CommandResult> {
  const {executable, args} = cpuLimitSeconds
    ? limitCpuTime(command, cpuLimitSeconds)
    : command;
  const child = spawn(executable, args, {
    cwd: directory,
    env: createEnvironment(command),
  });
  let killReason: string | undefined;

  function killChild(reason: string): void {
    killReason ??= reason;
    child.kill('SIGKILL');
  }

  function describeExit(
    code: number | null,
    signal: string | null,
  ): string | null {
    if (signal === 'SIGXCPU') {
      return `exceeded the CPU time limit of ${cpuLimitSeconds} s`;
    }
    if (signal) {
      return `was terminated by ${signal}`;
    }
    return code === 0 ? null : `exited with code ${code}`;
  }

  const [getStdout, getStderr] = [child.stdout, child.stderr].map(stream =>
    collectText(stream, () =>
      killChild(`exceeded the output limit of ${OUTPUT_LIMIT_MEBIBYTES} MiB`),
    ),
  );
  const timer = setTimeout(
    () => killChild(`timed out after ${WALL_CLOCK_LIMIT_SECONDS} s`),
    WALL_CLOCK_LIMIT_SECONDS * 1000,
  );
  // EPIPE is no fault: a program may exit before it has read all of its input.
  child.stdin.on('error', () => {});
  child.stdin.end(input);

  return new Promise<CommandResult>((resolve, reject) => {
    child.on('error', reject);
    child.on('close', (code, signal) =>
      resolve({
        stdout: getStdout(),
        stderr: getStderr(),
        failure: killReason ?? describeExit(code, signal),
      }),
    );
  }).finally(() => clearTimeout(timer));
}

/** For the verifier's own commands, whose failure is not an author's fault. */
export async function runOrThrow(
  command: Command,
  directory: string,
): Promise<string> {
  const {stdout, stderr, failure} = await runCommand(command, {directory});
  if (failure) {
    throw new Error(`${command.executable} ${failure}:\n${stdout}${stderr}`);
  }
  return stdout;
}
