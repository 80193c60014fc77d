import {
  createModuleDiagnostic,
  findLine,
} from '@tools/compiler/sources/articleModules';
import type {CaseSuite} from '@cases';
import type {ArticleDirectory} from '@tools/library/articleDirectories';
import {getCasesFile, loadCaseSuite} from '@tools/verifier/caseSuites';
import {parseBlocks} from '../parseArticle';
import {checkSpelling} from '../spelling/checkSpelling';
import {listMarkdownWords} from '../spelling/markdownWords';
import type {Finding} from '../stage';

const MIN_CASE_COUNT = 5;

export async function checkCases(
  article: ArticleDirectory,
): Promise<Finding[]> {
  const file = getCasesFile(article);
  let suite: CaseSuite;
  try {
    suite = loadCaseSuite(article);
  } catch (error) {
    return [createModuleDiagnostic(file, error)];
  }
  const words = (['input', 'output'] as const).flatMap(field => {
    const line = findLine(file, new RegExp(`export default[^]*?${field}:\\s*`));
    return listMarkdownWords(parseBlocks(suite[field], line), file);
  });
  const findings = await checkSpelling(article, words);
  if (suite.cases.length < MIN_CASE_COUNT) {
    findings.push({
      file,
      message: `Expected at least ${MIN_CASE_COUNT} cases, found ${suite.cases.length}.`,
    });
  }
  return findings;
}
