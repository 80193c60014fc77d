import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADIUS, SPACING} from '../theme/metrics';
import {useColors} from '../theme/ThemeProvider';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

interface Choice<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function createChoices<Value extends string>(
  labels: Record<Value, string>,
): Choice<Value>[] {
  return (Object.keys(labels) as Value[]).map(value => ({
    value,
    label: labels[value],
  }));
}

// Paper's SegmentedButtons have equal widths, which cut "Implementacje" short.
export function SegmentedControl<Value>({
  choices,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const colors = useColors();
  return (
    <View
      role="radiogroup"
      style={[
        styles.track,
        {backgroundColor: colors.card, borderColor: colors.border},
      ]}>
      {choices.map(choice => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={choice.label}
            role="radio"
            aria-checked={isSelected}
            style={[
              styles.segment,
              isSelected && {backgroundColor: colors.primary},
            ]}
            onPress={() => onChange(choice.value)}>
            <AppText variant="label" color={isSelected ? 'onPrimary' : 'text'}>
              {choice.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderWidth: 1,
    borderRadius: RADIUS.sheet,
  },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
});
