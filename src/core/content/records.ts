import type {LanguageId} from './languages';

export interface Category {
  /** `sorting` for a top-level category, `sorting/simple` for a subcategory. */
  id: string;
  parentId: string | null;
  title: string;
  summary: string;
  /** The name of a FontAwesome 6 solid icon. */
  icon: string;
  order: number;
  /** Includes the articles of its subcategories. */
  articleCount: number;
}

export interface ArticleSummary {
  id: string;
  categoryId: string;
  title: string;
  summary: string;
  order: number;
  exampleId: string | null;
}

export interface Cost {
  label: string;
  formulaId: string;
}

export interface ProgramSample {
  input: string;
  output: string;
}

export interface Article extends ArticleSummary {
  bodyHtml: string;
  /** An ISO date, such as 2027-01-09. */
  updatedAt: string;
  /** English names, abbreviations and Polish synonyms. */
  aliases: string[];
  costs: Cost[];
  sample: ProgramSample | null;
}

export type AssetKind = 'image' | 'flowchart' | 'formula' | 'photo';

export interface Asset {
  /** `<article>/<figure name>`. */
  id: string;
  articleId: string;
  kind: AssetKind;
  /** An SVG file, relative to the bundled content directory. */
  path: string;
  caption: string;
  width: number;
  height: number;
}

/** Lengths are in thousandths of an em. */
export interface Formula {
  id: string;
  /** A plain-text reading, for screen readers. */
  text: string;
  width: number;
  /** From the top to the bottom, `depth` included. */
  height: number;
  /** How far the formula extends below the baseline. */
  depth: number;
  /** The whole formula as one SVG path in the view box `0 0 width height`. */
  path: string;
}

export const TOKEN_KINDS = [
  'plain',
  'keyword',
  'type',
  'string',
  'number',
  'comment',
  'name',
] as const;

export type TokenKind = (typeof TOKEN_KINDS)[number];

export interface ImplementationSummary {
  /** `<article>/<language>`. */
  id: string;
  articleId: string;
  language: LanguageId;
  lineCount: number;
}

export interface Implementation extends ImplementationSummary {
  code: string;
  /**
   * One line of runs for each line of `code`. A run is a letter (`a` for
   * TOKEN_KINDS[0], `b` for the next) and its length in UTF-16 units: `b3a1g9`.
   */
  highlights: string;
}

export interface Example {
  /** Equal to `articleId`. */
  id: string;
  articleId: string;
  /** Relative to the bundled content directory. */
  htmlPath: string;
  title: string;
}

export interface ContentMeta {
  version: string;
  articleCount: number;
  assetCount: number;
  formulaCount: number;
  exampleCount: number;
  implementationCount: number;
  totalLines: number;
}

export interface ReadingStage {
  title: string;
  description: string;
  articleIds: string[];
}

export interface ReadingPath {
  id: string;
  title: string;
  summary: string;
  icon: string;
  stages: ReadingStage[];
}
