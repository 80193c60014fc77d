import {addLegend, drawPlot, type Coordinates} from '@kit';

type Pair = [number, number];
type Equation = [a0: number, a1: number, b: number];

const EQUATIONS: Equation[] = [
  [2, -1, 16],
  [-1, 2, 28],
];
const SWAPPED_EQUATIONS = EQUATIONS.toReversed();
const SOLUTION: Pair = [20, 24];
const ITERATION_COUNT = 9;

function solveForUnknown(
  equation: Equation,
  index: number,
  otherValue: number,
): number {
  return (equation[2] - equation[1 - index] * otherValue) / equation[index];
}

/** Returns the starting point and the approximation after each iteration. */
function listApproximations(
  [first, second]: Equation[],
  method: 'jacobi' | 'gaussSeidel',
): Pair[] {
  const approximations: Pair[] = [[0, 0]];
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const [previousX0, previousX1] = approximations[iteration];
    const x0 = solveForUnknown(first, 0, previousX1);
    const x1 = solveForUnknown(
      second,
      1,
      method === 'jacobi' ? previousX0 : x0,
    );
    approximations.push([x0, x1]);
  }
  return approximations;
}

/** Inserts the states in which only x0 has been updated. */
function insertIntermediateStates(approximations: Pair[]): Pair[] {
  return approximations.flatMap((point, index): Pair[] =>
    index === 0 ? [point] : [[point[0], approximations[index - 1][1]], point],
  );
}

function listErrors(approximations: Pair[]): Coordinates[] {
  return approximations.map(([x0, x1], iteration) => [
    iteration,
    Math.max(Math.abs(x0 - SOLUTION[0]), Math.abs(x1 - SOLUTION[1])),
  ]);
}

const jacobi = listApproximations(EQUATIONS, 'jacobi');
const gaussSeidel = listApproximations(EQUATIONS, 'gaussSeidel');

export const trajectories = addLegend(
  drawPlot(
    {
      x: {range: [0, 26], title: 'temperatura x_{0}'},
      y: {range: [0, 27], title: 'temperatura x_{1}'},
      height: 280,
    },
    [
      {line: [[8, 0], SOLUTION], tone: 'neutral', dashed: true, strokeWidth: 1},
      {
        line: [[0, 14], SOLUTION],
        tone: 'neutral',
        dashed: true,
        strokeWidth: 1,
      },
      {text: '2x_{0} = 16 + x_{1}', at: [13, 7], anchor: 'left'},
      {text: '2x_{1} = x_{0} + 28', at: [1.5, 22], anchor: 'left'},
      {polyline: jacobi, tone: 'warning'},
      {polyline: insertIntermediateStates(gaussSeidel), tone: 'primary'},
      {points: jacobi.slice(1, 4), tone: 'warning', hollow: true, radius: 3.5},
      {points: gaussSeidel.slice(1, 3), tone: 'primary', radius: 3.5},
      {
        point: SOLUTION,
        tone: 'success',
        label: '(20; 24)',
        labelSide: 'bottom-right',
      },
    ],
  ),
  [
    {tone: 'warning', label: 'Jacobi', symbol: 'circle'},
    {tone: 'primary', label: 'Gauss-Seidel', symbol: 'circle', solid: true},
  ],
);

export const errors = drawPlot(
  {
    x: {range: [0, ITERATION_COUNT], title: 'iteracja'},
    y: {range: [1e-4, 1e7], log: true, title: 'największy błąd'},
    height: 210,
  },
  [
    {
      polyline: listErrors(jacobi),
      tone: 'warning',
      dashed: true,
      name: 'Jacobi',
    },
    {polyline: listErrors(gaussSeidel), tone: 'primary', name: 'Gauss-Seidel'},
    {
      polyline: listErrors(listApproximations(SWAPPED_EQUATIONS, 'jacobi')),
      tone: 'warning',
      dashed: true,
    },
    {
      polyline: listErrors(
        listApproximations(SWAPPED_EQUATIONS, 'gaussSeidel'),
      ),
      tone: 'primary',
    },
    {text: 'równania zamienione', at: [0.3, 2e5], anchor: 'left'},
    {text: 'dobra kolejność', at: [0.3, 3e-3], anchor: 'left'},
  ],
);
