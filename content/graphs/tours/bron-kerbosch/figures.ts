import {addLegend, drawGraph, drawTree, type Tone} from '@kit';

interface Call {
  clique: number[];
  candidates: number[];
  excluded: number[];
  children: Call[];
}

const EDGES = [
  [0, 1],
  [0, 2],
  [0, 3],
  [1, 2],
  [1, 3],
  [2, 3],
  [2, 4],
  [3, 4],
  [4, 5],
  [4, 6],
  [5, 6],
];
const POSITIONS = [
  [0, 0],
  [0, 2],
  [2, 0],
  [2, 2],
  [3.5, 1],
  [5, 0],
  [5, 2],
];
const CLIQUE_TONES: Tone[] = ['success', 'accent', 'info'];

function areAdjacent(u: number, v: number): boolean {
  return u !== v && EDGES.some(edge => edge.includes(u) && edge.includes(v));
}

function filterNeighbors(vertices: number[], u: number): number[] {
  return vertices.filter(v => areAdjacent(u, v));
}

function isMaximal({candidates, excluded}: Call): boolean {
  return candidates.length === 0 && excluded.length === 0;
}

function choosePivot({candidates, excluded}: Call): number {
  const vertices = [...candidates, ...excluded].sort((u, v) => u - v);
  const counts = vertices.map(u => filterNeighbors(candidates, u).length);
  return vertices[counts.indexOf(Math.max(...counts))];
}

function extendClique(
  clique: number[],
  candidates: number[],
  excluded: number[],
): Call {
  const call: Call = {clique, candidates, excluded, children: []};
  if (isMaximal(call)) {
    return call;
  }
  const pivot = choosePivot(call);
  const processed: number[] = [];
  for (const v of candidates.filter(u => !areAdjacent(pivot, u))) {
    const remaining = candidates.filter(u => !processed.includes(u));
    call.children.push(
      extendClique(
        [...clique, v],
        filterNeighbors(remaining, v),
        filterNeighbors([...excluded, ...processed], v),
      ),
    );
    processed.push(v);
  }
  return call;
}

function collectCliques(call: Call): number[][] {
  return isMaximal(call)
    ? [[...call.clique].sort((u, v) => u - v)]
    : call.children.flatMap(collectCliques);
}

function formatCall({clique, candidates, excluded}: Call): string {
  const lines = [`R: ${clique.join(', ') || '∅'}`];
  if (candidates.length > 0) {
    lines.push(`P: ${candidates.join(', ')}`);
  }
  if (excluded.length > 0) {
    lines.push(`X: ${excluded.join(', ')}`);
  }
  return lines.join('\n');
}

function getCallTone(call: Call): Tone {
  if (isMaximal(call)) {
    return 'success';
  }
  return call.children.length === 0 ? 'danger' : 'neutral';
}

const rootCall = extendClique([], [...POSITIONS.keys()], []);
const groups = collectCliques(rootCall).map((vertices, index) => ({
  vertices,
  tone: CLIQUE_TONES[index],
}));

export const cliques = addLegend(
  drawGraph(
    {vertices: POSITIONS.length, edges: EDGES},
    {positions: POSITIONS, groups},
  ),
  groups.map(({vertices, tone}) => ({tone, label: `{${vertices.join(', ')}}`})),
);

export const callTree = addLegend(
  drawTree<Call>(rootCall, {
    children: call => call.children,
    labels: formatCall,
    tones: getCallTone,
    shapes: 'box',
    levelGap: 20,
  }),
  [
    {tone: 'success', label: 'klika maksymalna'},
    {tone: 'danger', label: 'gałąź odcięta'},
  ],
);
