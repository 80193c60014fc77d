import {addLegend, drawArrayRows, drawGraph, type CellTone} from '@kit';
import {SAMPLE_FIELDS, SAMPLE_ROOTS, markObjects} from './algorithm';

const GARBAGE_STYLE = {tone: 'danger', dashed: true} as const;
const ROOT_STYLE = {tone: 'primary', solid: true} as const;
const SCANNED_STYLE = {tone: 'success', solid: true} as const;

const addresses = [...SAMPLE_FIELDS.keys()];
const states = [...markObjects(SAMPLE_FIELDS, Object.values(SAMPLE_ROOTS))];
const isLive = states[states.length - 1].marked;

export const objectGraph = addLegend(
  drawGraph(
    {
      directed: true,
      edges: [
        ...Object.entries(SAMPLE_ROOTS).map(([from, to]) => ({from, to})),
        ...SAMPLE_FIELDS.flatMap((targets, from) =>
          targets.map(to => ({from, to})),
        ),
      ],
    },
    {
      positions: {
        x: [0, 0],
        y: [0, 1.4],
        0: [1, 0],
        2: [2, 0],
        1: [3, 0],
        4: [4, 0],
        3: [1, 1.4],
        6: [1.9, 1.4],
        5: [4, 1.4],
      },
      margin: 4,
      tones(id) {
        if (typeof id === 'string') {
          return ROOT_STYLE;
        }
        return isLive[id] ? 'success' : GARBAGE_STYLE;
      },
    },
  ),
  [
    {...ROOT_STYLE, symbol: 'circle', label: 'korzeń'},
    {tone: 'success', symbol: 'circle', label: 'żywy obiekt'},
    {...GARBAGE_STYLE, symbol: 'circle', label: 'śmieć'},
  ],
);

export const trace = addLegend(
  drawArrayRows([
    ...states.map(({scanned, marked, stack}) => ({
      label: scanned === null ? 'korzenie' : `zdjęty ${scanned}`,
      values: addresses,
      tones: (address: number): CellTone =>
        stack.includes(address) ? 'warning' : marked[address] && SCANNED_STYLE,
    })),
    {
      label: 'zamiatanie',
      values: addresses.map(address => (isLive[address] ? address : null)),
      tones: (address: number): CellTone => !isLive[address] && GARBAGE_STYLE,
    },
  ]),
  [
    {tone: 'neutral', label: 'bit 0'},
    {tone: 'warning', label: 'na stosie'},
    {...SCANNED_STYLE, label: 'przejrzany'},
    {...GARBAGE_STYLE, label: 'zwolniony'},
  ],
);
