import fs from 'node:fs';
import path from 'node:path';
import {LANGUAGE_IDS} from '@core/content/languages';
import {
  ARTICLE_FILE,
  CASES_FILE,
  EXAMPLE_FILE,
  FIGURES_FILE,
  hasArticleFile,
  listProgramFiles,
} from '@tools/compiler/sources/articleFiles';
import type {ArticleDirectory} from '@tools/library/articleDirectories';
import {getProgramFile} from '@tools/verifier/programs';
import {getContentDirectory} from '../articleFiles';
import type {Finding} from '../stage';

interface Plan {
  categoryId: string;
  hasPrograms: boolean;
  hasExample: boolean;
}

/** Returns undefined for an article that planned.tsv does not list. */
function readPlan(article: ArticleDirectory): Plan | undefined {
  const row = fs
    .readFileSync(
      path.join(getContentDirectory(article), 'planned.tsv'),
      'utf8',
    )
    .split(/\r?\n/)
    .find(line => line.startsWith(`${article.id}\t`));
  if (!row) {
    return undefined;
  }
  const [, categoryId, , programs, example] = row.split('\t');
  return {
    categoryId,
    hasPrograms: programs === 'yes',
    hasExample: example === 'yes',
  };
}

function listRequiredFiles(article: ArticleDirectory, plan?: Plan): string[] {
  const needsPrograms =
    plan?.hasPrograms ||
    hasArticleFile(article, CASES_FILE) ||
    listProgramFiles(article).length > 0;
  const programNames = LANGUAGE_IDS.map(language =>
    path.relative(article.path, getProgramFile(article, language)),
  );
  return [
    ARTICLE_FILE,
    FIGURES_FILE,
    ...(plan?.hasExample ? [EXAMPLE_FILE] : []),
    ...(needsPrograms ? [CASES_FILE, ...programNames] : []),
  ];
}

export function checkParts(article: ArticleDirectory): Finding[] {
  const plan = readPlan(article);
  const missingNames = listRequiredFiles(article, plan).filter(
    name => !hasArticleFile(article, name),
  );
  const messages: string[] = [];
  if (plan && plan.categoryId !== article.categoryId) {
    messages.push(`planned.tsv puts this article in ${plan.categoryId}.`);
  }
  if (missingNames.length > 0) {
    messages.push(`Missing files: ${missingNames.join(', ')}.`);
  }
  return messages.map(message => ({file: article.path, message}));
}
