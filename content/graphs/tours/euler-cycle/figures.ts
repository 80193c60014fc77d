import {
  addLegend,
  addTitle,
  drawArray,
  drawGraph,
  drawSteps,
  stackHorizontally,
  stackVertically,
  type Drawing,
} from '@kit';
import {createGraphInput} from '@player';
import {
  countDegrees,
  findEulerCycle,
  KONIGSBERG_GRAPH,
  SAMPLE_GRAPH,
  type State,
} from './algorithm';

const states = [...findEulerCycle(createGraphInput(SAMPLE_GRAPH))];
const deadEndStates = states.filter(
  ({action}, index) => action === 'push' && states[index + 1].action === 'pop',
);
const stackCapacity = Math.max(...states.map(({stack}) => stack.length));
const finalCycle = states[states.length - 1].cycle;

function drawSequence(title: string, vertices: number[]): Drawing {
  const cells = Array.from(
    {length: stackCapacity},
    (_, index) => vertices[index] ?? null,
  );
  return addTitle(
    drawArray(cells, {indexes: false, cellWidth: 20, cellHeight: 26}),
    title,
    {size: 12, font: 'regular'},
  );
}

function drawDeadEnd({
  vertex,
  stack,
  stackEdges,
  cycle,
  cycleEdges,
}: State): Drawing {
  const graph = drawGraph(SAMPLE_GRAPH, {
    positions: SAMPLE_GRAPH.positions,
    maxWidth: 136,
    height: 116,
    margin: 0,
    radius: 11,
    tones: {[vertex]: 'primary'},
    edges(_, index) {
      if (cycleEdges.includes(index)) {
        return 'success';
      }
      return stackEdges.includes(index) ? 'warning' : {dashed: true};
    },
  });
  return stackHorizontally([
    graph,
    stackVertically([
      drawSequence('stos (szczyt po prawej)', stack),
      drawSequence('wynik C', cycle),
    ]),
  ]);
}

export const bridges = drawGraph(
  {
    vertices: 4,
    edges: KONIGSBERG_GRAPH.edges,
    labels: ['wyspa', 'brzeg', 'brzeg', 'wyspa'],
  },
  {
    positions: KONIGSBERG_GRAPH.positions,
    height: 220,
    margin: 26,
    notes: countDegrees(createGraphInput(KONIGSBERG_GRAPH)),
  },
);

export const deadEnds = addLegend(
  drawSteps(
    deadEndStates.map(state => ({
      label: `utykamy w wierzchołku ${state.vertex}`,
      drawing: drawDeadEnd(state),
    })),
    {columns: 1},
  ),
  [
    {tone: 'neutral', symbol: 'line', dashed: true, label: 'wolna'},
    {tone: 'warning', symbol: 'line', label: 'na stosie'},
    {tone: 'success', symbol: 'line', label: 'w wyniku'},
  ],
);

export const numberedCycle = drawGraph(
  {
    vertices: SAMPLE_GRAPH.positions.length,
    edges: finalCycle
      .slice(1)
      .map((to, index) => [finalCycle[index], to, index + 1]),
    directed: true,
  },
  {
    positions: SAMPLE_GRAPH.positions,
    height: 230,
    tones: {[finalCycle[0]]: 'primary'},
    notes: {[finalCycle[0]]: 'baza'},
    edges: () => 'success',
  },
);
