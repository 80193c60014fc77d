import {defineCases, formatLines, type TestCase} from '@cases';

const MIN_YEAR = 1583;
const MAX_YEAR = 9999;

type EasterDate = [year: number, month: number, day: number];

function createCase(name: string, dates: EasterDate[]): TestCase {
  return {
    name,
    input: formatLines([dates.length, ...dates.map(([year]) => year)]),
    expected: formatLines(dates.map(([, month, day]) => [day, month])),
  };
}

/** Derives the full moon from the epact, then searches for Sunday with Date. */
function findEasterByEpact(year: number): EasterDate {
  const goldenNumber = (year % 19) + 1;
  const century = Math.floor(year / 100) + 1;
  const solarCorrection = Math.floor((3 * century) / 4) - 12;
  const lunarCorrection = Math.floor((8 * century + 5) / 25) - 5;
  const moonAge = 11 * goldenNumber + 20 + lunarCorrection - solarCorrection;
  let epact = ((moonAge % 30) + 30) % 30;
  if (epact === 24 || (epact === 25 && goldenNumber > 11)) {
    epact++;
  }
  const fullMoonDay = epact <= 23 ? 44 - epact : 74 - epact;
  const date = new Date(Date.UTC(year, 2, fullMoonDay + 1));
  while (date.getUTCDay() !== 0) {
    date.setUTCDate(date.getUTCDate() + 1);
  }
  return [year, date.getUTCMonth() + 1, date.getUTCDate()];
}

export default defineCases({
  input: 'Liczba lat $q$, a po niej $q$ lat z zakresu od 1583 do 9999.',
  output: 'Dla każdego roku wiersz z dniem i numerem miesiąca Wielkanocy.',
  cases: [
    createCase('worked example', [
      [2028, 4, 16],
      [2024, 3, 31],
    ]),
    createCase('no years', []),
    createCase('earliest and latest dates', [
      [1818, 3, 22],
      [2285, 3, 22],
      [1943, 4, 25],
      [2038, 4, 25],
    ]),
    createCase('full moon exceptions', [
      [1954, 4, 18],
      [1981, 4, 19],
      [2049, 4, 18],
      [2076, 4, 19],
    ]),
    createCase('month boundary', [
      [2013, 3, 31],
      [2018, 4, 1],
    ]),
    createCase(
      'every year in the range',
      Array.from({length: MAX_YEAR - MIN_YEAR + 1}, (_, index) =>
        findEasterByEpact(MIN_YEAR + index),
      ),
    ),
  ],
});
