import {Text as TextNode} from 'domhandler';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '@shared/theme/metrics';
import {RichText} from './RichText';

interface BodyListProps {
  /** Null for a bulleted list. */
  firstNumber: number | null;
  items: ReactNode[];
}

export function BodyList({firstNumber, items}: BodyListProps): ReactElement {
  return (
    <View role="list" style={styles.list}>
      {items.map((item, index) => (
        <View key={index} role="listitem" style={styles.item}>
          <RichText
            nodes={[
              new TextNode(
                firstNumber === null ? '•' : `${firstNumber + index}.`,
              ),
            ]}
            style={styles.marker}
          />
          <View style={styles.content}>{item}</View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: SPACING.sm},
  item: {flexDirection: 'row', gap: SPACING.sm},
  marker: {fontVariant: ['tabular-nums']},
  content: {flex: 1, gap: SPACING.sm},
});
