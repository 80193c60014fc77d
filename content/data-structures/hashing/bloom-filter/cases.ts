import {createRandom, defineCases, formatLines, type TestCase} from '@cases';
import {hashWord} from './algorithm';

type Command = [symbol: string, word: string];

const random = createRandom(1970);

function createCommands(symbol: string, words: string[]): Command[] {
  return words.map(word => [symbol, word]);
}

/** The reference keeps the indexes in a `Set`, with no bit array. */
function createCase(
  name: string,
  bitCount: number,
  hashCount: number,
  commands: Command[],
): TestCase {
  const setIndexes = new Set<number>();
  const answers: string[] = [];
  for (const [symbol, word] of commands) {
    const indexes = Array.from(
      {length: hashCount},
      (_, seed) => hashWord(word, seed) % bitCount,
    );
    if (symbol === '+') {
      indexes.forEach(index => setIndexes.add(index));
    } else {
      const isCovered = indexes.every(index => setIndexes.has(index));
      answers.push(isCovered ? 'TAK' : 'NIE');
    }
  }
  return {
    name,
    input: formatLines([[bitCount, hashCount, commands.length], ...commands]),
    expected: formatLines(answers),
  };
}

const polishWords = random.array(60, () => random.string(4, 'ąćęłńóśźż'));
const longWords = random.array(40, () => random.string(100));
const randomWords = random.array(2000, () => random.string(6));

export default defineCases({
  input:
    'Liczba bitów $m \\ge 1$, liczba funkcji $k \\ge 1$ i liczba poleceń $q$. Dalej $q$ wierszy `+ x` (dodaj) lub `? x` (sprawdź), gdzie $x$ to słowo bez spacji, zajmujące do 100 bajtów w UTF-8. Zakładamy, że $m \\le 10^6$ oraz $k \\le 100$.',
  output:
    'Dla każdego `?` wiersz `NIE`, gdy słowa na pewno nie dodano, albo `TAK`, gdy wszystkie jego bity są ustawione.',
  cases: [
    {
      name: 'worked example with a false positive',
      input: '16 3 5\n+ kotek\n+ misiek\n+ haslo\n? motyl\n? rower\n',
      expected: 'NIE\nTAK\n',
    },
    {name: 'no commands', input: '8 2 0\n', expected: ''},
    {
      name: 'a single bit',
      input: '1 1 3\n? a\n+ a\n? b\n',
      expected: 'NIE\nTAK\n',
    },
    {
      name: 'a repeated addition does not clear bits',
      input: '29 4 3\n+ sowa\n+ sowa\n? sowa\n',
      expected: 'TAK\n',
    },
    createCase('words are hashed as UTF-8', 37, 2, [
      ...createCommands('+', polishWords.slice(0, 15)),
      ...createCommands('?', polishWords),
    ]),
    createCase('words of 100 bytes', 33, 2, [
      ...createCommands('+', longWords.slice(0, 12)),
      ...createCommands('?', longWords),
    ]),
    createCase('1,000 words at a 1% error rate', 9586, 7, [
      ...createCommands('+', randomWords.slice(0, 1000)),
      ...createCommands('?', randomWords),
    ]),
  ],
});
