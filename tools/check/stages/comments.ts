import fs from 'node:fs';
import {listProgramFiles} from '@tools/compiler/sources/articleFiles';
import type {ArticleDirectory} from '@tools/library/articleDirectories';
import {checkSpelling} from '../spelling/checkSpelling';
import {listCommentWords} from '../spelling/commentWords';
import type {Finding} from '../stage';

export function checkComments(article: ArticleDirectory): Promise<Finding[]> {
  const words = listProgramFiles(article).flatMap(program =>
    listCommentWords(fs.readFileSync(program.file, 'utf8'), program),
  );
  return checkSpelling(article, words);
}
