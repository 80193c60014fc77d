import {formatLines} from '@cases';
import type {Drawing, Tone} from '@kit';
import {
  defineChoiceField,
  defineExample,
  defineIntegerField,
  defineOperationsField,
  formatDecimal,
  type Steps,
} from '@player';
import {
  CAPACITY,
  SAMPLE_OPERATIONS,
  createOperations,
  getStep,
  runOperations,
  type Operation,
  type State,
  type Strategy,
} from './algorithm';
import {drawProbes} from './drawing';

const LINES: Record<State['action'], number[]> = {
  start: [],
  probe: [2, 3],
  found: [4],
  missing: [5],
  exhausted: [6],
  duplicate: [8],
  insert: [9, 10],
  reject: [9, 10],
  remove: [13],
};

const CURRENT_TONES: Partial<Record<State['action'], Tone>> = {
  probe: 'primary',
  missing: 'primary',
  remove: 'primary',
  found: 'success',
  duplicate: 'success',
  insert: 'success',
};

const OPERATION_TYPES: Record<string, Operation['type']> = {
  '+': 'insert',
  '-': 'remove',
  '?': 'find',
};

function describeState(state: State, strategy: Strategy): string {
  const {action, cells, probedIndexes, index = 0} = state;
  const key = state.operation?.key ?? 0;
  const j = probedIndexes.length - 1;
  const offsets = {
    linear: `${j}`,
    quadratic: `${j}^{2}`,
    double: `${j} · ${getStep(key)}`,
  };
  const probe = `Komórka (${key} + ${offsets[strategy]}) mod ${CAPACITY} = ${index}`;
  switch (action) {
    case 'start':
      return `Tablica ma ${CAPACITY} pustych komórek. Tutaj jej nie powiększamy, żeby było widać skutki ciasnoty.`;
    case 'probe':
      return `${probe} zawiera ${cells[index] === 'tombstone' ? 'nagrobek' : cells[index]}. Klucza ${key} szukamy dalej.`;
    case 'found':
      return `${probe} zawiera szukany klucz ${key}.`;
    case 'missing':
      return `${probe} jest pusta, więc klucza ${key} nie ma w tablicy.`;
    case 'exhausted':
      return `Po ${CAPACITY} próbach kończymy: klucza ${key} nie ma w tablicy.`;
    case 'duplicate':
      return `Klucz ${key} już leży w komórce ${index}, więc niczego nie zmieniamy.`;
    case 'insert':
      return `Zapisujemy ${key} w komórce ${index}, pierwszej bez klucza w ciągu prób.`;
    case 'reject':
      return `Każda próba trafiła w zajętą komórkę. Wstawienie klucza ${key} wymagałoby większej tablicy.`;
    case 'remove':
      return `Usuwamy ${key}. W komórce ${index} zostaje nagrobek.`;
  }
}

function drawState({action, cells, probedIndexes, index}: State): Drawing {
  const tones = index === undefined ? {} : {[index]: CURRENT_TONES[action]};
  return drawProbes(cells, probedIndexes, tones);
}

function parseOperation(line: string): Operation {
  const [symbol, key] = line.split(' ');
  return {type: OPERATION_TYPES[symbol], key: Number(key)};
}

export default defineExample({
  title: 'Adresowanie otwarte',
  fields: {
    strategy: defineChoiceField({
      label: 'Próbkowanie',
      default: 'linear',
      options: {linear: 'Liniowe', quadratic: 'Kwadratowe', double: 'Podwójne'},
    }),
    history: defineOperationsField({
      parameters: {
        key: defineIntegerField({label: 'Klucz', default: 65, min: 0, max: 99}),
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
    'Nieosiągalne komórki': {
      strategy: 'quadratic',
      history: createOperations('insert', [11, 22, 33, 44, 55, 66, 77]),
    },
  },
  pseudocode: [
    'funkcja szukaj(x)',
    '  dla j = 0, 1, …, m − 1 wykonuj',
    '    i ← h(x, j)',
    '    jeżeli T[i] = x to zwróć i',
    '    jeżeli T[i] = pusta to zwróć −1',
    '  zwróć −1',
    'funkcja wstaw(x)',
    '  jeżeli szukaj(x) = −1 to',
    '    i ← pierwsze h(x, j) bez klucza',
    '    jeżeli i ≠ brak to T[i] ← x',
    'funkcja usuń(x)',
    '  i ← szukaj(x)',
    '  jeżeli i ≠ −1 to T[i] ← nagrobek',
  ],
  *run({strategy, history}): Steps<State> {
    let probeCount = 0;
    for (const state of runOperations(history, strategy)) {
      if (['probe', 'found', 'missing'].includes(state.action)) {
        probeCount++;
      }
      const usedCount = state.cells.filter(cell => cell !== 'empty').length;
      yield {
        state,
        counters: {
          Próby: probeCount,
          Zapełnienie: formatDecimal(usedCount / CAPACITY, 2),
        },
        line: LINES[state.action],
        message: describeState(state, strategy),
      };
    }
  },
  draw: drawState,
  legend: {
    primary: 'bieżąca komórka',
    warning: 'sprawdzona',
    success: 'z podanym kluczem',
  },
  programs: {
    parseInput: text => ({
      strategy: 'double' as const,
      history: text.trim().split('\n').slice(1).map(parseOperation),
    }),
    formatOutput: (_, {strategy, history}) =>
      formatLines(
        [...runOperations(history, strategy)]
          .filter(
            ({action, operation}) =>
              operation?.type === 'find' && action !== 'probe',
          )
          .map(({action}) => (action === 'found' ? 'TAK' : 'NIE')),
      ),
  },
});
