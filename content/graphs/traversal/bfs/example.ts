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
import {
  SAMPLE_GRAPH,
  isTreeEdge,
  searchBreadthFirst,
  type State,
} from './algorithm';

const LINES: Record<State['action'], number[]> = {
  start: [1, 2],
  dequeue: [4],
  skip: [6],
  discover: [7, 8, 9],
  finish: [3],
};

function describeState({
  action,
  distances,
  order,
  vertex,
  neighbor,
}: State): string {
  if (neighbor !== undefined) {
    return action === 'discover'
      ? `Sąsiad ${neighbor} jest nowy. Dostaje odległość ${distances[vertex]} + 1 = ${distances[neighbor]} i staje na końcu kolejki.`
      : `Sąsiad ${neighbor} jest już odkryty, ma d[${neighbor}] = ${distances[neighbor]}. Pomijamy go.`;
  }
  if (action === 'start') {
    return `Źródło ${vertex} dostaje odległość 0 i jako pierwsze trafia do kolejki.`;
  }
  if (action === 'dequeue') {
    return `Pobieramy z początku kolejki wierzchołek ${vertex}, leżący w warstwie ${distances[vertex]}.`;
  }
  const summary = `Kolejka jest pusta. Kolejność odwiedzin: ${order.join(', ')}.`;
  return order.length < distances.length
    ? `${summary} Reszta grafu jest nieosiągalna.`
    : summary;
}

function getVertexTone(state: State, vertex: number): Tone {
  if (state.queue.includes(vertex)) {
    return 'warning';
  }
  if (vertex === state.vertex && state.action !== 'finish') {
    return 'primary';
  }
  return state.order.includes(vertex) ? 'success' : 'neutral';
}

function isCurrentEdge(
  {vertex, neighbor}: State,
  u: number,
  v: number,
): boolean {
  return (u === vertex && v === neighbor) || (v === vertex && u === neighbor);
}

function drawState(
  state: State,
  {vertexCount, edges, positions}: GraphInput,
): Drawing {
  const graph = drawGraph(
    {vertices: vertexCount, edges: edges.map(({from, to}) => ({from, to}))},
    {
      positions,
      height: 210,
      tones: vertex => getVertexTone(state, vertex),
      notes: vertex => `d = ${formatDecimal(state.distances[vertex])}`,
      edges: ({from, to}) =>
        isCurrentEdge(state, from, to)
          ? 'primary'
          : isTreeEdge(state, from, to) && 'success',
    },
  );
  return addCaption(graph, `kolejka Q: ${state.queue.join(', ') || 'pusta'}`, {
    tone: 'neutral',
    size: 13,
  });
}

function formatOutput({order, distances, previous}: State): string {
  const target = distances.length - 1;
  const path: number[] = [];
  for (let v: number | null = target; v !== null; v = previous[v]) {
    path.unshift(v);
  }
  return formatLines([
    order,
    distances.map(d => (d < Infinity ? d : 'INF')),
    distances[target] < Infinity ? path : 'BRAK',
  ]);
}

export default defineExample({
  title: 'Przeszukiwanie wszerz',
  fields: {
    graph: defineGraphField({
      label: 'Krawędzie',
      default: SAMPLE_GRAPH,
      maxVertices: 10,
      maxEdges: 16,
    }),
    source: defineIntegerField({
      label: 'Źródło',
      default: 0,
      min: 0,
      max: 9,
      random: false,
    }),
  },
  pseudocode: [
    'd[s] ← 0, pozostałe d[v] ← ∞',
    'dodaj s na koniec Q',
    'dopóki Q ≠ ∅ wykonuj',
    '  u ← pobierz z początku Q',
    '  dla każdego v z L[u] wykonuj',
    '    jeżeli d[v] = ∞ to',
    '      d[v] ← d[u] + 1',
    '      p[v] ← u',
    '      dodaj v na koniec Q',
  ],
  *run({graph, source}): Steps<State> {
    if (source >= graph.vertexCount) {
      throw new InputError(`W grafie nie ma wierzchołka ${source}.`, 'source');
    }
    const counters = {Pobrania: 0, Sprawdzenia: 0};
    for (const state of searchBreadthFirst(graph, source)) {
      counters.Pobrania = state.order.length;
      if (state.neighbor !== undefined) {
        counters.Sprawdzenia++;
      }
      yield {
        state,
        counters,
        line: LINES[state.action],
        message: describeState(state),
      };
    }
  },
  draw: (state, {input}) => drawState(state, input.graph),
  legend: {primary: 'bieżący', warning: 'w kolejce', success: 'przetworzony'},
  programs: {
    parseInput(text) {
      const [[vertexCount, , source], ...edges] = text
        .trim()
        .split('\n')
        .map(readNumbers);
      return {graph: createGraphInput({vertexCount, edges}), source};
    },
    formatOutput,
  },
});
