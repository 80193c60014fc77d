import {formatLines} from '@cases';
import {
  drawGraph,
  drawGrid,
  stackHorizontally,
  stackVertically,
  type Drawing,
} from '@kit';
import {
  InputError,
  createGraphInput,
  defineExample,
  defineGraphField,
  defineToggleField,
  formatCount,
  readNumbers,
  type GraphInput,
  type Steps,
} from '@player';
import {SAMPLE_GRAPH, buildRepresentations, type State} from './algorithm';

const MAX_VERTICES = 6;
const MAX_LIST_LENGTH = 6;
const CELL_SIZE = {cellWidth: 21, cellHeight: 21};

const LINES: Record<State['action'], number[]> = {
  start: [1, 2],
  add: [4, 5],
  addReverse: [7, 8],
  finish: [3],
};

function describeState({action, matrix, lists, entry}: State): string {
  if (entry) {
    const {from, to} = entry;
    const change = `zwiększamy A[${from}][${to}] do ${matrix[from][to]} i dopisujemy ${to} do L[${from}].`;
    return action === 'add'
      ? `Krawędź (${from}, ${to}): ${change}`
      : `Ta sama krawędź w drugą stronę: ${change}`;
  }
  const n = matrix.length;
  if (action === 'start') {
    return `Zaczynamy od macierzy zer ${n} × ${n} i pustej listy dla każdego wierzchołka.`;
  }
  const cells = formatCount(n * n, 'komórkę', 'komórki', 'komórek');
  const entries = formatCount(lists.flat().length, 'wpis', 'wpisy', 'wpisów');
  return `Graf jest zapisany. Macierz ma ${cells}, a listy mają łącznie ${entries}.`;
}

function drawMatrixState({matrix, entry}: State): Drawing {
  return drawGrid(matrix, {
    ...CELL_SIZE,
    variant: 'lines',
    columnTitle: 'macierz A',
    rowHeaders: true,
    columnHeaders: true,
    tones: (u, v) =>
      u === entry?.from && v === entry.to
        ? 'primary'
        : matrix[u][v] > 0 && 'success',
  });
}

function drawListsState({lists, entry}: State): Drawing {
  // Padded rows keep the drawing's width constant between steps.
  const rows = lists.map(list =>
    Array.from({length: MAX_LIST_LENGTH}, (_, index) => list[index] ?? null),
  );
  return drawGrid(rows, {
    ...CELL_SIZE,
    variant: 'plain',
    columnTitle: 'listy L',
    rowHeaders: lists.map((_, u) => `${u}:`),
    tones: (u, index) =>
      u === entry?.from && index === lists[u].length - 1
        ? 'primary'
        : index < lists[u].length && 'success',
  });
}

function drawState(
  state: State,
  graph: GraphInput,
  directed: boolean,
): Drawing {
  const edges = graph.edges.map(({from, to}) => ({from, to}));
  return stackVertically(
    [
      drawGraph(
        {vertices: graph.vertexCount, edges, directed},
        {
          positions: graph.positions,
          height: 140,
          edges: (_, index) => index === state.entry?.edgeIndex && 'primary',
        },
      ),
      stackHorizontally([drawMatrixState(state), drawListsState(state)], {
        align: 'end',
      }),
    ],
    {gap: 4},
  );
}

export default defineExample({
  title: 'Reprezentacje grafu',
  fields: {
    graph: defineGraphField({
      label: 'Krawędzie',
      hint: `Krawędzie oddzielone średnikami: początek, koniec. Strzałki liczą się tylko w grafie skierowanym. Limit wierzchołków: ${MAX_VERTICES}.`,
      default: SAMPLE_GRAPH,
      directed: true,
      multigraph: true,
      maxVertices: MAX_VERTICES,
      maxEdges: 15,
    }),
    isDirected: defineToggleField({label: 'Graf skierowany', default: false}),
  },
  pseudocode: [
    'A ← macierz zer n × n',
    'L ← n pustych list',
    'dla każdej krawędzi (u, v) wykonuj',
    '  A[u][v] ← A[u][v] + 1',
    '  dopisz v do L[u]',
    '  jeżeli graf nieskierowany to',
    '    A[v][u] ← A[v][u] + 1',
    '    dopisz u do L[v]',
  ],
  *run({graph, isDirected}): Steps<State> {
    for (const state of buildRepresentations(graph, isDirected)) {
      if (state.lists.some(list => list.length > MAX_LIST_LENGTH)) {
        throw new InputError(
          `Rysunek mieści najwyżej ${MAX_LIST_LENGTH} wpisów na jednej liście. Usuń część krawędzi.`,
          'graph',
        );
      }
      yield {
        state,
        counters: {'Wpisy na listach': state.lists.flat().length},
        line: LINES[state.action],
        message: describeState(state),
      };
    }
  },
  draw: (state, {input}) => drawState(state, input.graph, input.isDirected),
  legend: {primary: 'nowy wpis', success: 'wcześniejsze wpisy'},
  programs: {
    parseInput(text) {
      const [[vertexCount, , directedFlag], ...edges] = text
        .trim()
        .split('\n')
        .map(readNumbers);
      return {
        graph: createGraphInput({vertexCount, edges}),
        isDirected: directedFlag === 1,
      };
    },
    formatOutput: ({matrix, lists}) =>
      formatLines([...matrix, ...lists.map((list, u) => [`${u}:`, ...list])]),
  },
});
