import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Command = [name: string, ...parameters: number[]];

/** The reference model of a heap: its keys by node id. */
type Keys = Map<number, number>;

const random = createRandom(1984);

/** A random key is congruent to its id modulo KEY_STRIDE, so none repeats. */
const KEY_STRIDE = 100_000;

/** `createCommand` sees the current heaps, so it can choose a valid id. */
function createCase(
  name: string,
  heapCount: number,
  commandCount: number,
  createCommand: (index: number, heaps: Keys[], nextId: number) => Command,
): TestCase {
  const heaps = Array.from({length: heapCount}, (): Keys => new Map());
  const commands: Command[] = [];
  const answers: string[] = [];
  let nextId = 0;
  for (let index = 0; index < commandCount; index++) {
    commands.push(createCommand(index, heaps, nextId));
    const [command, heapIndex, argument, newKey] = commands[index];
    const keys = heaps[heapIndex];
    if (command === 'push') {
      keys.set(nextId++, argument);
    } else if (command === 'merge') {
      const entries = [...heaps[argument]];
      heaps[argument].clear();
      entries.forEach(([id, key]) => keys.set(id, key));
    } else if (command === 'decrease') {
      keys.set(argument, Math.min(keys.get(argument)!, newKey));
    } else if (command === 'remove') {
      keys.delete(argument);
    } else if (keys.size === 0) {
      answers.push('BRAK');
    } else {
      const [id, key] = [...keys].reduce((a, b) => (b[1] < a[1] ? b : a));
      answers.push(`${key} ${id}`);
      if (command === 'pop') {
        keys.delete(id);
      }
    }
  }
  return {
    name,
    input: formatLines([[heapCount, commandCount], ...commands]),
    expected: formatLines(answers),
  };
}

function createRandomCommand(
  heaps: Keys[],
  nextId: number,
  pushProbability: number,
): Command {
  const heapIndex = random.integer(0, heaps.length - 1);
  const keys = heaps[heapIndex];
  if (random.boolean(pushProbability)) {
    return ['push', heapIndex, random.integer(-1e6, 1e6) * KEY_STRIDE + nextId];
  }
  if (random.boolean(0.03)) {
    return ['merge', heapIndex, random.integer(0, heaps.length - 1)];
  }
  if (keys.size === 0 || random.boolean(0.3)) {
    return [random.pick(['pop', 'top']), heapIndex];
  }
  const id = random.pick([...keys.keys()]);
  const newKey = keys.get(id)! - random.integer(0, 1e6) * KEY_STRIDE;
  return random.boolean(0.85)
    ? ['decrease', heapIndex, id, newKey]
    : ['remove', heapIndex, id];
}

/**
 * Each round links the tree under a new root and leaves that root with
 * degree 1, which makes a path. The last decrease cuts its deepest node.
 */
function createPathCommands(roundCount: number): Command[] {
  const commands: Command[] = [];
  for (let round = 0; round < roundCount; round++) {
    const firstId = 3 * round;
    commands.push(
      ['push', 0, -firstId],
      ['push', 0, -firstId - 1],
      ['push', 0, -firstId - 2],
      ['pop', 0],
    );
    if (round > 0) {
      commands.push(['remove', 0, firstId]);
    }
  }
  return [...commands, ['decrease', 0, 0, -1e9], ['pop', 0], ['pop', 0]];
}

const pathCommands = createPathCommands(2000);

export default defineCases({
  input:
    'W pierwszym wierszu liczba kopców $k$ i liczba poleceń $q$, w kolejnych – polecenia dla kopca o numerze $a$, od 0 do $k - 1$. `push a x` tworzy węzeł z kluczem $x$, a `merge a b` przejmuje węzły kopca $b$. `top a` odczytuje minimum, a `pop a` także je usuwa. Węzły numerujemy od 0 w kolejności tworzenia. `decrease a i x` obniża do $x$ klucz węzła $i$, a `remove a i` usuwa ten węzeł; musi on leżeć w kopcu $a$. Klucze są całkowite i mają moduły mniejsze niż $2^{53}$.',
  output:
    'Dla `top` i `pop` klucz oraz numer węzła z minimum albo `BRAK`. Spośród równych kluczy program może wybrać dowolny.',
  cases: [
    {
      name: 'worked example',
      input: formatLines([
        '1 14',
        ...[3, 10, 40, 25, 60, 20, 70, 30, 50].map(key => `push 0 ${key}`),
        'pop 0',
        'decrease 0 6 15',
        'decrease 0 7 5',
        'pop 0',
        'top 0',
      ]),
      expected: '3 0\n5 7\n10 1\n',
    },
    {
      name: 'operations on empty heaps',
      input: '2 6\ntop 1\nmerge 1 0\npush 0 0\nmerge 1 0\npop 0\npop 1\n',
      expected: 'BRAK\nBRAK\n0 0\n',
    },
    {
      name: 'merging a heap with itself changes nothing',
      input: '1 6\npush 0 7\npush 0 -7\nmerge 0 0\npop 0\npop 0\npop 0\n',
      expected: '-7 1\n7 0\nBRAK\n',
    },
    {
      name: 'decrease ignores a larger key',
      input: '1 4\npush 0 3\npush 0 5\ndecrease 0 0 8\npop 0\n',
      expected: '3 0\n',
    },
    {
      name: 'removal among equal keys',
      input: formatLines([
        '1 19',
        ...Array<string>(9).fill('push 0 6'),
        ...[8, 1, 4, 0, 7, 2, 6, 5].map(id => `remove 0 ${id}`),
        'pop 0',
        'pop 0',
      ]),
      expected: '6 3\nBRAK\n',
    },
    createCase(
      'a tree that is a path of 2,001 nodes',
      1,
      pathCommands.length,
      index => pathCommands[index],
    ),
    createCase('small heaps that are often empty', 3, 800, (_, heaps, nextId) =>
      createRandomCommand(heaps, nextId, 0.2),
    ),
    createCase(
      'large heaps with 64-bit keys',
      3,
      7000,
      (index, heaps, nextId) =>
        createRandomCommand(heaps, nextId, index < 800 ? 1 : 0.15),
    ),
  ],
});
