import {createRandom, defineCases, formatLines, type TestCase} from '@cases';
import {
  INSERTED_KEY,
  REMOVED_KEY,
  SAMPLE_KEYS,
  createHeightGenerator,
} from './algorithm';

type Command = [symbol: string, key: number];

const random = createRandom(9);

/** The heights alone determine the levels, so the reference has no links. */
function listLevels(heights: Map<number, number>): number[][] {
  const entries = [...heights].sort(([first], [second]) => first - second);
  const levelCount = Math.max(0, ...heights.values());
  return Array.from({length: levelCount}, (_, level) =>
    entries.filter(([, height]) => height > level).map(([key]) => key),
  );
}

function createCase(name: string, commands: Command[]): TestCase {
  const generateHeight = createHeightGenerator();
  const heights = new Map<number, number>();
  const answers: string[] = [];
  for (const [symbol, key] of commands) {
    if (symbol === '?') {
      answers.push(heights.has(key) ? 'TAK' : 'NIE');
    } else if (symbol === '-') {
      heights.delete(key);
    } else if (!heights.has(key)) {
      heights.set(key, generateHeight());
    }
  }
  return {
    name,
    input: formatLines([commands.length, ...commands]),
    expected: formatLines([...answers, ...listLevels(heights).reverse()]),
  };
}

function createCommands(symbol: string, keys: number[]): Command[] {
  return keys.map(key => [symbol, key]);
}

const ascendingKeys = random.array(2000, index => index);

export default defineCases({
  input:
    'Liczba poleceń $q$ i same polecenia: `+ x` wstawia klucz całkowity $x$, `- x` go usuwa, a `? x` sprawdza, czy jest na liście. Klucze spełniają $|x| < 2^{53}$.',
  output:
    'Dla każdego `?` wiersz `TAK` albo `NIE`. Potem klucze z niepustych poziomów końcowej listy, od najwyższego, każdy poziom w osobnym wierszu.',
  cases: [
    createCase('worked example', [
      ...createCommands('+', [...SAMPLE_KEYS, INSERTED_KEY]),
      ['-', REMOVED_KEY],
      ...createCommands('?', [INSERTED_KEY, REMOVED_KEY]),
    ]),
    createCase('no commands', []),
    createCase('an empty list does not contain key 0', [
      ['?', 0],
      ['-', 0],
      ['?', 0],
    ]),
    createCase('duplicate insertions add one node', [
      ...createCommands('+', [6, 2, 6, 6, 8, 2]),
      ['-', 6],
      ...createCommands('?', [6, 2]),
    ]),
    createCase('insertion after all levels are emptied', [
      ...createCommands('+', SAMPLE_KEYS),
      ...createCommands('-', SAMPLE_KEYS),
      ['+', 5],
      ...createCommands('?', [5, 47]),
    ]),
    createCase('negative and 64-bit keys', [
      ...createCommands('+', [-3e15, 2 ** 32, -1, 3e15]),
      ...createCommands('?', [0, -1, 1, -3e15, 3e15]),
    ]),
    createCase('2,000 ascending keys', [
      ...createCommands('+', ascendingKeys),
      ...createCommands('?', [-1, 0, 1999, 2000]),
    ]),
    createCase(
      'random commands',
      random.array<Command>(12_000, () => [
        random.pick(['+', '-', '?']),
        random.integer(-800, 800),
      ]),
    ),
  ],
});
