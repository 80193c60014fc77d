import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Command = [symbol: string, key: number];

const random = createRandom(1985);

function isSearchTreePreorder(keys: number[]): boolean {
  const ancestors: number[] = [];
  let lowerBound = -Infinity;
  for (const key of keys) {
    while (ancestors.length > 0 && ancestors[ancestors.length - 1] <= key) {
      lowerBound = ancestors.pop()!;
    }
    if (key <= lowerBound) {
      return false;
    }
    ancestors.push(key);
  }
  return true;
}

/**
 * A Set gives the answers. The last command must name a key that stays in the
 * set: that key is expected at the root.
 */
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
  const [, expectedRoot] = commands[commands.length - 1];
  return {
    name,
    input: formatLines([commands.length, ...commands]),
    check({output}) {
      const lines = output.split('\n');
      const wrongIndex = answers.findIndex((answer, i) => lines[i] !== answer);
      if (wrongIndex >= 0) {
        return `expected ${answers[wrongIndex]} in line ${wrongIndex + 1}`;
      }
      const preorder = lines[answers.length].split(' ').map(Number);
      if (
        preorder.length !== keys.size ||
        preorder.some(key => !keys.has(key))
      ) {
        return 'the last line does not list the keys of the set';
      }
      if (preorder[0] !== expectedRoot) {
        return `expected ${expectedRoot} at the root`;
      }
      return isSearchTreePreorder(preorder)
        ? null
        : 'the last line is not the preorder of a search tree';
    },
  };
}

function createCommands(symbol: string, keys: number[]): Command[] {
  return keys.map(key => [symbol, key]);
}

const ascendingKeys = random.array(2000, index => index);
const pathCommands = createCommands('+', ascendingKeys);
const evenKeys = ascendingKeys.filter(key => key > 0 && key % 2 === 0);
const oddKeys = ascendingKeys.filter(key => key % 2 === 1);

export default defineCases({
  input:
    'Liczba poleceń $q$ i same polecenia: `+ x` dodaje do zbioru liczbę całkowitą $x$, `- x` ją usuwa, `? x` jej szuka. Klucze spełniają $|x| < 2^{53}$.',
  output:
    'Wynik każdego wyszukiwania (`TAK` lub `NIE`) w osobnym wierszu, a pod nimi klucze w kolejności preorder, czyli począwszy od korzenia.',
  cases: [
    {
      name: 'worked example',
      input: '9\n+ 10\n+ 20\n+ 30\n+ 40\n+ 50\n+ 60\n? 10\n? 40\n- 40\n',
      expected: 'TAK\nTAK\n30 20 10 60 50\n',
    },
    {name: 'no commands', input: '0\n', expected: '\n'},
    {
      name: 'removal from an empty tree, duplicate insertion',
      input: '7\n- 6\n? 6\n+ 6\n+ 6\n? 6\n- 6\n? 6\n',
      expected: 'NIE\nTAK\nNIE\n\n',
    },
    {
      name: 'failed search splays the last visited node',
      input: '4\n+ 2\n+ 3\n+ 4\n? 1\n',
      expected: 'NIE\n2 3 4\n',
    },
    {
      name: 'negative and 64-bit keys',
      input: '4\n+ 4294967296\n? 0\n+ -5000000000000\n+ -2\n',
      expected: 'NIE\n-2 -5000000000000 4294967296\n',
    },
    {
      // The odd keys end up on a left path, with the even keys as its leaves.
      name: 'search halves a path of 2,000 nodes',
      input: formatLines([2001, ...pathCommands, ['?', 0]]),
      expected: formatLines(['TAK', [0, ...oddKeys.toReversed(), ...evenKeys]]),
    },
    createCase('sequential access to a path of 2,000 nodes', [
      ...pathCommands,
      ...createCommands('?', ascendingKeys),
    ]),
    createCase('random commands', [
      ...random.array<Command>(8000, () => [
        random.pick(['+', '-', '?']),
        random.integer(-600, 600),
      ]),
      ['+', 17],
    ]),
  ],
});
