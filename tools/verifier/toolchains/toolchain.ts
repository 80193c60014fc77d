import {appendLog} from '../excerpts';
import {runCommand, type Command} from '../runCommand';

/** Gives the failure, or null, of the program in each directory. */
type Compiler = (directories: string[]) => Promise<(string | null)[]>;

/** Every command runs in the program's own directory. */
export interface Toolchain {
  /** Identifies the installed version in cache keys. */
  fingerprint: string;
  compile?: Compiler;
  /** How many programs one `compile` call takes. By default 1. */
  batchSize?: number;
  command: Command;
  /** `command` under a Polish culture, for runtimes that follow the user's. */
  polishCommand?: Command;
  /**
   * Does the work of `polishCommand` for the files 0.in, 1.in, … in one process,
   * and writes 0.out, 1.out, …. For runtimes that are slow to start.
   */
  hostCommand?: Command;
}

/** Runs `commands` in turn. Any output is a warning, and so a failure. */
async function runCompilers(
  commands: Command[],
  directory: string,
): Promise<string | null> {
  for (const command of commands) {
    const {stdout, stderr, failure} = await runCommand(command, {directory});
    const log = stdout + stderr;
    if (failure || log.trim()) {
      return appendLog(`The compiler ${failure ?? 'warned'}:`, log, directory);
    }
  }
  return null;
}

export function createCompiler(
  getCommands: (directory: string) => Command[] | Promise<Command[]>,
): Compiler {
  return directories =>
    Promise.all(
      directories.map(async directory =>
        runCompilers(await getCommands(directory), directory),
      ),
    );
}
