import {StyleSheet} from 'react-native';
import {MAX_CONTENT_WIDTH, SPACING} from '../theme/metrics';

const COLUMN = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
  paddingHorizontal: SPACING.lg,
} as const;

export const layoutStyles = StyleSheet.create({
  fill: {flex: 1},
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  wrappingRow: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  centeredText: {textAlign: 'center'},
  /** The content of a scrolling page. */
  page: {
    ...COLUMN,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xxl,
    gap: SPACING.md,
  },
  /** The content of a virtualized list, whose rows have `listItem`. */
  list: {paddingVertical: SPACING.lg},
  listItem: {...COLUMN, paddingBottom: SPACING.md},
});
