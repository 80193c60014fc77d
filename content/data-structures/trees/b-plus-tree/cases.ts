import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type KeySymbol = '+' | '-' | '?';
type Command =
  [symbol: KeySymbol, key: number] | [symbol: 'P', low: number, high: number];

const ORDER = 2;

const random = createRandom(1979);

function parseLevel(line: string): number[][] {
  return line.split('] [').map(node => node.match(/-?\d+/g)?.map(Number) ?? []);
}

/** Node i of a level must lie between separators i - 1 and i of those above. */
function findShapeFault(levels: number[][][]): string | null {
  const separators: number[] = [];
  for (const [depth, level] of levels.entries()) {
    if (level.length !== separators.length + 1) {
      return `expected ${separators.length + 1} nodes at depth ${depth}`;
    }
    for (const [index, keys] of level.entries()) {
      const low = separators[index - 1] ?? -Infinity;
      const high = separators[index] ?? Infinity;
      if (keys.length > 2 * ORDER || (depth > 0 && keys.length < ORDER)) {
        return `node [${keys}] has an invalid key count`;
      }
      if (keys.some(key => key < low || key >= high)) {
        return `node [${keys}] has a key outside [${low}, ${high})`;
      }
    }
    separators.push(...level.flat());
    separators.sort((a, b) => a - b);
  }
  return null;
}

function formatRange(keys: Set<number>, low: number, high: number): string {
  const range = [...keys].filter(key => low <= key && key <= high);
  return `[${range.sort((a, b) => a - b).join(' ')}]`;
}

/** A Set gives the answers. The levels may form any B+ tree of its keys. */
function createCase(name: string, commands: Command[]): TestCase {
  const keys = new Set<number>();
  const answers: string[] = [];
  for (const [symbol, key, high] of commands) {
    if (symbol === '+') {
      keys.add(key);
    } else if (symbol === '-') {
      keys.delete(key);
    } else if (symbol === 'P') {
      answers.push(formatRange(keys, key, high));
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
      const levels = lines.slice(answers.length).map(parseLevel);
      const leafKeys = `[${levels[levels.length - 1].flat().join(' ')}]`;
      return leafKeys === formatRange(keys, -Infinity, Infinity)
        ? findShapeFault(levels)
        : 'the leaves differ from the sorted set';
    },
  };
}

function createCommands(symbol: KeySymbol, keys: number[]): Command[] {
  return keys.map(key => [symbol, key]);
}

function createRandomCommand(): Command {
  const key = random.integer(-800, 800);
  return random.boolean(0.05)
    ? ['P', key, key + random.integer(-2, 40)]
    : [random.pick<KeySymbol>(['+', '-', '?']), key];
}

const ascendingKeys = random.array(2000, index => index);
const shuffledKeys = random.shuffle(ascendingKeys.slice(0, 300));

export default defineCases({
  input:
    'Liczba $q$, a potem $q$ poleceń na liczbach całkowitych: `+ x` wstawia klucz, `- x` go usuwa, `? x` o niego pyta, a `P a b` prosi o klucze z przedziału $[a, b]$. Drzewo ma rząd $d = 2$. Klucze spełniają $|x| < 2^{53}$.',
  output:
    'Wiersz `TAK` albo `NIE` dla każdego `?` i wiersz z rosnącą listą kluczy dla każdego `P`. Na końcu poziomy drzewa, od korzenia do liści. Listy i węzły są ujęte w nawiasy kwadratowe.',
  cases: [
    {
      name: 'worked example',
      input:
        '15\n+ 10\n+ 20\n+ 30\n+ 40\n+ 50\n+ 60\n+ 70\n+ 15\n+ 25\nP 22 55\n- 50\n? 50\n- 40\n- 70\n? 25\n',
      expected: '[25 30 40 50]\nNIE\nTAK\n[20]\n[10 15] [20 25 30 60]\n',
    },
    {name: 'no commands', input: '0\n', expected: '[]\n'},
    {
      name: 'operations on an empty tree, duplicate insertion',
      input: '7\n- 2\n? 2\nP 0 9\n+ 2\n+ 2\n- 2\n? 2\n',
      expected: 'NIE\n[]\nNIE\n[]\n',
    },
    createCase('ranges over negative and 64-bit keys', [
      ...createCommands('+', [2 ** 32, -6e12, -1, 7, 6e12, -20]),
      ['?', 0],
      ['P', -6e12, 6e12],
      ['P', 7, 7],
      ['P', 0, 6],
      ['P', 7, -1],
      ['P', 7e12, 8e12],
    ]),
    createCase('tree shrinks to one leaf', [
      ...createCommands('+', shuffledKeys),
      ...createCommands('-', random.shuffle(shuffledKeys).slice(3)),
      ['P', 0, 300],
    ]),
    createCase('2,000 ascending keys', [
      ...createCommands('+', ascendingKeys),
      ...createCommands('-', ascendingKeys.slice(500, 1500)),
      ...createCommands('?', [499, 500, 1499, 1500]),
      ['P', 0, 2000],
    ]),
    createCase('random commands', random.array(15_000, createRandomCommand)),
  ],
});
