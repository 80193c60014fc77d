import {type Diagnostic, formatDiagnostic} from '@tools/library/diagnostic';

export class CompilationError extends Error {
  constructor(readonly diagnostics: Diagnostic[]) {
    super(diagnostics.map(formatDiagnostic).join('\n'));
    this.name = 'CompilationError';
  }
}

/** MathJax throws objects that have a message but do not extend Error. */
export function getErrorMessage(error: unknown): string {
  return (error as Partial<Error> | null)?.message ?? String(error);
}
