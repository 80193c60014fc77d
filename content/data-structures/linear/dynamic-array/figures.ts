import {addLegend, drawArrayRows, drawBarChart, type CellTone} from '@kit';
import {SAMPLE_OPERATIONS, runOperations} from './algorithm';

const APPEND_COUNT = 1000;

const writes = [...runOperations(SAMPLE_OPERATIONS)].filter(
  ({event}) => event.action === 'write',
);
const appends = writes.slice(0, -1);
const [beforeInsertion, afterInsertion] = writes.slice(-2);

function getGrowthTone(row: number, index: number): CellTone {
  const {cells, size} = appends[row];
  if (index >= size) {
    return {tone: 'neutral', dashed: true};
  }
  if (index === size - 1) {
    return 'success';
  }
  return cells.length > appends[row - 1].cells.length && 'warning';
}

function countCopies(getNextCapacity: (capacity: number) => number): number {
  let copyCount = 0;
  for (
    let capacity = 1;
    capacity < APPEND_COUNT;
    capacity = getNextCapacity(capacity)
  ) {
    copyCount += capacity;
  }
  return copyCount;
}

export const growth = addLegend(
  drawArrayRows(
    appends.map(({cells}, row) => ({
      label: `c = ${cells.length}`,
      values: cells,
      tones: (index: number) => getGrowthTone(row, index),
    })),
  ),
  [
    {tone: 'success', label: 'dopisany'},
    {tone: 'warning', label: 'skopiowany'},
    {tone: 'neutral', dashed: true, label: 'zapas'},
  ],
);

export const insertion = drawArrayRows(
  [
    {label: 'przed', values: beforeInsertion.cells, indexes: true},
    {
      label: 'po',
      values: afterInsertion.cells,
      tones: {1: 'success'},
      pointers: [{index: 1, label: 'nowy', tone: 'success'}],
      ranges: [{from: 2, to: 5, label: 'przesunięte', side: 'bottom'}],
    },
  ],
  {
    rowGap: 34,
    arrows: [1, 2, 3, 4].map(index => ({
      from: [0, index],
      to: [1, index + 1],
      tone: 'warning',
    })),
  },
);

export const strategies = drawBarChart(
  [
    {label: 'o 1 komórkę', value: countCopies(capacity => capacity + 1)},
    {label: 'o 10 komórek', value: countCopies(capacity => capacity + 10)},
    {
      label: 'dwukrotnie',
      value: countCopies(capacity => 2 * capacity),
      tone: 'success',
    },
  ],
  {horizontal: true, title: 'skopiowane elementy'},
);
