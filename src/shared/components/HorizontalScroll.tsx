import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, type ScrollViewProps} from 'react-native';

/** Scrolls content that may be wider than the screen. */
export function HorizontalScroll({
  style,
  contentContainerStyle,
  ...props
}: ScrollViewProps): ReactElement {
  return (
    <ScrollView
      horizontal
      persistentScrollbar
      alwaysBounceHorizontal={false}
      tabIndex={0}
      style={[styles.scroll, style]}
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  scroll: {flexGrow: 0, flexShrink: 0},
  content: {flexGrow: 1},
});
