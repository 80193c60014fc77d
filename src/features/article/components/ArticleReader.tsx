import type {Element} from 'domhandler';
import {memo, useMemo, useRef, type ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import type {ArticleDetails} from '@core/content/ContentStore';
import {layoutStyles} from '@shared/components/layoutStyles';
import {SPACING} from '@shared/theme/metrics';
import {parseBody} from '../bodyNodes';
import {ArticleContext} from '../hooks/useArticleContext';
import {useIsAfterFirstFrame} from '../hooks/useIsAfterFirstFrame';
import {useReadingPosition} from '../hooks/useReadingPosition';
import {useRecordVisit} from '../hooks/useRecordVisit';
import {ArticleFooter} from './ArticleFooter';
import {ArticleHeader} from './ArticleHeader';
import {BodyBlock} from './BodyBlock';
import {TableOfContents} from './TableOfContents';

interface ArticleReaderProps {
  article: ArticleDetails;
  resumesReading: boolean;
}

/** Enough to fill a phone's screen below the header. */
const FIRST_FRAME_BLOCK_COUNT = 3;

function isSectionHeading(block: Element): boolean {
  return block.name === 'h2';
}

export const ArticleReader = memo(function ArticleReaderView({
  article,
  resumesReading,
}: ArticleReaderProps): ReactElement {
  const blocks = useMemo(() => parseBody(article.bodyHtml), [article.bodyHtml]);
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const headingViews = useRef(new Map<Element, View | null>());
  const positionHandlers = useReadingPosition(
    article.id,
    resumesReading,
    scrollRef,
  );
  // A saved position is a fraction of the whole height, so resuming draws everything.
  const showsEverything = useIsAfterFirstFrame() || resumesReading;
  const drawnBlocks = showsEverything
    ? blocks
    : blocks.slice(0, FIRST_FRAME_BLOCK_COUNT);
  useRecordVisit(article.id);

  function scrollToHeading(heading: Element): void {
    if (contentRef.current) {
      headingViews.current
        .get(heading)
        ?.measureLayout(contentRef.current, (_, y) =>
          scrollRef.current?.scrollTo({y}),
        );
    }
  }

  function renderBlock(block: Element, index: number): ReactElement {
    if (!isSectionHeading(block)) {
      return <BodyBlock key={index} element={block} />;
    }
    const registerHeading = (view: View | null): void => {
      headingViews.current.set(block, view);
    };
    return (
      <View key={index} ref={registerHeading} collapsable={false}>
        <BodyBlock element={block} />
      </View>
    );
  }

  return (
    <ArticleContext value={article}>
      <ScrollView
        ref={scrollRef}
        testID="article-scroll"
        scrollEventThrottle={100}
        {...positionHandlers}>
        <View
          ref={contentRef}
          collapsable={false}
          style={[layoutStyles.page, styles.content]}>
          <ArticleHeader>
            <TableOfContents
              headings={drawnBlocks.filter(isSectionHeading)}
              onSelect={scrollToHeading}
            />
          </ArticleHeader>
          {drawnBlocks.map(renderBlock)}
          {showsEverything && <ArticleFooter />}
        </View>
      </ScrollView>
    </ArticleContext>
  );
});

const styles = StyleSheet.create({
  content: {paddingTop: 0, gap: SPACING.lg},
});
