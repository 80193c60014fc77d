import path from 'node:path';
import type {Drawing} from '@kit';
import {FIGURES_FILE} from '@tools/compiler/sources/articleFiles';
import {
  createModuleDiagnostic,
  findExportLine,
} from '@tools/compiler/sources/articleModules';
import {findDrawingFaults} from '@tools/kit/checks/findDrawingFaults';
import type {ArticleDirectory} from '@tools/library/articleDirectories';
import {checkSpelling, readAllowedWords} from '../spelling/checkSpelling';
import {listWords, type Word} from '../spelling/words';
import type {Finding} from '../stage';

/** Monospaced labels hold code or data. */
function joinLabels({shapes}: Drawing): string {
  return shapes
    .flatMap(shape =>
      shape.type === 'text' && shape.font !== 'mono' ? shape.text : [],
    )
    .join(' ');
}

/** A figure about strings shows the prefixes and suffixes of its sample word. */
function omitSampleSubstrings(
  article: ArticleDirectory,
  words: Word[],
): Word[] {
  const samples = readAllowedWords(article).join(' ');
  return words.filter(({text}) => !samples.includes(text.toLowerCase()));
}

export async function checkFigures(
  article: ArticleDirectory,
): Promise<Finding[]> {
  const file = path.join(article.path, FIGURES_FILE);
  let drawings: Record<string, Drawing | undefined>;
  try {
    drawings = require(file);
  } catch (error) {
    return [createModuleDiagnostic(file, error)];
  }
  const findings: Finding[] = [];
  const words: Word[] = [];
  for (const [name, drawing] of Object.entries(drawings)) {
    // The compiler reports an export that is not a drawing.
    if (drawing?.shapes) {
      const location = {file, line: findExportLine(file, name)};
      for (const fault of findDrawingFaults(drawing)) {
        findings.push({...location, message: `Figure "${name}": ${fault}`});
      }
      words.push(...listWords(joinLabels(drawing), location));
    }
  }
  return [
    ...findings,
    ...(await checkSpelling(article, omitSampleSubstrings(article, words))),
  ];
}
