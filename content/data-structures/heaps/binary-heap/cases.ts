import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Command = [name: string, ...parameters: number[]];

const random = createRandom(1964);

function sortKeys(keys: number[]): number[] {
  return keys.toSorted((a, b) => a - b);
}

/** A linear scan gives the answers. The last line may be any valid heap. */
function createCase(
  name: string,
  initialKeys: number[],
  commands: Command[],
): TestCase {
  const keys = [...initialKeys];
  const answers: string[] = [];
  for (const [command, key, newKey] of commands) {
    if (command === 'push') {
      keys.push(key);
    } else if (command === 'remove' || command === 'change') {
      const index = keys.indexOf(key);
      if (index < 0) {
        answers.push('BRAK');
      } else if (command === 'remove') {
        keys.splice(index, 1);
      } else {
        keys[index] = newKey;
      }
    } else if (keys.length === 0) {
      answers.push('BRAK');
    } else {
      const minimum = Math.min(...keys);
      answers.push(String(minimum));
      if (command === 'pop') {
        keys.splice(keys.indexOf(minimum), 1);
      }
    }
  }
  return {
    name,
    input: formatLines([
      initialKeys.length,
      initialKeys,
      commands.length,
      ...commands,
    ]),
    check({output}) {
      const lines = output.split('\n');
      const wrongIndex = answers.findIndex((answer, i) => lines[i] !== answer);
      if (wrongIndex >= 0) {
        return `expected ${answers[wrongIndex]} in line ${wrongIndex + 1}`;
      }
      const heap = lines[answers.length]?.match(/\S+/g)?.map(Number) ?? [];
      if (sortKeys(heap).join() !== sortKeys(keys).join()) {
        return 'the last line does not list the remaining keys';
      }
      const childIndex = heap.findIndex(
        (key, i) => i > 0 && key < heap[Math.floor((i - 1) / 2)],
      );
      return childIndex < 0
        ? null
        : `the key at index ${childIndex} is less than its parent`;
    },
  };
}

function createRandomCommand(): Command {
  return random.boolean(0.5)
    ? ['push', random.integer(-1e12, 1e12)]
    : [random.pick(['pop', 'pop', 'pop', 'top'])];
}

/** Keys come from a narrow range, so that the command often finds its key. */
function createRandomUpdate(): Command {
  const [key, newKey] = random.integers(2, -99, 99);
  return random.pick<Command>([
    ['push', key],
    ['remove', key],
    ['change', key, newKey],
    ['top'],
  ]);
}

export default defineCases({
  input:
    'Liczba $n$ oraz $n$ liczb całkowitych, z których powstaje kopiec. Dalej liczba $q$ i $q$ poleceń, po jednym w wierszu: `push x` wstawia $x$, `pop` pobiera minimum, a `top` tylko je odczytuje. Polecenie `remove x` usuwa jedno wystąpienie $x$, a `change x y` zmienia je na $y$. Klucze są całkowite i mają moduły mniejsze niż $2^{53}$.',
  output:
    'Dla każdego `pop` i `top` wiersz z najmniejszym kluczem albo `BRAK`, gdy kopiec jest pusty. Polecenia `remove` i `change` wypisują `BRAK`, jeśli nie znajdą klucza. W ostatnim wierszu końcowa zawartość tablicy.',
  cases: [
    {
      name: 'worked example',
      input: '7\n15 9 12 11 6 8 20\n3\npush 7\npop\npop\n',
      expected: '6\n7\n8 9 12 11 15 20\n',
    },
    {name: 'no keys and no commands', input: '0\n0\n', expected: '\n'},
    {
      name: 'removal from an empty heap',
      input: '1\n0\n4\npop\npop\npush 3\npop\n',
      expected: '0\nBRAK\n3\n\n',
    },
    createCase(
      'top does not remove',
      [],
      [['top'], ['push', -1], ['top'], ['top']],
    ),
    createCase('the last parent has one child', [6, 5, 4, 3, 2, 1], []),
    {
      name: 'remove sifts the last key up',
      input: '6\n1 10 2 11 12 3\n1\nremove 11\n',
      expected: '1 3 2 10 12\n',
    },
    createCase('remove at the last index', [1, 2, 3], [['remove', 3]]),
    createCase('change sifts a leaf up', [1, 2, 3, 4], [['change', 4, 0]]),
    createCase('change sifts the root down', [1, 2, 3, 4], [['change', 1, 9]]),
    createCase(
      'updates of a missing key',
      [],
      [
        ['remove', 0],
        ['change', 0, 1],
      ],
    ),
    createCase(
      'random updates',
      random.integers(200, -99, 99),
      random.array(1500, createRandomUpdate),
    ),
    createCase(
      'duplicates',
      random.integers(60, -2, 2),
      random.array<Command>(45, () => ['pop']),
    ),
    createCase(
      'descending insertions',
      [],
      random.array<Command>(1000, index => ['push', -index]),
    ),
    createCase(
      'random commands with 64-bit keys',
      random.integers(1000, -1e12, 1e12),
      random.array(10_000, createRandomCommand),
    ),
  ],
});
