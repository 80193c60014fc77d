import {MIN_TEXT_SIZE, measureWidestText, type FontName} from '../core';

const PREFERRED_TEXT_SIZE = 13;
const MIN_PADDING = 4;
const MAX_PADDING = 12;

export interface TableColumn {
  header: string;
  texts: readonly string[];
  font?: FontName;
}

export interface ColumnLayout {
  /** The width of each column's text, without the padding. */
  textWidths: number[];
  padding: number;
  textSize: number;
}

function getSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

function measureColumn(
  {header, texts, font = 'semibold'}: TableColumn,
  size: number,
  separator: RegExp,
): number {
  return Math.ceil(
    Math.max(
      measureWidestText(header.split(separator), {size, font: 'semibold'}),
      measureWidestText(
        texts.flatMap(text => text.split(separator)),
        {size, font},
      ),
    ),
  );
}

/** Fits `maxWidth` by reducing the padding, then wrapping, then shrinking the text. */
export function layOutColumns(
  columns: readonly TableColumn[],
  maxWidth: number,
  textSize = PREFERRED_TEXT_SIZE,
): ColumnLayout {
  const lineWidths = columns.map(column =>
    measureColumn(column, textSize, /\n/),
  );
  const padding = Math.min(
    MAX_PADDING,
    (maxWidth - getSum(lineWidths)) / (2 * columns.length),
  );
  if (padding >= MIN_PADDING) {
    return {textWidths: lineWidths, padding, textSize};
  }
  const wordWidths = columns.map(column =>
    measureColumn(column, textSize, /[ \n]/),
  );
  const spareWidth =
    maxWidth - 2 * MIN_PADDING * columns.length - getSum(wordWidths);
  if (spareWidth < 0) {
    return textSize > MIN_TEXT_SIZE
      ? layOutColumns(columns, maxWidth, textSize - 1)
      : {textWidths: wordWidths, padding: MIN_PADDING, textSize};
  }
  // Columns that lack the least are served first, so that short entries stay on one line.
  const textWidths = [...wordWidths];
  const shortfalls = lineWidths
    .map((width, index) => ({index, width: width - wordWidths[index]}))
    .sort((first, second) => first.width - second.width);
  let remainingWidth = spareWidth;
  shortfalls.forEach(({index, width}, rank) => {
    const share = Math.min(width, remainingWidth / (columns.length - rank));
    textWidths[index] += share;
    remainingWidth -= share;
  });
  return {textWidths, padding: MIN_PADDING, textSize};
}
