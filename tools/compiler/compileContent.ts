import path from 'node:path';
import {LICENSES_FILE} from '@core/content/bundleLayout';
import {
  CONTENT_OUTPUT_DIRECTORY,
  CONTENT_SOURCE_DIRECTORY,
} from '@tools/library/paths';
import {CompilationError} from './errors';
import {linkArticle} from './linkArticle';
import {createTables} from './output/createTables';
import {type BundleResult, writeBundle} from './output/writeBundle';
import {
  compileLibraryParts,
  type ProgressListener,
} from './parts/compileLibraryParts';
import {COMPILER_CACHE_DIRECTORY} from './parts/compileParts';
import {readLibrary} from './sources/library';
import {readLicenseNotices} from './sources/licenseNotices';
import {readReadingPaths} from './sources/readingPaths';

export interface CompileOptions {
  /** Article ids or categories. Every article when empty. */
  selectors?: readonly string[];
  contentDirectory?: string;
  outputDirectory?: string;
  cacheDirectory?: string;
  onProgress?: ProgressListener;
}

/**
 * Compiles the selected articles into `outputDirectory`. On any fault it throws
 * a CompilationError that lists them all, and leaves the output as it was.
 */
export async function compileContent({
  selectors = [],
  contentDirectory = CONTENT_SOURCE_DIRECTORY,
  outputDirectory = CONTENT_OUTPUT_DIRECTORY,
  cacheDirectory = COMPILER_CACHE_DIRECTORY,
  onProgress,
}: CompileOptions = {}): Promise<BundleResult> {
  const library = readLibrary(path.resolve(contentDirectory), selectors);
  const parts = await compileLibraryParts(
    library.articles,
    path.resolve(cacheDirectory),
    onProgress,
  );
  const results = library.articles.map((article, index) =>
    linkArticle(article, parts[index], library),
  );
  const diagnostics = results.flatMap(result => result.diagnostics);
  if (diagnostics.length > 0) {
    throw new CompilationError(diagnostics);
  }
  const articles = results.flatMap(result => result.compiled ?? []);
  return writeBundle(
    outputDirectory,
    createTables(
      library.categories,
      articles,
      readReadingPaths(contentDirectory, library.knownIds),
    ),
    [
      ...articles.flatMap(article => article.files),
      {
        path: LICENSES_FILE,
        contents: Buffer.from(JSON.stringify(readLicenseNotices())),
      },
    ],
  );
}
