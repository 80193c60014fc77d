import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import pLimit from 'p-limit';
import type {CaseSuite} from '@cases';
import {LANGUAGE_IDS, type LanguageId} from '@core/content/languages';
import type {ArticleDirectory} from '@tools/library/articleDirectories';
import type {Diagnostic} from '@tools/library/diagnostic';
import {openPassCache, VERIFIER_CACHE_DIRECTORY, type PassCache} from './cache';
import {getCasesFile, hashCaseSuite, loadCaseSuite} from './caseSuites';
import {
  getProgramFile,
  readPrograms,
  withTemporaryCopies,
  type Program,
} from './programs';
import {runCases} from './runCases';
import {openToolchain} from './toolchains/openToolchain';
import type {Toolchain} from './toolchains/toolchain';

export interface VerifyOptions {
  /** By default all ten. */
  languages?: readonly LanguageId[];
  /** For one run of one program, in whole seconds. */
  cpuLimitSeconds?: number;
  /** Where passes are recorded. */
  cacheDirectory?: string;
}

interface Verification {
  toolchains: Map<LanguageId, Toolchain>;
  passCache: PassCache;
  cpuLimitSeconds: number;
  diagnostics: Diagnostic[];
}

interface Job extends Program {
  suite: CaseSuite;
  cacheKey: (string | number)[];
}

const DEFAULT_CPU_LIMIT_SECONDS = 3;

export function hasPrograms(article: ArticleDirectory): boolean {
  return (
    fs.existsSync(getCasesFile(article)) ||
    fs.existsSync(path.join(article.path, 'code'))
  );
}

/** Lists the article's programs that have no cached pass. */
async function listJobs(
  article: ArticleDirectory,
  {toolchains, passCache, cpuLimitSeconds, diagnostics}: Verification,
): Promise<Job[]> {
  const jobs: Job[] = [];
  try {
    const suiteHash = await hashCaseSuite(article);
    for (const [language, {fingerprint}] of toolchains) {
      const [program] = readPrograms([article], language);
      if (!program) {
        const file = getProgramFile(article, language);
        diagnostics.push({file, message: 'The program is missing.'});
        continue;
      }
      const cacheKey = [
        language,
        program.source,
        suiteHash,
        fingerprint,
        cpuLimitSeconds,
      ];
      if (!passCache.has(cacheKey)) {
        jobs.push({...program, suite: loadCaseSuite(article), cacheKey});
      }
    }
  } catch (error) {
    diagnostics.push({file: getCasesFile(article), message: String(error)});
  }
  return jobs;
}

function verifyBatch(
  jobs: Job[],
  toolchain: Toolchain,
  {passCache, cpuLimitSeconds, diagnostics}: Verification,
): Promise<void> {
  return withTemporaryCopies(jobs, async files => {
    const directories = files.map(file => path.dirname(file));
    const compileFailures = await toolchain.compile?.(directories);
    for (const [index, {file, suite, cacheKey}] of jobs.entries()) {
      const directory = directories[index];
      const failure =
        compileFailures?.[index] ??
        (await runCases(toolchain, {suite, directory, cpuLimitSeconds}));
      if (failure === null) {
        passCache.add(cacheKey);
      } else {
        diagnostics.push({file, message: failure});
      }
    }
  });
}

function splitIntoBatches<T>(items: T[], size: number): T[][] {
  return Array.from({length: Math.ceil(items.length / size)}, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

/**
 * Compiles each program and runs it against its article's cases. Gives at most
 * one diagnostic a program, and throws when a toolchain is missing.
 */
export async function verifyPrograms(
  articles: readonly ArticleDirectory[],
  {
    languages = LANGUAGE_IDS,
    cpuLimitSeconds = DEFAULT_CPU_LIMIT_SECONDS,
    cacheDirectory = VERIFIER_CACHE_DIRECTORY,
  }: VerifyOptions = {},
): Promise<Diagnostic[]> {
  const toolchains = new Map<LanguageId, Toolchain>();
  for (const language of languages) {
    toolchains.set(language, await openToolchain(language));
  }
  const verification: Verification = {
    toolchains,
    passCache: openPassCache(cacheDirectory),
    cpuLimitSeconds,
    diagnostics: [],
  };

  const jobs: Job[] = [];
  for (const article of articles.filter(hasPrograms)) {
    jobs.push(...(await listJobs(article, verification)));
  }
  const limit = pLimit(os.availableParallelism());
  await Promise.all(
    [...toolchains].flatMap(([language, toolchain]) =>
      splitIntoBatches(
        jobs.filter(job => job.language === language),
        toolchain.batchSize ?? 1,
      ).map(batch => limit(verifyBatch, batch, toolchain, verification)),
    ),
  );
  return verification.diagnostics.sort((a, b) => a.file.localeCompare(b.file));
}
