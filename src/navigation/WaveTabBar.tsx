import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withSpring} from 'react-native-reanimated';
import Svg, {Path} from 'react-native-svg';
import {AppText} from '@shared/components/AppText';
import {Icon, type IconName} from '@shared/components/Icon';
import {Touchable} from '@shared/components/Touchable';
import type {TabRoutes} from '@shared/routes';
import {STRINGS} from '@shared/text/strings';
import {SPACING, TAB_BAR_HEIGHT} from '@shared/theme/metrics';
import {useColors} from '@shared/theme/ThemeProvider';

interface WaveProps {
  centerX: number;
  bottomInset: number;
  width: number;
}

const ICONS: Record<keyof TabRoutes, IconName> = {
  Home: 'house',
  Search: 'magnifying-glass',
  Bookmarks: 'bookmark',
  History: 'clock-rotate-left',
};

// A hill in a box 100 wide and TAB_BAR_HEIGHT high.
const HILL_OUTLINE =
  'M0 70C14 70 17 58 21 40C26 16 35 3 50 3C65 3 74 16 79 40C83 58 86 70 100 70';
const MAX_WAVE_WIDTH = 170;
const WAVE_TO_TAB_RATIO = 1.65;
const SPRING = {damping: 22, stiffness: 240, mass: 1};

function Wave({centerX, bottomInset, width}: WaveProps): ReactElement {
  const colors = useColors();
  const position = useAnimatedStyle(() => ({
    transform: [{translateX: withSpring(centerX - width / 2, SPRING)}],
  }));
  return (
    <Animated.View aria-hidden style={[styles.wave, position]}>
      <Svg
        width={width}
        height={TAB_BAR_HEIGHT + bottomInset}
        viewBox={`0 0 100 ${TAB_BAR_HEIGHT}`}
        preserveAspectRatio="none">
        <Path d={HILL_OUTLINE} fill={colors.wave} />
      </Svg>
    </Animated.View>
  );
}

export function WaveTabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const colors = useColors();
  const [barWidth, setBarWidth] = useState(0);
  const tabWidth =
    (barWidth - insets.left - insets.right) / state.routes.length;
  return (
    <View
      testID="tab-bar"
      role="tablist"
      onLayout={({nativeEvent: {layout}}) =>
        layout.width > 0 && setBarWidth(layout.width)
      }
      style={[
        styles.bar,
        {
          backgroundColor: colors.card,
          borderColor: colors.border,
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}>
      {barWidth > 0 && (
        <Wave
          centerX={insets.left + (state.index + 0.5) * tabWidth}
          bottomInset={insets.bottom}
          width={Math.min(MAX_WAVE_WIDTH, tabWidth * WAVE_TO_TAB_RATIO)}
        />
      )}
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const isSelected = index === state.index;
        const color = isSelected ? 'onWave' : 'textSecondary';
        const selectTab = (): void => {
          navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          navigation.navigate(name);
        };
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            style={styles.tab}
            onPress={selectTab}>
            <Icon name={ICONS[name]} size={20} color={color} />
            <AppText
              variant="caption"
              color={color}
              maxFontSizeMultiplier={1.2}>
              {STRINGS.tabs[name]}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    overflow: 'hidden',
  },
  wave: {position: 'absolute', top: 0, left: 0},
  tab: {
    flex: 1,
    height: TAB_BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingTop: SPACING.sm,
  },
});
