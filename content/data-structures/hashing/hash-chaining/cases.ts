import {createRandom, defineCases, formatLines, type TestCase} from '@cases';
import {SAMPLE_OPERATIONS, createOperations, type Operation} from './algorithm';

const SYMBOLS = {insert: '+', remove: '-', find: '?'};

const random = createRandom(53);

/** The standard `Set` is the reference. */
function createCase(name: string, operations: Operation[]): TestCase {
  const keys = new Set<number>();
  const answers: string[] = [];
  for (const {type, key} of operations) {
    if (type === 'insert') {
      keys.add(key);
    } else if (type === 'remove') {
      keys.delete(key);
    } else {
      answers.push(keys.has(key) ? 'TAK' : 'NIE');
    }
  }
  const commands = operations.map(({type, key}) => [SYMBOLS[type], key]);
  return {
    name,
    input: formatLines([commands.length, ...commands]),
    expected: formatLines(answers),
  };
}

const collidingKeys = [0, 5, 10, 15, 20];
const wideKeys = [-1, -5, -(2 ** 31), 2 ** 32, 9e15, -9e15 - 1];

export default defineCases({
  input:
    'Liczba poleceń $q$, a dalej same polecenia: `+ x` (wstaw), `- x` (usuń) lub `? x` (szukaj). Klucz $x$ jest całkowity, może być ujemny i spełnia $|x| < 2^{53}$.',
  output:
    'Dla każdego `?` wiersz `TAK`, jeśli klucz jest w swoim łańcuchu, a w przeciwnym razie `NIE`.',
  cases: [
    createCase('worked example', SAMPLE_OPERATIONS),
    createCase('no commands', []),
    createCase('removal from an empty table', [
      {type: 'remove', key: 0},
      {type: 'find', key: 0},
    ]),
    createCase('a duplicate is stored once', [
      ...createOperations('insert', [7, 7]),
      {type: 'remove', key: 7},
      {type: 'find', key: 7},
    ]),
    createCase('removal of the head, middle and tail of a chain', [
      ...createOperations('insert', collidingKeys),
      ...createOperations('remove', [20, 10, 0]),
      ...createOperations('find', collidingKeys),
    ]),
    createCase('negative and 64-bit keys', [
      ...createOperations('insert', wideKeys),
      ...createOperations('find', [...wideKeys, 0, 1, -9e15]),
    ]),
    createCase(
      'random commands with repeated growth',
      random.array(20_000, () => ({
        type: random.pick(['insert', 'remove', 'find'] as const),
        key: 1_000_003 * random.integer(-3000, 3000),
      })),
    ),
  ],
});
