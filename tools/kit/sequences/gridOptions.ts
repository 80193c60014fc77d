import type {FontName, Point, Tone} from '../core';
import type {CellAddress, CellArrow} from './arrayOptions';
import {resolveCellStyle, type CellStyle, type CellTone} from './cells';
import type {IndexLabels} from './labels';
import type {OptionalList} from './marks';

/** A record with keys such as `'2,3'` (row, column), or a function. */
export type GridTones =
  | Readonly<Record<string, CellTone>>
  | ((row: number, column: number) => CellTone);

/** A frame around the rectangle of cells between two corners. */
export interface GridRegion {
  from: CellAddress;
  to: CellAddress;
  tone?: Tone;
  dashed?: boolean;
}

export interface GridOptions {
  /** Rounded tiles (default), ruled squares, or bare text. */
  variant?: 'tiles' | 'lines' | 'plain';
  tones?: GridTones;
  rowHeaders?: IndexLabels;
  columnHeaders?: IndexLabels;
  rowTitle?: string;
  columnTitle?: string;
  arrows?: OptionalList<CellArrow>;
  path?: readonly CellAddress[];
  pathTone?: Tone;
  regions?: OptionalList<GridRegion>;
  /** Thick borders around blocks of this many rows and columns. */
  blockSize?: readonly [rowCount: number, columnCount: number];
  /** The top left corner of the first cell. */
  origin?: Point;
  cellWidth?: number;
  cellHeight?: number;
  maxWidth?: number;
  font?: FontName;
}

export function getGridTone(
  tones: GridTones | undefined,
  row: number,
  column: number,
): CellTone {
  return typeof tones === 'function'
    ? tones(row, column)
    : tones?.[`${row},${column}`];
}

export function getGridStyle(
  tones: GridTones | undefined,
  row: number,
  column: number,
): CellStyle {
  return resolveCellStyle(getGridTone(tones, row, column));
}
