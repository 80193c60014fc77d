import {FlashList} from '@shopify/flash-list';
import {useMemo, type ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {splitCodeLines} from '@core/content/codeLines';
import type {Implementation} from '@core/content/records';
import {HorizontalScroll} from '@shared/components/HorizontalScroll';
import {useSettings} from '@shared/data/SettingsProvider';
import {SPACING} from '@shared/theme/metrics';
import {CodeLine, LINE_PADDING} from './CodeLine';

interface CodeListingProps {
  implementation: Implementation;
  markedLineNumber?: number;
}

const FONT_SIZES = [12, 13, 15];
/** The advance of the monospaced font in ems, with room for pixel rounding. */
const CHARACTER_WIDTH = 0.62;
const CHUNK_LINE_COUNT = 5;
/** How many lines stay visible above the marked one, at least. */
const CONTEXT_LINE_COUNT = 1;

export function CodeListing({
  implementation,
  markedLineNumber,
}: CodeListingProps): ReactElement {
  const {fontStep, wrapsCode} = useSettings();
  const {lines, runs, chunkStarts, columnCount} = useMemo(() => {
    const codeLines = splitCodeLines(implementation.code);
    return {
      lines: codeLines,
      runs: implementation.highlights.split('\n'),
      chunkStarts: Array.from(
        {length: Math.ceil(codeLines.length / CHUNK_LINE_COUNT)},
        (_, index) => index * CHUNK_LINE_COUNT,
      ),
      columnCount: codeLines.reduce(
        (max, line) => Math.max(max, line.length),
        0,
      ),
    };
  }, [implementation]);
  const fontSize = FONT_SIZES[fontStep];
  const characterWidth =
    fontSize * CHARACTER_WIDTH * useWindowDimensions().fontScale;
  const gutterWidth = (String(lines.length).length + 1) * characterWidth;
  const unwrappedWidth =
    gutterWidth + columnCount * characterWidth + 2 * LINE_PADDING;
  const firstVisibleLineIndex = Math.max(
    0,
    (markedLineNumber ?? 1) - 1 - CONTEXT_LINE_COUNT,
  );

  function renderChunk({item: start}: {item: number}): ReactElement {
    return (
      <View>
        {lines.slice(start, start + CHUNK_LINE_COUNT).map((text, offset) => {
          const index = start + offset;
          return (
            <CodeLine
              key={offset}
              lineNumber={index + 1}
              text={text}
              runs={runs[index] ?? ''}
              isMarked={index + 1 === markedLineNumber}
              fontSize={fontSize}
              gutterWidth={gutterWidth}
            />
          );
        })}
      </View>
    );
  }

  return (
    <HorizontalScroll
      style={styles.scroll}
      contentContainerStyle={
        wrapsCode ? styles.wrapped : {width: unwrappedWidth}
      }>
      <FlashList
        testID="code-listing"
        tabIndex={0}
        data={chunkStarts}
        renderItem={renderChunk}
        initialScrollIndex={
          Math.floor(firstVisibleLineIndex / CHUNK_LINE_COUNT) || undefined
        }
        contentContainerStyle={styles.lines}
      />
    </HorizontalScroll>
  );
}

const styles = StyleSheet.create({
  scroll: {flexGrow: 1, flexBasis: 0},
  wrapped: {width: '100%'},
  lines: {paddingVertical: SPACING.md},
});
