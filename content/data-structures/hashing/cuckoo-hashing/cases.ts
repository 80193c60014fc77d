import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Command = [symbol: string, key: number];

const random = createRandom(2001);

function createCommands(symbol: string, keys: number[]): Command[] {
  return keys.map(key => [symbol, key]);
}

/** The standard `Set` is the reference. */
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
    expected: formatLines(answers),
  };
}

// With the programs' seed, these keys share both cells under each of the first
// two pairs of hash functions.
const collidingKeys = [165, 173, 285];
const wideKeys = [0, -1, 255, -256, 2 ** 32, -(2 ** 32), 2 ** 48, 9e15, -9e15];
const alignedKeys = random.array(500, index => index * 2 ** 32);

export default defineCases({
  input:
    'Liczba $q$, a po niej $q$ operacji na zbiorze liczb całkowitych: `+ x` to wstawienie, `- x` usunięcie, a `? x` pytanie o obecność. Klucze spełniają $|x| < 2^{53}$.',
  output:
    'Na każde pytanie wiersz `TAK` lub `NIE`. Odpowiedzi nie zależą od wylosowanych funkcji haszujących.',
  cases: [
    createCase('worked example', [
      ...createCommands('+', [11, 13, 23, 6]),
      ['-', 13],
      ...createCommands('?', [23, 13]),
    ]),
    createCase('no commands', []),
    createCase('removal from empty tables', [
      ['-', 0],
      ['?', 0],
    ]),
    createCase('a duplicate does not take its second cell', [
      ...createCommands('+', [5, 5, 5]),
      ['-', 5],
      ['?', 5],
    ]),
    createCase('repeated rehashing keeps every key', [
      ...createCommands('+', collidingKeys),
      ...createCommands('?', collidingKeys),
    ]),
    createCase('zero, negative and 64-bit keys', [
      ...createCommands('+', wideKeys),
      ...createCommands('?', [...wideKeys, 1, 256, 2 ** 32 - 1]),
    ]),
    createCase('keys with equal low 32 bits', [
      ...createCommands('+', alignedKeys),
      ...createCommands('?', alignedKeys),
    ]),
    createCase(
      'random commands with repeated growth',
      random.array<Command>(10_000, () => [
        random.pick(['+', '-', '?']),
        random.integer(-1500, 1500),
      ]),
    ),
  ],
});
