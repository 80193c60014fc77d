import type {CellTone} from '@kit';
import type {State} from './algorithm';

export function getPatternTone(
  {action, matchedCount}: State,
  index: number,
): CellTone {
  if (index < matchedCount) {
    return action === 'report' ? 'success' : 'primary';
  }
  return action === 'mismatch' && index === matchedCount && 'danger';
}
