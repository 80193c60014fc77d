import {
  addLegend,
  drawArrayRows,
  drawGraph,
  drawGrid,
  drawLabel,
  overlay,
  uniteBoxes,
  type CellTone,
} from '@kit';
import {
  SAMPLE_EDGES,
  SAMPLE_VERTEX_COUNT,
  zeroOneBfs,
  type Edge,
  type Entry,
  type State,
} from './algorithm';

const MAZE = ['..#..##.', '..#..##.', '.###.###', '##.####.', '...#..#.'];

function findMazeDistances(maze: string[]): number[][] {
  const width = maze[0].length;
  const cells = maze.flatMap((line, row) =>
    [...line].map((symbol, column) => ({row, column, isWall: symbol === '#'})),
  );
  const edges: Edge[] = [];
  for (const [u, from] of cells.entries()) {
    for (const [v, to] of cells.entries()) {
      if (
        Math.abs(from.row - to.row) + Math.abs(from.column - to.column) ===
        1
      ) {
        edges.push([u, v, to.isWall ? 1 : 0]);
      }
    }
  }
  const states = [...zeroOneBfs(cells.length, edges, 0)];
  const {distances} = states[states.length - 1];
  return maze.map((_, row) => distances.slice(row * width, (row + 1) * width));
}

function getEntryTone(
  {removed, isStale, added}: State,
  entry: Entry,
): CellTone {
  if (entry === removed) {
    return isStale ? {tone: 'danger', dashed: true} : 'primary';
  }
  return (
    added.includes(entry) &&
    (entry.distance === removed.distance ? 'success' : 'warning')
  );
}

export const resort = addLegend(
  drawGraph(
    {vertices: SAMPLE_VERTEX_COUNT, edges: SAMPLE_EDGES, directed: true},
    {
      positions: [
        [0, 0],
        [1.3, 1],
        [0.5, 4],
        [1.9, 2.5],
        [2.9, 0.1],
        [2.8, 3.5],
        [3.8, 2],
        [4.7, 0],
      ],
      height: 230,
      tones: {0: 'primary', 7: 'accent'},
      notes: {0: 'start', 7: 'cel'},
      edges: ({weight}) =>
        weight === 1
          ? {tone: 'warning', dashed: true}
          : {tone: 'success', thick: false},
    },
  ),
  [
    {tone: 'success', symbol: 'arrow', label: 'zjazd'},
    {tone: 'warning', symbol: 'arrow', dashed: true, label: 'wyciąg'},
  ],
);

const traceRows = drawArrayRows(
  [...zeroOneBfs(SAMPLE_VERTEX_COUNT, SAMPLE_EDGES, 0)]
    .slice(0, 8)
    .map((state, index) => {
      const entries = [state.removed, ...state.deque];
      return {
        label: `krok ${index + 1}`,
        values: entries.map(({distance, vertex}) => `(${distance}, ${vertex})`),
        tones: entries.map(entry => getEntryTone(state, entry)),
        gapsBefore: [1],
      };
    }),
  {cellWidth: 50, cellHeight: 30, rowGap: 6},
);

export const dequeTrace = addLegend(
  overlay(
    traceRows,
    drawLabel('pobrana', traceRows.getCellBox(0, 0), 'top'),
    drawLabel(
      'kolejka Q',
      uniteBoxes([traceRows.getCellBox(0, 1), traceRows.getCellBox(0, 2)]),
      'top',
    ),
  ),
  [
    {tone: 'success', label: 'dodana na początek'},
    {tone: 'warning', label: 'dodana na koniec'},
    {tone: 'danger', dashed: true, label: 'pominięta'},
  ],
);

export const walls = addLegend(
  drawGrid(findMazeDistances(MAZE), {
    tones: (row, column) =>
      MAZE[row][column] === '#' && {tone: 'neutral', solid: true},
  }),
  [
    {tone: 'neutral', label: 'wolne pole'},
    {tone: 'neutral', solid: true, label: 'ściana'},
  ],
);
