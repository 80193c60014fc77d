import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

interface Language {
  alphabet: string;
  transitions: number[][];
  accepting: number[];
  /** The reference: decides membership without the automaton. */
  hasWord(word: string): boolean;
}

const random = createRandom(59);

function createCase(
  name: string,
  language: Language,
  words: string[],
): TestCase {
  const {alphabet, transitions, accepting} = language;
  return {
    name,
    input: formatLines([
      [transitions.length, alphabet],
      ...transitions.map((targets, state) => [
        ...targets,
        Number(accepting.includes(state)),
      ]),
      words.length,
      ...words,
    ]),
    expected: formatLines(
      words.map(word => (language.hasWord(word) ? 'TAK' : 'NIE')),
    ),
  };
}

function createMultiplesLanguage(divisor: number, base: 2 | 10): Language {
  const alphabet = '0123456789'.slice(0, base);
  const literalPrefix = base === 2 ? '0b0' : '0';
  return {
    alphabet,
    transitions: Array.from({length: divisor}, (_, remainder) =>
      Array.from(
        alphabet,
        digit => (base * remainder + Number(digit)) % divisor,
      ),
    ),
    accepting: [0],
    hasWord: word => BigInt(literalPrefix + word) % BigInt(divisor) === 0n,
  };
}

const longMultiple = 997n * BigInt(random.string(20_000, '123456789'));

export default defineCases({
  input:
    'Liczba stanów $k \\ge 1$ i alfabet zapisany jako jedno słowo z różnych liter angielskich lub cyfr. Dalej $k$ wierszy, po jednym na stan, zaczynając od początkowego stanu 0. Wiersz podaje przejścia po kolejnych znakach alfabetu, a na końcu 1, jeśli stan jest akceptujący, albo 0, jeśli nie jest. Potem liczba $m$ i $m$ słów w osobnych wierszach, o długości od 0 do $100\\,000$.',
  output:
    '`TAK` lub `NIE` dla każdego słowa. Znak spoza alfabetu powoduje odrzucenie.',
  cases: [
    createCase('worked example', createMultiplesLanguage(3, 2), ['1011010']),
    createCase(
      'empty word in an accepting start state',
      createMultiplesLanguage(3, 2),
      ['', '1', '', '11'],
    ),
    createCase('only the last state decides', createMultiplesLanguage(3, 2), [
      '111',
    ]),
    createCase(
      'symbols outside the alphabet',
      {
        alphabet: 'a',
        transitions: [[0]],
        accepting: [0],
        hasWord: word => /^a*$/.test(word),
      },
      ['a', 'aaaa', 'b', 'aAa', 'a a', ' '],
    ),
    createCase(
      'no accepting state',
      {
        alphabet: 'x',
        transitions: [[1], [0]],
        accepting: [],
        hasWord: () => false,
      },
      ['', 'x', 'xx'],
    ),
    createCase(
      'two accepting states and an unsorted alphabet',
      {
        alphabet: '10',
        transitions: [
          [1, 0],
          [3, 2],
          [1, 0],
          [3, 2],
        ],
        accepting: [2, 3],
        hasWord: word => word.at(-2) === '1',
      },
      random.array(200, () => random.string(random.integer(0, 8), '01')),
    ),
    createCase(
      '997 states and long words',
      createMultiplesLanguage(997, 10),
      [0n, 1n, 997n, 500n].map(offset => String(longMultiple + offset)),
    ),
  ],
});
