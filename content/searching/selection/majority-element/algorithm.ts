export interface VoteState {
  action: 'replaceCandidate' | 'incrementSurplus' | 'cancelPair';
  values: readonly number[];
  index: number;
  candidate: number;
  /** Indexes of the candidate's copies that have no pair. */
  unpairedIndexes: number[];
  pairs: {from: number; to: number}[];
}

export interface CountState {
  action: 'countOccurrence' | 'acceptCandidate' | 'rejectCandidate';
  values: readonly number[];
  index: number;
  candidate: number;
  occurrenceCount: number;
}

export type State = VoteState | CountState;

export function* findCandidate(
  values: readonly number[],
): Generator<VoteState, number> {
  let candidate = values[0];
  let unpairedIndexes: number[] = [];
  let pairs: VoteState['pairs'] = [];
  for (const [index, value] of values.entries()) {
    const surplus = unpairedIndexes.length;
    if (surplus === 0) {
      candidate = value;
    }
    let action: VoteState['action'];
    if (value === candidate) {
      action = surplus === 0 ? 'replaceCandidate' : 'incrementSurplus';
      unpairedIndexes = [...unpairedIndexes, index];
    } else {
      action = 'cancelPair';
      pairs = [...pairs, {from: unpairedIndexes[surplus - 1], to: index}];
      unpairedIndexes = unpairedIndexes.slice(0, -1);
    }
    yield {action, values, index, candidate, unpairedIndexes, pairs};
  }
  return candidate;
}

/** `values` must not be empty. */
export function* findMajority(values: readonly number[]): Generator<State> {
  const candidate = yield* findCandidate(values);
  let occurrenceCount = 0;
  for (const [index, value] of values.entries()) {
    if (value === candidate) {
      occurrenceCount++;
    }
    yield {
      action: 'countOccurrence',
      values,
      index,
      candidate,
      occurrenceCount,
    };
  }
  const isMajority = occurrenceCount > values.length / 2;
  yield {
    action: isMajority ? 'acceptCandidate' : 'rejectCandidate',
    values,
    index: values.length - 1,
    candidate,
    occurrenceCount,
  };
}
