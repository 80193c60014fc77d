import type {ArticleDirectory} from '@tools/library/articleDirectories';
import {getArticleFile} from '../articleFiles';
import {parseArticle, type ParsedArticle} from '../parseArticle';
import {checkSpelling} from '../spelling/checkSpelling';
import {listMarkdownWords} from '../spelling/markdownWords';
import {listWords, type Word} from '../spelling/words';
import type {Finding} from '../stage';
import {checkLength} from './prose';
import {checkStructure} from './structure';

function listFrontMatterWords(
  {value, getLine}: ParsedArticle['frontMatter'],
  file: string,
): Word[] {
  const textsByKey = {
    title: value?.title,
    summary: value?.summary,
    complexity: Object.keys(value?.complexity ?? {}).join(' '),
  };
  return Object.entries(textsByKey).flatMap(([key, text = '']) =>
    listWords(text, {file, line: getLine([key])}),
  );
}

export async function checkText(article: ArticleDirectory): Promise<Finding[]> {
  const file = getArticleFile(article);
  const {frontMatter, blocks} = parseArticle(article);
  const words = [
    ...listFrontMatterWords(frontMatter, file),
    ...listMarkdownWords(blocks, file),
  ];
  return [
    ...checkStructure(article),
    ...checkLength(article),
    ...(await checkSpelling(article, words)),
  ];
}
