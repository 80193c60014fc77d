import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const LIMIT = 1e9;
const random = createRandom(2);

/** Enumerates the segment's points at unit steps along its longer axis. */
function containsByBruteForce([ax, ay, bx, by, x, y]: number[]): boolean {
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

function createCase(
  name: string,
  queries: number[][],
  answers = queries.map(containsByBruteForce),
): TestCase {
  return {
    name,
    input: formatLines([queries.length, ...queries]),
    expected: formatLines(answers.map(answer => (answer ? 'TAK' : 'NIE'))),
  };
}

export default defineCases({
  input:
    'Liczba zapytań $q$, a w każdym z nich sześć liczb całkowitych od $-10^9$ do $10^9$: współrzędne końców $A$ i $B$ oraz punktu $P$.',
  output:
    'Po jednym wierszu na zapytanie: `TAK`, jeśli $P$ należy do odcinka $AB$, albo `NIE`.',
  cases: [
    createCase('worked example', [
      [2, 1, 8, 5, 5, 3],
      [2, 1, 8, 5, 11, 7],
      [2, 1, 8, 5, 4, 4],
    ]),
    createCase('endpoints in both orders', [
      [1, 7, 7, -2, 1, 7],
      [1, 7, 7, -2, 7, -2],
      [7, -2, 1, 7, 5, 1],
      [7, -2, 1, 7, -1, 10],
    ]),
    createCase('vertical and horizontal segments', [
      [2, 1, 2, 3, 2, 2],
      [2, 1, 2, 3, 2, 4],
      [1, 2, 3, 2, 2, 2],
      [1, 2, 3, 2, 4, 2],
    ]),
    createCase('zero-length segment', [
      [3, 3, 3, 3, 3, 3],
      [3, 3, 3, 3, 3, 4],
      [3, 3, 3, 3, 0, 0],
    ]),
    createCase('no queries', []),
    createCase(
      'inputs that break floating-point tests',
      [
        [0, 0, 3, 3, 1, 1],
        [0, 0, 2001, 2, 1000, 1],
        [-LIMIT, -LIMIT, LIMIT, LIMIT - 1, LIMIT - 1, LIMIT - 2],
        [-LIMIT, LIMIT, LIMIT, -LIMIT, LIMIT - 1, 1 - LIMIT],
      ],
      [true, false, false, true],
    ),
    createCase(
      'random queries on a small grid',
      random.array(2000, () => random.integers(6, -3, 3)),
    ),
  ],
});
