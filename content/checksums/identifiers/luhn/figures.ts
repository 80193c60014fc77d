import {drawArrayRows, drawFlowchart} from '@kit';
import {computeLuhnSum, doubleDigit, generateTerms} from './algorithm';

const NUMBER = '74389065';
const DIGITS = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9];

const terms = [...generateTerms(NUMBER)].reverse();
const differences = DIGITS.map(digit => (doubleDigit(digit) - digit + 10) % 10);

export const flowchart = drawFlowchart([
  {input: 'd, n'},
  'S ← 0',
  {
    for: 'k',
    from: 1,
    to: 'n',
    do: ['x ← d[n − k]', {if: 'k mod 2 = 0', then: ['x ← f(x)']}, 'S ← S + x'],
  },
  {return: 'S mod 10 = 0'},
]);

export const trace = drawArrayRows([
  {
    label: 'od końca',
    values: terms.map(({index}) => NUMBER.length - index),
    tone: {fill: 'none', stroke: 'none', color: 'text-secondary'},
  },
  {
    label: 'cyfra',
    values: NUMBER,
    tones: index => terms[index].doubled !== null && 'warning',
  },
  {
    label: 'razy 2',
    values: terms.map(({doubled}) => doubled),
    tones: index => (terms[index].doubled === null ? 'muted' : 'warning'),
  },
  {
    label: 'składnik',
    values: terms.map(({value}) => value),
    tone: 'success',
    ranges: [
      {
        from: 0,
        to: NUMBER.length - 1,
        label: `S = ${computeLuhnSum(NUMBER)}`,
        side: 'bottom',
      },
    ],
  },
]);

export const permutation = drawArrayRows([
  {label: 'x', values: DIGITS},
  {label: 'f(x)', values: DIGITS.map(doubleDigit), tone: 'success'},
  {
    label: 'f(x) − x\nmod 10',
    values: differences,
    tones: digit => differences[digit] === 0 && 'danger',
    arcs: [
      {
        from: 0,
        to: 9,
        swap: true,
        side: 'bottom',
        tone: 'danger',
        label: 'ta sama różnica',
      },
    ],
  },
]);
