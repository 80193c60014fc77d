import type {UserStore} from '@core/user/UserStore';

export async function readUserData(store: UserStore) {
  const {fontStep, theme, preferredLanguage, wrapsCode} =
    await store.getSettings();
  return {
    bookmarks: await store.getBookmarks(),
    notes: await store.getNotes(),
    history: await store.getHistory(),
    recentQueries: await store.getRecentQueries(),
    completedIds: await store.getCompletedArticleIds(),
    readingPosition: await store.getReadingPosition('quicksort'),
    preferences: {fontStep, theme, preferredLanguage, wrapsCode},
  };
}

/** Puts a row in every user table. */
export async function seedUserData(store: UserStore) {
  await store.toggleBookmark({targetType: 'article', targetId: 'quicksort'});
  await store.toggleBookmark({
    targetType: 'implementation',
    targetId: 'bubble-sort/python',
  });
  await store.saveNote(
    'quicksort',
    'Zażółć 😀 \'; DROP TABLE "user_note"; --\nDrugi wiersz',
  );
  await store.recordVisit('quicksort');
  await store.saveReadingPosition('quicksort', 0.25);
  await store.pushRecentQuery('kopiec');
  await store.setArticleCompleted('dfs', true);
  await store.updateSettings({
    fontStep: 2,
    theme: 'dark',
    preferredLanguage: 'ruby',
    wrapsCode: true,
  });
}
