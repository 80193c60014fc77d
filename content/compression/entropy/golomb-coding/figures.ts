import {drawPlot, drawTable, drawTree, type Tone, type TreeData} from '@kit';
import {
  SAMPLE,
  encodeGolomb,
  formatCodeword,
  listRemainderCodes,
} from './algorithm';

const ZERO_PROBABILITY = 7 / 8;
/** Longer gaps have a total probability under 1e-17. */
const GAP_LIMIT = 300;
const MIN_DIVISOR = 2;
const MAX_DIVISOR = 16;

const COLUMN_TONES: (Tone | null)[] = [null, null, null, 'warning', 'primary'];

const remainderCodes = listRemainderCodes(SAMPLE.divisor);

function buildRemainderTree(prefix: string): TreeData {
  const edge = {label: prefix.slice(-1)};
  const remainder = remainderCodes.indexOf(prefix);
  if (remainder !== -1) {
    return {
      label: `r = ${remainder}`,
      shape: 'box',
      tone: 'primary',
      note: prefix,
      edge,
    };
  }
  return {
    label: '',
    children: [
      buildRemainderTree(`${prefix}0`),
      buildRemainderTree(`${prefix}1`),
    ],
    edge,
  };
}

export const remainders = drawTree(buildRemainderTree(''), {nodeSize: 28});

export const encoding = drawTable(
  encodeGolomb(SAMPLE.values, SAMPLE.divisor).map((codeword, index) => [
    SAMPLE.values[index],
    codeword.quotient,
    codeword.remainder,
    codeword.quotientBits,
    codeword.remainderBits,
  ]),
  {
    headers: ['x', 'q', 'r', 'bity ilorazu', 'bity reszty'],
    align: ['right', 'right', 'right', 'right', 'left'],
    font: ['semibold', 'regular', 'regular', 'mono', 'mono'],
    tones: (_, column) => COLUMN_TONES[column],
  },
);

const gaps = Array.from({length: GAP_LIMIT}, (_, gap) => gap);
const probabilities = gaps.map(
  gap => (1 - ZERO_PROBABILITY) * ZERO_PROBABILITY ** gap,
);
const entropy = probabilities.reduce((sum, p) => sum - p * Math.log2(p), 0);

function computeMeanLength(divisor: number): number {
  return encodeGolomb(gaps, divisor)
    .map(formatCodeword)
    .reduce((sum, bits, gap) => sum + probabilities[gap] * bits.length, 0);
}

const meanLengths = Array.from(
  {length: MAX_DIVISOR - MIN_DIVISOR + 1},
  (_, index) => MIN_DIVISOR + index,
).map(divisor => ({x: divisor, y: computeMeanLength(divisor)}));

export const parameter = drawPlot(
  {
    x: {
      range: [1, MAX_DIVISOR + 1],
      ticks: [2, 4, 5, 8, 12, 16],
      title: 'dzielnik m',
    },
    y: {range: [4.2, 5.4], title: 'bity na liczbę'},
  },
  [
    {horizontal: entropy, dashed: true, tone: 'success', label: 'entropia'},
    {
      polyline: meanLengths,
      markers: true,
      tone: 'primary',
      name: 'kod Golomba',
    },
    {
      points: meanLengths.filter(({x}) => Number.isInteger(Math.log2(x))),
      radius: 5.5,
      tone: 'warning',
      name: "kod Rice'a",
    },
  ],
);
