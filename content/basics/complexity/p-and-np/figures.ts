import {
  addCaption,
  addLegend,
  drawGraph,
  drawRect,
  drawText,
  overlay,
  stackHorizontally,
  type Drawing,
  type Tone,
} from '@kit';

type Edge<Vertex> = [from: Vertex, to: Vertex];

const CONFLICTS: Edge<string>[] = [
  ['A', 'B'],
  ['B', 'C'],
  ['A', 'D'],
  ['B', 'D'],
  ['B', 'E'],
  ['C', 'F'],
  ['D', 'E'],
  ['E', 'F'],
];
const CLAUSES = [
  ['x', 'y'],
  ['¬x', '¬y', 'z'],
  ['¬x', '¬z'],
];

const literals = CLAUSES.flatMap((clause, clauseIndex) =>
  clause.map(name => ({name, clauseIndex})),
);

function findInternalEdge<Vertex>(
  edges: Edge<Vertex>[],
  vertices: Vertex[],
): Edge<Vertex> | undefined {
  return edges.find(edge => edge.every(vertex => vertices.includes(vertex)));
}

function drawCertificate(guests: string[]): Drawing {
  const conflict = findInternalEdge(CONFLICTS, guests);
  const tone = conflict ? 'warning' : 'success';
  const graph = drawGraph(
    {edges: CONFLICTS},
    {
      positions: {
        A: [0, 0],
        B: [1, 0],
        C: [2, 0],
        D: [0, 1],
        E: [1, 1],
        F: [2, 1],
      },
      maxWidth: 146,
      margin: 0,
      radius: 14,
      tones: vertex => guests.includes(String(vertex)) && tone,
      edges: conflict ? {[conflict.join('-')]: 'danger'} : {},
    },
  );
  const verdict = conflict ? 'odrzucony' : 'przyjęty';
  return addCaption(graph, `${guests.join(', ')}: ${verdict}`);
}

function isWithinClause([from, to]: Edge<number>): boolean {
  return literals[from].clauseIndex === literals[to].clauseIndex;
}

function isContradiction(edge: Edge<number>): boolean {
  const [first, second] = edge.map(vertex => literals[vertex].name);
  return first === `¬${second}` || second === `¬${first}`;
}

function buildReductionEdges(): Edge<number>[] {
  const pairs: Edge<number>[] = [];
  for (let from = 0; from < literals.length; from++) {
    for (let to = from + 1; to < literals.length; to++) {
      pairs.push([from, to]);
    }
  }
  return pairs.filter(pair => isWithinClause(pair) || isContradiction(pair));
}

function listIndependentSets(edges: Edge<number>[], size: number): number[][] {
  const subsets: number[][] = [[]];
  for (let vertex = 0; vertex < literals.length; vertex++) {
    subsets.push(...subsets.map(subset => [...subset, vertex]));
  }
  return subsets.filter(
    subset => subset.length === size && !findInternalEdge(edges, subset),
  );
}

function drawReduction(): Drawing {
  const edges = buildReductionEdges();
  const [independentSet] = listIndependentSets(edges, CLAUSES.length);
  const graph = drawGraph(
    {vertices: literals.length, edges, labels: literals.map(({name}) => name)},
    {
      positions: [
        [0, 0],
        [0, 2],
        [2, 0.8],
        [1.3, 2],
        [2.7, 2],
        [4, 0],
        [4, 2],
      ],
      radius: 17,
      margin: 0,
      tones: vertex =>
        independentSet.includes(Number(vertex)) && {
          tone: 'success',
          solid: true,
        },
      edges: (_, index) =>
        isWithinClause(edges[index])
          ? {thick: true}
          : {tone: 'danger', dashed: true},
    },
  );
  return addLegend(graph, [
    {label: 'wspólny nawias', tone: 'neutral', symbol: 'line'},
    {label: 'sprzeczność', tone: 'danger', symbol: 'line', dashed: true},
    {label: 'zbiór niezależny', tone: 'success', symbol: 'circle', solid: true},
  ]);
}

function drawClassLabel(
  name: string,
  member: string,
  y: number,
  tone?: Tone,
): Drawing {
  return overlay(
    drawText(name, {x: 150, y}, {font: 'semibold', size: 15, tone}),
    drawText(member, {x: 150, y: y + 20}),
  );
}

export const certificates = stackHorizontally(
  [drawCertificate(['B', 'D', 'F']), drawCertificate(['A', 'C', 'E'])],
  {gap: 26},
);

export const reduction = drawReduction();

export const classes = overlay(
  drawRect(
    {x: 0, y: 0, width: 300, height: 180},
    {tone: 'primary', radius: 24},
  ),
  drawRect(
    {x: 45, y: 34, width: 210, height: 60},
    {tone: 'success', radius: 24},
  ),
  drawRect(
    {x: 25, y: 112, width: 250, height: 136},
    {tone: 'accent', radius: 24, fill: 'none', strokeWidth: 2},
  ),
  drawText(
    'NP',
    {x: 150, y: 18},
    {font: 'semibold', size: 15, tone: 'primary'},
  ),
  drawClassLabel('P', 'spójność grafu, 2-SAT', 54, 'success'),
  drawClassLabel('NP-zupełne', 'SAT, zbiór niezależny', 136),
  drawClassLabel('NP-trudne', 'problem stopu', 204, 'accent'),
);
