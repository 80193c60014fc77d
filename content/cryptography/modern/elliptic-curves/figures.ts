import {drawPlot, drawSteps, drawTable, type Drawing} from '@kit';

interface Point {
  x: number;
  y: number;
}

/** Null is the point at infinity. */
type CurvePoint = Point | null;

const CURVE = {p: 13, a: -1, b: 1};
const GENERATOR: Point = {x: 5, y: 2};
const SCALAR = 10;
/** The real root of x^3 - x + 1, where the curve crosses the x axis. */
const REAL_ROOT = -1.324717957;

function reduceModulo(value: number): number {
  return ((value % CURVE.p) + CURVE.p) % CURVE.p;
}

function computeSlopeFraction(first: Point, second: Point): [number, number] {
  return first.x === second.x
    ? [3 * first.x ** 2 + CURVE.a, 2 * first.y]
    : [second.y - first.y, second.x - first.x];
}

function computeSum(first: Point, second: Point, slope: number): Point {
  const x = slope ** 2 - first.x - second.x;
  return {x, y: slope * (first.x - x) - first.y};
}

function addPoints(first: CurvePoint, second: CurvePoint): CurvePoint {
  if (first === null || second === null) {
    return first ?? second;
  }
  if (first.x === second.x && reduceModulo(first.y + second.y) === 0) {
    return null;
  }
  const [numerator, denominator] = computeSlopeFraction(first, second);
  const inverse = reduceModulo(reduceModulo(denominator) ** (CURVE.p - 2));
  const {x, y} = computeSum(first, second, numerator * inverse);
  return {x: reduceModulo(x), y: reduceModulo(y)};
}

function formatPoint(point: CurvePoint): string {
  return point === null ? 'O' : `(${point.x}, ${point.y})`;
}

/** Traces both branches of the real curve smoothly through the root. */
function getRealCurvePoint(t: number): Point {
  const x = REAL_ROOT + t * t;
  return {x, y: Math.sign(t) * Math.sqrt(x ** 3 + CURVE.a * x + CURVE.b)};
}

function drawRealSum(first: Point, second: Point): Drawing {
  const isDoubling = first.x === second.x;
  const [numerator, denominator] = computeSlopeFraction(first, second);
  const sum = computeSum(first, second, numerator / denominator);
  const intersection = {x: sum.x, y: -sum.y};
  return drawPlot({x: {range: [-2, 3]}, y: {range: [-3, 3]}, height: 170}, [
    {curve: getRealCurvePoint, range: [-2.4, 2.4], tone: 'neutral'},
    {line: [first, intersection], tone: 'primary'},
    {segment: [intersection, sum], tone: 'success', dashed: true},
    {point: intersection, tone: 'primary', hollow: true},
    {point: first, tone: 'primary', label: 'P'},
    !isDoubling && {point: second, tone: 'primary', label: 'Q'},
    {point: sum, tone: 'success', label: isDoubling ? '2P' : 'P + Q'},
  ]);
}

function drawDoubleAndAdd(): Drawing {
  const rows: [scalar: number, addend: string, sum: string][] = [];
  let sum: CurvePoint = null;
  let addend: CurvePoint = GENERATOR;
  for (let weight = 1; weight <= SCALAR; weight *= 2) {
    const k = Math.floor(SCALAR / weight);
    if (k % 2 === 1) {
      sum = addPoints(sum, addend);
    }
    const name = weight === 1 ? 'G' : `${weight}G`;
    rows.push([k, `${name} = ${formatPoint(addend)}`, formatPoint(sum)]);
    addend = addPoints(addend, addend);
  }
  return drawTable(rows, {
    headers: ['k', 'P', 'R po obrocie'],
    tones(row, column) {
      if (column === 2) {
        return row === rows.length - 1 && 'success';
      }
      return rows[row][0] % 2 === 1 && 'primary';
    },
  });
}

function drawMultiples(): Drawing {
  const points: Point[] = [];
  let multiple: CurvePoint = GENERATOR;
  while (multiple !== null) {
    points.push(multiple);
    multiple = addPoints(multiple, GENERATOR);
  }
  const ticks = [0, 2, 4, 6, 8, 10, 12];
  return drawPlot(
    {
      x: {range: [-1, CURVE.p], ticks, title: 'x'},
      y: {range: [0, CURVE.p], ticks, title: 'y'},
      height: 270,
    },
    [
      {horizontal: CURVE.p / 2, tone: 'neutral', dashed: true, strokeWidth: 1},
      {
        points,
        labels: points.map((_, index) => String(index + 1)),
        tone: 'neutral',
      },
      {points: [GENERATOR], tone: 'primary', radius: 5, name: 'G'},
      {
        points: [points[SCALAR - 1]],
        tone: 'success',
        radius: 5,
        name: `${SCALAR}G`,
      },
    ],
  );
}

export const chordAndTangent = drawSteps(
  [
    {
      label: 'dwa różne punkty: sieczna',
      drawing: drawRealSum(getRealCurvePoint(-0.2), getRealCurvePoint(1.25)),
    },
    {
      label: 'podwojenie punktu: styczna',
      drawing: drawRealSum({x: 1, y: 1}, {x: 1, y: 1}),
    },
  ],
  {columns: 1, numbered: false},
);

export const doubleAndAdd = drawDoubleAndAdd();

export const multiples = drawMultiples();
