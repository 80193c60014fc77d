export interface Step {
  action:
    | 'extendSuffix'
    | 'findPivot'
    | 'skipCandidate'
    | 'findSuccessor'
    | 'swap'
    | 'reverse'
    | 'finish';
  values: number[];
  i: number;
  j?: number;
}

/** Advances `values` in place. The last permutation ends with `finish`. */
export function* advancePermutation(values: number[]): Generator<Step> {
  let i = values.length - 2;
  function createStep(action: Step['action'], j?: number): Step {
    return {action, values: [...values], i, j};
  }

  while (i >= 0 && values[i] >= values[i + 1]) {
    yield createStep('extendSuffix');
    i--;
  }
  if (i < 0) {
    yield createStep('finish');
    return;
  }
  yield createStep('findPivot');

  let j = values.length - 1;
  while (values[j] <= values[i]) {
    yield createStep('skipCandidate', j);
    j--;
  }
  yield createStep('findSuccessor', j);

  [values[i], values[j]] = [values[j], values[i]];
  yield createStep('swap', j);

  const suffix = values.splice(i + 1);
  values.push(...suffix.reverse());
  yield createStep('reverse');
}
