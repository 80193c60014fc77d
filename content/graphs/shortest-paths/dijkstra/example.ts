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
import {SAMPLE_GRAPH, dijkstra, type State} from './algorithm';

const LINES: Record<State['action'], number[]> = {
  start: [1, 2],
  settle: [4, 5],
  skip: [4, 5],
  reject: [7],
  improve: [8, 9, 10],
  finish: [3],
};

function describeState({action, distances, entry, edge}: State): string {
  const {distance, vertex} = entry;
  if (edge) {
    const sum = `Krawędź z ${vertex} do ${edge.to} daje ${distance} + ${edge.weight} = ${distance + edge.weight}.`;
    return action === 'improve'
      ? `${sum} To mniej niż dotąd, więc poprawiamy d[${edge.to}].`
      : `${sum} To nie poprawia d[${edge.to}] = ${distances[edge.to]}.`;
  }
  switch (action) {
    case 'start':
      return `Źródło ${vertex} ma odległość 0. Do innych wierzchołków nie znamy jeszcze ścieżek.`;
    case 'settle':
      return `Najbliższy w kolejce jest wierzchołek ${vertex}. Zatwierdzamy d[${vertex}] = ${distance}.`;
    case 'skip':
      return `Para (${distance}, ${vertex}) jest nieaktualna, bo d[${vertex}] = ${distances[vertex]}. Pomijamy ją.`;
    default:
      return `Kolejka jest pusta. Odległości od źródła to ${distances.map(d => formatDecimal(d)).join(', ')}.`;
  }
}

function getVertexTone(
  {action, distances, settled, entry}: State,
  vertex: number,
): Tone {
  if (!settled.includes(vertex)) {
    return distances[vertex] < Infinity ? 'warning' : 'neutral';
  }
  return vertex === entry.vertex && action !== 'finish' ? 'primary' : 'success';
}

function drawState(
  state: State,
  {vertexCount, edges, positions}: GraphInput,
): Drawing {
  const graph = drawGraph(
    {vertices: vertexCount, edges, directed: true},
    {
      positions,
      height: 200,
      tones: vertex => getVertexTone(state, vertex),
      notes: vertex => `d = ${formatDecimal(state.distances[vertex])}`,
      edges: ({from, to}) =>
        from === state.edge?.from && to === state.edge.to
          ? 'primary'
          : state.previous[to] === from && 'success',
    },
  );
  const pairs = state.queue.map(
    ({distance, vertex}) => `(${distance},\u00a0${vertex})`,
  );
  return addCaption(graph, `kolejka Q: ${pairs.join(' ') || 'pusta'}`, {
    tone: 'neutral',
    size: 13,
  });
}

function formatOutput({distances, previous}: State): string {
  const target = distances.length - 1;
  const path: number[] = [];
  for (let v: number | null = target; v !== null; v = previous[v]) {
    path.unshift(v);
  }
  return formatLines([
    distances.map(d => (d < Infinity ? d : 'INF')),
    distances[target] < Infinity ? path : 'BRAK',
  ]);
}

export default defineExample({
  title: 'Algorytm Dijkstry',
  fields: {
    graph: defineGraphField({
      label: 'Krawędzie',
      default: SAMPLE_GRAPH,
      directed: true,
      weights: {min: 0, max: 99},
      maxVertices: 8,
      maxEdges: 14,
    }),
    source: defineIntegerField({
      label: 'Źródło',
      default: 0,
      min: 0,
      max: 7,
      random: false,
    }),
  },
  pseudocode: [
    'd[s] ← 0, pozostałe d[v] ← ∞',
    'dodaj (0, s) do Q',
    'dopóki Q ≠ ∅ wykonuj',
    '  (x, u) ← pobierz minimum z Q',
    '  jeżeli x = d[u] to',
    '    dla każdej krawędzi (u, v) wykonuj',
    '      jeżeli x + w(u, v) < d[v] to',
    '        d[v] ← x + w(u, v)',
    '        p[v] ← u',
    '        dodaj (d[v], v) do Q',
  ],
  *run({graph, source}): Steps<State> {
    if (source >= graph.vertexCount) {
      throw new InputError(`W grafie nie ma wierzchołka ${source}.`, 'source');
    }
    const counters = {Zatwierdzone: 0, Relaksacje: 0};
    for (const state of dijkstra(graph, source)) {
      counters.Zatwierdzone = state.settled.length;
      if (state.edge) {
        counters.Relaksacje++;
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
  legend: {primary: 'bieżący', warning: 'w kolejce', success: 'zatwierdzony'},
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
