import {formatLines} from '@cases';
import {drawStack, translate, type CellTone, type Drawing} from '@kit';
import {
  InputError,
  defineExample,
  defineIntegerField,
  defineOperationsField,
  type Steps,
} from '@player';
import {
  SAMPLE_OPERATIONS,
  runOperations,
  type Operation,
  type State,
} from './algorithm';

const MAX_SIZE = 8;
const LINES: Record<State['action'], number[]> = {
  start: [],
  grow: [2],
  write: [3],
  push: [4],
  rejectPop: [6],
  pop: [7, 8],
  rejectTop: [10],
  top: [11],
};

function describeState({action, cells, size}: State): string {
  switch (action) {
    case 'start':
      return `Stos jest pusty: n = 0, a tablica ma ${cells.length} wolne komórki.`;
    case 'grow':
      return `Tablica jest pełna, więc podwajamy jej długość do ${cells.length}.`;
    case 'write':
      return `Zapisujemy ${cells[size]} w pierwszej wolnej komórce, a[${size}].`;
    case 'push':
      return `Zwiększamy n do ${size}. Na szczycie leży ${cells[size - 1]}.`;
    case 'pop':
      return `Zmniejszamy n do ${size} i zwracamy ${cells[size]}. Ta liczba zostaje w tablicy, ale już poza stosem.`;
    case 'top':
      return `Szczyt to a[${size - 1}] = ${cells[size - 1]}. Stos się nie zmienia.`;
    case 'rejectPop':
      return 'Licznik n wynosi 0, więc nie ma czego zdjąć.';
    case 'rejectTop':
      return 'Licznik n wynosi 0, a pusty stos nie ma szczytu.';
  }
}

function getCellTone({action, size}: State, index: number): CellTone {
  if (index === size && (action === 'write' || action === 'pop')) {
    return 'warning';
  }
  if (index >= size) {
    return {tone: 'muted', dashed: true};
  }
  return index === size - 1 && 'primary';
}

function drawState(state: State): Drawing {
  const {cells, size} = state;
  const stack = drawStack(cells, {
    cellWidth: 72,
    cellHeight: 23,
    tones: index => getCellTone(state, index),
    pointers: [
      size > 0 && {index: size - 1, label: 'szczyt'},
      {index: size, label: `n = ${size}`, tone: 'neutral'},
    ],
  });
  // Keeps cell 0 at the same coordinates when the array grows.
  return translate(stack, 0, -stack.getCellBox(0).y);
}

function parseOperation(line: string): Operation {
  const [type, value] = line.split(' ');
  return type === 'pop' || type === 'top'
    ? {type}
    : {type: 'push', value: Number(value)};
}

function getOutputLines({action, cells, size}: State): string[] {
  switch (action) {
    case 'pop':
      return [String(cells[size])];
    case 'top':
      return [String(cells[size - 1])];
    case 'rejectPop':
    case 'rejectTop':
      return ['BRAK'];
    default:
      return [];
  }
}

export default defineExample({
  title: 'Stos',
  fields: {
    history: defineOperationsField({
      parameters: {
        value: defineIntegerField({
          label: 'Liczba',
          default: 5,
          min: 0,
          max: 99,
        }),
      },
      operations: {
        push: {label: 'Włóż', parameters: ['value']},
        pop: {label: 'Zdejmij'},
        top: {label: 'Szczyt'},
      },
      // Without the last two pops, the page opens on a non-empty stack.
      default: SAMPLE_OPERATIONS.slice(0, -2),
    }),
  },
  pseudocode: [
    'funkcja włóż(x)',
    '  jeżeli a jest pełna to podwój a',
    '  a[n] ← x',
    '  n ← n + 1',
    'funkcja zdejmij()',
    '  jeżeli n = 0 to zwróć brak',
    '  n ← n − 1',
    '  zwróć a[n]',
    'funkcja szczyt()',
    '  jeżeli n = 0 to zwróć brak',
    '  zwróć a[n − 1]',
  ],
  *run({history}): Steps<State> {
    const counters = {Włożenia: 0, Zdjęcia: 0};
    for (const state of runOperations(history)) {
      if (state.cells.length > MAX_SIZE) {
        throw new InputError(
          `Rysunek mieści ${MAX_SIZE} elementów. Zdejmij coś, aby włożyć następny.`,
        );
      }
      if (state.action === 'push') {
        counters.Włożenia++;
      } else if (state.action === 'pop') {
        counters.Zdjęcia++;
      }
      yield {
        state,
        counters,
        line: LINES[state.action],
        message: describeState(state),
      };
    }
  },
  draw: drawState,
  legend: {
    primary: 'szczyt',
    warning: 'wkładany lub zdjęty',
    muted: 'poza stosem',
  },
  programs: {
    // The example has no `size` operation.
    parseInput: text =>
      text.includes('size')
        ? null
        : {history: text.trim().split('\n').slice(1).map(parseOperation)},
    formatOutput: (_, {history}) =>
      formatLines([...runOperations(history)].flatMap(getOutputLines)),
  },
});
