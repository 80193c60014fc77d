import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Command = [symbol: string, key: number];

interface PrintedNode {
  key: number;
  isRed: boolean;
}

const random = createRandom(1978);

/** Throws unless `nodes` is the preorder of a red-black subtree. */
function measureBlackHeight(nodes: PrintedNode[], canBeRed: boolean): number {
  if (nodes.length === 0) {
    return 0;
  }
  const [root, ...descendants] = nodes;
  if (root.isRed && !canBeRed) {
    throw new Error(`node ${root.key} must be black`);
  }
  const left = descendants.filter(({key}) => key < root.key);
  const right = descendants.slice(left.length);
  if (right.some(({key}) => key <= root.key)) {
    throw new Error(`the subtree of ${root.key} is not in preorder`);
  }
  const blackHeight = measureBlackHeight(left, !root.isRed);
  if (blackHeight !== measureBlackHeight(right, !root.isRed)) {
    throw new Error(`the subtrees of ${root.key} differ in black height`);
  }
  return root.isRed ? blackHeight : blackHeight + 1;
}

/** A Set gives the answers. The last line may be any valid tree of its keys. */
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
      const nodes = lines[answers.length].split(' ').map(token => ({
        key: parseInt(token, 10),
        isRed: token.endsWith('*'),
      }));
      if (nodes.length !== keys.size || nodes.some(({key}) => !keys.has(key))) {
        return 'the last line does not list the keys of the set';
      }
      measureBlackHeight(nodes, false);
      return null;
    },
  };
}

function createCommands(symbol: string, keys: number[]): Command[] {
  return keys.map(key => [symbol, key]);
}

const ascendingKeys = random.array(2000, index => index);
const shuffledKeys = random.shuffle(ascendingKeys.slice(0, 500));

export default defineCases({
  input:
    'Liczba $q$, a potem $q$ poleceń dotyczących zbioru liczb całkowitych: `+ x` (wstaw), `- x` (usuń) albo `? x` (sprawdź). Klucze spełniają $|x| < 2^{53}$.',
  output:
    'Po jednym wierszu `TAK` lub `NIE` na każde `?`. Na końcu klucze drzewa w kolejności preorder; gwiazdka oznacza węzeł czerwony.',
  cases: [
    {
      name: 'worked example',
      input: '10\n+ 10\n+ 30\n+ 20\n+ 40\n+ 50\n+ 25\n- 10\n- 20\n? 20\n? 30\n',
      expected: 'NIE\nTAK\n40 25 30* 50\n',
    },
    {name: 'no commands', input: '0\n', expected: '\n'},
    {
      name: 'removal from an empty tree, duplicate insertion',
      input: '7\n- 8\n+ 8\n+ 8\n? 8\n- 8\n? 8\n- 8\n',
      expected: 'TAK\nNIE\n\n',
    },
    {
      name: 'removal of a root with one red child',
      input: '3\n+ 1\n+ 2\n- 1\n',
      expected: '2\n',
    },
    {
      name: 'negative and 64-bit keys',
      input: '5\n+ 4294967296\n+ -7000000000000\n+ -3\n? 0\n? -3\n',
      expected: 'NIE\nTAK\n-3 -7000000000000* 4294967296*\n',
    },
    createCase('2,000 ascending keys', [
      ...createCommands('+', ascendingKeys),
      ...createCommands('-', ascendingKeys.slice(0, 900)),
      ...createCommands('?', [0, 899, 900, 1999, 2000]),
    ]),
    createCase('most keys removed in random order', [
      ...createCommands('+', shuffledKeys),
      ...createCommands('-', random.shuffle(shuffledKeys).slice(60)),
      ...createCommands('?', shuffledKeys),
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
