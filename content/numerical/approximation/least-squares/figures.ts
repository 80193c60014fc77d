import {
  drawPlane,
  drawPlot,
  formatCellValue,
  type Mark,
  type Point,
} from '@kit';
import {
  SAMPLE_POINTS,
  computeSquaredError,
  evaluateLine,
  fitLeastSquares,
} from './algorithm';

const {centroid, line} = fitLeastSquares(SAMPLE_POINTS);

function createResidualMarks({x, y}: Point): Mark[] {
  const residual = y - evaluateLine(line, x);
  return [
    {
      rect: [
        [x, y],
        [x - residual, y - residual],
      ],
      tone: 'warning',
      strokeWidth: 1,
    },
    {
      point: [x, y],
      label: formatCellValue(residual),
      labelSide: residual > 0 ? 'top' : 'bottom',
    },
  ];
}

function computeErrorForSlope(slope: number): number {
  const intercept = centroid.y - slope * centroid.x;
  return computeSquaredError(SAMPLE_POINTS, {slope, intercept});
}

function createErrorMark(slope: number): Mark {
  const error = computeErrorForSlope(slope);
  return {point: [slope, error], label: `E = ${formatCellValue(error)}`};
}

const validPoints = SAMPLE_POINTS.slice(0, -1);
const replacedPoint = SAMPLE_POINTS[SAMPLE_POINTS.length - 1];
const outlierPoint = {x: replacedPoint.x, y: 0};
const outlierLine = fitLeastSquares([...validPoints, outlierPoint]).line;

export const residuals = drawPlane({x: [0, 10], y: [0, 8]}, [
  ...SAMPLE_POINTS.flatMap(createResidualMarks),
  {fn: x => evaluateLine(line, x), tone: 'success', strokeWidth: 2},
  {
    text: `y = ${formatCellValue(line.slope)}x + ${formatCellValue(line.intercept)}`,
    at: [7.5, 1.5],
    tone: 'success',
  },
]);

export const errorBySlope = drawPlot(
  {
    x: {range: [0, 1.2], title: 'nachylenie a'},
    y: {range: [0, 20], title: 'suma kwadratów reszt'},
    height: 150,
  },
  [
    {fn: computeErrorForSlope, tone: 'primary'},
    createErrorMark(0),
    {...createErrorMark(line.slope), tone: 'success'},
  ],
);

export const outlier = drawPlot(
  {
    x: {range: [0, 10], title: 'rozmiar w MB'},
    y: {range: [0, 8], title: 'czas w sekundach'},
  },
  [
    {
      fn: x => evaluateLine(line, x),
      tone: 'success',
      dashed: true,
      name: 'poprawne dane',
    },
    {
      fn: x => evaluateLine(outlierLine, x),
      tone: 'danger',
      name: 'z błędnym pomiarem',
    },
    {segment: [replacedPoint, outlierPoint], tone: 'neutral', strokeWidth: 1},
    {points: validPoints, tone: 'neutral'},
    {point: replacedPoint, tone: 'neutral', hollow: true},
    {point: outlierPoint, tone: 'danger'},
  ],
);
