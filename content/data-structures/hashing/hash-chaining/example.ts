import {formatLines} from '@cases';
import {drawBuckets, overlay, translate, type Drawing} from '@kit';
import {
  InputError,
  defineExample,
  defineIntegerField,
  defineOperationsField,
  formatDecimal,
  type Steps,
} from '@player';
import {
  SAMPLE_OPERATIONS,
  createOperations,
  getNextBucketCount,
  runOperations,
  type Operation,
  type State,
} from './algorithm';

const MAX_KEY_COUNT = 11;
const BUCKETS_PER_COLUMN = 6;
const COLUMN_WIDTH = 154;
const COLUMN_PITCH = 170;

const LINES: Record<State['action'], number[]> = {
  start: [],
  hash: [2],
  mismatch: [3, 4],
  found: [4],
  missing: [5],
  duplicate: [7],
  insert: [8],
  overloaded: [9],
  move: [9],
  remove: [11],
};

const OPERATION_TYPES: Record<string, Operation['type']> = {
  '+': 'insert',
  '-': 'remove',
  '?': 'find',
};

function describeState(state: State): string {
  const {action, chains, size, bucket = 0, index = 0} = state;
  const key = formatDecimal(state.key ?? 0);
  const hashEquation = `${key} mod ${chains.length} = ${bucket}`;
  switch (action) {
    case 'start':
      return `Tablica ma ${chains.length} pustych kubełków.`;
    case 'hash':
      return `Obliczamy ${hashEquation}. Klucz ${key} może być tylko w tym kubełku.`;
    case 'mismatch':
      return `W węźle jest ${formatDecimal(chains[bucket][index])}, a nie ${key}. Idziemy dalej.`;
    case 'found':
      return `Znajdujemy klucz ${key} w kubełku ${bucket}.`;
    case 'missing':
      return `Łańcuch ${bucket} ${chains[bucket].length === 0 ? 'jest pusty' : 'się skończył'}, więc klucza ${key} nie ma w tablicy.`;
    case 'duplicate':
      return `Klucza ${key} nie wstawiamy drugi raz.`;
    case 'insert':
      return `Dopisujemy ${key} na początku łańcucha ${bucket}.`;
    case 'remove':
      return `Odłączamy węzeł ${key} od łańcucha ${bucket}.`;
    case 'overloaded':
      return `Kluczy jest ${size}, a kubełków ${chains.length}. Tworzymy tablicę o rozmiarze ${getNextBucketCount(chains.length)}.`;
    case 'move':
      return `Przenosimy klucz ${key} do kubełka ${bucket}, bo ${hashEquation}.`;
  }
}

/** Draws up to `BUCKETS_PER_COLUMN` buckets, starting from `firstBucket`. */
function drawColumn(
  state: State,
  firstBucket: number,
  maxWidth?: number,
): Drawing {
  const chains = state.chains.slice(
    firstBucket,
    firstBucket + BUCKETS_PER_COLUMN,
  );
  const isCurrent = (row: number) => firstBucket + row === state.bucket;
  const nodeTone = state.action === 'mismatch' ? 'warning' : 'success';
  return drawBuckets(chains, {
    maxWidth,
    labels: chains.map((_, row) => firstBucket + row),
    bucketTones: row => isCurrent(row) && 'primary',
    tones: (row, index) => isCurrent(row) && index === state.index && nodeTone,
  });
}

function drawState(state: State): Drawing {
  if (state.chains.length <= BUCKETS_PER_COLUMN) {
    return drawColumn(state, 0);
  }
  const rightColumn = drawColumn(state, BUCKETS_PER_COLUMN, COLUMN_WIDTH);
  return overlay(
    drawColumn(state, 0, COLUMN_WIDTH),
    translate(rightColumn, COLUMN_PITCH, 0),
  );
}

function parseOperation(line: string): Operation {
  const [symbol, key] = line.split(' ');
  return {type: OPERATION_TYPES[symbol], key: Number(key)};
}

function listAnswers(history: Operation[]): string[] {
  // Every operation performs exactly one search.
  const searchResults = [...runOperations(history)].filter(
    ({action}) => action === 'found' || action === 'missing',
  );
  return searchResults
    .filter((_, index) => history[index].type === 'find')
    .map(({action}) => (action === 'found' ? 'TAK' : 'NIE'));
}

export default defineExample({
  title: 'Metoda łańcuchowa',
  fields: {
    history: defineOperationsField({
      parameters: {
        key: defineIntegerField({
          label: 'Klucz',
          default: 20,
          min: -99,
          max: 99,
        }),
      },
      operations: {
        insert: {label: 'Wstaw', parameters: ['key']},
        find: {label: 'Szukaj', parameters: ['key']},
        remove: {label: 'Usuń', parameters: ['key']},
      },
      default: SAMPLE_OPERATIONS,
    }),
  },
  presets: {
    'Same kolizje': {history: createOperations('insert', [3, 8, 13, 18, 23])},
  },
  pseudocode: [
    'funkcja szukaj(x)',
    '  i ← x mod m',
    '  dla każdego y z T[i] wykonuj',
    '    jeżeli y = x to zwróć prawda',
    '  zwróć fałsz',
    'funkcja wstaw(x)',
    '  jeżeli nie szukaj(x) to',
    '    dopisz x na początku T[x mod m]',
    '    jeżeli n > m to przehaszuj()',
    'funkcja usuń(x)',
    '  jeżeli szukaj(x) to odłącz węzeł x',
  ],
  *run({history}): Steps<State> {
    const counters = {n: 0, m: 0, Porównania: 0};
    for (const state of runOperations(history)) {
      if (state.size > MAX_KEY_COUNT) {
        throw new InputError(
          `Rysunek mieści najwyżej ${MAX_KEY_COUNT} kluczy. Usuń któryś z nich.`,
        );
      }
      counters.n = state.size;
      counters.m = state.chains.length;
      if (state.action === 'mismatch' || state.action === 'found') {
        counters.Porównania++;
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
    primary: 'kubełek klucza',
    warning: 'inny klucz',
    success: 'znaleziony lub dopisany',
  },
  programs: {
    parseInput: text => ({
      history: text.trim().split('\n').slice(1).map(parseOperation),
    }),
    formatOutput: (_, {history}) => formatLines(listAnswers(history)),
  },
});
