import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

function findTriplesByBruteForce(n: number): number[][] {
  const triples: number[][] = [];
  for (let a = 1; a < n; a++) {
    for (let b = a + 1; b < n; b++) {
      const c = Math.round(Math.sqrt(a * a + b * b));
      if (c <= n && a * a + b * b === c * c) {
        triples.push([a, b, c]);
      }
    }
  }
  return triples;
}

function createCase(
  name: string,
  n: number,
  triples = findTriplesByBruteForce(n),
): TestCase {
  return {
    name,
    input: formatLines([n]),
    expected: formatLines([triples.length, ...triples]),
  };
}

function sortTripleLines(output: string): string {
  const [countLine, ...tripleLines] = output.trim().split('\n');
  return [countLine, ...tripleLines.toSorted()].join('\n');
}

export default defineCases({
  input:
    'Liczba całkowita $n$ od 1 do $10^5$: największa dozwolona przeciwprostokątna.',
  output:
    'Liczba trójek, a pod nią trójki $a < b < c$, po jednej w wierszu. Po każdej trójce pierwotnej następują jej wielokrotności.',
  check: ({output, expected = ''}) =>
    sortTripleLines(output) === sortTripleLines(expected)
      ? null
      : 'The count or the set of triples differs from the expected one.',
  cases: [
    createCase('worked example', 30, [
      [3, 4, 5],
      [6, 8, 10],
      [9, 12, 15],
      [12, 16, 20],
      [15, 20, 25],
      [18, 24, 30],
      [5, 12, 13],
      [10, 24, 26],
      [8, 15, 17],
      [7, 24, 25],
      [20, 21, 29],
    ]),
    createCase('minimum limit', 1),
    createCase('limit just below the first hypotenuse', 4),
    createCase('limit equal to the first hypotenuse', 5),
    createCase('two primitive triples with one hypotenuse', 65),
    createCase('random limit', createRandom(1).integer(100, 500)),
    createCase('large limit', 2000),
  ],
});
