import {addLegend, drawGraph} from '@kit';

const CLAUSES = [
  [1, 2],
  [-1, -2],
  [-1, 3],
  [2, -3],
];
const LITERALS = [1, -1, 2, -2, 3, -3];
const REFUTATION_PATH = [1, 3, 2, -1];

const edges = CLAUSES.flatMap(([a, b]) => [
  {from: -a, to: b},
  {from: -b, to: a},
]);

/** Kosaraju's algorithm; the components come in topological order. */
function findComponents(): number[][] {
  const visited = new Set<number>();
  function collectPostorder(literal: number, graph: typeof edges): number[] {
    if (visited.has(literal)) {
      return [];
    }
    visited.add(literal);
    const descendants = graph
      .filter(({from}) => from === literal)
      .flatMap(({to}) => collectPostorder(to, graph));
    return [...descendants, literal];
  }

  const order = LITERALS.flatMap(literal => collectPostorder(literal, edges));
  const reversedEdges = edges.map(({from, to}) => ({from: to, to: from}));
  visited.clear();
  return order
    .toReversed()
    .map(literal => collectPostorder(literal, reversedEdges))
    .filter(component => component.length > 0);
}

const components = findComponents();

function getComponentIndex(literal: number): number {
  return components.findIndex(component => component.includes(literal));
}

function isLiteralTrue(literal: number): boolean {
  return getComponentIndex(literal) > getComponentIndex(-literal);
}

function formatLiteral(literal: number): string {
  return `${literal < 0 ? '¬' : ''}x_{${Math.abs(literal)}}`;
}

function isOnRefutationPath({from, to}: (typeof edges)[number]): boolean {
  return REFUTATION_PATH.some(
    (literal, index) => literal === from && REFUTATION_PATH[index + 1] === to,
  );
}

export const implications = addLegend(
  drawGraph(
    {
      vertices: LITERALS.length,
      labels: LITERALS.map(formatLiteral),
      edges: edges.map(({from, to}) => ({
        from: LITERALS.indexOf(from),
        to: LITERALS.indexOf(to),
      })),
      directed: true,
    },
    {
      positions: [
        [0, 0],
        [2, 1],
        [2, 0],
        [0, 1],
        [1, 0],
        [1, 1],
      ],
      height: 170,
      radius: 21,
      tones: LITERALS.map(literal => Math.abs(literal) === 1 && 'primary'),
      edges: (_, index) => isOnRefutationPath(edges[index]) && 'primary',
    },
  ),
  [{tone: 'primary', symbol: 'arrow', label: 'ścieżka z x_{1} do ¬x_{1}'}],
);

export const condensation = drawGraph(
  {
    vertices: components.length,
    labels: components.map(component =>
      LITERALS.filter(literal => component.includes(literal))
        .map(formatLiteral)
        .join(', '),
    ),
    edges: edges
      .map(({from, to}) => ({
        from: getComponentIndex(from),
        to: getComponentIndex(to),
      }))
      .filter(({from, to}) => from !== to),
    directed: true,
  },
  {
    positions: {0: [0, 0], 1: [2, 0], 2: [1, 1], 3: [3, 1]},
    height: 230,
    radius: 27,
    margin: 22,
    tones: components.map(([literal]) => isLiteralTrue(literal) && 'success'),
    notes: components.map(
      ([literal], index) =>
        `${index}: ${isLiteralTrue(literal) ? 'prawda' : 'fałsz'}`,
    ),
  },
);
