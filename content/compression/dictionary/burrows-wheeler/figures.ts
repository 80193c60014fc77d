import {
  addLegend,
  addTitle,
  drawArrayRows,
  drawGrid,
  stackHorizontally,
  stackVertically,
  type Tone,
} from '@kit';
import {computeNextRows, encodeBwt, visitRows} from './algorithm';

const TEXT = 'barbara';
const GRID_LAYOUT = {
  variant: 'lines',
  cellWidth: 19,
  cellHeight: 25,
  rowHeaders: true,
} as const;
const LETTER_TONES: Record<string, Tone> = {
  a: 'primary',
  b: 'warning',
  r: 'accent',
};

const transform = encodeBwt(TEXT);
const {lastColumn, primaryIndex} = transform;
const lastIndex = TEXT.length - 1;

export const rotations = addLegend(
  stackHorizontally(
    [
      addTitle(drawGrid(transform.rotations, GRID_LAYOUT), 'przesunięcia'),
      addTitle(
        drawGrid(transform.sortedRotations, {
          ...GRID_LAYOUT,
          tones: (_, column) => column === lastIndex && 'success',
          regions: [{from: [primaryIndex, 0], to: [primaryIndex, lastIndex]}],
        }),
        'po posortowaniu',
      ),
    ],
    {gap: 16, align: 'start'},
  ),
  [
    {tone: 'success', label: 'kolumna L'},
    {tone: 'primary', label: `wiersz k = ${primaryIndex}`},
  ],
);

const nextRows = computeNextRows(lastColumn);
const firstColumn = nextRows.map(row => lastColumn[row]);
const visitedRows = [...visitRows(nextRows, primaryIndex)];
const decoded = visitedRows.map(row => lastColumn[row]);

function getLetterTones(letters: Iterable<string>): Tone[] {
  return Array.from(letters, letter => LETTER_TONES[letter]);
}

export const inverse = stackVertically(
  [
    drawArrayRows(
      [
        {
          label: 'F',
          values: firstColumn,
          tones: getLetterTones(firstColumn),
          indexes: true,
        },
        {
          label: 'L',
          values: lastColumn,
          tones: getLetterTones(lastColumn),
          indexes: true,
        },
      ],
      {
        rowGap: 76,
        arrows: nextRows.map((nextRow, row) => ({
          from: [0, row],
          to: [1, nextRow],
          tone: LETTER_TONES[firstColumn[row]],
        })),
      },
    ),
    drawArrayRows(
      [
        {
          label: 'j',
          values: visitedRows,
          ranges: [
            {from: 0, to: lastIndex, label: `skoki od wiersza ${primaryIndex}`},
          ],
        },
        {label: 'L[j]', values: decoded, tones: getLetterTones(decoded)},
      ],
      {rowGap: 4},
    ),
  ],
  {gap: 16, align: 'origin'},
);
