import fs from 'node:fs';
import {createRequire} from 'node:module';
import path from 'node:path';
import type {Diagnostic} from '@tools/library/diagnostic';
import {getErrorMessage} from '../errors';
import {listModuleFiles} from './articleFiles';

/** Makes the next `require` evaluate the present source, in a long-lived process too. */
export function unloadArticleModule(entryFile: string): void {
  for (const file of listModuleFiles(entryFile)) {
    delete require.cache[fs.realpathSync(file)];
  }
}

/** Keeps no reference to the module: a cases.ts may hold megabytes of input. */
export function loadArticleModule<Exports>(entryFile: string): Exports {
  unloadArticleModule(entryFile);
  const moduleExports = createRequire(entryFile)(entryFile);
  unloadArticleModule(entryFile);
  return moduleExports;
}

/** Points at the innermost stack frame that is in the author's own files. */
export function createModuleDiagnostic(
  entryFile: string,
  error: unknown,
): Diagnostic {
  const message = getErrorMessage(error);
  const files = listModuleFiles(entryFile);
  const stack = (error as Partial<Error> | null)?.stack ?? '';
  for (const frame of stack.split('\n')) {
    for (const file of files) {
      // esbuild prints relative paths, so only the end of the path is compared.
      const pathEnd = file.split(path.sep).slice(-2).join(path.sep);
      const line = parseInt(frame.split(`${pathEnd}:`)[1], 10);
      if (line) {
        return {file, line, message};
      }
    }
  }
  return {file: entryFile, line: 1, message};
}

/** The line on which the first match of `pattern` ends, or 1 without a match. */
export function findLine(file: string, pattern: RegExp): number {
  const source = fs.readFileSync(file, 'utf8');
  const match = pattern.exec(source);
  return match
    ? source.slice(0, match.index + match[0].length).split('\n').length
    : 1;
}

export function findExportLine(file: string, name: string): number {
  return findLine(file, new RegExp(`export (\\w+ )?${name}\\b`));
}
