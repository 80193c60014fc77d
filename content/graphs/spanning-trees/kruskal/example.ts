import {formatLines} from '@cases';
import {
  addCaption,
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
  formatDecimal,
  readNumbers,
  type GraphInput,
  type Steps,
} from '@player';
import {SAMPLE_GRAPH, kruskal, type State} from './algorithm';

const LINES: Record<State['action'], number[]> = {
  sort: [1, 2],
  examine: [3],
  reject: [4],
  accept: [4, 5, 6],
  finish: [8],
};

function countSets({roots}: State): number {
  return new Set(roots).size;
}

function describeResult(state: State): string {
  const weight = formatDecimal(state.totalWeight);
  const setCount = countSets(state);
  return setCount === 1
    ? `Został jeden zbiór, więc drzewo jest gotowe. Jego waga to ${weight}.`
    : `Graf nie jest spójny. Minimalny las rozpinający ma ${formatCount(setCount, 'drzewo', 'drzewa', 'drzew')} i wagę ${weight}.`;
}

function describeState(state: State): string {
  const {action, sortedEdges, edgeIndex, roots} = state;
  if (action === 'sort') {
    return `Sortujemy ${formatCount(sortedEdges.length, 'krawędź', 'krawędzie', 'krawędzi')} według wag. Każdy wierzchołek tworzy na razie osobny zbiór.`;
  }
  if (action === 'finish') {
    return describeResult(state);
  }
  const {from, to, weight} = sortedEdges[edgeIndex];
  switch (action) {
    case 'examine':
      return `Kolej na krawędź ${from}–${to} o wadze ${formatDecimal(weight)}. Reprezentanci jej końców to ${roots[from]} i ${roots[to]}.`;
    case 'accept':
      return `Zbiory były różne, więc przyjmujemy krawędź ${from}–${to}. Połączony zbiór ma reprezentanta ${roots[from]}.`;
    case 'reject':
      return `Wierzchołki ${from} i ${to} są już w jednym zbiorze. Odrzucamy krawędź, bo zamknęłaby cykl.`;
  }
}

function getEdgeStyle(
  {action, edgeIndex, acceptedIndexes}: State,
  index: number,
): {tone?: Tone; dashed?: boolean} {
  if (index > edgeIndex) {
    return {};
  }
  if (index === edgeIndex && action === 'examine') {
    return {tone: 'primary'};
  }
  return acceptedIndexes.includes(index)
    ? {tone: 'success'}
    : {tone: 'danger', dashed: true};
}

function drawState(
  state: State,
  {vertexCount, positions}: GraphInput,
): Drawing {
  const {sortedEdges, roots} = state;
  const graph = drawGraph(
    {vertices: vertexCount, edges: sortedEdges},
    {
      positions,
      height: 190,
      margin: 20,
      notes: vertex => `zbiór ${roots[vertex]}`,
      edges: (_, index) => getEdgeStyle(state, index),
    },
  );
  const edgeList = drawArray(
    sortedEdges.map(({weight}) => weight),
    {
      indexes: sortedEdges.map(({from, to}) => `${from}–${to}`),
      tones: index => getEdgeStyle(state, index),
      cellHeight: 28,
    },
  );
  return stackVertically(
    [graph, addCaption(edgeList, 'krawędzie od najlżejszej')],
    {gap: 8},
  );
}

function formatOutput(state: State): string {
  if (countSets(state) > 1) {
    return 'BRAK';
  }
  const tree = state.acceptedIndexes.map(index => state.sortedEdges[index]);
  return formatLines([
    state.totalWeight,
    ...tree.map(({from, to, weight}) => [from, to, weight]),
  ]);
}

export default defineExample({
  title: 'Algorytm Kruskala',
  fields: {
    graph: defineGraphField({
      label: 'Krawędzie',
      default: SAMPLE_GRAPH,
      weights: {min: -9, max: 99},
      maxVertices: 8,
      maxEdges: 12,
    }),
  },
  pseudocode: [
    'posortuj krawędzie niemalejąco',
    'utwórz zbiory {0}, {1}, …, {n − 1}',
    'dla każdej krawędzi (u, v) wykonuj',
    '  jeżeli znajdź(u) ≠ znajdź(v) to',
    '    połącz(u, v)',
    '    dodaj (u, v) do T',
    '    jeżeli |T| = n − 1 to przerwij',
    'zwróć T',
  ],
  *run({graph}): Steps<State> {
    for (const state of kruskal(graph)) {
      yield {
        state,
        line: LINES[state.action],
        message: describeState(state),
        counters: {
          Zbiory: countSets(state),
          Waga: formatDecimal(state.totalWeight),
        },
      };
    }
  },
  draw: (state, {input}) => drawState(state, input.graph),
  legend: {primary: 'sprawdzana', success: 'przyjęta', danger: 'odrzucona'},
  presets: {
    'Równe wagi': {
      graph: createGraphInput({
        ...SAMPLE_GRAPH,
        edges: SAMPLE_GRAPH.edges.map(([from, to]) => [from, to, 5]),
      }),
    },
    'Graf niespójny': {
      graph: createGraphInput({
        ...SAMPLE_GRAPH,
        edges: SAMPLE_GRAPH.edges.filter(([, , weight]) => weight < 8),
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
    formatOutput,
  },
});
