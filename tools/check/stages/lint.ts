import path from 'node:path';
import {ESLint} from 'eslint';
import type {ArticleDirectory} from '@tools/library/articleDirectories';
import {PROJECT_ROOT} from '@tools/library/paths';
import {listLintedFiles} from '../articleFiles';
import type {Finding} from '../stage';

export async function lintArticles(
  articles: ArticleDirectory[],
): Promise<Finding[]> {
  const eslint = new ESLint({
    cwd: PROJECT_ROOT,
    useEslintrc: false,
    overrideConfigFile: path.join(PROJECT_ROOT, '.eslintrc.js'),
  });
  const results = await eslint.lintFiles(articles.flatMap(listLintedFiles));
  return results.flatMap(({filePath, messages}) =>
    messages
      // The notice that a file is ignored has no rule, and is not fatal.
      .filter(({ruleId, fatal}) => ruleId || fatal)
      .map(({line, message, ruleId}) => ({
        file: filePath,
        line,
        message: ruleId ? `${message} (${ruleId})` : message,
      })),
  );
}
