import {
  addCaption,
  addLegend,
  arrangeInGrid,
  drawPlane,
  drawSteps,
  type Drawing,
  type Mark,
  type Point,
} from '@kit';

type Row = [x: number, y: number, offset: number];

/** The first two rows of a matrix in homogeneous coordinates. */
type Transform = [Row, Row];

const IDENTITY: Transform = [
  [1, 0, 0],
  [0, 1, 0],
];
const QUARTER_TURN: Transform = [
  [0, -1, 0],
  [1, 0, 0],
];

const LETTER_F: Point[] = [
  {x: 0, y: 0},
  {x: 0, y: 4},
  {x: 2.5, y: 4},
  {x: 2.5, y: 3.2},
  {x: 0.8, y: 3.2},
  {x: 0.8, y: 2.4},
  {x: 2, y: 2.4},
  {x: 2, y: 1.6},
  {x: 0.8, y: 1.6},
  {x: 0.8, y: 0},
];

const SAMPLE_TRIANGLE: Point[] = [
  {x: 4, y: 2},
  {x: 7, y: 2},
  {x: 4, y: 4},
];

const AXES: Mark[] = [
  {horizontal: 0, stroke: 'line', strokeWidth: 1},
  {vertical: 0, stroke: 'line', strokeWidth: 1},
];

function createTranslation(dx: number, dy: number): Transform {
  return [
    [1, 0, dx],
    [0, 1, dy],
  ];
}

function transformPoints(
  [[a, b, e], [c, d, f]]: Transform,
  points: Point[],
): Point[] {
  return points.map(({x, y}) => ({x: a * x + b * y + e, y: c * x + d * y + f}));
}

function drawBasicTransform(caption: string, transform: Transform): Drawing {
  return addCaption(
    drawPlane({x: [-5, 7], y: [-1, 7], axes: false, margin: 2, maxWidth: 152}, [
      ...AXES,
      {polygon: LETTER_F, tone: 'neutral', strokeWidth: 1},
      {polygon: transformPoints(transform, LETTER_F), tone: 'primary'},
    ]),
    caption,
  );
}

function drawRotationSteps(): Drawing {
  const transforms: [label: string, transform: Transform][] = [
    ['początek', IDENTITY],
    ['po T(−4, −2)', createTranslation(-4, -2)],
    ['po R(90°)', QUARTER_TURN],
    ['po T(4, 2)', createTranslation(4, 2)],
  ];
  const steps: {label: string; drawing: Drawing}[] = [];
  let triangle = SAMPLE_TRIANGLE;
  for (const [index, [label, transform]] of transforms.entries()) {
    triangle = transformPoints(transform, triangle);
    const isLast = index === transforms.length - 1;
    const drawing = drawPlane(
      {x: [-3, 9], y: [-2, 7], axes: false, margin: 2, maxWidth: 152},
      [
        ...AXES,
        {polygon: triangle, tone: isLast ? 'success' : 'primary'},
        {points: triangle, labels: ['A', 'B', 'C'], radius: 2.5},
      ],
    );
    steps.push({label, drawing});
  }
  return drawSteps(steps, {columns: 2});
}

export const basicTransforms = addLegend(
  arrangeInGrid(
    [
      drawBasicTransform('przesunięcie T(4, 2)', createTranslation(4, 2)),
      drawBasicTransform('skalowanie S(2; 1,5)', [
        [2, 0, 0],
        [0, 1.5, 0],
      ]),
      drawBasicTransform('pochylenie H(1)', [
        [1, 1, 0],
        [0, 1, 0],
      ]),
      drawBasicTransform('obrót R(90°)', QUARTER_TURN),
    ],
    {columns: 2},
  ),
  [
    {label: 'przed', tone: 'neutral'},
    {label: 'po przekształceniu', tone: 'primary'},
  ],
);

export const rotationSteps = drawRotationSteps();
