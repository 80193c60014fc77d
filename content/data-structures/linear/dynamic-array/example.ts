import {formatLines} from '@cases';
import {drawArrayRows, type CellTone, type Drawing} from '@kit';
import {
  InputError,
  defineExample,
  defineIntegerField,
  defineOperationsField,
  formatCount,
  type Steps,
} from '@player';
import {
  SAMPLE_OPERATIONS,
  runOperations,
  type ArrayEvent,
  type Operation,
  type State,
} from './algorithm';

interface Frame extends State {
  answers: string[];
}

const MAX_SIZE = 16;
const LINES: Record<ArrayEvent['action'], number[]> = {
  start: [],
  reject: [],
  grow: [2],
  shiftRight: [3],
  write: [4],
  remove: [5],
  shiftLeft: [6],
  decrement: [7],
  shrink: [8, 9],
  read: [11],
};

function describeState({event, cells, size}: State): string {
  const elements = formatCount(size, 'element', 'elementy', 'elementów');
  switch (event.action) {
    case 'start':
      return 'Tablica jest pusta, a jej blok ma jedną komórkę.';
    case 'reject':
      return `Tablica ma ${elements}, więc indeks ${event.index} jest poza zakresem.`;
    case 'read':
      return `Odczytujemy a[${event.index}] = ${cells[event.index]} bez przeglądania innych komórek.`;
    case 'write':
      return `Zapisujemy ${cells[event.index]} pod indeksem ${event.index}. Rozmiar rośnie do ${size}.`;
    case 'remove':
      return `Usuwamy a[${event.index}] = ${cells[event.index]}.`;
    case 'shiftLeft':
    case 'shiftRight':
      return `Przesuwamy ${cells[event.to]} z komórki ${event.from} do komórki ${event.to}.`;
    case 'decrement':
      return `Rozmiar maleje do ${size}.`;
    case 'grow':
      return `Blok jest pełny. Kopiujemy ${elements} do nowego, o pojemności ${cells.length}.`;
    case 'shrink':
      return `Zajęta jest najwyżej ćwierć bloku. Kopiujemy ${elements} do mniejszego, o pojemności ${cells.length}.`;
  }
}

function getCellTone({event, cells}: State, index: number): CellTone {
  if (cells[index] === null) {
    return {dashed: true, fill: 'none'};
  }
  switch (event.action) {
    case 'read':
    case 'write':
      return index === event.index && 'primary';
    case 'remove':
      return index === event.index && 'danger';
    case 'shiftLeft':
    case 'shiftRight':
      return index === event.to && 'warning';
    default:
      return 'oldCells' in event && 'warning';
  }
}

function drawState(state: Frame): Drawing {
  const {event, cells, size} = state;
  const block = {
    values: cells,
    indexes: true,
    indexSide: 'top' as const,
    tones: (index: number) => getCellTone(state, index),
  };
  if ('oldCells' in event) {
    const {oldCells} = event;
    return drawArrayRows(
      [
        block,
        {
          values: oldCells,
          tone: 'muted',
          ranges: [
            {
              from: 0,
              to: oldCells.length - 1,
              label: 'stary blok',
              side: 'bottom',
            },
          ],
        },
      ],
      {
        arrows: cells.slice(0, size).map((_, index) => ({
          from: [1, index],
          to: [0, index],
          tone: 'warning',
        })),
      },
    );
  }
  return drawArrayRows([
    {
      ...block,
      arcs: [
        'from' in event && {
          from: event.from,
          to: event.to,
          tone: 'warning',
          side: 'bottom',
        },
      ],
    },
  ]);
}

function parseOperation(line: string): Operation {
  const [type, ...parameters] = line.split(' ');
  const [first, second] = parameters.map(Number);
  if (type === 'get' || type === 'remove') {
    return {type, index: first};
  }
  return type === 'insert'
    ? {type, index: first, value: second}
    : {type: 'append', value: first};
}

export default defineExample({
  title: 'Tablica dynamiczna',
  fields: {
    history: defineOperationsField({
      parameters: {
        value: defineIntegerField({
          label: 'Liczba x',
          default: 8,
          min: 0,
          max: 99,
        }),
        index: defineIntegerField({
          label: 'Indeks i',
          default: 0,
          min: 0,
          max: MAX_SIZE,
          random: random => random.integer(0, 3),
        }),
      },
      operations: {
        append: {label: 'Dopisz', parameters: ['value']},
        insert: {label: 'Wstaw', parameters: ['index', 'value']},
        remove: {label: 'Usuń indeks', parameters: ['index']},
        get: {label: 'Odczytaj', parameters: ['index']},
      },
      default: SAMPLE_OPERATIONS,
    }),
  },
  pseudocode: [
    'funkcja wstaw(i, x)',
    '  jeżeli n = c to przenieś(2 · c)',
    '  przesuń a[i..n − 1] w prawo',
    '  a[i] ← x, n ← n + 1',
    'funkcja usuń(i)',
    '  przesuń a[i + 1..n − 1] w lewo',
    '  n ← n − 1',
    '  jeżeli c > 1 oraz 4 · n ≤ c to',
    '    przenieś(c div 2)',
    'funkcja odczytaj(i)',
    '  zwróć a[i]',
  ],
  *run({history}): Steps<Frame> {
    const answers: string[] = [];
    const counters = {n: 0, c: 1, Kopie: 0, Przesunięcia: 0};
    for (const state of runOperations(history)) {
      const {event, cells, size} = state;
      if (cells.length > MAX_SIZE) {
        throw new InputError(
          `Rysunek mieści ${MAX_SIZE} elementów. Najpierw usuń któryś z nich.`,
        );
      }
      counters.n = size;
      counters.c = cells.length;
      if ('oldCells' in event) {
        counters.Kopie += size;
      } else if ('from' in event) {
        counters.Przesunięcia++;
      } else if (event.action === 'read' || event.action === 'remove') {
        answers.push(String(cells[event.index]));
      } else if (event.action === 'reject') {
        answers.push('BRAK');
      }
      yield {
        state: {...state, answers},
        counters,
        line: LINES[event.action],
        message: describeState(state),
      };
    }
  },
  draw: drawState,
  legend: {primary: 'bieżący', warning: 'przenoszony', danger: 'usuwany'},
  programs: {
    // The example has no `set` operation.
    parseInput: text =>
      text.includes('set')
        ? null
        : {history: text.trim().split('\n').slice(1).map(parseOperation)},
    formatOutput: ({answers, cells, size}) =>
      formatLines([
        ...answers,
        [size, cells.length],
        cells.slice(0, size).join(' '),
      ]),
  },
});
