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
  readNumbers,
  type GraphInput,
  type Steps,
} from '@player';
import {
  SAMPLE_GRAPH,
  searchDepthFirst,
  type EdgeKind,
  type State,
} from './algorithm';

const LINES: Record<State['action'], number[]> = {
  start: [7],
  root: [8, 9],
  enter: [2],
  examine: [3, 4],
  exit: [6],
  finish: [8],
};

function describeEdge(kind: EdgeKind | null, u: number, v: number): string {
  const prefix = `Krawędź z ${u} do ${v} prowadzi do`;
  switch (kind) {
    case 'tree':
      return `${prefix} nieodwiedzonego wierzchołka. Idziemy nią: to krawędź drzewowa.`;
    case 'back':
      return `${prefix} aktywnego wierzchołka. Pomijamy ją: to krawędź powrotna.`;
    case 'forward':
      return `${prefix} zakończonego potomka. Pomijamy ją: to krawędź w przód.`;
    default:
      return `${prefix} zakończonej wcześniej gałęzi. Pomijamy ją: to krawędź poprzeczna.`;
  }
}

function describeState(state: State, {edges}: GraphInput): string {
  const {vertex, edgeIndex, stack} = state;
  if (edgeIndex !== undefined) {
    return describeEdge(
      state.edgeKinds[edgeIndex],
      vertex,
      edges[edgeIndex].to,
    );
  }
  switch (state.action) {
    case 'start':
      return 'Zegar wskazuje 0. Przy każdym wierzchołku zapiszemy czas wejścia, a po ukośniku czas wyjścia.';
    case 'root':
      return `Pętla główna trafia na nieodwiedzony wierzchołek ${vertex}. Będzie on korzeniem nowego drzewa.`;
    case 'enter':
      return `Wchodzimy do wierzchołka ${vertex} w chwili ${state.entryTimes[vertex]}.`;
    case 'exit': {
      const caller =
        stack.length > 0
          ? `wierzchołka ${stack[stack.length - 1]}`
          : 'pętli głównej';
      return `Wierzchołek ${vertex} nie ma niesprawdzonych krawędzi. Wychodzimy w chwili ${state.exitTimes[vertex]} i wracamy do ${caller}.`;
    }
    default:
      return `Cały graf jest odwiedzony. Kolejność wejść: ${state.order.join(', ')}.`;
  }
}

function getVertexTone({stack, exitTimes}: State, vertex: number): Tone {
  if (stack.includes(vertex)) {
    return vertex === stack[stack.length - 1] ? 'primary' : 'warning';
  }
  return exitTimes[vertex] > 0 ? 'success' : 'neutral';
}

function getEdgeStyle({edgeIndex, edgeKinds}: State, index: number): EdgeStyle {
  if (index === edgeIndex) {
    return {tone: 'primary'};
  }
  return edgeKinds[index] === 'tree'
    ? {tone: 'success'}
    : {dashed: edgeKinds[index] !== null};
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
      height: 210,
      tones: vertex => getVertexTone(state, vertex),
      notes: vertex =>
        `${state.entryTimes[vertex] || '–'}/${state.exitTimes[vertex] || '–'}`,
      edges: (_, index) => getEdgeStyle(state, index),
    },
  );
  return addCaption(
    graph,
    `stos wywołań: ${state.stack.join(', ') || 'pusty'}`,
    {
      tone: 'neutral',
      size: 13,
    },
  );
}

export default defineExample({
  title: 'Przeszukiwanie w głąb',
  fields: {
    graph: defineGraphField({
      label: 'Krawędzie',
      default: SAMPLE_GRAPH,
      directed: true,
      maxVertices: 9,
      maxEdges: 16,
    }),
  },
  pseudocode: [
    'funkcja odwiedź(u)',
    '  czas ← czas + 1, we[u] ← czas',
    '  dla każdego v z L[u] wykonuj',
    '    jeżeli we[v] = 0 to',
    '      odwiedź(v)',
    '  czas ← czas + 1, wy[u] ← czas',
    'czas ← 0, wypełnij we i wy zerami',
    'dla u = 0, 1, …, n − 1 wykonuj',
    '  jeżeli we[u] = 0 to odwiedź(u)',
  ],
  *run({graph}): Steps<State> {
    for (const state of searchDepthFirst(graph)) {
      const {edgeIndex, edgeKinds} = state;
      const isTreeEdge =
        edgeIndex !== undefined && edgeKinds[edgeIndex] === 'tree';
      yield {
        state,
        counters: {
          Czas: Math.max(...state.entryTimes, ...state.exitTimes),
          'Sprawdzone krawędzie': edgeKinds.filter(kind => kind !== null)
            .length,
        },
        line: isTreeEdge ? [4, 5] : LINES[state.action],
        message: describeState(state, graph),
      };
    }
  },
  draw: (state, {input}) => drawState(state, input.graph),
  legend: {
    primary: 'bieżący',
    warning: 'czeka na stosie',
    success: 'zakończony',
  },
  programs: {
    parseInput(text) {
      const [[vertexCount], ...edges] = text
        .trim()
        .split('\n')
        .map(readNumbers);
      return {graph: createGraphInput({vertexCount, edges})};
    },
    formatOutput: ({order, entryTimes, exitTimes}) =>
      formatLines([order, entryTimes, exitTimes]),
  },
});
