import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const LIMIT = 1e6;
const random = createRandom(6);

/** Finds the polar angles of the common points by the law of cosines. */
function answerQuery([ax, ay, radiusA, bx, by, radiusB]: number[]): string {
  const squaredDistance = (bx - ax) ** 2 + (by - ay) ** 2;
  if (squaredDistance === 0) {
    return radiusA === radiusB ? 'INF' : '0';
  }
  // Tangent circles have an integer distance, so their cosine is exactly ±1.
  const cosine =
    (squaredDistance + radiusA ** 2 - radiusB ** 2) /
    (2 * radiusA * Math.sqrt(squaredDistance));
  if (Math.abs(cosine) > 1) {
    return '0';
  }
  const direction = Math.atan2(by - ay, bx - ax);
  const offset = Math.acos(cosine);
  const angles =
    Math.abs(cosine) === 1
      ? [direction + offset]
      : [direction + offset, direction - offset];
  const coordinates = angles.flatMap(angle => [
    (ax + radiusA * Math.cos(angle)).toFixed(4),
    (ay + radiusA * Math.sin(angle)).toFixed(4),
  ]);
  return [angles.length, ...coordinates].join(' ');
}

function createCase(name: string, queries: number[][]): TestCase {
  return {
    name,
    input: formatLines([queries.length, ...queries]),
    expected: formatLines(queries.map(answerQuery)),
  };
}

function createQueries(count: number, limit: number): number[][] {
  const createCircle = (): number[] => [
    ...random.integers(2, -limit, limit),
    random.integer(1, limit),
  ];
  return random.array(count, () => [...createCircle(), ...createCircle()]);
}

export default defineCases({
  input:
    'Liczba $q$, a potem $q$ par okręgów. Okrąg to trzy liczby całkowite: współrzędne środka (od $-10^6$ do $10^6$) i promień (od 1 do $10^6$).',
  output:
    'Dla każdej pary liczba punktów wspólnych i ich współrzędne z czterema cyframi po kropce albo `INF`, gdy okręgi się pokrywają. Z dwóch punktów pierwszy jest ten po lewej, gdy patrzymy z pierwszego środka na drugi.',
  tolerance: 1e-4,
  cases: [
    createCase('worked example', [[7, 7, 6, 11, 10, 5]]),
    createCase('tangent circles', [
      [0, 0, 7, 6, 8, 3],
      [0, 0, 5, 2, 0, 3],
      [2, 0, 3, 0, 0, 5],
      [-1, -1, 2, -1, -6, 3],
    ]),
    createCase('disjoint circles', [
      [0, 0, 1, 5, 5, 2],
      [0, 0, 9, 1, 1, 2],
      [1, 1, 2, 0, 0, 9],
    ]),
    createCase('concentric circles', [
      [3, -4, 5, 3, -4, 5],
      [3, -4, 5, 3, -4, 6],
    ]),
    createCase('nearly tangent circles', [
      [0, 0, LIMIT / 2, LIMIT, 1, LIMIT / 2],
      [0, 0, LIMIT / 2, LIMIT - 1, 1414, LIMIT / 2],
    ]),
    createCase('radicand beyond 64 bits', createQueries(100, LIMIT)),
    createCase('random small circles', createQueries(1000, 6)),
  ],
});
