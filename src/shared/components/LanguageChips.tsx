import type {ReactElement} from 'react';
import {
  LANGUAGE_IDS,
  LANGUAGES,
  type LanguageId,
} from '@core/content/languages';
import {ChoiceChips} from './ChoiceChips';

interface LanguageChipsProps {
  /** The label of the choice whose value is null. */
  noneLabel: string;
  value: LanguageId | null;
  onChange: (language: LanguageId | null) => void;
}

const LANGUAGE_CHOICES = LANGUAGE_IDS.map(id => ({
  value: id,
  label: LANGUAGES[id].name,
}));

export function LanguageChips({
  noneLabel,
  ...props
}: LanguageChipsProps): ReactElement {
  return (
    <ChoiceChips
      choices={[{value: null, label: noneLabel}, ...LANGUAGE_CHOICES]}
      {...props}
    />
  );
}
