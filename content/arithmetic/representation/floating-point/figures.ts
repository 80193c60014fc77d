import {
  addTitle,
  drawBeforeAfter,
  drawBits,
  drawBrace,
  drawCircle,
  drawFlowchart,
  drawLine,
  drawTable,
  drawText,
  formatBits,
  formatCellValue,
  overlay,
  type Drawing,
  type Tone,
} from '@kit';
import {
  EXPONENT_BIAS,
  EXPONENT_BIT_COUNT,
  MANTISSA_BIT_COUNT,
  encodeFloat,
  formatFraction,
  type EncodingStep,
} from './algorithm';

const DOUBLING_COUNT = 6;
const AXIS_SCALE = 42;
const VALUES_PER_EXPONENT = 4;

const exactSteps = [...encodeFloat({numerator: -13625n, denominator: 1000n})];
const tenthSteps = [...encodeFloat({numerator: 1n, denominator: 10n})];

function drawFields(step: EncodingStep, lastBitTone?: Tone): Drawing {
  const bits =
    step.sign +
    formatBits(step.exponent + EXPONENT_BIAS, EXPONENT_BIT_COUNT) +
    formatBits(step.mantissa, MANTISSA_BIT_COUNT);
  return drawBits(bits, {
    indexes: false,
    groups: [
      {length: 1, label: 'znak', tone: 'accent'},
      {length: EXPONENT_BIT_COUNT, label: 'cecha', tone: 'info'},
      {length: MANTISSA_BIT_COUNT, label: 'mantysa', tone: 'success'},
    ],
    tones: {[bits.length - 1]: lastBitTone && {tone: lastBitTone, solid: true}},
  });
}

function drawDoublings(): Drawing {
  const steps = tenthSteps.filter(
    ({phase}) => phase === 'exponent' || phase === 'bit',
  );
  const rows = steps
    .slice(0, DOUBLING_COUNT)
    .map(({fraction}, index) => [
      index + 1,
      formatFraction(fraction),
      formatFraction({...fraction, numerator: 2n * fraction.numerator}),
      steps[index + 1].mantissa % 2,
    ]);
  const initialFraction = formatFraction(steps[0].fraction);
  return drawTable(rows, {
    headers: ['krok', 'ułamek u', '2 · u', 'bit'],
    tones: (row, column) =>
      column === 3
        ? 'success'
        : rows[row][column] === initialFraction && 'primary',
  });
}

function drawRounding(): Drawing {
  const [truncated, rounded] = tenthSteps.slice(-2);
  return drawBeforeAfter(
    addTitle(drawFields(truncated, 'primary'), 'po 23 podwojeniach'),
    addTitle(drawFields(rounded, 'primary'), 'po zaokrągleniu'),
    {label: `zostało u = ${formatFraction(truncated.fraction)}`},
  );
}

function drawExponentRange(exponent: number): Drawing {
  const start = 2 ** exponent * AXIS_SCALE;
  const points = Array.from(
    {length: VALUES_PER_EXPONENT + 1},
    (_, mantissa) => ({
      x: start * (1 + mantissa / VALUES_PER_EXPONENT),
      y: 0,
    }),
  );
  const gap = 2 ** exponent / VALUES_PER_EXPONENT;
  return overlay(
    drawLine({x: start, y: 0}, {x: 2 * start, y: 0}),
    points.map(point => drawCircle(point, 3, {tone: 'primary', solid: true})),
    drawBrace({x: start + 1, y: -6, width: start - 2, height: 12}, 'top', {
      label: `co ${formatCellValue(gap)}`,
      maxWidth: 60,
    }),
  );
}

export const fields = drawFields(exactSteps[exactSteps.length - 1]);

export const flowchart = drawFlowchart(
  [
    {call: 'wyznacz s oraz e,\nsprowadź x do [1, 2)'},
    'u ← x − 1\nm ← 0',
    {
      for: 'i',
      from: 1,
      to: MANTISSA_BIT_COUNT,
      do: ['bit ← część całkowita z 2 · u\nu ← 2 · u − bit\nm ← 2 · m + bit'],
    },
    {if: 'u > 1/2 lub\n(u = 1/2 oraz\nm mod 2 = 1)', then: ['m ← m + 1']},
    {if: 'm = 2^{23}', then: ['m ← 0\ne ← e + 1']},
    {return: 's, e + 127, m'},
  ],
  {start: 'koduj(x)'},
);

export const doublings = drawDoublings();

export const rounding = drawRounding();

export const spacing = overlay(
  [0, 1, 2].map(drawExponentRange),
  [1, 2, 3, 4, 5, 6, 7, 8].map(value =>
    drawText(String(value), {x: value * AXIS_SCALE, y: 18}),
  ),
);
