import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const random = createRandom(1);

/** Averages the information of each position, without a table of counts. */
function computeMeanInformation(text: string): number {
  const characters = [...text];
  const totalInformation = characters.reduce((sum, character) => {
    const count = characters.filter(other => other === character).length;
    return sum + Math.log2(text.length) - Math.log2(count);
  }, 0);
  return totalInformation / text.length;
}

function createCase(
  name: string,
  text: string,
  expectedEntropy = computeMeanInformation(text),
): TestCase {
  return {
    name,
    input: formatLines([text]),
    expected: formatLines([
      expectedEntropy.toFixed(4),
      (expectedEntropy * text.length).toFixed(4),
    ]),
  };
}

export default defineCases({
  input: 'Jeden wiersz znaków ASCII, być może pusty. Spacja też jest znakiem.',
  output:
    'Entropia $H$ w bitach na znak, a w drugim wierszu iloczyn $nH$. Obie liczby mają po cztery cyfry po kropce.',
  tolerance: 1e-4,
  cases: [
    createCase('worked example', 'matematyka'),
    createCase('empty text', '', 0),
    createCase('one character', '0', 0),
    createCase('one repeated letter', 'aaaa', 0),
    createCase('uniform distribution', 'abcdefgh', 3),
    createCase('spaces and letter case are significant', ' aA ', 1.5),
    createCase('random text', random.string(300, 'aaaabbc 012,.~')),
    createCase(
      'long text with probabilities 1/2, 1/4, 1/8 and 1/8',
      random.shuffle([...'ssssccdb'.repeat(10_000)]).join(''),
      1.75,
    ),
  ],
});
