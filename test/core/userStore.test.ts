import type {UserStore} from '@core/user/UserStore';
import {FIXTURE_LIBRARY} from '../support/libraryRecords';
import {STORE_FACTORIES} from '../support/storeFactories';
import {readUserData, seedUserData} from '../support/userData';

const TEN_MINUTES_MS = 600_000;

describe.each(STORE_FACTORIES)('$name UserStore', ({createStores}) => {
  let store: UserStore;
  let now: number;
  beforeEach(async () => {
    now = Date.parse('2027-01-09T12:00:00Z');
    store = (await createStores(FIXTURE_LIBRARY, () => now)).userStore;
  });

  describe('bookmarks', () => {
    const toggleArticle = (targetId: string) =>
      store.toggleBookmark({targetType: 'article', targetId});
    const listOrder = async () =>
      (await store.getBookmarks()).map(
        ({position, targetId}) => `${position}:${targetId}`,
      );

    beforeEach(async () => {
      for (const id of ['c', 'b', 'a']) {
        await toggleArticle(id);
      }
    });

    test('lists the newest first', async () => {
      expect(await listOrder()).toEqual(['0:a', '1:b', '2:c']);
    });

    test('identifies each by a version 4 UUID', async () => {
      expect((await store.getBookmarks())[0].id).toMatch(
        /^[0-9a-f]{8}-[0-9a-f]{4}-4[0-9a-f]{3}-[89ab][0-9a-f]{3}-[0-9a-f]{12}$/,
      );
    });

    test('removes a bookmark that is toggled again', async () => {
      await toggleArticle('b');
      expect(await listOrder()).toEqual(['0:a', '1:c']);
    });

    test('treats concurrent toggles as an addition and a removal', async () => {
      expect(
        await Promise.all([toggleArticle('d'), toggleArticle('d')]),
      ).toEqual([true, false]);
    });

    test.each([
      [0, 2, ['0:b', '1:c', '2:a']],
      [2, 1, ['0:a', '1:c', '2:b']],
    ])('moves from %i to %i', async (from, to, expected) => {
      await store.moveBookmark((await store.getBookmarks())[from].id, to);
      expect(await listOrder()).toEqual(expected);
    });

    test('restores a deleted bookmark unchanged', async () => {
      const original = await store.getBookmarks();
      await store.deleteBookmark(original[1].id);
      await store.restoreBookmark(original[1]);
      expect(await store.getBookmarks()).toEqual(original);
    });

    test('keeps positions consecutive on Undo after another delete', async () => {
      const [first, , last] = await store.getBookmarks();
      await store.deleteBookmark(last.id);
      await store.deleteBookmark(first.id);
      await store.restoreBookmark(last);
      expect(await listOrder()).toEqual(['0:b', '1:c']);
    });

    test('ignores Undo once the target is bookmarked again', async () => {
      const [, , last] = await store.getBookmarks();
      await store.deleteBookmark(last.id);
      await toggleArticle('c');
      await store.restoreBookmark(last);
      expect(await listOrder()).toEqual(['0:c', '1:a', '2:b']);
    });
  });

  describe('notes', () => {
    test('keeps one note for each article', async () => {
      await store.saveNote('dfs', 'pierwsza');
      await store.saveNote('dfs', ' druga\n');
      expect(await store.getNotes()).toMatchObject([
        {text: ' druga\n', title: 'Przeszukiwanie w głąb (DFS)'},
      ]);
    });

    test('deletes a note whose text is blank', async () => {
      await store.saveNote('dfs', 'tekst');
      await store.saveNote('dfs', ' \n\t');
      expect(await store.getNotes()).toEqual([]);
    });

    test('saves 5,000 code points', async () => {
      await store.saveNote('dfs', '😀'.repeat(5000));
      expect(await store.getNotes()).toMatchObject([{text: '😀'.repeat(5000)}]);
    });

    test('rejects 5,001 code points', async () => {
      await expect(store.saveNote('dfs', 'a'.repeat(5001))).rejects.toThrow(
        '5000',
      );
    });
  });

  describe('history', () => {
    test('updates the entry of a repeat visit after 10 minutes', async () => {
      await store.recordVisit('dfs');
      now += TEN_MINUTES_MS;
      await store.recordVisit('dfs');
      expect(await store.getHistory()).toMatchObject([
        {visitedAt: '2027-01-09T12:10:00.000Z'},
      ]);
    });

    test('adds an entry a millisecond later', async () => {
      await store.recordVisit('dfs');
      now += TEN_MINUTES_MS + 1;
      await store.recordVisit('dfs');
      expect(await store.getHistory()).toHaveLength(2);
    });

    test.each([
      [500, 'article-0'],
      [501, 'article-1'],
    ])(
      'after %i visits, the oldest of 500 is %s',
      async (visitCount, oldestId) => {
        for (let index = 0; index < visitCount; index++) {
          now += 1;
          await store.recordVisit(`article-${index}`);
        }
        const history = await store.getHistory();
        expect([history.length, history.at(-1)?.articleId]).toEqual([
          500,
          oldestId,
        ]);
      },
    );

    test('clearing removes only history and reading positions', async () => {
      await seedUserData(store);
      const original = await readUserData(store);
      await store.clearHistory();
      expect(await readUserData(store)).toEqual({
        ...original,
        history: [],
        readingPosition: 0,
      });
    });
  });

  describe('recent queries', () => {
    async function pushQueries(texts: string[]) {
      for (const text of texts) {
        await store.pushRecentQuery(text);
      }
      return (await store.getRecentQueries()).map(query => query.text);
    }

    test('moves a duplicate to the top, however it is spelled', async () => {
      expect(await pushQueries(['zolw', 'stos', ' Żółw '])).toEqual([
        'Żółw',
        'stos',
      ]);
    });

    test.each([
      ['abcdefghij', 'jihgfedcba'],
      ['abcdefghijk', 'kjihgfedcb'],
    ])('keeps the last 10 of %s', async (letters, expected) => {
      expect(await pushQueries([...letters])).toEqual([...expected]);
    });

    test.each([100, 101])('stores 100 of %i characters', async length => {
      expect(await pushQueries(['a'.repeat(length)])).toEqual([
        'a'.repeat(100),
      ]);
    });
  });

  test('merges concurrent changes to the settings', async () => {
    await Promise.all([
      store.updateSettings({theme: 'dark'}),
      store.updateSettings({fontStep: 0}),
    ]);
    expect(await store.getSettings()).toEqual({
      fontStep: 0,
      theme: 'dark',
      preferredLanguage: null,
      wrapsCode: false,
      dbVersion: 'v1',
    });
  });
});
