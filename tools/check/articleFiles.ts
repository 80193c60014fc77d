import path from 'node:path';
import {listFiles, readFileIfPresent} from '@tools/compiler/fileSystem';
import {ARTICLE_FILE} from '@tools/compiler/sources/articleFiles';
import type {ArticleDirectory} from '@tools/library/articleDirectories';

export const FRONT_MATTER = /^\s*---.*?\n---/s;

export function getContentDirectory(article: ArticleDirectory): string {
  return path.resolve(article.path, '../../..');
}

export function getArticleFile(article: ArticleDirectory): string {
  return path.join(article.path, ARTICLE_FILE);
}

/** Returns an empty string when article.md does not exist. */
export function readArticleFile(article: ArticleDirectory): string {
  const contents = readFileIfPresent(getArticleFile(article)) ?? '';
  return contents.toString().replace(/\r\n?/g, '\n');
}

export function listModules(article: ArticleDirectory): string[] {
  return listFiles(article.path).filter(file => file.endsWith('.ts'));
}

export function readRawFrontMatter(article: ArticleDirectory): string {
  return FRONT_MATTER.exec(readArticleFile(article))?.[0] ?? '';
}
