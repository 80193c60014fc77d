import {addLegend, drawGraph, drawTable} from '@kit';

const TEXT = 'barak barka';
const PATTERNS = ['bark', 'ar', 'arak', 'rak'];
const ROOT = '';

// A node is identified by its string. Sorting by length gives the BFS order.
const nodes = [
  ...new Set(
    PATTERNS.flatMap(pattern =>
      Array.from(pattern, (_, index) => pattern.slice(0, index + 1)),
    ),
  ),
].sort((a, b) => a.length - b.length);
const suffixLinks: Record<string, string> = {};

/** Returns the nodes visited while reading `symbol`; the last is the new state. */
function traceTransition(start: string, symbol: string): string[] {
  const path: string[] = [];
  let node = start;
  while (node !== ROOT && !nodes.includes(node + symbol)) {
    node = suffixLinks[node];
    path.push(node);
  }
  if (nodes.includes(node + symbol)) {
    path.push(node + symbol);
  }
  return path.length > 0 ? path : [ROOT];
}

for (const node of nodes) {
  const parent = node.slice(0, -1);
  const path =
    parent === ROOT
      ? [ROOT]
      : traceTransition(suffixLinks[parent], node.slice(-1));
  suffixLinks[node] = path[path.length - 1];
}

function listMatches(state: string): string[] {
  const matches: string[] = [];
  for (let node = state; node !== ROOT; node = suffixLinks[node]) {
    if (PATTERNS.includes(node)) {
      matches.push(node);
    }
  }
  return matches;
}

function formatNode(node: string): string {
  return node === ROOT ? 'korzeń' : node;
}

const firstLetters = nodes.filter(node => node.length === 1);
const positions = new Map<string, [number, number]>([
  [formatNode(ROOT), [1, 0]],
]);
for (const node of nodes) {
  positions.set(node, [firstLetters.indexOf(node[0]), node.length]);
}

const trieEdges = nodes.map(node => ({
  from: formatNode(node.slice(0, -1)),
  to: node,
}));
const linkEdges = nodes
  .filter(node => suffixLinks[node] !== ROOT)
  .map(node => ({
    from: node,
    to: suffixLinks[node],
    ...(PATTERNS.includes(suffixLinks[node])
      ? {tone: 'success' as const}
      : {tone: 'accent' as const, dashed: true}),
  }));

export const automaton = addLegend(
  drawGraph(
    {directed: true, edges: [...trieEdges, ...linkEdges]},
    {
      positions,
      height: 290,
      tones: Object.fromEntries(
        PATTERNS.map(pattern => [
          pattern,
          {tone: 'success', solid: true} as const,
        ]),
      ),
    },
  ),
  [
    {tone: 'success', solid: true, symbol: 'circle', label: 'wzorzec'},
    {tone: 'accent', dashed: true, symbol: 'arrow', label: 'łącze sufiksowe'},
    {
      tone: 'success',
      symbol: 'arrow',
      label: 'łącze sufiksowe i zarazem wyjściowe',
    },
  ],
);

function traceSearch(text: string): {path: string[]; matches: string[]}[] {
  let state = ROOT;
  return Array.from(text, symbol => {
    const path = traceTransition(state, symbol);
    state = path[path.length - 1];
    return {path, matches: listMatches(state)};
  });
}

const steps = traceSearch(TEXT);

export const trace = drawTable(
  steps.map(({path, matches}, index) => [
    index,
    TEXT[index].replace(' ', '␣'),
    path.map(formatNode).join(' → '),
    matches.join(', '),
  ]),
  {
    headers: ['i', 't[i]', 'odwiedzone węzły', 'wzorce'],
    align: ['right', 'center', 'left', 'left'],
    tones: (row, column) =>
      (column === 2 && steps[row].path.length > 1 && 'accent') ||
      (column === 3 && steps[row].matches.length > 0 && 'success'),
  },
);
