import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

function isPrimeByTrialDivision(value: number): boolean {
  for (let divisor = 2; divisor * divisor <= value; divisor++) {
    if (value % divisor === 0) {
      return false;
    }
  }
  return value >= 2;
}

function createCase(name: string, n: number): TestCase {
  const values = Array.from({length: n}, (_, index) => index + 1);
  const primes = values.filter(isPrimeByTrialDivision);
  return {
    name,
    input: formatLines([n]),
    expected: formatLines([primes.length, primes]),
  };
}

export default defineCases({
  input: 'Liczba całkowita $n$ od 0 do $10^6$.',
  output:
    'Pierwszy wiersz podaje, ile jest liczb pierwszych nie większych od $n$. Drugi zawiera te liczby w kolejności rosnącej.',
  cases: [
    createCase('worked example', 50),
    createCase('zero', 0),
    createCase('one', 1),
    createCase('smallest prime', 2),
    createCase('limit is the square of a prime', 49),
    createCase('limit is a prime', 97),
    createCase('random limit', createRandom(1).integer(1000, 5000)),
    createCase('primes whose squares exceed 2^31', 200000),
  ],
});
