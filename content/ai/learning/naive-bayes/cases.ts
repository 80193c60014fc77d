import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Text = string[];

const FIXED_POINT_SCALE = 10n ** 12n;

const random = createRandom(1763);

/** Exact products over a common denominator, without logarithms. */
function computeExactScores(textsByClass: Text[][], query: Text): bigint[] {
  const vocabulary = new Set(textsByClass.flat(2));
  const knownWords = query.filter(word => vocabulary.has(word));
  const fractions = textsByClass.map(texts => {
    // One extra copy of the vocabulary is Laplace smoothing.
    const occurrences = [...texts.flat(), ...vocabulary];
    const numerator = knownWords
      .map(word => occurrences.filter(other => other === word).length)
      .reduce(
        (product, count) => product * BigInt(count),
        BigInt(texts.length),
      );
    const denominator = BigInt(occurrences.length) ** BigInt(knownWords.length);
    return {numerator, denominator};
  });
  const commonDenominator = fractions.reduce(
    (product, {denominator}) => product * denominator,
    1n,
  );
  return fractions.map(
    ({numerator, denominator}) => (numerator * commonDenominator) / denominator,
  );
}

function formatAnswer(scores: bigint[]): string {
  const total = scores.reduce((sum, score) => sum + score);
  const label = scores.findIndex(score =>
    scores.every(other => other <= score),
  );
  const probabilities = scores.map(
    score =>
      Number((score * FIXED_POINT_SCALE) / total) / Number(FIXED_POINT_SCALE),
  );
  return [label, ...probabilities.map(value => value.toFixed(4))].join(' ');
}

function createCase(
  name: string,
  textsByClass: Text[][],
  queries: Text[],
): TestCase {
  const rows = textsByClass.flatMap((texts, label) =>
    texts.map(text => [label, text.length, ...text]),
  );
  return {
    name,
    input: formatLines([
      [rows.length, textsByClass.length, queries.length],
      ...rows,
      ...queries.map(query => [query.length, ...query]),
    ]),
    expected: formatLines(
      queries.map(query =>
        formatAnswer(computeExactScores(textsByClass, query)),
      ),
    ),
  };
}

function splitTexts(...sentences: string[]): Text[] {
  return sentences.map(sentence => sentence.split(' '));
}

function createRandomTexts(count: number): Text[] {
  return random.array(count, () =>
    random.array(random.integer(1, 20), () => random.string(3, 'abcdefgh')),
  );
}

const LONGEST_WORD = 'z'.repeat(30);

export default defineCases({
  input:
    'Liczby $n$, $c$ i $q$. Potem $n$ przykładów: numer klasy od 0 do $c - 1$ i tekst, a na końcu $q$ tekstów do oceny. Tekst to liczba słów i same słowa, każde najwyżej z 30 liter od `a` do `z`. Każda klasa musi mieć przykład. W przykładowych danych klasa 1 oznacza spam.',
  output:
    'Dla każdego ocenianego tekstu wiersz z numerem wybranej klasy i prawdopodobieństwami wszystkich klas, z czterema cyframi po kropce. Przy remisie program może wybrać dowolną z najlepszych klas.',
  tolerance: 1e-4,
  cases: [
    createCase(
      'worked example',
      [
        splitTexts(
          'jutro kolokwium',
          'masz notatki',
          'odbierz jutro notatki',
          'masz link',
        ),
        splitTexts('masz bon kliknij link', 'kliknij odbierz bon'),
      ],
      splitTexts('kliknij odbierz bon jutro', 'masz nowe notatki'),
    ),
    createCase('one class', [[['kot']]], [['kot'], ['pies']]),
    createCase(
      'empty texts leave only the priors',
      [[[]], [[], []]],
      [[], ['kot']],
    ),
    createCase(
      'word of the maximum length',
      [[['a']], [[LONGEST_WORD]]],
      [[LONGEST_WORD]],
    ),
    createCase(
      'repeated words count each time',
      [splitTexts('tak tak tak nie'), splitTexts('tak nie nie')],
      splitTexts('tak nie', 'tak tak tak nie'),
    ),
    {
      ...createCase(
        'either class may win a tie',
        [splitTexts('a a b'), splitTexts('a b b')],
        splitTexts('a a b b'),
      ),
      check: ({output}) =>
        /^[01] 0\.5000 0\.5000$/.test(output)
          ? null
          : 'Expected label 0 or 1, and two probabilities of 0.5000.',
    },
    createCase(
      'long query that underflows a plain product',
      [splitTexts('a a b'), splitTexts('a b b')],
      [Array.from({length: 2001}, (_, index) => (index % 2 === 0 ? 'b' : 'a'))],
    ),
    createCase(
      'four classes of random texts',
      [60, 90, 75, 80].map(createRandomTexts),
      createRandomTexts(40),
    ),
  ],
});
