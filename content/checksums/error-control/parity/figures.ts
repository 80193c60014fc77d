import {
  addLegend,
  addTitle,
  drawArray,
  drawFlowchart,
  drawGrid,
  drawLabel,
  formatBits,
  overlay,
  stackVertically,
  type CellTone,
  type Drawing,
} from '@kit';

const MESSAGE = 'SOWA';
const DATA_BIT_COUNT = 7;
const ERROR_ROW = 1;
const ERROR_COLUMN = 4;

function countOnes(bits: number[]): number {
  return bits.filter(bit => bit === 1).length;
}

function computeParity(bits: number[]): number {
  return countOnes(bits) % 2;
}

function getColumns(rows: number[][]): number[][] {
  return rows[0].map((_, column) => rows.map(row => row[column]));
}

function encodeLetter(letter: string): number[] {
  const bits = [...formatBits(letter.charCodeAt(0), DATA_BIT_COUNT)].map(
    Number,
  );
  return [...bits, computeParity(bits)];
}

function flipBits(bits: number[], indexes: number[]): number[] {
  return bits.map((bit, index) => (indexes.includes(index) ? 1 - bit : bit));
}

function drawWord(title: string, errorIndexes: number[]): Drawing {
  const bits = flipBits(encodeLetter(MESSAGE[ERROR_ROW]), errorIndexes);
  const code = parseInt(bits.slice(0, DATA_BIT_COUNT).join(''), 2);
  const isAccepted = computeParity(bits) === 0;
  const word = drawArray(bits, {
    indexes: false,
    cellWidth: 28,
    tones: index =>
      errorIndexes.includes(index)
        ? 'danger'
        : index === DATA_BIT_COUNT && 'accent',
  });
  return overlay(
    word,
    drawLabel(
      `${title}: litera „${String.fromCharCode(code)}”`,
      word.bounds,
      'top',
      {font: 'semibold'},
    ),
    drawLabel(
      `jedynek: ${countOnes(bits)}\n${isAccepted ? 'przyjęte' : 'odrzucone'}`,
      word.getCellBox(DATA_BIT_COUNT),
      'right',
      {gap: 10, align: 'start'},
    ),
  );
}

function drawBlock(): Drawing {
  const words = [...MESSAGE].map(encodeLetter);
  const rows = [...words, getColumns(words).map(computeParity)];
  rows[ERROR_ROW] = flipBits(rows[ERROR_ROW], [ERROR_COLUMN]);
  const oddRow = rows.map(computeParity).indexOf(1);
  const oddColumn = getColumns(rows).map(computeParity).indexOf(1);
  const getTone = (row: number, column: number): CellTone => {
    if (row === oddRow && column === oddColumn) {
      return 'danger';
    }
    return (row === words.length || column === DATA_BIT_COUNT) && 'accent';
  };
  const grid = drawGrid(rows, {
    rowHeaders: true,
    columnHeaders: true,
    cellWidth: 32,
    cellHeight: 32,
    tones: getTone,
    regions: [
      {from: [oddRow, 0], to: [oddRow, DATA_BIT_COUNT], tone: 'warning'},
      {from: [0, oddColumn], to: [words.length, oddColumn], tone: 'warning'},
    ],
  });
  return addLegend(addTitle(grid, 'odebrany blok'), [
    {tone: 'accent', label: 'bity parzystości'},
    {tone: 'danger', label: 'przekłamanie'},
    {tone: 'warning', label: 'nieparzysta liczba jedynek', symbol: 'line'},
  ]);
}

export const flowchart = drawFlowchart([
  {input: 'b, n'},
  'p ← 0',
  {for: 'i', from: 0, to: 'n − 1', do: ['p ← p xor b[i]']},
  {return: 'p'},
]);

export const transmission = addLegend(
  stackVertically(
    [
      drawWord('bez błędu', []),
      drawWord('jeden błąd', [ERROR_COLUMN]),
      drawWord('dwa błędy', [ERROR_COLUMN, ERROR_COLUMN + 1]),
    ],
    {gap: 18, align: 'origin'},
  ),
  [
    {tone: 'accent', label: 'bit parzystości'},
    {tone: 'danger', label: 'przekłamanie'},
  ],
);

export const block = drawBlock();
