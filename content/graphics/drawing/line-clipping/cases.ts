import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const LIMIT = 1e6;
const SAMPLE_WINDOW = [3, 3, 11, 8];
const random = createRandom(4);

/** Returns the range of t in which min <= from + t * (to - from) <= max. */
function findParameterRange(
  from: number,
  to: number,
  min: number,
  max: number,
): [number, number] {
  if (from === to) {
    const isInRange = min <= from && from <= max;
    return isInRange ? [-Infinity, Infinity] : [Infinity, -Infinity];
  }
  const bounds = [min, max].map(bound => (bound - from) / (to - from));
  return [Math.min(...bounds), Math.max(...bounds)];
}

/** Intersects the parameter ranges of both axes, without outcodes. */
function clipParametrically(
  [minX, minY, maxX, maxY]: number[],
  [ax, ay, bx, by]: number[],
): string {
  const [entryX, exitX] = findParameterRange(ax, bx, minX, maxX);
  const [entryY, exitY] = findParameterRange(ay, by, minY, maxY);
  const entry = Math.max(0, entryX, entryY);
  const exit = Math.min(1, exitX, exitY);
  if (entry > exit) {
    return 'BRAK';
  }
  return [entry, exit]
    .flatMap(t => [ax + t * (bx - ax), ay + t * (by - ay)])
    .map(coordinate => coordinate.toFixed(4))
    .join(' ');
}

function createCase(
  name: string,
  clipWindow: number[],
  segments: number[][],
): TestCase {
  return {
    name,
    input: formatLines([segments.length, clipWindow, ...segments]),
    expected: formatLines(
      segments.map(segment => clipParametrically(clipWindow, segment)),
    ),
  };
}

export default defineCases({
  input:
    'Liczba odcinków $n$, granice okna $x_{\\min}$, $y_{\\min}$, $x_{\\max}$, $y_{\\max}$, a dla każdego odcinka współrzędne końców $A$ i $B$. Wszystkie współrzędne są liczbami całkowitymi od $-10^6$ do $10^6$.',
  output:
    'Dla każdego odcinka `BRAK` albo współrzędne końców $P$ i $Q$ jego widocznej części z czterema cyframi po kropce. Koniec $P$ leży od strony $A$.',
  tolerance: 1e-4,
  cases: [
    createCase('worked example', SAMPLE_WINDOW, [
      [1, 1, 13, 7],
      [0, 6, 6, 12],
    ]),
    createCase('axis-parallel segments', SAMPLE_WINDOW, [
      [7, 0, 7, 10],
      [14, 5, 0, 5],
      [2, 0, 2, 10],
      [0, 9, 14, 9],
    ]),
    createCase('contact with the boundary only', SAMPLE_WINDOW, [
      [3, 0, 3, 10],
      [0, 8, 14, 8],
      [0, 7, 9, 10],
      [11, 5, 15, 6],
    ]),
    createCase('zero-length segments', SAMPLE_WINDOW, [
      [5, 5, 5, 5],
      [3, 8, 3, 8],
      [1, 1, 1, 1],
    ]),
    createCase('four intersections', SAMPLE_WINDOW, [[2, 0, 12, 11]]),
    createCase(
      'single-point window',
      [1, 1, 1, 1],
      [
        [-2, 0, 7, 3],
        [-2, 0, 7, 4],
      ],
    ),
    createCase(
      'random segments on a small grid',
      [-2, -1, 3, 2],
      random.array(1000, () => random.integers(4, -7, 7)),
    ),
    createCase(
      'random segments with large coordinates',
      [-400001, -299999, 500003, 200007],
      random.array(300, () => random.integers(4, -LIMIT, LIMIT)),
    ),
  ],
});
