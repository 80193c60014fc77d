import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const SUNDAY = 7;

const random = createRandom(1);

/** A `day` beyond the month's length overflows into the following months. */
function createDate(day: number, month: number, year: number): Date {
  // Date.UTC would map years 0–99 to 1900–1999.
  const date = new Date(0);
  date.setUTCFullYear(year, month - 1, day);
  return date;
}

function createCase(name: string, dates: Date[]): TestCase {
  const rows = dates.map(date => [
    date.getUTCDate(),
    date.getUTCMonth() + 1,
    date.getUTCFullYear(),
  ]);
  return {
    name,
    input: formatLines([dates.length, ...rows]),
    expected: formatLines(dates.map(date => date.getUTCDay() || SUNDAY)),
  };
}

export default defineCases({
  input:
    'Liczba dat $q$, a po niej $q$ poprawnych dat kalendarza gregoriańskiego: dzień, miesiąc i rok od 1 do 9999.',
  output:
    'Dla każdej daty wiersz z numerem dnia tygodnia: `1` to poniedziałek, a `7` to niedziela.',
  cases: [
    createCase('worked example', [
      createDate(11, 11, 1918),
      createDate(1, 1, 2000),
    ]),
    createCase('no dates', []),
    createCase('range limits', [
      createDate(1, 1, 1),
      createDate(1, 3, 1),
      createDate(31, 12, 9999),
    ]),
    createCase(
      'end of February in century years',
      [1600, 1700, 1900, 2000, 2100].flatMap(year =>
        [28, 29, 30].map(day => createDate(day, 2, year)),
      ),
    ),
    createCase(
      'every day of a common year and a leap year',
      Array.from({length: 731}, (_, index) => createDate(index + 1, 1, 2023)),
    ),
    createCase(
      'random dates',
      random.array(2000, () =>
        createDate(random.integer(1, 365), 1, random.integer(1, 9999)),
      ),
    ),
  ],
});
