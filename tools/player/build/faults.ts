import vm from 'node:vm';
import type {ArticleDirectory} from '@tools/library/articleDirectories';

const TIMEOUT_MS = 60_000;

export interface Fault {
  message: string;
  /** The step and the input that show the fault. */
  context?: string;
  file?: string;
  line?: number;
}

/** Locates `error` at the innermost stack frame in the article's own files. */
export function describeException(
  error: unknown,
  article: ArticleDirectory,
): Fault {
  const stack = (error as Partial<Error> | undefined)?.stack ?? '';
  const frame = stack.split(article.path)[1]?.match(/^([^:\n]+):(\d+)/);
  return {
    message: String(error),
    ...(frame && {file: article.path + frame[1], line: Number(frame[2])}),
  };
}

/** Interrupts a loop that never yields, which the step limit cannot. */
export function runWithTimeout<Result>(action: () => Result): Result {
  return vm.runInNewContext('action()', {action}, {timeout: TIMEOUT_MS});
}
