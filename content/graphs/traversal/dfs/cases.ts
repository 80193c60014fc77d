import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Edge = [from: number, to: number];

const random = createRandom(4);

/**
 * Brute force with no recursion or adjacency lists: each step scans all edges
 * for the first one that extends the current path to an unvisited vertex.
 */
function createCase(name: string, n: number, edges: Edge[]): TestCase {
  const entryTimes = new Array<number>(n).fill(0);
  const exitTimes = new Array<number>(n).fill(0);
  const order: number[] = [];
  const path: number[] = [];
  for (let time = 1; time <= 2 * n; time++) {
    const last = path[path.length - 1];
    const next =
      path.length === 0
        ? entryTimes.indexOf(0)
        : edges.find(([u, v]) => u === last && entryTimes[v] === 0)?.[1];
    if (next === undefined) {
      exitTimes[last] = time;
      path.pop();
    } else {
      entryTimes[next] = time;
      order.push(next);
      path.push(next);
    }
  }
  return {
    name,
    input: formatLines([[n, edges.length], ...edges]),
    expected: formatLines([order, entryTimes, exitTimes]),
  };
}

function createRandomEdges(n: number, m: number): Edge[] {
  return random.array(m, () => [
    random.integer(0, n - 1),
    random.integer(0, n - 1),
  ]);
}

const longPath = random.array<Edge>(1999, v => [v, v + 1]);

export default defineCases({
  input:
    'Liczba wierzchołków $n \\ge 1$ i liczba krawędzi $m$. Potem $m$ par $u$, $v$: krawędź skierowana z $u$ do $v$, o końcach od $0$ do $n - 1$. Sąsiadów przeglądamy w kolejności wczytania. Rekurencja może mieć $n$ poziomów, dlatego $n$ nie przekracza 2000.',
  output:
    'W pierwszym wierszu wierzchołki w kolejności wejść. W drugim czasy wejścia, a w trzecim czasy wyjścia wierzchołków od $0$ do $n - 1$.',
  cases: [
    {
      name: 'worked example',
      input: '6 8\n0 1\n0 3\n0 4\n1 2\n1 3\n2 0\n4 3\n5 4\n',
      expected: '0 1 2 3 4 5\n1 2 3 5 8 11\n10 7 4 6 9 12\n',
    },
    {name: 'one vertex', input: '1 0\n', expected: '0\n1\n2\n'},
    {name: 'no edges', input: '3 0\n', expected: '0 1 2\n1 3 5\n2 4 6\n'},
    {
      name: 'loop and parallel edges',
      input: '3 4\n0 0\n0 2\n0 2\n0 1\n',
      expected: '0 2 1\n1 4 2\n6 5 3\n',
    },
    createCase('2,000-vertex path', 2000, longPath),
    createCase('many trees', 60, createRandomEdges(60, 70)),
    createCase('large', 1500, createRandomEdges(1500, 4000)),
  ],
});
