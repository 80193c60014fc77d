import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Command = [symbol: string, key: number];

const random = createRandom(1960);

/** Once a preorder enters a right subtree, all keys exceed that subtree's parent. */
function isSearchTreePreorder(keys: number[]): boolean {
  const ancestors: number[] = [];
  let lowerBound = -Infinity;
  for (const key of keys) {
    if (key <= lowerBound) {
      return false;
    }
    while (key > (ancestors.at(-1) ?? Infinity)) {
      lowerBound = ancestors.pop()!;
    }
    ancestors.push(key);
  }
  return true;
}

function answerQuery(keys: Set<number>, [symbol, x]: Command): string {
  if (symbol === '?') {
    return keys.has(x) ? 'TAK' : 'NIE';
  }
  const neighbor =
    symbol === '>'
      ? Math.min(...[...keys].filter(key => key > x))
      : Math.max(...[...keys].filter(key => key < x));
  return Number.isFinite(neighbor) ? String(neighbor) : 'BRAK';
}

/** A Set gives the answers. The last line may be any search tree of its keys. */
function createCase(name: string, commands: Command[]): TestCase {
  const keys = new Set<number>();
  const answers: string[] = [];
  for (const [symbol, key] of commands) {
    if (symbol === '+') {
      keys.add(key);
    } else if (symbol === '-') {
      keys.delete(key);
    } else {
      answers.push(answerQuery(keys, [symbol, key]));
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
      const printedKeys = new Set(preorder);
      if (
        preorder.length !== keys.size ||
        [...keys].some(key => !printedKeys.has(key))
      ) {
        return 'the last line does not list the keys of the set';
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

export default defineCases({
  input:
    'Liczba $q$ i $q$ poleceń, każde z liczbą całkowitą $x$: `+ x` wstawia klucz, `- x` go usuwa, `? x` go szuka, `> x` pyta o następnik, a `< x` o poprzednik. Klucze spełniają $|x| < 2^{53}$.',
  output:
    'Dla `?` wiersz `TAK` albo `NIE`, a dla `>` i `<` znaleziony klucz albo `BRAK`. Na końcu klucze w kolejności preorder: wstawione w tej kolejności dadzą to samo drzewo.',
  cases: [
    {
      name: 'worked example',
      input: formatLines([
        14,
        ...createCommands('+', [41, 23, 68, 12, 35, 52, 90, 59]),
        '? 59',
        '? 36',
        '> 36',
        ...createCommands('-', [12, 23, 41]),
      ]),
      expected: 'TAK\nNIE\n41\n52 35 68 59 90\n',
    },
    {name: 'no commands', input: '0\n', expected: '\n'},
    {
      name: 'operations on an empty tree',
      input: '4\n- 0\n? 0\n> 0\n< 0\n',
      expected: 'NIE\nBRAK\nBRAK\n\n',
    },
    {
      name: 'a duplicate is stored once',
      input: '4\n+ 4\n+ 4\n- 4\n? 4\n',
      expected: 'NIE\n\n',
    },
    {
      name: 'the successor is the right child of the removed node',
      input: '5\n+ 5\n+ 2\n+ 7\n+ 9\n- 5\n',
      expected: '7 2 9\n',
    },
    {
      name: 'zero, negative and 64-bit keys',
      input: '7\n+ 4294967296\n? 0\n+ -9000000000000\n+ 0\n> -1\n< 0\n> 0\n',
      expected:
        'NIE\n0\n-9000000000000\n4294967296\n4294967296 -9000000000000 0\n',
    },
    createCase('a path of 2,000 descending keys', [
      ...random.array<Command>(2000, index => ['+', 2000 - index]),
      ...createCommands('-', [1, 1000, 2000]),
      ...createCommands('?', [1, 2, 1000, 1999]),
      ['>', 0],
      ['<', 1001],
    ]),
    createCase(
      'random commands',
      random.array<Command>(12_000, () => [
        random.pick(['+', '+', '+', '-', '-', '?', '>', '<']),
        random.integer(-500, 500),
      ]),
    ),
  ],
});
