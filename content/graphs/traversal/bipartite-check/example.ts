import {formatLines} from '@cases';
import {addCaption} from '@kit';
import {
  createGraphInput,
  defineExample,
  defineGraphField,
  readNumbers,
  type Steps,
} from '@player';
import {
  checkBipartite,
  listVerticesWithColor,
  NO_COLOR,
  ODD_CYCLE_GRAPH,
  SAMPLE_GRAPH,
  type State,
} from './algorithm';
import {COLOR_NAMES, drawColoring} from './drawColoring';

const LINES: Record<State['action'], number[]> = {
  start: [1],
  root: [1, 2],
  dequeue: [3, 4],
  accept: [5, 6],
  conflict: [6, 7],
  cycle: [7],
  color: [8, 9, 10],
  finish: [11],
};

function formatPart(colors: number[], color: number): string {
  return listVerticesWithColor(colors, color).join(', ') || 'pusta';
}

function describeState({
  action,
  colors,
  oddCycle,
  vertex,
  neighbor,
}: State): string {
  const getColorName = (v: number) => COLOR_NAMES[colors[v]];
  switch (action) {
    case 'start':
      return 'Żaden wierzchołek nie ma koloru. Spróbujemy nadać końcom każdej krawędzi różne kolory, A i B.';
    case 'root':
      return `Nic nie wymusza koloru wierzchołka ${vertex}. Dajemy mu kolor A i zaczynamy od niego nową składową.`;
    case 'dequeue':
      return `Pobieramy z kolejki wierzchołek ${vertex}. Żaden jego sąsiad nie może mieć koloru ${getColorName(vertex)}.`;
    case 'color':
      return `Sąsiad ${neighbor} nie miał koloru. Dostaje kolor ${getColorName(neighbor)} i trafia do kolejki.`;
    case 'accept':
      return `Sąsiad ${neighbor} ma już kolor ${getColorName(neighbor)}, inny niż wierzchołek ${vertex}. Konfliktu nie ma.`;
    case 'conflict':
      return `Oba końce krawędzi ${vertex}–${neighbor} mają kolor ${getColorName(vertex)}. Graf nie jest dwudzielny.`;
    case 'cycle':
      return `Graf nie jest dwudzielny, bo zawiera cykl ${oddCycle.join(', ')} o nieparzystej długości ${oddCycle.length}.`;
    case 'finish':
      return `Graf jest dwudzielny. Grupa A: ${formatPart(colors, 0)}. Grupa B: ${formatPart(colors, 1)}.`;
  }
}

export default defineExample({
  title: 'Sprawdzanie dwudzielności',
  fields: {
    graph: defineGraphField({
      label: 'Krawędzie',
      default: SAMPLE_GRAPH,
      maxVertices: 10,
      maxEdges: 16,
    }),
  },
  presets: {
    Dwudzielny: {graph: createGraphInput(SAMPLE_GRAPH)},
    'Cykl nieparzysty': {graph: createGraphInput(ODD_CYCLE_GRAPH)},
  },
  pseudocode: [
    'dla każdego s bez koloru wykonuj',
    '  kolor[s] ← A, dodaj s do Q',
    '  dopóki Q ≠ ∅ wykonuj',
    '    u ← pobierz z początku Q',
    '    dla każdego v z L[u] wykonuj',
    '      jeżeli kolor[v] = kolor[u] to',
    '        zwróć fałsz',
    '      jeżeli kolor[v] = brak to',
    '        kolor[v] ← inny niż kolor[u]',
    '        p[v] ← u, dodaj v do Q',
    'zwróć prawda',
  ],
  *run({graph}): Steps<State> {
    let checkCount = 0;
    for (const state of checkBipartite(graph)) {
      if (state.edgeIndex !== undefined) {
        checkCount++;
      }
      yield {
        state,
        counters: {
          Pokolorowane: state.colors.filter(color => color !== NO_COLOR).length,
          'Sprawdzeni sąsiedzi': checkCount,
        },
        line: LINES[state.action],
        message: describeState(state),
      };
    }
  },
  draw: (state, {input}) =>
    addCaption(
      drawColoring(state, input.graph, 200),
      `kolejka: ${state.queue.join(', ') || 'pusta'}`,
      {tone: 'neutral', size: 13},
    ),
  legend: {
    info: 'kolor A',
    accent: 'kolor B',
    primary: 'sprawdzana krawędź',
    danger: 'konflikt',
  },
  programs: {
    parseInput(text) {
      const [[vertexCount], ...edges] = text
        .trim()
        .split('\n')
        .map(readNumbers);
      return {graph: createGraphInput({vertexCount, edges})};
    },
    formatOutput: ({colors, oddCycle}) =>
      formatLines(oddCycle.length > 0 ? ['NIE', oddCycle] : ['TAK', colors]),
  },
});
