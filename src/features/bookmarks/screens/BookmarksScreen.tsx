import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {NoteList} from '@features/notes/components/NoteList';
import {
  SegmentedControl,
  createChoices,
} from '@shared/components/SegmentedControl';
import {layoutStyles} from '@shared/components/layoutStyles';
import {ScreenFrame} from '@shared/components/ScreenFrame';
import {useBookmarks} from '@shared/data/queries';
import {STRINGS} from '@shared/text/strings';
import {SPACING} from '@shared/theme/metrics';
import {BookmarkList} from '../components/BookmarkList';

const VIEW_CHOICES = createChoices(STRINGS.bookmarks.views);

export function BookmarksScreen(): ReactElement {
  const [view, setView] = useState(VIEW_CHOICES[0].value);
  const bookmarks = useBookmarks();
  return (
    <ScreenFrame kind="tab" title={STRINGS.tabs.Bookmarks}>
      <View style={[layoutStyles.listItem, styles.views]}>
        <SegmentedControl
          choices={VIEW_CHOICES}
          value={view}
          onChange={setView}
        />
      </View>
      {view === 'notes' ? (
        <NoteList />
      ) : (
        bookmarks && <BookmarkList bookmarks={bookmarks} />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  views: {paddingTop: SPACING.md, paddingBottom: SPACING.xs},
});
