export const POLISH_DENOMINATIONS = [500, 200, 100, 50, 20, 10, 5, 2, 1];

/** One iteration: `amount = count * denomination + remainder`. */
export interface Division {
  amount: number;
  denomination: number;
  count: number;
  remainder: number;
}

/** Returns one division for each denomination, from the largest. */
export function makeGreedyChange(
  denominations: readonly number[],
  totalAmount: number,
): Division[] {
  const divisions: Division[] = [];
  let amount = totalAmount;
  for (const denomination of [...denominations].sort((a, b) => b - a)) {
    const count = Math.floor(amount / denomination);
    const remainder = amount % denomination;
    divisions.push({amount, denomination, count, remainder});
    amount = remainder;
  }
  return divisions;
}

/** The fewest coins by dynamic programming, or null if no change exists. */
export function findOptimalChange(
  denominations: readonly number[],
  totalAmount: number,
): number[] | null {
  const coinCounts = new Array<number>(totalAmount + 1).fill(Infinity);
  const lastCoins = new Array<number>(totalAmount + 1).fill(0);
  coinCounts[0] = 0;
  for (const coin of denominations) {
    for (let amount = coin; amount <= totalAmount; amount++) {
      if (coinCounts[amount - coin] + 1 < coinCounts[amount]) {
        coinCounts[amount] = coinCounts[amount - coin] + 1;
        lastCoins[amount] = coin;
      }
    }
  }
  if (coinCounts[totalAmount] === Infinity) {
    return null;
  }
  const coins: number[] = [];
  for (let amount = totalAmount; amount > 0; amount -= lastCoins[amount]) {
    coins.push(lastCoins[amount]);
  }
  return coins;
}
