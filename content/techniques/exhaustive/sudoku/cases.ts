import {defineCases, formatLines, type Checker, type TestCase} from '@cases';

const WORKED_EXAMPLE = [
  '530900007',
  '004006950',
  '800000000',
  '271050400',
  '000000000',
  '006080279',
  '000000006',
  '025300700',
  '600005048',
];
const HARD_PUZZLE = [
  '709010800',
  '060007000',
  '001000560',
  '070008009',
  '894000256',
  '200500070',
  '085000700',
  '000900080',
  '007040905',
];
const EMPTY_ROWS = Array<string>(9).fill('000000000');

function parseDigits(text: string): number[] {
  return Array.from(text.replace(/\s/g, '').replace(/\./g, '0'), Number);
}

/** Whether the digit at `index` occurs again in its row, column or block. */
function hasConflict(digits: number[], index: number): boolean {
  const row = Math.floor(index / 9);
  const column = index % 9;
  const blockStart = 9 * (row - (row % 3)) + column - (column % 3);
  const isDuplicate = (other: number): boolean =>
    other !== index && digits[other] === digits[index];
  for (let i = 0; i < 9; i++) {
    if (
      isDuplicate(9 * row + i) ||
      isDuplicate(9 * i + column) ||
      isDuplicate(blockStart + 9 * Math.floor(i / 3) + (i % 3))
    ) {
      return true;
    }
  }
  return false;
}

/** Brute force: tries all nine digits in the first empty cell. */
function fillInOrder(digits: number[]): boolean {
  const index = digits.indexOf(0);
  if (index === -1) {
    return true;
  }
  for (let digit = 1; digit <= 9; digit++) {
    digits[index] = digit;
    if (!hasConflict(digits, index) && fillInOrder(digits)) {
      return true;
    }
  }
  digits[index] = 0;
  return false;
}

function solveByBruteForce(input: string): string {
  const digits = parseDigits(input);
  const hasDuplicate = digits.some(
    (digit, index) => digit !== 0 && hasConflict(digits, index),
  );
  return !hasDuplicate && fillInOrder(digits)
    ? digits.join('').replace(/.{9}/g, '$&\n')
    : 'BRAK\n';
}

/** `input` must have at most one solution. */
function createCase(name: string, input: string): TestCase {
  return {name, input, expected: solveByBruteForce(input)};
}

const checkFullBoard: Checker = ({output}) => {
  if (!/^([1-9]{9}\n){8}[1-9]{9}$/.test(output)) {
    return 'Expected 9 rows of 9 non-zero digits.';
  }
  const digits = parseDigits(output);
  const index = digits.findIndex((_, i) => hasConflict(digits, i));
  return index === -1 ? null : `The digit at index ${index} is a duplicate.`;
};

export default defineCases({
  input:
    'Plansza zapisana wierszami, razem 81 znaków. Puste pole to `0` albo kropka. Odstępy i końce wierszy są pomijane.',
  output:
    'Dziewięć wierszy po dziewięć cyfr albo `BRAK`, gdy planszy nie da się uzupełnić. Jeśli rozwiązań jest więcej, program wypisuje jedno z nich.',
  cases: [
    createCase('worked example', formatLines(WORKED_EXAMPLE)),
    createCase('no empty cells', solveByBruteForce(WORKED_EXAMPLE.join(''))),
    createCase(
      'one line with dots and spaces',
      formatLines([WORKED_EXAMPLE]).replace(/0/g, '.'),
    ),
    {
      name: 'empty board',
      input: formatLines(EMPTY_ROWS),
      check: checkFullBoard,
    },
    createCase(
      'duplicate givens in a block',
      formatLines([...EMPTY_ROWS.slice(2), '000000090', '000000009']),
    ),
    createCase('full board of duplicates', formatLines(['1'.repeat(81)])),
    createCase(
      'consistent givens without a solution',
      formatLines(['530910007', ...WORKED_EXAMPLE.slice(1)]),
    ),
    createCase('many backtracks', formatLines(HARD_PUZZLE)),
  ],
});
