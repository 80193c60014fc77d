import {createContext, useContext, type ReactElement} from 'react';
import {StyleSheet, type CellRendererProps} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {getDropIndex, type DragState} from '../hooks/useDragReorder';

const SHIFT_ANIMATION = {duration: 150};
const LIFTED_SCALE = 1.03;

export const DragContext = createContext<DragState | null>(null);

/** A list cell that follows the finger, or makes way for the cell that does. */
export function DraggableCell({
  index,
  children,
  onLayout,
}: CellRendererProps<unknown>): ReactElement {
  const state = useContext(DragContext);
  const position = useAnimatedStyle(() => {
    if (state === null || state.draggedIndex === null) {
      return {transform: [{translateY: 0}, {scale: 1}]};
    }
    const {draggedIndex, rowHeight} = state;
    if (index === draggedIndex) {
      return {
        transform: [
          {translateY: state.fingerDistance.get() + state.scrollDistance.get()},
          {scale: LIFTED_SCALE},
        ],
      };
    }
    const dropIndex = getDropIndex(state, draggedIndex);
    const isPassed =
      index >= Math.min(draggedIndex, dropIndex) &&
      index <= Math.max(draggedIndex, dropIndex);
    const shift = isPassed ? Math.sign(draggedIndex - index) * rowHeight : 0;
    return {
      transform: [{translateY: withTiming(shift, SHIFT_ANIMATION)}, {scale: 1}],
    };
  });
  return (
    <Animated.View
      onLayout={onLayout}
      style={[position, index === state?.draggedIndex && styles.lifted]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  lifted: {zIndex: 1},
});
