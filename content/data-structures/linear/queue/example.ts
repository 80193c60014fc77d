import {formatLines} from '@cases';
import {addCaption, type Drawing} from '@kit';
import {
  defineExample,
  defineIntegerField,
  defineOperationsField,
  readNumbers,
  type Steps,
} from '@player';
import {
  SAMPLE_CAPACITY,
  SAMPLE_STEPS,
  runOperations,
  type Operation,
  type State,
} from './algorithm';
import {drawRing} from './drawing';

const LINES: Record<State['action'], number[]> = {
  start: [],
  full: [2],
  locate: [3],
  enqueue: [4],
  empty: [6],
  read: [7],
  dequeue: [8, 9],
};

function describeState({
  action,
  cells,
  head,
  size,
  index,
  value,
}: State): string {
  switch (action) {
    case 'start':
      return `Bufor o pojemności ${cells.length} jest pusty: p = 0 i n = 0.`;
    case 'full':
      return `Bufor jest pełny, bo n = c = ${size}. Nie przyjmujemy liczby ${value}.`;
    case 'locate':
      return `Miejsce dla liczby ${value} to k = (${head} + ${size}) mod ${cells.length} = ${index}.`;
    case 'enqueue':
      return `Zapisujemy ${value} w a[${index}]. Długość kolejki rośnie do ${size}.`;
    case 'empty':
      return 'Kolejka jest pusta, bo n = 0. Nie ma czego pobrać.';
    case 'read':
      return `Najdłużej czeka a[${head}] = ${value}.`;
    case 'dequeue':
      return `Zwracamy ${value}. Początek ${head === 0 ? 'wraca' : 'przechodzi'} do komórki ${head}, a n maleje do ${size}.`;
  }
}

function drawState(state: State): Drawing {
  const {cells, head, size} = state;
  const values = Array.from(
    {length: size},
    (_, i) => cells[(head + i) % cells.length],
  );
  return addCaption(
    drawRing(state),
    `kolejka: ${values.join(', ') || 'pusta'}`,
    {tone: 'neutral', size: 13},
  );
}

function parseOperation(line: string): Operation {
  const [type, value] = line.split(' ');
  return type === 'dequeue' ? {type} : {type: 'enqueue', value: Number(value)};
}

function getOutputLines({action, value}: State): string[] {
  switch (action) {
    case 'full':
      return ['NIE'];
    case 'empty':
      return ['BRAK'];
    case 'dequeue':
      return [String(value)];
    default:
      return [];
  }
}

export default defineExample({
  title: 'Bufor cykliczny',
  fields: {
    capacity: defineIntegerField({
      label: 'Pojemność c',
      default: SAMPLE_CAPACITY,
      min: 2,
      max: 9,
      random: false,
    }),
    history: defineOperationsField({
      parameters: {
        value: defineIntegerField({
          label: 'Liczba',
          default: 6,
          min: 0,
          max: 99,
        }),
      },
      operations: {
        enqueue: {label: 'Dodaj', parameters: ['value']},
        dequeue: {label: 'Pobierz'},
      },
      default: SAMPLE_STEPS.flat(),
    }),
  },
  pseudocode: [
    'funkcja dodaj(x)',
    '  jeżeli n = c to zwróć fałsz',
    '  k ← (p + n) mod c',
    '  a[k] ← x, n ← n + 1, zwróć prawda',
    'funkcja pobierz()',
    '  jeżeli n = 0 to zwróć brak',
    '  x ← a[p]',
    '  p ← (p + 1) mod c, n ← n − 1',
    '  zwróć x',
  ],
  *run({capacity, history}): Steps<State> {
    const counters = {p: 0, n: 0, Odrzucone: 0};
    for (const state of runOperations(capacity, history)) {
      counters.p = state.head;
      counters.n = state.size;
      if (state.action === 'full') {
        counters.Odrzucone++;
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
  centered: true,
  legend: {primary: 'bieżąca komórka', warning: 'w kolejce'},
  programs: {
    parseInput(text) {
      // The example has no `front` or `size` operation.
      if (/front|size/.test(text)) {
        return null;
      }
      const [header, ...lines] = text.trim().split('\n');
      return {
        capacity: readNumbers(header)[0],
        history: lines.map(parseOperation),
      };
    },
    formatOutput: (_, {capacity, history}) =>
      formatLines(
        [...runOperations(capacity, history)].flatMap(getOutputLines),
      ),
  },
});
