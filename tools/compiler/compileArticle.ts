import path from 'node:path';
import type {ArticleDirectory} from '@tools/library/articleDirectories';
import {type ArticleResult, linkArticle} from './linkArticle';
import {COMPILER_CACHE_DIRECTORY, compileParts} from './parts/compileParts';
import {readLibrary} from './sources/library';

/** Returns one article's records and files, or all of its faults. */
export async function compileArticle(
  article: ArticleDirectory,
  {cacheDirectory = COMPILER_CACHE_DIRECTORY}: {cacheDirectory?: string} = {},
): Promise<ArticleResult> {
  const library = readLibrary(path.resolve(article.path, '../../..'));
  return linkArticle(
    article,
    await compileParts(article, cacheDirectory),
    library,
  );
}
