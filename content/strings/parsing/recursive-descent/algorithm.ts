export interface Call {
  /** The article's symbols for an expression, a term and a factor. */
  rule: 'W' | 'S' | 'C';
  value: number;
  /** Nested calls and consumed tokens, in input order. */
  children: (Call | string)[];
}

/** Records the parser's calls. `expression` must be well formed. */
export function recordCalls(expression: string): Call {
  const tokens = expression.match(/\d+|\S/g) ?? [];
  let index = 0;

  function parseExpression(): Call {
    const first = parseTerm();
    const call: Call = {rule: 'W', value: first.value, children: [first]};
    while (tokens[index] === '+' || tokens[index] === '-') {
      const operator = tokens[index++];
      const term = parseTerm();
      call.value += operator === '+' ? term.value : -term.value;
      call.children.push(operator, term);
    }
    return call;
  }

  function parseTerm(): Call {
    const first = parseFactor();
    const call: Call = {rule: 'S', value: first.value, children: [first]};
    while (tokens[index] === '*' || tokens[index] === '/') {
      const operator = tokens[index++];
      const factor = parseFactor();
      call.value =
        operator === '*'
          ? call.value * factor.value
          : call.value / factor.value;
      call.children.push(operator, factor);
    }
    return call;
  }

  function parseFactor(): Call {
    const token = tokens[index++];
    if (token === '-') {
      const factor = parseFactor();
      return {rule: 'C', value: -factor.value, children: [token, factor]};
    }
    if (token === '(') {
      const inner = parseExpression();
      const closing = tokens[index++];
      return {rule: 'C', value: inner.value, children: [token, inner, closing]};
    }
    return {rule: 'C', value: Number(token), children: [token]};
  }

  return parseExpression();
}
