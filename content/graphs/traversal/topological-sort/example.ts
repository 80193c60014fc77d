import {addCaption, drawGraph, type Drawing, type Tone} from '@kit';
import {
  createGraphInput,
  defineExample,
  defineGraphField,
  readNumbers,
  type GraphInput,
  type Steps,
} from '@player';
import {SAMPLE_GRAPH, sortTopologically, type State} from './algorithm';

const LINES: Record<State['action'], number[]> = {
  count: [1],
  start: [2],
  dequeue: [4],
  decrement: [6, 7],
  enqueue: [6, 7, 8],
  cycle: [9],
  finish: [10],
};

function describeState(
  {action, inDegrees, queue, order, edgeIndex}: State,
  {edges}: GraphInput,
): string {
  if (edgeIndex !== undefined) {
    const {from, to} = edges[edgeIndex];
    const change = `Krawędź z ${from} do ${to} zmniejsza c[${to}] do ${inDegrees[to]}.`;
    return action === 'enqueue'
      ? `${change} Wierzchołek ${to} jest gotowy i trafia do kolejki.`
      : `${change} Wierzchołek ${to} musi jeszcze poczekać.`;
  }
  switch (action) {
    case 'count':
      return `Liczymy krawędzie wchodzące do kolejnych wierzchołków: ${inDegrees.join(', ')}.`;
    case 'start':
      return queue.length > 0
        ? `Do kolejki trafia każdy wierzchołek z zerowym licznikiem: ${queue.join(', ')}.`
        : 'Żaden licznik nie jest zerem, więc nie ma od czego zacząć.';
    case 'dequeue':
      return `Pobieramy wierzchołek ${order[order.length - 1]} i dopisujemy go na końcu wyniku.`;
    case 'cycle': {
      const blocked = [...inDegrees.keys()].filter(v => inDegrees[v] > 0);
      return `Kolejka jest pusta, a wierzchołki ${blocked.join(', ')} wciąż czekają. Graf ma cykl, więc porządek nie istnieje.`;
    }
    default:
      return `Wynik obejmuje cały graf. Porządek topologiczny to ${order.join(', ')}.`;
  }
}

function getVertexTone({action, queue, order}: State, vertex: number): Tone {
  if (queue.includes(vertex)) {
    return 'warning';
  }
  if (!order.includes(vertex)) {
    return action === 'cycle' ? 'danger' : 'neutral';
  }
  const isRunning = action !== 'cycle' && action !== 'finish';
  return isRunning && vertex === order[order.length - 1]
    ? 'primary'
    : 'success';
}

function drawState(
  state: State,
  {vertexCount, edges, positions}: GraphInput,
): Drawing {
  const graph = drawGraph(
    {
      vertices: vertexCount,
      edges: edges.map(({from, to}) => ({from, to})),
      directed: true,
    },
    {
      positions,
      height: 200,
      tones: vertex => getVertexTone(state, vertex),
      notes: vertex => `c = ${state.inDegrees[vertex]}`,
      edges: (_, index) =>
        index === state.edgeIndex
          ? 'primary'
          : state.processedEdgeIndexes.includes(index) && {dashed: true},
    },
  );
  const queueText = state.queue.join(', ') || 'pusta';
  const orderText = state.order.join(', ') || 'pusty';
  return addCaption(graph, `kolejka Q: ${queueText}\nwynik W: ${orderText}`, {
    tone: 'neutral',
    size: 13,
  });
}

export default defineExample({
  title: 'Sortowanie topologiczne',
  fields: {
    graph: defineGraphField({
      label: 'Krawędzie',
      default: SAMPLE_GRAPH,
      directed: true,
      maxVertices: 9,
      maxEdges: 16,
    }),
  },
  presets: {
    'Z cyklem': {
      graph: createGraphInput({
        ...SAMPLE_GRAPH,
        edges: [...SAMPLE_GRAPH.edges, [5, 3]],
      }),
    },
  },
  pseudocode: [
    'c ← stopnie wejściowe',
    'dodaj do Q wszystkie v z c[v] = 0',
    'dopóki Q ≠ ∅ wykonuj',
    '  u ← pobierz z Q, dopisz u do W',
    '  dla każdego v z L[u] wykonuj',
    '    c[v] ← c[v] − 1',
    '    jeżeli c[v] = 0 to',
    '      dodaj v do Q',
    'jeżeli długość W < n to zwróć brak',
    'zwróć W',
  ],
  *run({graph}): Steps<State> {
    for (const state of sortTopologically(graph)) {
      yield {
        state,
        counters: {
          'W wyniku': state.order.length,
          'Sprawdzone krawędzie': state.processedEdgeIndexes.length,
        },
        line: LINES[state.action],
        message: describeState(state, graph),
      };
    }
  },
  draw: (state, {input}) => drawState(state, input.graph),
  legend: {
    primary: 'bieżący',
    warning: 'w kolejce',
    success: 'w wyniku',
    danger: 'zablokowany',
  },
  programs: {
    parseInput(text) {
      const [[vertexCount], ...edges] = text
        .trim()
        .split('\n')
        .map(readNumbers);
      return {graph: createGraphInput({vertexCount, edges})};
    },
    formatOutput: ({action, order}) =>
      action === 'cycle' ? 'BRAK' : order.join(' '),
  },
});
