import {formatLines} from '@cases';
import {
  drawArray,
  drawGraph,
  stackVertically,
  type Drawing,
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
import {
  findSccKosaraju,
  listComponents,
  SAMPLE_GRAPH,
  UNASSIGNED,
  type State,
} from './algorithm';

const LINES: Record<State['action'], number[]> = {
  start: [1],
  enter: [2],
  exit: [3],
  transpose: [4],
  skip: [5, 6],
  assign: [7, 8],
  boundary: [7],
  close: [9],
  finish: [10],
};

function describeState(state: State): string {
  const {vertex, components, componentCount} = state;
  const component = components[vertex];
  const isRoot = state.edgeIndex === undefined;
  switch (state.action) {
    case 'start':
      return 'Pierwsze przeszukiwanie idzie zgodnie ze strzałkami i zapisuje w P kolejność wyjść.';
    case 'enter':
      return isRoot
        ? `Zaczynamy przeszukiwanie od nieodwiedzonego wierzchołka ${vertex}.`
        : `Idziemy zgodnie ze strzałką do nieodwiedzonego wierzchołka ${vertex}.`;
    case 'exit':
      return `Z wierzchołka ${vertex} nie dojdziemy już do niczego nowego. Opuszczamy go i dopisujemy do P.`;
    case 'transpose':
      return `Odwracamy wszystkie krawędzie. Starty będziemy brać od końca P: ${[...state.order].reverse().join(', ')}.`;
    case 'assign':
      return isRoot
        ? `Ostatni wolny wierzchołek w P to ${vertex}. Zaczynamy od niego składową ${component}.`
        : `Odwróconą krawędzią docieramy do wolnego wierzchołka ${vertex}. Dołącza do składowej ${component}.`;
    case 'boundary':
      return `Ta krawędź prowadzi do wierzchołka ${vertex} z gotowej składowej ${component}, więc nią nie idziemy.`;
    case 'close':
      return `Więcej wolnych wierzchołków stąd nie osiągniemy. Składowa ${component} to {${listComponents(state)[component].join(', ')}}.`;
    case 'skip':
      return `Kolejny od końca P jest wierzchołek ${vertex}, ale należy już do składowej ${component}.`;
    case 'finish':
      return `Graf ma ${formatCount(componentCount, 'silnie spójną składową', 'silnie spójne składowe', 'silnie spójnych składowych')}. Strzałki na rysunku znów mają pierwotny kierunek.`;
  }
}

function getVertexTone(state: State, vertex: number): Tone {
  const {callStack} = state;
  const currentVertex =
    state.action === 'skip' ? state.vertex : callStack[callStack.length - 1];
  if (vertex === currentVertex) {
    return 'primary';
  }
  if (state.components[vertex] !== UNASSIGNED) {
    return 'success';
  }
  if (callStack.includes(vertex)) {
    return 'warning';
  }
  return state.order.includes(vertex) ? 'info' : 'neutral';
}

function drawState(
  state: State,
  {vertexCount, edges, positions}: GraphInput,
): Drawing {
  const {order, components} = state;
  const edgeTone = state.action === 'boundary' ? 'danger' : 'primary';
  const graph = drawGraph(
    {
      vertices: vertexCount,
      edges: edges.map(({from, to}) =>
        state.isTransposed ? {from: to, to: from} : {from, to},
      ),
      directed: true,
    },
    {
      positions,
      height: 210,
      tones: vertex => getVertexTone(state, vertex),
      notes: vertex =>
        components[vertex] !== UNASSIGNED && `c=${components[vertex]}`,
      edges: (_, index) => index === state.edgeIndex && edgeTone,
    },
  );
  const orderCells = Array.from(
    {length: vertexCount},
    (_, index) => order[index] ?? null,
  );
  return stackVertically([
    graph,
    drawArray(orderCells, {
      label: 'P',
      indexes: false,
      tones: order.map(vertex => getVertexTone(state, vertex)),
    }),
  ]);
}

export default defineExample({
  title: 'Algorytm Kosaraju',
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
    'dla każdego nieodwiedzonego u wykonuj',
    '  przeszukaj graf w głąb od u,',
    '    przy wyjściu z v dopisz v do P',
    'odwróć krawędzie, k ← 0',
    'dla każdego u z P od końca wykonuj',
    '  jeżeli u nie ma składowej to',
    '    idź w głąb od u po wolnych v,',
    '      przy wejściu do v: c[v] ← k',
    '    k ← k + 1',
    'zwróć k, c',
  ],
  *run({graph}): Steps<State> {
    for (const state of findSccKosaraju(graph)) {
      yield {
        state,
        counters: {
          Graf: state.isTransposed ? 'transponowany' : 'pierwotny',
          Składowe: state.componentCount,
        },
        line: LINES[state.action],
        message: describeState(state),
      };
    }
  },
  draw: (state, {input}) => drawState(state, input.graph),
  // The field's generator orients most edges upward, which gives few cycles.
  random: (random, {graph}) => ({
    graph: {
      ...graph,
      edges: graph.edges.map(edge =>
        random.boolean(0.5) ? edge : {...edge, from: edge.to, to: edge.from},
      ),
    },
  }),
  legend: {
    primary: 'bieżący',
    warning: 'aktywny',
    info: 'czeka w P',
    success: 'przydzielony',
    danger: 'pominięta krawędź',
  },
  programs: {
    parseInput(text) {
      const [[vertexCount], ...edges] = text
        .trim()
        .split('\n')
        .map(readNumbers);
      return {graph: createGraphInput({vertexCount, edges})};
    },
    formatOutput: ({componentCount, components}) =>
      formatLines([componentCount, components]),
  },
});
