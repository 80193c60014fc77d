import {
  addCaption,
  addLegend,
  drawFlowchart,
  drawPlane,
  stackHorizontally,
  type Drawing,
  type Mark,
  type Point,
} from '@kit';

const RADIUS = 7;

interface TracedPixel extends Point {
  decision: number;
}

function traceOctant(radius: number): TracedPixel[] {
  const pixels: TracedPixel[] = [];
  let y = radius;
  let decision = 1 - radius;
  for (let x = 0; x <= y; x++) {
    pixels.push({x, y, decision});
    if (decision < 0) {
      decision += 2 * x + 3;
    } else {
      decision += 2 * (x - y) + 5;
      y--;
    }
  }
  return pixels;
}

function reflectAcrossAxes({x, y}: Point): Point[] {
  return [
    {x, y},
    {x: -x, y},
    {x, y: -y},
    {x: -x, y: -y},
  ];
}

function reflectAcrossDiagonal({x, y}: Point): Point[] {
  return [
    {x, y},
    {x: y, y: x},
  ];
}

function rasterizeByColumns(radius: number): Point[] {
  return Array.from({length: radius + 1}, (_, x) => ({
    x,
    y: Math.round(Math.sqrt(radius ** 2 - x ** 2)),
  })).flatMap(reflectAcrossAxes);
}

function drawCanvas(caption: string, marks: Mark[]): Drawing {
  const range: [number, number] = [-RADIUS, RADIUS];
  return addCaption(
    drawPlane(
      {
        x: range,
        y: range,
        grid: 'cells',
        axes: false,
        margin: 2,
        maxWidth: 154,
      },
      marks,
    ),
    caption,
  );
}

function createMidpointMark({x, y, decision}: TracedPixel): Mark {
  return {
    point: [x + 1, y - 0.5],
    tone: 'accent',
    hollow: decision >= 0,
    radius: 3.5,
  };
}

const octantPixels = traceOctant(RADIUS);
const circlePixels = octantPixels
  .flatMap(reflectAcrossDiagonal)
  .flatMap(reflectAcrossAxes);
const symmetryAxes = [
  [1, 0],
  [1, 1],
  [0, 1],
  [-1, 1],
].map(([x, y]): Mark => ({
  line: [
    [0, 0],
    [x, y],
  ],
  dashed: true,
  strokeWidth: 1,
}));

export const comparison = addLegend(
  stackHorizontally([
    drawCanvas('kolumna po kolumnie', [
      {cells: rasterizeByColumns(RADIUS), tone: 'neutral', solid: true},
    ]),
    drawCanvas('z symetrii', [
      ...symmetryAxes,
      {cells: circlePixels, tone: 'success'},
      {cells: octantPixels, tone: 'primary', solid: true},
    ]),
  ]),
  [
    {label: 'obliczony oktant', tone: 'primary', solid: true},
    {label: 'jego odbicia', tone: 'success'},
  ],
);

export const flowchart = drawFlowchart([
  {input: 'S, r'},
  'x ← 0\ny ← r\nd ← 1 − r',
  {
    while: 'x ≤ y',
    do: [
      'zapal S + (±x, ±y)\nzapal S + (±y, ±x)',
      {
        if: 'd < 0',
        then: ['d ← d + 2x + 3'],
        else: ['d ← d + 2(x − y) + 5\ny ← y − 1'],
      },
      'x ← x + 1',
    ],
  },
]);

export const octant = addLegend(
  drawPlane({x: [0, 6], y: [3, RADIUS], grid: 'cells'}, [
    {cells: octantPixels, tone: 'primary'},
    {
      line: [
        [0, 0],
        [1, 1],
      ],
      dashed: true,
      strokeWidth: 1,
      label: 'x = y',
    },
    {arc: [0, 0], radius: RADIUS, degrees: [0, 90], strokeWidth: 1.5},
    ...octantPixels.map(createMidpointMark),
  ]),
  [
    {label: 'M wewnątrz, d < 0', tone: 'accent', symbol: 'circle', solid: true},
    {label: 'M na zewnątrz, d ≥ 0', tone: 'accent', symbol: 'circle'},
  ],
);
