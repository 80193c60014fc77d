import type {Tone} from '@kit';

/**
 * Indexed by color; 0 is an uncolored vertex. Greedy coloring needs 21 edges
 * to reach color 7, which is above the example's limit.
 */
export const COLOR_TONES: Tone[] = [
  'neutral',
  'primary',
  'warning',
  'success',
  'danger',
  'accent',
  'info',
];
