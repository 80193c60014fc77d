import {
  addTitle,
  drawGrid,
  stackHorizontally,
  type CellTone,
  type Drawing,
} from '@kit';
import {
  defineExample,
  defineMatrixField,
  readNumbers,
  type Steps,
} from '@player';
import {
  SAMPLE_COSTS,
  findCheapestRoute,
  getTotal,
  includesCell,
  type Cell,
  type State,
} from './algorithm';

const LINES: Record<State['action'], number[]> = {
  start: [1],
  fill: [3, 4, 5],
  restore: [7, 8],
  finish: [9],
};

const GRID_OPTIONS = {rowHeaders: true, columnHeaders: true, maxWidth: 156};

function formatRoute(route: Cell[]): string {
  return route
    .slice(1)
    .map(([row], index) => (row > route[index][0] ? 'D' : 'P'))
    .join('');
}

function describeFill({totals, cell: [i, j]}: State, cost: number): string {
  const sum = `Po dodaniu kosztu ${cost} mamy d[${i}][${j}] = ${totals[i][j]}.`;
  if (i === 0) {
    return `Tu można dojść tylko z lewej, za ${totals[i][j - 1]}. ${sum}`;
  }
  if (j === 0) {
    return `Tu można dojść tylko z góry, za ${totals[i - 1][j]}. ${sum}`;
  }
  const above = getTotal(totals, [i - 1, j]);
  const left = getTotal(totals, [i, j - 1]);
  return `Z góry dojdziemy za ${above}, z lewej za ${left}, więc bierzemy ${Math.min(above, left)}. ${sum}`;
}

function describeRestore({totals, cell: [i, j], route}: State): string {
  const direction = route[0][0] < i ? 'w górę' : 'w lewo';
  if (i === 0 || j === 0) {
    return `Z pola (${i}, ${j}) można się cofnąć tylko ${direction}.`;
  }
  return `Nad polem (${i}, ${j}) jest ${totals[i - 1][j]}, a po lewej ${totals[i][j - 1]}. Cofamy się ${direction}.`;
}

function describeState(state: State, costs: number[][]): string {
  const {action, totals, cell, route} = state;
  const total = getTotal(totals, cell);
  switch (action) {
    case 'start':
      return `Na starcie płacimy tylko za pierwsze pole: d[0][0] = ${total}.`;
    case 'fill':
      return describeFill(state, costs[cell[0]][cell[1]]);
    case 'restore':
      return describeRestore(state);
    case 'finish':
      return route.length === 1
        ? `Start jest zarazem metą, więc cały koszt to ${total}.`
        : `Najtańsza trasa to ${formatRoute(route)} (D – w dół, P – w prawo). Kosztuje ${total}.`;
  }
}

function drawState(state: State, costs: number[][]): Drawing {
  const {totals, cell, route} = state;
  const [i, j] = cell;
  const isFilling = route.length === 0;
  const neighbors: Cell[] = [
    [i - 1, j],
    [i, j - 1],
  ];
  const getTone = (row: number, column: number): CellTone =>
    isFilling
      ? row === i && column === j && 'primary'
      : includesCell(route, [row, column]) && 'success';
  const costGrid = drawGrid(costs, {...GRID_OPTIONS, tones: getTone});
  const totalGrid = drawGrid(totals, {
    ...GRID_OPTIONS,
    tones: (row, column) =>
      isFilling && includesCell(neighbors, [row, column])
        ? 'warning'
        : getTone(row, column),
  });
  return stackHorizontally([
    addTitle(costGrid, 'koszty pól a'),
    addTitle(totalGrid, 'koszty dojścia d'),
  ]);
}

export default defineExample({
  title: 'Najtańsza trasa po planszy',
  fields: {
    costs: defineMatrixField({
      label: 'Koszty pól',
      default: SAMPLE_COSTS,
      min: 0,
      max: 9,
      maxRows: 6,
      maxColumns: 5,
    }),
  },
  presets: {
    'Tani początek': {
      costs: [
        [1, 1, 1, 1],
        [3, 9, 9, 9],
        [2, 2, 2, 1],
      ],
    },
    'Same remisy': {
      costs: [
        [2, 2, 2],
        [2, 2, 2],
        [2, 2, 2],
      ],
    },
  },
  pseudocode: [
    'd[0][0] ← a[0][0]',
    'dla kolejnych pól (i, j) wykonuj',
    '  x ← d[i − 1][j]  // ∞ dla i = 0',
    '  y ← d[i][j − 1]  // ∞ dla j = 0',
    '  d[i][j] ← a[i][j] + min(x, y)',
    'pole ← (n − 1, m − 1)',
    'dopóki pole ≠ (0, 0) wykonuj',
    '  pole ← poprzednik o mniejszym d',
    'zwróć d[n − 1][m − 1] i trasę',
  ],
  *run({costs}): Steps<State> {
    for (const state of findCheapestRoute(costs)) {
      const knownTotals = state.totals.flat().filter(total => total !== null);
      yield {
        state,
        line: LINES[state.action],
        counters: {'Obliczone stany': knownTotals.length},
        message: describeState(state, costs),
      };
    }
  },
  draw: (state, stage) => drawState(state, stage.input.costs),
  legend: {primary: 'bieżące pole', warning: 'poprzednicy', success: 'trasa'},
  programs: {
    parseInput(text) {
      const [rowCount, columnCount, ...numbers] = readNumbers(text);
      return {
        costs: Array.from({length: rowCount}, (_, row) =>
          numbers.slice(row * columnCount, (row + 1) * columnCount),
        ),
      };
    },
    formatOutput: ({totals, cell, route}) =>
      `${getTotal(totals, cell)}\n${formatRoute(route)}`,
  },
});
