export const PEG_NAMES = ['A', 'B', 'C'] as const;

export type Peg = (typeof PEG_NAMES)[number];

/** The disks on each peg, from the bottom up. Disk 1 is the smallest. */
export type Pegs = Record<Peg, number[]>;

export interface Move {
  disk: number;
  source: Peg;
  target: Peg;
}

/** A statement of the call whose largest disk is `disk`. */
export interface HanoiEvent extends Move {
  type: 'first-subcall' | 'move' | 'second-subcall';
  auxiliary: Peg;
}

export function createPegs(diskCount: number): Pegs {
  const disks = Array.from(
    {length: diskCount},
    (_, index) => diskCount - index,
  );
  return {A: disks, B: [], C: []};
}

export function applyMove(pegs: Pegs, {disk, source, target}: Move): Pegs {
  return {
    ...pegs,
    [source]: pegs[source].slice(0, -1),
    [target]: [...pegs[target], disk],
  };
}

export function* solveHanoi(
  diskCount: number,
  source: Peg,
  target: Peg,
  auxiliary: Peg,
): Generator<HanoiEvent> {
  if (diskCount === 0) {
    return;
  }
  const call = {disk: diskCount, source, target, auxiliary};
  yield {...call, type: 'first-subcall'};
  yield* solveHanoi(diskCount - 1, source, auxiliary, target);
  yield {...call, type: 'move'};
  yield {...call, type: 'second-subcall'};
  yield* solveHanoi(diskCount - 1, auxiliary, target, source);
}
