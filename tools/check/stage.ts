import path from 'node:path';
import {getErrorMessage} from '@tools/compiler/errors';
import type {ArticleDirectory} from '@tools/library/articleDirectories';
import type {Diagnostic} from '@tools/library/diagnostic';

export interface Finding extends Diagnostic {
  /** Advice is printed, and does not fail the check. */
  isAdvice?: boolean;
}

export type BatchCheck = (articles: ArticleDirectory[]) => Promise<Finding[]>;

export type ArticleCheck = (
  article: ArticleDirectory,
) => Finding[] | Promise<Finding[]>;

/** Everything that can change a stage's result. */
export interface StageDependencies {
  /** Files and directories, relative to the project's root. */
  projectPaths: readonly string[];
  readInputs: (article: ArticleDirectory) => string[];
}

export interface Stage {
  name: string;
  run: BatchCheck;
  /** Without it, the stage's passes are not cached. */
  dependencies?: StageDependencies;
}

export function isFault(finding: Finding): boolean {
  return !finding.isAdvice;
}

export function isInArticle(
  {file}: Finding,
  article: ArticleDirectory,
): boolean {
  return `${file}${path.sep}`.startsWith(`${article.path}${path.sep}`);
}

/** An exception becomes a finding, so one article cannot hide the others. */
export function checkEachArticle(check: ArticleCheck): BatchCheck {
  return async articles => {
    const findings: Finding[] = [];
    for (const article of articles) {
      try {
        findings.push(...(await check(article)));
      } catch (error) {
        findings.push({file: article.path, message: getErrorMessage(error)});
      }
    }
    return findings;
  };
}
