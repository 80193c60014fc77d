import {FIXTURE_LIBRARY} from '../support/libraryRecords';
import {expect, test} from './support/appTest';

// In Europe/Warsaw, 28 March 2027 has 23 hours and 31 October 2027 has 25.
const DAY_CASES = [
  {
    name: 'before local midnight',
    visitedAt: '2027-01-09T00:05+01:00',
    now: '2027-01-09T23:59+01:00',
    label: 'Dzisiaj',
  },
  {
    name: 'after local midnight',
    visitedAt: '2027-01-09T23:55+01:00',
    now: '2027-01-10T00:00+01:00',
    label: 'Wczoraj',
  },
  {
    name: 'across a short day',
    visitedAt: '2027-03-27T23:50+01:00',
    now: '2027-03-29T00:10+02:00',
    label: '27 marca 2027',
  },
  {
    name: 'within a long day',
    visitedAt: '2027-10-31T00:10+02:00',
    now: '2027-10-31T23:50+01:00',
    label: 'Dzisiaj',
  },
];

for (const {name, visitedAt, now, label} of DAY_CASES) {
  test(`labels a visit "${label}" ${name}`, async ({app, page}) => {
    await app.useLibrary(FIXTURE_LIBRARY);
    await page.clock.setFixedTime(visitedAt);
    await app.launch('/article/dfs');
    await app.waitForVisit();
    await page.clock.setFixedTime(now);
    await app.launch('/history');
    await expect(
      app.getByTestId('history-list').getByRole('heading'),
    ).toHaveText([label]);
  });
}
