import {drawPlane, interpolatePoint, rotatePoint, type Point} from '@kit';

const [a, b, c, d, e] = [
  {x: 1, y: 1},
  {x: 8, y: 0},
  {x: 10, y: 5},
  {x: 5, y: 8},
  {x: -1, y: 5},
];

export const convexHull = drawPlane({fit: [a, b, c, d, e]}, [
  {polygon: [a, b, c, d, e], tone: 'primary'},
  {segment: [a, c], dashed: true, label: 'd = 9,85'},
  {angle: [b, a, c], tone: 'warning', label: 'α', radius: 28},
  {points: [a, b, c, d, e], labels: [...'ABCDE'], tone: 'primary'},
  {
    ray: [
      [3, 6],
      [4, 6],
    ],
    tone: 'danger',
    label: 'półprosta',
  },
  {point: [3, 6], label: 'P(3, 6)', tone: 'danger'},
  {
    points: [
      [2, 4],
      [7, 2],
    ],
    tone: 'muted',
  },
]);

export const circles = drawPlane({x: [-4, 6], y: [-3, 4]}, [
  {circle: [-1, 0], radius: 2.5, tone: 'primary', filled: true, label: 'o₁'},
  {circle: [3.5, 1], radius: 3.5, tone: 'success', filled: true, label: 'o₂'},
  {
    line: [
      [-3, 2],
      [0, 3],
    ],
    label: 'k',
    tone: 'accent',
  },
  {
    angle: [
      [5, 0],
      [3, -1],
      [2, 1],
    ],
    tone: 'danger',
  },
  {
    vector: [
      [3, -1],
      [5, 0],
    ],
    tone: 'danger',
    label: 'u',
  },
  {
    vector: [
      [3, -1],
      [2, 1],
    ],
    tone: 'danger',
    label: 'v',
  },
  {point: [-1, 0], label: 'S', hollow: true},
]);

export const rasterLine = drawPlane({x: [0, 11], y: [0, 5], grid: 'cells'}, [
  {
    cells: Array.from({length: 12}, (_, x) => [x, Math.round((5 * x) / 11)]),
    tone: 'primary',
  },
  {
    segment: [
      [0, 0],
      [11, 5],
    ],
    tone: 'danger',
  },
]);

function getKochCurve(from: Point, to: Point, depth: number): Point[] {
  if (depth === 0) {
    return [from];
  }
  const start = interpolatePoint(from, to, 1 / 3);
  const end = interpolatePoint(from, to, 2 / 3);
  const corners = [from, start, rotatePoint(end, start, -60), end, to];
  return corners
    .slice(1)
    .flatMap((corner, index) =>
      getKochCurve(corners[index], corner, depth - 1),
    );
}

const triangle = [
  {x: 0, y: 0},
  {x: 1, y: 0},
  {x: 0.5, y: Math.sqrt(0.75)},
];
const outline = triangle.flatMap((corner, index) =>
  getKochCurve(corner, triangle[(index + 1) % 3], 4),
);

export const snowflake = drawPlane(
  {fit: outline, grid: false, axes: false, maxHeight: 200},
  [{polygon: outline, tone: 'primary', strokeWidth: 1, label: 'n = 4'}],
);

export const unitSquare = drawPlane({x: [0, 1], y: [0, 1], maxHeight: 220}, [
  {area: x => Math.sqrt(1 - x * x), tone: 'primary', label: 'π / 4'},
  {arc: [0, 0], radius: 1, degrees: [0, 90], tone: 'primary'},
]);
