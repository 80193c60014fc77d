import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {layoutStyles} from '@shared/components/layoutStyles';
import {PillButton} from '@shared/components/PillButton';
import {PillChip} from '@shared/components/PillChip';
import {useToast} from '@shared/components/Toast';
import {useServices} from '@shared/data/services';
import {useSettings, useUpdateSettings} from '@shared/data/SettingsProvider';
import {STRINGS} from '@shared/text/strings';
import {SPACING} from '@shared/theme/metrics';
import {useColors} from '@shared/theme/ThemeProvider';

export function CodeToolbar({code}: {code: string}): ReactElement {
  const {platform} = useServices();
  const {wrapsCode} = useSettings();
  const updateSettings = useUpdateSettings();
  const showToast = useToast();
  const borderColor = useColors().border;

  function copyCode(): void {
    platform.copyToClipboard(code).then(
      () => showToast({message: STRINGS.code.copied}),
      () => showToast({message: STRINGS.code.copyFailed}),
    );
  }

  return (
    <View style={[layoutStyles.wrappingRow, styles.toolbar, {borderColor}]}>
      <PillChip
        label={STRINGS.code.wrap}
        isSelected={wrapsCode}
        onPress={() => updateSettings({wrapsCode: !wrapsCode})}
      />
      <PillButton
        icon="copy"
        label={STRINGS.code.copy}
        style={styles.copy}
        onPress={copyCode}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  copy: {flexGrow: 1},
});
