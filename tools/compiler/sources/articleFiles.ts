import fs from 'node:fs';
import path from 'node:path';
import {
  LANGUAGE_IDS,
  LANGUAGES,
  type LanguageId,
} from '@core/content/languages';
import type {ArticleDirectory} from '@tools/library/articleDirectories';

export const ARTICLE_FILE = 'article.md';
export const FIGURES_FILE = 'figures.ts';
export const EXAMPLE_FILE = 'example.ts';
export const CASES_FILE = 'cases.ts';
export const ID_PATTERN = /^[a-z\d]+(-[a-z\d]+)*$/;

const RELATIVE_SPECIFIER = /['"](\.\.?\/[^'"\n]*)['"]/g;
const MODULE_SUFFIXES = ['', '.ts', '.js', '.json', '/index.ts'];

export interface ProgramFile {
  language: LanguageId;
  file: string;
}

function isFile(file: string): boolean {
  return fs.existsSync(file) && fs.statSync(file).isFile();
}

export function hasArticleFile(
  article: ArticleDirectory,
  name: string,
): boolean {
  return isFile(path.join(article.path, name));
}

/** In the order of LANGUAGE_IDS. */
export function listProgramFiles(article: ArticleDirectory): ProgramFile[] {
  const directory = path.join(article.path, 'code');
  const names = fs.existsSync(directory)
    ? fs.readdirSync(directory).sort()
    : [];
  return LANGUAGE_IDS.flatMap(language =>
    names
      .filter(name => name.endsWith(`.${LANGUAGES[language].extension}`))
      .map(name => ({language, file: path.join(directory, name)})),
  );
}

/**
 * Lists `entryFile`, if it exists, and all that it imports by a relative path.
 * Any string that names a file counts: a false match costs only a rebuild.
 */
export function listModuleFiles(entryFile: string): string[] {
  const files = new Set(isFile(entryFile) ? [entryFile] : []);
  for (const file of files) {
    const source = fs.readFileSync(file, 'utf8');
    for (const [, specifier] of source.matchAll(RELATIVE_SPECIFIER)) {
      const base = path.resolve(path.dirname(file), specifier);
      const importedFile = MODULE_SUFFIXES.map(suffix => base + suffix).find(
        isFile,
      );
      if (importedFile) {
        files.add(importedFile);
      }
    }
  }
  return [...files];
}
