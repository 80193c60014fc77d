import {
  drawFlowchart,
  drawPlane,
  formatCellValue,
  getDistance,
  interpolatePoint,
  offsetPoint,
  type Drawing,
  type Mark,
  type Point,
} from '@kit';

const MAX_Y = 9;

const a = {x: 4, y: 2};
const b = {x: 8, y: 5};
const u = {x: b.x - a.x, y: b.y - a.y};
const points = [
  {x: 4, y: 6},
  {x: 1, y: 2},
  {x: 11, y: 6},
];

function findNearestPoint(p: Point): Point {
  const t = (u.x * (p.x - a.x) + u.y * (p.y - a.y)) / (u.x ** 2 + u.y ** 2);
  return interpolatePoint(a, b, Math.min(Math.max(t, 0), 1));
}

function formatDistance(p: Point): string {
  const distance = getDistance(p, findNearestPoint(p));
  return formatCellValue(Number(distance.toFixed(2)));
}

/** Returns the point at height `y` on the perpendicular through `endpoint`. */
function getPerpendicularPoint(endpoint: Point, y: number): Point {
  return {x: endpoint.x - ((y - endpoint.y) * u.y) / u.x, y};
}

function drawParallelogram(): Drawing {
  const [c] = points;
  const projection = findNearestPoint(c);
  return drawPlane({x: [2, 10], y: [1, 10], maxHeight: 290}, [
    {
      polygon: [a, b, offsetPoint(c, u.x, u.y), c],
      tone: 'info',
      strokeWidth: 1,
    },
    {line: [a, b], dashed: true, strokeWidth: 1},
    {angle: [b, projection, c], tone: 'success'},
    {vector: [a, b], tone: 'primary', label: 'u'},
    {vector: [a, c], tone: 'warning', label: 'v'},
    {
      segment: [c, projection],
      tone: 'success',
      label: `h = ${formatDistance(c)}`,
    },
    {points: [a, b, c, projection], labels: ['A', 'B', 'C', 'Q'], radius: 3},
  ]);
}

function drawZones(): Drawing {
  const [startBorder, endBorder] = [a, b].map((endpoint): [Point, Point] => [
    getPerpendicularPoint(endpoint, 0),
    getPerpendicularPoint(endpoint, MAX_Y),
  ]);
  return drawPlane({x: [0, 12], y: [0, MAX_Y]}, [
    {
      polygon: [...startBorder, endBorder[1], endBorder[0]],
      tone: 'info',
      stroke: 'none',
    },
    {line: startBorder, dashed: true, tone: 'info', strokeWidth: 1},
    {line: endBorder, dashed: true, tone: 'info', strokeWidth: 1},
    {segment: [a, b], tone: 'primary', strokeWidth: 4},
    ...points.map((point): Mark => ({
      segment: [point, findNearestPoint(point)],
      tone: 'success',
      label: formatDistance(point),
    })),
    {points: [a, b], labels: ['A', 'B'], tone: 'primary'},
    {points, labels: ['C', 'D', 'E']},
    {text: 't < 0', at: [1.6, 0.6]},
    {text: '0 < t < 1', at: [2.7, 8]},
    {text: 't > 1', at: [9.5, 8]},
  ]);
}

export const parallelogram = drawParallelogram();

export const flowchart = drawFlowchart([
  {input: 'A, B, P'},
  'u ← B − A\nv ← P − A\ns ← u · v\nk ← u · u',
  {if: 's ≤ 0', then: [{return: '|PA|'}]},
  {if: 's ≥ k', then: [{return: '|PB|'}]},
  'pole ← |u_{x}v_{y} − u_{y}v_{x}|',
  {return: 'pole / √k'},
]);

export const zones = drawZones();
