import {useRef, useState, type ReactElement} from 'react';
import {
  FlatList,
  useWindowDimensions,
  View,
  type ListRenderItemInfo,
} from 'react-native';
import type {Bookmark} from '@core/user/records';
import {AppText} from '@shared/components/AppText';
import {layoutStyles} from '@shared/components/layoutStyles';
import {StatusMessage} from '@shared/components/StatusMessage';
import {UnavailableSection} from '@shared/components/UnavailableSection';
import {STRINGS} from '@shared/text/strings';
import {SPACING} from '@shared/theme/metrics';
import {describeBookmark} from '../bookmarkLanguage';
import {useBookmarkActions} from '../hooks/useBookmarkActions';
import {useDragReorder} from '../hooks/useDragReorder';
import {BookmarkCard, CARD_TEXT_HEIGHT} from './BookmarkCard';
import {BookmarkOptions} from './BookmarkOptions';
import {DragContext, DraggableCell} from './DraggableCell';
import {RowGestures} from './RowGestures';

export function BookmarkList({
  bookmarks,
}: {
  bookmarks: Bookmark[];
}): ReactElement {
  const rows = bookmarks.filter(bookmark => bookmark.isAvailable);
  const rowHeight =
    CARD_TEXT_HEIGHT * useWindowDimensions().fontScale +
    SPACING.lg +
    SPACING.md;
  const listRef = useRef<FlatList<Bookmark>>(null);
  const drag = useDragReorder({listRef, rowHeight, rowCount: rows.length});
  const actions = useBookmarkActions();
  const [optionsId, setOptionsId] = useState<string | null>(null);
  const optionsIndex = rows.findIndex(row => row.id === optionsId);

  function renderRow({
    item,
    index,
  }: ListRenderItemInfo<Bookmark>): ReactElement {
    return (
      <View style={[layoutStyles.listItem, {height: rowHeight}]}>
        <RowGestures
          index={index}
          dragState={drag.state}
          onSwipeAway={() => actions.deleteBookmark(item)}
          onDragStart={() => drag.startDrag(index)}
          onDrop={dropIndex =>
            actions
              .moveBookmark(item, rows[dropIndex].position)
              .then(drag.endDrag)
          }>
          <BookmarkCard
            bookmark={item}
            onShowOptions={() => setOptionsId(item.id)}
          />
        </RowGestures>
      </View>
    );
  }

  const footer = (
    <>
      {rows.length > 0 && (
        <AppText
          variant="secondary"
          color="textSecondary"
          style={[layoutStyles.listItem, layoutStyles.centeredText]}>
          {STRINGS.bookmarks.hint}
        </AppText>
      )}
      <UnavailableSection
        items={bookmarks}
        describeItem={describeBookmark}
        onDelete={actions.deleteBookmark}
      />
    </>
  );

  // FlashList would recycle the dragged row as soon as its slot scrolled away.
  return (
    <DragContext value={drag.state}>
      <FlatList
        {...drag.listProps}
        ref={listRef}
        testID="bookmark-list"
        data={rows}
        keyExtractor={bookmark => bookmark.id}
        renderItem={renderRow}
        CellRendererComponent={DraggableCell}
        removeClippedSubviews={false}
        ListEmptyComponent={
          <StatusMessage
            icon="bookmark"
            title={STRINGS.bookmarks.emptyTitle}
            message={STRINGS.bookmarks.empty}
          />
        }
        ListFooterComponent={footer}
        contentContainerStyle={layoutStyles.list}
      />
      {optionsIndex >= 0 && (
        <BookmarkOptions
          bookmark={rows[optionsIndex]}
          above={rows[optionsIndex - 1]}
          below={rows[optionsIndex + 1]}
          actions={actions}
          onClose={() => setOptionsId(null)}
        />
      )}
    </DragContext>
  );
}
