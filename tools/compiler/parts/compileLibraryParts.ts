import os from 'node:os';
import path from 'node:path';
import workerpool from 'workerpool';
import type {ArticleDirectory} from '@tools/library/articleDirectories';
import {PROJECT_ROOT} from '@tools/library/paths';
import {compileParts, readCachedParts} from './compileParts';
import type {ArticleParts} from './partTypes';

/** A worker loads MathJax and the kit again, which fewer articles do not repay. */
export const MIN_ARTICLES_PER_WORKER = 8;
const MAX_WORKER_COUNT = 8;

export type ProgressListener = (
  compiledCount: number,
  staleCount: number,
) => void;
type ResultListener = (article: ArticleDirectory, parts: ArticleParts) => void;

async function compileInWorkers(
  articles: ArticleDirectory[],
  cacheDirectory: string,
  workerCount: number,
  onResult: ResultListener,
): Promise<void> {
  const pool = workerpool.pool(path.join(__dirname, 'worker.ts'), {
    workerType: 'process',
    maxWorkers: workerCount,
    forkOpts: {
      cwd: PROJECT_ROOT,
      execArgv: ['--import', 'tsx'],
      serialization: 'advanced',
    },
  });
  try {
    await Promise.all(
      articles.map(async article =>
        onResult(
          article,
          await pool.exec('compileParts', [article, cacheDirectory]),
        ),
      ),
    );
  } finally {
    await pool.terminate();
  }
}

/** Returns the parts of each of `articles`, in the same order. */
export async function compileLibraryParts(
  articles: ArticleDirectory[],
  cacheDirectory: string,
  onProgress?: ProgressListener,
): Promise<ArticleParts[]> {
  const results: ArticleParts[] = [];
  const staleArticles: ArticleDirectory[] = [];
  articles.forEach((article, index) => {
    const parts = readCachedParts(article, cacheDirectory);
    if (parts) {
      results[index] = parts;
    } else {
      staleArticles.push(article);
    }
  });

  let compiledCount = 0;
  const storeResult: ResultListener = (article, parts) => {
    results[articles.indexOf(article)] = parts;
    compiledCount++;
    onProgress?.(compiledCount, staleArticles.length);
  };
  const workerCount = Math.min(
    Math.floor(staleArticles.length / MIN_ARTICLES_PER_WORKER),
    os.availableParallelism(),
    MAX_WORKER_COUNT,
  );
  if (workerCount > 1) {
    await compileInWorkers(
      staleArticles,
      cacheDirectory,
      workerCount,
      storeResult,
    );
  } else {
    for (const article of staleArticles) {
      storeResult(article, await compileParts(article, cacheDirectory));
    }
  }
  return results;
}
