import {createRandom} from '@cases';
import {
  addCaption,
  addLegend,
  drawLabel,
  drawMatrix,
  drawPlot,
  drawSteps,
  overlay,
  stackHorizontally,
  type CellTone,
  type Coordinates,
  type Drawing,
  type GridDrawing,
} from '@kit';
import {
  WORKED_EXAMPLE,
  computeDotProduct,
  decomposeLu,
  solveSystem,
  splitFactors,
  traceDecomposition,
  type DecompositionStep,
  type Matrix,
} from './algorithm';

const STEP_LABELS = {start: 'dane', swap: 'zamiana', eliminate: 'eliminacja'};
const PLOTTED_SIZES = Array.from({length: 11}, (_, index) => 10 + 5 * index);
const random = createRandom(6);

function getCellTone(
  step: DecompositionStep,
  row: number,
  column: number,
): CellTone {
  const {factors, finishedColumnCount} = step;
  if (column < row) {
    return column < finishedColumnCount && 'accent';
  }
  const isLastStep = finishedColumnCount === factors.length - 1;
  return (isLastStep || row < finishedColumnCount) && 'success';
}

function drawStep(step: DecompositionStep): Drawing {
  return addCaption(
    drawMatrix(step.factors, {
      cellWidth: 44,
      tones: (row, column) => getCellTone(step, row, column),
    }),
    `p = [${step.permutation.join(', ')}]`,
  );
}

function addMatrixName(matrix: GridDrawing, name: string): Drawing {
  return overlay(
    matrix,
    drawLabel(name, matrix.getCellBox(0, 1), 'top', {font: 'semibold', gap: 8}),
  );
}

function drawFactors(): Drawing {
  const {factors, permutation} = decomposeLu(WORKED_EXAMPLE);
  const {lower, upper} = splitFactors(factors);
  return stackHorizontally(
    [
      addMatrixName(
        drawMatrix(
          permutation.map(index => WORKED_EXAMPLE[index]),
          {cellWidth: 22},
        ),
        'PA',
      ),
      addMatrixName(
        drawMatrix(lower, {
          label: '=',
          tones: (row, column) => column < row && 'accent',
        }),
        'L',
      ),
      addMatrixName(
        drawMatrix(upper, {
          label: '·',
          cellWidth: 24,
          tones: (row, column) => column >= row && 'success',
        }),
        'U',
      ),
    ],
    {gap: 5},
  );
}

function createMaxGrowthMatrix(n: number): Matrix {
  return Array.from({length: n}, (_, i) => {
    const row = new Array<number>(n).fill(0).fill(-1, 0, i);
    row[i] = 1;
    row[n - 1] = 1;
    return row;
  });
}

/** The sine fills the whole mantissa; shorter fractions would add up exactly. */
function createRandomVector(n: number): number[] {
  return random.array(n, () => Math.sin(random.real(-Math.PI, Math.PI)));
}

function createRandomMatrix(n: number): Matrix {
  return random.array(n, () => createRandomVector(n));
}

function measureError(matrix: Matrix): Coordinates {
  const expected = createRandomVector(matrix.length);
  const b = matrix.map(row => computeDotProduct(row, expected));
  const actual = solveSystem(decomposeLu(matrix), b);
  const errors = actual.map((value, i) => Math.abs(value - expected[i]));
  return [matrix.length, Math.max(...errors)];
}

export const decomposition = addLegend(
  drawSteps(
    traceDecomposition(WORKED_EXAMPLE).map(step => ({
      label: STEP_LABELS[step.type],
      drawing: drawStep(step),
    })),
    {columns: 2},
  ),
  [
    {tone: 'accent', label: 'mnożniki, czyli L'},
    {tone: 'success', label: 'gotowa część U'},
  ],
);

export const product = drawFactors();

export const growthError = drawPlot(
  {
    x: {range: [5, 65], title: 'liczba niewiadomych n'},
    y: {range: [1e-17, 1e2], log: true, title: 'błąd rozwiązania'},
    height: 200,
  },
  [
    {
      polyline: PLOTTED_SIZES.map(createMaxGrowthMatrix).map(measureError),
      markers: true,
      tone: 'danger',
      label: 'złośliwa',
    },
    {
      polyline: PLOTTED_SIZES.map(createRandomMatrix).map(measureError),
      markers: true,
      tone: 'primary',
      label: 'losowa',
    },
  ],
);
