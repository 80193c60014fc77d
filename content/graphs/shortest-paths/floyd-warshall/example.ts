import {formatLines} from '@cases';
import {
  drawGraph,
  drawGrid,
  stackVertically,
  type CellTone,
  type Drawing,
} from '@kit';
import {
  createGraphInput,
  defineExample,
  defineGraphField,
  formatDecimal,
  readNumbers,
  type GraphInput,
  type Steps,
} from '@player';
import {
  SAMPLE_GRAPH,
  floydWarshall,
  restorePath,
  type State,
} from './algorithm';

const LINES: Record<State['action'], number[]> = {
  start: [1],
  phase: [2, 3],
  cycle: [4],
  reject: [6, 7],
  improve: [8],
  finish: [9],
};

const NEGATIVE_CYCLE_GRAPH = {
  ...SAMPLE_GRAPH,
  edges: [...SAMPLE_GRAPH.edges.slice(0, -1), [3, 0, -4]],
};

function describePhase({distances, k}: State): string {
  if (distances.every((row, i) => i === k || row[k] === Infinity)) {
    return `Faza ${k}: do wierzchołka ${k} nie prowadzi żadna ścieżka, więc nic się nie zmieni.`;
  }
  if (distances[k].every((distance, j) => j === k || distance === Infinity)) {
    return `Faza ${k}: z wierzchołka ${k} nie wychodzi żadna ścieżka, więc nic się nie zmieni.`;
  }
  return `Faza ${k}: dopuszczamy postój w wierzchołku ${k}. Pomijamy pary, dla których składnik sumy to ∞.`;
}

function describeState(state: State): string {
  const {action, distances, k, comparison} = state;
  if (comparison) {
    const {i, j, oldDistance} = comparison;
    const first = distances[i][k];
    const second = distances[k][j];
    const term = `${second < 0 ? '−' : '+'} ${Math.abs(second)}`;
    const sum = `Trasa z ${i} do ${j} przez ${k} kosztuje ${formatDecimal(first)} ${term} = ${formatDecimal(first + second)}.`;
    return action === 'improve'
      ? `${sum} To mniej niż ${formatDecimal(oldDistance)}, więc poprawiamy d[${i}][${j}].`
      : `${sum} Zostaje d[${i}][${j}] = ${formatDecimal(oldDistance)}.`;
  }
  switch (action) {
    case 'start':
      return `Do macierzy ${distances.length} × ${distances.length} wpisujemy wagi krawędzi, zera na przekątnej i ∞ w pozostałych polach.`;
    case 'phase':
      return describePhase(state);
    case 'cycle':
      return `Mamy d[${k}][${k}] = ${formatDecimal(distances[k][k])}, więc przez wierzchołek ${k} przechodzi ujemny cykl. Przerywamy.`;
    default:
      return `Faza ${k} była ostatnia. Macierz zawiera odległości między wszystkimi parami wierzchołków.`;
  }
}

function getCellTone(
  {action, k, comparison}: State,
  row: number,
  column: number,
): CellTone {
  if (!comparison) {
    return action === 'cycle' && row === k && column === k && 'danger';
  }
  const {i, j} = comparison;
  if (row === i && column === j) {
    return action === 'improve' ? 'success' : 'primary';
  }
  const isTerm = (row === i && column === k) || (row === k && column === j);
  return isTerm && 'warning';
}

/** The vertices of the compared route from i through k to j. */
function getComparedRoute({successors, k, comparison}: State): number[] {
  return comparison
    ? [
        ...restorePath(successors, comparison.i, k),
        ...restorePath(successors, k, comparison.j).slice(1),
      ]
    : [];
}

function drawState(
  state: State,
  {vertexCount, edges, positions}: GraphInput,
): Drawing {
  const {action, distances, k} = state;
  const isInPhase = action !== 'start' && action !== 'finish';
  const route = getComparedRoute(state);
  const last = vertexCount - 1;
  const graph = drawGraph(
    {vertices: vertexCount, edges, directed: true},
    {
      positions,
      height: 160,
      margin: 4,
      tones: vertex => isInPhase && vertex === k && 'accent',
      edges: ({from, to}) =>
        route.some((v, index) => v === from && route[index + 1] === to) &&
        'warning',
    },
  );
  const matrix = drawGrid(distances, {
    rowHeaders: true,
    columnHeaders: true,
    cellWidth: 44,
    cellHeight: 27,
    tones: (row, column) => getCellTone(state, row, column),
    regions: [
      isInPhase && {from: [k, 0], to: [k, last], tone: 'accent'},
      isInPhase && {from: [0, k], to: [last, k], tone: 'accent'},
    ],
  });
  return stackVertically([graph, matrix], {gap: 6});
}

function formatOutput({action, distances, successors}: State): string {
  if (action === 'cycle') {
    return 'UJEMNY CYKL';
  }
  const last = distances.length - 1;
  return formatLines([
    ...distances.map(row => row.map(d => (d < Infinity ? d : 'INF'))),
    distances[0][last] < Infinity ? restorePath(successors, 0, last) : 'BRAK',
  ]);
}

export default defineExample({
  title: 'Algorytm Floyda-Warshalla',
  fields: {
    graph: defineGraphField({
      label: 'Krawędzie',
      default: SAMPLE_GRAPH,
      directed: true,
      weights: {min: -9, max: 20},
      maxVertices: 5,
      maxEdges: 10,
    }),
  },
  presets: {'Ujemny cykl': {graph: createGraphInput(NEGATIVE_CYCLE_GRAPH)}},
  pseudocode: [
    'd ← macierz wag',
    'dla k = 0, 1, …, n − 1 wykonuj',
    '  jeżeli d[k][k] < 0 to',
    '    zwróć „ujemny cykl”',
    '  dla każdej pary i, j ≠ k wykonuj',
    '    x ← d[i][k] + d[k][j]',
    '    jeżeli x < d[i][j] to',
    '      d[i][j] ← x',
    'zwróć d',
  ],
  *run({graph}): Steps<State> {
    const counters = {Porównania: 0, Poprawki: 0};
    for (const state of floydWarshall(graph)) {
      if (state.comparison) {
        counters.Porównania++;
      }
      if (state.action === 'improve') {
        counters.Poprawki++;
      }
      yield {
        state,
        counters,
        line: LINES[state.action],
        message: describeState(state),
      };
    }
  },
  draw: (state, {input}) => drawState(state, input.graph),
  legend: {
    accent: 'postój k',
    warning: 'trasa przez k',
    primary: 'bez zmiany',
    success: 'poprawione',
    danger: 'ujemny cykl',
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
