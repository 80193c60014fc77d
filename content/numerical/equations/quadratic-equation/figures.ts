import {
  addLegend,
  drawArrayRows,
  drawFlowchart,
  drawPlot,
  drawSteps,
  type Coordinates,
  type Drawing,
} from '@kit';

const MINUS_B = 80;
const DISCRIMINANT_ROOT = Math.sqrt(MINUS_B ** 2 - 4);
/** The index of the first digit that four-digit precision drops from 79,97…. */
const FIRST_DROPPED_INDEX = 5;
const FIXED_POINT_ONE = 2n ** 160n;
const REFERENCE_ITERATION_COUNT = 30;

function drawSubtraction(fractionDigits: number): Drawing {
  const root = Number(DISCRIMINANT_ROOT.toFixed(fractionDigits));
  const [minuend, subtrahend, difference] = [MINUS_B, root, MINUS_B - root].map(
    value => value.toFixed(fractionDigits).replace('.', ','),
  );
  const offset = minuend.length - difference.length;
  return drawArrayRows(
    [
      {label: '−b', values: minuend},
      {
        label: '√Δ',
        values: subtrahend,
        tones: index => index >= FIRST_DROPPED_INDEX && 'danger',
      },
      {
        label: 'różnica',
        values: difference,
        offset,
        tones: index => index + offset >= FIRST_DROPPED_INDEX && 'danger',
      },
    ],
    {font: 'mono', cellWidth: 26, cellHeight: 28, rowGap: 4},
  );
}

/** Compares `root` with the fixed point of x = 1 / (`minusB` − x). */
function computeRelativeError(root: number, minusB: number): number {
  let reference = 0n;
  for (let i = 0; i < REFERENCE_ITERATION_COUNT; i++) {
    reference =
      FIXED_POINT_ONE ** 2n / (BigInt(minusB) * FIXED_POINT_ONE - reference);
  }
  const error = BigInt(root * Number(FIXED_POINT_ONE)) - reference;
  return Math.abs(Number(error) / Number(reference));
}

function drawErrorGrowth(): Drawing {
  const schoolErrors: Coordinates[] = [];
  const stableErrors: Coordinates[] = [];
  for (let minusB = 10; minusB <= 1e9; minusB *= 10) {
    const discriminantRoot = Math.sqrt(minusB * minusB - 4);
    const schoolRoot = (minusB - discriminantRoot) / 2;
    const q = (minusB + discriminantRoot) / 2;
    schoolErrors.push([minusB, computeRelativeError(schoolRoot, minusB)]);
    stableErrors.push([minusB, computeRelativeError(1 / q, minusB)]);
  }
  return drawPlot(
    {
      x: {range: [10, 1e9], log: true, title: '|b|'},
      y: {range: [1e-18, 10], log: true, title: 'błąd względny'},
    },
    [
      {
        polyline: schoolErrors,
        markers: true,
        tone: 'danger',
        label: 'wzór szkolny',
      },
      {
        polyline: stableErrors,
        markers: true,
        tone: 'success',
        label: 'wzór stabilny',
      },
    ],
  );
}

export const cancellation = addLegend(
  drawSteps(
    [
      {label: 'osiem cyfr znaczących', drawing: drawSubtraction(6)},
      {label: 'cztery cyfry znaczące', drawing: drawSubtraction(2)},
    ],
    {columns: 1, numbered: false},
  ),
  [{tone: 'danger', label: 'cyfry tracone przy zaokrągleniu'}],
);

export const flowchart = drawFlowchart([
  {input: 'a, b, c'},
  'Δ ← b² − 4ac',
  {if: 'Δ < 0', then: [{return: 'brak'}]},
  {if: 'Δ = 0', then: [{return: '−b / (2a)'}]},
  {if: 'b < 0', then: ['q ← (−b + √Δ) / 2'], else: ['q ← (−b − √Δ) / 2']},
  {return: 'q / a, c / q'},
]);

export const errorGrowth = drawErrorGrowth();
