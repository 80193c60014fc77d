import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Chip} from 'react-native-paper';
import {SPACING, TOUCH_TARGET} from '../theme/metrics';
import {useColors} from '../theme/ThemeProvider';

interface PillChipProps {
  label: string;
  accessibilityLabel?: string;
  isSelected?: boolean;
  onPress: () => void;
}

const LINE_HEIGHT = 20;

export function PillChip({
  label,
  accessibilityLabel,
  isSelected = false,
  onPress,
}: PillChipProps): ReactElement {
  const colors = useColors();
  return (
    <Chip
      mode="outlined"
      accessibilityLabel={accessibilityLabel}
      selected={isSelected}
      showSelectedCheck={false}
      onPress={onPress}
      style={[
        styles.chip,
        isSelected && {
          backgroundColor: colors.primary,
          borderColor: colors.primary,
        },
      ]}
      textStyle={[
        styles.label,
        {color: isSelected ? colors.onPrimary : colors.text},
      ]}>
      {label}
    </Chip>
  );
}

const styles = StyleSheet.create({
  chip: {borderRadius: TOUCH_TARGET},
  label: {
    minWidth: TOUCH_TARGET - 2 * SPACING.lg,
    lineHeight: LINE_HEIGHT,
    marginVertical: (TOUCH_TARGET - LINE_HEIGHT) / 2,
    textAlign: 'center',
  },
});
