import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const LIMIT = 1e5;
const random = createRandom(5);

/** Uses the law of cosines on squared sides, in exact integer arithmetic. */
function formatArea(squaredSides: number[]): string {
  const [first, second, third] = squaredSides.map(BigInt);
  const radicand = 4n * first * second - (first + second - third) ** 2n;
  return radicand > 0n ? (Math.sqrt(Number(radicand)) / 4).toFixed(4) : 'BRAK';
}

function answerSides(sides: number[]): string {
  return sides.every(side => side > 0)
    ? formatArea(sides.map(side => side ** 2))
    : 'BRAK';
}

function answerVertices([ax, ay, bx, by, cx, cy]: number[]): string {
  return formatArea([
    (bx - ax) ** 2 + (by - ay) ** 2,
    (cx - bx) ** 2 + (cy - by) ** 2,
    (ax - cx) ** 2 + (ay - cy) ** 2,
  ]);
}

function createCase(
  name: string,
  sideQueries: number[][],
  vertexQueries: number[][],
): TestCase {
  return {
    name,
    input: formatLines([
      [sideQueries.length, vertexQueries.length],
      ...sideQueries,
      ...vertexQueries,
    ]),
    expected: formatLines([
      ...sideQueries.map(answerSides),
      ...vertexQueries.map(answerVertices),
    ]),
  };
}

export default defineCases({
  input:
    'Liczby $n$ i $m$, potem $n$ trójek długości boków, a po nich $m$ trójek wierzchołków (po sześć współrzędnych). Wszystkie liczby są całkowite i co do wartości bezwzględnej nie przekraczają $10^5$.',
  output:
    'Dla każdej trójki pole trójkąta z czterema cyframi po kropce albo `BRAK`, gdy trójkąt nie istnieje lub jest zdegenerowany.',
  tolerance: 1e-4,
  cases: [
    createCase(
      'worked example',
      [
        [15, 13, 14],
        [12, 30, 17],
      ],
      [[1, 1, 15, 1, 6, 13]],
    ),
    createCase(
      'degenerate, zero and negative sides',
      [
        [3, 4, 7],
        [3, 7, 4],
        [7, 3, 4],
        [0, 5, 5],
        [0, 0, 0],
        [-3, 4, 5],
        [-3, -4, -5],
      ],
      [],
    ),
    createCase(
      'collinear and repeated vertices',
      [],
      [
        [0, 0, 2, 1, 6, 3],
        [1, 1, 1, 1, 4, 5],
        [-2, 7, -2, 7, -2, 7],
      ],
    ),
    createCase(
      'odd perimeter and odd determinant',
      [
        [1, 1, 1],
        [2, 3, 4],
      ],
      [
        [0, 0, 3, 1, 1, 2],
        [0, 0, 1, 2, 3, 1],
      ],
    ),
    createCase(
      'largest values',
      [
        [LIMIT, LIMIT, LIMIT],
        [LIMIT, LIMIT, 1],
        [LIMIT, LIMIT / 2, LIMIT / 2 + 1],
      ],
      [
        [-LIMIT, -LIMIT, LIMIT - 1, -LIMIT, 0, LIMIT - 1],
        [-LIMIT, -LIMIT, LIMIT, LIMIT - 1, LIMIT - 1, LIMIT - 2],
      ],
    ),
    createCase(
      'random triangles',
      random.array(500, () => random.integers(3, 1, 50)),
      random.array(500, () => random.integers(6, -10, 10)),
    ),
  ],
});
