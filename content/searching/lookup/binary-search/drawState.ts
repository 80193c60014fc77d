import {drawArray, type CellTone, type Drawing} from '@kit';
import type {State} from './algorithm';

const MAX_CELL_WIDTH = 36;
const TOTAL_CELL_WIDTH = 290;

function getTone(state: State, index: number): CellTone {
  if (state.action === 'compare' && index === state.middle) {
    return 'warning';
  }
  if (state.action === 'finish' && index === state.result) {
    return 'success';
  }
  return (index < state.left || index >= state.right) && 'muted';
}

export function drawState(values: readonly number[], state: State): Drawing {
  // The extra column is for the pointer at index n, so that all states align.
  const columnCount = values.length + 1;
  return drawArray(values, {
    cellWidth: Math.min(
      MAX_CELL_WIDTH,
      Math.floor(TOTAL_CELL_WIDTH / columnCount),
    ),
    tones: index => getTone(state, index),
    pointers: [
      {index: state.left, label: 'ℓ'},
      state.action === 'compare' && {
        index: state.middle,
        label: 's',
        tone: 'warning',
      },
      {index: state.right, label: 'r'},
    ],
  });
}
