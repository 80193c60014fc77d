import {formatLines} from '@cases';
import {
  InputError,
  createGraphInput,
  defineExample,
  defineGraphField,
  defineIntegerField,
  formatDecimal,
  readNumbers,
  type GraphInput,
  type Steps,
} from '@player';
import {
  NEGATIVE_CYCLE_GRAPH,
  SAMPLE_GRAPH,
  bellmanFord,
  type State,
} from './algorithm';
import {drawState} from './drawState';

const LINES: Record<State['action'], number[]> = {
  start: [1],
  pass: [2],
  reject: [4],
  improve: [5, 6],
  finish: [7, 8],
  cycle: [9],
};

function describeRelaxation(
  {action, distances}: State,
  {from, to, weight}: GraphInput['edges'][number],
): string {
  if (distances[from] === Infinity) {
    return `Krawędź z ${from} do ${to} nic nie daje, bo nie znamy żadnej ścieżki do wierzchołka ${from}.`;
  }
  const term = `${weight < 0 ? '−' : '+'} ${Math.abs(weight)}`;
  const sum = `Krawędź z ${from} do ${to} daje ${formatDecimal(distances[from])} ${term} = ${formatDecimal(distances[from] + weight)}.`;
  return action === 'improve'
    ? `${sum} To nowa, mniejsza wartość d[${to}].`
    : `${sum} Zostaje d[${to}] = ${formatDecimal(distances[to])}.`;
}

function describeState(state: State, source: number): string {
  const {action, pass, distances, edge, cycle} = state;
  if (edge) {
    return describeRelaxation(state, edge);
  }
  switch (action) {
    case 'start':
      return `Ustawiamy d[${source}] = 0. Pozostałe odległości są na razie nieskończone.`;
    case 'pass':
      return pass < distances.length
        ? `Przebieg ${pass}: przeglądamy listę krawędzi od początku.`
        : `Przebieg ${pass} jest kontrolny: każda poprawka oznacza teraz ujemny cykl.`;
    case 'cycle':
      return `Przebieg ${pass} nadal przyniósł poprawkę. Poprzedniki wskazują ujemny cykl ${[...cycle, cycle[0]].join(' → ')}.`;
    default:
      return `Przebieg ${pass} niczego nie zmienił. Ostateczne odległości to ${distances.map(d => formatDecimal(d)).join(', ')}.`;
  }
}

function formatOutput({action, distances, previous}: State): string {
  if (action === 'cycle') {
    return 'UJEMNY CYKL';
  }
  const target = distances.length - 1;
  const path: number[] = [];
  for (let v: number | null = target; v !== null; v = previous[v]) {
    path.unshift(v);
  }
  return formatLines([
    distances.map(d => (d < Infinity ? d : 'INF')),
    distances[target] < Infinity ? path : 'BRAK',
  ]);
}

export default defineExample({
  title: 'Algorytm Bellmana-Forda',
  fields: {
    graph: defineGraphField({
      label: 'Krawędzie',
      default: SAMPLE_GRAPH,
      directed: true,
      weights: {min: -9, max: 20},
      maxVertices: 7,
      maxEdges: 12,
    }),
    source: defineIntegerField({
      label: 'Źródło',
      default: 0,
      min: 0,
      max: 6,
      random: false,
    }),
  },
  presets: {
    'Ujemny cykl': {graph: createGraphInput(NEGATIVE_CYCLE_GRAPH), source: 0},
    'Nieosiągalny cykl': {
      graph: createGraphInput(NEGATIVE_CYCLE_GRAPH),
      source: 4,
    },
  },
  pseudocode: [
    'd[s] ← 0, pozostałe d[v] ← ∞',
    'dla k = 1, 2, …, n wykonuj',
    '  dla każdej krawędzi (u, v) wykonuj',
    '    jeżeli d[u] + w(u, v) < d[v] to',
    '      d[v] ← d[u] + w(u, v)',
    '      p[v] ← u',
    '  jeżeli nic się nie zmieniło to',
    '    zwróć d, p',
    'zwróć „ujemny cykl”',
  ],
  *run({graph, source}): Steps<State> {
    if (source >= graph.vertexCount) {
      throw new InputError(`W grafie nie ma wierzchołka ${source}.`, 'source');
    }
    const counters = {Przebieg: 0, Relaksacje: 0, Poprawki: 0};
    for (const state of bellmanFord(graph, source)) {
      counters.Przebieg = state.pass;
      if (state.edge) {
        counters.Relaksacje++;
      }
      if (state.action === 'improve') {
        counters.Poprawki++;
      }
      yield {
        state,
        counters,
        line: LINES[state.action],
        message: describeState(state, source),
      };
    }
  },
  draw: (state, {input}) => drawState(state, input.graph),
  legend: {
    primary: 'sprawdzana krawędź',
    warning: 'poprawiony',
    success: 'od poprzednika',
    danger: 'ujemny cykl',
  },
  programs: {
    parseInput(text) {
      const [[vertexCount, , source], ...edges] = text
        .trim()
        .split('\n')
        .map(readNumbers);
      return {graph: createGraphInput({vertexCount, edges}), source};
    },
    formatOutput,
  },
});
