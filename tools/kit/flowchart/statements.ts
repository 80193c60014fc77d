import type {FlowchartBlockType} from './blocks';

type Statements = readonly FlowchartStatement[];

/** A string is a process block, with one instruction on each line. */
export type FlowchartStatement =
  | string
  | {input: string}
  | {output: string}
  | {call: string}
  | {if: string; then: Statements; else?: Statements}
  | {while: string; do: Statements}
  | {for: string; from: string | number; to: string | number; do: Statements}
  | {
      for: string;
      from: string | number;
      downTo: string | number;
      do: Statements;
    }
  | {repeat: Statements; until?: string}
  | {return: string}
  | {stop: true}
  | {break: true};

/** A statement without shorthands. */
export type FlowNode =
  | {type: 'block'; blockType: FlowchartBlockType; text: string}
  | {type: 'if'; condition: string; yes: FlowNode[]; no: FlowNode[]}
  | {type: 'while'; condition: string; body: FlowNode[]}
  | {type: 'repeat'; condition?: string; body: FlowNode[]}
  | {type: 'stop'}
  | {type: 'break'};

function createBlock(blockType: FlowchartBlockType, text: string): FlowNode {
  return {type: 'block', blockType, text};
}

function parseForLoop(
  loop: Extract<FlowchartStatement, {for: string}>,
): FlowNode[] {
  const counter = loop.for;
  const [comparison, operator] =
    'to' in loop ? [`≤ ${loop.to}`, '+'] : [`≥ ${loop.downTo}`, '−'];
  return parseStatements([
    `${counter} ← ${loop.from}`,
    {
      while: `${counter} ${comparison}`,
      do: [...loop.do, `${counter} ← ${counter} ${operator} 1`],
    },
  ]);
}

function parseStatement(statement: FlowchartStatement): FlowNode[] {
  if (typeof statement === 'string') {
    return [createBlock('process', statement)];
  }
  if ('input' in statement) {
    return [createBlock('io', `Wczytaj ${statement.input}`)];
  }
  if ('output' in statement) {
    return [createBlock('io', `Wypisz ${statement.output}`)];
  }
  if ('call' in statement) {
    return [createBlock('call', statement.call)];
  }
  if ('return' in statement) {
    return [createBlock('io', `Zwróć ${statement.return}`), {type: 'stop'}];
  }
  if ('if' in statement) {
    const yes = parseStatements(statement.then);
    const no = parseStatements(statement.else ?? []);
    return [{type: 'if', condition: statement.if, yes, no}];
  }
  if ('while' in statement) {
    const body = parseStatements(statement.do);
    return [{type: 'while', condition: statement.while, body}];
  }
  if ('repeat' in statement) {
    const body = parseStatements(statement.repeat);
    return [{type: 'repeat', condition: statement.until, body}];
  }
  if ('for' in statement) {
    return parseForLoop(statement);
  }
  return [{type: 'stop' in statement ? 'stop' : 'break'}];
}

export function parseStatements(statements: Statements): FlowNode[] {
  const parsed = statements.map(parseStatement);
  const lastIndex = parsed.findIndex(nodes => !canFallThrough(nodes));
  if (lastIndex !== -1 && lastIndex < statements.length - 1) {
    throw new Error(
      `Unreachable flowchart statement: ${JSON.stringify(statements[lastIndex + 1])}.`,
    );
  }
  return parsed.flat();
}

/** Ignores the breaks of nested loops. */
export function hasBreak(nodes: readonly FlowNode[]): boolean {
  return nodes.some(node =>
    node.type === 'if'
      ? hasBreak(node.yes) || hasBreak(node.no)
      : node.type === 'break',
  );
}

/** Tells whether control can reach the statement that follows `nodes`. */
export function canFallThrough(nodes: readonly FlowNode[]): boolean {
  return nodes.every(node => {
    switch (node.type) {
      case 'if':
        return canFallThrough(node.yes) || canFallThrough(node.no);
      case 'repeat':
        return node.condition !== undefined || hasBreak(node.body);
      default:
        return node.type !== 'stop' && node.type !== 'break';
    }
  });
}
