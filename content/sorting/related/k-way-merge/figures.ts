import {
  addLegend,
  addTitle,
  drawArray,
  drawArrayRows,
  drawHeap,
  drawSteps,
  drawTable,
  stackHorizontally,
} from '@kit';
import {compareHeads, kWayMerge, type Head} from './algorithm';

const SEQUENCES = [[3, 8, 12], [1, 8], [4, 5, 15], [2]];
const FILE_VALUES = [31, 7, 52, 18, 44, 3, 26, 60, 12, 57, 9, 35];
const RUN_LENGTH = 4;
const RUN_STARTS = [0, RUN_LENGTH, 2 * RUN_LENGTH];

const states = [...kWayMerge(SEQUENCES)];
const firstHeap = states[0].heap;
const runs = RUN_STARTS.map(start =>
  FILE_VALUES.slice(start, start + RUN_LENGTH).sort((a, b) => a - b),
);

function formatHead({value, source}: Head): string {
  return `${value}_{${source}}`;
}

const sequenceRows = drawArrayRows(
  SEQUENCES.map((values, source) => {
    const headIndex =
      firstHeap.find(head => head.source === source)?.index ?? values.length;
    return {
      label: `s_{${source}}`,
      values,
      tones: (index: number) =>
        index === headIndex ? 'warning' : index < headIndex && 'success',
    };
  }),
  {maxWidth: 150},
);

export const firstStep = addLegend(
  stackHorizontally(
    [
      addTitle(sequenceRows, 'ciągi'),
      addTitle(
        drawHeap(firstHeap.map(formatHead), {
          maxWidth: 140,
          tones: () => 'warning',
        }),
        'kopiec',
      ),
    ],
    {gap: 32, align: 'start'},
  ),
  [
    {tone: 'success', label: 'wypisane'},
    {tone: 'warning', label: 'czoło ciągu'},
  ],
);

export const trace = drawTable(
  states.map(({removed, inserted, heap}) => [
    removed.value,
    `s_{${removed.source}}`,
    inserted?.value ?? '–',
    heap
      .toSorted(compareHeads)
      .map(({value}) => value)
      .join(', ') || '–',
  ]),
  {
    headers: ['wypisane', 'z ciągu', 'doczytane', 'czoła'],
    align: ['center', 'center', 'center', 'left'],
    tones: (_, column) => column === 0 && 'success',
  },
);

export const externalSort = drawSteps(
  [
    {
      label: 'plik podzielony na porcje',
      drawing: drawArray(FILE_VALUES, {
        indexes: false,
        gapsBefore: RUN_STARTS.slice(1),
      }),
    },
    {
      label: 'serie w plikach tymczasowych',
      drawing: drawArray(runs.flat(), {
        indexes: false,
        gapsBefore: RUN_STARTS.slice(1),
        tones: index => RUN_STARTS.includes(index) && 'warning',
        pointers: RUN_STARTS.map(index => ({
          index,
          label: 'czoło',
          tone: 'warning',
        })),
      }),
    },
    {
      label: 'plik po scaleniu serii',
      drawing: drawArray(
        [...kWayMerge(runs)].map(({removed}) => removed.value),
        {indexes: false, tone: 'success'},
      ),
    },
  ],
  {columns: 1},
);
