export type Operator = '+' | '-' | '*' | '/';
export type Token = number | Operator;

export interface State {
  action:
    | 'start'
    | 'push'
    | 'selectOperands'
    | 'apply'
    | 'finish'
    | 'rejectMissingOperand'
    | 'rejectDivisionByZero'
    | 'rejectExtraOperands';
  /** The current token: -1 before the loop, and the token count after it. */
  index: number;
  stack: number[];
}

export const SAMPLE_TOKENS: Token[] = [20, 2, '-', 3, '/', 1, 4, '+', '*'];

const OPERATIONS: Record<Operator, (left: number, right: number) => number> = {
  '+': (left, right) => left + right,
  '-': (left, right) => left - right,
  '*': (left, right) => left * right,
  '/': (left, right) => left / right,
};

export function formatToken(token: Token): string {
  return String(token).replace('-', '−').replace('.', ',');
}

export function* evaluateRpn(tokens: Token[]): Generator<State> {
  const stack: number[] = [];
  function createState(action: State['action'], index: number): State {
    return {action, index, stack: [...stack]};
  }

  yield createState('start', -1);
  for (const [index, token] of tokens.entries()) {
    if (typeof token === 'number') {
      stack.push(token);
      yield createState('push', index);
      continue;
    }
    if (stack.length < 2) {
      yield createState('rejectMissingOperand', index);
      return;
    }
    yield createState('selectOperands', index);
    if (token === '/' && stack[stack.length - 1] === 0) {
      yield createState('rejectDivisionByZero', index);
      return;
    }
    const [left, right] = stack.splice(-2);
    stack.push(OPERATIONS[token](left, right));
    yield createState('apply', index);
  }
  yield createState(
    stack.length === 1 ? 'finish' : 'rejectExtraOperands',
    tokens.length,
  );
}
