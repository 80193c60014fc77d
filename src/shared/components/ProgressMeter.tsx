import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ProgressBar} from 'react-native-paper';
import {RADIUS, SPACING} from '../theme/metrics';

interface ProgressMeterProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
}

const HEIGHT = 6;

export function ProgressMeter({
  fraction,
  label,
}: ProgressMeterProps): ReactElement {
  return (
    <View style={styles.container}>
      <ProgressBar progress={fraction} aria-label={label} style={styles.bar} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {alignSelf: 'stretch', height: HEIGHT, marginVertical: SPACING.xs},
  bar: {height: HEIGHT, borderRadius: RADIUS.pill},
});
