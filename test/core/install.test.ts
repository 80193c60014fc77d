import fs from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import {NewerDatabaseError, StorageFullError} from '@core/install/errors';
import {SPARE_BYTES} from '@core/install/installGeneration';
import {USER_MIGRATIONS} from '@core/user/userSchema';
import {buildLibraryBundle} from '../support/buildLibraryBundle';
import {
  installWithUserData,
  NEW_BUNDLE,
  OLD_BUNDLE,
  readAfterLaunch,
} from '../support/installFixture';
import {FIXTURE_LIBRARY, removeArticle} from '../support/libraryRecords';
import {createNodeStorage} from '../support/nodeStorage';
import {createTemporaryDirectory} from '../support/temporaryDirectory';

const REQUIRED_BYTES = OLD_BUNDLE.bytes.length + SPARE_BYTES;

describe('first launch', () => {
  function launchWithStorage(overrides: object, bundle = OLD_BUNDLE) {
    const directory = createTemporaryDirectory();
    return readAfterLaunch(directory, OLD_BUNDLE, {
      storage: {...createNodeStorage(directory, bundle), ...overrides},
    });
  }

  test('reports rising progress from 0 to 1', async () => {
    const fractions: number[] = [];
    await readAfterLaunch(createTemporaryDirectory(), OLD_BUNDLE, {
      onProgress: fraction => fractions.push(fraction),
    });
    expect(new Set(fractions).size).toBeGreaterThan(2);
    expect(fractions).toEqual([0, ...fractions.slice(1, -1).toSorted(), 1]);
  });

  test('installs with exactly the required space', async () => {
    expect(
      (await launchWithStorage({getFreeBytes: async () => REQUIRED_BYTES}))
        .version,
    ).toBe('v1');
  });

  test('reports the required bytes with one byte less', async () => {
    await expect(
      launchWithStorage({getFreeBytes: async () => REQUIRED_BYTES - 1}),
    ).rejects.toMatchObject({requiredBytes: REQUIRED_BYTES});
  });

  test('reports a disk that fills up during the copy', async () => {
    const copyBundledDatabase = () =>
      Promise.reject(
        new Error('write failed: ENOSPC (No space left on device)'),
      );
    await expect(launchWithStorage({copyBundledDatabase})).rejects.toThrow(
      StorageFullError,
    );
  });

  test('rejects a truncated copy', async () => {
    await expect(
      launchWithStorage(
        {},
        {...OLD_BUNDLE, bytes: OLD_BUNDLE.bytes.subarray(0, -1)},
      ),
    ).rejects.toThrow(`expected ${OLD_BUNDLE.bytes.length}`);
  });

  test('rejects a copy of the right size whose end is zeroed', async () => {
    const bytes = Buffer.from(OLD_BUNDLE.bytes).fill(
      0,
      OLD_BUNDLE.bytes.length / 2,
    );
    await expect(
      launchWithStorage({}, {...OLD_BUNDLE, bytes}),
    ).rejects.toMatchObject({
      message: expect.stringMatching(/quick_check|malformed|vtable/),
    });
  });
});

describe('content update', () => {
  test('copies nothing when the version is unchanged', async () => {
    const onProgress = jest.fn();
    await readAfterLaunch((await installWithUserData()).directory, OLD_BUNDLE, {
      onProgress,
    });
    expect(onProgress).not.toHaveBeenCalled();
  });

  test('replaces the content and keeps the user data', async () => {
    const {directory, userData} = await installWithUserData();
    expect(await readAfterLaunch(directory, NEW_BUNDLE)).toEqual({
      notice: null,
      version: 'v2',
      userData,
    });
  });

  test('deletes the superseded file', async () => {
    const {directory} = await installWithUserData();
    await readAfterLaunch(directory, NEW_BUNDLE);
    expect(fs.readdirSync(directory)).toEqual(['algownik-2.db']);
  });

  test('opens the old library when the disk is full', async () => {
    const {directory, userData} = await installWithUserData();
    const storage = {
      ...createNodeStorage(directory, NEW_BUNDLE),
      getFreeBytes: async () => 0,
    };
    expect(await readAfterLaunch(directory, NEW_BUNDLE, {storage})).toEqual({
      notice: {kind: 'update-failed', error: expect.any(StorageFullError)},
      version: 'v1',
      userData,
    });
  });

  test('keeps user rows while their article is retitled and moved, removed, and restored', async () => {
    const {directory, userData} = await installWithUserData();
    const articles = FIXTURE_LIBRARY.articles.map(article =>
      article.id === 'quicksort'
        ? {...article, title: 'Nowy tytuł', categoryId: 'graphs/traversal'}
        : article,
    );
    const updateTo = async (library: typeof FIXTURE_LIBRARY) =>
      (await readAfterLaunch(directory, buildLibraryBundle(library))).userData;
    const createExpectation = (reference: object) => ({
      bookmarks: [{}, reference],
      notes: [reference],
      history: [reference],
    });

    expect(
      await updateTo({...FIXTURE_LIBRARY, version: 'v2', articles}),
    ).toMatchObject(
      createExpectation({title: 'Nowy tytuł', isAvailable: true}),
    );
    expect(
      await updateTo(removeArticle(FIXTURE_LIBRARY, 'quicksort')),
    ).toMatchObject(
      createExpectation({title: 'Nowy tytuł', isAvailable: false}),
    );
    expect(await updateTo(FIXTURE_LIBRARY)).toEqual(userData);
  });
});

describe('user schema versions', () => {
  const migrations = [
    ...USER_MIGRATIONS,
    ["UPDATE user_note SET text = text || '!'"],
  ];
  const bundles = [
    {name: 'the same content', bundle: OLD_BUNDLE},
    {name: 'new content', bundle: NEW_BUNDLE},
  ];

  test.each(bundles)(
    'applies a new migration once, with $name',
    async ({bundle}) => {
      const {directory, userData} = await installWithUserData();
      await readAfterLaunch(directory, bundle, {migrations});
      expect(
        (await readAfterLaunch(directory, bundle, {migrations})).userData
          .notes[0].text,
      ).toBe(`${userData.notes[0].text}!`);
    },
  );

  test('rolls back a migration that fails halfway', async () => {
    const {directory, userData} = await installWithUserData();
    await expect(
      readAfterLaunch(directory, OLD_BUNDLE, {
        migrations: [...migrations, ['INVALID SQL']],
      }),
    ).rejects.toMatchObject({code: 'SQLITE_ERROR'});
    expect((await readAfterLaunch(directory, OLD_BUNDLE)).userData).toEqual(
      userData,
    );
  });

  test("leaves a newer app's database untouched", async () => {
    const {directory} = await installWithUserData();
    await readAfterLaunch(directory, OLD_BUNDLE, {migrations});
    const file = path.join(directory, 'algownik-1.db');
    const original = fs.readFileSync(file);
    await expect(readAfterLaunch(directory, NEW_BUNDLE)).rejects.toThrow(
      NewerDatabaseError,
    );
    expect(fs.readFileSync(file).equals(original)).toBe(true);
  });

  test.each(bundles)(
    'opens the fixture of format 1, with $name',
    async ({bundle}) => {
      const directory = createTemporaryDirectory();
      const dump = fs.readFileSync(
        path.join(__dirname, '../fixtures/user-format-1.sql'),
        'utf8',
      );
      fs.writeFileSync(
        path.join(directory, 'algownik-1.db'),
        new Database(OLD_BUNDLE.bytes).exec(dump).serialize(),
      );
      expect((await readAfterLaunch(directory, bundle)).userData).toMatchObject(
        {
          bookmarks: [
            {targetId: 'bubble-sort/python', position: 0},
            {targetId: 'quicksort', position: 1},
          ],
          notes: [
            {
              articleId: 'quicksort',
              text: 'Zażółć 😀 \'; DROP TABLE "user_note"; --\nDrugi wiersz',
            },
          ],
          history: [
            {articleId: 'quicksort', visitedAt: '2027-01-09T12:00:00.000Z'},
          ],
          recentQueries: [{text: 'kopiec'}],
          completedIds: ['dfs'],
          readingPosition: 0.25,
          preferences: {
            fontStep: 2,
            theme: 'dark',
            preferredLanguage: 'ruby',
            wrapsCode: true,
          },
        },
      );
    },
  );
});
