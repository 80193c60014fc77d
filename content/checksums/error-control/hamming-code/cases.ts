import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const CHECK_POSITIONS = [1, 2, 4, 8, 16, 32, 64, 128, 256, 512];

type Query = [command: 'K' | 'D', bits: string];

const random = createRandom(1950);

/** Uses the textbook rule: from position p, take p bits, skip p bits, repeat. */
function hasEvenGroup(word: string, p: number): boolean {
  let group = '';
  for (let start = p - 1; start < word.length; start += 2 * p) {
    group += word.slice(start, start + p);
  }
  return group.replaceAll('0', '').length % 2 === 0;
}

/** Position 0 leaves `word` unchanged. */
function flipBit(word: string, position: number): string {
  if (position === 0) {
    return word;
  }
  const bit = word[position - 1] === '0' ? '1' : '0';
  return word.slice(0, position - 1) + bit + word.slice(position);
}

function encodeByGroups(data: string): string {
  let word = data;
  for (const p of CHECK_POSITIONS) {
    if (p <= word.length) {
      word = `${word.slice(0, p - 1)}0${word.slice(p - 1)}`;
    }
  }
  const oddGroups = CHECK_POSITIONS.filter(p => !hasEvenGroup(word, p));
  return oddGroups.reduce(flipBit, word);
}

function decodeByBruteForce(word: string): string {
  for (let position = 0; position <= word.length; position++) {
    const candidate = flipBit(word, position);
    if (CHECK_POSITIONS.every(p => hasEvenGroup(candidate, p))) {
      const data = [...candidate].filter(
        (_, index) => !CHECK_POSITIONS.includes(index + 1),
      );
      return `${data.join('')} ${position}`;
    }
  }
  return 'BRAK';
}

function answerQuery([command, bits]: Query): string {
  return command === 'K' ? encodeByGroups(bits) : decodeByBruteForce(bits);
}

function createCase(name: string, queries: Query[]): TestCase {
  return {
    name,
    input: formatLines([queries.length, ...queries]),
    expected: formatLines(queries.map(answerQuery)),
  };
}

function createTransmission(data: string, errorPositions: number[]): Query[] {
  return [
    ['K', data],
    ['D', errorPositions.reduce(flipBit, encodeByGroups(data))],
  ];
}

function queryAllWords(command: Query[0], length: number): Query[] {
  return Array.from({length: 2 ** length}, (_, value) => [
    command,
    value.toString(2).padStart(length, '0'),
  ]);
}

function createRandomTransmission(length: number): Query[] {
  const data = random.string(length, '01');
  return createTransmission(data, [random.integer(1, length + 2)]);
}

export default defineCases({
  input:
    'Liczba poleceń $q$, a potem $q$ wierszy: litera `K` i od 1 do 1000 bitów do zakodowania albo litera `D` i odebrane słowo (od 3 do 1010 bitów).',
  output:
    'Dla `K` słowo kodowe. Dla `D` dane po naprawie oraz syndrom, czyli pozycja odwróconego bitu lub 0. Jeśli syndrom wskazuje poza słowo, odpowiedzią jest `BRAK`.',
  cases: [
    createCase('worked example', createTransmission('1011', [6])),
    createCase('miscorrected double error', createTransmission('1011', [1, 2])),
    createCase('syndrome out of range', createTransmission('10011010', [5, 8])),
    createCase('all words of the (3, 1) code', [
      ...queryAllWords('K', 1),
      ...queryAllWords('D', 3),
    ]),
    createCase('all words of the (7, 4) code', [
      ...queryAllWords('K', 4),
      ...queryAllWords('D', 7),
    ]),
    createCase('all words of the shortened (9, 5) code', [
      ...queryAllWords('K', 5),
      ...queryAllWords('D', 9),
    ]),
    createCase(
      'every data length up to 130',
      Array.from({length: 130}, (_, i) => i + 1).flatMap(
        createRandomTransmission,
      ),
    ),
    createCase(
      'error in the last bit of the longest word',
      createTransmission(random.string(1000, '01'), [1010]),
    ),
  ],
});
