import {
  drawArrow,
  drawLabel,
  drawLine,
  drawPlot,
  drawText,
  drawTextBox,
  formatCellValue,
  getAnchorPoint,
  offsetPoint,
  overlay,
  stackVertically,
  type Box,
  type Coordinates,
  type Drawing,
} from '@kit';

interface Complex {
  re: number;
  im: number;
}

const EXAMPLE = [1, 2, 3, 0];
const SAMPLE_COUNT = 32;
const COEFFICIENT_COUNT = 1000;
const TRANSFORM_SIZE = 2048;
const DIGIT_COUNTS = [1, 2, 3, 4, 5, 6, 7, 8];

const ROW_PITCH = 60;
const BOX_HEIGHT = 30;
const FORK_OFFSET = 36;
const COLUMNS = [
  {x: 0, width: 26, tone: 'neutral'},
  {x: 104, width: 30, tone: 'info'},
  {x: 224, width: 60, tone: 'success'},
] as const;

function multiplyComplex(a: Complex, b: Complex): Complex {
  return {re: a.re * b.re - a.im * b.im, im: a.re * b.im + a.im * b.re};
}

function convertToComplex(values: number[]): Complex[] {
  return values.map(re => ({re, im: 0}));
}

function computeTwiddleFactor(k: number, half: number): Complex {
  const angle = (-Math.PI * k) / half;
  return {re: Math.cos(angle), im: Math.sin(angle)};
}

function reverseBits(index: number, size: number): number {
  let reversed = 0;
  for (let bit = 1; bit < size; bit *= 2) {
    reversed = 2 * reversed + (index & bit ? 1 : 0);
  }
  return reversed;
}

/** Returns the array after the bit reversal and after each merging stage. */
function listStages(a: Complex[]): Complex[][] {
  const stages = [a.map((_, j) => a[reverseBits(j, a.length)])];
  for (let half = 1; half < a.length; half *= 2) {
    const y = stages[stages.length - 1];
    stages.push(
      y.map((_, j) => {
        const p = y[j & ~half];
        const t = multiplyComplex(
          computeTwiddleFactor(j % half, half),
          y[j | half],
        );
        const sign = j & half ? -1 : 1;
        return {re: p.re + sign * t.re, im: p.im + sign * t.im};
      }),
    );
  }
  return stages;
}

function computeTransform(a: Complex[]): Complex[] {
  const stages = listStages(a);
  return stages[stages.length - 1];
}

function formatGaussianInteger(value: Complex): string {
  const re = Math.round(value.re);
  const im = Math.round(value.im);
  if (im === 0) {
    return formatCellValue(re);
  }
  const magnitude = Math.abs(im) === 1 ? 'i' : `${Math.abs(im)}i`;
  if (re === 0) {
    return im < 0 ? `−${magnitude}` : magnitude;
  }
  return `${formatCellValue(re)} ${im < 0 ? '−' : '+'} ${magnitude}`;
}

function getValueBox(stage: number, row: number): Box {
  const {x, width} = COLUMNS[stage];
  return {x, y: row * ROW_PITCH, width, height: BOX_HEIGHT};
}

function drawButterfly(stage: number, topRow: number): Drawing {
  const half = 2 ** stage;
  const k = topRow % half;
  const tone = k === 0 ? 'primary' : 'accent';
  const rows = [topRow, topRow + half];
  const inputs = rows.map(row =>
    getAnchorPoint(getValueBox(stage, row), 'right'),
  );
  const outputs = rows.map(row =>
    getAnchorPoint(getValueBox(stage + 1, row), 'left'),
  );
  const forks = inputs.map(input => offsetPoint(input, FORK_OFFSET, 0));
  return overlay(
    forks.map((fork, index) => [
      drawLine(inputs[index], fork, {tone}),
      drawArrow(fork, outputs[index], {tone}),
      drawArrow(
        fork,
        offsetPoint(outputs[1 - index], 0, index === 0 ? -7 : 7),
        {tone},
      ),
    ]),
    drawTextBox(
      formatGaussianInteger(computeTwiddleFactor(k, half)),
      {x: inputs[1].x + 5, y: inputs[1].y - 12, width: 24, height: 24},
      {tone, radius: 12},
    ),
  );
}

function drawButterflies(): Drawing {
  const stages = listStages(convertToComplex(EXAMPLE));
  const lastStage = stages.length - 1;
  const rows = [...EXAMPLE.keys()];
  return overlay(
    COLUMNS.slice(0, lastStage).map(({x, width}, stage) => [
      drawText(`etap ${stage + 1}`, {
        x: (x + width + COLUMNS[stage + 1].x) / 2,
        y: -12,
      }),
      ...rows
        .filter(row => (row & (2 ** stage)) === 0)
        .map(row => drawButterfly(stage, row)),
    ]),
    stages.map((values, stage) =>
      values.map((value, row) =>
        drawTextBox(formatGaussianInteger(value), getValueBox(stage, row), {
          tone: COLUMNS[stage].tone,
        }),
      ),
    ),
    rows.map(row => [
      drawLabel(
        `a_{${reverseBits(row, EXAMPLE.length)}}`,
        getValueBox(0, row),
        'left',
      ),
      drawLabel(`y_{${row}}`, getValueBox(lastStage, row), 'right'),
    ]),
  );
}

function sampleSignal(time: number): number {
  const angle = (2 * Math.PI * time) / SAMPLE_COUNT;
  return Math.sin(3 * angle) + 0.5 * Math.cos(7 * angle);
}

function drawSpectrum(): Drawing {
  const samples = Array.from({length: SAMPLE_COUNT}, (_, j) => sampleSignal(j));
  const transform = computeTransform(convertToComplex(samples));
  return stackVertically(
    [
      drawPlot(
        {
          x: {
            range: [-1, SAMPLE_COUNT],
            ticks: [0, 8, 16, 24, 31],
            title: 'numer próbki j',
          },
          y: {range: [-2, 2], ticks: [-2, 0, 2], title: 'sygnał a_{j}'},
          height: 100,
        },
        [
          {
            fn: sampleSignal,
            range: [0, SAMPLE_COUNT - 1],
            tone: 'neutral',
            strokeWidth: 1,
          },
          {points: [...samples.entries()], radius: 3, tone: 'primary'},
        ],
      ),
      drawPlot(
        {
          x: {
            range: [-1, SAMPLE_COUNT],
            ticks: [0, 3, 7, 16, 25, 29],
            title: 'częstotliwość k',
          },
          y: {range: [0, 18], ticks: [0, 8, 16], title: 'moduł y_{k}'},
          height: 100,
        },
        [
          {
            bars: transform.map(({re, im}) => Math.hypot(re, im)),
            tone: 'success',
            solid: true,
          },
        ],
      ),
    ],
    {align: 'end'},
  );
}

function measureSquaringError(coefficient: number): number {
  const padded = Array<number>(TRANSFORM_SIZE)
    .fill(0)
    .fill(coefficient, 0, COEFFICIENT_COUNT);
  const values = computeTransform(convertToComplex(padded));
  // The inverse transform is the conjugate of the conjugates' transform.
  const conjugates = values
    .map(value => multiplyComplex(value, value))
    .map(({re, im}) => ({re, im: -im}));
  const productLength = 2 * COEFFICIENT_COUNT - 1;
  const errors = computeTransform(conjugates)
    .slice(0, productLength)
    .map(({re}, k) => {
      const computed = re / TRANSFORM_SIZE;
      const rounded = Math.round(computed);
      const termCount = Math.min(k + 1, productLength - k);
      const exact = BigInt(coefficient) ** 2n * BigInt(termCount);
      return Math.abs(Number(BigInt(rounded) - exact) + (computed - rounded));
    });
  return Math.max(...errors);
}

export const spectrum = drawSpectrum();

export const butterflies = drawButterflies();

export const roundingError = drawPlot(
  {
    x: {range: [1, 8], ticks: DIGIT_COUNTS, title: 'liczba cyfr współczynnika'},
    y: {range: [1e-12, 1e6], log: true, title: 'największy błąd iloczynu'},
  },
  [
    {horizontal: 0.5, tone: 'danger', dashed: true, label: 'granica 0,5'},
    {
      polyline: DIGIT_COUNTS.map((count): Coordinates => [
        count,
        measureSquaringError(10 ** count - 1),
      ]),
      markers: true,
      tone: 'primary',
    },
  ],
);
