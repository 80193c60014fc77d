import fs from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import {
  installWithUserData,
  OLD_BUNDLE,
  readAfterLaunch,
} from '../support/installFixture';
import {launchStores} from '../support/nodeStorage';

const FILE_NAME = 'algownik-1.db';

/** Overwrites one leaf page of `table`, and returns how many rows it held. */
function damageLeafPage(
  directory: string,
  table: string,
  pageIndex = 0,
): number {
  const file = path.join(directory, FILE_NAME);
  const bytes = fs.readFileSync(file);
  const page = new Database(bytes)
    .prepare<[string], {pgoffset: number; pgsize: number; ncell: number}>(
      "SELECT pgoffset, pgsize, ncell FROM dbstat WHERE name = ? AND pagetype = 'leaf'",
    )
    .all(table)[pageIndex];
  fs.writeFileSync(
    file,
    bytes.fill(0xff, page.pgoffset, page.pgoffset + page.pgsize),
  );
  return page.ncell;
}

test('carries over the other tables when one user table is damaged', async () => {
  const {directory, userData} = await installWithUserData();
  damageLeafPage(directory, 'user_history');
  expect(await readAfterLaunch(directory, OLD_BUNDLE)).toEqual({
    notice: {kind: 'recovered'},
    version: 'v1',
    userData: {...userData, history: []},
  });
});

test('carries over the rows before and after a damaged page', async () => {
  const {directory} = await installWithUserData();
  const {database, userStore} = await launchStores(directory, OLD_BUNDLE);
  for (let index = 1; index < 40; index++) {
    await userStore.saveNote(`article-${index}`, 'x'.repeat(3900));
  }
  await database.close();
  const lostCount = damageLeafPage(directory, 'user_note', 3);
  expect(
    (await readAfterLaunch(directory, OLD_BUNDLE)).userData.notes,
  ).toHaveLength(40 - lostCount);
});

test.each(['', 'not a database '.repeat(100)])(
  'sets an unreadable file aside unchanged (%#)',
  async contents => {
    const {directory} = await installWithUserData();
    fs.writeFileSync(path.join(directory, FILE_NAME), contents);
    await readAfterLaunch(directory, OLD_BUNDLE);
    expect(
      fs.readFileSync(path.join(directory, `${FILE_NAME}.damaged`), 'utf8'),
    ).toBe(contents);
  },
);

test.each(['search_article', 'article_search_config', 'article_search_data'])(
  'reinstalls at the launch after a query meets damage in %s',
  async table => {
    const {directory, userData} = await installWithUserData();
    damageLeafPage(directory, table);
    const {database, contentStore} = await launchStores(directory, OLD_BUNDLE);
    await expect(
      contentStore.search('quicksort', 'articles', null),
    ).rejects.toMatchObject({code: expect.stringContaining('SQLITE_CORRUPT')});
    await database.close();
    expect(await readAfterLaunch(directory, OLD_BUNDLE)).toEqual({
      notice: {kind: 'recovered'},
      version: 'v1',
      userData,
    });
  },
);
