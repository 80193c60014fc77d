import {ORIGIN, offsetPoint, type Point} from '@kit';

const MULTIPLIER = 48271;
const MODULUS = 2147483647;

export const MAX_SEED = MODULUS - 1;

export interface Move {
  /** In radians. */
  angle: number;
  from: Point;
  to: Point;
}

export function simulateWalk(stepCount: number, seed: number): Move[] {
  const moves: Move[] = [];
  let state = seed;
  let from = ORIGIN;
  for (let i = 0; i < stepCount; i++) {
    state = (state * MULTIPLIER) % MODULUS;
    const angle = 2 * Math.PI * (state / MODULUS);
    const to = offsetPoint(from, Math.cos(angle), Math.sin(angle));
    moves.push({angle, from, to});
    from = to;
  }
  return moves;
}

/** The origin, then the position after each move. */
export function getPath(moves: Move[]): Point[] {
  return [ORIGIN, ...moves.map(move => move.to)];
}
