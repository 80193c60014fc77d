import path from 'node:path';
import {LANGUAGE_IDS} from '@core/content/languages';
import {
  ARTICLE_FILE,
  CASES_FILE,
  FIGURES_FILE,
  hasArticleFile,
  listProgramFiles,
} from '@tools/compiler/sources/articleFiles';
import type {ArticleDirectory} from '@tools/library/articleDirectories';
import {getProgramFile} from '@tools/verifier/programs';
import type {Finding} from '../stage';

function listRequiredFiles(article: ArticleDirectory): string[] {
  const needsPrograms =
    hasArticleFile(article, CASES_FILE) || listProgramFiles(article).length > 0;
  const programNames = LANGUAGE_IDS.map(language =>
    path.relative(article.path, getProgramFile(article, language)),
  );
  return [
    ARTICLE_FILE,
    FIGURES_FILE,

    ...(needsPrograms ? [CASES_FILE, ...programNames] : []),
  ];
}

export function checkParts(article: ArticleDirectory): Finding[] {
  const missingNames = listRequiredFiles(article).filter(
    name => !hasArticleFile(article, name),
  );
  return missingNames.length > 0
    ? [
        {
          file: article.path,
          message: `Missing files: ${missingNames.join(', ')}.`,
        },
      ]
    : [];
}
