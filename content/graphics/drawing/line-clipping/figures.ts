import {
  addLegend,
  drawFlowchart,
  drawGrid,
  drawPlane,
  drawSteps,
  formatBits,
  type Drawing,
  type Mark,
  type Point,
  type Tone,
} from '@kit';

type Segment = [Point, Point];

const LEFT = 0b0001;
const RIGHT = 0b0010;
const BOTTOM = 0b0100;
const TOP = 0b1000;

const WINDOW_MIN = {x: 3, y: 3};
const WINDOW_MAX = {x: 11, y: 8};

function computeOutcode({x, y}: Point): number {
  return (
    (x < WINDOW_MIN.x ? LEFT : 0) |
    (x > WINDOW_MAX.x ? RIGHT : 0) |
    (y < WINDOW_MIN.y ? BOTTOM : 0) |
    (y > WINDOW_MAX.y ? TOP : 0)
  );
}

function formatOutcode(point: Point): string {
  return formatBits(computeOutcode(point), 4);
}

function isAccepted([p, q]: Segment): boolean {
  return (computeOutcode(p) | computeOutcode(q)) === 0;
}

function isRejected([p, q]: Segment): boolean {
  return (computeOutcode(p) & computeOutcode(q)) !== 0;
}

function intersectBoundary([a, b]: Segment, outcode: number): Point {
  if (outcode & (LEFT | RIGHT)) {
    const x = outcode & LEFT ? WINDOW_MIN.x : WINDOW_MAX.x;
    return {x, y: a.y + ((b.y - a.y) * (x - a.x)) / (b.x - a.x)};
  }
  const y = outcode & BOTTOM ? WINDOW_MIN.y : WINDOW_MAX.y;
  return {x: a.x + ((b.x - a.x) * (y - a.y)) / (b.y - a.y), y};
}

/** Returns the segment PQ at the start of each loop iteration. */
function traceClipping(segment: Segment): Segment[] {
  const states = [segment];
  let [p, q] = segment;
  while (!isAccepted([p, q]) && !isRejected([p, q])) {
    if (computeOutcode(p) !== 0) {
      p = intersectBoundary(segment, computeOutcode(p));
    } else {
      q = intersectBoundary(segment, computeOutcode(q));
    }
    states.push([p, q]);
  }
  return states;
}

function getSegmentTone(segment: Segment): Tone {
  if (isAccepted(segment)) {
    return 'success';
  }
  return isRejected(segment) ? 'danger' : 'primary';
}

const boundaryLines = [
  {vertical: WINDOW_MIN.x},
  {vertical: WINDOW_MAX.x},
  {horizontal: WINDOW_MIN.y},
  {horizontal: WINDOW_MAX.y},
].map((line): Mark => ({...line, stroke: 'grid', strokeWidth: 1.5}));

function drawClipping(segment: Segment, yRange: [number, number]): Drawing {
  return drawSteps(
    traceClipping(segment).map(([p, q]) => ({
      label: `P: ${formatOutcode(p)}, Q: ${formatOutcode(q)}`,
      drawing: drawPlane(
        {
          x: [-1, 15],
          y: yRange,
          grid: false,
          axes: false,
          margin: 2,
          maxWidth: 152,
        },
        [
          ...boundaryLines,
          {rect: [WINDOW_MIN, WINDOW_MAX], tone: 'info', strokeWidth: 1},
          {segment, dashed: true, strokeWidth: 1},
          {segment: [p, q], tone: getSegmentTone([p, q]), strokeWidth: 3},
          {points: [p, q], labels: ['P', 'Q'], radius: 3},
        ],
      ),
    })),
    {columns: 2},
  );
}

const regionXs = [WINDOW_MIN.x - 1, WINDOW_MIN.x, WINDOW_MAX.x + 1];
const regionYs = [WINDOW_MAX.y + 1, WINDOW_MIN.y, WINDOW_MIN.y - 1];

export const regions = drawGrid(
  regionYs.map(y => regionXs.map(x => formatOutcode({x, y}))),
  {
    variant: 'lines',
    font: 'mono',
    cellWidth: 76,
    cellHeight: 46,
    rowHeaders: ['powyżej', '', 'poniżej'],
    columnHeaders: ['na lewo', '', 'na prawo'],
    tones: {'1,1': 'info'},
    regions: [{from: [1, 1], to: [1, 1], tone: 'info'}],
  },
);

export const flowchart = drawFlowchart([
  {input: 'A, B, okno'},
  'P ← A\nQ ← B',
  {
    repeat: [
      'p ← kod(P)\nq ← kod(Q)',
      {if: '(p or q) = 0', then: [{return: 'P, Q'}]},
      {if: '(p and q) ≠ 0', then: [{return: 'brak'}]},
      {if: 'p ≠ 0', then: ['P ← przecięcie'], else: ['Q ← przecięcie']},
    ],
  },
]);

export const cuts = addLegend(
  drawClipping(
    [
      {x: 1, y: 1},
      {x: 13, y: 7},
    ],
    [-1, 10],
  ),
  [
    {label: 'okno', tone: 'info'},
    {label: 'część odcięta', tone: 'neutral', symbol: 'line', dashed: true},
    {label: 'wynik', tone: 'success', symbol: 'line'},
  ],
);

export const rejection = addLegend(
  drawClipping(
    [
      {x: 0, y: 6},
      {x: 6, y: 12},
    ],
    [2, 14],
  ),
  [
    {label: 'okno', tone: 'info'},
    {label: 'odcinek odrzucony', tone: 'danger', symbol: 'line'},
  ],
);
