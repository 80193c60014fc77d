import {
  addCaption,
  drawArrayRows,
  drawRect,
  drawText,
  overlay,
  type Drawing,
} from '@kit';

const EAN = '9788395127434';
const ISBN_10 = '839512743X';

// Set A of EAN-13. Set C is its complement, and set B is set C reversed.
const SET_A_PATTERNS = [
  '0001101',
  '0011001',
  '0010011',
  '0111101',
  '0100011',
  '0110001',
  '0101111',
  '0111011',
  '0110111',
  '0001011',
];
// The sets of digits 1 to 12 when digit 0 is 9.
const SYMBOL_SETS = 'ABBABACCCCCC';
const MODULE_WIDTH = 2.5;
const BAR_HEIGHT = 84;
const GUARD_HEIGHT = 98;
const BAR_COLOR = '#000000';
const BACKGROUND_COLOR = '#ffffff';

interface Segment {
  modules: string;
  /** Absent for a guard pattern. */
  digit?: string;
}

function encodeDigit(digit: string, index: number): Segment {
  const setA = [...SET_A_PATTERNS[Number(digit)]];
  const setC = setA.map(bit => (bit === '0' ? '1' : '0'));
  const sets: Record<string, string[]> = {
    A: setA,
    B: [...setC].reverse(),
    C: setC,
  };
  return {digit, modules: sets[SYMBOL_SETS[index]].join('')};
}

function drawSegment({modules, digit}: Segment, left: number): Drawing {
  const height = digit === undefined ? GUARD_HEIGHT : BAR_HEIGHT;
  const bars = [...modules.matchAll(/1+/g)].map(run =>
    drawRect(
      {
        x: left + run.index * MODULE_WIDTH,
        y: 0,
        width: run[0].length * MODULE_WIDTH,
        height,
      },
      {fill: BAR_COLOR, stroke: 'none', radius: 0},
    ),
  );
  const center = {
    x: left + (modules.length * MODULE_WIDTH) / 2,
    y: GUARD_HEIGHT,
  };
  return overlay(
    bars,
    digit !== undefined &&
      drawText(digit, center, {font: 'mono', size: 16, color: BAR_COLOR}),
  );
}

function drawBarcode(): Drawing {
  const symbols = [...EAN.slice(1)].map(encodeDigit);
  const segments: Segment[] = [
    {modules: '0000000', digit: EAN[0]},
    {modules: '101'},
    ...symbols.slice(0, 6),
    {modules: '01010'},
    ...symbols.slice(6),
    {modules: '101'},
  ];
  const drawings: Drawing[] = [];
  let width = 0;
  for (const segment of segments) {
    drawings.push(drawSegment(segment, width));
    width += segment.modules.length * MODULE_WIDTH;
  }
  const background = drawRect(
    {x: -12, y: -14, width: width + 40, height: GUARD_HEIGHT + 34},
    {fill: BACKGROUND_COLOR, stroke: 'grid'},
  );
  return overlay(background, drawings);
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value);
}

function drawEanSum(): Drawing {
  const digits = [...EAN.slice(0, 12)].map(Number);
  const groups = [1, 3].map((weight, parity) => {
    const values = digits.filter((_, index) => index % 2 === parity);
    return {weight, values, sum: sumValues(values)};
  });
  const total = sumValues(groups.map(({weight, sum}) => weight * sum));
  const rows = drawArrayRows(
    groups.map(({weight, values, sum}, row) => ({
      label: `waga ${weight}`,
      values: [...values, sum],
      notes: [...values.map((_, column) => `d_{${2 * column + row}}`), 'razem'],
      gapsBefore: [values.length],
      tones: {[values.length]: 'primary'},
    })),
  );
  return addCaption(
    rows,
    `S = ${groups[0].sum} + 3 · ${groups[1].sum} = ${total}, cyfra kontrolna ${(10 - (total % 10)) % 10}`,
  );
}

function drawIsbnSum(): Drawing {
  const values = [...ISBN_10].map(symbol =>
    symbol === 'X' ? 10 : Number(symbol),
  );
  const weights = values.map((_, index) => 10 - index);
  const products = values.map((value, index) => value * weights[index]);
  const total = sumValues(products);
  const rows = drawArrayRows([
    {label: 'znak', values: ISBN_10, tones: {9: 'accent'}},
    {label: 'waga', values: weights, tone: 'muted'},
    {
      label: 'iloczyn',
      values: products,
      tones: {9: 'accent'},
      ranges: [
        {from: 0, to: 8, label: `${total - products[9]}`, side: 'bottom'},
      ],
    },
  ]);
  return addCaption(rows, `razem ${total} = ${total / 11} · 11`);
}

export const barcode = drawBarcode();

export const eanSum = drawEanSum();

export const isbnSum = drawIsbnSum();
