import {
  drawArrayRows,
  drawFlowchart,
  drawGrid,
  drawSteps,
  drawTimeline,
  stackVertically,
  type Drawing,
  type Tone,
} from '@kit';
import {
  WORKED_EXAMPLE,
  listCandidates,
  mergeCongruences,
  type Congruence,
  type Merge,
} from './algorithm';

const DURATION = 60;
const FLASH_RADIUS = 0.6;
const LIGHTHOUSE_NAMES = ['A', 'B', 'C'];

function isSolution(value: number, congruences: Congruence[]): boolean {
  return congruences.every(
    ({remainder, modulus}) => value % modulus === remainder,
  );
}

function getFlashTone(time: number): Tone {
  if (isSolution(time, WORKED_EXAMPLE)) {
    return 'success';
  }
  return isSolution(time, WORKED_EXAMPLE.slice(0, 2)) ? 'primary' : 'neutral';
}

function drawFlashes(): Drawing {
  const times = Array.from({length: DURATION}, (_, time) => time);
  const intervals = WORKED_EXAMPLE.flatMap((congruence, index) =>
    times
      .filter(time => isSolution(time, [congruence]))
      .map(time => ({
        start: time - FLASH_RADIUS,
        end: time + FLASH_RADIUS,
        row: LIGHTHOUSE_NAMES[index],
        tone: getFlashTone(time),
        solid: getFlashTone(time) !== 'neutral',
      })),
  );
  return drawTimeline(intervals, {
    min: 0,
    max: DURATION,
    ticks: [0, 10, 20, 30, 40, 50, 60],
    axisLabel: 'sekundy',
    markers: times
      .map(time => ({time, label: String(time), tone: getFlashTone(time)}))
      .filter(({tone}) => tone !== 'neutral'),
  });
}

function drawResidueGrid(rowModulus: number, columnModulus: number): Drawing {
  const rows = Array.from({length: rowModulus}, () =>
    Array<number | null>(columnModulus).fill(null),
  );
  for (let value = 0; value < rowModulus * columnModulus; value++) {
    rows[value % rowModulus][value % columnModulus] ??= value;
  }
  return drawGrid(rows, {
    rowHeaders: true,
    columnHeaders: true,
    rowTitle: `x mod ${rowModulus}`,
    columnTitle: `x mod ${columnModulus}`,
    cellHeight: 30,
    tones: (row, column) => (rows[row][column] === null ? 'muted' : 'primary'),
  });
}

function drawCandidates(merge: Merge): Drawing {
  const {previous, congruence, result} = merge;
  const candidates = listCandidates(merge);
  const tones = (index: number) => index === result?.stepCount && 'success';
  return drawArrayRows(
    [
      {
        label: `${previous.remainder} + ${previous.modulus}k`,
        values: candidates,
        indexes: candidates.map((_, stepCount) => `k = ${stepCount}`),
        tones,
      },
      {
        label: `mod ${congruence.modulus}`,
        values: candidates.map(value => value % congruence.modulus),
        tones,
      },
    ],
    {cellWidth: 44},
  );
}

export const flashes = drawFlashes();

export const residueGrids = stackVertically(
  [drawResidueGrid(4, 5), drawResidueGrid(4, 6)],
  {gap: 20, align: 'start'},
);

export const flowchart = drawFlowchart([
  {input: 'a, m, n'},
  'x ← 0\nM ← 1\ni ← 0',
  {
    while: 'i < n',
    do: [
      '(g, u) ← Euklides(M, m[i])\nd ← (a[i] − x) mod m[i]',
      {if: 'd mod g ≠ 0', then: [{output: 'BRAK'}, {stop: true}]},
      't ← m[i] div g\nk ← (u · (d div g)) mod t\nx ← x + k · M\nM ← M · t\ni ← i + 1',
    ],
  },
  {output: 'x, M'},
]);

export const merges = drawSteps(
  [...mergeCongruences(WORKED_EXAMPLE)].slice(1).map(merge => ({
    label: `Szukamy reszty ${merge.congruence.remainder} modulo ${merge.congruence.modulus}`,
    drawing: drawCandidates(merge),
  })),
  {firstNumber: 2},
);
