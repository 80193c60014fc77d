import {
  createRandom,
  defineCases,
  formatLines,
  type Checker,
  type TestCase,
} from '@cases';

type Point = number[];

const LIMIT = 10_000;
const random = createRandom(263);

function parseRows(text: string): number[][] {
  return text
    .trim()
    .split('\n')
    .map(line => line.trim().split(' ').map(Number));
}

function computeCross(
  [ax, ay]: Point,
  [bx, by]: Point,
  [cx, cy]: Point,
): number {
  return (bx - ax) * (cy - ay) - (by - ay) * (cx - ax);
}

/** Compares distances from the circumcenter, scaled by `divisor` to stay exact. */
function isCircumcircleEmpty(vertices: Point[], points: Point[]): boolean {
  const [origin] = vertices;
  const getOffset = (point: Point) =>
    point.map((value, axis) => BigInt(value - origin[axis]));
  const [, [bx, by], [cx, cy]] = vertices.map(getOffset);
  const divisor = 2n * (bx * cy - by * cx);
  const centerX = cy * (bx * bx + by * by) - by * (cx * cx + cy * cy);
  const centerY = bx * (cx * cx + cy * cy) - cx * (bx * bx + by * by);
  const squaredRadius = centerX ** 2n + centerY ** 2n;
  return points
    .map(getOffset)
    .every(
      ([x, y]) =>
        (x * divisor - centerX) ** 2n + (y * divisor - centerY) ** 2n >=
        squaredRadius,
    );
}

function areCollinear(points: Point[]): boolean {
  return points.every(b =>
    points.every(c => computeCross(points[0], b, c) === 0),
  );
}

/**
 * Counterclockwise triangles tile the convex hull if no directed edge repeats
 * and each edge without its reverse lies on the hull.
 */
function findTilingFault(
  triangles: number[][],
  points: Point[],
): string | null {
  const edges = triangles
    .map(([a, b, c]) =>
      computeCross(points[a], points[b], points[c]) > 0 ? [a, b, c] : [a, c, b],
    )
    .flatMap(triangle =>
      triangle.map((u, index) => [u, triangle[(index + 1) % 3]]),
    );
  const edgeKeys = new Set(edges.map(String));
  if (edgeKeys.size !== edges.length) {
    return 'Two triangles overlap.';
  }
  const unpairedEdge = edges.find(
    ([u, v]) =>
      !edgeKeys.has(`${v},${u}`) &&
      points.some(point => computeCross(points[u], points[v], point) < 0),
  );
  return unpairedEdge
    ? `Inner edge ${unpairedEdge} has only one triangle.`
    : null;
}

const checkTriangulation: Checker = ({input, output}) => {
  const [, ...points] = parseRows(input);
  const [[triangleCount], ...triangles] = parseRows(output);
  if (output === '' || triangleCount !== triangles.length) {
    return `The first line must be ${triangles.length}.`;
  }
  if (triangleCount === 0) {
    return areCollinear(points) ? null : 'The triangulation is empty.';
  }
  const pointKeys = points.map(String);
  for (const triangle of triangles) {
    const [a, b, c] = triangle.map(index => points[index]);
    if (triangle.some(index => pointKeys.indexOf(pointKeys[index]) !== index)) {
      return `Triangle ${triangle} uses a duplicate of an earlier point.`;
    }
    if (computeCross(a, b, c) === 0) {
      return `Triangle ${triangle} is degenerate.`;
    }
    if (!isCircumcircleEmpty([a, b, c], points)) {
      return `The circumcircle of triangle ${triangle} contains a point.`;
    }
  }
  return findTilingFault(triangles, points);
};

function createCase(name: string, points: Point[]): TestCase {
  return {name, input: formatLines([points.length, ...points])};
}

const collinearPoints = [0, 0, 6, 2, -3, 9, 2].map(x => [x, 2 * x]);

export default defineCases({
  input:
    'Liczba punktów $n$, a potem $n$ par `x y` liczb całkowitych od $-10^4$ do $10^4$. Punkty mają numery od 0, a z powtórzonych liczy się pierwszy.',
  output:
    'Liczba trójkątów, a potem posortowane trójki numerów ich wierzchołków. Dla punktów współliniowych samo `0`. Jeśli triangulacji Delaunaya jest kilka, program wypisuje jedną z nich.',
  check: checkTriangulation,
  cases: [
    {
      name: 'worked example',
      input: '6\n1 2\n7 1\n3 8\n12 4\n9 8\n4 4\n',
      expected: '5\n0 1 5\n0 2 5\n1 3 4\n1 4 5\n2 4 5\n',
    },
    createCase('no points', []),
    createCase(
      'one point three times',
      random.array(3, () => [5, -5]),
    ),
    createCase('collinear points', collinearPoints),
    createCase('only the last point is off the line', [
      ...collinearPoints,
      [1, 0],
    ]),
    createCase('thin triangles at extreme coordinates', [
      [-LIMIT, -LIMIT],
      [LIMIT, -LIMIT],
      [0, 1 - LIMIT],
      [LIMIT, LIMIT],
      [-LIMIT, LIMIT],
      [LIMIT - 1, LIMIT - 2],
    ]),
    createCase(
      'cocircular and repeated grid points',
      random.array(80, () => random.integers(2, -3, 3)),
    ),
    createCase(
      'large random',
      random.array(200, () => random.integers(2, -LIMIT, LIMIT)),
    ),
  ],
});
