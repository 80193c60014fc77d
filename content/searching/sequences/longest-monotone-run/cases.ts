import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const random = createRandom(1);

function isNonDecreasing(values: number[]): boolean {
  return values.every((value, i) => i === 0 || values[i - 1] <= value);
}

/** Tries longer and longer slices until none is non-decreasing. */
function findLongestRunByBruteForce(values: number[]): number[] {
  let longestRun: number[] = [];
  for (let length = 1; length <= values.length; length++) {
    const slices = Array.from({length: values.length - length + 1}, (_, i) =>
      values.slice(i, i + length),
    );
    const run = slices.find(isNonDecreasing);
    if (run === undefined) {
      break;
    }
    longestRun = run;
  }
  return longestRun;
}

function createCase(name: string, values: number[]): TestCase {
  const run = findLongestRunByBruteForce(values);
  return {
    name,
    input: formatLines([values.length, values]),
    expected: formatLines([run.length, run]),
  };
}

export default defineCases({
  input:
    'Liczba wyrazów $n \\ge 0$, a następnie badany ciąg: $n$ liczb całkowitych od $-10^9$ do $10^9$.',
  output:
    'W pierwszym wierszu długość najdłuższego fragmentu niemalejącego, w drugim jego elementy. Z równie długich fragmentów program wypisuje pierwszy.',
  cases: [
    createCase('worked example', [5, 8, 3, 4, 4, 9, 2, 3, 6, 6, 7]),
    createCase('empty array', []),
    createCase('one element', [-4]),
    createCase('all equal', [3, 3, 3, 3]),
    createCase('strictly decreasing', [1e9, 5, 0, -5, -1e9]),
    createCase('tied runs', [4, 4, 7, 1, 2, 9, 3]),
    createCase('many duplicates', random.integers(300, -1, 1)),
    createCase('10,000 random values', random.integers(10_000, -1e9, 1e9)),
  ],
});
