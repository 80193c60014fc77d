export interface State {
  /** The table phase scans the pattern itself, and the search phase the text. */
  phase: 'table' | 'search';
  action: 'start' | 'extend' | 'shorten' | 'skip' | 'report' | 'finish';
  index: number;
  /** The length of the matched prefix before the action. */
  matched: number;
  prefixFunction: number[];
  positions: number[];
}

/** Yields each comparison of `symbol`, and returns the new matched length. */
function* advanceMatch(
  pattern: string,
  symbol: string,
  state: Omit<State, 'action'>,
): Generator<State, number> {
  let {matched} = state;
  while (matched > 0 && pattern[matched] !== symbol) {
    yield {...state, action: 'shorten', matched};
    matched = state.prefixFunction[matched - 1];
  }
  const isEqual = pattern[matched] === symbol;
  yield {...state, action: isEqual ? 'extend' : 'skip', matched};
  return isEqual ? matched + 1 : 0;
}

function* computePrefixFunction(pattern: string): Generator<State, number[]> {
  let prefixFunction = [0];
  const context = {phase: 'table' as const, positions: []};
  yield {...context, action: 'start', index: 0, matched: 0, prefixFunction};
  for (let index = 1; index < pattern.length; index++) {
    const length: number = yield* advanceMatch(pattern, pattern[index], {
      ...context,
      index,
      matched: prefixFunction[index - 1],
      prefixFunction,
    });
    prefixFunction = [...prefixFunction, length];
  }
  return prefixFunction;
}

export function* searchKmp(text: string, pattern: string): Generator<State> {
  const prefixFunction = yield* computePrefixFunction(pattern);
  const context = {phase: 'search' as const, prefixFunction};
  let positions: number[] = [];
  let matched = 0;
  yield {...context, action: 'start', index: 0, matched, positions};
  for (let index = 0; index < text.length; index++) {
    matched = yield* advanceMatch(pattern, text[index], {
      ...context,
      index,
      matched,
      positions,
    });
    if (matched === pattern.length) {
      positions = [...positions, index - matched + 1];
      yield {...context, action: 'report', index, matched, positions};
      matched = prefixFunction[matched - 1];
    }
  }
  yield {...context, action: 'finish', index: text.length, matched, positions};
}

/** Returns the index of the scanned string with which `pattern[0]` is aligned. */
export function getPatternOffset({action, index, matched}: State): number {
  return action === 'report' ? index - matched + 1 : index - matched;
}

export function isComparison({action}: State): boolean {
  return action === 'extend' || action === 'shorten' || action === 'skip';
}
