export * from './array';
export type * from './arrayOptions';
export * from './bars';
export * from './bits';
export * from './boards';
export {formatCellValue} from './cells';
export type {
  CellStyle,
  CellTone,
  CellValue,
  GridDrawing,
  IndexTones,
  SequenceDrawing,
} from './cells';
export * from './grid';
export type {GridOptions, GridRegion, GridTones} from './gridOptions';
export type {IndexArc, IndexPointer, IndexRange} from './marks';
export * from './matrix';
export * from './table';
export * from './timeline';
export * from './verticalArray';
