import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Command = [symbol: string, key: number];

const random = createRandom(1962);

/** Throws unless `keys` is the preorder of an AVL tree. */
function measureHeight(keys: number[]): number {
  if (keys.length === 0) {
    return -1;
  }
  const [root, ...descendants] = keys;
  const left = descendants.filter(key => key < root);
  const right = descendants.slice(left.length);
  if (right.some(key => key <= root)) {
    throw new Error(`the subtree of ${root} is not in preorder`);
  }
  const leftHeight = measureHeight(left);
  const rightHeight = measureHeight(right);
  if (Math.abs(leftHeight - rightHeight) > 1) {
    throw new Error(`node ${root} has balance ${leftHeight - rightHeight}`);
  }
  return 1 + Math.max(leftHeight, rightHeight);
}

/** A Set gives the answers. The last line may be any AVL tree of its keys. */
function createCase(name: string, commands: Command[]): TestCase {
  const keys = new Set<number>();
  const answers: string[] = [];
  for (const [symbol, key] of commands) {
    if (symbol === '+') {
      keys.add(key);
    } else if (symbol === '-') {
      keys.delete(key);
    } else {
      answers.push(keys.has(key) ? 'TAK' : 'NIE');
    }
  }
  return {
    name,
    input: formatLines([commands.length, ...commands]),
    check({output}) {
      const lines = output.split('\n');
      const wrongIndex = answers.findIndex((answer, i) => lines[i] !== answer);
      if (wrongIndex >= 0) {
        return `expected ${answers[wrongIndex]} in line ${wrongIndex + 1}`;
      }
      const preorder = lines[answers.length]?.match(/\S+/g)?.map(Number) ?? [];
      if (
        preorder.length !== keys.size ||
        preorder.some(key => !keys.has(key))
      ) {
        return 'the last line does not list the keys of the set';
      }
      measureHeight(preorder);
      return null;
    },
  };
}

function createCommands(symbol: string, keys: number[]): Command[] {
  return keys.map(key => [symbol, key]);
}

const ascendingKeys = random.array(2000, index => index);

export default defineCases({
  input:
    'Liczba poleceń $q$, a po niej $q$ poleceń: `+ x` wstawia liczbę całkowitą $x$, `- x` ją usuwa, a `? x` pyta, czy jest w zbiorze. Klucze spełniają $|x| < 2^{53}$.',
  output:
    'Dla każdego pytania wiersz `TAK` albo `NIE`. W ostatnim wierszu klucze końcowego drzewa w kolejności preorder, która jednoznacznie wyznacza jego kształt.',
  cases: [
    {
      name: 'worked example',
      input: '10\n+ 10\n+ 20\n+ 30\n+ 50\n+ 40\n+ 25\n+ 5\n- 30\n? 30\n? 25\n',
      expected: 'NIE\nTAK\n20 10 5 40 25 50\n',
    },
    {name: 'no commands', input: '0\n', expected: '\n'},
    {
      name: 'removal from an empty tree, duplicate insertion',
      input: '7\n- 4\n? 4\n+ 4\n+ 4\n? 4\n- 4\n? 4\n',
      expected: 'NIE\nTAK\nNIE\n\n',
    },
    {
      name: 'negative and 64-bit keys',
      input: '5\n+ 4294967296\n+ -9000000000000\n+ -1\n? 0\n? -1\n',
      expected: 'NIE\nTAK\n-1 -9000000000000 4294967296\n',
    },
    createCase('removal with a child of balance 0', [
      ...createCommands('+', [7, 4, 8, 2, 5, 9, 1, 3, 6]),
      ['-', 9],
    ]),
    createCase('removal that rotates on two levels', [
      ...createCommands('+', [8, 5, 11, 3, 7, 10, 12, 2, 4, 6, 9, 1]),
      ['-', 12],
    ]),
    createCase('2,000 ascending keys', [
      ...createCommands('+', ascendingKeys),
      ...createCommands('-', ascendingKeys.slice(0, 1200)),
      ...createCommands('?', [0, 1199, 1200, 1999, 2000]),
    ]),
    createCase(
      'random commands',
      random.array<Command>(12_000, () => [
        random.pick(['+', '+', '-', '?']),
        random.integer(-1000, 1000),
      ]),
    ),
  ],
});
