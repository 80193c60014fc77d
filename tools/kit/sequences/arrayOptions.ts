import type {BentArrowOptions, FontName, Point} from '../core';
import type {CellTone, CellValue, IndexTones} from './cells';
import type {IndexLabels} from './labels';
import type {MarkOptions, MarkSide, OptionalList} from './marks';

export interface ArrayRowOptions extends MarkOptions {
  /** Stands left of the row. */
  label?: string;
  /** For the cells that `tones` leaves out. */
  tone?: CellTone;
  tones?: IndexTones;
  indexes?: IndexLabels;
  indexSide?: MarkSide;
  /** Small text under the cells, by index. */
  notes?: Readonly<Record<number, CellValue>>;
  /** Indexes before which a gap splits the row into groups. */
  gapsBefore?: readonly number[];
}

export interface ArrayRow extends ArrayRowOptions {
  /** A string gives one cell a character. */
  values: string | readonly CellValue[];
  /** The column of the row's first cell. */
  offset?: number;
}

export interface ArrayLayoutOptions {
  /** The top left corner of the first cell. */
  origin?: Point;
  cellWidth?: number;
  cellHeight?: number;
  maxWidth?: number;
  /** Wraps after this many cells. Default: only when the cells cannot fit. */
  columns?: number;
  font?: FontName;
}

export type CellAddress = readonly [row: number, column: number];

export interface CellArrow extends BentArrowOptions {
  from: CellAddress;
  to: CellAddress;
}

export interface ArrayRowsOptions extends ArrayLayoutOptions {
  rowGap?: number;
  /** Between cells of different rows, addressed as [row, index]. */
  arrows?: OptionalList<CellArrow>;
}

export type ArrayOptions = ArrayRowOptions & ArrayLayoutOptions;
