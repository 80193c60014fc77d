import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const random = createRandom(4);

/** Tries every quantity of each coin from `index` on. Infinity if none works. */
function countFewestCoins(coins: number[], amount: number, index = 0): number {
  if (index === coins.length) {
    return amount === 0 ? 0 : Infinity;
  }
  let fewest = Infinity;
  for (let quantity = 0; quantity * coins[index] <= amount; quantity++) {
    const remaining = amount - quantity * coins[index];
    const remainderCount = countFewestCoins(coins, remaining, index + 1);
    fewest = Math.min(fewest, quantity + remainderCount);
  }
  return fewest;
}

function createCase(name: string, amount: number, coins: number[]): TestCase {
  const input = formatLines([[coins.length, amount], coins]);
  const expectedCount = countFewestCoins(coins, amount);
  if (expectedCount === Infinity) {
    return {name, input, expected: '-1\n'};
  }
  return {
    name,
    input,
    check({output}) {
      const [countLine, changeLine] = output.split('\n');
      if (countLine !== String(expectedCount)) {
        return `expected count ${expectedCount}, actual ${countLine}`;
      }
      const change = changeLine?.split(' ').map(Number) ?? [];
      if (
        change.length !== expectedCount ||
        change.some(coin => !coins.includes(coin))
      ) {
        return `expected ${expectedCount} coins of the given denominations`;
      }
      const total = change.reduce((sum, coin) => sum + coin, 0);
      return total === amount
        ? null
        : `expected sum ${amount}, actual ${total}`;
    },
  };
}

export default defineCases({
  input:
    'Liczba nominałów $n \\ge 0$ i kwota $K$ od $0$ do $10^6$, a potem $n$ nominałów: liczb całkowitych od $1$ do $10^9$.',
  output:
    'Najmniejsza liczba monet, a w drugim wierszu ich nominały. Jeżeli kwoty nie da się wydać, tylko `-1`.',
  cases: [
    {...createCase('worked example', 11, [2, 5, 10]), expected: '4\n2 2 2 5\n'},
    createCase('zero amount', 0, [3]),
    createCase('no denominations', 5, []),
    createCase('odd amount from even coins', 101, [4, 6, 1e9]),
    createCase('greedy choice is not optimal', 8, [5, 1, 4, 4]),
    createCase('coin count equals the amount', 7, [1, 8]),
    createCase('Polish denominations', 88, [50, 20, 10, 5, 2, 1]),
    createCase('amount 30,000', 30_000, random.integers(9, 1000, 6000)),
  ],
});
