import {formatLines} from '@cases';
import {
  addPadding,
  drawGrid,
  overlay,
  stackHorizontally,
  uniteBoxes,
  type Drawing,
} from '@kit';
import {
  defineExample,
  defineGridField,
  formatCount,
  readNumbers,
  type InputOf,
  type Stage,
  type Steps,
} from '@player';
import {
  SAMPLE_GRAPH,
  SAMPLE_RIGHT_COUNT,
  countPairs,
  findMaximumMatching,
  type Graph,
  type State,
} from './algorithm';
import {drawMatching, getRightLabel} from './drawing';

const EDGE = '#';
const NO_EDGE = '.';

const LINES: Record<State['action'], number[]> = {
  search: [11, 12],
  descend: [4, 5, 6],
  find: [4, 5, 6],
  fail: [9],
  augment: [7, 8],
  finish: [10],
};

function createMatrix(graph: Graph, rightCount: number): string[] {
  return graph.map(neighbors =>
    Array.from({length: rightCount}, (_, right) =>
      neighbors.includes(right) ? EDGE : NO_EDGE,
    ).join(''),
  );
}

function parseMatrix(matrix: string[]): Graph {
  return matrix.map(row =>
    [...row].flatMap((cell, right) => (cell === EDGE ? [right] : [])),
  );
}

const fields = {
  matrix: defineGridField({
    label: 'Osoby (wiersze) i stoiska (kolumny)',
    default: createMatrix(SAMPLE_GRAPH, SAMPLE_RIGHT_COUNT),
    brushes: [
      {symbol: NO_EDGE, label: 'Brak krawędzi'},
      {symbol: EDGE, label: 'Krawędź', tone: 'info'},
    ],
  }),
};

function describeState(state: State): string {
  const {action, vertex, partners, path} = state;
  switch (action) {
    case 'search':
      return `Szukamy stoiska dla osoby ${vertex}. W tej próbie żadne nie jest jeszcze odwiedzone.`;
    case 'descend': {
      const {right} = path[path.length - 1];
      return `Osoba ${vertex} prosi o stoisko ${getRightLabel(right)}. Zajmuje je osoba ${partners[right]}, więc szukamy dla niej innego.`;
    }
    case 'find': {
      const labels = path.flatMap(edge => [
        edge.left,
        getRightLabel(edge.right),
      ]);
      return `Osoba ${vertex} znajduje wolne stoisko. Mamy ścieżkę powiększającą ${labels.join(', ')}.`;
    }
    case 'fail':
      return path.length > 0
        ? `Osoba ${vertex} nie ma już nieodwiedzonych stoisk na liście, więc nie może ustąpić.`
        : `Żadna ścieżka powiększająca nie zaczyna się od osoby ${vertex}. Ta osoba zostaje bez pary.`;
    case 'augment': {
      const pairs = path.map(
        ({left, right}) => `${left}–${getRightLabel(right)}`,
      );
      return pairs.length === 1
        ? `Dodajemy parę ${pairs[0]}.`
        : `Zamieniamy role krawędzi na ścieżce. Nowe pary to ${pairs.join(', ')}.`;
    }
    case 'finish':
      return `Każda osoba miała swoją próbę. Najliczniejsze skojarzenie ma ${formatCount(countPairs(state), 'parę', 'pary', 'par')}.`;
  }
}

function drawState(
  state: State,
  stage: Stage<InputOf<typeof fields>>,
): Drawing {
  const {matrix} = stage.input;
  const grid = drawGrid(
    matrix.map(row => [...row].map(cell => (cell === EDGE ? '✓' : null))),
    {
      variant: 'lines',
      cellWidth: 34,
      cellHeight: 44,
      rowHeaders: true,
      columnHeaders: state.partners.map((_, right) => getRightLabel(right)),
      tones: (left, right) =>
        state.partners[right] === left && {tone: 'success', solid: true},
    },
  );
  const cells = uniteBoxes([
    grid.getCellBox(0, 0),
    grid.getCellBox(matrix.length - 1, state.partners.length - 1),
  ]);
  const visitedLabels = state.visited.map(getRightLabel);
  const graph = drawMatching(parseMatrix(matrix), state, {
    maxWidth: 120,
    height: 200,
    radius: 12,
    tones: id =>
      id === String(state.vertex)
        ? 'primary'
        : visitedLabels.includes(id) && 'warning',
  });
  return stackHorizontally(
    [overlay(grid, stage.editGrid('matrix', cells)), addPadding(graph, 0, 10)],
    {align: 'end'},
  );
}

export default defineExample({
  title: 'Algorytm Kuhna',
  fields,
  pseudocode: [
    'funkcja szukaj(u)',
    '  dla każdej krawędzi (u, v) wykonuj',
    '    jeżeli nie odwiedzony[v] to',
    '      odwiedzony[v] ← prawda',
    '      x ← p[v]',
    '      jeżeli x = brak lub szukaj(x) to',
    '        p[v] ← u',
    '        zwróć prawda',
    '  zwróć fałsz',
    'dla każdego u z lewej strony wykonuj',
    '  wyczyść tablicę odwiedzony',
    '  szukaj(u)',
  ],
  *run({matrix}): Steps<State> {
    const graph = parseMatrix(matrix);
    let visitCount = 0;
    for (const state of findMaximumMatching(graph, matrix[0].length)) {
      if (state.action === 'descend' || state.action === 'find') {
        visitCount++;
      }
      yield {
        state,
        counters: {Pary: countPairs(state), Prośby: visitCount},
        line: LINES[state.action],
        message: describeState(state),
      };
    }
  },
  draw: drawState,
  hint: 'Dotknij pola tabeli, aby dodać lub usunąć krawędź.',
  legend: {primary: 'szuka stoiska', warning: 'odwiedzone', success: 'para'},
  presets: {
    'Długi łańcuch': {matrix: ['##...', '.##..', '..##.', '...##', '#....']},
    'Graf pełny': {matrix: ['#####', '#####', '#####', '#####', '#####']},
  },
  programs: {
    parseInput(text) {
      const [[leftCount, rightCount], ...edges] = text
        .trim()
        .split('\n')
        .map(readNumbers);
      if (leftCount > SAMPLE_GRAPH.length || rightCount > SAMPLE_RIGHT_COUNT) {
        return null;
      }
      const graph = Array.from({length: leftCount}, (_, left) =>
        edges.filter(([u]) => u === left).map(([, v]) => v),
      );
      return {matrix: createMatrix(graph, rightCount)};
    },
    formatOutput: state =>
      formatLines([
        countPairs(state),
        state.partners.map(partner => partner ?? -1),
      ]),
  },
});
