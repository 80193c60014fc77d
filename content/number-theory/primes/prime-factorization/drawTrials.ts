import {drawTable, type CellTone, type Drawing} from '@kit';
import type {Trial} from './algorithm';

function getColumnTones({remainder}: Trial): Record<number, CellTone> {
  if (remainder === null) {
    return {0: 'success', 2: 'warning'};
  }
  return remainder === 0 ? {1: 'success'} : {3: 'danger'};
}

export function drawTrials(trials: Trial[]): Drawing {
  return drawTable(
    trials.map(({n, divisor, remainder}) => [
      n,
      divisor,
      divisor * divisor,
      remainder,
    ]),
    {
      headers: ['liczba n', 'dzielnik d', 'd · d', 'n mod d'],
      tones: (row, column) => getColumnTones(trials[row])[column],
    },
  );
}
