import {createRandom, defineCases, formatLines, type TestCase} from '@cases';
import {SAMPLE_FIELDS, SAMPLE_ROOTS} from './algorithm';

const NULL_ADDRESS = -1;

const random = createRandom(365);

/** The reference grows the set of live addresses to a fixed point. Returns the number of deleted objects. */
function deleteUnreachable(
  objects: Map<number, number[]>,
  roots: number[],
): number {
  let live = new Set(roots);
  let previousSize = -1;
  while (live.size > previousSize) {
    previousSize = live.size;
    live = new Set(
      [...live].flatMap(address => [address, ...(objects.get(address) ?? [])]),
    );
  }
  const garbage = [...objects.keys()].filter(address => !live.has(address));
  for (const address of garbage) {
    objects.delete(address);
  }
  return garbage.length;
}

function createRandomCase(
  name: string,
  capacity: number,
  rootCount: number,
  commandCount: number,
): TestCase {
  const addresses = Array.from({length: capacity}, (_, address) => address);
  const objects = new Map<number, number[]>();
  const roots = new Array<number>(rootCount).fill(NULL_ADDRESS);
  const commands: string[] = [];
  const answers: number[] = [];

  function allocateObject(): number {
    if (objects.size === capacity) {
      deleteUnreachable(objects, roots);
    }
    const freeAddress = addresses.find(address => !objects.has(address));
    if (freeAddress !== undefined) {
      objects.set(freeAddress, [NULL_ADDRESS, NULL_ADDRESS]);
    }
    return freeAddress ?? NULL_ADDRESS;
  }

  while (commands.length < commandCount) {
    const target = random.pick([NULL_ADDRESS, ...objects.keys()]);
    if (objects.size === 0 || random.boolean(0.25)) {
      commands.push('new');
      answers.push(allocateObject());
    } else if (random.boolean(0.02)) {
      commands.push('gc');
      answers.push(deleteUnreachable(objects, roots));
    } else if (random.boolean(0.25)) {
      const index = random.integer(0, rootCount - 1);
      roots[index] = target;
      commands.push(`root ${index} ${target}`);
    } else {
      const [address, fields] = random.pick([...objects]);
      const index = random.integer(0, 1);
      fields[index] = target;
      commands.push(`field ${address} ${index} ${target}`);
    }
  }
  return {
    name,
    input: formatLines([[capacity, rootCount, commandCount], ...commands]),
    expected: formatLines(answers),
  };
}

/** Fills the whole heap with the given objects, then runs `finalCommands`. */
function formatFullHeap(
  fields: number[][],
  roots: number[],
  finalCommands: string[],
): string {
  const commands = [
    ...fields.map(() => 'new'),
    ...roots.map((target, index) => `root ${index} ${target}`),
    ...fields.flatMap((targets, address) =>
      targets.map((target, index) => `field ${address} ${index} ${target}`),
    ),
    ...finalCommands,
  ];
  return formatLines([
    [fields.length, roots.length, commands.length],
    ...commands,
  ]);
}

function createLongCycleCase(length: number): TestCase {
  const fields = Array.from({length}, (_, address) => [(address + 1) % length]);
  return {
    name: 'a cycle too long for recursive marking',
    input: formatFullHeap(fields, [0], ['gc', 'root 0 -1', 'gc']),
    expected: formatLines([...fields.keys(), 0, length]),
  };
}

export default defineCases({
  input:
    'Liczby komórek $c \\ge 1$, korzeni $r \\ge 1$ i poleceń $q$. W kolejnych wierszach `new` (utwórz obiekt), `root i b` (wpisz adres $b$ do korzenia $i$), `field a i b` (wpisz $b$ do pola $i$ obiektu $a$) albo `gc` (odśmieć). Korzenie i pola numerujemy od 0. Adres musi wskazywać niezwolniony obiekt, a $b = -1$ to pusty wskaźnik. Komórek i korzeni jest najwyżej po $100\\,000$.',
  output:
    'Dla `new` adres obiektu, zawsze najmniejszy wolny, albo `-1`, gdy sterta pozostaje pełna mimo automatycznego odśmiecania. Dla `gc` liczba zwolnionych obiektów.',
  cases: [
    {
      name: 'worked example',
      input: formatFullHeap(SAMPLE_FIELDS, Object.values(SAMPLE_ROOTS), [
        'gc',
        'new',
      ]),
      expected: '0\n1\n2\n3\n4\n5\n6\n3\n1\n',
    },
    {name: 'empty heap', input: '3 1 1\ngc\n', expected: '0\n'},
    {
      name: 'allocation fails until the root is cleared',
      input: '1 1 5\nnew\nroot 0 0\nnew\nroot 0 -1\nnew\n',
      expected: '0\n-1\n0\n',
    },
    {
      name: 'a reused cell has null fields',
      input: '2 1 7\nnew\nnew\nfield 0 1 1\nnew\nroot 0 0\nnew\ngc\n',
      expected: '0\n1\n0\n1\n1\n',
    },
    createRandomCase('small heap that often fills up', 4, 3, 800),
    createRandomCase('random mutations', 30, 4, 3000),
    createLongCycleCase(12_000),
  ],
});
