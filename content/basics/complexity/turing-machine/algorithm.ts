import {BLANK, type Rule} from './machines';

export interface Configuration {
  tape: string[];
  head: number;
  state: number;
  stepCount: number;
  /** The rule to apply next; undefined when the machine has halted. */
  rule: Rule | undefined;
}

/** The head must stay within `padding` blank cells on each side of `word`. */
export function* runTuringMachine(
  rules: Rule[],
  word: string,
  padding: number,
): Generator<Configuration> {
  const blanks = BLANK.repeat(padding);
  const tape = [...blanks, ...word, ...blanks];
  let head = padding;
  let state = 0;
  for (let stepCount = 0; ; stepCount++) {
    const rule = findRule(rules, state, tape[head]);
    yield {tape: [...tape], head, state, stepCount, rule};
    if (!rule) {
      return;
    }
    const [, , nextState, writtenSymbol, move] = rule;
    tape[head] = writtenSymbol;
    head += move === 'P' ? 1 : -1;
    state = nextState;
  }
}

export function findRule(
  rules: Rule[],
  state: number,
  symbol: string,
): Rule | undefined {
  return rules.find(
    ([ruleState, ruleSymbol]) => ruleState === state && ruleSymbol === symbol,
  );
}

export function formatState(state: number): string {
  return `q_{${state}}`;
}
