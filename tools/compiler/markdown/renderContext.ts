import type {CompiledFormula, WideFormula} from '../compiledArticle';
import {getErrorMessage} from '../errors';

const MAX_QUOTED_TEX_LENGTH = 60;

export interface Fragment {
  html: string;
  /** The plain text, for search. */
  text: string;
}

export interface Fault {
  line: number;
  message: string;
}

export interface ArticleLink {
  line: number;
  articleId: string;
}

export interface FigureReference {
  line: number;
  name: string;
  caption: string;
}

/** Collects what the Markdown of one file refers to, and what is wrong in it. */
export interface RenderContext {
  formulas: CompiledFormula[];
  wideFormulas: WideFormula[];
  links: ArticleLink[];
  figures: FigureReference[];
  faults: Fault[];
}

export function createRenderContext(): RenderContext {
  return {formulas: [], wideFormulas: [], links: [], figures: [], faults: []};
}

export function createTexFault(
  tex: string,
  line: number,
  error: unknown,
): Fault {
  const source = tex.trim().replace(/\s+/g, ' ');
  const excerpt =
    source.length > MAX_QUOTED_TEX_LENGTH
      ? `${source.slice(0, MAX_QUOTED_TEX_LENGTH)}…`
      : source;
  return {line, message: `Formula "${excerpt}": ${getErrorMessage(error)}`};
}
