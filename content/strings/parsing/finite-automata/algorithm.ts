/** A deterministic automaton whose start state is 0. */
export interface Automaton {
  alphabet: string;
  /** The next state, by the state and the symbol's index in `alphabet`. */
  transitions: number[][];
  accepting: number[];
}

export const DIVISIBILITY_AUTOMATON: Automaton = {
  alphabet: '01',
  transitions: [
    [0, 1],
    [2, 0],
    [1, 2],
  ],
  accepting: [0],
};

export const SAMPLE_WORD = '1011010';

/** Yields the state after each prefix of `word`, the empty prefix first. */
export function* runAutomaton(
  {alphabet, transitions}: Automaton,
  word: string,
): Generator<number> {
  let state = 0;
  yield state;
  for (const symbol of word) {
    state = transitions[state][alphabet.indexOf(symbol)];
    yield state;
  }
}

/** Merges the transitions between the same two states into one labeled edge. */
export function listEdges({
  alphabet,
  transitions,
}: Automaton): {from: number; to: number; label: string}[] {
  return transitions.flatMap((targets, from) =>
    [...new Set(targets)].map(to => ({
      from,
      to,
      label: [...alphabet]
        .filter((_, column) => targets[column] === to)
        .join(', '),
    })),
  );
}
