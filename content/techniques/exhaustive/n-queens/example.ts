import {drawChessboard, type Drawing, type Tone} from '@kit';
import {
  defineExample,
  defineIntegerField,
  defineToggleField,
  formatCount,
  readNumbers,
  type Step,
  type Steps,
} from '@player';
import {
  isAttacked,
  listSafeColumns,
  placeQueens,
  type State,
} from './algorithm';

interface ExampleState extends State {
  solutionCount: number;
}

const LINES: Record<State['action'], number[]> = {
  start: [1],
  place: [8, 9, 10],
  solution: [2, 3],
  remove: [11],
  finish: [],
};

function describeNextRow(queens: number[], size: number): string {
  if (queens.length === size) {
    return 'To już ostatni wiersz.';
  }
  const columns = listSafeColumns(size, queens);
  return columns.length === 0
    ? `Cały wiersz ${queens.length} jest teraz atakowany.`
    : `Bezpieczne kolumny w wierszu ${queens.length}: ${columns.join(', ')}.`;
}

function describeState(state: ExampleState, size: number): string {
  const {action, queens, solutionCount} = state;
  const row = queens.length - 1;
  switch (action) {
    case 'start':
      return `Szachownica ${size} × ${size} jest pusta. Zaczynamy od wiersza 0.`;
    case 'place':
      return `Stawiamy hetmana na polu (${row}, ${queens[row]}). ${describeNextRow(queens, size)}`;
    case 'solution':
      return `Mamy rozwiązanie numer ${solutionCount}. Kolumny hetmanów: ${queens.join(', ')}.`;
    case 'remove':
      return `W tej gałęzi nie ma już czego sprawdzać. Zdejmujemy hetmana z pola (${row}, ${queens[row]}).`;
    case 'finish':
      return solutionCount === 0
        ? `Wszystkie gałęzie okazały się ślepe. Dla n = ${size} nie ma rozwiązania.`
        : `Przeszukiwanie dało ${formatCount(solutionCount, 'rozwiązanie', 'rozwiązania', 'rozwiązań')}. Na szachownicy stoi pierwsze znalezione.`;
  }
}

function getQueenTone({action, queens}: State, row: number): Tone {
  if (action === 'solution' || action === 'finish') {
    return 'success';
  }
  if (row < queens.length - 1) {
    return 'neutral';
  }
  return action === 'remove' ? 'danger' : 'primary';
}

function drawState(state: State, size: number): Drawing {
  const {action, queens} = state;
  const indexes = Array.from({length: size}, (_, index) => index);
  const remainingQueens = action === 'remove' ? queens.slice(0, -1) : queens;
  const isMarked = (row: number, column: number): boolean =>
    row >= remainingQueens.length && isAttacked(remainingQueens, row, column);
  return drawChessboard(size, {
    pieces: queens.map((column, row) => ({
      cell: [row, column],
      piece: 'queen',
      tone: getQueenTone(state, row),
    })),
    values: indexes.map(row =>
      indexes.map(column => (isMarked(row, column) ? '✗' : null)),
    ),
    rowHeaders: true,
    columnHeaders: true,
    cellWidth: Math.min(48, Math.floor(280 / size)),
    cellHeight: Math.min(48, Math.floor(280 / size)),
  });
}

export default defineExample({
  title: 'Ustawianie hetmanów',
  fields: {
    size: defineIntegerField({
      label: 'Liczba hetmanów n',
      default: 4,
      min: 1,
      max: 8,
      random: random => random.integer(4, 7),
    }),
    stopsAtFirst: defineToggleField({
      label: 'Zakończ na pierwszym rozwiązaniu',
      default: false,
    }),
  },
  presets: {
    'Osiem hetmanów': {size: 8, stopsAtFirst: true},
    'Bez nawrotu': {size: 5, stopsAtFirst: true},
    'Brak rozwiązania': {size: 3},
  },
  pseudocode: [
    'funkcja ustaw(r)',
    '  jeżeli r = n to',
    '    zgłoś rozwiązanie h',
    '    zwróć',
    '  dla c = 0, 1, …, n − 1 wykonuj',
    '    s ← r + c, d ← r − c + n − 1',
    '    jeżeli K[c] + S[s] + D[d] = 0 to',
    '      h[r] ← c',
    '      K[c] ← 1, S[s] ← 1, D[d] ← 1',
    '      ustaw(r + 1)',
    '      K[c] ← 0, S[s] ← 0, D[d] ← 0',
  ],
  // The full search for size 8 has 4,206 steps.
  maxSteps: 4500,
  *run({size, stopsAtFirst}): Steps<ExampleState> {
    const solutions: number[][] = [];
    let placementCount = 0;

    function createStep(searchState: State): Step<ExampleState> {
      const state = {...searchState, solutionCount: solutions.length};
      return {
        state,
        line: LINES[state.action],
        counters: {Postawienia: placementCount, Rozwiązania: solutions.length},
        message: describeState(state, size),
      };
    }

    yield createStep({action: 'start', queens: []});
    for (const state of placeQueens(size)) {
      if (state.action === 'place') {
        placementCount++;
      } else if (state.action === 'solution') {
        solutions.push(state.queens);
      }
      yield createStep(state);
      if (stopsAtFirst && state.action === 'solution') {
        return;
      }
    }
    yield createStep({action: 'finish', queens: solutions[0] ?? []});
  },
  draw: (state, stage) => drawState(state, stage.input.size),
  hint: 'Krzyżyki oznaczają atakowane pola w wierszach, które czekają na hetmana.',
  legend: {primary: 'stawiany', danger: 'zdejmowany', success: 'rozwiązanie'},
  programs: {
    parseInput: text => ({size: readNumbers(text)[0]}),
    formatOutput: ({solutionCount, queens}) =>
      `${solutionCount}\n${solutionCount === 0 ? 'BRAK' : queens.join(' ')}`,
  },
});
