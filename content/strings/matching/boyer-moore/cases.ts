import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const random = createRandom(1);

function findPositionsNaively(text: string, pattern: string): number[] {
  return Array.from(text, (_, index) => index).filter(index =>
    text.startsWith(pattern, index),
  );
}

function createCase(
  name: string,
  text: string,
  pattern: string,
  positions = findPositionsNaively(text, pattern),
): TestCase {
  return {
    name,
    input: formatLines([text, pattern]),
    expected: formatLines([positions.length, positions]),
  };
}

/** Joins random suffixes of `pattern`, so that every matched length occurs. */
function createSuffixCase(name: string, pattern: string): TestCase {
  const suffixes = random.array(1500, () =>
    pattern.slice(random.integer(0, pattern.length - 1)),
  );
  return createCase(name, suffixes.join(''), pattern);
}

export default defineCases({
  input:
    'Tekst i niepusty wzorzec, każdy w osobnym wierszu. Dozwolone są znaki ASCII, w tym spacje.',
  output:
    'Najpierw liczba znalezionych położeń wzorca, a w kolejnym wierszu te położenia, liczone od $0$.',
  cases: [
    createCase('worked example', 'karta czy tarta', 'tarta'),
    createCase('empty text', '', 'a'),
    createCase('one character', 'a', 'a'),
    createCase('overlapping matches', 'aaaa', 'aa'),
    createCase('pattern longer than the text', 'arta', 'tarta'),
    createSuffixCase('nested borders', 'abaababaaba'),
    createSuffixCase('repeated suffix with spaces', ' ~A A ?A A '),
    createCase(
      'dense matches need the Galil rule',
      'a'.repeat(80000),
      'a'.repeat(30000),
      Array.from({length: 50001}, (_, index) => index),
    ),
  ],
});
