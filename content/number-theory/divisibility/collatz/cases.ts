import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

function computeSequence(start: number): number[] {
  const terms = [start];
  let term = start;
  while (term !== 1) {
    term = term % 2 === 0 ? term / 2 : 3 * term + 1;
    terms.push(term);
  }
  return terms;
}

function findLongestStartByBruteForce(n: number): number {
  const lengths = Array.from(
    {length: n},
    (_, index) => computeSequence(index + 1).length,
  );
  return lengths.indexOf(Math.max(...lengths)) + 1;
}

function createCase(
  name: string,
  n: number,
  longestStart = findLongestStartByBruteForce(n),
): TestCase {
  const terms = computeSequence(n);
  return {
    name,
    input: formatLines([n]),
    expected: formatLines([
      terms,
      terms.length - 1,
      [longestStart, computeSequence(longestStart).length - 1],
    ]),
  };
}

export default defineCases({
  input: 'Liczba całkowita $n$ od 1 do $10^6$.',
  output:
    'W pierwszym wierszu ciąg od $n$ do jedynki, w drugim liczba jego kroków. W trzecim początek z zakresu od 1 do $n$ dający najwięcej kroków (przy remisie najmniejszy) oraz ich liczba.',
  cases: [
    createCase('worked example', 12),
    createCase('zero steps', 1),
    createCase('tie between 18 and 19', 19),
    createCase('longest sequence starts at n', 27),
    createCase('power of two', 1024),
    createCase('random start', createRandom(1).integer(2000, 5000)),
    // Consecutive step count records (OEIS A006877) are 106239 and 142587.
    createCase('terms above 2^31', 113383, 106239),
  ],
});
