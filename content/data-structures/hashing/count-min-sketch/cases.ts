import {createRandom, defineCases, formatLines, type TestCase} from '@cases';
import {createHashFunctions} from './algorithm';

const MAX_KEY = 2 ** 31 - 2;

const random = createRandom(2003);

/** The reference has no counter table: it sums exact counts of colliding keys. */
function createRandomCase(
  name: string,
  depth: number,
  width: number,
  keys: number[],
): TestCase {
  const hashFunctions = createHashFunctions(depth, width);
  const entries = keys.map(key => ({
    key,
    count: 0,
    columns: hashFunctions.map(hashKey => hashKey(key)),
  }));
  function sumCounts(column: number, row: number): number {
    return entries
      .filter(({columns}) => columns[row] === column)
      .reduce((sum, {count}) => sum + count, 0);
  }

  const commands: string[] = [];
  const answers: number[] = [];
  while (commands.length < 15 * keys.length) {
    const entry = random.pick(entries);
    if (random.boolean(0.8)) {
      const count = random.integer(0, 1000);
      commands.push(`+ ${entry.key} ${count}`);
      entry.count += count;
    } else {
      commands.push(`? ${entry.key}`);
      answers.push(Math.min(...entry.columns.map(sumCounts)));
    }
  }
  return {
    name,
    input: formatLines([[depth, width, commands.length], ...commands]),
    expected: formatLines(answers),
  };
}

export default defineCases({
  input:
    'Dodatnie wymiary $d$ i $w$ oraz liczba poleceń $q$. Każde zajmuje wiersz: `+ x c` dolicza kluczowi $x$ kolejne $c \\ge 0$ wystąpień, a `? x` pyta o ich sumę. Klucze spełniają $0 \\le x < 2^{31} - 1$, a suma wszystkich $c$ jest mniejsza niż $2^{53}$. Wymiary spełniają $d \\le 100$ oraz $dw \\le 10^6$.',
  output: 'Dla każdego `?` wiersz z najmniejszym z liczników klucza.',
  cases: [
    {
      name: 'worked example',
      input: '3 5 8\n+ 1 8\n+ 2 5\n+ 3 2\n+ 8 1\n+ 7 3\n? 7\n? 2\n? 6\n',
      expected: '3\n7\n3\n',
    },
    {name: 'no commands', input: '2 4 0\n', expected: ''},
    {name: 'query on an empty sketch', input: '4 9 1\n? 0\n', expected: '0\n'},
    {
      name: 'a single counter sums all keys',
      input: '1 1 3\n+ 5 2\n+ 9 4\n? 7\n',
      expected: '6\n',
    },
    {
      name: '64-bit counts',
      input: '3 7 3\n+ 4 3000000000\n+ 4 4000000000000000\n? 4\n',
      expected: '4000003000000000\n',
    },
    createRandomCase('smallest and largest keys', 2, 3, [
      0,
      1,
      ...random.array(10, index => MAX_KEY - index),
    ]),
    createRandomCase(
      '800 keys in 272 columns',
      5,
      272,
      random.integers(800, 0, MAX_KEY),
    ),
  ],
});
