import fc from 'fast-check';
import {getStemPrefix, stemWord} from '@core/search/stemWord';
import {splitWords} from '@core/search/tokenize';

const countStems = (text: string) =>
  new Set(splitWords(text).map(stemWord)).size;

test.each([
  'kopiec kopca kopcu kopcem kopce kopców',
  'graf grafu grafie grafami',
  'stos stosu stosie',
  'lista listy liście list',
  'węzeł węzła węźle węzłach',
  'kolejka kolejce kolejek',
  'ścieżka ścieżce ścieżek',
  'droga drodze dróg',
  'macierz macierzy macierze',
  'metoda metodzie metod',
  'szyfr szyfrze szyfrowanie',
  'problem problemu problemie',
  'binarny binarne binarnego binarnej binarnych',
  'sortowanie sortowania sortować sortuje',
  'sprawdzanie sprawdzić',
  'wstawianie wstawienie wstawić',
  'Dijkstra Dijkstry',
  "Hoare Hoare'a Hoare’a",
])('gives one stem to %s', forms => {
  expect(countStems(forms)).toBe(1);
});

test.each([
  'stos stop',
  'graf gra',
  'prim priorytet',
  'most moc',
  'połowienia pól',
  'sha256 sha2',
])('keeps apart %s', words => {
  expect(countStems(words)).toBe(2);
});

test("every word starts with its stem's prefix", () => {
  const property = fc.property(
    fc.stringMatching(/^[acdeijnorwyz]{1,9}$/),
    word => word.startsWith(getStemPrefix(stemWord(word))),
  );
  expect(
    fc.check(property, {seed: 1, numRuns: 20_000}).counterexample,
  ).toBeNull();
});
