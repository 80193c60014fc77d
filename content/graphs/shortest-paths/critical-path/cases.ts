import {createRandom, defineCases, formatLines, type TestCase} from '@cases';
import {
  SAMPLE_DEPENDENCIES,
  SAMPLE_DURATIONS,
  type Dependency,
} from './algorithm';

const random = createRandom(1);

/**
 * For each task, the longest total duration of a chain of its predecessors.
 * Relaxes the edges to a fixed point, so it needs no topological order.
 */
function findLongestChains(durations: number[], edges: Dependency[]): number[] {
  const lengths = durations.map(() => 0);
  while (edges.some(([u, v]) => lengths[u] + durations[u] > lengths[v])) {
    for (const [u, v] of edges) {
      lengths[v] = Math.max(lengths[v], lengths[u] + durations[u]);
    }
  }
  return lengths;
}

function formatInput(durations: number[], edges: Dependency[]): string {
  return formatLines([[durations.length, edges.length], durations, ...edges]);
}

/** Several paths may be critical, so a checker judges the last line. */
function createCase(
  name: string,
  durations: number[],
  edges: Dependency[],
): TestCase {
  const timesBefore = findLongestChains(durations, edges);
  const timesAfter = findLongestChains(
    durations,
    edges.map(([u, v]) => [v, u]),
  );
  const pathLengths = durations.map(
    (duration, v) => timesBefore[v] + duration + timesAfter[v],
  );
  const totalTime = Math.max(...pathLengths);
  const slacks = pathLengths.map(length => totalTime - length);
  const expectedPrefix = formatLines([totalTime, timesBefore, slacks]);
  const edgeKeys = new Set(edges.map(edge => edge.join(' ')));

  return {
    name,
    input: formatInput(durations, edges),
    check({output}) {
      if (!output.startsWith(expectedPrefix)) {
        return `expected the output to start with ${expectedPrefix}`;
      }
      const path = output.slice(expectedPrefix.length).split(' ').map(Number);
      if (!path.slice(1).every((v, i) => edgeKeys.has(`${path[i]} ${v}`))) {
        return 'line 4 is not a path in the graph';
      }
      const length = path.reduce((sum, v) => sum + durations[v], 0);
      return length === totalTime
        ? null
        : `expected a path of length ${totalTime}, got ${length}`;
    },
  };
}

function createRandomCase(
  name: string,
  n: number,
  m: number,
  maxDuration: number,
): TestCase {
  const order = random.shuffle(random.array(n, v => v));
  const edges = random.array<Dependency>(m, () => {
    const index = random.integer(0, n - 2);
    return [order[index], order[random.integer(index + 1, n - 1)]];
  });
  return createCase(name, random.integers(n, 0, maxDuration), edges);
}

export default defineCases({
  input:
    'Liczba zadań $n \\ge 1$ i liczba zależności $m$. Dalej czasy zadań $0, \\ldots, n - 1$, całkowite od $0$ do $10^9$, oraz $m$ par $u$, $v$: zadanie $v$ czeka na koniec zadania $u$.',
  output:
    'Cztery wiersze: czas projektu, najwcześniejsze starty, zapasy i kolejne zadania jednej ze ścieżek krytycznych. Jeśli zależności tworzą cykl, samo słowo `BRAK`.',
  cases: [
    {
      name: 'worked example',
      input: formatInput(SAMPLE_DURATIONS, SAMPLE_DEPENDENCIES),
      expected: '14\n0 3 3 7 8 9 13\n0 0 1 0 3 0 0\n0 1 3 5 6\n',
    },
    {
      name: 'one task of zero duration',
      input: '1 0\n0\n',
      expected: '0\n0\n0\n0\n',
    },
    {
      name: 'cycle',
      input: '4 4\n1 2 3 4\n0 1\n1 2\n2 3\n3 1\n',
      expected: 'BRAK\n',
    },
    {name: 'loop', input: '2 1\n5 5\n1 1\n', expected: 'BRAK\n'},
    createCase(
      'disconnected graph with parallel edges',
      [1, 9, 2],
      [
        [2, 0],
        [2, 0],
      ],
    ),
    createCase(
      '2,000-task chain, total past 2^31',
      random.array(2000, () => 1e9),
      random.array<Dependency>(1999, v => [v + 1, v]),
    ),
    createRandomCase('ties and zero durations', 40, 90, 2),
    createRandomCase('large', 8000, 25_000, 1e9),
  ],
});
