import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const random = createRandom(1);

/** Searches the game graph of whole positions, without xor or Grundy numbers. */
function createSolver(allowedCounts: number[]): (piles: number[]) => string[] {
  const cache = new Map<string, string[]>();

  function listCounts(size: number): number[] {
    return allowedCounts.length === 0
      ? Array.from({length: size}, (_, index) => index + 1)
      : allowedCounts.filter(count => count <= size);
  }

  function listWinningMoves(piles: number[]): string[] {
    const key = piles.join(' ');
    const moves =
      cache.get(key) ??
      piles.flatMap((size, index) =>
        listCounts(size)
          .filter(
            count =>
              listWinningMoves(piles.with(index, size - count)).length === 0,
          )
          .map(count => `${index} ${count}`),
      );
    cache.set(key, moves);
    return moves;
  }

  return listWinningMoves;
}

function formatInput(allowedCounts: number[], positions: number[][]): string {
  return formatLines([
    [allowedCounts.length, ...allowedCounts],
    positions.length,
    ...positions.map(piles => [piles.length, ...piles]),
  ]);
}

function createCase(
  name: string,
  allowedCounts: number[],
  positions: number[][],
): TestCase {
  const validAnswers = positions
    .map(createSolver(allowedCounts))
    .map(moves => (moves.length === 0 ? ['BRAK'] : moves));
  return {
    name,
    input: formatInput(allowedCounts, positions),
    expected: formatLines(validAnswers.map(answers => answers[0])),
    check({output}) {
      const lines = output.split('\n');
      if (lines.length !== positions.length) {
        return `Expected ${positions.length} lines, got ${lines.length}.`;
      }
      const invalidIndex = lines.findIndex(
        (line, index) => !validAnswers[index].includes(line),
      );
      return invalidIndex === -1
        ? null
        : `"${lines[invalidIndex]}" is wrong for piles [${positions[invalidIndex]}].`;
    },
  };
}

function createRandomPositions(maxSize: number): number[][] {
  return random.array(100, () =>
    random.integers(random.integer(1, 3), 0, maxSize),
  );
}

const largeSizes = random.integers(1000, 20_000, 30_000);

export default defineCases({
  input:
    'W pierwszym wierszu zasady: liczba $k$ i $k$ dodatnich liczb, które mówią, ile zapałek wolno zabrać. Samo `0` oznacza zwykły Nim, a `3 1 3 4` grę z ruchami 1, 3, 4. W drugim liczba pozycji $q$, a w każdym następnym $n$ oraz $n$ wielkości stosów: do $10^9$ w zwykłym Nim i do $10^6$ w pozostałych grach.',
  output:
    'Dla każdej pozycji jeden z wygrywających ruchów, czyli numer stosu (od $0$) i liczba zabieranych zapałek, albo `BRAK`, gdy pozycja jest przegrywająca.',
  cases: [
    createCase('worked example', [], [[6, 8, 11]]),
    createCase(
      'subtraction game from the article',
      [1, 3, 4],
      [
        [6, 8, 11],
        [6, 7, 11],
        [5, 7, 11],
        [6, 11],
        [6, 8],
      ],
    ),
    createCase(
      'empty, single and equal piles',
      [],
      [[], [0], [1], [7], [4, 4], [1, 1, 1, 1, 1]],
    ),
    createCase('no legal move', [5], [[], [0, 0], [4, 3, 1]]),
    createCase('subtraction game without piles', [1, 2], [[]]),
    createCase('random Nim positions', [], createRandomPositions(15)),
    createCase(
      'unsorted and repeated counts',
      [7, 2, 4, 2],
      createRandomPositions(20),
    ),
    // With two piles, the only winning move makes them equal.
    {
      name: 'large Nim piles',
      input: formatInput(
        [],
        [
          [1e9, 1e9],
          [1, 1e9],
          [2 ** 29, 2 ** 29 - 1],
        ],
      ),
      expected: formatLines(['BRAK', [1, 1e9 - 1], [0, 1]]),
    },
    // With counts 1 to 3, the only winning move leaves a multiple of 4.
    {
      name: '1000 positions share one large Grundy table',
      input: formatInput(
        [1, 2, 3],
        largeSizes.map(size => [size]),
      ),
      expected: formatLines(
        largeSizes.map(size => (size % 4 === 0 ? 'BRAK' : [0, size % 4])),
      ),
    },
  ],
});
