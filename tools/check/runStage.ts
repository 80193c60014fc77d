import path from 'node:path';
import {readCacheEntry, writeCacheEntry} from '@tools/compiler/cache/entries';
import {hashProjectSource, hashValues} from '@tools/compiler/cache/hashes';
import type {ArticleDirectory} from '@tools/library/articleDirectories';
import {isFault, isInArticle, type Finding, type Stage} from './stage';

function readPass(
  passFile: string,
  article: ArticleDirectory,
): Finding[] | undefined {
  return readCacheEntry<Finding[]>(passFile)?.map(finding => ({
    ...finding,
    file: path.join(article.path, finding.file),
  }));
}

function writePass(
  passFile: string,
  article: ArticleDirectory,
  advice: Finding[],
): void {
  writeCacheEntry(
    passFile,
    advice.map(finding => ({
      ...finding,
      file: path.relative(article.path, finding.file),
    })),
  );
}

/**
 * Runs a stage on the articles that have no cached pass. A pass is a file named
 * by the hash of the stage's dependencies, and holds the stage's advice.
 */
export async function runStage(
  {name, run, dependencies}: Stage,
  articles: ArticleDirectory[],
  cacheDirectory: string,
): Promise<Finding[]> {
  if (!dependencies) {
    return run(articles);
  }
  const getPassFile = (article: ArticleDirectory): string => {
    const key = hashValues([
      article.categoryId,
      ...dependencies.projectPaths.map(hashProjectSource),
      ...dependencies.readInputs(article),
    ]);
    return path.join(cacheDirectory, article.id, name, key);
  };

  const cachedAdvice: Finding[] = [];
  const pendingPassFiles = new Map<ArticleDirectory, string>();
  for (const article of articles) {
    const passFile = getPassFile(article);
    const advice = readPass(passFile, article);
    if (advice) {
      cachedAdvice.push(...advice);
    } else {
      pendingPassFiles.set(article, passFile);
    }
  }
  if (pendingPassFiles.size === 0) {
    return cachedAdvice;
  }

  const findings = await run([...pendingPassFiles.keys()]);
  const hasGlobalFinding = findings.some(
    finding => !articles.some(article => isInArticle(finding, article)),
  );
  for (const [article, passFile] of pendingPassFiles) {
    const ownFindings = findings.filter(finding =>
      isInArticle(finding, article),
    );
    // A file saved during the run may not be the one that was checked.
    const isUnchanged = passFile === getPassFile(article);
    if (isUnchanged && !hasGlobalFinding && !ownFindings.some(isFault)) {
      writePass(passFile, article, ownFindings);
    }
  }
  return [...cachedAdvice, ...findings];
}
