import {useEffect, useRef, useState, type RefObject} from 'react';
import type {FlatList, FlatListProps} from 'react-native';
import {useSharedValue, type SharedValue} from 'react-native-reanimated';

/** What the rows need in order to draw a drag. All of them have `rowHeight`. */
export interface DragState {
  rowHeight: number;
  rowCount: number;
  draggedIndex: number | null;
  fingerDistance: SharedValue<number>;
  scrollDistance: SharedValue<number>;
}

interface DragOptions<Item> {
  listRef: RefObject<FlatList<Item> | null>;
  rowHeight: number;
  rowCount: number;
}

interface DragReorder<Item> {
  state: DragState;
  startDrag: (index: number) => void;
  endDrag: () => void;
  listProps: Partial<FlatListProps<Item>>;
}

const AUTO_SCROLL_INTERVAL_MS = 16;
const AUTO_SCROLL_STEP = 8;

export function getDropIndex(state: DragState, draggedIndex: number): number {
  'worklet';
  const distance = state.fingerDistance.get() + state.scrollDistance.get();
  return Math.max(
    0,
    Math.min(
      state.rowCount - 1,
      draggedIndex + Math.round(distance / state.rowHeight),
    ),
  );
}

/** Tracks a dragged row, and scrolls the list while the row is held at its edge. */
export function useDragReorder<Item>({
  listRef,
  rowHeight,
  rowCount,
}: DragOptions<Item>): DragReorder<Item> {
  const [draggedIndex, setDraggedIndex] = useState<number | null>(null);
  const fingerDistance = useSharedValue(0);
  const scrollDistance = useSharedValue(0);
  const viewport = useRef({offset: 0, height: 0});

  useEffect(() => {
    if (draggedIndex === null) {
      return;
    }
    const {offset: startOffset, height} = viewport.current;
    const maxOffset = Math.max(
      startOffset,
      (rowCount + 0.5) * rowHeight - height,
    );
    const timer = setInterval(() => {
      const distance = fingerDistance.get();
      const rowTop = draggedIndex * rowHeight - startOffset + distance;
      const isAtEdge =
        distance < 0 ? rowTop < 0 : rowTop + 1.5 * rowHeight > height;
      if (isAtEdge) {
        const nextOffset =
          startOffset +
          scrollDistance.get() +
          Math.sign(distance) * AUTO_SCROLL_STEP;
        const offset = Math.max(0, Math.min(maxOffset, nextOffset));
        scrollDistance.set(offset - startOffset);
        listRef.current?.scrollToOffset({offset, animated: false});
      }
    }, AUTO_SCROLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [
    draggedIndex,
    fingerDistance,
    scrollDistance,
    listRef,
    rowCount,
    rowHeight,
  ]);

  return {
    state: {rowHeight, rowCount, draggedIndex, fingerDistance, scrollDistance},
    startDrag: setDraggedIndex,
    endDrag: () => setDraggedIndex(null),
    listProps: {
      scrollEventThrottle: AUTO_SCROLL_INTERVAL_MS,
      getItemLayout: (_, index) => ({
        index,
        length: rowHeight,
        offset: index * rowHeight,
      }),
      onScroll(event) {
        viewport.current.offset = event.nativeEvent.contentOffset.y;
      },
      onLayout(event) {
        viewport.current.height = event.nativeEvent.layout.height;
      },
    },
  };
}
