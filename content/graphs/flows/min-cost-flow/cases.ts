import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Edge = [from: number, to: number, capacity: number, cost: number];

const random = createRandom(13);

function listResidualEdges(edges: Edge[], flows: number[]): Edge[] {
  return edges
    .flatMap(([u, v, capacity, cost], i): Edge[] => [
      [u, v, capacity - flows[i], cost],
      [v, u, flows[i], -cost],
    ])
    .filter(([, , residual]) => residual > 0);
}

/** Floyd-Warshall. A negative diagonal entry marks a negative cycle. */
function findDistances(n: number, edges: Edge[]): number[][] {
  const distances = random.array(n, () => new Array<number>(n).fill(Infinity));
  for (const [u, v, , cost] of edges) {
    distances[u][v] = Math.min(distances[u][v], cost);
  }
  for (let via = 0; via < n; via++) {
    for (const row of distances) {
      for (let v = 0; v < n; v++) {
        row[v] = Math.min(row[v], row[via] + distances[via][v]);
      }
    }
  }
  return distances;
}

/** Checks the optimality conditions of a flow from vertex 0 to `n - 1`. */
function createCase(
  name: string,
  n: number,
  limit: number,
  edges: Edge[],
): TestCase {
  return {
    name,
    input: formatLines([[n, edges.length, 0, n - 1, limit], ...edges]),
    check({output}) {
      const [[value, totalCost], flows] = output
        .split('\n')
        .map(line => line.split(' ').map(Number));
      if (
        flows.length !== edges.length ||
        !flows.every((flow, i) => flow >= 0 && flow <= edges[i][2])
      ) {
        return 'expected a flow from 0 to the capacity for each edge';
      }
      const excesses = [value, ...new Array<number>(n - 2).fill(0), -value];
      let expectedCost = 0;
      edges.forEach(([u, v, , cost], i) => {
        excesses[u] -= flows[i];
        excesses[v] += flows[i];
        expectedCost += flows[i] * cost;
      });
      if (excesses.some(excess => excess !== 0) || totalCost !== expectedCost) {
        return `line 2 is not a flow of value ${value} and cost ${totalCost}`;
      }
      const distances = findDistances(n, listResidualEdges(edges, flows));
      if (value > limit || (value < limit && distances[0][n - 1] < Infinity)) {
        return `expected the smaller of ${limit} and the maximum flow`;
      }
      return distances.some((row, v) => row[v] < 0)
        ? 'the residual network has a negative cycle'
        : null;
    },
  };
}

/** Potentials cancel along a cycle, so only single edges can be negative. */
function createRandomEdges(
  n: number,
  m: number,
  maxCapacity: number,
  maxCost: number,
): Edge[] {
  const potentials = random.integers(n, 0, maxCost);
  return random.array(m, () => {
    const [u, v] = random.integers(2, 0, n - 1);
    const cost = random.integer(0, maxCost) + potentials[u] - potentials[v];
    return [u, v, random.integer(0, maxCapacity), cost];
  });
}

const longPath = random.array<Edge>(1999, v => [v, v + 1, 1e6, 1e6]);

export default defineCases({
  input:
    'Liczby $n$, $m$, $s$, $t$ i $k$, a po nich $m$ czwórek $u$, $v$, $c$, $w$: krawędź z $u$ do $v$ (numery od zera), jej przepustowość i koszt jednostki. Wszystkie liczby są całkowite, $s \\ne t$, sieć nie ma ujemnych cykli, a sumy kosztów co do modułu nie przekraczają $2^{53}$.',
  output:
    'Liczba przesłanych jednostek, nie większa niż $k$, oraz ich najmniejszy łączny koszt. Drugi wiersz to jeden z najtańszych planów: przepływy na kolejnych krawędziach.',
  cases: [
    {
      name: 'worked example',
      input: '4 5 0 3 5\n0 1 3 2\n0 2 4 6\n1 2 3 1\n1 3 2 7\n2 3 4 2\n',
      expected: '5 35\n3 2 2 1 4\n',
    },
    {name: 'no edges', input: '2 0 0 1 3\n', expected: '0 0\n'},
    {name: 'limit of 0', input: '2 1 0 1 0\n0 1 5 -2\n', expected: '0 0\n0\n'},
    {
      name: 'parallel and opposite edges, limit above the maximum flow',
      input: '3 3 2 0 9\n2 0 2 5\n0 2 4 4\n2 0 3 -4\n',
      expected: '5 -2\n2 0 3\n',
    },
    // The cubic checker is too slow for this size, and a path has only one maximum flow.
    {
      name: '2,000-vertex path, cost past 2^50',
      input: formatLines([[2000, longPath.length, 0, 1999, 1e9], ...longPath]),
      expected: formatLines([[1e6, 1999e12], longPath.map(() => 1e6)]),
    },
    createCase('ties and loops', 8, 1e9, createRandomEdges(8, 90, 4, 2)),
    createCase('large numbers', 10, 1e9, createRandomEdges(10, 150, 2e8, 1e5)),
    createCase('large', 100, 1e9, createRandomEdges(100, 1500, 30, 100)),
  ],
});
