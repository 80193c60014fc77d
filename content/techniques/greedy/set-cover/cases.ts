import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const random = createRandom(1974);

function formatInput(n: number, sets: number[][]): string {
  return formatLines([
    [n, sets.length],
    ...sets.map(set => [set.length, ...set]),
  ]);
}

/** Brute force: tries every subfamily of `sets`. */
function findMinimumCoverSize(n: number, sets: number[][]): number {
  let minimumSize = Infinity;
  for (let mask = 0; mask < 2 ** sets.length; mask++) {
    const subfamily = sets.filter((_, index) => (mask >> index) & 1);
    if (new Set(subfamily.flat()).size === n) {
      minimumSize = Math.min(minimumSize, subfamily.length);
    }
  }
  return minimumSize;
}

/** Accepts a cover whose every choice is greedy and whose size is bounded. */
function createRandomCase(name: string, n: number, m: number): TestCase {
  const elements = random.array(n, element => element);
  const sets = random.array(m, index =>
    random.shuffle(
      elements.filter(element => element % m === index || random.boolean(0.3)),
    ),
  );
  return {
    name,
    input: formatInput(n, sets),
    check({output}) {
      const [count, ...chosen] = output.split(/\s+/).map(Number);
      const uncovered = new Set(elements);
      for (const index of chosen) {
        const gains = sets.map(set => set.filter(x => uncovered.has(x)).length);
        if (gains[index] === 0 || index !== gains.indexOf(Math.max(...gains))) {
          return `Set ${index} is not the first with the largest positive gain.`;
        }
        sets[index].forEach(element => uncovered.delete(element));
      }
      if (count !== chosen.length || uncovered.size > 0) {
        return `The output is not a cover of size ${count}.`;
      }
      const sizeLimit = (1 + Math.log(n)) * findMinimumCoverSize(n, sets);
      return count <= sizeLimit ? null : `Size ${count} exceeds ${sizeLimit}.`;
    },
  };
}

/** Two rows cover everything, but greed takes all blocks, largest first. */
function createWorstCase(blockCount: number): TestCase {
  const columnCount = 2 ** blockCount - 1;
  const rows = [0, 1].map(row =>
    random.array(columnCount, column => 2 * column + row),
  );
  const blocks = random.array(blockCount, index => {
    const size = 2 ** (index + 1);
    return random.array(size, offset => size - 2 + offset);
  });
  return {
    name: 'logarithmic worst case',
    input: formatInput(2 * columnCount, [...blocks, ...rows]),
    expected: formatLines([blockCount, [...blocks.keys()].reverse()]),
  };
}

export default defineCases({
  input:
    'Liczba elementów $n$ i liczba zbiorów $m$, a potem $m$ zbiorów. Każdy to jego rozmiar i tyle różnych liczb od $0$ do $n - 1$.',
  output:
    'Liczba zbiorów wybranych zachłannie, a w drugim wierszu ich numery w kolejności wyboru. Gdy pokrycie nie istnieje, słowo `BRAK`.',
  cases: [
    {
      name: 'worked example',
      input: '10 5\n4 0 1 2 3\n5 2 3 4 5 7\n3 4 5 6\n3 7 8 9\n3 0 6 8\n',
      expected: '4\n1 4 0 3\n',
    },
    {name: 'no elements', input: '0 0\n', expected: '0\n'},
    {name: 'no sets', input: '1 0\n', expected: 'BRAK\n'},
    {
      name: 'element outside every set',
      input: '4 2\n2 0 1\n2 1 3\n',
      expected: 'BRAK\n',
    },
    {
      name: 'empty and duplicate sets',
      input: '2 3\n0\n2 1 0\n2 0 1\n',
      expected: '1\n1\n',
    },
    createRandomCase('random sets', 40, 11),
    createWorstCase(11),
  ],
});
