export interface State {
  action: 'align' | 'match' | 'mismatch' | 'report' | 'finish';
  /** The index in the text of the pattern's first character. */
  shift: number;
  /** The number of leading pattern characters known to match at `shift`. */
  matchedCount: number;
  positions: readonly number[];
}

export function* findNaiveMatches(
  text: readonly string[],
  pattern: readonly string[],
): Generator<State> {
  const lastShift = text.length - pattern.length;
  let positions: number[] = [];
  for (let shift = 0; shift <= lastShift; shift++) {
    let matchedCount = 0;
    yield {action: 'align', shift, matchedCount, positions};
    while (
      matchedCount < pattern.length &&
      text[shift + matchedCount] === pattern[matchedCount]
    ) {
      matchedCount++;
      yield {action: 'match', shift, matchedCount, positions};
    }
    if (matchedCount === pattern.length) {
      positions = [...positions, shift];
      yield {action: 'report', shift, matchedCount, positions};
    } else {
      yield {action: 'mismatch', shift, matchedCount, positions};
    }
  }
  yield {
    action: 'finish',
    shift: Math.max(lastShift, 0),
    matchedCount: 0,
    positions,
  };
}
