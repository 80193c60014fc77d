import type {ReactElement} from 'react';
import {View} from 'react-native';
import {layoutStyles} from './layoutStyles';
import {PillChip} from './PillChip';

export interface Choice<Value> {
  value: Value;
  label: string;
}

interface ChoiceChipsProps<Value> {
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

export function ChoiceChips<Value>({
  choices,
  value,
  onChange,
}: ChoiceChipsProps<Value>): ReactElement {
  return (
    <View style={layoutStyles.wrappingRow}>
      {choices.map(choice => (
        <PillChip
          key={choice.label}
          label={choice.label}
          isSelected={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </View>
  );
}
