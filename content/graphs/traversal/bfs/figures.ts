import {addLegend, drawFlowchart, drawGraph, drawTable} from '@kit';
import {createGraphInput} from '@player';
import {SAMPLE_GRAPH, isTreeEdge, searchBreadthFirst} from './algorithm';

const input = createGraphInput(SAMPLE_GRAPH);
const graph = {
  vertices: input.vertexCount,
  edges: input.edges.map(({from, to}) => ({from, to})),
};
const layout = {positions: input.positions, height: 200};

const states = [...searchBreadthFirst(input, 0)];
const finalState = states[states.length - 1];
/** The last state of each iteration of the outer loop. */
const rounds = states.filter(
  (state, index) => state.vertex !== states[index + 1]?.vertex,
);

export const flowchart = drawFlowchart([
  {input: 'L, s'},
  'wszystkie d[v] ← ∞\nd[s] ← 0\ndodaj s do Q',
  {
    while: 'Q ≠ ∅',
    do: [
      'u ← pobierz z Q',
      {
        while: 'jest kolejny v w L[u]',
        do: [
          {if: 'd[v] = ∞', then: ['d[v] ← d[u] + 1\np[v] ← u\ndodaj v do Q']},
        ],
      },
    ],
  },
  {output: 'd'},
]);

export const airports = drawGraph(graph, {
  ...layout,
  tones: {0: 'primary', 7: 'accent'},
  notes: {0: 'start', 7: 'cel'},
});

export const queueStates = drawTable(
  rounds.map(({vertex, queue, distances}) => [
    vertex,
    queue.join(', ') || 'pusta',
    queue.map(v => distances[v]).join(', ') || '–',
  ]),
  {
    headers: ['pobrany', 'kolejka Q', 'odległości w Q'],
    align: ['center', 'left', 'left'],
  },
);

export const searchTree = addLegend(
  drawGraph(graph, {
    ...layout,
    tones: () => 'success',
    notes: vertex => `d = ${finalState.distances[vertex]}`,
    edges: ({from, to}) =>
      isTreeEdge(finalState, from, to) ? 'success' : {dashed: true},
  }),
  [
    {tone: 'success', symbol: 'line', label: 'krawędź drzewa'},
    {tone: 'neutral', symbol: 'line', dashed: true, label: 'poza drzewem'},
  ],
);
