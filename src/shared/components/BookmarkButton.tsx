import type {ReactElement} from 'react';
import type {BookmarkTarget} from '@core/user/records';
import {useBookmarks, useUserMutation} from '../data/queries';
import {STRINGS} from '../text/strings';
import {IconButton} from './IconButton';

export function BookmarkButton({
  targetType,
  targetId,
}: BookmarkTarget): ReactElement {
  const isBookmarked = useBookmarks()?.some(
    bookmark =>
      bookmark.targetType === targetType && bookmark.targetId === targetId,
  );
  const toggle = useUserMutation('bookmarks', store =>
    store.toggleBookmark({targetType, targetId}),
  );
  return (
    <IconButton
      name="bookmark"
      isOutlined={!isBookmarked}
      color={isBookmarked ? 'primary' : 'text'}
      label={isBookmarked ? STRINGS.bookmarks.remove : STRINGS.bookmarks.add}
      onPress={() => toggle.mutate()}
    />
  );
}
