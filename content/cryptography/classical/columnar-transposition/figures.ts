import {
  addTitle,
  drawArray,
  drawFlowchart,
  drawGrid,
  drawSteps,
  stackVertically,
  type Drawing,
} from '@kit';

const KEY = [...'SOSNA'];
const PLAINTEXT = [...'SPOTKANIEPRZYMOLO'];
const ROW_COUNT = Math.ceil(PLAINTEXT.length / KEY.length);

const columnOrder = [...KEY.keys()].sort((first, second) =>
  KEY[first].localeCompare(KEY[second]),
);

function readColumn(column: number): string {
  return PLAINTEXT.filter((_, index) => index % KEY.length === column).join('');
}

function hasCharacter(row: number, column: number): boolean {
  return row * KEY.length + column < PLAINTEXT.length;
}

function createRows(visibleColumns: number[]): (string | null)[][] {
  return Array.from({length: ROW_COUNT}, (_, row) =>
    [...KEY.keys()].map(column => {
      if (!hasCharacter(row, column)) {
        return '–';
      }
      return visibleColumns.includes(column) ? readColumn(column)[row] : null;
    }),
  );
}

export const flowchart = drawFlowchart([
  {input: 't, n, h, m'},
  {call: 'p ← kolejność kolumn'},
  'j ← 0',
  {
    for: 's',
    from: 0,
    to: 'm − 1',
    do: [
      'i ← p[s]',
      {while: 'i < n', do: ['c[j] ← t[i]\nj ← j + 1\ni ← i + m']},
    ],
  },
  {output: 'c'},
]);

const segments = columnOrder.map(readColumn);
const ranks = KEY.map((_, column) => `${columnOrder.indexOf(column) + 1}.`);
const headerRows = [KEY, ranks];

export const encryption = stackVertically([
  drawGrid([...headerRows, ...createRows(columnOrder)], {
    font: 'mono',
    cellWidth: 36,
    cellHeight: 28,
    rowHeaders: ['hasło', 'kolejność', 'tekst', '', '', ''],
    columnHeaders: true,
    tones(row, column) {
      if (row < headerRows.length) {
        return 'accent';
      }
      if (!hasCharacter(row - headerRows.length, column)) {
        return 'muted';
      }
      return column === columnOrder[0] && 'primary';
    },
  }),
  addTitle(
    drawArray(segments.join(''), {
      font: 'mono',
      cellHeight: 28,
      indexes: false,
      tones: index => index < segments[0].length && 'primary',
      ranges: segments.map((segment, rank) => {
        const from = segments.slice(0, rank).join('').length;
        return {
          from,
          to: from + segment.length - 1,
          label: `${rank + 1}.`,
          side: 'bottom' as const,
        };
      }),
    }),
    'szyfrogram',
  ),
]);

function drawDecryptionStep(rank: number): Drawing {
  return drawGrid(createRows(columnOrder.slice(0, rank + 1)), {
    font: 'mono',
    cellWidth: 25,
    cellHeight: 22,
    columnHeaders: KEY,
    tones: (row, column) =>
      hasCharacter(row, column)
        ? column === columnOrder[rank] && 'primary'
        : 'muted',
  });
}

export const decryption = drawSteps(
  columnOrder.map((column, rank) => ({
    label: `${segments[rank]} pod ${KEY[column]}`,
    drawing: drawDecryptionStep(rank),
  })),
  {columns: 2},
);
