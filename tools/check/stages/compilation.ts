import {compileArticle} from '@tools/compiler/compileArticle';
import type {ArticleDirectory} from '@tools/library/articleDirectories';
import {getArticleFile} from '../articleFiles';
import type {Finding} from '../stage';

export async function checkCompilation(
  article: ArticleDirectory,
): Promise<Finding[]> {
  const {compiled, diagnostics} = await compileArticle(article);
  if (!compiled) {
    return diagnostics;
  }
  return compiled.wideFormulas.map(({line, widthEm}) => ({
    file: getArticleFile(article),
    line,
    message: `The formula is ${widthEm.toFixed(1)} em wide and scrolls on a phone. Break it with "aligned".`,
    isAdvice: true,
  }));
}
