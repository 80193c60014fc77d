import {addLegend, drawArrayRows, drawFlowchart, type Drawing} from '@kit';
import {findSurvivorIndex, simulateJosephus} from './algorithm';

const N = 8;
const K = 3;

const rounds = [...simulateJosephus(N, K)];

function drawEliminations(): Drawing {
  return drawArrayRows(
    rounds.map(({circle, index}, row) => ({
      label: `${circle.length > 1 ? 'odpada' : 'zostaje'} ${circle[index]}`,
      values: circle,
      indexes: row === 0,
      tones: {[index]: circle.length > 1 ? 'danger' : 'success'},
    })),
    {cellWidth: 30, cellHeight: 28, rowGap: 6},
  );
}

function drawRenumbering(): Drawing {
  const {circle, index: eliminatedIndex} = rounds[0];
  const oldIndexes = [...circle.keys()];
  const newIndexes = oldIndexes.map(index =>
    index === eliminatedIndex ? '✗' : (index - K + N) % N,
  );
  const tones = {
    [eliminatedIndex]: 'danger',
    [findSurvivorIndex(N, K)]: 'success',
  } as const;
  const rows = drawArrayRows(
    [
      {label: 'osoba', values: circle, tones},
      {label: 'stary', values: oldIndexes, tones},
      {
        label: 'nowy',
        values: newIndexes,
        tones,
        pointers: [{index: K % N, label: 'teraz zaczyna'}],
      },
    ],
    {cellWidth: 32},
  );
  return addLegend(rows, [
    {tone: 'danger', label: 'odpada pierwsza'},
    {tone: 'success', label: 'wygrywa'},
  ]);
}

export const eliminations = drawEliminations();

export const renumbering = drawRenumbering();

export const flowchart = drawFlowchart([
  {input: 'n, k'},
  'j ← 0\nm ← 2',
  {while: 'm ≤ n', do: ['j ← (j + k) mod m\nm ← m + 1']},
  {output: 'j + 1'},
]);
