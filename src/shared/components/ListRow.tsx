import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../theme/metrics';
import {AppText} from './AppText';
import {TouchableCard} from './Card';
import {Icon, type IconName} from './Icon';
import {IconBadge} from './IconBadge';
import {layoutStyles} from './layoutStyles';

interface ListRowProps {
  icon: IconName;
  isIconFilled?: boolean;
  title: string;
  subtitle?: string;
  subtitleLineCount?: number;
  /** Drawn under the subtitle. */
  children?: ReactNode;
  onPress: () => void;
}

export function ListRow({
  icon,
  isIconFilled,
  title,
  subtitle,
  subtitleLineCount,
  children,
  onPress,
}: ListRowProps): ReactElement {
  return (
    <TouchableCard style={[layoutStyles.row, styles.row]} onPress={onPress}>
      <IconBadge name={icon} isFilled={isIconFilled} />
      <View style={styles.texts}>
        <AppText variant="strong">{title}</AppText>
        {subtitle !== undefined && (
          <AppText
            variant="secondary"
            color="textSecondary"
            numberOfLines={subtitleLineCount}>
            {subtitle}
          </AppText>
        )}
        {children}
      </View>
      <Icon name="chevron-right" size={13} color="textSecondary" />
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  row: {paddingVertical: SPACING.md, paddingLeft: SPACING.md},
  texts: {flex: 1, gap: 2},
});
