import type {Bookmark} from '@core/user/records';
import {useToast} from '@shared/components/Toast';
import {useUserMutation} from '@shared/data/queries';
import {STRINGS} from '@shared/text/strings';

/** Each action resolves to whether it was saved; a failure has already shown its toast. */
export interface BookmarkActions {
  deleteBookmark: (bookmark: Bookmark) => Promise<boolean>;
  moveBookmark: (bookmark: Bookmark, position: number) => Promise<boolean>;
}

function isFulfilled(promise: Promise<unknown>): Promise<boolean> {
  return promise.then(
    () => true,
    () => false,
  );
}

export function useBookmarkActions(): BookmarkActions {
  const showToast = useToast();
  const restoration = useUserMutation(
    'bookmarks',
    (store, bookmark: Bookmark) => store.restoreBookmark(bookmark),
  );
  const deletion = useUserMutation(
    'bookmarks',
    (store, bookmark: Bookmark) => store.deleteBookmark(bookmark.id),
    {
      onSuccess: bookmark =>
        showToast({
          message: STRINGS.bookmarks.deleted,
          onUndo: () => restoration.mutate(bookmark),
        }),
    },
  );
  const move = useUserMutation(
    'bookmarks',
    (store, {id, position}: {id: string; position: number}) =>
      store.moveBookmark(id, position),
  );
  return {
    deleteBookmark: bookmark => isFulfilled(deletion.mutateAsync(bookmark)),
    moveBookmark: ({id}, position) =>
      isFulfilled(move.mutateAsync({id, position})),
  };
}
