import {formatLines} from '@cases';
import {MAX_WIDTH, addCaption, drawArray, type Drawing} from '@kit';
import {
  defineExample,
  defineIntegerField,
  defineOperationsField,
  defineTextField,
  formatCount,
  formatDecimal,
  readNumbers,
  type Steps,
} from '@player';
import {
  SAMPLE_BIT_COUNT,
  SAMPLE_HASH_COUNT,
  SAMPLE_OPERATIONS,
  isAnswer,
  runOperations,
  type Operation,
  type State,
} from './algorithm';
import {getBitTone} from './drawing';

const RANDOM_WORDS =
  'zamek lato zima smok tygrys wiosna kawa sowa lampa kaktus burza żółw'.split(
    ' ',
  );

const LINES: Record<State['action'], number[]> = {
  start: [],
  set: [3],
  'already-set': [3],
  read: [6],
  absent: [6, 7],
  present: [8],
};

function describeState(state: State): string {
  const {action, bits, addedWords, word, indexes} = state;
  const seed = indexes.length - 1;
  const prefix = `Funkcja h_{${seed}} wskazuje dla słowa „${word}” bit ${indexes[seed]}.`;
  switch (action) {
    case 'start':
      return `Pusty filtr to ${formatCount(bits.length, 'zero', 'zera', 'zer')}.`;
    case 'set':
      return `${prefix} Ustawiamy go na 1.`;
    case 'already-set':
      return `${prefix} Jest już ustawiony, więc nic się nie zmienia.`;
    case 'read':
      return `${prefix} Jest tam jedynka, co nie wyklucza tego słowa.`;
    case 'absent':
      return `${prefix} Jest tam zero, więc tego słowa na pewno nie dodano.`;
    case 'present':
      return addedWords.includes(word)
        ? `Same jedynki, więc słowo „${word}” być może jest w zbiorze. Rzeczywiście je dodaliśmy.`
        : `Same jedynki, choć słowa „${word}” nie dodaliśmy. To wynik fałszywie dodatni.`;
  }
}

function drawState(state: State): Drawing {
  const array = drawArray(state.bits, {
    columns: 8,
    cellHeight: 26,
    tones: index => getBitTone(state, index),
  });
  return addCaption(array, `dodane: ${state.addedWords.join(', ') || 'nic'}`, {
    tone: 'neutral',
    font: 'mono',
    maxWidth: MAX_WIDTH,
  });
}

function parseOperation(line: string): Operation {
  const [symbol, word] = line.split(' ');
  return {type: symbol === '+' ? 'add' : 'query', word};
}

export default defineExample({
  title: 'Filtr Blooma',
  fields: {
    bitCount: defineIntegerField({
      label: 'Liczba bitów m',
      default: SAMPLE_BIT_COUNT,
      min: 1,
      max: 32,
      random: false,
    }),
    hashCount: defineIntegerField({
      label: 'Liczba funkcji k',
      default: SAMPLE_HASH_COUNT,
      min: 1,
      max: 6,
      random: false,
    }),
    history: defineOperationsField({
      parameters: {
        word: defineTextField({
          label: 'Słowo',
          default: 'smok',
          maxLength: 10,
          alphabet: 'abcdefghijklmnopqrstuvwxyząćęłńóśźż0123456789',
          samples: RANDOM_WORDS,
        }),
      },
      operations: {
        add: {label: 'Dodaj', parameters: ['word']},
        query: {label: 'Sprawdź', parameters: ['word']},
      },
      default: SAMPLE_OPERATIONS,
      maxLength: 24,
    }),
  },
  pseudocode: [
    'funkcja dodaj(x)',
    '  dla i = 0, 1, …, k − 1 wykonuj',
    '    B[h_{i}(x)] ← 1',
    'funkcja sprawdź(x)',
    '  dla i = 0, 1, …, k − 1 wykonuj',
    '    jeżeli B[h_{i}(x)] = 0 to',
    '      zwróć fałsz',
    '  zwróć prawda',
  ],
  *run({bitCount, hashCount, history}): Steps<State> {
    for (const state of runOperations(bitCount, hashCount, history)) {
      const setBitCount = state.bits.filter(bit => bit === 1).length;
      const errorRate = (setBitCount / bitCount) ** hashCount;
      yield {
        state,
        counters: {
          Jedynki: setBitCount,
          'Szansa pomyłki': `${formatDecimal(100 * errorRate, 2)}%`,
        },
        line: LINES[state.action],
        message: describeState(state),
      };
    }
  },
  draw: drawState,
  legend: {
    primary: 'ustawiany bit',
    success: 'odczytana jedynka',
    danger: 'odczytane zero',
  },
  programs: {
    parseInput(text) {
      const [header, ...lines] = text.trim().split('\n');
      const [bitCount, hashCount] = readNumbers(header);
      return {bitCount, hashCount, history: lines.map(parseOperation)};
    },
    formatOutput: (_, {bitCount, hashCount, history}) =>
      formatLines(
        [...runOperations(bitCount, hashCount, history)]
          .filter(isAnswer)
          .map(({action}) => (action === 'present' ? 'TAK' : 'NIE')),
      ),
  },
});
