import path from 'node:path';
import {CONTENT_DIRECTORY} from '@core/content/bundleLayout';
import {
  compileContent,
  type CompileOptions,
} from '@tools/compiler/compileContent';

/** Compiles part of the library into a bundle directory of its own. */
export async function compileBundle(
  bundleDirectory: string,
  options: CompileOptions,
): Promise<void> {
  await compileContent({
    ...options,
    outputDirectory: path.join(bundleDirectory, CONTENT_DIRECTORY),
  });
}
