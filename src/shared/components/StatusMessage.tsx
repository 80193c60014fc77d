import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../theme/metrics';
import {AppText} from './AppText';
import type {IconName} from './Icon';
import {IconBadge} from './IconBadge';
import {layoutStyles} from './layoutStyles';

interface StatusMessageProps {
  icon: IconName;
  title: string;
  message: string;
  /** Buttons that lead on. */
  children?: ReactNode;
}

/** An empty or error state. */
export function StatusMessage({
  icon,
  title,
  message,
  children,
}: StatusMessageProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconBadge name={icon} size={64} isFilled />
      <AppText role="heading" variant="title" style={layoutStyles.centeredText}>
        {title}
      </AppText>
      <AppText
        color="textSecondary"
        style={[layoutStyles.centeredText, styles.message]}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xxl,
  },
  message: {maxWidth: 360},
});
