import {formatLines} from '@cases';
import {drawArrayRows, drawGraph, stackVertically, type Drawing} from '@kit';
import {
  createGraphInput,
  defineChoiceField,
  defineExample,
  defineGraphField,
  formatCount,
  readNumbers,
  type GraphInput,
  type Steps,
} from '@player';
import {
  colorGreedily,
  CROWN_GRAPH,
  listVertices,
  SAMPLE_GRAPH,
  sortByDegree,
  type State,
} from './algorithm';
import {COLOR_TONES} from './colorTones';

const LINES: Record<State['action'], number[]> = {
  start: [1],
  examine: [2, 3],
  assign: [4, 5],
  finish: [6],
};

function describeState({
  action,
  order,
  colors,
  vertex,
  neighborColors,
}: State): string {
  if (vertex === null) {
    const colorCount = formatCount(
      Math.max(...colors),
      'kolor',
      'kolory',
      'kolorów',
    );
    return action === 'start'
      ? `Pokolorujemy wierzchołki w kolejności ${order.join(', ')}.`
      : `Gotowe kolorowanie ma ${colorCount}. Żadna krawędź nie łączy wierzchołków tego samego koloru.`;
  }
  if (action === 'assign') {
    return `Najmniejszy wolny kolor to ${colors[vertex]}. Dostaje go wierzchołek ${vertex}.`;
  }
  if (neighborColors.length === 0) {
    return `Wierzchołek ${vertex} nie ma pokolorowanych sąsiadów.`;
  }
  const noun = neighborColors.length === 1 ? 'kolor' : 'kolory';
  return `U sąsiadów wierzchołka ${vertex} widzimy już ${noun} ${neighborColors.join(', ')}.`;
}

function drawState({order, colors, vertex}: State, graph: GraphInput): Drawing {
  const edges = graph.edges.map(({from, to}) => ({from, to}));
  return stackVertically([
    drawGraph(
      {vertices: graph.vertexCount, edges},
      {
        positions: graph.positions,
        height: 190,
        margin: 0,
        tones: v => ({tone: COLOR_TONES[colors[v]], solid: v === vertex}),
        edges: ({from, to}) => ({thick: from === vertex || to === vertex}),
      },
    ),
    drawArrayRows(
      [
        {
          label: 'K',
          values: order,
          tones: index =>
            order[index] === vertex && {tone: 'neutral', solid: true},
        },
        {
          label: 'kolor',
          values: order.map(v => colors[v] || null),
          tones: order.map(v => COLOR_TONES[colors[v]]),
        },
      ],
      {cellHeight: 30, rowGap: 4},
    ),
  ]);
}

export default defineExample({
  title: 'Kolorowanie zachłanne',
  fields: {
    graph: defineGraphField({
      label: 'Krawędzie',
      default: SAMPLE_GRAPH,
      maxVertices: 10,
      maxEdges: 20,
    }),
    ordering: defineChoiceField({
      label: 'Kolejność',
      default: 'degree',
      options: {degree: 'Według stopni', index: 'Według numerów'},
    }),
  },
  pseudocode: [
    'K ← wierzchołki w wybranej kolejności',
    'dla każdego u z K wykonuj',
    '  Z ← kolory wierzchołków z L[u]',
    '  c ← najmniejszy kolor spoza Z',
    '  kolor[u] ← c',
    'zwróć kolor',
  ],
  *run({graph, ordering}): Steps<State> {
    const order =
      ordering === 'degree' ? sortByDegree(graph) : listVertices(graph);
    for (const state of colorGreedily(graph, order)) {
      yield {
        state,
        counters: {'Użyte kolory': Math.max(...state.colors)},
        line: LINES[state.action],
        message: describeState(state),
      };
    }
  },
  draw: (state, {input}) => drawState(state, input.graph),
  presets: {
    'Zła kolejność': {graph: createGraphInput(CROWN_GRAPH), ordering: 'index'},
    'Cykl nieparzysty': {
      graph: createGraphInput({
        edges: [
          [0, 1],
          [1, 2],
          [2, 3],
          [3, 4],
          [4, 0],
        ],
      }),
    },
  },
  programs: {
    parseInput(text) {
      const [[vertexCount], ...edges] = text
        .trim()
        .split('\n')
        .map(readNumbers);
      return {graph: createGraphInput({vertexCount, edges})};
    },
    formatOutput: ({colors}) => formatLines([Math.max(...colors), colors]),
  },
});
