import type {ReactElement} from 'react';
import {useSettings, useUpdateSettings} from '../data/SettingsProvider';
import {STRINGS} from '../text/strings';
import {ChoiceChips} from './ChoiceChips';

const CHOICES = ([0, 1, 2] as const).map(value => ({
  value,
  label: STRINGS.settings.fontSteps[value],
}));

export function FontStepChips(): ReactElement {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <ChoiceChips
      choices={CHOICES}
      value={settings.fontStep}
      onChange={fontStep => updateSettings({fontStep})}
    />
  );
}
