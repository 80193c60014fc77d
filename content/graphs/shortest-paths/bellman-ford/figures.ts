import {addLegend, drawGraph, drawGrid} from '@kit';
import {createGraphInput} from '@player';
import {NEGATIVE_CYCLE_GRAPH, SAMPLE_GRAPH, bellmanFord} from './algorithm';
import {drawState} from './drawState';

const sample = createGraphInput(SAMPLE_GRAPH);
const passResults = [...bellmanFord(sample, 0)]
  .filter((state, index, states) => state.pass !== states[index + 1]?.pass)
  .map(({distances}) => distances);

const cyclicSample = createGraphInput(NEGATIVE_CYCLE_GRAPH);
const cyclicStates = [...bellmanFord(cyclicSample, 0)];

export const roads = drawGraph(
  {vertices: sample.vertexCount, edges: sample.edges, directed: true},
  {
    positions: sample.positions,
    height: 190,
    tones: {0: 'primary'},
    notes: {0: 'start', 3: 'przełęcz'},
    edges: {'0-3': 'primary', '3-2': 'primary', '2-1': 'primary'},
  },
);

export const passTable = addLegend(
  drawGrid(passResults, {
    rowHeaders: passResults.map((_, pass) =>
      pass === 0 ? 'początek' : `przebieg ${pass}`,
    ),
    columnHeaders: passResults[0].map((_, vertex) => `d[${vertex}]`),
    tones: (pass, vertex) =>
      pass > 0 &&
      passResults[pass][vertex] < passResults[pass - 1][vertex] &&
      'warning',
  }),
  [{tone: 'warning', label: 'poprawione w tym przebiegu'}],
);

export const negativeCycle = addLegend(
  drawState(cyclicStates[cyclicStates.length - 1], cyclicSample),
  [
    {tone: 'danger', symbol: 'arrow', label: 'ujemny cykl'},
    {tone: 'success', symbol: 'arrow', label: 'inna krawędź od poprzednika'},
  ],
);
