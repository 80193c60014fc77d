import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {RADIUS, SPACING} from '../theme/metrics';
import {useColors} from '../theme/ThemeProvider';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

interface PillButtonProps extends TouchableProps {
  label: string;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
}

const VARIANTS = {
  primary: {background: 'primary', foreground: 'onPrimary'},
  tonal: {background: 'primaryTint', foreground: 'primary'},
  danger: {background: 'dangerTint', foreground: 'danger'},
} as const;

// Paper's Button cuts its label to one line, which large system fonts overflow.
export function PillButton({
  label,
  icon,
  variant = 'primary',
  style,
  ...props
}: PillButtonProps): ReactElement {
  const {background, foreground} = VARIANTS[variant];
  const backgroundColor = useColors()[background];
  return (
    <Touchable style={[styles.button, {backgroundColor}, style]} {...props}>
      {icon && <Icon name={icon} size={15} color={foreground} />}
      <AppText variant="strong" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
  label: {flexShrink: 1, fontSize: 15, textAlign: 'center'},
});
