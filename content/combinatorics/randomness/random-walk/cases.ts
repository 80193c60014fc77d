import {defineCases, formatLines, type TestCase} from '@cases';

const MODULUS = 2n ** 31n - 1n;

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Uses the generator's closed form, and sums each prefix of steps afresh. */
function computeExpectedLines(stepCount: number, seed: number): string[] {
  const angles = Array.from({length: stepCount}, (_, index) => {
    const state = (BigInt(seed) * 48271n ** BigInt(index + 1)) % MODULUS;
    return (2 * Math.PI * Number(state)) / Number(MODULUS);
  });
  const cosines = angles.map(Math.cos);
  const sines = angles.map(Math.sin);
  const positions = angles.map((_, index) => {
    const x = sumValues(cosines.slice(0, index + 1));
    const y = sumValues(sines.slice(0, index + 1));
    return `${x.toFixed(4)} ${y.toFixed(4)}`;
  });
  const distance = Math.hypot(sumValues(cosines), sumValues(sines));
  return [...positions, distance.toFixed(4)];
}

function createCase(
  name: string,
  {stepCount, seed}: {stepCount: number; seed: number},
  lines = computeExpectedLines(stepCount, seed),
): TestCase {
  return {
    name,
    input: formatLines([[stepCount, seed]]),
    expected: formatLines(lines),
  };
}

export default defineCases({
  input: 'Liczba kroków $n \\ge 0$ i ziarno od 1 do $2^{31} - 2$.',
  output:
    'Po jednym wierszu na krok, ze współrzędnymi $x$ i $y$ cząstki, a na końcu jej odległość od startu. Liczby mają cztery cyfry po kropce.',
  tolerance: 1e-4,
  cases: [
    createCase('worked example', {stepCount: 6, seed: 2027}, [
      '0.9593 0.2824',
      '0.3181 1.0498',
      '1.2519 0.6918',
      '0.9665 1.6502',
      '1.9246 1.9365',
      '0.9247 1.9291',
      '2.1393',
    ]),
    createCase('no steps', {stepCount: 0, seed: 5}, ['0.0000']),
    createCase('one step', {stepCount: 1, seed: 1}),
    createCase('negative coordinates', {stepCount: 6, seed: 12345}),
    createCase('largest seed', {stepCount: 100, seed: 2147483646}),
    createCase('long walk', {stepCount: 2500, seed: 2027}),
  ],
});
