import type {CellTone} from '@kit';
import type {State} from './algorithm';

export function getBitTone(state: State, index: number): CellTone {
  const {action, bits, indexes} = state;
  if (!indexes.includes(index)) {
    return bits[index] === 1 ? 'neutral' : 'muted';
  }
  if (action === 'set' || action === 'already-set') {
    return 'primary';
  }
  return bits[index] === 1 ? 'success' : 'danger';
}
