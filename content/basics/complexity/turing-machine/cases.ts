import {createRandom, defineCases, formatLines, type TestCase} from '@cases';
import {BLANK, EQUAL_RUNS_RULES, INCREMENT_RULES, type Rule} from './machines';

const MAX_WORD_LENGTH = 100_000;

// Published result of the four-state busy beaver: 107 steps and 13 ones.
const BUSY_BEAVER_RULES: Rule[] = [
  [0, BLANK, 1, '1', 'P'],
  [0, '1', 1, '1', 'L'],
  [1, BLANK, 0, '1', 'L'],
  [1, '1', 2, BLANK, 'L'],
  [2, BLANK, 99, '1', 'P'],
  [2, '1', 3, '1', 'L'],
  [3, BLANK, 3, '1', 'P'],
  [3, '1', 0, BLANK, 'P'],
];

function formatInput(rules: Rule[], stepLimit: number, word: string): string {
  return formatLines([[rules.length, stepLimit], ...rules, word]);
}

function createIncrementCase(
  name: string,
  word: string,
  stepLimit: number,
): TestCase {
  const trailingOneCount = word.length - 1 - word.lastIndexOf('0');
  const successor = (BigInt(`0b${word}`) + 1n).toString(2);
  return {
    name,
    input: formatInput(INCREMENT_RULES, stepLimit, word),
    expected: formatLines([
      'TAK',
      [2, word.length + trailingOneCount + 2],
      successor.padStart(word.length, '0'),
    ]),
  };
}

function createEqualRunsCase(runLength: number): TestCase {
  const word = '0'.repeat(runLength) + '1'.repeat(runLength);
  // Erasing both ends of n symbols takes 2n + 1 steps, and accepting takes 1.
  const stepCount = (runLength + 1) * (2 * runLength + 1);
  return {
    name: 'long run that erases the tape',
    input: formatInput(EQUAL_RUNS_RULES, 1_000_000, word),
    expected: formatLines(['TAK', [4, stepCount], BLANK]),
  };
}

export default defineCases({
  input:
    'Liczba reguł $m$ i limit kroków $t \\le 10^6$. Potem $m$ reguł: stan, odczytany symbol, nowy stan, zapisywany symbol i ruch (`L` albo `P`). Na końcu słowo wejściowe (do $10^5$ znaków) lub `_`, gdy jest puste. Stany to liczby od 0 do 99 (początkowy to 0), a symbole to cyfry, litery łacińskie i `_`.',
  output:
    '`TAK`, jeśli maszyna stanęła po najwyżej $t$ krokach, albo `NIE`. W drugim wierszu ostatni stan i liczba kroków. W trzecim taśma bez pustych komórek na brzegach lub `_`, gdy cała jest pusta.',
  cases: [
    createIncrementCase('worked example', '1011', 100),
    createIncrementCase('halts exactly at the step limit', '111', 8),
    {
      name: 'step limit one too low',
      input: formatInput(INCREMENT_RULES, 7, '1011'),
      expected: formatLines(['NIE', [1, 7], '1000']),
    },
    {
      name: 'no rules and a zero step limit',
      input: formatInput([], 0, '0'),
      expected: formatLines(['TAK', [0, 0], '0']),
    },
    {
      name: 'moves left forever',
      input: formatInput([[0, BLANK, 0, 'x', 'L']], 50, BLANK),
      expected: formatLines(['NIE', [0, 50], 'x'.repeat(50)]),
    },
    {
      name: 'moves right forever',
      input: formatInput([[0, BLANK, 0, 'x', 'P']], 50, BLANK),
      expected: formatLines(['NIE', [0, 50], 'x'.repeat(50)]),
    },
    {
      name: 'maximum word length',
      input: formatInput(
        [[0, 'a', 0, 'A', 'P']],
        MAX_WORD_LENGTH,
        'a'.repeat(MAX_WORD_LENGTH),
      ),
      expected: formatLines([
        'TAK',
        [0, MAX_WORD_LENGTH],
        'A'.repeat(MAX_WORD_LENGTH),
      ]),
    },
    {
      name: 'busy beaver with an inner blank',
      input: formatInput(BUSY_BEAVER_RULES, 1000, BLANK),
      expected: formatLines(['TAK', [99, 107], `1_${'1'.repeat(12)}`]),
    },
    createIncrementCase(
      'random 500-bit number',
      createRandom(1).string(500, '01'),
      2000,
    ),
    createEqualRunsCase(150),
  ],
});
