import type {ReactElement} from 'react';
import {useSettings, useUpdateSettings} from '../data/SettingsProvider';
import {STRINGS} from '../text/strings';
import {SegmentedControl} from './SegmentedControl';

const CHOICES = ([0, 1, 2] as const).map(value => ({
  value,
  label: STRINGS.settings.fontSteps[value],
}));

export function FontStepControl(): ReactElement {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <SegmentedControl
      choices={CHOICES}
      value={settings.fontStep}
      onChange={fontStep => updateSettings({fontStep})}
    />
  );
}
