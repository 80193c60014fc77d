import path from 'node:path';
import type {ArticleDirectory} from '@tools/library/articleDirectories';
import {CACHE_DIRECTORY} from '@tools/library/paths';
import {readCacheEntry, writeCacheEntry} from '../cache/entries';
import {hashFiles, hashProjectSource, hashValues} from '../cache/hashes';
import {
  ARTICLE_FILE,
  CASES_FILE,
  EXAMPLE_FILE,
  FIGURES_FILE,
  listModuleFiles,
  listProgramFiles,
} from '../sources/articleFiles';
import type {ArticleParts, PartName, PartResult, PartValues} from './partTypes';

export const COMPILER_CACHE_DIRECTORY = path.join(CACHE_DIRECTORY, 'compiler');

interface PartDefinition<Value> {
  /** The files and directories, relative to the project, that compile it. */
  toolSources: string[];
  listInputFiles(article: ArticleDirectory): string[];
  compile(article: ArticleDirectory): Promise<PartResult<Value>>;
}

const COMMON_SOURCES = [
  'package-lock.json',
  'src/core/content/bundleLayout.ts',
  'src/core/content/codeLines.ts',
  'src/core/content/languages.ts',
  'src/core/content/records.ts',
  'tools/compiler',
  'tools/library/diagnostic.ts',
  'tools/library/paths.ts',
];
const DRAWING_SOURCES = [
  ...COMMON_SOURCES,
  'assets/fonts',
  'assets/photos',
  'src/shared/text/formatCount.ts',
  'src/shared/theme/colors.ts',
  'src/shared/theme/figurePalette.ts',
  'src/shared/theme/fonts.ts',
  'tools/cases',
  'tools/kit',
  'tools/player',
];

// The compilers are imported on a cache miss only: their libraries load slowly.
export const PARTS: {[Name in PartName]: PartDefinition<PartValues[Name]>} = {
  text: {
    toolSources: [...COMMON_SOURCES, 'src/core/text', 'tools/cases'],
    listInputFiles: article => [
      path.join(article.path, ARTICLE_FILE),
      ...(listProgramFiles(article).length > 0
        ? listModuleFiles(path.join(article.path, CASES_FILE))
        : []),
    ],
    compile: async article =>
      (await import('./compileText')).compileText(article),
  },
  figures: {
    toolSources: DRAWING_SOURCES,
    listInputFiles: article =>
      listModuleFiles(path.join(article.path, FIGURES_FILE)),
    compile: async article =>
      (await import('./compileFigures')).compileFigures(article),
  },
  example: {
    toolSources: DRAWING_SOURCES,
    listInputFiles: article =>
      listModuleFiles(path.join(article.path, EXAMPLE_FILE)),
    compile: async article =>
      (await import('./compileExample')).compileExample(article),
  },
  code: {
    toolSources: COMMON_SOURCES,
    listInputFiles: article => listProgramFiles(article).map(({file}) => file),
    compile: async article =>
      (await import('./compileCode')).compileCode(article),
  },
};

function getEntryFile(
  name: PartName,
  article: ArticleDirectory,
  cacheDirectory: string,
): string {
  const {toolSources, listInputFiles} = PARTS[name];
  const key = hashValues([
    ...toolSources.map(hashProjectSource),
    hashFiles(listInputFiles(article), article.path),
  ]);
  return path.join(cacheDirectory, article.id, name, key);
}

function readCachedPart<Name extends PartName>(
  name: Name,
  article: ArticleDirectory,
  cacheDirectory: string,
): PartResult<PartValues[Name]> | null {
  const value = readCacheEntry<PartValues[Name]>(
    getEntryFile(name, article, cacheDirectory),
  );
  return value === undefined ? null : {value, diagnostics: []};
}

async function compilePart<Name extends PartName>(
  name: Name,
  article: ArticleDirectory,
  cacheDirectory: string,
): Promise<PartResult<PartValues[Name]>> {
  const cached = readCachedPart(name, article, cacheDirectory);
  if (cached) {
    return cached;
  }
  const entryFile = getEntryFile(name, article, cacheDirectory);
  const result = await PARTS[name].compile(article);
  // A file saved meanwhile would store the new result under the old key.
  const hasSameInputs =
    entryFile === getEntryFile(name, article, cacheDirectory);
  if (result.diagnostics.length === 0 && hasSameInputs) {
    writeCacheEntry(entryFile, result.value);
  }
  return result;
}

/** Returns null when any part of `article` is stale. */
export function readCachedParts(
  article: ArticleDirectory,
  cacheDirectory: string,
): ArticleParts | null {
  const text = readCachedPart('text', article, cacheDirectory);
  const figures = readCachedPart('figures', article, cacheDirectory);
  const example = readCachedPart('example', article, cacheDirectory);
  const code = readCachedPart('code', article, cacheDirectory);
  return text && figures && example && code && {text, figures, example, code};
}

/** Compiles the stale parts of `article`, and reads the others from the cache. */
export async function compileParts(
  article: ArticleDirectory,
  cacheDirectory: string,
): Promise<ArticleParts> {
  return {
    text: await compilePart('text', article, cacheDirectory),
    figures: await compilePart('figures', article, cacheDirectory),
    example: await compilePart('example', article, cacheDirectory),
    code: await compilePart('code', article, cacheDirectory),
  };
}
