import path from 'node:path';
import {type Drawing, renderSvg} from '@kit';
import type {ArticleDirectory} from '@tools/library/articleDirectories';
import type {Diagnostic} from '@tools/library/diagnostic';
import {getErrorMessage} from '../errors';
import {FIGURES_FILE, hasArticleFile} from '../sources/articleFiles';
import {
  createModuleDiagnostic,
  findExportLine,
  loadArticleModule,
} from '../sources/articleModules';
import type {CompiledFigure, PartResult} from './partTypes';

function compileFigure(
  articleId: string,
  name: string,
  drawing: Drawing,
): CompiledFigure {
  if (!Array.isArray(drawing?.shapes)) {
    throw new Error(`Every export of ${FIGURES_FILE} must be a Drawing.`);
  }
  const {svg, width, height, kind} = renderSvg(drawing);
  return {
    name,
    kind,
    width: Math.ceil(width),
    height: Math.ceil(height),
    file: {
      path: `figures/${articleId}/${name}.svg`,
      contents: Buffer.from(svg),
    },
  };
}

export function compileFigures(
  article: ArticleDirectory,
): PartResult<CompiledFigure[]> {
  if (!hasArticleFile(article, FIGURES_FILE)) {
    return {value: [], diagnostics: []};
  }
  const file = path.join(article.path, FIGURES_FILE);
  let drawings: Record<string, Drawing>;
  try {
    drawings = loadArticleModule(file);
  } catch (error) {
    return {value: [], diagnostics: [createModuleDiagnostic(file, error)]};
  }
  const figures: CompiledFigure[] = [];
  const diagnostics: Diagnostic[] = [];
  for (const name of Object.keys(drawings).sort()) {
    try {
      figures.push(compileFigure(article.id, name, drawings[name]));
    } catch (error) {
      diagnostics.push({
        file,
        line: findExportLine(file, name),
        message: `Figure "${name}": ${getErrorMessage(error)}`,
      });
    }
  }
  return {value: figures, diagnostics};
}
