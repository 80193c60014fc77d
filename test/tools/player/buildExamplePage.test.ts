import {ADVANCE_TABLES} from '@tools/kit/core/advanceTables';
import {buildExamplePage} from '@tools/player/build/buildExamplePage';
import {listUsedCharacters} from '@tools/player/build/embedFonts';
import {VALID_FIXTURE_IDS, getFixtureArticle} from './getFixtureArticle';

test('a page starts with the attribute by which the app sets its theme', async () => {
  const {html} = await buildExamplePage(getFixtureArticle('maximum'));
  expect(html).toMatch(/^<!doctype html><html lang="pl" data-theme="light">/);
});

test('the title is escaped in the markup', async () => {
  const {html} = await buildExamplePage(getFixtureArticle('form'));
  expect(html).toContain('<title>Pola &lt;formularza> &amp; reszta</title>');
});

test('a page takes under 130 kB on average', async () => {
  const pages = await Promise.all(
    VALID_FIXTURE_IDS.map(id => buildExamplePage(getFixtureArticle(id))),
  );
  const totalSize = Buffer.byteLength(pages.map(({html}) => html).join(''));
  expect(totalSize / pages.length).toBeLessThan(130_000);
});

test('a font subset holds the symbols of the example, not all that the kit supports', () => {
  const characters = listUsedCharacters(
    `${JSON.stringify(ADVANCE_TABLES)};"π"`,
  );
  expect(characters.match(/\p{Script=Greek}/gu)).toEqual(['π']);
});
