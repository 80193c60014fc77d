import {
  ORIGIN,
  addCaption,
  addLegend,
  drawFlowchart,
  drawLine,
  drawPlot,
  drawPolygon,
  drawPolyline,
  drawText,
  overlay,
  stackHorizontally,
  stackVertically,
  type Drawing,
  type Point,
} from '@kit';

const N = 4;
const STEP_WIDTH = 7;
const STEP_HEIGHT = 10;
const UNBALANCED_WORD = '())(()()';
const VERTEX_COUNT = 5;
const POLYGON_RADIUS = 29;

/** The bracket word `(inner)rest`. */
interface Decomposition {
  inner: string;
  rest: string;
}

type Triangle = [first: number, apex: number, last: number];

function listDecompositions(n: number, innerCount: number): Decomposition[] {
  return listBalancedWords(innerCount).flatMap(inner =>
    listBalancedWords(n - 1 - innerCount).map(rest => ({inner, rest})),
  );
}

function listBalancedWords(n: number): string[] {
  if (n === 0) {
    return [''];
  }
  return Array.from({length: n}, (_, i) => listDecompositions(n, i))
    .flat()
    .map(({inner, rest}) => `(${inner})${rest}`);
}

function computePath(word: string): Point[] {
  const points = [{x: 0, y: 0}];
  [...word].forEach((bracket, index) => {
    const step = bracket === '(' ? 1 : -1;
    points.push({x: index + 1, y: points[index].y + step});
  });
  return points;
}

function drawDyckPath({inner, rest}: Decomposition): Drawing {
  const points = computePath(`(${inner})${rest}`).map(({x, y}) => ({
    x: x * STEP_WIDTH,
    y: -y * STEP_HEIGHT,
  }));
  const returnIndex = inner.length + 2;
  return overlay(
    drawLine(points[0], points[2 * N], {stroke: 'grid'}),
    drawPolygon(points.slice(0, returnIndex + 1), {
      tone: 'primary',
      stroke: 'none',
    }),
    drawPolyline(points, {strokeWidth: 1.5}),
    drawPolyline(points.slice(0, returnIndex + 1), {
      tone: 'primary',
      strokeWidth: 2,
    }),
  );
}

function drawPathGroup(innerCount: number): Drawing {
  const group = listDecompositions(N, innerCount);
  const restCount = N - 1 - innerCount;
  const title = `C_{${innerCount}} · C_{${restCount}} = ${group.length}`;
  return stackVertically(
    [
      drawText(title, ORIGIN, {font: 'semibold'}),
      stackHorizontally(group.map(drawDyckPath), {gap: 8, align: 'end'}),
    ],
    {gap: 6},
  );
}

function drawReflection(): Drawing {
  const path = computePath(UNBALANCED_WORD);
  const crossingIndex = path.findIndex(({y}) => y < 0);
  const reflected = path.slice(crossingIndex).map(({x, y}) => ({x, y: -2 - y}));
  return drawPlot(
    {
      x: {range: [0, 2 * N], ticks: path.map(({x}) => x), title: 'krok'},
      y: {range: [-3.5, 1.5], ticks: [-3, -2, -1, 0, 1], title: 'poziom'},
    },
    [
      {horizontal: -1, tone: 'danger', dashed: true},
      {polyline: path, tone: 'primary', markers: true, name: 'zła łamana'},
      {polyline: reflected, tone: 'accent', dashed: true, name: 'po odbiciu'},
      {point: path[crossingIndex], tone: 'danger', radius: 5},
    ],
  );
}

/** Each triangulation starts with the triangle on the edge `first`–`last`. */
function listTriangulations(first: number, last: number): Triangle[][] {
  if (last - first < 2) {
    return [[]];
  }
  const results: Triangle[][] = [];
  for (let apex = first + 1; apex < last; apex++) {
    for (const left of listTriangulations(first, apex)) {
      for (const right of listTriangulations(apex, last)) {
        results.push([[first, apex, last], ...left, ...right]);
      }
    }
  }
  return results;
}

/** Vertices run clockwise from the bottom left one. */
function getVertexPoint(vertex: number): Point {
  const angle = (2 * Math.PI * (vertex + 0.5)) / VERTEX_COUNT;
  return {
    x: -POLYGON_RADIUS * Math.sin(angle),
    y: POLYGON_RADIUS * Math.cos(angle),
  };
}

function drawTriangulation([base, ...others]: Triangle[]): Drawing {
  const [first, apex, last] = base;
  return addCaption(
    overlay(
      others.map(triangle => drawPolygon(triangle.map(getVertexPoint))),
      drawPolygon(base.map(getVertexPoint), {tone: 'primary'}),
    ),
    `${apex - first - 1} + ${last - apex - 1}`,
  );
}

export const flowchart = drawFlowchart([
  {input: 'n'},
  'C[0] ← 1\nm ← 1',
  {
    while: 'm ≤ n',
    do: [
      's ← 0\ni ← 0',
      {while: 'i < m', do: ['s ← s + C[i] · C[m − 1 − i]\ni ← i + 1']},
      'C[m] ← s\nm ← m + 1',
    ],
  },
  {output: 'C'},
]);

export const paths = addLegend(
  stackVertically(
    Array.from({length: N}, (_, innerCount) => drawPathGroup(innerCount)),
    {gap: 18},
  ),
  [
    {label: 'część (A)', tone: 'primary'},
    {label: 'część B', tone: 'neutral', symbol: 'line'},
  ],
);

export const reflection = drawReflection();

export const triangulations = stackHorizontally(
  listTriangulations(0, VERTEX_COUNT - 1).map(drawTriangulation),
  {gap: 9},
);
