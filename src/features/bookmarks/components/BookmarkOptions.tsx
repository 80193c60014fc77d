import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Bookmark} from '@core/user/records';
import {MessageDialog} from '@shared/components/MessageDialog';
import {PillButton} from '@shared/components/PillButton';
import {STRINGS} from '@shared/text/strings';
import {SPACING} from '@shared/theme/metrics';
import {describeBookmark} from '../bookmarkLanguage';
import type {BookmarkActions} from '../hooks/useBookmarkActions';

interface BookmarkOptionsProps {
  bookmark: Bookmark;
  above?: Bookmark;
  below?: Bookmark;
  actions: BookmarkActions;
  onClose: () => void;
}

/** The alternative to swiping and dragging. */
export function BookmarkOptions({
  bookmark,
  above,
  below,
  actions,
  onClose,
}: BookmarkOptionsProps): ReactElement {
  function swapWith(neighbor: Bookmark): void {
    actions.moveBookmark(bookmark, neighbor.position);
    onClose();
  }

  function deleteAndClose(): void {
    actions.deleteBookmark(bookmark);
    onClose();
  }

  return (
    <MessageDialog
      title={bookmark.title}
      message={describeBookmark(bookmark)}
      onDismiss={onClose}>
      <View style={styles.buttons}>
        {above && (
          <PillButton
            variant="tonal"
            icon="arrow-up"
            label={STRINGS.bookmarks.moveUp}
            onPress={() => swapWith(above)}
          />
        )}
        {below && (
          <PillButton
            variant="tonal"
            icon="arrow-down"
            label={STRINGS.bookmarks.moveDown}
            onPress={() => swapWith(below)}
          />
        )}
        <PillButton
          variant="danger"
          icon="trash-can"
          label={STRINGS.bookmarks.remove}
          onPress={deleteAndClose}
        />
        <PillButton
          variant="tonal"
          label={STRINGS.common.cancel}
          onPress={onClose}
        />
      </View>
    </MessageDialog>
  );
}

const styles = StyleSheet.create({
  buttons: {flex: 1, gap: SPACING.sm},
});
