import path from 'node:path';
import {findArticleDirectories} from '@tools/library/articleDirectories';
import {formatDiagnostic} from '@tools/library/diagnostic';
import {BUILD_DIRECTORY} from '@tools/library/paths';
import {previewModule} from './previewModule';

const PICTURE_DIRECTORY = path.join(BUILD_DIRECTORY, 'pictures');

function reportFailure(failure: unknown): void {
  console.error(failure);
  process.exitCode = 1;
}

function findModuleFiles(target: string): string[] {
  if (target.endsWith('.ts')) {
    return [path.resolve(target)];
  }
  return findArticleDirectories([target]).map(article =>
    path.join(article.path, 'figures.ts'),
  );
}

function printPreview(moduleFile: string): void {
  const {dir, name} = path.parse(moduleFile);
  try {
    const preview = previewModule(
      moduleFile,
      path.join(PICTURE_DIRECTORY, `${path.basename(dir)}-${name}`),
    );
    preview.sheetFiles.forEach(sheetFile => console.log(sheetFile));
    preview.diagnostics.map(formatDiagnostic).forEach(reportFailure);
  } catch (error) {
    reportFailure(error);
  }
}

function main(targets: string[]): void {
  if (targets.length === 0) {
    reportFailure(
      'Usage: npm run figures -- <article id | category | file.ts>...',
    );
    return;
  }
  try {
    targets.flatMap(findModuleFiles).forEach(printPreview);
  } catch (error) {
    reportFailure(error instanceof Error ? error.message : error);
  }
}

main(process.argv.slice(2));
