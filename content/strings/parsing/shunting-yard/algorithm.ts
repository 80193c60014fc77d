export interface State {
  action:
    | 'start'
    | 'writeOperand'
    | 'pushParenthesis'
    | 'popEnclosed'
    | 'discardParenthesis'
    | 'popPreceding'
    | 'pushOperator'
    | 'popRemaining'
    | 'finish';
  /** The current token: -1 before the loop, and the token count after it. */
  index: number;
  stack: string[];
  output: string[];
}

export const SAMPLE_EXPRESSION = '9 - 4 * (1 + 3) ^ 2 / 8';

const PRECEDENCES = new Map([
  ['+', 1],
  ['-', 1],
  ['*', 2],
  ['/', 2],
  ['^', 3],
]);

/** Returns 0 for a token that is not an operator. */
export function getPrecedence(token: string): number {
  return PRECEDENCES.get(token) ?? 0;
}

export function isOperand(token: string): boolean {
  return /^[a-z\d]/i.test(token);
}

export function splitTokens(expression: string): string[] {
  return expression.match(/[a-z\d]+|\S/gi) ?? [];
}

export function formatToken(token: string): string {
  return token === '-' ? '−' : token;
}

function hasPrecedence(top: string, incoming: string): boolean {
  return incoming === '^'
    ? getPrecedence(top) > getPrecedence(incoming)
    : getPrecedence(top) >= getPrecedence(incoming);
}

/** `tokens` must form a well-formed expression. */
export function* convertToRpn(tokens: string[]): Generator<State> {
  const stack: string[] = [];
  const output: string[] = [];
  const getTop = () => stack[stack.length - 1];
  function moveTopToOutput(): void {
    output.push(getTop());
    stack.pop();
  }
  function createState(action: State['action'], index: number): State {
    return {action, index, stack: [...stack], output: [...output]};
  }

  yield createState('start', -1);
  for (const [index, token] of tokens.entries()) {
    if (isOperand(token)) {
      output.push(token);
      yield createState('writeOperand', index);
    } else if (token === '(') {
      stack.push(token);
      yield createState('pushParenthesis', index);
    } else if (token === ')') {
      while (getTop() !== '(') {
        moveTopToOutput();
        yield createState('popEnclosed', index);
      }
      stack.pop();
      yield createState('discardParenthesis', index);
    } else {
      while (stack.length > 0 && hasPrecedence(getTop(), token)) {
        moveTopToOutput();
        yield createState('popPreceding', index);
      }
      stack.push(token);
      yield createState('pushOperator', index);
    }
  }
  while (stack.length > 0) {
    moveTopToOutput();
    yield createState('popRemaining', tokens.length);
  }
  yield createState('finish', tokens.length);
}
