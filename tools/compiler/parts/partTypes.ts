import type {Asset, Example, Implementation} from '@core/content/records';
import type {Diagnostic} from '@tools/library/diagnostic';
import type {CompiledArticle, OutputFile} from '../compiledArticle';
import type {ArticleLink, FigureReference} from '../markdown/renderContext';

export interface PartResult<Value> {
  /** Incomplete when there are diagnostics. */
  value: Value;
  diagnostics: Diagnostic[];
}

export interface TextPart extends Pick<
  CompiledArticle,
  'bodyHtml' | 'bodyText' | 'sample' | 'formulas' | 'wideFormulas'
> {
  /** Null when the front matter is invalid. */
  header: Pick<
    CompiledArticle,
    'title' | 'summary' | 'order' | 'updatedAt' | 'aliases' | 'costs'
  > | null;
  links: (ArticleLink & {fileName: string})[];
  figureReferences: FigureReference[];
}

export interface CompiledFigure extends Pick<
  Asset,
  'kind' | 'width' | 'height'
> {
  name: string;
  file: OutputFile;
}

export interface CompiledExample {
  record: Example;
  file: OutputFile;
}

/** Each part is cached alone, and does not depend on which articles exist. */
export interface PartValues {
  text: TextPart;
  figures: CompiledFigure[];
  example: CompiledExample | null;
  code: Implementation[];
}

export type PartName = keyof PartValues;
export type ArticleParts = {[Name in PartName]: PartResult<PartValues[Name]>};
