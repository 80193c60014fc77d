import {
  addCaption,
  drawArray,
  drawArrayRows,
  drawArrow,
  drawGrid,
  getAnchorPoint,
  offsetPoint,
  overlay,
  type Drawing,
  type Tone,
} from '@kit';
import {
  SAMPLE_ENTRIES,
  SAMPLE_ROW_COUNT,
  SAMPLE_VECTOR,
  compressRows,
  createDenseMatrix,
} from './algorithm';

const ROW_TONES: Tone[] = ['info', 'primary', 'neutral', 'accent'];
const INDEX_LABEL_HEIGHT = 19;

const rows = createDenseMatrix(
  SAMPLE_ROW_COUNT,
  SAMPLE_VECTOR.length,
  SAMPLE_ENTRIES,
);
const {rowStarts, columns, values} = compressRows(rows);

function findRow(valueIndex: number): number {
  return rowStarts.findIndex(start => start > valueIndex) - 1;
}

function drawCompressedRows(): Drawing {
  const tones = values.map((_, index) => ROW_TONES[findRow(index)]);
  const starts = drawArray(rowStarts, {
    label: 'P',
    indexSide: 'top',
    tones: ROW_TONES,
    origin: {x: 50, y: -100},
  });
  const elements = drawArrayRows([
    {label: 'K', values: columns, indexes: true, tones},
    {
      label: 'W',
      values,
      tones,
      ranges: rows.map((_, row) => ({
        from: rowStarts[row],
        to: rowStarts[row + 1] - 1,
        label: `wiersz ${row}`,
        tone: ROW_TONES[row],
        side: 'bottom',
      })),
    },
  ]);
  const firstCell = elements.getCellBox(0, 0);
  const cellPitch = elements.getCellBox(0, 1).x - firstCell.x;
  const arrows = rowStarts.map((start, row) =>
    drawArrow(
      offsetPoint(getAnchorPoint(starts.getCellBox(row), 'bottom'), 0, 2),
      offsetPoint(
        getAnchorPoint(firstCell, 'top'),
        start * cellPitch,
        -INDEX_LABEL_HEIGHT,
      ),
      {tone: ROW_TONES.at(row), dashed: row === SAMPLE_ROW_COUNT},
    ),
  );
  return overlay(starts, elements, arrows);
}

function drawRowProduct(row: number): Drawing {
  const indexes = [...values.keys()].filter(index => findRow(index) === row);
  const tones = values.map((_, index): Tone =>
    indexes.includes(index) ? 'primary' : 'muted',
  );
  const factors = indexes.map(index => [
    values[index],
    SAMPLE_VECTOR[columns[index]],
  ]);
  const terms = factors.map(pair => pair.join(' · '));
  const sum = factors.reduce((total, [a, b]) => total + a * b, 0);
  return addCaption(
    drawArrayRows(
      [
        {label: 'W', values, indexes: true, tones},
        {label: 'K', values: columns, tones},
        {
          label: 'x',
          values: SAMPLE_VECTOR,
          indexes: true,
          tones: column => (rows[row][column] === 0 ? 'muted' : 'warning'),
        },
      ],
      {
        arrows: indexes.map(index => ({
          from: [1, index],
          to: [2, columns[index]],
          tone: 'primary',
        })),
      },
    ),
    `y[${row}] = ${terms.join(' + ')} = ${sum}`,
    {tone: 'neutral', size: 14},
  );
}

export const denseMatrix = drawGrid(rows, {
  rowHeaders: true,
  columnHeaders: true,
  rowTitle: 'zamówienie',
  columnTitle: 'towar',
  tones: (row, column) => (rows[row][column] === 0 ? 'muted' : ROW_TONES[row]),
});

export const compressedRows = drawCompressedRows();

export const rowProduct = drawRowProduct(1);
