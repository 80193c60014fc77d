import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Point = [x: number, y: number];

const SAMPLE_POLYGON: Point[] = [
  [0, 0],
  [8, 0],
  [8, 5],
  [6, 2],
  [4, 6],
  [2, 3],
  [0, 6],
];

const random = createRandom(6);

function listEdges<Vertex>(cycle: Vertex[]): [Vertex, Vertex][] {
  return cycle.map((vertex, index) => [
    vertex,
    cycle[(index + 1) % cycle.length],
  ]);
}

function computeSignedArea(polygon: Point[]): number {
  return listEdges(polygon).reduce(
    (sum, [[x1, y1], [x2, y2]]) => sum + (x1 * y2 - x2 * y1) / 2,
    0,
  );
}

/**
 * Counterclockwise triangles tile a polygon exactly when their directed edges
 * and the edges of its clockwise boundary cancel in opposite pairs.
 */
function findTriangulationFault(
  polygon: Point[],
  output: string,
): string | null {
  const triangles = output.split('\n').map(line => line.split(' ').map(Number));
  if (triangles.length !== polygon.length - 2) {
    return `expected ${polygon.length - 2} triangles, got ${triangles.length}`;
  }
  for (const triangle of triangles) {
    if (triangle.length !== 3 || !triangle.every(vertex => vertex in polygon)) {
      return `expected three vertex indexes, got ${triangle}`;
    }
    if (computeSignedArea(triangle.map(vertex => polygon[vertex])) <= 0) {
      return `triangle ${triangle} is clockwise or degenerate`;
    }
  }
  const indexes = [...polygon.keys()];
  const boundary =
    computeSignedArea(polygon) > 0 ? indexes.toReversed() : indexes;
  const edges = [boundary, ...triangles].flatMap(listEdges);
  const forwardKeys = edges.map(([u, v]) => `${u}-${v}`).toSorted();
  const reverseKeys = edges.map(([u, v]) => `${v}-${u}`).toSorted();
  return forwardKeys.every((key, index) => key === reverseKeys[index])
    ? null
    : 'the triangles do not tile the polygon';
}

function formatPolygon(polygon: Point[]): string {
  return formatLines([polygon.length, ...polygon]);
}

function createCase(name: string, polygon: Point[]): TestCase {
  return {
    name,
    input: formatPolygon(polygon),
    check: ({output}) => findTriangulationFault(polygon, output),
  };
}

function createStarShapedPolygon(vertexCount: number): Point[] {
  return random.array(vertexCount, index => {
    const angle = (2 * Math.PI * index) / vertexCount;
    const radius = random.integer(1e5, 1e6);
    return [
      Math.round(radius * Math.cos(angle)),
      Math.round(radius * Math.sin(angle)),
    ];
  });
}

/** The narrow range of y makes many triples of vertices collinear. */
function createMonotonePolygon(chainLength: number): Point[] {
  const createChain = (minY: number, maxY: number) =>
    random.array(chainLength, (x): Point => [x, random.integer(minY, maxY)]);
  return [...createChain(-3, -1), ...createChain(0, 2).toReversed()];
}

export default defineCases({
  input:
    'Liczba wierzchołków $n$ ($3 \\le n \\le 2000$), a potem ich całkowite współrzędne od $-10^6$ do $10^6$, w kolejności obiegu w dowolną stronę.',
  output:
    '$n - 2$ wierszy, a w każdym numery wierzchołków jednego trójkąta, przeciwnie do wskazówek zegara. Jeśli dane nie opisują wielokąta prostego i zabraknie uszu, słowo `BRAK`.',
  cases: [
    {
      ...createCase('worked example', SAMPLE_POLYGON),
      expected: formatLines(['1 2 3', '0 1 3', '3 4 5', '0 3 5', '6 0 5']),
    },
    createCase('clockwise triangle', [
      [0, 0],
      [-1, 3],
      [2, 1],
    ]),
    createCase('square with a vertex inside each side', [
      [1, 0],
      [2, 0],
      [2, 1],
      [2, 2],
      [1, 2],
      [0, 2],
      [0, 1],
      [0, 0],
    ]),
    createCase('clockwise spiral', [
      [0, 0],
      [0, 5],
      [5, 5],
      [5, 1],
      [2, 1],
      [2, 3],
      [3, 3],
      [3, 2],
      [4, 2],
      [4, 4],
      [1, 4],
      [1, 0],
    ]),
    {
      name: 'collinear and repeated points have no ear',
      input: formatPolygon([
        [0, 0],
        [1, 1],
        [3, 3],
        [1, 1],
      ]),
      expected: formatLines(['BRAK']),
    },
    createCase('many collinear triples', createMonotonePolygon(40)),
    createCase('64-bit cross products', createStarShapedPolygon(200)),
  ],
});
