import {
  addTitle,
  drawArray,
  drawPlot,
  stackVertically,
  type Drawing,
} from '@kit';
import {
  SAMPLE_INSERTIONS,
  listProbedIndexes,
  runOperations,
  type Cell,
  type Operation,
  type Strategy,
} from './algorithm';
import {drawProbes, formatCell} from './drawing';

const SEARCHED_KEY = 43;

function getFinalCells(operations: Operation[], strategy: Strategy): Cell[] {
  const states = [...runOperations(operations, strategy)];
  return states[states.length - 1].cells;
}

function drawSearch(cells: Cell[], title: string): Drawing {
  const indexes = listProbedIndexes(cells, SEARCHED_KEY, 'linear');
  const lastIndex = indexes[indexes.length - 1];
  const tone = cells[lastIndex] === SEARCHED_KEY ? 'success' : 'danger';
  return addTitle(drawProbes(cells, indexes, {[lastIndex]: tone}), title);
}

function drawPlacement(strategy: Strategy, title: string): Drawing {
  const cells = getFinalCells(SAMPLE_INSERTIONS, strategy);
  const counts = cells.map(cell =>
    typeof cell === 'number'
      ? listProbedIndexes(cells, cell, strategy).length
      : 0,
  );
  return addTitle(
    drawArray(cells.map(formatCell), {
      indexSide: 'top',
      tones: index => counts[index] > 1 && 'warning',
      notes: counts.map(count => (count > 0 ? String(count) : '')),
    }),
    title,
  );
}

const cellsAfterRemoval = getFinalCells(
  [...SAMPLE_INSERTIONS, {type: 'remove', key: 32}],
  'linear',
);

export const tombstone = stackVertically([
  drawSearch(cellsAfterRemoval, 'z nagrobkiem: klucz znaleziony'),
  drawSearch(
    cellsAfterRemoval.map(cell => (cell === 'tombstone' ? 'empty' : cell)),
    'bez nagrobka: klucz zgubiony',
  ),
]);

export const strategies = stackVertically([
  drawPlacement('linear', 'próbkowanie liniowe'),
  drawPlacement('quadratic', 'próbkowanie kwadratowe'),
  drawPlacement('double', 'haszowanie podwójne'),
]);

export const probeCounts = drawPlot(
  {
    x: {
      range: [0, 0.9],
      title: 'zapełnienie α',
      ticks: [0.1, 0.3, 0.5, 0.7, 0.9],
    },
    y: {range: [0, 55], title: 'próby w nieudanym wyszukiwaniu'},
  },
  [
    {
      fn: load => (1 + 1 / (1 - load) ** 2) / 2,
      tone: 'danger',
      name: 'próbkowanie liniowe',
    },
    {
      fn: load => 1 / (1 - load),
      tone: 'primary',
      dashed: true,
      name: 'haszowanie podwójne',
    },
  ],
);
