import type {
  Article,
  Asset,
  Example,
  Formula,
  Implementation,
} from '@core/content/records';

export interface Glyph {
  /** Relative path commands, starting from the glyph's origin. */
  outline: string;
  bounds: {left: number; top: number; right: number; bottom: number};
}

export interface Placement {
  /** Shared between placements, so that a cache entry serializes it once. */
  glyph: Glyph;
  x: number;
  y: number;
}

export interface CompiledFormula extends Omit<Formula, 'path'> {
  isDisplay: boolean;
  placements: Placement[];
}

/** A display formula that scrolls sideways in the app. */
export interface WideFormula {
  /** In article.md. */
  line: number;
  widthEm: number;
}

export interface OutputFile {
  /** Relative to the output directory, with forward slashes. */
  path: string;
  contents: Buffer;
}

export interface CompiledArticle extends Article {
  bodyText: string;
  assets: Asset[];
  formulas: CompiledFormula[];
  implementations: Implementation[];
  example: Example | null;
  files: OutputFile[];
  wideFormulas: WideFormula[];
}
