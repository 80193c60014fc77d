import {formatLines} from '@cases';
import type {Tone} from '@kit';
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
import {drawCache} from './drawing';

const LINES: Record<State['action'], number[]> = {
  start: [],
  miss: [2],
  hit: [2],
  read: [3, 4],
  update: [6, 7],
  evict: [8, 9],
  insert: [10],
};

function describeState({action, entries, key}: State): string {
  switch (action) {
    case 'start':
      return 'Tablica haszująca i lista są puste. Zapisz wartość pod wybranym kluczem.';
    case 'miss':
      return `Chybienie: klucza ${key} nie ma w tablicy. Lista się nie zmienia.`;
    case 'hit':
      return `Trafienie: tablica prowadzi od klucza ${key} prosto do jego węzła.`;
    case 'read':
      return `Klucz ${key} stoi teraz na początku listy. Zwracamy wartość ${entries[0].value}.`;
    case 'update':
      return `Klucz ${key} już mamy. Jego węzeł dostaje wartość ${entries[0].value} i staje na początku listy.`;
    case 'evict':
      return `Brakuje miejsca na klucz ${key}. Usuwamy najdawniej używany klucz ${entries[entries.length - 1].key}.`;
    case 'insert':
      return `Nowy węzeł z kluczem ${key} i wartością ${entries[0].value} trafia do tablicy i na początek listy.`;
  }
}

function getKeyTone(state: State, key: number): Tone {
  const {action, entries} = state;
  if (action === 'evict' && key === entries[entries.length - 1].key) {
    return 'danger';
  }
  return key === state.key ? 'primary' : 'neutral';
}

function parseOperation(line: string): Operation {
  const [type, key, value] = line.split(' ');
  return type === 'get'
    ? {type, key: Number(key)}
    : {type: 'put', key: Number(key), value: Number(value)};
}

function getOutputLines({action, entries}: State): string[] {
  switch (action) {
    case 'miss':
      return ['BRAK'];
    case 'read':
      return [String(entries[0].value)];
    default:
      return [];
  }
}

export default defineExample({
  title: 'Pamięć podręczna LRU',
  fields: {
    capacity: defineIntegerField({
      label: 'Pojemność c',
      default: SAMPLE_CAPACITY,
      min: 1,
      max: 4,
      random: false,
    }),
    history: defineOperationsField({
      parameters: {
        key: defineIntegerField({label: 'Klucz', default: 5, min: 0, max: 9}),
        value: defineIntegerField({
          label: 'Wartość',
          default: 32,
          min: 0,
          max: 99,
        }),
      },
      operations: {
        put: {label: 'Zapisz', parameters: ['key', 'value']},
        get: {label: 'Odczytaj', parameters: ['key']},
      },
      default: SAMPLE_STEPS.flat(),
    }),
  },
  pseudocode: [
    'funkcja odczytaj(k)',
    '  jeżeli k nie ma w T to zwróć brak',
    '  przenieś T[k] na początek listy',
    '  zwróć T[k].wartość',
    'funkcja zapisz(k, x)',
    '  jeżeli k jest w T to',
    '    wpisz x, przenieś T[k], zwróć',
    '  jeżeli T ma c kluczy to',
    '    usuń ostatni węzeł z listy i z T',
    '  T[k] ← nowy pierwszy węzeł (k, x)',
  ],
  *run({capacity, history}): Steps<State> {
    const counters = {Trafienia: 0, Chybienia: 0, Usunięte: 0};
    for (const state of runOperations(capacity, history)) {
      if (state.action === 'hit') {
        counters.Trafienia++;
      } else if (state.action === 'miss') {
        counters.Chybienia++;
      } else if (state.action === 'evict') {
        counters.Usunięte++;
      }
      yield {
        state,
        counters,
        line: LINES[state.action],
        message: describeState(state),
      };
    }
  },
  draw: (state, {input}) =>
    drawCache(state.entries, input.capacity, key => getKeyTone(state, key)),
  legend: {primary: 'używany klucz', danger: 'usuwany klucz'},
  programs: {
    parseInput(text) {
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
