import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useColors} from '../theme/ThemeProvider';
import {Icon, type IconName} from './Icon';

interface IconBadgeProps {
  name: IconName;
  size?: number;
  isFilled?: boolean;
}

export function IconBadge({
  name,
  size = 44,
  isFilled = false,
}: IconBadgeProps): ReactElement {
  const colors = useColors();
  const backgroundColor = isFilled ? colors.primary : colors.primaryTint;
  return (
    <View
      style={[
        styles.badge,
        {width: size, height: size, borderRadius: size * 0.28, backgroundColor},
      ]}>
      <Icon
        name={name}
        size={Math.round(size * 0.42)}
        color={isFilled ? 'onPrimary' : 'primary'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {alignItems: 'center', justifyContent: 'center'},
});
