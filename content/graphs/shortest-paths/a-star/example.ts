import {formatLines} from '@cases';
import {overlay, uniteBoxes} from '@kit';
import {
  defineChoiceField,
  defineExample,
  defineGridField,
  type Steps,
} from '@player';
import {
  SWAMP_BOARD,
  WALL_BOARD,
  aStar,
  countClosedCells,
  restorePath,
  type Cell,
  type State,
} from './algorithm';
import {drawState} from './drawState';

const LINES: Record<State['action'], number[]> = {
  start: [1],
  close: [3],
  found: [4],
  skip: [5],
  relax: [6, 7, 8, 9],
  unreachable: [10],
};

const HEURISTIC_SCALES = {manhattan: 1, zero: 0, doubled: 2};

const ENCLOSED_TARGET_BOARD = [
  '.........',
  '.........',
  '......###',
  '.S....#M.',
  '......###',
  '.........',
  '.........',
];

function formatCell([row, column]: Cell): string {
  return `(${row},\u00a0${column})`;
}

function describeState({action, entry, added}: State, scale: number): string {
  const {f, h} = entry;
  const cell = formatCell(entry.cell);
  switch (action) {
    case 'start':
      return `Start ${cell} trafia do kolejki z oceną f = 0 + ${h} = ${f}. Liczby na planszy to wartości f.`;
    case 'close':
      return `Pobieramy pole ${cell} o najmniejszej ocenie: f = g + h = ${f - h} + ${h} = ${f}.`;
    case 'skip':
      return `Wpis pola ${cell} z oceną ${f} jest nieaktualny, bo znamy już tańsze dojście.`;
    case 'relax':
      return added.length > 0
        ? `Do kolejki dodajemy ${added.map(next => `${formatCell(next.cell)} z f = ${next.f}`).join(', ')}.`
        : `Przez pole ${cell} do żadnego sąsiada nie dojdziemy taniej niż dotąd.`;
    case 'found':
      return scale > 1
        ? `Pobieramy metę z kosztem ${f}. Heurystyka zawyża, więc może istnieć tańsza trasa.`
        : `Pobieramy metę. Najtańsza trasa kosztuje ${f}.`;
    default:
      return 'Kolejka jest pusta, a mety nie pobraliśmy. Nie prowadzi do niej żadna trasa.';
  }
}

export default defineExample({
  title: 'Algorytm A*',
  fields: {
    board: defineGridField({
      label: 'Plansza',
      default: SWAMP_BOARD,
      brushes: [
        {symbol: '.', label: 'Puste'},
        {symbol: '#', label: 'Ściana', solid: true},
        {symbol: '~', label: 'Bagno', tone: 'info'},
        {symbol: 'S', label: 'Start', tone: 'success', unique: true},
        {symbol: 'M', label: 'Meta', tone: 'danger', unique: true},
      ],
    }),
    heuristic: defineChoiceField({
      label: 'Heurystyka',
      default: 'manhattan',
      options: {manhattan: 'Manhattan', zero: 'Zerowa', doubled: 'Podwojona'},
    }),
  },
  presets: {
    Mur: {board: WALL_BOARD},
    Bagno: {board: SWAMP_BOARD},
    'Zamurowana meta': {board: ENCLOSED_TARGET_BOARD},
  },
  pseudocode: [
    'g[s] ← 0, dodaj (h(s), s) do Q',
    'dopóki Q ≠ ∅ wykonuj',
    '  (f, u) ← pobierz minimum z Q',
    '  jeżeli u = t to zwróć g[t], p',
    '  jeżeli f = g[u] + h(u) to',
    '    dla każdej krawędzi (u, v) wykonuj',
    '      jeżeli g[u] + w(u, v) < g[v] to',
    '        popraw g[v], p[v] ← u',
    '        dodaj (g[v] + h(v), v) do Q',
    'zwróć brak',
  ],
  *run({board, heuristic}): Steps<State> {
    const scale = HEURISTIC_SCALES[heuristic];
    for (const state of aStar(board, scale)) {
      const closedCount = countClosedCells(state);
      const reachedCount = state.records.flat().filter(Boolean).length;
      yield {
        state,
        counters: {Zamknięte: closedCount, Otwarte: reachedCount - closedCount},
        line: LINES[state.action],
        message: describeState(state, scale),
      };
    }
  },
  draw(state, stage) {
    const {board} = stage.input;
    const maze = drawState(state, board);
    const cells = uniteBoxes([
      maze.getCellBox(0, 0),
      maze.getCellBox(board.length - 1, board[0].length - 1),
    ]);
    return overlay(maze, stage.editGrid('board', cells));
  },
  hint: 'Rysuj palcem ściany i bagna albo przeciągnij start lub metę.',
  legend: {
    primary: 'bieżące',
    warning: 'otwarte',
    success: 'zamknięte',
    info: 'fala: bagno, koszt 3',
  },
  programs: {
    parseInput: text => ({board: text.trim().split('\n').slice(1)}),
    formatOutput: state =>
      state.action === 'found'
        ? formatLines([state.entry.f, ...restorePath(state)])
        : 'BRAK',
  },
});
