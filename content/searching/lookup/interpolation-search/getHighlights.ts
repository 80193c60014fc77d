import type {CellTone} from '@kit';
import {isProbe, type State} from './algorithm';

/** Returns the tones and pointers of a state, for an array or for bars. */
export function getHighlights(state: State) {
  const {left, right, probe, found} = state;
  function getTone(index: number): CellTone {
    if (index === found) {
      return 'success';
    }
    if (index === probe && isProbe(state)) {
      return 'warning';
    }
    return (index < left || index > right) && 'muted';
  }
  return {
    tones: getTone,
    pointers: [
      left <= right && {index: left, label: 'ℓ'},
      isProbe(state) && {index: probe, label: 's', tone: 'warning' as const},
      left <= right && {index: right, label: 'r'},
    ],
  };
}
