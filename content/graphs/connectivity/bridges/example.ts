import {formatLines} from '@cases';
import {
  addCaption,
  drawGraph,
  type Drawing,
  type EdgeStyle,
  type Tone,
} from '@kit';
import {
  createGraphInput,
  defineExample,
  defineGraphField,
  formatCount,
  readNumbers,
  type GraphInput,
  type Steps,
} from '@player';
import {findBridges, SAMPLE_GRAPH, VERTEX_NAMES, type State} from './algorithm';

const LINES: Record<State['action'], number[]> = {
  start: [11],
  enter: [1, 2],
  back: [9, 10],
  return: [6, 7],
  finish: [11],
};
const BRIDGE_LINES = [7, 8];

function listBridges({edgeKinds}: State, {edges}: GraphInput): number[][] {
  return edges
    .filter((_, index) => edgeKinds[index] === 'bridge')
    .map(({from, to}) => [from, to]);
}

function formatEdges(edges: number[][]): string {
  return edges
    .map(([u, v]) => `${VERTEX_NAMES[u]}–${VERTEX_NAMES[v]}`)
    .join(', ');
}

function isBridgeStep({edgeIndex, edgeKinds}: State): boolean {
  return edgeIndex !== undefined && edgeKinds[edgeIndex] === 'bridge';
}

function describeState(state: State, bridges: number[][]): string {
  const {entryTimes, low, vertex, neighbor} = state;
  const u = VERTEX_NAMES[vertex];
  const v = VERTEX_NAMES[neighbor];
  switch (state.action) {
    case 'start':
      return 'Przy wierzchołkach zapiszemy wartości we/low. Krawędzie drzewowe pogrubimy, a powrotne będą przerywane.';
    case 'enter':
      return state.edgeIndex === undefined
        ? `Zaczynamy nowe drzewo w ${u}. Numer wejścia i początkowa wartość low wynoszą ${low[vertex]}.`
        : `Z ${v} schodzimy do ${u}. Numer wejścia i początkowa wartość low wynoszą ${low[vertex]}.`;
    case 'back':
      return vertex === neighbor
        ? `Pętla przy ${u} nie jest mostem ani objazdem żadnej innej krawędzi.`
        : `Krawędź powrotna z ${u} sięga do ${v} o numerze ${entryTimes[neighbor]}. Po jej uwzględnieniu low[${u}] = ${low[vertex]}.`;
    case 'return':
      return isBridgeStep(state)
        ? `Wracamy do ${u}: low[${v}] = ${low[neighbor]} > we[${u}] = ${entryTimes[vertex]}. Objazdu nie ma, więc ${u}–${v} jest mostem.`
        : `Wracamy do ${u}: low[${v}] = ${low[neighbor]} ≤ we[${u}] = ${entryTimes[vertex]}, więc ${u}–${v} ma objazd. Teraz low[${u}] = ${low[vertex]}.`;
    case 'finish':
      return bridges.length > 0
        ? `Graf ma ${formatCount(bridges.length, 'most', 'mosty', 'mostów')}: ${formatEdges(bridges)}.`
        : 'Graf nie ma mostów: usunięcie jednej krawędzi niczego w nim nie rozdzieli.';
  }
}

function getVertexTone({callStack, entryTimes}: State, vertex: number): Tone {
  if (callStack.includes(vertex)) {
    return vertex === callStack[callStack.length - 1] ? 'primary' : 'warning';
  }
  return entryTimes[vertex] > 0 ? 'success' : 'neutral';
}

function getEdgeStyle({edgeKinds, edgeIndex}: State, index: number): EdgeStyle {
  const kind = edgeKinds[index];
  if (kind === 'bridge') {
    return {tone: 'danger'};
  }
  if (index === edgeIndex) {
    return {tone: 'primary', dashed: kind === 'back', thick: true};
  }
  return {thick: kind === 'tree', dashed: kind === 'back'};
}

function drawState(state: State, graph: GraphInput): Drawing {
  const {entryTimes, low} = state;
  return addCaption(
    drawGraph(
      {
        vertices: graph.vertexCount,
        labels: VERTEX_NAMES,
        edges: graph.edges.map(({from, to}) => ({from, to})),
      },
      {
        positions: graph.positions,
        height: 220,
        tones: vertex => getVertexTone(state, vertex),
        notes: vertex =>
          entryTimes[vertex] > 0 && `${entryTimes[vertex]}/${low[vertex]}`,
        edges: (_, index) => getEdgeStyle(state, index),
      },
    ),
    `znalezione mosty: ${formatEdges(listBridges(state, graph)) || 'brak'}`,
    {tone: 'neutral', size: 13},
  );
}

export default defineExample({
  title: 'Szukanie mostów',
  fields: {
    graph: defineGraphField({
      label: 'Krawędzie',
      default: SAMPLE_GRAPH,
      letters: true,
      multigraph: true,
      maxVertices: VERTEX_NAMES.length,
      maxEdges: 14,
    }),
  },
  presets: {
    'Dwa mosty': {graph: createGraphInput(SAMPLE_GRAPH)},
    'Drugi kabel C–D': {
      graph: createGraphInput({
        ...SAMPLE_GRAPH,
        edges: [...SAMPLE_GRAPH.edges, [2, 3]],
      }),
    },
    'Bez mostów': {
      graph: createGraphInput({
        ...SAMPLE_GRAPH,
        edges: [...SAMPLE_GRAPH.edges, [1, 7]],
      }),
    },
  },
  pseudocode: [
    'funkcja odwiedź(u, p)',
    '  we[u], low[u] ← kolejny numer',
    '  dla każdej (v, e) z L[u] wykonuj',
    '    jeżeli we[v] = 0 to',
    '      odwiedź(v, e)',
    '      low[u] ← min(low[u], low[v])',
    '      jeżeli low[v] > we[u] to',
    '        oznacz e jako most',
    '    w przeciwnym razie jeżeli e ≠ p to',
    '      low[u] ← min(low[u], we[v])',
    'dla każdego nieodwiedzonego u wykonuj',
    '  odwiedź(u, brak)',
  ],
  *run({graph}): Steps<State> {
    for (const state of findBridges(graph)) {
      const bridges = listBridges(state, graph);
      yield {
        state,
        counters: {
          Odwiedzone: Math.max(...state.entryTimes),
          Mosty: bridges.length,
        },
        line: isBridgeStep(state) ? BRIDGE_LINES : LINES[state.action],
        message: describeState(state, bridges),
      };
    }
  },
  draw: (state, {input}) => drawState(state, input.graph),
  legend: {
    primary: 'bieżący',
    warning: 'przodek',
    success: 'zakończony',
    danger: 'most',
  },
  programs: {
    parseInput(text) {
      const [[vertexCount], ...edges] = text
        .trim()
        .split('\n')
        .map(readNumbers);
      return {graph: createGraphInput({vertexCount, edges})};
    },
    formatOutput(state, {graph}) {
      const bridges = listBridges(state, graph);
      return formatLines([bridges.length, ...bridges]);
    },
  },
});
