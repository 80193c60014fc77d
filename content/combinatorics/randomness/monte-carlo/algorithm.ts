const MULTIPLIER = 48271;
const MODULUS = 2147483647;

export const MAX_SEED = MODULUS - 1;

export interface Trial {
  x: number;
  y: number;
  isHit: boolean;
  /** The number of hits up to and including this trial. */
  hitCount: number;
  estimate: number;
}

export function runTrials(pointCount: number, seed: number): Trial[] {
  let state = seed;
  function generateReal(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  const trials: Trial[] = [];
  let hitCount = 0;
  for (let count = 1; count <= pointCount; count++) {
    const x = generateReal();
    const y = generateReal();
    const isHit = x * x + y * y <= 1;
    if (isHit) {
      hitCount++;
    }
    trials.push({x, y, isHit, hitCount, estimate: (4 * hitCount) / count});
  }
  return trials;
}
