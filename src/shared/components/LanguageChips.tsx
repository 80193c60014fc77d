import type {ReactElement} from 'react';
import {View} from 'react-native';
import {
  LANGUAGE_IDS,
  LANGUAGES,
  type LanguageId,
} from '@core/content/languages';
import {layoutStyles} from './layoutStyles';
import {PillChip} from './PillChip';

interface LanguageChipsProps {
  /** The label of the choice whose value is null. */
  noneLabel: string;
  value: LanguageId | null;
  onChange: (language: LanguageId | null) => void;
}

export function LanguageChips({
  noneLabel,
  value,
  onChange,
}: LanguageChipsProps): ReactElement {
  return (
    <View style={layoutStyles.wrappingRow}>
      {[null, ...LANGUAGE_IDS].map(id => (
        <PillChip
          key={id}
          label={id ? LANGUAGES[id].name : noneLabel}
          isSelected={id === value}
          onPress={() => onChange(id)}
        />
      ))}
    </View>
  );
}
