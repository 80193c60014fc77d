import {
  addLegend,
  drawArrayRows,
  drawSteps,
  drawTable,
  type Drawing,
  type Tone,
} from '@kit';

interface LetterStep {
  /** Null for H and W after the first letter. */
  digit: string | null;
  /** The character that this letter appends to the code. */
  output: string | null;
}

const DIGITS = '01230120022455012623010202';
const CODE_LENGTH = 4;

function getDigit(letter: string): string {
  return DIGITS[letter.charCodeAt(0) - 'A'.charCodeAt(0)];
}

function traceSoundex(name: string): LetterStep[] {
  const [first, ...rest] = name.toUpperCase();
  let previous = getDigit(first);
  const steps: LetterStep[] = [{digit: previous, output: first}];
  for (const letter of rest) {
    if (letter === 'H' || letter === 'W') {
      steps.push({digit: null, output: null});
      continue;
    }
    const digit = getDigit(letter);
    const startsRun = digit !== '0' && digit !== previous;
    steps.push({digit, output: startsRun ? digit : null});
    previous = digit;
  }
  return steps;
}

function encodeName(name: string): string {
  const outputs = traceSoundex(name).map(({output}) => output ?? '');
  return outputs.join('').padEnd(CODE_LENGTH, '0').slice(0, CODE_LENGTH);
}

function getTone({digit, output}: LetterStep): Tone {
  if (output !== null) {
    return 'success';
  }
  if (digit === null) {
    return 'muted';
  }
  return digit === '0' ? 'neutral' : 'danger';
}

function drawEncoding(name: string): Drawing {
  const steps = traceSoundex(name);
  return drawArrayRows(
    [
      {label: 'litera', values: name.toUpperCase()},
      {
        label: 'cyfra',
        values: steps.map(({digit}) => digit ?? '–'),
        tones: steps.map(getTone),
      },
      {
        label: 'do kodu',
        values: steps.map(({output}) => output),
        tones: index => (steps[index].output ? 'success' : 'muted'),
      },
    ],
    {cellWidth: 32, cellHeight: 28, rowGap: 4},
  );
}

export const encoding = addLegend(
  drawSteps(
    ['Schmidt', 'Fuchs', 'Tymczak'].map(name => ({
      label: `${name} → ${encodeName(name)}`,
      drawing: drawEncoding(name),
    })),
    {columns: 1, numbered: false},
  ),
  [
    {tone: 'success', label: 'początek serii'},
    {tone: 'danger', label: 'dalszy ciąg serii'},
  ],
);

const INDEXED_NAMES =
  'Fuchs Fuks Kowalski Kulesza Novak Nowak Schmidt Smith Szmidt Szmit'.split(
    ' ',
  );
const codes = [...new Set(INDEXED_NAMES.map(encodeName))].sort();

export const groups = drawTable(
  codes.map(code => [
    code,
    INDEXED_NAMES.filter(name => encodeName(name) === code).join(', '),
  ]),
  {
    headers: ['kod', 'nazwiska w bazie'],
    align: 'left',
    tones: row => codes[row] === encodeName('Szmit') && 'success',
  },
);
