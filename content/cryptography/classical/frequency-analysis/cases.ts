import {createRandom, defineCases, formatLines, type TestCase} from '@cases';
import {ALPHABET, POLISH_FREQUENCIES} from './language';

const KEYS = [...Array(ALPHABET.length).keys()];
const SENTENCE = 'JUTRO RANO JEDZIEMY POCIAGIEM DO ZAKOPANEGO NA NARTY.';

const random = createRandom(1);

function shiftText(text: string, shift: number): string {
  return text.replace(
    /[A-Z]/g,
    letter => ALPHABET[(ALPHABET.indexOf(letter) + shift) % ALPHABET.length],
  );
}

function scoreText(text: string): number {
  return [...text]
    .filter(character => ALPHABET.includes(character))
    .map(letter => POLISH_FREQUENCIES[ALPHABET.indexOf(letter)])
    .reduce((sum, frequency) => sum + frequency, 0);
}

/** Decrypts with every key and scores each candidate, without a histogram. */
function solveByBruteForce(ciphertext: string): [number, string] {
  const candidates = KEYS.map(key =>
    shiftText(ciphertext.toUpperCase(), ALPHABET.length - key),
  );
  const scores = candidates.map(scoreText);
  const bestKey = scores.indexOf(Math.max(...scores));
  return [bestKey, candidates[bestKey]];
}

function createCase(name: string, ciphertexts: string[]): TestCase {
  return {
    name,
    input: formatLines([ciphertexts.length, ...ciphertexts]),
    expected: formatLines(ciphertexts.flatMap(solveByBruteForce)),
  };
}

const longText = ''.padEnd(100000, SENTENCE);

export default defineCases({
  input:
    'Liczba $q$, a pod nią $q$ wierszy z szyfrogramami Cezara, każdy do $100\\,000$ znaków ASCII. Małe litery liczą się jak wielkie, a pozostałe znaki nie wpływają na ocenę.',
  output:
    'Dla każdego szyfrogramu dwa wiersze: najlepiej oceniony klucz od 0 do 25 (przy remisie najmniejszy) oraz odszyfrowany nim tekst, zapisany wielkimi literami.',
  cases: [
    {
      name: 'worked example',
      input: formatLines([1, 'DPLJGVYLT JGLRHTF UH JPLIPL UHK QLGPVYLT']),
      expected: formatLines([7, 'WIECZOREM CZEKAMY NA CIEBIE NAD JEZIOREM']),
    },
    {
      name: 'recovers every key',
      input: formatLines([
        KEYS.length,
        ...KEYS.map(key => shiftText(SENTENCE, key)),
      ]),
      expected: formatLines(KEYS.flatMap(key => [key, SENTENCE])),
    },
    createCase('no letters', ['', '  12:30?!', '@[`{', '']),
    createCase('lower case and punctuation', [' Dpljgvylt, v 19:30, jglrhtf!']),
    createCase('ties go to the smallest key', [ALPHABET, 'AN', 'ZM']),
    createCase(
      'random short texts',
      random.array(100, () =>
        random.string(random.integer(1, 30), `${ALPHABET}az ,`),
      ),
    ),
    {
      name: 'maximum length',
      input: formatLines([1, shiftText(longText, 25)]),
      expected: formatLines([25, longText]),
    },
  ],
});
