import {
  drawPlot,
  formatCellValue,
  type Coordinates,
  type Drawing,
  type PlotMark,
} from '@kit';
import {
  INITIAL_POINT,
  advancePoint,
  computeEulerStep,
  computeRungeKuttaStep,
  computeStages,
  evaluateExactSolution,
  traceSolution,
  type Stage,
  type StepFunction,
} from './algorithm';

const END_TIME = 2;
const EVALUATION_COUNTS = [20, 40, 80, 160, 320];
const SLOPE_HALF_WIDTH = 0.09;
const TIME_TITLE = 'czas w minutach';
const VALUE_TITLE = 'wskazanie y';
const EXACT_SERIES: PlotMark = {
  fn: evaluateExactSolution,
  tone: 'neutral',
  name: 'rozwiązanie dokładne',
};

function createStageMarks(stage: Stage, index: number): PlotMark[] {
  return [
    {
      segment: [
        advancePoint(stage, stage.slope, -SLOPE_HALF_WIDTH),
        advancePoint(stage, stage.slope, SLOPE_HALF_WIDTH),
      ],
      tone: 'primary',
      strokeWidth: 3,
    },
    {
      point: stage,
      tone: 'primary',
      label: `k_{${index + 1}} = ${formatCellValue(stage.slope)}`,
      labelSide: index % 2 === 0 ? 'top-right' : 'bottom',
    },
  ];
}

function drawStages(): Drawing {
  const firstStages = computeStages(INITIAL_POINT, 1);
  const end = computeRungeKuttaStep(INITIAL_POINT, 1);
  return drawPlot(
    {
      x: {range: [0, 1.3], ticks: [0, 0.5, 1], title: TIME_TITLE},
      y: {range: [0.5, 2.25], ticks: [0.5, 1, 1.5, 2], title: VALUE_TITLE},
      height: 230,
    },
    [
      {
        polylines: firstStages.slice(1).map(stage => [INITIAL_POINT, stage]),
        tone: 'neutral',
        dashed: true,
        strokeWidth: 1,
      },
      {vector: [INITIAL_POINT, end], tone: 'success', strokeWidth: 2},
      ...firstStages.flatMap(createStageMarks),
      {
        point: end,
        tone: 'success',
        label: formatCellValue(end.y),
        labelSide: 'right',
      },
    ],
  );
}

function measureErrors(
  computeStep: StepFunction,
  evaluationsPerStep: number,
): Coordinates[] {
  return EVALUATION_COUNTS.map(evaluationCount => {
    const stepCount = evaluationCount / evaluationsPerStep;
    const {y} = traceSolution(computeStep, END_TIME, stepCount)[stepCount];
    return [evaluationCount, Math.abs(y - evaluateExactSolution(END_TIME))];
  });
}

export const stages = drawStages();

export const trajectories = drawPlot(
  {
    x: {range: [0, END_TIME], ticks: [0, 0.5, 1, 1.5, 2], title: TIME_TITLE},
    y: {range: [0, 2], title: VALUE_TITLE},
  },
  [
    EXACT_SERIES,
    {
      polyline: traceSolution(computeEulerStep, END_TIME, 2),
      markers: true,
      dashed: true,
      tone: 'danger',
      name: 'Euler',
    },
    {
      points: traceSolution(computeRungeKuttaStep, END_TIME, 2),
      tone: 'success',
      name: 'RK4',
    },
  ],
);

export const error = drawPlot(
  {
    x: {
      range: [20, 320],
      log: true,
      ticks: EVALUATION_COUNTS,
      title: 'liczba obliczeń funkcji f',
    },
    y: {range: [1e-9, 1], log: true, title: 'błąd wartości y(2)'},
  },
  [
    {
      polyline: measureErrors(computeEulerStep, 1),
      markers: true,
      dashed: true,
      tone: 'danger',
      label: 'Euler',
    },
    {
      polyline: measureErrors(computeRungeKuttaStep, 4),
      markers: true,
      tone: 'success',
      label: 'RK4',
    },
  ],
);

export const instability = drawPlot(
  {
    x: {range: [0, 10], ticks: [0, 2.5, 5, 7.5, 10], title: TIME_TITLE},
    y: {range: [-5, 25], title: VALUE_TITLE},
    height: 150,
  },
  [
    EXACT_SERIES,
    {
      polyline: traceSolution(computeEulerStep, 10, 4),
      markers: true,
      dashed: true,
      tone: 'danger',
      name: 'Euler',
    },
  ],
);
