import path from 'node:path';

/** A fault in an author's file. */
export interface Diagnostic {
  /** Absolute. */
  file: string;
  line?: number;
  message: string;
}

export function formatDiagnostic({file, line, message}: Diagnostic): string {
  const relativeFile = path.relative(process.cwd(), file);
  return `${line ? `${relativeFile}:${line}` : relativeFile}: ${message}`;
}
