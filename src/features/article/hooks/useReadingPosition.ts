import {useEffect, useRef, useState, type RefObject} from 'react';
import type {
  NativeScrollEvent,
  NativeSyntheticEvent,
  ScrollView,
} from 'react-native';
import {useDebouncedCallback} from 'use-debounce';
import {useUserQuery} from '@shared/data/queries';
import {useServices} from '@shared/data/services';

interface ReadingPositionHandlers {
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  onContentSizeChange?: (width: number, height: number) => void;
}

const SAVE_DELAY_MS = 300;

/** Saves how far the reader has scrolled and, if `resumesReading`, goes back there. */
export function useReadingPosition(
  articleId: string,
  resumesReading: boolean,
  scrollRef: RefObject<ScrollView | null>,
): ReadingPositionHandlers {
  const {userStore} = useServices();
  const savedFraction = useUserQuery(
    ['reading-position', articleId, resumesReading],
    async store => (resumesReading ? store.getReadingPosition(articleId) : 0),
  );
  const [contentHeight, setContentHeight] = useState(0);
  const isRestored = useRef(false);

  useEffect(() => {
    if (savedFraction && contentHeight > 0 && !isRestored.current) {
      isRestored.current = true;
      scrollRef.current?.scrollTo({
        y: savedFraction * contentHeight,
        animated: false,
      });
    }
  }, [savedFraction, contentHeight, scrollRef]);

  // A lost scroll offset is not worth interrupting the reader for.
  const savePosition = useDebouncedCallback(
    (fraction: number) =>
      userStore.saveReadingPosition(articleId, fraction).catch(() => {}),
    SAVE_DELAY_MS,
  );
  useEffect(
    () => () => {
      savePosition.flush();
    },
    [savePosition],
  );

  return {
    onScroll: ({nativeEvent: {contentOffset, contentSize}}) =>
      contentSize.height > 0 &&
      savePosition(Math.max(0, contentOffset.y) / contentSize.height),
    onContentSizeChange: resumesReading
      ? (_, height) => setContentHeight(height)
      : undefined,
  };
}
