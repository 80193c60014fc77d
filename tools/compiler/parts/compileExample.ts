import path from 'node:path';
import type {ArticleDirectory} from '@tools/library/articleDirectories';
import {buildExamplePage} from '@tools/player/build/buildExamplePage';
import {EXAMPLE_FILE, hasArticleFile} from '../sources/articleFiles';
import {
  createModuleDiagnostic,
  unloadArticleModule,
} from '../sources/articleModules';
import type {CompiledExample, PartResult} from './partTypes';

export async function compileExample(
  article: ArticleDirectory,
): Promise<PartResult<CompiledExample | null>> {
  if (!hasArticleFile(article, EXAMPLE_FILE)) {
    return {value: null, diagnostics: []};
  }
  const file = path.join(article.path, EXAMPLE_FILE);
  unloadArticleModule(file);
  try {
    const {html, title} = await buildExamplePage(article);
    const htmlPath = `examples/${article.id}/index.html`;
    return {
      value: {
        record: {id: article.id, articleId: article.id, htmlPath, title},
        file: {path: htmlPath, contents: Buffer.from(html)},
      },
      diagnostics: [],
    };
  } catch (error) {
    return {value: null, diagnostics: [createModuleDiagnostic(file, error)]};
  }
}
