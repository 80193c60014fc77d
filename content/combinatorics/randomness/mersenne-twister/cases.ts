import {defineCases, formatLines, type TestCase} from '@cases';

// The expected values come from NumPy's RandomState, which seeds MT19937 in the
// same way as std::mt19937.
function createCase(
  name: string,
  {seed, skipCount = 0}: {seed: number; skipCount?: number},
  values: number[],
): TestCase {
  return {
    name,
    input: formatLines([[values.length, skipCount, seed]]),
    expected: formatLines([values]),
  };
}

export default defineCases({
  input:
    'Trzy liczby: ile wyników wypisać, ile początkowych wyników pominąć oraz ziarno od 0 do $2^{32} - 1$.',
  output: 'Kolejne wyniki generatora MT19937 w jednym wierszu.',
  cases: [
    createCase(
      'worked example',
      {seed: 5489},
      [3499211612, 581869302, 3890346734],
    ),
    createCase(
      '10000th value, required by the C++ standard',
      {seed: 5489, skipCount: 9999},
      [4123659995],
    ),
    createCase('no values', {seed: 1}, []),
    createCase(
      'zero seed',
      {seed: 0},
      [2357136044, 2546248239, 3071714933, 3626093760],
    ),
    createCase(
      'largest seed',
      {seed: 2 ** 32 - 1},
      [419326371, 479346978, 3918654476, 2416749639],
    ),
    createCase(
      'across the second twist',
      {seed: 42, skipCount: 621},
      [3195638841, 336967606, 1077437785, 108880612, 791707097, 4134543476],
    ),
    createCase(
      'long run',
      {seed: 2027, skipCount: 100000},
      [3034249973, 591427891, 2967089737],
    ),
  ],
});
