import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Command = [symbol: string, key: number];

const MAX_KEY_COUNT = 3;

const random = createRandom(1972);

function parseLevel(line: string): number[][] {
  return line
    .slice(1, -1)
    .split('] [')
    .map(node => {
      const keys = node.split(' ').map(Number);
      if (node === '' || keys.length > MAX_KEY_COUNT) {
        throw new Error(`node [${node}] must have 1 to ${MAX_KEY_COUNT} keys`);
      }
      return keys;
    });
}

/**
 * Each level must have one node in every gap between the keys above it, which
 * also forces all leaves to the same depth.
 */
function listInorder(levels: number[][][]): number[] {
  let keys: number[] = [];
  for (const [depth, level] of levels.entries()) {
    const separators = keys;
    if (level.length !== separators.length + 1) {
      throw new Error(`expected ${keys.length + 1} nodes at depth ${depth}`);
    }
    keys = level.flatMap((node, i) => [...node, ...separators.slice(i, i + 1)]);
  }
  return keys;
}

/** A Set gives the answers. The levels may form any B-tree of its keys. */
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
  const expectedKeys = [...keys].sort((a, b) => a - b);
  return {
    name,
    input: formatLines([commands.length, ...commands]),
    check({output}) {
      const lines = output.split('\n');
      const wrongIndex = answers.findIndex((answer, i) => lines[i] !== answer);
      if (wrongIndex >= 0) {
        return `expected ${answers[wrongIndex]} in line ${wrongIndex + 1}`;
      }
      const inorder = listInorder(lines.slice(answers.length).map(parseLevel));
      return inorder.join() === expectedKeys.join()
        ? null
        : 'the inorder traversal differs from the sorted set';
    },
  };
}

function createCommands(symbol: string, keys: number[]): Command[] {
  return keys.map(key => [symbol, key]);
}

const ascendingKeys = random.array(2000, index => index);
const shuffledKeys = random.shuffle(ascendingKeys.slice(0, 16));

export default defineCases({
  input:
    'Liczba $q$ oraz $q$ poleceń z kluczami całkowitymi: wstawienie `+ x`, usunięcie `- x` lub pytanie `? x`. Programy budują drzewo o stopniu minimalnym $t = 2$. Klucze spełniają $|x| < 2^{53}$.',
  output:
    'Odpowiedzi `TAK` lub `NIE`, każda w swoim wierszu. Potem kolejne poziomy drzewa, od korzenia; klucze jednego węzła stoją w nawiasach kwadratowych.',
  cases: [
    {
      name: 'worked example',
      input:
        '12\n+ 10\n+ 20\n+ 30\n+ 40\n+ 50\n+ 60\n+ 35\n- 40\n- 30\n- 10\n? 40\n? 35\n',
      expected: 'NIE\nTAK\n[50]\n[20 35] [60]\n',
    },
    {name: 'no commands', input: '0\n', expected: '[]\n'},
    {
      name: 'removal from an empty tree',
      input: '6\n- 3\n? 3\n+ 3\n- 3\n- 3\n? 3\n',
      expected: 'NIE\nNIE\n[]\n',
    },
    {
      name: 'duplicate of the median, negative and 64-bit keys',
      input: '5\n+ 4294967296\n+ -8000000000000\n+ -5\n+ -5\n? 0\n',
      expected: 'NIE\n[-8000000000000 -5 4294967296]\n',
    },
    {
      name: 'removal of an absent key collapses the root',
      input: '6\n+ 1\n+ 2\n+ 3\n+ 4\n- 4\n- 9\n',
      expected: '[1 2 3]\n',
    },
    createCase('three levels shrink to one', [
      ...createCommands('+', shuffledKeys),
      ...createCommands('-', random.shuffle(shuffledKeys).slice(2)),
      ...createCommands('?', shuffledKeys.slice(0, 8)),
    ]),
    createCase('2,000 ascending keys', [
      ...createCommands('+', ascendingKeys),
      ...createCommands('-', ascendingKeys.slice(700).reverse()),
      ...createCommands('?', [-1, 0, 699, 700, 1999]),
    ]),
    createCase(
      'random commands',
      random.array<Command>(15_000, () => [
        random.pick(['+', '-', '?']),
        random.integer(-1000, 1000),
      ]),
    ),
  ],
});
