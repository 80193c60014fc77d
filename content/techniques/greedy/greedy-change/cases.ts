import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const random = createRandom(1);

/** `coins` is the expected change, largest first, or null if the method fails. */
function createCase(
  name: string,
  denominations: number[],
  amount: number,
  coins: number[] | null,
): TestCase {
  const input = formatLines([[denominations.length, amount], denominations]);
  if (coins === null) {
    return {name, input, expected: 'BRAK\n'};
  }
  const groups = [...new Set(coins)].map(coin => [
    coin,
    coins.filter(other => other === coin).length,
  ]);
  return {name, input, expected: formatLines([coins.length, ...groups])};
}

/** With powers of `radix` as denominations, the counts are the amount's digits. */
function createRadixCase(radix: number, amount: number): TestCase {
  const digits = Array.from(amount.toString(radix), Number);
  const powers = digits.map((_, index) => radix ** (digits.length - 1 - index));
  const coins = powers.flatMap((power, index) =>
    new Array<number>(digits[index]).fill(power),
  );
  const name = `shuffled powers of ${radix}`;
  return createCase(name, random.shuffle(powers), amount, coins);
}

export default defineCases({
  input:
    'Liczba nominałów $n \\ge 1$ i kwota od $0$ do $10^9$, a po nich $n$ różnych nominałów od $1$ do $10^9$ w dowolnej kolejności. Wszystkie liczby są całkowite.',
  output:
    'Liczba wydanych monet, a pod nią użyte nominały od największego, każdy w osobnym wierszu z liczbą sztuk. Jeśli metoda zachłanna nie wyda całej kwoty, tylko słowo `BRAK`.',
  cases: [
    createCase(
      'worked example',
      [1, 2, 5, 10, 20, 50, 100, 200, 500],
      894,
      [500, 200, 100, 50, 20, 20, 2, 2],
    ),
    createCase('zero amount', [5, 2], 0, []),
    createCase('suboptimal greedy result', [5, 1, 7], 10, [7, 1, 1, 1]),
    createCase('greedy fails on a solvable amount', [2, 5], 6, null),
    createCase('amount equal to the only denomination', [20], 20, [20]),
    {
      name: 'a billion coins',
      input: formatLines([[1, 1e9], 1]),
      expected: formatLines([1e9, [1, 1e9]]),
    },
    createRadixCase(2, random.integer(1e8, 1e9)),
    createRadixCase(7, random.integer(1e8, 1e9)),
  ],
});
