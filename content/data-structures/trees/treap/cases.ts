import {createRandom, defineCases, formatLines, type TestCase} from '@cases';
import {createPriorityGenerator} from './algorithm';

type Command = [symbol: string, key: number];

const random = createRandom(1989);

/** The preorder of a plain search tree that receives `keys` in this order. */
function listPreorder(keys: number[]): number[] {
  if (keys.length === 0) {
    return [];
  }
  const [root] = keys;
  return [
    root,
    ...listPreorder(keys.filter(key => key < root)),
    ...listPreorder(keys.filter(key => key > root)),
  ];
}

/** The final priorities determine the shape, with no split or merge. */
function createCase(name: string, commands: Command[]): TestCase {
  const generatePriority = createPriorityGenerator();
  const priorities = new Map<number, number>();
  const answers: string[] = [];
  for (const [symbol, key] of commands) {
    if (symbol === '?') {
      answers.push(priorities.has(key) ? 'TAK' : 'NIE');
    } else if (symbol === '-') {
      priorities.delete(key);
    } else if (!priorities.has(key)) {
      priorities.set(key, generatePriority());
    }
  }
  const keysByPriority = [...priorities]
    .sort(([, first], [, second]) => second - first)
    .map(([key]) => key);
  return {
    name,
    input: formatLines([commands.length, ...commands]),
    expected: formatLines([...answers, listPreorder(keysByPriority)]),
  };
}

function createCommands(symbol: string, keys: number[]): Command[] {
  return keys.map(key => [symbol, key]);
}

const ascendingKeys = random.array(2000, index => index);

export default defineCases({
  input:
    'Liczba $q$, a za nią $q$ poleceń. Każde to znak i klucz całkowity: `+ x` oznacza wstawienie, `- x` usunięcie, a `? x` wyszukanie. Klucze spełniają $|x| < 2^{53}$.',
  output:
    'Po każdym wyszukaniu wiersz `TAK` albo `NIE`. Ostatni wiersz podaje klucze drzewca w kolejności preorder; zależy ona od ziarna generatora.',
  cases: [
    createCase('worked example', [
      ...createCommands('+', [10, 20, 30, 40, 50, 60, 70, 35]),
      ['-', 50],
      ...createCommands('?', [50, 35]),
    ]),
    createCase('no commands', []),
    createCase('removal from an empty tree', [
      ['-', 1],
      ['?', 1],
    ]),
    createCase('duplicate insertions consume no priority', [
      ...createCommands('+', [3, 3, 1, 3, 2, 1, 4]),
      ['-', 3],
      ['?', 3],
    ]),
    createCase('negative and 64-bit keys', [
      ...createCommands('+', [2 ** 32, -4e15, -9, 4e15]),
      ...createCommands('?', [0, -9, 9, -4e15]),
    ]),
    createCase('2,000 ascending keys', [
      ...createCommands('+', ascendingKeys),
      ...createCommands('?', [-1, 0, 1999, 2000]),
    ]),
    createCase(
      'random commands',
      random.array<Command>(20_000, () => [
        random.pick(['+', '-', '?']),
        random.integer(-1500, 1500),
      ]),
    ),
  ],
});
