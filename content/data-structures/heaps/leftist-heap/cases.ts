import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Command = [name: string, ...parameters: number[]];

const random = createRandom(1972);

/** Unsorted arrays with a linear scan are the reference. */
function createCase(
  name: string,
  heapCount: number,
  commands: Command[],
): TestCase {
  const heaps = Array.from({length: heapCount}, (): number[] => []);
  const answers: (number | string)[] = [];
  for (const [command, heapIndex, argument, ...newKeys] of commands) {
    const keys = heaps[heapIndex];
    if (command === 'push') {
      keys.push(argument);
    } else if (command === 'push_all') {
      keys.push(...newKeys);
    } else if (command === 'merge') {
      keys.push(...heaps[argument].splice(0));
    } else if (keys.length === 0) {
      answers.push('BRAK');
    } else {
      const minimum = Math.min(...keys);
      answers.push(minimum);
      if (command === 'pop') {
        keys.splice(keys.indexOf(minimum), 1);
      }
    }
  }
  return {
    name,
    input: formatLines([[heapCount, commands.length], ...commands]),
    expected: formatLines(answers),
  };
}

function createRandomCommand(heapCount: number, maxKey: number): Command {
  const heapIndex = random.integer(0, heapCount - 1);
  if (random.boolean(0.05)) {
    return ['merge', heapIndex, random.integer(0, heapCount - 1)];
  }
  return random.boolean(0.55)
    ? ['push', heapIndex, random.integer(-maxKey, maxKey)]
    : [random.pick(['pop', 'pop', 'top']), heapIndex];
}

export default defineCases({
  input:
    'Liczba kopców $k$ i liczba poleceń $q$, a potem po jednym poleceniu w wierszu. Kopce mają numery od 0 i na początku są puste. `push a x` wstawia do kopca $a$ liczbę całkowitą $x$, `pop a` pobiera jego minimum, `top a` je odczytuje, a `merge a b` przenosi do niego całą zawartość kopca $b$. Polecenie `push_all a m` wstawia naraz $m$ liczb podanych dalej w tym samym wierszu. Klucze są całkowite i mają moduły mniejsze niż $2^{53}$.',
  output:
    'Po jednym wierszu dla `pop` i `top`: najmniejszy klucz wskazanego kopca albo `BRAK`, jeśli nie ma w nim żadnego.',
  cases: [
    {
      name: 'worked example',
      input: formatLines([
        '2 11',
        ...[3, 10, 8, 17].map(key => `push 0 ${key}`),
        ...[5, 12, 14].map(key => `push 1 ${key}`),
        'merge 0 1',
        'pop 0',
        'top 0',
        'top 1',
      ]),
      expected: '3\n5\nBRAK\n',
    },
    {name: 'no commands', input: '1 0\n', expected: ''},
    {
      name: 'operations on empty heaps',
      input: '2 6\npop 0\nmerge 0 1\npush 1 0\nmerge 0 1\nmerge 0 1\npop 0\n',
      expected: 'BRAK\n0\n',
    },
    {
      name: 'merging a heap with itself changes nothing',
      input: '1 6\npush 0 2\npush 0 -1\nmerge 0 0\npop 0\npop 0\npop 0\n',
      expected: '-1\n2\nBRAK\n',
    },
    createCase('push_all without keys', 1, [
      ['push_all', 0, 0],
      ['pop', 0],
    ]),
    createCase('push_all into a non-empty heap', 1, [
      ['push', 0, 7],
      ['push_all', 0, 999, ...random.integers(999, -1e12, 1e12)],
      ...random.array<Command>(1001, () => ['pop', 0]),
    ]),
    createCase('descending keys form a left path', 1, [
      ...random.array<Command>(20_000, index => ['push', 0, -index]),
      ['pop', 0],
      ['top', 0],
    ]),
    createCase('ascending keys keep the recursion shallow', 1, [
      ...random.array<Command>(2000, index => ['push', 0, index]),
      ...random.array<Command>(2001, () => ['pop', 0]),
    ]),
    createCase(
      'duplicates',
      3,
      random.array(400, () => createRandomCommand(3, 2)),
    ),
    createCase(
      'random commands with 64-bit keys',
      6,
      random.array(10_000, () => createRandomCommand(6, 1e12)),
    ),
  ],
});
