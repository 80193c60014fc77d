import {createRandom, defineCases, formatLines, type TestCase} from '@cases';
import {RECIPES} from './recipes';

const random = createRandom(20);

function splitWords(line: string): string[] {
  return line.split(' ').filter(word => word !== '');
}

/** Scans every document for every query, without an index. */
function createCase(
  name: string,
  documents: string[],
  queries: string[],
): TestCase {
  const documentWords = documents.map(splitWords);
  const answers = queries.map(splitWords).map(words => {
    const ids = [...documents.keys()].filter(id =>
      words.every(word => documentWords[id].includes(word)),
    );
    return [ids.length, ...ids];
  });
  return {
    name,
    input: formatLines([
      documents.length,
      ...documents,
      queries.length,
      ...queries,
    ]),
    expected: formatLines(answers),
  };
}

function createRandomLines(lineCount: number, maxWordCount: number): string[] {
  const createWord = () => random.string(random.integer(1, 3), 'abcdef');
  return random.array(lineCount, () =>
    random.array(random.integer(1, maxWordCount), createWord).join(' '),
  );
}

export default defineCases({
  input:
    'Liczba $n$ i $n$ wierszy z dokumentami, a potem liczba $q$ i $q$ wierszy z zapytaniami. Słowa są oddzielone spacjami, a wiersz zajmuje najwyżej $10\\,000$ bajtów w UTF-8. Dokument może być pusty, zapytanie nie.',
  output:
    'Dla każdego zapytania wiersz z liczbą dokumentów zawierających wszystkie jego słowa i z ich numerami w kolejności rosnącej.',
  cases: [
    createCase('worked example', RECIPES, [
      'mąka ser',
      'jajka mąka ser',
      'cukier cebula',
    ]),
    createCase('no documents', [], ['ser']),
    createCase('empty document keeps its id', ['', 'a', '', 'a'], ['a']),
    createCase('repeated words', ['a b a', 'b b'], ['a', 'b b', 'a b a']),
    createCase('extra spaces', [' a  b ', 'b'], ['  b', 'b   a ']),
    createCase(
      'exact word comparison',
      ['sąd', 'sęd sad', 'Sąd sądy', '10', '010 constructor'],
      ['sąd', 'sad', 'są', '10', 'constructor', 'sąd toString'],
    ),
    createCase(
      'lines of 10,000 bytes',
      ['a'.repeat(10_000), `${'a'.repeat(9999)}b`],
      ['a'.repeat(10_000)],
    ),
    createCase(
      'random documents',
      createRandomLines(2000, 20),
      createRandomLines(200, 4),
    ),
  ],
});
