import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Point = [x: number, y: number];

const LIMIT = 1e6;
const random = createRandom(4);

/** Enumerates the segment's points at unit steps along its longer axis. */
function containsByBruteForce(
  [ax, ay]: Point,
  [bx, by]: Point,
  [x, y]: Point,
): boolean {
  const stepCount = Math.max(Math.abs(bx - ax), Math.abs(by - ay), 1);
  for (let step = 0; step <= stepCount; step++) {
    if (
      ax + ((bx - ax) * step) / stepCount === x &&
      ay + ((by - ay) * step) / stepCount === y
    ) {
      return true;
    }
  }
  return false;
}

/** Solves A + t(B - A) = C + s(D - C) by Cramer's rule. */
function solveQuery([ax, ay, bx, by, cx, cy, dx, dy]: number[]):
  Point | undefined {
  const denominator = (bx - ax) * (dy - cy) - (by - ay) * (dx - cx);
  if (denominator === 0) {
    const endpoints: Point[] = [
      [ax, ay],
      [bx, by],
      [cx, cy],
      [dx, dy],
    ];
    const [a, b, c, d] = endpoints;
    return endpoints.find(
      point =>
        containsByBruteForce(a, b, point) && containsByBruteForce(c, d, point),
    );
  }
  const t = ((cx - ax) * (dy - cy) - (cy - ay) * (dx - cx)) / denominator;
  const s = ((cx - ax) * (by - ay) - (cy - ay) * (bx - ax)) / denominator;
  return t >= 0 && t <= 1 && s >= 0 && s <= 1
    ? [cx + s * (dx - cx), cy + s * (dy - cy)]
    : undefined;
}

function formatAnswer(point: Point | undefined): string {
  return point ? `TAK ${point[0].toFixed(4)} ${point[1].toFixed(4)}` : 'NIE';
}

function createCase(name: string, queries: number[][]): TestCase {
  return {
    name,
    input: formatLines([queries.length, ...queries]),
    expected: formatLines(queries.map(solveQuery).map(formatAnswer)),
  };
}

export default defineCases({
  input:
    'Liczba par odcinków $q$, a dla każdej pary osiem liczb całkowitych od $-10^6$ do $10^6$: współrzędne końców $A$, $B$, $C$ i $D$.',
  output:
    'Dla każdej pary `NIE` albo `TAK` i współrzędne punktu wspólnego z czterema cyframi po kropce. Gdy odcinki się nakładają, jest to pierwszy z końców $A$, $B$, $C$, $D$, który należy do obu.',
  tolerance: 1e-4,
  cases: [
    createCase('worked example', [[1, 1, 9, 5, 5, 6, 10, 1]]),
    createCase('endpoint on the other line', [
      [1, 2, 7, 2, 4, 2, 6, 5],
      [1, 2, 7, 2, 6, 5, 4, 2],
      [1, 2, 4, 2, 6, 2, 7, 5],
      [0, 0, 3, 1, 3, 1, 5, -4],
    ]),
    createCase('collinear and parallel segments', [
      [1, 1, 5, 3, 3, 2, 7, 4],
      [0, 0, 1, 1, 2, 2, 3, 3],
      [2, -5, 2, 5, 2, 1, 2, -1],
      [2, 0, 2, 1, 2, 3, 2, 4],
      [1, 1, 4, 2, 4, 2, 1, 1],
      [0, 0, 4, 2, 0, 1, 4, 3],
    ]),
    createCase('zero-length segment on the other', [[5, 3, 5, 3, 1, 1, 9, 5]]),
    createCase('two zero-length segments', [
      [1, 1, 1, 1, 1, 1, 1, 1],
      [1, 1, 1, 1, 2, 2, 2, 2],
    ]),
    createCase('product of determinants beyond 64 bits', [
      [-LIMIT, -LIMIT, LIMIT, LIMIT, -LIMIT, LIMIT, LIMIT, -LIMIT],
      [-LIMIT, -LIMIT, LIMIT, LIMIT - 1, LIMIT - 1, LIMIT - 2, LIMIT, 0],
      ...random.array(100, () => random.integers(8, -LIMIT, LIMIT)),
    ]),
    createCase(
      'random queries on a small grid',
      random.array(1000, () => random.integers(8, -3, 3)),
    ),
  ],
});
