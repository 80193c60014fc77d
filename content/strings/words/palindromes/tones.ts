import type {CellTone} from '@kit';
import type {State} from './algorithm';

const PAIR_TONES: Record<State['action'], CellTone> = {
  start: 'neutral',
  match: 'warning',
  reject: 'danger',
  accept: 'success',
};

export function getCharacterTone(
  {action, left, right}: State,
  index: number,
): CellTone {
  if (index === left || index === right) {
    return PAIR_TONES[action];
  }
  return index < left || index > right ? 'success' : 'neutral';
}
