import {
  addLegend,
  drawMatrix,
  drawPlot,
  drawSteps,
  formatCellValue,
  type CellTone,
  type Coordinates,
  type Drawing,
} from '@kit';
import {
  RECEIPTS,
  substituteBack,
  traceElimination,
  type Matrix,
} from './algorithm';

const MATRIX_LAYOUT = {dividerBefore: RECEIPTS.length, cellWidth: 34};
const MAX_EXPONENT = 17;

function drawElimination(): Drawing {
  const operations = traceElimination(RECEIPTS)
    .steps.filter(step => step.type === 'swap' || step.type === 'subtract')
    .map(step => ({
      label:
        step.type === 'swap'
          ? `w_{${step.pivotRow}} ↔ w_{${step.row}}`
          : `w_{${step.row}} − ${formatCellValue(step.multiplier)} · w_{${step.pivotRow}}`,
      drawing: drawMatrix(step.matrix, {
        ...MATRIX_LAYOUT,
        tones: (row, column): CellTone =>
          row === step.pivotRow && column === step.column
            ? {tone: 'accent', solid: true}
            : row === step.row && 'warning',
      }),
    }));
  return drawSteps(
    [
      {label: 'dane', drawing: drawMatrix(RECEIPTS, MATRIX_LAYOUT)},
      ...operations,
    ],
    {columns: 2},
  );
}

function eliminateWithoutPivoting([first, second]: Matrix): Matrix {
  const multiplier = second[0] / first[0];
  return [first, second.map((value, j) => value - multiplier * first[j])];
}

function measureErrors(eliminate: (system: Matrix) => Matrix): Coordinates[] {
  return Array.from({length: MAX_EXPONENT}, (_, index) => {
    const epsilon = 1 / 10 ** (index + 1);
    const [x] = substituteBack(
      eliminate([
        [epsilon, 1, 1],
        [1, 1, 2],
      ]),
    );
    // The exact value is 1 + ε / (1 − ε). Subtracting 1 first avoids rounding it.
    return [epsilon, Math.abs(x - 1 - epsilon / (1 - epsilon))];
  });
}

export const elimination = addLegend(drawElimination(), [
  {tone: 'accent', solid: true, label: 'element główny'},
  {tone: 'warning', label: 'zmieniony wiersz'},
]);

export const pivotingError = drawPlot(
  {
    x: {range: [1e-18, 1], log: true, ticks: 4, title: 'współczynnik ε'},
    y: {range: [1e-20, 1e2], log: true, title: 'błąd niewiadomej x_{0}'},
    height: 200,
  },
  [
    {
      polyline: measureErrors(eliminateWithoutPivoting),
      markers: true,
      tone: 'danger',
      label: 'bez wyboru',
    },
    {
      polyline: measureErrors(system => traceElimination(system).echelonForm),
      markers: true,
      tone: 'success',
      label: 'z wyborem',
    },
  ],
);
