import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Scoring = [match: number, mismatch: number, gap: number];

const DEFAULT_SCORING: Scoring = [2, -1, -2];

const random = createRandom(4);

function scoreColumn(top: string, bottom: string, scoring: Scoring): number {
  const [match, mismatch, gap] = scoring;
  if (top === '-' || bottom === '-') {
    return gap;
  }
  return top === bottom ? match : mismatch;
}

/** Enumerates every alignment by its first column, without memoization. */
function findBestScore(a: string, b: string, scoring: Scoring): number {
  const [, , gap] = scoring;
  if (a === '' || b === '') {
    return (a.length + b.length) * gap;
  }
  return Math.max(
    scoreColumn(a[0], b[0], scoring) +
      findBestScore(a.slice(1), b.slice(1), scoring),
    gap + findBestScore(a.slice(1), b, scoring),
    gap + findBestScore(a, b.slice(1), scoring),
  );
}

function createCase(
  name: string,
  a: string,
  b: string,
  scoring = DEFAULT_SCORING,
  expectedScore = findBestScore(a, b, scoring),
): TestCase {
  return {
    name,
    input: formatLines([scoring, a, b]),
    check({output}) {
      const [scoreLine, top = '', bottom = ''] = output.split('\n');
      if (scoreLine !== String(expectedScore)) {
        return `expected score ${expectedScore}, actual ${scoreLine}`;
      }
      if (top.length !== bottom.length) {
        return `expected equal row lengths, actual ${top.length} and ${bottom.length}`;
      }
      if (top.replace(/-/g, '') !== a || bottom.replace(/-/g, '') !== b) {
        return 'expected rows that equal the sequences once gaps are removed';
      }
      const score = [...top].reduce(
        (sum, letter, index) =>
          sum + scoreColumn(letter, bottom[index], scoring),
        0,
      );
      return score === expectedScore
        ? null
        : `expected rows that score ${expectedScore}, actual ${score}`;
    },
  };
}

/** Against a subsequence, every letter matches and only forced gaps remain. */
function createSubsequenceCase(length: number): TestCase {
  const [match, , gap] = DEFAULT_SCORING;
  const a = random.string(length, 'ACGT');
  const b = [...a].filter(() => random.boolean(0.9)).join('');
  const score = b.length * match + (a.length - b.length) * gap;
  return createCase('long subsequence', a, b, DEFAULT_SCORING, score);
}

export default defineCases({
  input:
    'W pierwszym wierszu punkty za zgodność, niezgodność i przerwę: liczby całkowite od $-1000$ do $1000$. W dwóch następnych sekwencje $a$ i $b$, każda złożona z najwyżej $2000$ liter od `A` do `Z`.',
  output:
    'Najwyższa ocena, a pod nią dwa wiersze jednego z najlepszych dopasowań. Znak `-` oznacza przerwę.',
  cases: [
    {
      ...createCase('worked example', 'GTACGTA', 'GACCTGA'),
      expected: '5\nGTACGT-A\nG-ACCTGA\n',
    },
    createCase('high gap penalty', 'GTACGTA', 'GACCTGA', [2, -1, -4]),
    createCase('both sequences empty', '', ''),
    createCase('empty second sequence', 'ACG', ''),
    createCase('leading gaps with one repeated letter', 'A', 'AAAA'),
    createCase('two gaps beat a mismatch', 'TTACG', 'AGGCC', [1000, -1000, 0]),
    createCase(
      'random short sequences',
      random.string(8, 'ACGT'),
      random.string(7, 'ACGT'),
      [5, -4, -3],
    ),
    createSubsequenceCase(400),
  ],
});
