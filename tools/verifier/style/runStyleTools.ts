import fs from 'node:fs';
import type {Diagnostic} from '@tools/library/diagnostic';
import {withTemporaryCopies, type Program} from '../programs';
import {runCommand, type Command} from '../runCommand';
import {normalizeWhiteSpace} from './sourceRules';

interface StyleResult {
  formattedSource: string;
  /** Their line numbers refer to `formattedSource`. */
  diagnostics: Diagnostic[];
}

/** A temporary copy's directory is named after the program's index. */
const REPORT_PATTERN = /(\d+)\/main\.\w+:(?:(\d+):\d+:)? (.+)/gi;

function parseReports(log: string, programs: Program[]): Diagnostic[] {
  return (
    [...log.matchAll(REPORT_PATTERN)]
      .map(([, index, line, message]) => ({
        file: programs[Number(index)].file,
        line: line ? Number(line) : undefined,
        message,
      }))
      // RuboCop also lists the layout that it has rewritten.
      .filter(({message}) => !message.includes('[Corrected]'))
  );
}

/** Starts each command once for all of `programs`, and changes none of them. */
export function runStyleTools(
  commands: Command[],
  programs: Program[],
): Promise<StyleResult[]> {
  return withTemporaryCopies(programs, async (copies, directory) => {
    const diagnostics: Diagnostic[] = [];
    for (const command of commands) {
      const {stdout, stderr, failure} = await runCommand(
        {...command, args: [...command.args, ...copies]},
        {directory},
      );
      const reports = parseReports(`${stdout}\n${stderr}`, programs);
      if (failure && reports.length === 0) {
        throw new Error(
          `${command.executable} ${failure}:\n${stdout}${stderr}`,
        );
      }
      diagnostics.push(...reports);
    }
    return programs.map(({file}, index) => ({
      formattedSource: normalizeWhiteSpace(
        fs.readFileSync(copies[index], 'utf8'),
      ),
      diagnostics: diagnostics.filter(diagnostic => diagnostic.file === file),
    }));
  });
}
