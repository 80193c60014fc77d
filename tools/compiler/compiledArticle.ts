import type {
  Article,
  Asset,
  Example,
  Formula,
  Implementation,
} from '@core/content/records';

/** An outline in relative path commands, and the point that it starts from. */
export interface Placement {
  outline: string;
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
