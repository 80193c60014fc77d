import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const MILLISECONDS_PER_DAY = 86_400_000;

const random = createRandom(1);

/** Two dates, each as "day month year". */
type DatePair = [start: string, end: string];

/** Returns null for a date that `Date` normalizes to a different one. */
function parseTimestamp(text: string): number | null {
  const [day, month, year] = text.split(' ').map(Number);
  // Unlike Date.UTC, setUTCFullYear does not map years below 100 to 19xx.
  const date = new Date(0);
  date.setUTCFullYear(year, month - 1, day);
  const isValid =
    year >= 1 && date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return isValid ? date.getTime() : null;
}

function getExpectedLine(pair: DatePair): number | string {
  const [start, end] = pair.map(parseTimestamp);
  if (start === null || end === null) {
    return 'BRAK';
  }
  return (end - start) / MILLISECONDS_PER_DAY;
}

function createCase(name: string, pairs: DatePair[]): TestCase {
  return {
    name,
    input: formatLines([pairs.length, ...pairs]),
    expected: formatLines(pairs.map(getExpectedLine)),
  };
}

function createRandomDate(): string {
  return `${random.integer(1, 31)} ${random.integer(1, 12)} ${random.integer(1, 9999)}`;
}

export default defineCases({
  input:
    'Liczba zapytań $q$, a po niej $q$ par dat. Data to trzy liczby: dzień, miesiąc i rok od 1 do 9999.',
  output:
    'Dla każdej pary wiersz z liczbą dni od pierwszej daty do drugiej (ujemną, gdy druga jest wcześniejsza) albo `BRAK`, gdy którejś z dat nie ma w kalendarzu.',
  cases: [
    createCase('worked example', [
      ['20 11 2023', '5 3 2028'],
      ['29 2 2000', '1 3 2000'],
      ['29 2 1900', '1 3 1900'],
    ]),
    createCase('no queries', []),
    createCase('equal, adjacent and reversed dates', [
      ['29 2 2024', '29 2 2024'],
      ['31 12 2023', '1 1 2024'],
      ['1 1 2025', '31 12 2024'],
    ]),
    createCase(
      'February length',
      [4, 100, 400, 1900, 2000, 2023, 2024, 2100].map(year => [
        `1 2 ${year}`,
        `1 3 ${year}`,
      ]),
    ),
    createCase('invalid dates', [
      ['31 4 2024', '1 5 2024'],
      ['1 1 2023', '29 2 2023'],
      ['30 2 2024', '1 3 2024'],
      ['0 1 2024', '1 1 2024'],
      ['1 0 2024', '1 1 2024'],
      ['1 1 2024', '1 13 2024'],
      ['1 1 0', '1 1 1'],
    ]),
    createCase('leading zeros', [['08 09 2024', '09 08 2025']]),
    createCase('whole range', [
      ['1 1 1', '31 12 9999'],
      ['31 12 9999', '1 1 1'],
    ]),
    createCase(
      'random dates',
      random.array(2000, (): DatePair => [
        createRandomDate(),
        createRandomDate(),
      ]),
    ),
  ],
});
