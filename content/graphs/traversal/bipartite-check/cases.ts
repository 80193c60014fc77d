import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Edge = [u: number, v: number];

const random = createRandom(7);

function parseLine(line: string): number[] {
  return line.trim().split(' ').map(Number);
}

function checkColoring(
  colors: number[],
  n: number,
  edges: number[][],
): string | null {
  if (colors.length !== n || colors.some(color => color !== 0 && color !== 1)) {
    return `Expected ${n} colors, each 0 or 1.`;
  }
  const conflict = edges.find(([u, v]) => colors[u] === colors[v]);
  return conflict
    ? `Both ends of edge ${conflict.join('-')} have the same color.`
    : null;
}

function checkOddCycle(cycle: number[], edges: number[][]): string | null {
  if (cycle.length % 2 === 0 || new Set(cycle).size !== cycle.length) {
    return 'Expected an odd number of distinct vertices.';
  }
  const edgeKeys = new Set(
    edges.flatMap(([u, v]) => [`${u}-${v}`, `${v}-${u}`]),
  );
  const missingKey = cycle
    .map((u, index) => `${u}-${cycle[(index + 1) % cycle.length]}`)
    .find(key => !edgeKeys.has(key));
  return missingKey ? `Edge ${missingKey} is not in the graph.` : null;
}

/** A graph has a 2-coloring or an odd cycle, never both, so either proves the verdict. */
function checkCertificate({
  input,
  output,
}: {
  input: string;
  output: string;
}): string | null {
  const [[n], ...edges] = input.trim().split('\n').map(parseLine);
  const lines = output.split('\n');
  if (lines.length !== 2 || !['TAK', 'NIE'].includes(lines[0])) {
    return 'Expected TAK or NIE, followed by one line of numbers.';
  }
  const certificate = parseLine(lines[1]);
  return lines[0] === 'TAK'
    ? checkColoring(certificate, n, edges)
    : checkOddCycle(certificate, edges);
}

function createCase(name: string, n: number, edges: Edge[]): TestCase {
  return {
    name,
    input: formatLines([[n, edges.length], ...edges]),
    check: checkCertificate,
  };
}

function createBipartiteEdges(n: number, m: number): Edge[] {
  const vertices = random.shuffle(random.array(n, vertex => vertex));
  const left = vertices.slice(0, n / 2);
  const right = vertices.slice(n / 2);
  return random.array(m, () => [random.pick(left), random.pick(right)]);
}

const longCycle = random.array<Edge>(2001, v => [v, (v + 1) % 2001]);
const randomEdges = random.array<Edge>(260, () => [
  random.integer(0, 199),
  random.integer(0, 199),
]);

export default defineCases({
  input:
    'Liczby $n \\ge 1$ i $m$, a po nich $m$ par $u$, $v$: końce krawędzi nieskierowanych, od $0$ do $n - 1$. Graf może być niespójny, mieć pętle i krawędzie wielokrotne.',
  output:
    'Dla grafu dwudzielnego `TAK`, a w drugim wierszu kolory kolejnych wierzchołków (0 to A, 1 to B). W przeciwnym razie `NIE` i wierzchołki cyklu nieparzystego w kolejności obchodzenia.',
  cases: [
    {
      name: 'worked example',
      input: '8 7\n0 1\n1 2\n1 3\n2 4\n3 4\n3 5\n6 7\n',
      expected: 'TAK\n0 1 0 0 1 1 0 1\n',
    },
    {
      name: 'worked example with an odd cycle',
      input: '8 8\n0 1\n1 2\n1 3\n2 4\n3 4\n3 5\n6 7\n4 5\n',
      expected: 'NIE\n4 2 1 3 5\n',
    },
    {name: 'one vertex', input: '1 0\n', expected: 'TAK\n0\n'},
    {name: 'parallel edges', input: '2 2\n0 1\n1 0\n', expected: 'TAK\n0 1\n'},
    {
      name: 'loop in the second component',
      input: '4 3\n0 1\n2 3\n3 3\n',
      expected: 'NIE\n3\n',
    },
    createCase('2,001-vertex cycle', 2001, longCycle),
    createCase('random', 200, randomEdges),
    createCase('large bipartite', 4000, createBipartiteEdges(4000, 6000)),
  ],
});
