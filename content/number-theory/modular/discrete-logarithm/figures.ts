import {
  addTitle,
  drawArray,
  drawArrow,
  drawBrace,
  drawCircle,
  drawFlowchart,
  drawLine,
  drawPlot,
  drawText,
  overlay,
  stackVertically,
  type Drawing,
} from '@kit';

const BASE = 2;
const TARGET = 5;
const MODULUS = 37;
const BLOCK_SIZE = Math.floor(Math.sqrt(MODULUS)) + 1;
const AXIS_SCALE = 10;

interface Trace {
  babySteps: number[];
  giantSteps: number[];
  /** The index in `babySteps` of the last giant step's value. */
  matchIndex: number;
}

function traceSearch(): Trace {
  const babySteps: number[] = [];
  let multiplier = 1;
  while (babySteps.length < BLOCK_SIZE) {
    babySteps.push((TARGET * multiplier) % MODULUS);
    multiplier = (multiplier * BASE) % MODULUS;
  }
  const giantSteps: number[] = [];
  let value = 1;
  do {
    value = (value * multiplier) % MODULUS;
    giantSteps.push(value);
  } while (!babySteps.includes(value));
  return {babySteps, giantSteps, matchIndex: babySteps.lastIndexOf(value)};
}

const trace = traceSearch();
const logarithm = trace.giantSteps.length * BLOCK_SIZE - trace.matchIndex;

function drawPowers(): Drawing {
  const points = Array.from({length: MODULUS - 1}, (_, x) => ({
    x,
    y: BASE ** x % MODULUS,
  }));
  return drawPlot(
    {
      x: {range: [-1, MODULUS - 1], title: 'wykładnik x'},
      y: {range: [0, 40], title: `${BASE}^{x} mod ${MODULUS}`},
      height: 200,
    },
    [
      {
        horizontal: TARGET,
        dashed: true,
        tone: 'accent',
        label: `reszta ${TARGET}`,
      },
      {points, tone: 'primary', radius: 3},
      {
        point: points[logarithm],
        tone: 'success',
        radius: 6,
        label: `x = ${logarithm}`,
      },
    ],
  );
}

function drawMeeting({babySteps, giantSteps, matchIndex}: Trace): Drawing {
  return stackVertically(
    [
      addTitle(
        drawArray(babySteps, {
          cellWidth: 42,
          indexes: babySteps.map((_, index) => `j = ${index}`),
          tones: index => (index === matchIndex ? 'success' : 'info'),
          pointers: [{index: matchIndex, label: 'trafienie', tone: 'success'}],
        }),
        `małe kroki: ${TARGET} · ${BASE}^{j} mod ${MODULUS}`,
      ),
      addTitle(
        drawArray(giantSteps, {
          cellWidth: 42,
          indexes: giantSteps.map((_, index) => `i = ${index + 1}`),
          tone: 'primary',
          tones: {[giantSteps.length - 1]: 'success'},
          pointers: [
            {index: giantSteps.length - 1, label: 'trafienie', tone: 'success'},
          ],
        }),
        `duże kroki: ${giantSteps[0]}^{i} mod ${MODULUS}`,
      ),
    ],
    {gap: 18},
  );
}

function getAxisPoint(exponent: number, y = 0): {x: number; y: number} {
  return {x: exponent * AXIS_SCALE, y};
}

function drawJumps({babySteps, giantSteps, matchIndex}: Trace): Drawing {
  const landings = giantSteps.map((_, index) => (index + 1) * BLOCK_SIZE);
  const babyStepBox = {
    ...getAxisPoint(logarithm - 0.5),
    width: BLOCK_SIZE * AXIS_SCALE,
    height: 26,
  };
  return overlay(
    drawLine(getAxisPoint(0), getAxisPoint(logarithm + BLOCK_SIZE)),
    Array.from({length: logarithm}, (_, exponent) =>
      drawLine(getAxisPoint(exponent, -3), getAxisPoint(exponent, 3)),
    ),
    babySteps.map((_, index) =>
      drawCircle(getAxisPoint(logarithm + index), 4, {
        tone: index === matchIndex ? 'success' : 'info',
        solid: index === matchIndex,
      }),
    ),
    landings.map((exponent, index) =>
      drawArrow(
        getAxisPoint(exponent - BLOCK_SIZE, -7),
        getAxisPoint(exponent, -7),
        {tone: 'primary', bend: 24, label: `i = ${index + 1}`},
      ),
    ),
    [0, ...landings].map(exponent =>
      drawText(String(exponent), getAxisPoint(exponent, 17)),
    ),
    drawText('x', getAxisPoint(logarithm, 17), {
      tone: 'info',
      font: 'semibold',
    }),
    drawBrace(babyStepBox, 'bottom', {label: 'małe kroki', tone: 'info'}),
  );
}

export const powers = drawPowers();

export const flowchart = drawFlowchart([
  {input: 'a, b, m'},
  {if: 'b = 1 mod m', then: [{output: '0'}, {stop: true}]},
  'n ← ⌊√m⌋ + 1\nT ← pusta tablica\n(s, j) ← (1, 0)',
  {while: 'j < n', do: ['T[(b · s) mod m] ← j\ns ← (s · a) mod m\nj ← j + 1']},
  '(w, i) ← (1, 0)',
  {
    while: 'i < n',
    do: [
      'i ← i + 1\nw ← (w · s) mod m',
      {if: 'T ma klucz w', then: [{output: 'i · n − T[w]'}, {stop: true}]},
    ],
  },
  {output: 'BRAK'},
]);

export const meeting = drawMeeting(trace);

export const jumps = drawJumps(trace);
