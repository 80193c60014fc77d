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
  readNumbers,
  type GraphInput,
  type Steps,
} from '@player';
import {
  findComponents,
  listComponents,
  SAMPLE_GRAPH,
  UNASSIGNED,
  type State,
} from './algorithm';

const LINES: Record<State['action'], number[]> = {
  start: [1],
  skip: [2, 3],
  root: [3, 4],
  expand: [6, 7, 8],
  close: [10],
  finish: [2],
};
const PUSH_LINE = 9;

function computeSizes(state: State): number[] {
  return listComponents(state).map(vertices => vertices.length);
}

function describeState(state: State): string {
  const {vertex, components, componentCount, discovered} = state;
  switch (state.action) {
    case 'start':
      return 'Tablica c zawiera same wartości −1: żaden wierzchołek nie ma jeszcze numeru składowej.';
    case 'skip':
      return `Wierzchołek ${vertex} należy już do składowej ${components[vertex]}, więc pętla główna go mija.`;
    case 'root':
      return `Wierzchołek ${vertex} nie miał numeru. Otwiera składową ${componentCount} i trafia na stos.`;
    case 'expand':
      return discovered.length > 0
        ? `Zdejmujemy ${vertex}. Nowym sąsiadom nadajemy numer ${componentCount} i wkładamy ich na stos: ${discovered.join(', ')}.`
        : `Zdejmujemy ${vertex}. Nie ma on żadnego sąsiada bez numeru.`;
    case 'close':
      return `Stos jest pusty, więc składowa ${components[vertex]} jest gotowa: {${listComponents(state)[components[vertex]].join(', ')}}.`;
    case 'finish':
      return componentCount === 1
        ? 'Wystarczyło jedno przeszukiwanie, więc graf jest spójny.'
        : `Graf ma ${formatCount(componentCount, 'składową', 'składowe', 'składowych')} o rozmiarach ${computeSizes(state).join(', ')}.`;
  }
}

function getVertexTone(state: State, vertex: number): Tone {
  if (
    vertex === state.vertex &&
    ['root', 'skip', 'expand'].includes(state.action)
  ) {
    return 'primary';
  }
  if (state.stack.includes(vertex)) {
    return 'warning';
  }
  return state.components[vertex] === UNASSIGNED ? 'neutral' : 'success';
}

function drawState(
  state: State,
  {vertexCount, edges, positions}: GraphInput,
): Drawing {
  const tones = state.components.map((_, vertex) =>
    getVertexTone(state, vertex),
  );
  const graph = drawGraph(
    {vertices: vertexCount, edges: edges.map(({from, to}) => ({from, to}))},
    {positions, height: 180, margin: 0, tones},
  );
  return addCaption(
    stackVertically([
      graph,
      drawArray(state.components, {
        label: 'c',
        tones,
        cellWidth: 28,
        cellHeight: 30,
      }),
    ]),
    `stos: ${state.stack.join(', ') || 'pusty'}`,
    {tone: 'neutral', size: 13},
  );
}

export default defineExample({
  title: 'Spójne składowe',
  fields: {
    graph: defineGraphField({
      label: 'Krawędzie',
      default: SAMPLE_GRAPH,
      maxVertices: 10,
      maxEdges: 16,
    }),
  },
  pseudocode: [
    'wypełnij c wartością −1, k ← 0',
    'dla s = 0, 1, …, n − 1 wykonuj',
    '  jeżeli c[s] = −1 to',
    '    c[s] ← k, włóż s na stos S',
    '    dopóki S ≠ ∅ wykonuj',
    '      u ← zdejmij ze stosu S',
    '      dla każdego v z L[u] wykonuj',
    '        jeżeli c[v] = −1 to',
    '          c[v] ← k, włóż v na stos S',
    '    k ← k + 1',
  ],
  *run({graph}): Steps<State> {
    for (const state of findComponents(graph)) {
      const lines = LINES[state.action];
      yield {
        state,
        counters: {
          'Gotowe składowe': state.componentCount,
          Oznaczone: state.components.filter(index => index !== UNASSIGNED)
            .length,
        },
        line: state.discovered.length > 0 ? [...lines, PUSH_LINE] : lines,
        message: describeState(state),
      };
    }
  },
  draw: (state, {input}) => drawState(state, input.graph),
  legend: {primary: 'bieżący', warning: 'na stosie', success: 'przetworzony'},
  programs: {
    parseInput(text) {
      const [[vertexCount], ...edges] = text
        .trim()
        .split('\n')
        .map(readNumbers);
      return {graph: createGraphInput({vertexCount, edges})};
    },
    formatOutput: state =>
      formatLines([
        state.componentCount,
        state.components,
        computeSizes(state),
      ]),
  },
});
