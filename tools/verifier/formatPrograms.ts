import fs from 'node:fs';
import {LANGUAGE_IDS, type LanguageId} from '@core/content/languages';
import type {ArticleDirectory} from '@tools/library/articleDirectories';
import type {Diagnostic} from '@tools/library/diagnostic';
import {openPassCache, VERIFIER_CACHE_DIRECTORY, type PassCache} from './cache';
import {getFileFingerprint} from './executables';
import {readPrograms, type Program} from './programs';
import {runStyleTools} from './style/runStyleTools';
import {checkSourceRules} from './style/sourceRules';
import {findStyleTools} from './style/styleTools';

export interface FormatOptions {
  /** Rewrites an unformatted program instead of reporting it. */
  write: boolean;
  /** By default all ten. */
  languages?: readonly LanguageId[];
  /** Where passes are recorded. */
  cacheDirectory?: string;
}

function applyFormatting(
  {file, source}: Program,
  formattedSource: string,
  write: boolean,
): Diagnostic[] {
  if (formattedSource === source) {
    return [];
  }
  // An edit saved while the formatter ran must not be overwritten.
  if (write && fs.readFileSync(file, 'utf8') === source) {
    fs.writeFileSync(file, formattedSource);
    return [];
  }
  return [{file, message: 'The program is not formatted. Run with --fix.'}];
}

async function formatLanguage(
  articles: readonly ArticleDirectory[],
  language: LanguageId,
  write: boolean,
  passCache: PassCache,
): Promise<Diagnostic[]> {
  const allPrograms = readPrograms(articles, language);
  if (allPrograms.length === 0) {
    return [];
  }
  const {commands, dependencies} = findStyleTools(language);
  const keyPrefix = [
    'style',
    language,
    ...dependencies.map(getFileFingerprint),
  ];
  const programs = allPrograms.filter(
    ({source}) => !passCache.has([...keyPrefix, source]),
  );
  if (programs.length === 0) {
    return [];
  }
  const results = await runStyleTools(commands, programs);
  return programs.flatMap((program, index) => {
    const {formattedSource, diagnostics} = results[index];
    const faults = [
      ...diagnostics,
      ...checkSourceRules({...program, source: formattedSource}),
    ];
    if (faults.length === 0 && formattedSource === program.source) {
      passCache.add([...keyPrefix, program.source]);
    }
    return [...applyFormatting(program, formattedSource, write), ...faults];
  });
}

/** Formats and lints the programs. Throws when a tool is missing. */
export async function formatPrograms(
  articles: readonly ArticleDirectory[],
  {
    write,
    languages = LANGUAGE_IDS,
    cacheDirectory = VERIFIER_CACHE_DIRECTORY,
  }: FormatOptions,
): Promise<Diagnostic[]> {
  const passCache = openPassCache(cacheDirectory);
  const diagnostics = await Promise.all(
    languages.map(language =>
      formatLanguage(articles, language, write, passCache),
    ),
  );
  return diagnostics.flat();
}
