import {drawPlot, type Coordinates, type Mark} from '@kit';

type RealFunction = (x: number) => number;

const ROOT = 1.0912806233094392;

function computeSurplus(x: number): number {
  return x ** 4 + x ** 3 + x ** 2 + x - 5;
}

function computeSurplusDerivative(x: number): number {
  return 4 * x ** 3 + 3 * x ** 2 + 2 * x + 1;
}

function evaluateRationalFunction(x: number): number {
  return x / (1 + x * x);
}

function listSecantIterates(
  f: RealFunction,
  starts: [number, number],
  count: number,
): number[] {
  const iterates = [...starts];
  while (iterates.length < count) {
    const [x0, x1] = iterates.slice(-2);
    iterates.push(x1 - (f(x1) * (x1 - x0)) / (f(x1) - f(x0)));
  }
  return iterates;
}

/** Each segment passes through both points only if `iterates` are monotonic. */
function createSecantMarks(f: RealFunction, iterates: number[]): Mark[] {
  return [
    {fn: f, tone: 'neutral'},
    ...iterates.slice(0, -1).flatMap((x): Mark[] => [
      {
        segment: [
          [x, 0],
          [x, f(x)],
        ],
        tone: 'neutral',
        dashed: true,
        strokeWidth: 1,
      },
      {point: [x, f(x)], tone: 'warning', radius: 3},
    ]),
    ...iterates.slice(0, -2).map((x, index): Mark => ({
      segment: [
        [x, f(x)],
        [iterates[index + 2], 0],
      ],
      tone: 'warning',
      strokeWidth: 1.5,
    })),
    ...iterates.map((x, index): Mark => ({
      point: [x, 0],
      tone: 'primary',
      label: `x_{${index}}`,
      labelSide: 'bottom',
    })),
  ];
}

function listSecantErrors(): Coordinates[] {
  // Computing x_k for k ≥ 2 takes the k values f(x_0), …, f(x_(k−1)).
  return listSecantIterates(computeSurplus, [2, 1.5], 9)
    .map((x, k): Coordinates => [k, Math.abs(x - ROOT)])
    .slice(2);
}

function listNewtonErrors(): Coordinates[] {
  const errors: Coordinates[] = [];
  let x = 2;
  for (let evaluationCount = 2; evaluationCount <= 10; evaluationCount += 2) {
    x -= computeSurplus(x) / computeSurplusDerivative(x);
    errors.push([evaluationCount, Math.abs(x - ROOT)]);
  }
  return errors;
}

function listBisectionErrors(): Coordinates[] {
  const errors: Coordinates[] = [];
  let a = 1;
  let b = 2;
  for (let evaluationCount = 2; evaluationCount <= 10; evaluationCount++) {
    const midpoint = (a + b) / 2;
    errors.push([evaluationCount, Math.abs(midpoint - ROOT)]);
    if (computeSurplus(midpoint) < 0) {
      a = midpoint;
    } else {
      b = midpoint;
    }
  }
  return errors;
}

export const secants = drawPlot(
  {
    x: {
      range: [1, 2.06],
      ticks: [1, 1.25, 1.5, 1.75, 2],
      title: 'roczny mnożnik x',
    },
    y: {range: [-4, 27], ticks: [0, 10, 20], title: 'nadwyżka f(x)'},
    height: 250,
  },
  createSecantMarks(
    computeSurplus,
    listSecantIterates(computeSurplus, [2, 1.5], 4),
  ),
);

export const convergence = drawPlot(
  {
    x: {range: [2, 10], title: 'liczba obliczonych wartości'},
    y: {range: [1e-15, 10], log: true, title: 'błąd'},
  },
  [
    {
      polyline: listBisectionErrors(),
      markers: true,
      tone: 'info',
      label: 'bisekcja',
    },
    {
      polyline: listNewtonErrors(),
      markers: true,
      tone: 'accent',
      label: 'Newton',
    },
    {
      polyline: listSecantErrors(),
      markers: true,
      tone: 'warning',
      label: 'sieczne',
    },
  ],
);

export const divergence = drawPlot(
  {
    x: {range: [-0.6, 8.6], ticks: [0, 2, 4, 6, 8]},
    y: {range: [-0.12, 0.56], ticks: [0, 0.25, 0.5]},
  },
  [
    ...createSecantMarks(
      evaluateRationalFunction,
      listSecantIterates(evaluateRationalFunction, [1.5, 2], 4),
    ),
    {point: [0, 0], tone: 'success', label: 'r', labelSide: 'bottom-right'},
    {text: 'x / (1 + x²)', at: [7.2, 0.2]},
  ],
);
