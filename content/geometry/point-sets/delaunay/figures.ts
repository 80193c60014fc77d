import {
  addCaption,
  addLegend,
  drawPlane,
  drawSteps,
  getDistance,
  offsetPoint,
  stackHorizontally,
  type Drawing,
  type Mark,
  type Point,
  type Tone,
} from '@kit';
import {
  getCircumcenter,
  hasEdge,
  insertPoints,
  listEdges,
  type Insertion,
  type Triangle,
} from './algorithm';

const POINTS: Point[] = [
  {x: 1, y: 2},
  {x: 7, y: 1},
  {x: 3, y: 8},
  {x: 12, y: 4},
  {x: 9, y: 8},
  {x: 4, y: 4},
];
const LABELS = [...'ABCDEF'];
const HALF_WIDTH = {grid: false, axes: false, margin: 2, maxWidth: 152};

function getSmallestAngle(triangle: Point[]): number {
  const [a, b, c] = triangle
    .map((point, index) => getDistance(point, triangle[(index + 1) % 3]))
    .sort((first, second) => first - second);
  return (Math.acos((b * b + c * c - a * a) / (2 * b * c)) * 180) / Math.PI;
}

function markCircumcircle(triangle: Point[], tone: Tone): Mark {
  const center = getCircumcenter(triangle);
  const radius = getDistance(center, triangle[0]);
  return {circle: center, radius, tone, dashed: true, strokeWidth: 1};
}

/** Draws the circumcircle of `triangles[0]` and highlights `opposite`. */
function drawQuadrilateral(
  triangles: Point[][],
  opposite: Point,
  tone: Tone,
): Drawing {
  const angle = Math.min(...triangles.map(getSmallestAngle));
  return addCaption(
    drawPlane({x: [-1.2, 9.2], y: [-2.6, 8.2], ...HALF_WIDTH}, [
      {polygons: triangles, strokeWidth: 1.5},
      markCircumcircle(triangles[0], tone),
      {points: triangles[0]},
      {point: opposite, tone, radius: 5},
    ]),
    `najmniejszy kąt: ${angle.toFixed(1).replace('.', ',')}°`,
  );
}

const left = {x: 0, y: 0};
const bottom = {x: 4, y: -2};
const right = {x: 8, y: 0};
const top = {x: 5, y: 2};

export const diagonals = stackHorizontally([
  drawQuadrilateral(
    [
      [left, bottom, right],
      [left, right, top],
    ],
    top,
    'danger',
  ),
  drawQuadrilateral(
    [
      [left, bottom, top],
      [bottom, right, top],
    ],
    right,
    'success',
  ),
]);

function getVertices(triangle: Triangle): Point[] {
  return triangle.map(index => POINTS[index]);
}

function drawMesh(
  {index, kept, removed}: Insertion,
  changed: Triangle[],
  tone: Tone,
): Drawing {
  return drawPlane({x: [-0.6, 13.6], y: [-1.6, 11], ...HALF_WIDTH}, [
    {polygons: kept.map(getVertices)},
    {polygons: changed.map(getVertices), tone},
    ...changed
      .filter(triangle => removed.includes(triangle))
      .map(triangle => markCircumcircle(getVertices(triangle), tone)),
    {points: POINTS.slice(0, index), labels: LABELS, radius: 3},
    {point: POINTS[index], label: LABELS[index], tone: 'primary'},
  ]);
}

const steps = [...insertPoints(POINTS)].slice(1);

export const insertions = addLegend(
  drawSteps(
    steps.flatMap(step => [
      {
        label: `przed wstawieniem ${LABELS[step.index]}`,
        drawing: drawMesh(step, step.removed, 'danger'),
      },
      {
        label: `po wstawieniu ${LABELS[step.index]}`,
        drawing: drawMesh(step, step.added, 'success'),
      },
    ]),
    {columns: 2, numbered: false},
  ),
  [
    {tone: 'danger', label: 'w konflikcie'},
    {tone: 'success', label: 'nowy'},
    {tone: 'neutral', label: 'bez zmian'},
  ],
);

const lastStep = steps[steps.length - 1];
const mesh = [...lastStep.kept, ...lastStep.added];

function listVoronoiEdges(triangle: Triangle): Mark[] {
  const center = getCircumcenter(getVertices(triangle));
  return listEdges(triangle).map(([u, v]): Mark => {
    const neighbor = mesh.find(other => hasEdge(other, v, u));
    if (neighbor) {
      return {
        segment: [center, getCircumcenter(getVertices(neighbor))],
        tone: 'accent',
      };
    }
    const outward = offsetPoint(
      center,
      POINTS[v].y - POINTS[u].y,
      POINTS[u].x - POINTS[v].x,
    );
    return {ray: [center, outward], tone: 'accent'};
  });
}

export const voronoi = addLegend(
  drawPlane({x: [-1, 13], y: [-1, 10], grid: false, axes: false, margin: 8}, [
    {polygons: mesh.map(getVertices)},
    ...mesh.flatMap(listVoronoiEdges),
    {
      points: mesh.map(getVertices).map(getCircumcenter),
      tone: 'accent',
      hollow: true,
      radius: 3,
    },
    {points: POINTS, labels: LABELS},
  ]),
  [
    {tone: 'accent', symbol: 'line', label: 'granica obszarów'},
    {tone: 'accent', symbol: 'circle', label: 'środek okręgu'},
  ],
);
