import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Query = [pesel: string, expected: string];

const DIGITS = '0123456789';
const MONTH_OFFSETS: Record<string, number> = {
  18: 80,
  19: 0,
  20: 20,
  21: 40,
  22: 60,
};
// The weights negated modulo 10 give the check digit without a subtraction.
const NEGATED_WEIGHTS = [9, 7, 3, 1, 9, 7, 3, 1, 9, 7];

const random = createRandom(1);

function createCase(name: string, queries: Query[]): TestCase {
  return {
    name,
    input: formatLines([queries.length, ...queries.map(([pesel]) => pesel)]),
    expected: formatLines(queries.map(([, expected]) => expected)),
  };
}

function encodePesel(isoDate: string, serial: string): string {
  const [year, month, day] = isoDate.split('-');
  const monthCode = Number(month) + MONTH_OFFSETS[year.slice(0, 2)];
  const payload =
    year.slice(2) + String(monthCode).padStart(2, '0') + day + serial;
  const sum = NEGATED_WEIGHTS.reduce(
    (total, weight, index) => total + weight * Number(payload[index]),
    0,
  );
  return `${payload}${sum % 10}`;
}

function createValidQuery(isoDate: string): Query {
  const serial = random.string(4, DIGITS);
  const sex = /[02468]$/.test(serial) ? 'K' : 'M';
  return [encodePesel(isoDate, serial), `${isoDate} ${sex}`];
}

function createInvalidQuery(pesel: string): Query {
  return [pesel, 'NIE'];
}

function createRandomDate(): string {
  const timestamp = Date.UTC(
    random.integer(1800, 2299),
    0,
    random.integer(1, 365),
  );
  return new Date(timestamp).toISOString().slice(0, 10);
}

function listSubstitutions(pesel: string): string[] {
  return [...pesel].flatMap((original, index) =>
    [...DIGITS.replace(original, '')].map(
      digit => pesel.slice(0, index) + digit + pesel.slice(index + 1),
    ),
  );
}

export default defineCases({
  input:
    'Liczba $q$, a po niej $q$ numerów w osobnych wierszach, każdy bez odstępów i o długości od 1 do 30 znaków.',
  output:
    'Dla poprawnego numeru data urodzenia w postaci `RRRR-MM-DD` oraz płeć, `K` albo `M`. Dla błędnego słowo `NIE`.',
  cases: [
    createCase('worked example', [['08311459267', '2008-11-14 K']]),
    createCase('leap day in 1900', [['00022912343', 'NIE']]),
    createCase(
      'calendar boundaries',
      [
        '1800-01-01',
        '1899-12-31',
        '1900-01-01',
        '1999-12-31',
        '2000-01-01',
        '2000-02-29',
        '2024-02-29',
        '2299-12-31',
      ].map(createValidQuery),
    ),
    createCase(
      'nonexistent dates with a matching check digit',
      [
        '1900-00-00',
        '1990-00-10',
        '1990-13-01',
        '1850-19-01',
        '2010-05-00',
        '2010-04-31',
        '2010-01-32',
        '2023-02-29',
        '2100-02-29',
      ].map(date => createInvalidQuery(encodePesel(date, '1234'))),
    ),
    createCase(
      'malformed numbers',
      [
        '0',
        '8311459267',
        '083114592670',
        'O8311459267',
        '+8311459267',
        'Ó8311459267',
        '1'.repeat(30),
      ].map(createInvalidQuery),
    ),
    createCase(
      'every single-digit substitution',
      listSubstitutions('08311459267').map(createInvalidQuery),
    ),
    createCase(
      'random birth dates',
      random.array(1000, createRandomDate).map(createValidQuery),
    ),
  ],
});
