import {createRandom, defineCases, formatLines, type TestCase} from '@cases';
import {SAMPLE_OPERATIONS, createOperations, type Operation} from './algorithm';

const random = createRandom(1963);

/** The standard `Set` is the reference. */
function createCase(name: string, operations: Operation[]): TestCase {
  const keys = new Set<number>();
  const commands: string[] = [];
  const answers: string[] = [];
  for (const {type, key} of operations) {
    if (type === 'insert') {
      commands.push(`+ ${key}`);
      keys.add(key);
    } else if (type === 'remove') {
      commands.push(`- ${key}`);
      keys.delete(key);
    } else {
      commands.push(`? ${key}`);
      answers.push(keys.has(key) ? 'TAK' : 'NIE');
    }
  }
  return {
    name,
    input: formatLines([commands.length, ...commands]),
    expected: formatLines(answers),
  };
}

const wideKeys = [0, -1, -10, -11, -(2 ** 31), 2 ** 32, 9e15, -9e15];

export default defineCases({
  input:
    'Najpierw $q$, potem $q$ poleceń z kluczem całkowitym dowolnego znaku: `+ x` wstawia klucz, `- x` go usuwa, a `? x` wyszukuje. Klucze spełniają $|x| < 2^{53}$.',
  output:
    'Po jednym wierszu na wyszukiwanie: `TAK`, gdy któraś próba znalazła klucz, albo `NIE`.',
  cases: [
    createCase('worked example', SAMPLE_OPERATIONS),
    createCase('no commands', []),
    createCase('removal from an empty table', [
      {type: 'remove', key: 0},
      {type: 'find', key: 0},
    ]),
    // Keys congruent modulo 110 share a whole probe sequence in 11 cells.
    createCase('search past tombstones', [
      ...createOperations('insert', [1, 111, 221]),
      ...createOperations('remove', [1, 111]),
      ...createOperations('find', [1, 111, 221, 331]),
    ]),
    createCase('a key past a tombstone is not duplicated', [
      ...createOperations('insert', [1, 111]),
      {type: 'remove', key: 1},
      {type: 'insert', key: 111},
      {type: 'remove', key: 111},
      {type: 'find', key: 111},
    ]),
    createCase('zero, negative and 64-bit keys', [
      ...createOperations('insert', wideKeys),
      ...createOperations('find', [...wideKeys, 1, 11, 2 ** 31]),
    ]),
    createCase(
      'tombstones do not fill the table',
      random.integers(300, -1e9, 1e9).flatMap<Operation>(key => [
        {type: 'insert', key},
        {type: 'remove', key},
        {type: 'find', key},
      ]),
    ),
    createCase(
      'random commands with repeated rebuilds',
      random.array(20_000, () => ({
        type: random.pick(['insert', 'remove', 'find'] as const),
        key: random.integer(-3000, 3000) ** 3,
      })),
    ),
  ],
});
