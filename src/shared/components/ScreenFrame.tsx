import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStackNavigation} from '../routes';
import {STRINGS} from '../text/strings';
import {SPACING, TOUCH_TARGET} from '../theme/metrics';
import {useColors} from '../theme/ThemeProvider';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {layoutStyles} from './layoutStyles';

interface ScreenFrameProps {
  title: string;
  /** A tab has a centered title; a pushed screen, Back; an overlay, Close. */
  kind?: 'tab' | 'pushed' | 'overlay';
  background?: 'page' | 'card';
  actions?: ReactNode;
  children?: ReactNode;
}

export function ScreenFrame({
  title,
  kind = 'pushed',
  background = 'page',
  actions,
  children,
}: ScreenFrameProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const navigation = useStackNavigation();
  const isTab = kind === 'tab';
  const sideInsets = {paddingLeft: insets.left, paddingRight: insets.right};
  // The tab bar covers the bottom inset on tab screens.
  const paddingBottom = isTab ? 0 : insets.bottom;
  return (
    <View style={[layoutStyles.fill, {backgroundColor: colors[background]}]}>
      <View
        testID="screen-header"
        style={[
          styles.header,
          sideInsets,
          {
            paddingTop: insets.top,
            backgroundColor: colors.card,
            borderColor: colors.border,
          },
        ]}>
        <View style={styles.bar}>
          <View style={styles.side}>
            {kind === 'pushed' && (
              <IconButton
                name="arrow-left"
                size={22}
                label={STRINGS.common.back}
                onPress={() => navigation.goBack()}
              />
            )}
            {kind === 'overlay' && (
              <IconButton
                name="xmark"
                size={24}
                label={STRINGS.common.close}
                onPress={() => navigation.goBack()}
              />
            )}
          </View>
          <AppText
            role="heading"
            variant="title"
            numberOfLines={1}
            maxFontSizeMultiplier={1.5}
            style={[layoutStyles.fill, isTab && layoutStyles.centeredText]}>
            {title}
          </AppText>
          <View style={styles.side}>{actions}</View>
        </View>
      </View>
      <View
        testID="screen-body"
        style={[layoutStyles.fill, sideInsets, {paddingBottom}]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {borderBottomWidth: StyleSheet.hairlineWidth},
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.xs,
    gap: SPACING.xs,
  },
  side: {flexDirection: 'row', minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET},
});
