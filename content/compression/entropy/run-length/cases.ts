import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const random = createRandom(1);

/** Finds runs of at most 255 characters with a regular expression. */
function createCase(name: string, text: string): TestCase {
  const runs = text.match(/(.)\1{0,254}/g) ?? [];
  return {
    name,
    input: formatLines([text]),
    expected: formatLines([runs.map(run => `(${run.length},${run[0]})`), text]),
  };
}

export default defineCases({
  input:
    'Jeden wiersz znaków ASCII. Może być pusty, może zawierać spacje i cyfry.',
  output:
    'Pary złożone z długości serii (najwyżej $255$) i jej znaku. W drugim wierszu napis odtworzony z tych par.',
  cases: [
    createCase('worked example', 'BBBBBCCCBCCCCBBB'),
    createCase('empty text', ''),
    createCase('one character', 'a'),
    createCase('one run', 'aaaa'),
    createCase('no repeats', 'abABabAB'),
    createCase('digits, spaces and separators', '  1112,,((  ))000'),
    createCase(
      'runs around the length limit',
      [254, 255, 256, 510, 600]
        .map((length, index) => 'abcde'[index].repeat(length))
        .join(''),
    ),
    createCase(
      'many random runs',
      Array.from(random.string(5000, 'BC0'), symbol =>
        symbol.repeat(random.integer(1, 30)),
      ).join(''),
    ),
  ],
});
