import fs from 'node:fs';
import {CASES_FILE, hasArticleFile} from '@tools/compiler/sources/articleFiles';
import type {ArticleDirectory} from '@tools/library/articleDirectories';
import {verifyPrograms} from '@tools/verifier/verifyPrograms';
import type {Finding} from '../stage';

/** Leaves missing files to `checkParts`, which lists them on one line. */
export async function checkPrograms(
  articles: ArticleDirectory[],
): Promise<Finding[]> {
  const articlesWithCases = articles.filter(article =>
    hasArticleFile(article, CASES_FILE),
  );
  if (articlesWithCases.length === 0) {
    return [];
  }
  const diagnostics = await verifyPrograms(articlesWithCases);
  return diagnostics.filter(({file}) => fs.existsSync(file));
}
