import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const POLISH_LETTERS = [...'ąćęłńóśźż'];

const random = createRandom(1);

function reverseText(text: string): string {
  return [...text].reverse().join('');
}

function equalsItsReverse(text: string): boolean {
  const normalized = text.toLowerCase().replace(/[^a-z0-9ąćęłńóśźż]/g, '');
  return normalized === reverseText(normalized);
}

function createCase(name: string, texts: string[]): TestCase {
  return {
    name,
    input: formatLines([texts.length, ...texts]),
    expected: formatLines(
      texts.map(text => (equalsItsReverse(text) ? 'TAK' : 'NIE')),
    ),
  };
}

const longHalf = random.string(15000, 'abAłŁż ,7');

export default defineCases({
  input:
    'Liczba $q$, a pod nią $q$ wierszy tekstu w UTF-8, każdy do $100\\,000$ bajtów. Wiersz może zawierać litery alfabetu angielskiego i polskiego, cyfry, spacje oraz interpunkcję.',
  output:
    'Dla każdego wiersza `TAK`, jeżeli jego litery i cyfry tworzą palindrom, albo `NIE`. Wielkość liter nie ma znaczenia.',
  cases: [
    createCase('worked example', ['Kobyła ma mały bok']),
    createCase('mismatch in the innermost pair', ['kajmak']),
    createCase('short texts', ['', 'a', 'aaaa', 'ab', 'Anna', 'tatar', '']),
    createCase('digits and punctuation', [
      '  ?! ',
      '„Ikar – łapał raki…”',
      '22.02.2022',
      '10',
      '0',
    ]),
    createCase('Polish letters', [
      'KOBYŁA MA mały bok',
      'Kobyła ma maly bok',
      ...POLISH_LETTERS.flatMap(first =>
        POLISH_LETTERS.map(second => first + second.toUpperCase()),
      ),
    ]),
    createCase('random and long texts', [
      ...random.array(200, () => random.string(random.integer(1, 7), 'aĄą 1')),
      longHalf + reverseText(longHalf),
      `${longHalf}źż${reverseText(longHalf)}`,
    ]),
  ],
});
