import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const random = createRandom(1);

/** Tries each prefix of `lookahead`, longest first, with `lastIndexOf`. */
function findMatch(
  text: string,
  position: number,
  lookahead: string,
  windowSize: number,
): {distance: number; length: number} {
  for (let length = lookahead.length; length > 0; length--) {
    const source = text.lastIndexOf(lookahead.slice(0, length), position - 1);
    const distance = position - source;
    if (source >= 0 && distance >= 1 && distance <= windowSize) {
      return {distance, length};
    }
  }
  return {distance: 0, length: 0};
}

function createCase(
  name: string,
  text: string,
  windowSize: number,
  maxLength: number,
): TestCase {
  const tokens: string[] = [];
  let position = 0;
  while (position < text.length) {
    const lookahead = text.slice(position, -1).slice(0, maxLength);
    const {distance, length} = findMatch(text, position, lookahead, windowSize);
    tokens.push(`(${distance},${length},${text[position + length]})`);
    position += length + 1;
  }
  return {
    name,
    input: formatLines([[windowSize, maxLength], text]),
    expected: formatLines([tokens, text]),
  };
}

export default defineCases({
  input:
    'W pierwszym wierszu dwie dodatnie liczby: rozmiar okna $W$ i największa długość dopasowania $M$. W drugim tekst ze znaków ASCII. Liczby $W$ i $M$ nie przekraczają $10^9$.',
  output:
    'Trójki złożone z odległości, długości i znaku, a pod nimi tekst, który odtworzył z nich dekoder.',
  cases: [
    createCase('worked example', 'TRALALALA_TRAWA', 12, 6),
    createCase('empty text', '', 4, 4),
    createCase('one character', 'a', 1, 1),
    createCase('overlapping copy up to the last character', 'aaaa', 8, 8),
    createCase('source at the window boundary', 'ABCDABXCDABXYZW', 4, 3),
    createCase('match length limit', 'A'.repeat(1000), 12, 6),
    createCase(
      'spaces and separators',
      `  ${random.string(80, ' ,(0')}0`,
      9,
      4,
    ),
    createCase('long random text', random.string(5000, 'aab'), 127, 15),
  ],
});
