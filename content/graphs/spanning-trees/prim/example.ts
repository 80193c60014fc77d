import {formatLines} from '@cases';
import {addCaption, drawGraph, type Drawing, type Tone} from '@kit';
import {
  InputError,
  createGraphInput,
  defineExample,
  defineGraphField,
  defineIntegerField,
  formatDecimal,
  readNumbers,
  type GraphInput,
  type Steps,
} from '@player';
import {SAMPLE_GRAPH, prim, type State} from './algorithm';

const LINES: Record<State['action'], number[]> = {
  start: [1, 2],
  attach: [4, 5, 6],
  skip: [4, 5],
  reject: [8],
  improve: [9, 10],
  finish: [3],
};

function getTreeWeight({treeVertices, costs}: State): number {
  return treeVertices.reduce((sum, vertex) => sum + costs[vertex], 0);
}

function formatEntry({cost, vertex}: State['entry']): string {
  return `(${formatDecimal(cost)},\u00a0${vertex})`;
}

function describeResult(state: State): string {
  const weight = formatDecimal(getTreeWeight(state));
  return state.costs.includes(Infinity)
    ? `Kolejka jest pusta, a wierzchołek ${state.costs.indexOf(Infinity)} został poza drzewem. Graf nie jest spójny, więc drzewo o wadze ${weight} obejmuje tylko jedną składową.`
    : `Kolejka jest pusta. Drzewo obejmuje wszystkie wierzchołki i waży ${weight}.`;
}

function describeState(state: State): string {
  const {action, costs, parents, entry, edge} = state;
  if (edge) {
    const {from, to, weight} = edge;
    const prefix = `Krawędź ${from}–${to} waży ${formatDecimal(weight)}.`;
    return action === 'improve'
      ? `${prefix} To na razie najtańszy sposób dołączenia wierzchołka ${to}.`
      : `${prefix} Nie jest lepsza od dotychczasowej oferty k[${to}] = ${formatDecimal(costs[to])}.`;
  }
  const {cost, vertex} = entry;
  switch (action) {
    case 'start':
      return `Drzewo jest puste. Wierzchołek ${vertex} trafia do kolejki z kosztem 0.`;
    case 'attach':
      return parents[vertex] === null
        ? `Wierzchołek ${vertex} zostaje korzeniem drzewa.`
        : `Najtańszy jest wierzchołek ${vertex}. Dołączamy go krawędzią ${parents[vertex]}–${vertex} o wadze ${formatDecimal(cost)}.`;
    case 'skip':
      return `Pomijamy parę ${formatEntry(entry)}, bo wierzchołek ${vertex} jest już w drzewie.`;
    default:
      return describeResult(state);
  }
}

function getVertexTone(
  {action, costs, treeVertices, entry}: State,
  vertex: number,
): Tone {
  if (!treeVertices.includes(vertex)) {
    return costs[vertex] < Infinity ? 'warning' : 'neutral';
  }
  return vertex === entry.vertex && action !== 'finish' ? 'primary' : 'success';
}

function getEdgeStyle(
  {parents, treeVertices, edge}: State,
  u: number,
  v: number,
): {tone?: Tone; dashed?: boolean} {
  if (edge && [u, v].includes(edge.from) && [u, v].includes(edge.to)) {
    return {tone: 'primary'};
  }
  const isInternal = treeVertices.includes(u) && treeVertices.includes(v);
  if (parents[u] === v || parents[v] === u) {
    return isInternal ? {tone: 'success'} : {tone: 'warning', dashed: true};
  }
  return isInternal ? {tone: 'muted'} : {};
}

function drawState(
  state: State,
  {vertexCount, edges, positions}: GraphInput,
): Drawing {
  const graph = drawGraph(
    {vertices: vertexCount, edges},
    {
      positions,
      height: 200,
      tones: vertex => getVertexTone(state, vertex),
      notes: vertex =>
        !state.treeVertices.includes(vertex) &&
        `k = ${formatDecimal(state.costs[vertex])}`,
      edges: ({from, to}) => getEdgeStyle(state, from, to),
    },
  );
  const entries = state.queue.map(formatEntry).join(' ');
  return addCaption(graph, `kolejka Q: ${entries || 'pusta'}`, {
    tone: 'neutral',
    size: 13,
  });
}

function formatOutput(state: State): string {
  if (state.costs.includes(Infinity)) {
    return 'BRAK';
  }
  const tree = state.parents.flatMap((parent, vertex) =>
    parent === null ? [] : [[parent, vertex, state.costs[vertex]]],
  );
  return formatLines([getTreeWeight(state), ...tree]);
}

export default defineExample({
  title: 'Algorytm Prima',
  fields: {
    graph: defineGraphField({
      label: 'Krawędzie',
      default: SAMPLE_GRAPH,
      weights: {min: -9, max: 99},
      maxVertices: 8,
      maxEdges: 14,
    }),
    root: defineIntegerField({
      label: 'Wierzchołek początkowy',
      default: 0,
      min: 0,
      max: 7,
      random: false,
    }),
  },
  pseudocode: [
    'k[s] ← 0, pozostałe k[v] ← ∞',
    'dodaj (0, s) do Q',
    'dopóki Q ≠ ∅ wykonuj',
    '  (x, u) ← pobierz minimum z Q',
    '  jeżeli u ∉ S to',
    '    dodaj u do S',
    '    dla każdego sąsiada v ∉ S wykonuj',
    '      jeżeli w(u, v) < k[v] to',
    '        k[v] ← w(u, v), p[v] ← u',
    '        dodaj (k[v], v) do Q',
  ],
  *run({graph, root}): Steps<State> {
    if (root >= graph.vertexCount) {
      throw new InputError(`W grafie nie ma wierzchołka ${root}.`, 'root');
    }
    for (const state of prim(graph, root)) {
      yield {
        state,
        line: LINES[state.action],
        message: describeState(state),
        counters: {
          'W drzewie': state.treeVertices.length,
          Waga: formatDecimal(getTreeWeight(state)),
        },
      };
    }
  },
  draw: (state, {input}) => drawState(state, input.graph),
  legend: {
    primary: 'bieżący',
    warning: 'najlepsza oferta',
    success: 'w drzewie',
  },
  programs: {
    parseInput(text) {
      const [[vertexCount], ...edges] = text
        .trim()
        .split('\n')
        .map(readNumbers);
      return {graph: createGraphInput({vertexCount, edges}), root: 0};
    },
    formatOutput,
  },
});
