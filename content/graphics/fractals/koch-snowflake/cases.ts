import {defineCases, formatLines, type TestCase} from '@cases';

type Vertex = [x: number, y: number];

const PEAK_HEIGHT_RATIO = Math.sqrt(3) / 6;

/** Splits every edge with vector arithmetic, without headings or recursion. */
function subdivideEdges(vertices: Vertex[]): Vertex[] {
  return vertices.flatMap(([x, y], index): Vertex[] => {
    const [nextX, nextY] = vertices[(index + 1) % vertices.length];
    const [dx, dy] = [nextX - x, nextY - y];
    return [
      [x, y],
      [x + dx / 3, y + dy / 3],
      [
        x + dx / 2 - dy * PEAK_HEIGHT_RATIO,
        y + dy / 2 + dx * PEAK_HEIGHT_RATIO,
      ],
      [nextX - dx / 3, nextY - dy / 3],
    ];
  });
}

function formatCoordinate(value: number): string {
  return value.toFixed(4).replace('-0.0000', '0.0000');
}

function createCase(name: string, level: number, side: number): TestCase {
  let vertices: Vertex[] = [
    [0, 0],
    [side, 0],
    [side / 2, (-side * Math.sqrt(3)) / 2],
  ];
  for (let round = 0; round < level; round++) {
    vertices = subdivideEdges(vertices);
  }
  return {
    name,
    input: formatLines([[level, side]]),
    expected: formatLines(vertices.map(vertex => vertex.map(formatCoordinate))),
  };
}

export default defineCases({
  input:
    'Stopień $n$ (od 0 do 9) i bok trójkąta $a$, dodatnia liczba rzeczywista. Bok nie przekracza $10^6$.',
  output:
    'Współrzędne $x$ i $y$ każdego z $3 \\cdot 4^n$ wierzchołków płatka, z czterema cyframi po kropce. Obchodzimy go od punktu $(0, 0)$ zgodnie z ruchem wskazówek zegara.',
  tolerance: 1e-4,
  cases: [
    createCase('worked example', 1, 9),
    createCase('plain triangle', 0, 1),
    createCase('side not divisible by three', 2, 100),
    createCase('fractional side', 3, 2.5),
    createCase('large side', 4, 1_000_000),
    createCase('large output', 5, 729),
  ],
});
