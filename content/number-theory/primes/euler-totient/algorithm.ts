export interface SievePass {
  prime: number;
  /** The values for 1 to `limit` after the pass. */
  totients: number[];
}

export function* sieveTotients(limit: number): Generator<SievePass> {
  const totients = Array.from({length: limit + 1}, (_, index) => index);
  for (let prime = 2; prime <= limit; prime++) {
    if (totients[prime] === prime) {
      for (let multiple = prime; multiple <= limit; multiple += prime) {
        totients[multiple] -= totients[multiple] / prime;
      }
      yield {prime, totients: totients.slice(1)};
    }
  }
}
