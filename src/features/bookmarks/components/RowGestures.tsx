import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {Icon} from '@shared/components/Icon';
import {layoutStyles} from '@shared/components/layoutStyles';
import {RADIUS, SPACING} from '@shared/theme/metrics';
import {useColors} from '@shared/theme/ThemeProvider';
import {getDropIndex, type DragState} from '../hooks/useDragReorder';

interface RowGesturesProps {
  index: number;
  dragState: DragState;
  children: ReactNode;
  /** If this resolves to false, the row slides back. */
  onSwipeAway: () => Promise<boolean>;
  onDragStart: () => void;
  onDrop: (dropIndex: number) => void;
}

const LONG_PRESS_MS = 350;
const DELETE_DISTANCE = 110;
const SWIPE_SLOP = 12;

/** Swipe left to delete; press and hold, then drag, to reorder. */
export function RowGestures({
  index,
  dragState,
  children,
  onSwipeAway,
  onDragStart,
  onDrop,
}: RowGesturesProps): ReactElement {
  const colors = useColors();
  const {width} = useWindowDimensions();
  const swipeOffset = useSharedValue(0);
  const rowStyle = useAnimatedStyle(() => ({
    transform: [{translateX: swipeOffset.get()}],
  }));
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, -swipeOffset.get() / DELETE_DISTANCE),
  }));

  async function finishSwipe(): Promise<void> {
    if (!(await onSwipeAway())) {
      swipeOffset.set(withTiming(0));
    }
  }

  const swipe = Gesture.Pan()
    .activeOffsetX(-SWIPE_SLOP)
    .failOffsetY([-SWIPE_SLOP, SWIPE_SLOP])
    .onUpdate(event => swipeOffset.set(Math.min(0, event.translationX)))
    .onEnd((event, isCompleted) => {
      const isFarEnough = isCompleted && event.translationX < -DELETE_DISTANCE;
      swipeOffset.set(withTiming(isFarEnough ? -width : 0));
      if (isFarEnough) {
        scheduleOnRN(finishSwipe);
      }
    });

  const drag = Gesture.Pan()
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart(() => {
      dragState.fingerDistance.set(0);
      dragState.scrollDistance.set(0);
      scheduleOnRN(onDragStart);
    })
    .onUpdate(event => dragState.fingerDistance.set(event.translationY))
    .onEnd((_, isCompleted) =>
      scheduleOnRN(
        onDrop,
        isCompleted ? getDropIndex(dragState, index) : index,
      ),
    );

  return (
    <GestureDetector gesture={Gesture.Race(swipe, drag)} touchAction="pan-y">
      <View testID="bookmark-row" collapsable={false} style={layoutStyles.fill}>
        <Animated.View
          style={[
            styles.backdrop,
            {backgroundColor: colors.dangerTint},
            backdropStyle,
          ]}>
          <Icon name="trash-can" color="danger" />
        </Animated.View>
        <Animated.View style={[layoutStyles.fill, rowStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: SPACING.xl,
    borderRadius: RADIUS.card,
  },
});
