import {formatLines} from '@cases';
import {addCaption, drawGraph, type Drawing, type Tone} from '@kit';
import {
  InputError,
  createGraphInput,
  defineExample,
  defineGraphField,
  defineIntegerField,
  readNumbers,
  type InputOf,
  type Steps,
} from '@player';
import {
  SAMPLE_NETWORK,
  edmondsKarp,
  getBottleneck,
  type State,
} from './algorithm';

const MAX_VERTICES = 8;
const VERTEX_OPTIONS = {min: 0, max: MAX_VERTICES - 1, random: false} as const;

const LINES: Record<State['action'], number[]> = {
  start: [1],
  expand: [2],
  select: [3],
  augment: [4, 5, 6, 7],
  finish: [8],
};

const fields = {
  network: defineGraphField({
    label: 'Krawędzie i przepustowości',
    default: SAMPLE_NETWORK,
    directed: true,
    weights: {min: 0, max: 20},
    minVertices: 2,
    maxVertices: MAX_VERTICES,
    maxEdges: 12,
  }),
  source: defineIntegerField({label: 'Źródło', default: 0, ...VERTEX_OPTIONS}),
  sink: defineIntegerField({label: 'Ujście', default: 5, ...VERTEX_OPTIONS}),
};

type Input = InputOf<typeof fields>;

function validateTerminals({network, source, sink}: Input): void {
  if (source >= network.vertexCount) {
    throw new InputError(`W sieci nie ma wierzchołka ${source}.`, 'source');
  }
  if (sink >= network.vertexCount) {
    throw new InputError(`W sieci nie ma wierzchołka ${sink}.`, 'sink');
  }
  if (source === sink) {
    throw new InputError('Ujście musi być różne od źródła.', 'sink');
  }
}

function listVisitedVertices({layers}: State): number[] {
  return layers.flat().sort((a, b) => a - b);
}

function describeState(state: State): string {
  const {action, layers, path, value} = state;
  switch (action) {
    case 'start':
      return 'Na razie nic nie płynie, więc zapas każdej krawędzi równa się jej przepustowości.';
    case 'expand': {
      const distance = layers.length - 1;
      const layer = layers[distance];
      return `BFS w sieci residualnej: w odległości ${distance} od źródła ${layer.length === 1 ? 'leży wierzchołek' : 'leżą wierzchołki'} ${layer.join(', ')}.`;
    }
    case 'select': {
      const vertices = [path[0].from, ...path.map(({to}) => to)];
      return `Mamy ścieżkę powiększającą ${vertices.join(' → ')}. Najmniejszy zapas na niej to ${getBottleneck(path)}.`;
    }
    case 'augment': {
      const increase = `Wartość przepływu rośnie o ${getBottleneck(path)}, do ${value}.`;
      const cancelled = path
        .filter(({isBackward}) => isBackward)
        .map(({from, to}) => `${to} → ${from}`);
      return cancelled.length > 0
        ? `${increase} Wycofujemy przy tym ${getBottleneck(path)} z krawędzi ${cancelled.join(' oraz ')}.`
        : increase;
    }
    case 'finish':
      return `BFS nie dociera do ujścia. Odwiedzony zbiór S = {${listVisitedVertices(state).join(', ')}} daje przekrój o przepustowości ${value}, więc przepływ jest maksymalny.`;
  }
}

function drawState(state: State, {network, source, sink}: Input): Drawing {
  const visited = listVisitedVertices(state);

  function getEdgeTone(index: number): Tone {
    const {from, to} = network.edges[index];
    if (state.action === 'finish') {
      const isCutEdge = visited.includes(from) && !visited.includes(to);
      return isCutEdge ? 'success' : 'neutral';
    }
    const pathEdge = state.path.find(({edgeIndex}) => edgeIndex === index);
    if (pathEdge) {
      return pathEdge.isBackward ? 'danger' : 'primary';
    }
    return state.searchTree.some(({edgeIndex}) => edgeIndex === index)
      ? 'warning'
      : 'neutral';
  }

  const graph = drawGraph(
    {vertices: network.vertexCount, edges: network.edges, directed: true},
    {
      positions: network.positions,
      height: 220,
      tones: vertex =>
        state.path.some(({from, to}) => from === vertex || to === vertex)
          ? 'primary'
          : visited.includes(vertex) && 'warning',
      notes: {[source]: 's', [sink]: 't'},
      edges: ({weight}, index) => ({
        label: `${state.flows[index]}/${weight}`,
        tone: getEdgeTone(index),
      }),
    },
  );
  return addCaption(graph, 'przepływ / przepustowość');
}

export default defineExample({
  title: 'Algorytm Edmondsa-Karpa',
  fields,
  pseudocode: [
    'F ← 0, r[e] ← c(e), r[e′] ← 0',
    'dopóki BFS znajduje ścieżkę P wykonuj',
    '  x ← najmniejsze r[e] na P',
    '  dla każdej krawędzi e z P wykonuj',
    '    r[e] ← r[e] − x',
    '    r[e′] ← r[e′] + x',
    '  F ← F + x',
    'zwróć F',
  ],
  *run(input): Steps<State> {
    validateTerminals(input);
    let augmentationCount = 0;
    for (const state of edmondsKarp(input.network, input.source, input.sink)) {
      if (state.action === 'augment') {
        augmentationCount++;
      }
      yield {
        state,
        counters: {Przepływ: state.value, Powiększenia: augmentationCount},
        line: LINES[state.action],
        message: describeState(state),
      };
    }
  },
  draw: (state, {input}) => drawState(state, input),
  legend: {
    warning: 'odwiedzone',
    primary: 'ścieżka',
    danger: 'pod prąd',
    success: 'przekrój',
  },
  programs: {
    parseInput(text) {
      const [[vertexCount, , source, sink], ...edges] = text
        .trim()
        .split('\n')
        .map(readNumbers);
      return {network: createGraphInput({vertexCount, edges}), source, sink};
    },
    formatOutput: state =>
      formatLines([state.value, listVisitedVertices(state)]),
  },
});
