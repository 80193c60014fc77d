import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Command = [name: string, ...parameters: number[]];

interface Item {
  key: number;
  id: number;
}

const random = createRandom(1978);

/** Each key is congruent to its id modulo KEY_STRIDE, so no two are equal. */
const KEY_STRIDE = 100_000;

/** Unsorted arrays with a linear scan are the reference. */
function createRandomCase(
  name: string,
  heapCount: number,
  commandNames: string[],
): TestCase {
  const heaps = Array.from({length: heapCount}, (): Item[] => []);
  const commands: Command[] = [];
  const answers: string[] = [];
  let itemCount = 0;
  for (const command of commandNames) {
    const heapIndex = random.integer(0, heapCount - 1);
    const items = heaps[heapIndex];
    if (command === 'push') {
      const id = itemCount++;
      const key = random.integer(-1e6, 1e6) * KEY_STRIDE + id;
      items.push({key, id});
      commands.push([command, heapIndex, key]);
    } else if (command === 'merge') {
      const otherIndex = random.integer(0, heapCount - 1);
      items.push(...heaps[otherIndex].splice(0));
      commands.push([command, heapIndex, otherIndex]);
    } else if (items.length === 0) {
      commands.push(['pop', heapIndex]);
      answers.push('BRAK');
    } else if (command === 'decrease') {
      const item = random.pick(items);
      item.key -= random.integer(0, 1e6) * KEY_STRIDE;
      commands.push([command, heapIndex, item.id, item.key]);
    } else if (command === 'remove') {
      const [item] = items.splice(random.integer(0, items.length - 1), 1);
      commands.push([command, heapIndex, item.id]);
    } else {
      const minimum = items.reduce((a, b) => (b.key < a.key ? b : a));
      commands.push([command, heapIndex]);
      answers.push(`${minimum.key} ${minimum.id}`);
      if (command === 'pop') {
        items.splice(items.indexOf(minimum), 1);
      }
    }
  }
  return {
    name,
    input: formatLines([[heapCount, commands.length], ...commands]),
    expected: formatLines(answers),
  };
}

function pickCommandName(pushProbability: number): string {
  return random.boolean(pushProbability)
    ? 'push'
    : random.pick(['pop', 'top', 'merge', 'decrease', 'decrease', 'remove']);
}

export default defineCases({
  input:
    'Liczba pustych na początku kopców $k$ (numerujemy je od 0), liczba poleceń $q$ i $q$ wierszy. Pierwszy argument polecenia to numer kopca. `push a x` wstawia element z kluczem $x$; elementy dostają kolejne numery od 0, wspólne dla wszystkich kopców. `pop a` pobiera minimum, `top a` je pokazuje, a `merge a b` dołącza kopiec $b$ do $a$. `decrease a i x` zmniejsza do $x$ klucz elementu $i$, a `remove a i` go usuwa; element musi wtedy należeć do kopca $a$. Klucze są całkowite i mają moduły mniejsze niż $2^{53}$.',
  output:
    'Dla `pop` i `top` najmniejszy klucz i numer jego elementu (przy remisie dowolnego), a dla pustego kopca `BRAK`.',
  cases: [
    {
      name: 'worked example',
      input: formatLines([
        '2 14',
        ...[12, 7, 25, 18, 9, 30, 21].map(key => `push 0 ${key}`),
        ...[14, 16, 33].map(key => `push 1 ${key}`),
        'merge 0 1',
        'pop 0',
        'decrease 0 2 5',
        'top 0',
      ]),
      expected: '7 1\n5 2\n',
    },
    {
      name: 'operations on empty heaps',
      input: '2 6\npop 0\nmerge 0 1\npush 1 0\nmerge 0 1\ntop 1\npop 0\n',
      expected: 'BRAK\nBRAK\n0 0\n',
    },
    {
      name: 'merging a heap with itself changes nothing',
      input: '1 6\npush 0 2\npush 0 -1\nmerge 0 0\npop 0\npop 0\npop 0\n',
      expected: '-1 1\n2 0\nBRAK\n',
    },
    {
      name: 'decrease ignores a larger key',
      input: '1 4\npush 0 1\npush 0 2\ndecrease 0 0 9\npop 0\n',
      expected: '1 0\n',
    },
    {
      name: 'a handle follows its item after a swap',
      input:
        '1 6\npush 0 5\npush 0 8\ndecrease 0 1 3\nremove 0 0\npop 0\npop 0\n',
      expected: '3 1\nBRAK\n',
    },
    {
      name: 'removal among equal keys',
      input: formatLines([
        '1 17',
        ...Array<string>(8).fill('push 0 4'),
        ...[3, 0, 7, 6, 1, 4, 2].map(id => `remove 0 ${id}`),
        'pop 0',
        'pop 0',
      ]),
      expected: '4 5\nBRAK\n',
    },
    createRandomCase(
      'small heaps that are often empty',
      3,
      random.array(600, () => pickCommandName(0.25)),
    ),
    createRandomCase(
      'large heaps with 64-bit keys',
      8,
      random.array(8000, index => pickCommandName(index < 1500 ? 1 : 0.2)),
    ),
  ],
});
