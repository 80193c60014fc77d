import {
  addLegend,
  drawBrace,
  drawGrid,
  overlay,
  uniteBoxes,
  type Tone,
} from '@kit';

interface Round {
  gains: number[];
  chosenIndex: number;
  newElements: number[];
}

const SETS = [
  [0, 1, 2, 3],
  [2, 3, 4, 5, 7],
  [4, 5, 6],
  [7, 8, 9],
  [0, 6, 8],
];
const ELEMENTS = createRange(0, 10);
const SET_LABELS = SETS.map((_, index) => `S_{${index}}`);
const COLUMN_COUNT = 15;
const BLOCK_WIDTHS = [8, 4, 2, 1];
const BLOCK_TONES: Tone[] = ['primary', 'warning', 'accent', 'info'];

function createRange(start: number, length: number): number[] {
  return Array.from({length}, (_, offset) => start + offset);
}

function traceGreedyCover(sets: number[][]): Round[] {
  const uncovered = new Set(sets.flat());
  const trace: Round[] = [];
  while (uncovered.size > 0) {
    const remainders = sets.map(set => set.filter(x => uncovered.has(x)));
    const gains = remainders.map(remainder => remainder.length);
    const chosenIndex = gains.indexOf(Math.max(...gains));
    const newElements = remainders[chosenIndex];
    newElements.forEach(element => uncovered.delete(element));
    trace.push({gains, chosenIndex, newElements});
  }
  return trace;
}

function findRoundIndex(trace: Round[], element: number): number {
  return trace.findIndex(round => round.newElements.includes(element));
}

const rounds = traceGreedyCover(SETS);
const coveringRounds = ELEMENTS.map(x => rounds[findRoundIndex(rounds, x)]);

export const gainTable = addLegend(
  drawGrid(
    rounds.map(round => round.gains),
    {
      rowHeaders: 1,
      rowTitle: 'runda',
      columnHeaders: SET_LABELS,
      cellWidth: 46,
      cellHeight: 34,
      tones: (row, column) =>
        column === rounds[row].chosenIndex
          ? 'success'
          : rounds[row].gains[column] === 0 && 'muted',
    },
  ),
  [{tone: 'success', label: 'zysk wybranego zbioru'}],
);

export const prices = addLegend(
  drawGrid(
    [
      ...SETS.map((set, index) =>
        ELEMENTS.map(element => {
          if (coveringRounds[element].chosenIndex === index) {
            return '●';
          }
          return set.includes(element) ? '○' : null;
        }),
      ),
      coveringRounds.map(({newElements}) =>
        newElements.length === 1 ? '1' : `1/${newElements.length}`,
      ),
    ],
    {
      variant: 'lines',
      rowHeaders: [...SET_LABELS, 'cena'],
      columnHeaders: true,
      columnTitle: 'element',
      tones: (row, column) =>
        row === SETS.length
          ? 'info'
          : coveringRounds[column].chosenIndex === row && 'success',
    },
  ),
  [{tone: 'success', label: 'ten zbiór pokrył element jako pierwszy'}],
);

const rowSets = [0, COLUMN_COUNT].map(x => createRange(x, COLUMN_COUNT));
const blockSets = BLOCK_WIDTHS.map(width => {
  const firstColumn = COLUMN_COUNT + 1 - 2 * width;
  return rowSets.flatMap(row => row.slice(firstColumn, firstColumn + width));
});
const blockRounds = traceGreedyCover([...rowSets, ...blockSets]);
const blockGrid = drawGrid(
  rowSets.map(row => row.map(() => '•')),
  {
    rowHeaders: rowSets.map(row => String(row.length)),
    tones: (row, column) =>
      BLOCK_TONES[findRoundIndex(blockRounds, rowSets[row][column])],
  },
);

export const worstCase = overlay(
  blockGrid,
  blockRounds.map(({newElements}) =>
    drawBrace(
      uniteBoxes(
        newElements.map(x => blockGrid.getCellBox(0, x % COLUMN_COUNT)),
      ),
      'top',
      {label: String(newElements.length)},
    ),
  ),
);
