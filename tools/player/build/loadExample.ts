import path from 'node:path';
import type {ArticleDirectory} from '@tools/library/articleDirectories';
import type {Example} from '../model/definition';

export function getExampleFile(article: ArticleDirectory): string {
  return path.join(article.path, 'example.ts');
}

export function loadExample(article: ArticleDirectory): Example {
  const example: Example | undefined = require(getExampleFile(article)).default;
  if (example?.kind !== 'stepped' && example?.kind !== 'explorer') {
    throw new Error(
      'The default export must be the result of defineExample or defineExplorer.',
    );
  }
  return example;
}
