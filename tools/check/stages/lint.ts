import path from 'node:path';
import {ESLint} from 'eslint';
import type {ArticleDirectory} from '@tools/library/articleDirectories';
import {PROJECT_ROOT} from '@tools/library/paths';
import {listModules} from '../articleFiles';
import type {Finding} from '../stage';

/** The verifier lints code/main.js, with rules of its own. */
export async function lintArticles(
  articles: ArticleDirectory[],
): Promise<Finding[]> {
  const eslint = new ESLint({
    cwd: PROJECT_ROOT,
    useEslintrc: false,
    overrideConfigFile: path.join(PROJECT_ROOT, '.eslintrc.js'),
  });
  const results = await eslint.lintFiles(articles.flatMap(listModules));
  return results.flatMap(({filePath, messages}) =>
    messages.map(({line, message, ruleId}) => ({
      file: filePath,
      line,
      message: ruleId ? `${message} (${ruleId})` : message,
    })),
  );
}
