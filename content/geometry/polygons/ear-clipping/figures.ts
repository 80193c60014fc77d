import {
  addCaption,
  addLegend,
  drawPlane,
  drawSteps,
  wrapDrawings,
  type Drawing,
  type Mark,
  type PlaneOptions,
  type Point,
} from '@kit';
import {clipEars, getTriangle, isEar, type ClipStep} from './algorithm';

const POLYGON: Point[] = [
  {x: 0, y: 0},
  {x: 8, y: 0},
  {x: 8, y: 5},
  {x: 6, y: 2},
  {x: 4, y: 6},
  {x: 2, y: 3},
  {x: 0, y: 6},
];
const PLANE: PlaneOptions = {
  x: [-0.3, 8.3],
  y: [-0.3, 6.3],
  grid: false,
  axes: false,
  margin: 18,
  maxWidth: 153,
};

const vertices = [...POLYGON.keys()];
const steps = [...clipEars(POLYGON)];

function getPoints(indexes: number[]): Point[] {
  return indexes.map(index => POLYGON[index]);
}

function createVertexMark(indexes: number[]): Mark {
  return {points: getPoints(indexes), labels: indexes, radius: 2.5};
}

function drawCandidate(vertex: number, caption: string): Drawing {
  const tone = isEar(POLYGON, vertices, vertex) ? 'success' : 'danger';
  return addCaption(
    drawPlane(PLANE, [
      {polygon: POLYGON},
      {polygon: getPoints(getTriangle(vertices, vertex)), tone},
      {polygon: POLYGON, fill: 'none'},
      createVertexMark(vertices),
      {point: POLYGON[vertex], tone, radius: 5},
    ]),
    caption,
  );
}

function drawStep({remaining, ears, triangle}: ClipStep): Drawing {
  return drawPlane(PLANE, [
    {polygon: POLYGON, fill: 'none', stroke: 'grid', dashed: true},
    {polygon: getPoints(remaining)},
    {polygon: getPoints(triangle), tone: 'success'},
    createVertexMark(remaining.filter(vertex => !ears.includes(vertex))),
    {
      points: getPoints(ears),
      labels: ears,
      tone: 'accent',
      hollow: true,
      radius: 4.5,
    },
  ]);
}

export const candidates = wrapDrawings([
  drawCandidate(3, '3: skręt w prawo'),
  drawCandidate(1, '1: trójkąt zajęty'),
  drawCandidate(2, '2: ucho'),
]);

export const clipping = addLegend(
  drawSteps(
    [
      ...steps.map(step => ({
        label: `trójkąt ${step.triangle.join(', ')}`,
        drawing: drawStep(step),
      })),
      {
        label: 'gotowy podział',
        drawing: drawPlane(PLANE, [
          {
            polygons: steps.map(({triangle}) => getPoints(triangle)),
            tone: 'success',
          },
          createVertexMark(vertices),
        ]),
      },
    ],
    {columns: 2},
  ),
  [
    {label: 'ucho', tone: 'accent', symbol: 'circle'},
    {label: 'odcinany trójkąt', tone: 'success'},
  ],
);
