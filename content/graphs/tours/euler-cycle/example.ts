import {formatLines} from '@cases';
import {addCaption, drawGraph, type Drawing} from '@kit';
import {
  createGraphInput,
  defineExample,
  defineGraphField,
  readNumbers,
  type GraphInput,
  type Steps,
} from '@player';
import {
  countDegrees,
  findEulerCycle,
  KONIGSBERG_GRAPH,
  SAMPLE_GRAPH,
  type State,
} from './algorithm';

const LINES: Record<State['action'], number[]> = {
  reject: [1, 2, 3],
  start: [1, 2, 4],
  push: [7, 8],
  pop: [9, 10],
  finish: [11],
};
const RETURN_CYCLE_LINE = 12;

function createCycleEdges(vertices: number[]): number[][] {
  return vertices.map((u, index) => [
    u,
    vertices[(index + 1) % vertices.length],
  ]);
}

function isCycleFound({action, cycle}: State, {edges}: GraphInput): boolean {
  return action === 'finish' && cycle.length === edges.length + 1;
}

function describeRejection(graph: GraphInput): string {
  const oddVertices = countDegrees(graph).flatMap((degree, vertex) =>
    degree % 2 === 1 ? [vertex] : [],
  );
  return oddVertices.length > 0
    ? `Wierzchołki ${oddVertices.join(', ')} mają nieparzyste stopnie, więc cyklu Eulera nie ma.`
    : 'W grafie bez krawędzi nie ma żadnego cyklu.';
}

function describeState(state: State, graph: GraphInput): string {
  const {vertex, stack, cycle} = state;
  switch (state.action) {
    case 'reject':
      return describeRejection(graph);
    case 'start':
      return `Wszystkie stopnie, podane przy wierzchołkach, są parzyste. Wkładamy na stos wierzchołek ${vertex}.`;
    case 'push':
      return `Krawędź ${stack[stack.length - 2]}–${vertex} jest wolna. Przechodzimy nią i wkładamy ${vertex} na stos.`;
    case 'pop':
      return `Wierzchołek ${vertex} nie ma już wolnych krawędzi. Przenosimy go ze stosu do wyniku.`;
    case 'finish':
      return isCycleFound(state, graph)
        ? `Każdej krawędzi użyliśmy raz. Cykl Eulera: ${cycle.join(', ')}.`
        : `Ciąg C ma długość ${cycle.length} zamiast ${graph.edges.length + 1}. Część krawędzi leży w innej składowej, więc cyklu Eulera nie ma.`;
  }
}

function drawState(state: State, graph: GraphInput): Drawing {
  const {action, stack, stackEdges, cycle, cycleEdges} = state;
  const degrees = countDegrees(graph);
  const showsDegrees = action === 'start' || action === 'reject';
  const drawing = drawGraph(
    {
      vertices: graph.vertexCount,
      edges: graph.edges.map(({from, to}) => ({from, to})),
    },
    {
      positions: graph.positions,
      height: 210,
      notes: vertex => showsDegrees && degrees[vertex],
      tones(vertex) {
        if (degrees[vertex] % 2 === 1) {
          return 'danger';
        }
        return vertex === stack[stack.length - 1] && 'primary';
      },
      edges(_, index) {
        if (cycleEdges.includes(index)) {
          return 'success';
        }
        return stackEdges.includes(index) ? 'warning' : {dashed: true};
      },
    },
  );
  return addCaption(
    drawing,
    `stos: ${stack.join(', ') || 'pusty'}\nwynik C: ${cycle.join(', ') || 'pusty'}`,
    {tone: 'neutral', size: 13},
  );
}

export default defineExample({
  title: 'Algorytm Hierholzera',
  fields: {
    graph: defineGraphField({
      label: 'Krawędzie',
      default: SAMPLE_GRAPH,
      multigraph: true,
      maxVertices: 9,
      maxEdges: 16,
      // The union of two cycles with a common vertex is always Eulerian.
      random(random) {
        const vertices = random.array(7, vertex => vertex);
        const subset = random.shuffle(vertices).slice(0, random.integer(3, 5));
        const edges = [vertices, subset].flatMap(createCycleEdges);
        return createGraphInput({edges: random.shuffle(edges)});
      },
    }),
  },
  pseudocode: [
    'jeżeli m = 0 lub',
    '    jest nieparzysty stopień to',
    '  zwróć brak',
    'C ← pusty ciąg, włóż s na stos',
    'dopóki stos nie jest pusty wykonuj',
    '  u ← szczyt stosu',
    '  jeżeli jest wolna krawędź u–v to',
    '    oznacz ją, włóż v na stos',
    '  w przeciwnym razie',
    '    zdejmij u i dopisz go do C',
    'jeżeli |C| ≠ m + 1 to zwróć brak',
    'zwróć C',
  ],
  *run({graph}): Steps<State> {
    for (const state of findEulerCycle(graph)) {
      const usedCount = state.stackEdges.length + state.cycleEdges.length;
      yield {
        state,
        counters: {'Wolne krawędzie': graph.edges.length - usedCount},
        line: isCycleFound(state, graph)
          ? RETURN_CYCLE_LINE
          : LINES[state.action],
        message: describeState(state, graph),
      };
    }
  },
  draw: (state, {input}) => drawState(state, input.graph),
  legend: {
    primary: 'szczyt stosu',
    warning: 'na stosie',
    success: 'w wyniku',
    danger: 'nieparzysty stopień',
  },
  presets: {
    'Mosty Królewca': {
      graph: createGraphInput(KONIGSBERG_GRAPH),
    },
    'Dwie składowe': {
      graph: createGraphInput({
        edges: [
          [0, 1, 2],
          [3, 4, 5],
        ].flatMap(createCycleEdges),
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
    formatOutput: (state, {graph}) =>
      formatLines([isCycleFound(state, graph) ? state.cycle : 'BRAK']),
  },
});
