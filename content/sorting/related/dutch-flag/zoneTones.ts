import type {Tone} from '@kit';
import type {State} from './algorithm';

export function getZoneTone(
  {action, left, current, right}: State,
  index: number,
): Tone {
  if (index < left) {
    return 'danger';
  }
  if (index < current) {
    return 'accent';
  }
  if (index >= right) {
    return 'info';
  }
  return action === 'inspect' && index === current ? 'warning' : 'neutral';
}
