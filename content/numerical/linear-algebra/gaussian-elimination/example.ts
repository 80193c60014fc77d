import {
  drawArray,
  drawLabel,
  drawMatrix,
  overlay,
  stackVertically,
  type CellTone,
  type Drawing,
} from '@kit';
import {
  InputError,
  defineExample,
  defineMatrixField,
  formatDecimal,
  readNumbers,
  type Steps,
} from '@player';
import {
  EPSILON,
  RECEIPTS,
  computeTolerances,
  substituteBack,
  traceElimination,
  type EliminationStep,
  type Matrix,
} from './algorithm';

const LINES = {
  select: 4,
  skip: 5,
  swap: 6,
  subtract: [8, 9],
  classify: 11,
  substitute: 12,
};

/** An unknown of smaller magnitude is displayed as 0. */
const MIN_DISPLAYED_UNKNOWN = 1e-9;

interface State {
  matrix: Matrix;
  /** Null for an unknown that has not been computed. */
  solution: (number | null)[];
  finishedRowCount: number;
  pivot?: {row: number; column: number};
  currentRow?: number;
  inconsistentRow?: number;
}

/** Replaces each entry within its column's tolerance with 0. */
function clearResiduals(matrix: Matrix, tolerances: number[]): Matrix {
  return matrix.map(row =>
    row.map((value, j) => (Math.abs(value) <= tolerances[j] ? 0 : value)),
  );
}

function formatScientific(value: number, fractionDigitCount: number): string {
  const [mantissa, exponent] = value
    .toExponential(fractionDigitCount)
    .split('e')
    .map(Number);
  return `${formatDecimal(mantissa, fractionDigitCount)}·10^{${formatDecimal(exponent)}}`;
}

/** Rounds `value` to six significant digits, for a message. */
function formatValue(value: number): string {
  if (value !== 0 && Math.abs(value) < 1e-6) {
    return formatScientific(value, 5);
  }
  return formatDecimal(Number(value.toPrecision(6)), 9);
}

/** Rounds `value` to a text that fits one matrix cell. */
function formatCell(value: number): string {
  const magnitude = Math.abs(value);
  if (magnitude === 0) {
    return '0';
  }
  if (magnitude < 1e-3 || magnitude >= 1e5) {
    return formatScientific(value, 0);
  }
  const integerDigitCount = String(Math.trunc(magnitude)).length;
  return formatDecimal(value, Math.max(0, 4 - integerDigitCount));
}

function describeStep(step: EliminationStep): string {
  const {matrix, pivotRow, column, rank} = step;
  switch (step.type) {
    case 'select':
      return `W kolumnie ${column}, od wiersza w_{${rank}} w dół, największy moduł ma liczba ${formatValue(matrix[pivotRow][column])}. To element główny.`;
    case 'skip':
      return `W kolumnie ${column}, od wiersza w_{${rank}} w dół, są same zera. Nie ma elementu głównego, więc ją pomijamy.`;
    case 'swap':
      return `Zamieniamy wiersze w_{${pivotRow}} i w_{${step.row}}, żeby element główny stał nad zerowanymi liczbami.`;
    case 'subtract':
      return Math.abs(step.multiplier) < EPSILON
        ? `Wiersz w_{${step.row}} ma już zero w kolumnie ${column}, więc się nie zmienia.`
        : `Od wiersza w_{${step.row}} odejmujemy w_{${pivotRow}} pomnożony przez ${formatValue(step.multiplier)}. Z równania znika x_{${column}}.`;
  }
}

function getCellTone(state: State, row: number, column: number): CellTone {
  if (row === state.pivot?.row && column === state.pivot.column) {
    return {tone: 'accent', solid: true};
  }
  if (row === state.inconsistentRow) {
    return 'danger';
  }
  if (row === state.currentRow) {
    return 'warning';
  }
  return row < state.finishedRowCount && 'success';
}

function drawState(state: State): Drawing {
  const {matrix, solution} = state;
  const grid = drawMatrix(
    matrix.map(row => row.map(formatCell)),
    {
      dividerBefore: matrix.length,
      cellWidth: 58,
      cellHeight: 34,
      tones: (row, column) => getCellTone(state, row, column),
    },
  );
  const rowLabels = matrix.map((_, row) =>
    drawLabel(`w_{${row}}`, grid.getCellBox(row, 0), 'left', {gap: 8}),
  );
  const unknowns = drawArray(
    solution.map(value => (value === null ? '?' : formatCell(value))),
    {
      cellWidth: 58,
      indexes: solution.map((_, index) => `x_{${index}}`),
      tones: index => solution[index] !== null && 'success',
    },
  );
  return stackVertically([overlay(grid, rowLabels), unknowns], {
    align: 'origin',
  });
}

function* classifySingularSystem(matrix: Matrix, rank: number): Steps<State> {
  const n = matrix.length;
  const state = {
    matrix,
    solution: matrix.map(() => null),
    finishedRowCount: rank,
  };
  const inconsistentRow = matrix.findIndex(
    (row, index) => index >= rank && row[n] !== 0,
  );
  if (inconsistentRow === -1) {
    yield {
      state,
      line: LINES.classify,
      message: `Rząd ${rank} jest mniejszy niż ${n}, a wiersze bez elementu głównego mówią tylko, że 0 = 0. Rozwiązań jest nieskończenie wiele.`,
    };
  } else {
    yield {
      state: {...state, inconsistentRow},
      line: LINES.classify,
      message: `Wiersz w_{${inconsistentRow}} oznacza równanie 0 = ${formatValue(matrix[inconsistentRow][n])}. Układ jest sprzeczny.`,
    };
  }
}

function* traceSubstitution(
  echelonForm: Matrix,
  tolerances: number[],
): Steps<State> {
  const matrix = clearResiduals(echelonForm, tolerances);
  const n = matrix.length;
  const solution = substituteBack(echelonForm).map(value =>
    Math.abs(value) < MIN_DISPLAYED_UNKNOWN ? 0 : value,
  );
  for (let row = n - 1; row >= 0; row--) {
    const coefficient = matrix[row][row];
    const equation = `${formatValue(coefficient)} · x_{${row}} = ${formatValue(coefficient * solution[row])}`;
    const source =
      row === n - 1
        ? 'Ostatni wiersz'
        : `Po wstawieniu znanych wartości wiersz w_{${row}}`;
    yield {
      state: {
        matrix,
        solution: solution.map((value, index) => (index < row ? null : value)),
        finishedRowCount: n,
        pivot: {row, column: row},
        currentRow: row,
      },
      line: LINES.substitute,
      message: `${source} daje ${equation}, więc x_{${row}} = ${formatValue(solution[row])}.`,
    };
  }
  yield {
    state: {matrix, solution, finishedRowCount: n},
    line: LINES.substitute,
    message: `Układ ma dokładnie jedno rozwiązanie: (${solution.map(formatValue).join('; ')}).`,
  };
}

export default defineExample({
  title: 'Eliminacja Gaussa',
  fields: {
    system: defineMatrixField({
      label: 'Macierz rozszerzona',
      hint: 'Do 4 równań, każde w osobnej linii: współczynniki i wyraz wolny, od −999 do 999.',
      default: RECEIPTS,
      min: -999,
      max: 999,
      real: true,
      maxRows: 4,
      minColumns: 2,
      maxColumns: 5,
      random(random) {
        const solution = random.integers(RECEIPTS.length, -5, 5);
        return solution.map(() => {
          const row = random.integers(solution.length, -5, 5);
          const constant = row.reduce(
            (sum, value, j) => sum + value * solution[j],
            0,
          );
          return [...row, constant];
        });
      },
    }),
  },
  presets: {
    'Zero na przekątnej': {
      system: [
        [0, 2, 1, 7],
        [1, 0, 1, 4],
        [2, 2, 0, 6],
      ],
    },
    'Układ sprzeczny': {
      system: [
        [1, 1, 1, 3],
        [2, 4, 2, 8],
        [1, 3, 1, 7],
      ],
    },
    'Układ nieoznaczony': {
      system: [
        [1, 2, 1, 4],
        [2, 4, 4, 10],
        [1, 2, 3, 6],
      ],
    },
    'Cztery równania': {
      system: [
        [2, 1, -1, 3, 13],
        [4, -2, 1, 1, 7],
        [-2, 3, 2, -1, 6],
        [1, 1, 4, 2, 23],
      ],
    },
  },
  pseudocode: [
    't ← progi zera dla kolumn a',
    'r ← 0',
    'dla k = 0, 1, …, n − 1 wykonuj',
    '  p ← i ≥ r o największym |a[i][k]|',
    '  jeżeli |a[p][k]| > t[k] to',
    '    zamień a[r] z a[p]',
    '    dla i = r + 1, …, n − 1 wykonuj',
    '      m ← a[i][k] / a[r][k]',
    '      a[i] ← a[i] − m · a[r]',
    '    r ← r + 1',
    'jeżeli r < n to zbadaj wiersze 0 = c',
    'w przeciwnym razie podstawiaj wstecz',
  ],
  *run({system}): Steps<State> {
    const n = system.length;
    if (system[0].length !== n + 1) {
      throw new InputError(
        `Równań musi być tyle, ile niewiadomych. Liczba równań to ${n}, a niewiadomych ${system[0].length - 1}.`,
        'system',
      );
    }
    const solution = system.map(() => null);
    yield {
      state: {matrix: system, solution, finishedRowCount: 0},
      line: 1,
      message:
        'Każdy wiersz to jedno równanie, a za kreską stoi wyraz wolny. Liczby pokazujemy w zaokrągleniu. Próg zera to 10^{−11} największego modułu w kolumnie.',
      counters: {Zamiany: 0, Odejmowania: 0},
    };
    const {steps, echelonForm, rank} = traceElimination(system);
    const tolerances = computeTolerances(system);
    const counts = {select: 0, skip: 0, swap: 0, subtract: 0};
    for (const step of steps) {
      counts[step.type]++;
      yield {
        state: {
          matrix: clearResiduals(step.matrix, tolerances),
          solution,
          finishedRowCount: step.rank,
          pivot:
            step.type === 'skip'
              ? undefined
              : {row: step.pivotRow, column: step.column},
          currentRow: 'row' in step ? step.row : undefined,
        },
        line: LINES[step.type],
        message: describeStep(step),
        counters: {Zamiany: counts.swap, Odejmowania: counts.subtract},
      };
    }
    if (rank < n) {
      yield* classifySingularSystem(
        clearResiduals(echelonForm, tolerances),
        rank,
      );
    } else {
      yield* traceSubstitution(echelonForm, tolerances);
    }
  },
  draw: drawState,
  legend: {
    accent: 'element główny',
    warning: 'bieżący wiersz',
    success: 'gotowe',
    danger: 'sprzeczność',
  },
  programs: {
    parseInput(text) {
      const [n, ...values] = readNumbers(text);
      return {system: Array.from({length: n}, () => values.splice(0, n + 1))};
    },
    formatOutput({solution, inconsistentRow}) {
      if (solution.includes(null)) {
        return inconsistentRow === undefined ? 'INF' : 'BRAK';
      }
      return solution.map(value => value?.toFixed(6)).join(' ');
    },
  },
});
