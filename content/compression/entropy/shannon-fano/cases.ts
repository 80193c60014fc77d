import {createRandom, defineCases, formatLines, type TestCase} from '@cases';
import {SAMPLE, countSymbols, getCodeword, listSplits} from './algorithm';

type CodeTable = [symbol: string, codeword: string][];

const random = createRandom(1);

const VISIBLE_ASCII = Array.from({length: 94}, (_, index) =>
  String.fromCharCode(33 + index),
).join('');

/** Unlike the programs, `listSplits` evaluates every split position. */
function buildCodeTable(text: string): CodeTable {
  const counts = countSymbols(text);
  const splits = listSplits(counts);
  return counts.map(({symbol}, index) => [symbol, getCodeword(index, splits)]);
}

function createCase(
  name: string,
  text: string,
  expectedTable = buildCodeTable(text),
): TestCase {
  const codes = new Map(expectedTable);
  const bits = Array.from(text, symbol => codes.get(symbol)).join('');
  return {
    name,
    input: formatLines([text]),
    expected: formatLines([codes.size, ...expectedTable, bits, text]),
  };
}

export default defineCases({
  input:
    'Wiersz złożony z drukowalnych znaków ASCII, o długości od 0 do $100\\,000$.',
  output:
    'Rozmiar alfabetu $k$, a pod nim $k$ par „znak, słowo kodowe”, od znaku najczęstszego. Dwa ostatnie wiersze to zakodowany tekst i wynik jego dekodowania.',
  cases: [
    createCase('worked example', SAMPLE, [
      ['A', '00'],
      ['B', '01'],
      ['C', '10'],
      ['D', '110'],
      ['E', '111'],
    ]),
    createCase('empty text', '', []),
    createCase('one character', 'a', [['a', '0']]),
    createCase('one distinct symbol', 'aaaa', [['a', '0']]),
    createCase('a tie selects the earlier split', 'cba', [
      ['a', '0'],
      ['b', '10'],
      ['c', '11'],
    ]),
    createCase('a tie affects the encoded length', 'gramatyka'),
    createCase('digits and spaces', ' 10 + 10 = 20'),
    createCase(
      'long random text',
      random.string(20_000, VISIBLE_ASCII + 'aaaeeio '.repeat(20)),
    ),
  ],
});
