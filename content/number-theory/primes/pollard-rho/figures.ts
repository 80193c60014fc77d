import {
  ORIGIN,
  drawFlowchart,
  drawGraph,
  drawPlot,
  drawTable,
  rotatePoint,
  type Drawing,
} from '@kit';
import {FIRST_TERM, getNextTerm, pollardRho} from './algorithm';

const CYCLE_ENTRY = {x: -1, y: 0};
const TAIL_SPACING = 0.85;
const SAMPLE_SIZE = 50;
const MAGNITUDES = [1e3, 1e4, 1e5, 1e6, 1e7];

const steps = [...pollardRho(8549)];
const lastStep = steps[steps.length - 1];
const factor = lastStep.divisor;

function drawRho(): Drawing {
  const residues: number[] = [];
  let term = FIRST_TERM;
  while (!residues.includes(term)) {
    residues.push(term);
    term = getNextTerm(term, factor);
  }
  const tailLength = residues.indexOf(term);
  const degreesPerVertex = 360 / (residues.length - tailLength);
  const meetingIndex = residues.indexOf(lastStep.x % factor);
  return drawGraph(
    {
      vertices: residues.length,
      directed: true,
      labels: residues,
      edges: residues.map((residue, index) => ({
        from: index,
        to: residues.indexOf(getNextTerm(residue, factor)),
      })),
    },
    {
      positions: residues.map((_, index) =>
        index < tailLength
          ? {x: CYCLE_ENTRY.x, y: (tailLength - index) * TAIL_SPACING}
          : rotatePoint(
              CYCLE_ENTRY,
              ORIGIN,
              (index - tailLength) * degreesPerVertex,
            ),
      ),
      maxWidth: 190,
      height: 340,
      radius: 13,
      tones: {[meetingIndex]: 'success'},
      notes: residues.map((_, index) =>
        index === meetingIndex
          ? {
              text: `x_{${steps.length}}, x_{${2 * steps.length}}`,
              tone: 'success' as const,
            }
          : `x_{${index}}`,
      ),
    },
  );
}

function isPrime(n: number): boolean {
  for (let divisor = 2; divisor * divisor <= n; divisor++) {
    if (n % divisor === 0) {
      return false;
    }
  }
  return true;
}

function measureMeanStepCount(minPrime: number): number {
  const counts: number[] = [];
  for (let n = minPrime; counts.length < SAMPLE_SIZE; n++) {
    if (isPrime(n)) {
      counts.push([...pollardRho(n)].length);
    }
  }
  return counts.reduce((sum, count) => sum + count) / SAMPLE_SIZE;
}

export const rho = drawRho();

export const flowchart = drawFlowchart([
  {input: 'n'},
  {if: 'n mod 2 = 0', then: [{output: '2'}, {stop: true}]},
  'c ← 1',
  {
    repeat: [
      'x ← 2\ny ← 2',
      {
        repeat: [
          'x ← (x² + c) mod n\ny ← (y² + c) mod n\ny ← (y² + c) mod n\nd ← NWD(|x − y|, n)',
        ],
        until: 'd > 1',
      },
      {if: 'd < n', then: [{output: 'd'}, {stop: true}]},
      'c ← c + 1',
    ],
  },
]);

export const trace = drawTable(
  steps.map(({x, y, divisor}, index) => [
    index + 1,
    x,
    y,
    divisor,
    x % factor,
    y % factor,
  ]),
  {
    headers: ['krok', 'x', 'y', 'NWD', `x\nmod ${factor}`, `y\nmod ${factor}`],
    tones: {
      [`${steps.length - 1},3`]: 'success',
      [`${steps.length - 1},4`]: 'warning',
      [`${steps.length - 1},5`]: 'warning',
    },
  },
);

export const stepCounts = drawPlot(
  {
    x: {
      range: [5e2, 2e7],
      log: true,
      title: 'czynnik p',
      ticks: MAGNITUDES,
      format: value => `10^{${Math.round(Math.log10(value))}}`,
    },
    y: {range: [10, 1e4], log: true, title: 'liczba kroków'},
  },
  [
    {fn: Math.sqrt, dashed: true, tone: 'neutral', name: '√p'},
    {
      points: MAGNITUDES.map(x => ({x, y: measureMeanStepCount(x)})),
      tone: 'primary',
      name: 'pomiar',
    },
  ],
);
