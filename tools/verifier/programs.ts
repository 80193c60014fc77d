import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {LANGUAGES, type LanguageId} from '@core/content/languages';
import type {ArticleDirectory} from '@tools/library/articleDirectories';

export interface Program {
  article: ArticleDirectory;
  language: LanguageId;
  /** Absolute. */
  file: string;
  source: string;
}

export function getProgramFile(
  article: ArticleDirectory,
  language: LanguageId,
): string {
  const name = language === 'java' ? 'Main' : 'main';
  return path.join(
    article.path,
    'code',
    `${name}.${LANGUAGES[language].extension}`,
  );
}

/** Skips the articles that have no program in `language`. */
export function readPrograms(
  articles: readonly ArticleDirectory[],
  language: LanguageId,
): Program[] {
  return articles.flatMap(article => {
    const file = getProgramFile(article, language);
    return fs.existsSync(file)
      ? {article, language, file, source: fs.readFileSync(file, 'utf8')}
      : [];
  });
}

/**
 * Copies each program into an empty directory under `rootDirectory`. The tools
 * then see the text that was hashed, even if its author saves meanwhile.
 */
export async function withTemporaryCopies<T>(
  programs: readonly Program[],
  callback: (files: string[], rootDirectory: string) => Promise<T>,
): Promise<T> {
  const rootDirectory = fs.realpathSync(
    fs.mkdtempSync(path.join(os.tmpdir(), 'algownik-')),
  );
  try {
    const files = programs.map(({file, source}, index) => {
      const copy = path.join(rootDirectory, String(index), path.basename(file));
      fs.mkdirSync(path.dirname(copy));
      fs.writeFileSync(copy, source);
      return copy;
    });
    return await callback(files, rootDirectory);
  } finally {
    fs.rmSync(rootDirectory, {recursive: true, force: true});
  }
}
