export interface State {
  action: 'start' | 'initialize' | 'improve' | 'keep' | 'restore' | 'finish';
  /** The fewest coins for each amount so far; Infinity if it is unreachable. */
  fewest: number[];
  lastCoins: (number | null)[];
  amount: number;
  /** The denomination that is tried or restored; 0 in the other actions. */
  coin: number;
  /** The restored coins, each with the amount that it was subtracted from. */
  change: {amount: number; coin: number}[];
}

export const SAMPLE_COINS = [2, 5, 10];
export const SAMPLE_TARGET = 11;

export function* makeChange(
  coins: readonly number[],
  target: number,
): Generator<State> {
  const fewest = [0];
  const lastCoins = new Array<number | null>(target + 1).fill(null);
  const change: State['change'] = [];
  const createState = (
    action: State['action'],
    amount: number,
    coin = 0,
  ): State => ({
    action,
    fewest: [...fewest],
    lastCoins: [...lastCoins],
    amount,
    coin,
    change: [...change],
  });

  yield createState('start', 0);
  for (let amount = 1; amount <= target; amount++) {
    fewest.push(Infinity);
    yield createState('initialize', amount);
    for (const coin of coins.filter(value => value <= amount)) {
      if (fewest[amount - coin] + 1 < fewest[amount]) {
        fewest[amount] = fewest[amount - coin] + 1;
        lastCoins[amount] = coin;
        yield createState('improve', amount, coin);
      } else {
        yield createState('keep', amount, coin);
      }
    }
  }

  let remaining = target;
  let lastCoin = lastCoins[remaining];
  while (lastCoin !== null) {
    change.push({amount: remaining, coin: lastCoin});
    yield createState('restore', remaining, lastCoin);
    remaining -= lastCoin;
    lastCoin = lastCoins[remaining];
  }
  yield createState('finish', target);
}
