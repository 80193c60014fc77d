import path from 'node:path';
import {build} from 'esbuild';
import type {CaseSuite} from '@cases';
import type {ArticleDirectory} from '@tools/library/articleDirectories';
import {PROJECT_ROOT} from '@tools/library/paths';
import {hashKey} from './cache';

export function getCasesFile(article: ArticleDirectory): string {
  return path.join(article.path, 'cases.ts');
}

/**
 * Hashes cases.ts with all that it imports. That covers the checkers' helpers,
 * and lets a cached article skip its brute force.
 */
export async function hashCaseSuite(
  article: ArticleDirectory,
): Promise<string> {
  const {outputFiles} = await build({
    entryPoints: [getCasesFile(article)],
    tsconfig: path.join(PROJECT_ROOT, 'tsconfig.json'),
    bundle: true,
    platform: 'node',
    packages: 'external',
    treeShaking: false,
    minify: true,
    write: false,
    logLevel: 'silent',
  });
  return hashKey([outputFiles[0].text]);
}

export function loadCaseSuite(article: ArticleDirectory): CaseSuite {
  const exports: {default?: CaseSuite} = require(getCasesFile(article));
  if (!exports.default?.cases) {
    throw new Error('The default export must be the result of defineCases.');
  }
  return exports.default;
}
