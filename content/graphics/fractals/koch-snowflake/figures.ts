import {
  addCaption,
  arrangeInGrid,
  drawFlowchart,
  drawPlane,
  drawPlot,
  interpolatePoint,
  offsetPoint,
  type Drawing,
  type Mark,
  type Point,
} from '@kit';
import {
  computeArea,
  computePerimeter,
  listSnowflakeVertices,
} from './algorithm';

const SIDE = 9;
const MAX_PLOTTED_LEVEL = 6;
const BARE_PLANE = {grid: false, axes: false};
const RECURSIVE_CALL = {call: 'koch(n − 1, d / 3)'};

const triangleVertices = listSnowflakeVertices(0, SIDE);
const starVertices = listSnowflakeVertices(1, SIDE);

function drawLevel(level: number): Drawing {
  const snowflake = drawPlane(
    {...BARE_PLANE, x: [-0.2, 9.2], y: [-8, 2.8], margin: 0, maxWidth: 150},
    [
      {
        polygon: listSnowflakeVertices(level, SIDE),
        tone: 'primary',
        strokeWidth: 1.2,
      },
    ],
  );
  return addCaption(snowflake, `stopień ${level}`);
}

/** Returns the direction, in degrees, of the edge that leaves `vertexIndex`. */
function getHeading(vertexIndex: number): number {
  const [from, to] = starVertices.slice(vertexIndex);
  return Math.round((Math.atan2(to.y - from.y, to.x - from.x) * 180) / Math.PI);
}

function createTurnMarks(vertexIndex: number): Mark[] {
  const [previous, vertex] = starVertices.slice(vertexIndex - 1);
  const headings = [getHeading(vertexIndex - 1), getHeading(vertexIndex)];
  const [min, max] = [Math.min(...headings), Math.max(...headings)];
  const bisector = ((min + max) / 2) * (Math.PI / 180);
  const labelRadius = 1.3;
  return [
    {
      segment: [vertex, interpolatePoint(previous, vertex, 1.5)],
      tone: 'neutral',
      dashed: true,
    },
    {arc: vertex, radius: 0.7, degrees: [min, max], tone: 'warning'},
    {
      text: `${max - min}°`,
      at: offsetPoint(
        vertex,
        labelRadius * Math.cos(bisector),
        labelRadius * Math.sin(bisector),
      ),
      tone: 'warning',
    },
  ];
}

function listGrowthRatios(
  measurePolygon: (vertices: Point[]) => number,
): Point[] {
  return Array.from({length: MAX_PLOTTED_LEVEL + 1}, (_, level) => ({
    x: level,
    y:
      measurePolygon(listSnowflakeVertices(level, SIDE)) /
      measurePolygon(triangleVertices),
  }));
}

export const levels = arrangeInGrid([0, 1, 2, 3].map(drawLevel), {
  columns: 2,
  gap: 18,
});

export const flowchart = drawFlowchart(
  [
    {
      if: 'n = 0',
      then: ['naprzód(d)'],
      else: [
        RECURSIVE_CALL,
        'lewo(60°)',
        RECURSIVE_CALL,
        'prawo(120°)',
        RECURSIVE_CALL,
        'lewo(60°)',
        RECURSIVE_CALL,
      ],
    },
  ],
  {start: 'koch(n, d)'},
);

export const turns = drawPlane(
  {...BARE_PLANE, x: [-0.6, 9.2], y: [-1.5, 4.1], margin: 4},
  [
    ...[1, 2, 3].flatMap(createTurnMarks),
    ...[0, 1, 2, 3].map((index): Mark => ({
      vector: [starVertices[index], starVertices[index + 1]],
      tone: 'primary',
    })),
    {
      point: starVertices[0],
      tone: 'primary',
      label: 'start',
      labelSide: 'bottom',
    },
  ],
);

export const star = drawPlane(
  {...BARE_PLANE, x: [-0.2, 9.2], y: [-8, 2.8], maxHeight: 270},
  [
    {polygon: starVertices, tone: 'primary'},
    {
      polygon: triangleVertices,
      tone: 'primary',
      fill: 'none',
      dashed: true,
      strokeWidth: 1,
    },
    {
      points: starVertices,
      labels: starVertices.map((_, index) => index),
      tone: 'primary',
    },
  ],
);

export const growth = drawPlot(
  {
    x: {range: [0, MAX_PLOTTED_LEVEL], title: 'stopień n'},
    y: {range: [0, 6], title: 'ile razy więcej niż w trójkącie'},
  },
  [
    {
      polyline: listGrowthRatios(computePerimeter),
      markers: true,
      tone: 'primary',
      label: 'obwód',
    },
    {
      polyline: listGrowthRatios(computeArea),
      markers: true,
      tone: 'success',
      label: 'pole',
    },
  ],
);
