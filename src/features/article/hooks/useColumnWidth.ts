import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {MAX_CONTENT_WIDTH, SPACING} from '@shared/theme/metrics';

/** The width of the article's text, known before layout so that nothing jumps. */
export function useColumnWidth(): number {
  const {width} = useSafeAreaFrame();
  const {left, right} = useSafeAreaInsets();
  return Math.min(width - left - right, MAX_CONTENT_WIDTH) - 2 * SPACING.lg;
}
