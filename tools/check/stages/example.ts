import fs from 'node:fs';
import path from 'node:path';
import {
  EXAMPLE_FILE,
  listModuleFiles,
} from '@tools/compiler/sources/articleFiles';
import type {ArticleDirectory} from '@tools/library/articleDirectories';
import {checkExample} from '@tools/player/build/checkExample';
import {checkSpelling} from '../spelling/checkSpelling';
import {listStringWords} from '../spelling/stringWords';
import type {Finding} from '../stage';

export async function checkExampleModules(
  article: ArticleDirectory,
): Promise<Finding[]> {
  const words = listModuleFiles(path.join(article.path, EXAMPLE_FILE))
    .filter(file => file.endsWith('.ts'))
    .flatMap(file => listStringWords(fs.readFileSync(file, 'utf8'), file));
  return [
    ...(await checkExample(article)),
    ...(await checkSpelling(article, words)),
  ];
}
