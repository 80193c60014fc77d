import {
  addLegend,
  drawGraph,
  drawLabel,
  drawSteps,
  overlay,
  type Drawing,
  type GraphEdge,
} from '@kit';
import {hopcroftKarp, type Phase} from './algorithm';

const GRAPH = [[0, 1], [0], [2, 3], [4, 5], [0, 2, 4], [2]];
const RIGHT_LABELS = [...'ABCDEF'];

const phases = [...hopcroftKarp(GRAPH)];

function drawMatching({partnersAfter}: Phase): Drawing {
  const positions: Record<string, number[]> = Object.fromEntries([
    ...GRAPH.map((_, u) => [String(u), [u, 0]]),
    ...RIGHT_LABELS.map((label, v) => [label, [v, 1]]),
  ]);
  const edges = GRAPH.flatMap((neighbors, u) =>
    neighbors.map((v): GraphEdge<string> => ({
      from: String(u),
      to: RIGHT_LABELS[v],
      bend: 0,
      tone: partnersAfter.get(v) === u ? 'success' : 'neutral',
    })),
  );
  const matched = [...partnersAfter].flatMap(([v, u]) => [
    String(u),
    RIGHT_LABELS[v],
  ]);
  return drawGraph(
    {vertices: Object.keys(positions), edges},
    {
      positions,
      height: 125,
      margin: 0,
      tones: id => matched.includes(id) && 'success',
    },
  );
}

/** Directs matched edges to the left side, and all others to the right side. */
function drawLayers(phase: Phase): Drawing {
  const {levels, lastLevel, partnersBefore, partnersAfter} = phase;
  const columns = Array.from({length: 2 * lastLevel + 2}, (): string[] => []);
  const edges: GraphEdge<string>[] = [];
  for (const [u, level] of levels) {
    columns[2 * level].push(String(u));
    for (const v of GRAPH[u]) {
      const ends = [String(u), RIGHT_LABELS[v]];
      const wasMatched = partnersBefore.get(v) === u;
      const isMatched = partnersAfter.get(v) === u;
      const [from, to] = wasMatched ? ends.reverse() : ends;
      const tone = wasMatched === isMatched ? 'neutral' : 'primary';
      edges.push({from, to, tone});
      if (!columns.flat().includes(RIGHT_LABELS[v])) {
        columns[2 * level + 1].push(RIGHT_LABELS[v]);
      }
    }
  }

  const positions = Object.fromEntries(
    columns.flatMap((ids, x) => ids.map((id, y) => [id, [x, y]])),
  );
  const graph = drawGraph(
    {edges, directed: true},
    {positions, maxWidth: 300, height: 150, margin: 0},
  );
  const headers = columns.map(([id], x) => {
    const rightHeader = x === columns.length - 1 ? 'wolni' : 'zajęci';
    const header = x % 2 === 0 ? `d = ${x / 2}` : rightHeader;
    return drawLabel(header, graph.getVertexBox(id), 'top');
  });
  return overlay(graph, headers);
}

export const layers = addLegend(drawLayers(phases[1]), [
  {tone: 'primary', symbol: 'arrow', label: 'wybrane ścieżki'},
]);

export const matchings = addLegend(
  drawSteps(
    phases.map(phase => ({
      label: `po ścieżkach długości ${2 * phase.lastLevel + 1}`,
      drawing: drawMatching(phase),
    })),
    {columns: 1},
  ),
  [
    {tone: 'success', symbol: 'line', label: 'skojarzenie'},
    {tone: 'neutral', symbol: 'circle', label: 'wolny wierzchołek'},
  ],
);
