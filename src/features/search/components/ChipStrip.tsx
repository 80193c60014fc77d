import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {SPACING} from '@shared/theme/metrics';

/** One line of chips that scrolls under its parent's side padding. */
export function ChipStrip({children}: {children: ReactNode}): ReactElement {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: {marginHorizontal: -SPACING.lg},
  chips: {gap: SPACING.sm, paddingHorizontal: SPACING.lg},
});
