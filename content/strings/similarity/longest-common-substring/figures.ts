import {
  addLegend,
  drawArrayRows,
  drawGrid,
  type ArrayRow,
  type CellTone,
} from '@kit';

const FIRST_TEXT = 'katarakta';
const SECOND_TEXT = 'tartak';
const SHIFTS = [1, 2, 4];

/** `lengths[i][j]` is the common suffix length of prefixes of lengths i and j. */
function computeSuffixLengths(a: string, b: string): number[][] {
  const lengths = [new Array<number>(b.length + 1).fill(0)];
  for (const character of a) {
    const previous = lengths[lengths.length - 1];
    lengths.push([
      0,
      ...Array.from(b, (other, j) =>
        other === character ? previous[j] + 1 : 0,
      ),
    ]);
  }
  return lengths;
}

const suffixLengths = computeSuffixLengths(FIRST_TEXT, SECOND_TEXT);
const bestLength = Math.max(...suffixLengths.flat());
const bestRow = suffixLengths.findIndex(row => row.includes(bestLength));
const bestColumn = suffixLengths[bestRow].indexOf(bestLength);

function getCellTone(i: number, j: number): CellTone {
  const isInBestRun =
    i - j === bestRow - bestColumn && i > bestRow - bestLength && i <= bestRow;
  if (isInBestRun) {
    return 'success';
  }
  return i <= FIRST_TEXT.length && suffixLengths[i][j] > 0 ? 'info' : 'muted';
}

function createShiftRow(shift: number): ArrayRow {
  return {
    values: SECOND_TEXT,
    offset: shift,
    tones: index => getCellTone(shift + index + 1, index + 1),
    notes: suffixLengths
      .slice(shift + 1, shift + 1 + SECOND_TEXT.length)
      .map((row, index) => row[index + 1]),
  };
}

export const shifts = drawArrayRows(
  [{values: FIRST_TEXT}, ...SHIFTS.map(createShiftRow)],
  {font: 'mono', rowGap: 8},
);

export const table = addLegend(
  drawGrid(suffixLengths, {
    rowHeaders: ['ε', ...FIRST_TEXT],
    columnHeaders: ['ε', ...SECOND_TEXT],
    cellWidth: 34,
    cellHeight: 30,
    tones: getCellTone,
  }),
  [
    {tone: 'success', label: 'najdłuższa seria'},
    {tone: 'info', label: 'pozostałe serie'},
  ],
);
