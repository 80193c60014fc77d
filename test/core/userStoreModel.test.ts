import {createRandom} from '@cases';
import type {Bookmark, BookmarkTarget} from '@core/user/records';
import type {UserStore} from '@core/user/UserStore';
import {FIXTURE_LIBRARY} from '../support/libraryRecords';
import {STORE_FACTORIES} from '../support/storeFactories';
import {readUserData} from '../support/userData';

type Operation = (
  store: UserStore,
  deletedBookmarks: Bookmark[],
) => Promise<unknown>;

const ARTICLE_IDS = [
  'bubble-sort',
  'quicksort',
  'dfs',
  'removed-1',
  'removed-2',
];
const TARGETS: BookmarkTarget[] = ARTICLE_IDS.flatMap(id => [
  {targetType: 'article', targetId: id},
  {targetType: 'implementation', targetId: `${id}/python`},
]);
const TEXTS = ['', '  ', 'żółw', 'ZOLW', "'); --", '😀', ...'abcdefghijkl'];
const CLOCK_STEPS_MS = [0, 1, 30_000, 600_000, -120_000];

const random = createRandom(2027);

function createOperation(): Operation {
  const articleId = random.pick(ARTICLE_IDS);
  const target = random.pick(TARGETS);
  const text = random.pick(TEXTS);
  const [index, position] = random.integers(2, 0, 5);
  const isRare = random.integer(0, 20) === 0;
  return random.pick<Operation>([
    store => store.toggleBookmark(target),
    store =>
      Promise.all([store.toggleBookmark(target), store.toggleBookmark(target)]),
    async (store, deletedBookmarks) => {
      const bookmark = (await store.getBookmarks())[index];
      if (bookmark) {
        deletedBookmarks.unshift(bookmark);
        await store.deleteBookmark(bookmark.id);
      }
    },
    async (store, deletedBookmarks) =>
      deletedBookmarks[index] && store.restoreBookmark(deletedBookmarks[index]),
    async store =>
      store.moveBookmark(
        (await store.getBookmarks())[index]?.id ?? 'unknown',
        position,
      ),
    store => store.saveNote(articleId, text),
    store => (isRare ? store.clearHistory() : store.recordVisit(articleId)),
    async store =>
      store.deleteHistoryEntry(
        (await store.getHistory())[index + position]?.id ?? 'unknown',
      ),
    store => store.saveReadingPosition(articleId, position / 8),
    store => store.setArticleCompleted(articleId, index % 2 === 0),
    store =>
      isRare ? store.clearRecentQueries() : store.pushRecentQuery(text),
    store =>
      store.updateSettings(
        index % 2 === 0
          ? {wrapsCode: position > 2}
          : {preferredLanguage: position > 2 ? 'java' : null},
      ),
  ]);
}

// Each store generates its own ids.
async function serializeWithoutIds(store: UserStore) {
  return JSON.parse(
    JSON.stringify(await readUserData(store), (key, value) =>
      key === 'id' ? undefined : value,
    ),
  );
}

test('the SQLite and in-memory stores agree after each of 10,000 operations', async () => {
  let now = Date.parse('2027-01-09T12:00:00Z');
  const [sqlite, inMemory] = await Promise.all(
    STORE_FACTORIES.map(async ({createStores}) => ({
      store: (await createStores(FIXTURE_LIBRARY, () => now)).userStore,
      deletedBookmarks: [],
    })),
  );
  for (let count = 0; count < 10_000; count++) {
    now += random.pick(CLOCK_STEPS_MS);
    const applyOperation = createOperation();
    await applyOperation(sqlite.store, sqlite.deletedBookmarks);
    await applyOperation(inMemory.store, inMemory.deletedBookmarks);
    expect(await serializeWithoutIds(sqlite.store)).toEqual(
      await serializeWithoutIds(inMemory.store),
    );
  }
}, 600_000);
