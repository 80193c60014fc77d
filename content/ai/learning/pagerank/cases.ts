import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const random = createRandom(1);

/** Builds the augmented matrix of (I - dP)r = (1 - d)/n. */
function buildSystem(
  pageCount: number,
  links: number[][],
  damping: number,
): number[][] {
  const pages = Array.from({length: pageCount}, (_, page) => page);
  const matrix = pages.map(row => [
    ...pages.map(column => (row === column ? 1 : 0)),
    (1 - damping) / pageCount,
  ]);
  for (const page of pages) {
    const linked = links
      .filter(([source]) => source === page)
      .map(([, target]) => target);
    const targets = linked.length > 0 ? linked : pages;
    for (const target of targets) {
      matrix[target][page] -= damping / targets.length;
    }
  }
  return matrix;
}

/** Gauss-Jordan elimination. Column diagonal dominance makes pivoting unnecessary. */
function solveSystem(matrix: number[][]): number[] {
  const size = matrix.length;
  for (const [pivot, pivotRow] of matrix.entries()) {
    for (const row of matrix.filter(other => other !== pivotRow)) {
      const factor = row[pivot] / pivotRow[pivot];
      for (let column = pivot; column <= size; column++) {
        row[column] -= factor * pivotRow[column];
      }
    }
  }
  return matrix.map((row, index) => row[size] / row[index]);
}

function createCase(
  name: string,
  pageCount: number,
  damping: number,
  links: number[][],
): TestCase {
  const ranks = solveSystem(buildSystem(pageCount, links, damping));
  return {
    name,
    input: formatLines([[pageCount, links.length, damping], ...links]),
    expected: formatLines([ranks.map(rank => rank.toFixed(6))]),
  };
}

export default defineCases({
  input:
    'Liczba stron $n \\ge 1$, liczba linków $m$ i współczynnik $0 \\le d < 1$ zapisany z kropką. Potem $m$ par $u$, $v$, z których każda oznacza link ze strony $u$ do $v$. Strony mają numery od $0$, a powtórzony link liczy się wielokrotnie. Im $d$ bliższe 1, tym dłużej trwają obliczenia, dlatego zakładamy $d \\le 0{,}999$.',
  output:
    'Rangi kolejnych stron z sześcioma cyframi po kropce, obliczone dla $\\varepsilon = 10^{-10}$.',
  tolerance: 2e-6,
  cases: [
    createCase('worked example', 5, 0.8, [
      [0, 1],
      [0, 2],
      [1, 2],
      [1, 4],
      [2, 3],
      [3, 1],
      [3, 2],
    ]),
    createCase('one page', 1, 0.85, []),
    createCase('only dangling pages', 4, 0.85, []),
    createCase('zero damping', 3, 0, [
      [0, 1],
      [2, 1],
    ]),
    createCase('loop and parallel links', 3, 0.85, [
      [0, 1],
      [0, 1],
      [0, 2],
      [1, 0],
      [2, 2],
    ]),
    createCase('slow convergence on a two-page cycle', 3, 0.99, [
      [0, 1],
      [1, 2],
      [2, 1],
    ]),
    createCase(
      'random graph with dangling pages',
      200,
      0.85,
      random.array(1500, () => [
        random.integer(0, 169),
        random.integer(0, random.integer(0, 199)),
      ]),
    ),
  ],
});
