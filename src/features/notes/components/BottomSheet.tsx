import {useEffect, type ReactElement, type ReactNode} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {Modal} from 'react-native-paper';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {scheduleOnRN} from 'react-native-worklets';
import {AppText} from '@shared/components/AppText';
import {IconButton} from '@shared/components/IconButton';
import {layoutStyles} from '@shared/components/layoutStyles';
import {STRINGS} from '@shared/text/strings';
import {MAX_CONTENT_WIDTH, RADIUS, SPACING} from '@shared/theme/metrics';
import {useColors} from '@shared/theme/ThemeProvider';

interface BottomSheetProps {
  title: string;
  children: ReactNode;
  /** Called for the close button, system back, a swipe down and a tap outside. */
  onRequestClose: () => void;
}

const CLOSE_DISTANCE = 80;
const ENTRY_DISTANCE = 320;

/** Belongs inside a Portal. */
export function BottomSheet({
  title,
  children,
  onRequestClose,
}: BottomSheetProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_DISTANCE);
  useEffect(() => offset.set(withTiming(0)), [offset]);
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{translateY: offset.get()}],
  }));
  const swipeDown = Gesture.Pan()
    .activeOffsetY(SPACING.sm)
    .onUpdate(event => offset.set(Math.max(0, event.translationY)))
    .onEnd(event => {
      offset.set(withTiming(0));
      if (event.translationY > CLOSE_DISTANCE) {
        scheduleOnRN(onRequestClose);
      }
    });
  // An edge-to-edge Android window is not resized for the keyboard, so both systems pad.
  return (
    <KeyboardAvoidingView
      testID="keyboard-avoider"
      behavior="padding"
      style={layoutStyles.fill}>
      <View style={styles.viewport}>
        <Modal
          visible
          onDismiss={onRequestClose}
          overlayAccessibilityLabel={STRINGS.notes.closeSheet}
          style={[
            styles.wrapper,
            {marginLeft: insets.left, marginRight: insets.right},
          ]}
          contentContainerStyle={styles.container}>
          <Animated.View
            role="dialog"
            aria-label={title}
            style={[
              styles.sheet,
              {
                backgroundColor: colors.card,
                paddingBottom: Math.max(insets.bottom, SPACING.lg),
              },
              dragStyle,
            ]}>
            <GestureDetector gesture={swipeDown}>
              <View testID="sheet-handle" collapsable={false}>
                <View style={[styles.grip, {backgroundColor: colors.border}]} />
                <View style={[layoutStyles.row, styles.titleRow]}>
                  <AppText
                    role="heading"
                    variant="title"
                    style={layoutStyles.fill}>
                    {title}
                  </AppText>
                  <IconButton
                    name="xmark"
                    label={STRINGS.common.close}
                    onPress={onRequestClose}
                  />
                </View>
              </View>
            </GestureDetector>
            {children}
          </Animated.View>
        </Modal>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  viewport: {flex: 1, overflow: 'hidden'},
  wrapper: {justifyContent: 'flex-end', alignItems: 'center', marginBottom: 0},
  container: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    flexShrink: 1,
    borderRadius: RADIUS.sheet,
  },
  sheet: {
    flexShrink: 1,
    paddingHorizontal: SPACING.lg,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  grip: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
  titleRow: {marginRight: -SPACING.md},
});
