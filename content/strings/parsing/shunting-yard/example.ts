import {
  addTitle,
  drawArray,
  drawStack,
  overlay,
  placeAt,
  type Drawing,
} from '@kit';
import {
  InputError,
  defineExample,
  defineTextField,
  formatCount,
  type Steps,
} from '@player';
import {
  SAMPLE_EXPRESSION,
  convertToRpn,
  formatToken,
  getPrecedence,
  isOperand,
  splitTokens,
  type State,
} from './algorithm';

interface ViewState extends State {
  tokens: string[];
  /** The largest stack size of the whole run. */
  capacity: number;
}

const MAX_TOKEN_COUNT = 15;
const MAX_OPERAND_LENGTH = 3;
const LINES: Record<State['action'], number[]> = {
  start: [1],
  writeOperand: [2, 3],
  pushParenthesis: [4],
  popEnclosed: [6],
  discardParenthesis: [7],
  popPreceding: [9, 10, 11],
  pushOperator: [12],
  popRemaining: [13],
  finish: [],
};

function rejectExpression(message: string): never {
  throw new InputError(message, 'expression');
}

function validateSize(tokens: string[]): void {
  if (tokens.length > MAX_TOKEN_COUNT) {
    rejectExpression(
      `Rysunek mieści ${MAX_TOKEN_COUNT} tokenów, a wyrażenie ma ich ${tokens.length}.`,
    );
  }
  const longToken = tokens.find(token => token.length > MAX_OPERAND_LENGTH);
  if (longToken) {
    rejectExpression(
      `Argument „${longToken}” ma więcej niż ${MAX_OPERAND_LENGTH} znaki.`,
    );
  }
}

function validateSyntax(tokens: string[]): void {
  let expectsOperand = true;
  let depth = 0;
  for (const token of tokens) {
    if (expectsOperand && token === '-') {
      rejectExpression(
        'Minus musi mieć dwa argumenty. Zamiast −x wpisz (0 − x).',
      );
    }
    const startsOperand = isOperand(token) || token === '(';
    if (startsOperand !== expectsOperand) {
      rejectExpression(
        `Przed „${token}” brakuje ${expectsOperand ? 'argumentu' : 'operatora'}.`,
      );
    }
    if (token === '(') {
      depth++;
    } else if (token === ')') {
      depth--;
    } else {
      expectsOperand = !expectsOperand;
    }
    if (depth < 0) {
      rejectExpression('Nawias zamykający nie ma pary.');
    }
  }
  if (expectsOperand) {
    rejectExpression('Na końcu brakuje argumentu.');
  }
  if (depth > 0) {
    rejectExpression('Nawias otwierający nie ma pary.');
  }
}

function quoteToken(token: string): string {
  return `„${formatToken(token)}”`;
}

function describePush(stack: string[]): string {
  const [incoming, top] = [...stack].reverse();
  const conclusion = `więc wkładamy ${quoteToken(incoming)}`;
  if (stack.length === 1) {
    return `Stos jest pusty, ${conclusion}.`;
  }
  if (top === '(') {
    return `Nawias na szczycie niczego nie wyprzedza, ${conclusion}.`;
  }
  return getPrecedence(top) < getPrecedence(incoming)
    ? `Operator ${quoteToken(top)} ze szczytu ma niższy priorytet, ${conclusion}.`
    : `Priorytety są równe, ale potęgowanie jest prawostronnie łączne, ${conclusion}.`;
}

function describePop(top: string, incoming: string): string {
  return getPrecedence(top) > getPrecedence(incoming)
    ? `Operator ${quoteToken(top)} ze szczytu ma wyższy priorytet niż ${quoteToken(incoming)}, więc idzie na wyjście.`
    : `Wczytany ${quoteToken(incoming)} ma taki priorytet jak szczyt i łączność lewostronną, więc ${quoteToken(top)} ze stosu idzie na wyjście.`;
}

function describeState({
  action,
  index,
  stack,
  output,
  tokens,
}: ViewState): string {
  const written = output[output.length - 1];
  switch (action) {
    case 'start':
      return `Wyrażenie ma ${formatCount(tokens.length, 'token', 'tokeny', 'tokenów')}. Stos i wyjście są puste.`;
    case 'writeOperand':
      return `Argument ${quoteToken(written)} idzie prosto na wyjście.`;
    case 'pushParenthesis':
      return 'Wkładamy „(”. Nic spod niego nie zejdzie, dopóki nawias się nie zamknie.';
    case 'popEnclosed':
      return `Nawias się zamyka, więc czekający w nim operator ${quoteToken(written)} idzie na wyjście.`;
    case 'discardParenthesis':
      return 'Zdejmujemy „(”. Żaden z pary nawiasów nie trafia na wyjście.';
    case 'popPreceding':
      return describePop(written, tokens[index]);
    case 'pushOperator':
      return describePush(stack);
    case 'popRemaining':
      return `Wejście się skończyło. Zdejmujemy i wypisujemy ${quoteToken(written)}.`;
    case 'finish':
      return `Stos jest pusty. Zapis w ONP to „${output.map(formatToken).join(' ')}”.`;
  }
}

function drawState(state: ViewState): Drawing {
  const {tokens, capacity} = state;
  const output = state.output.map(formatToken);
  const outputLength = tokens.filter(
    token => token !== '(' && token !== ')',
  ).length;
  const inputRow = drawArray(tokens.map(formatToken), {
    indexes: false,
    cellHeight: 26,
    tones: index =>
      index < state.index
        ? 'muted'
        : index === state.index && {tone: 'primary', solid: true},
  });
  const stack = drawStack(state.stack.map(formatToken), {
    capacity,
    label: 'stos',
    cellHeight: 20,
    tone: 'warning',
  });
  const outputRow = drawArray(
    Array.from({length: outputLength}, (_, index) => output[index] ?? null),
    {
      indexes: false,
      cellHeight: 26,
      tones: index => index < output.length && 'success',
    },
  );
  return overlay(
    placeAt(addTitle(inputRow, 'wejście'), {x: 0, y: -10}, 'bottom'),
    placeAt(stack, {x: 0, y: 0}, 'top'),
    placeAt(
      addTitle(outputRow, 'wyjście'),
      {x: 0, y: stack.bounds.height + 10},
      'top',
    ),
  );
}

export default defineExample({
  title: 'Zamiana wyrażenia na ONP',
  fields: {
    expression: defineTextField({
      label: 'Wyrażenie',
      default: SAMPLE_EXPRESSION,
      maxLength: 60,
      alphabet: 'abcdefghijklmnopqrstuvwxyz0123456789+-*/^() ',
      hint: `Liczby naturalne, zmienne, nawiasy i operatory + − * / ^, razem najwyżej ${MAX_TOKEN_COUNT}.`,
      random: random =>
        random
          .pick([
            '# @ (# @ #) @ # @ #',
            '(# @ # @ #) @ # @ #',
            '# @ # @ (# @ (# @ #))',
            '# @ # @ # @ # @ # @ #',
          ])
          .replace(/#/g, () => String(random.integer(1, 9)))
          .replace(/@/g, () => random.pick(['+', '-', '*', '/', '^'])),
    }),
  },
  presets: {
    'Łączność lewostronna': {expression: 'a - b - c - d'},
    'Łączność prawostronna': {expression: 'a ^ b ^ c ^ d'},
    'Nawias w nawiasie': {expression: '120 / (x - (15 + y) * 2) + 7'},
  },
  pseudocode: [
    'dla każdego tokenu t wykonuj',
    '  jeżeli t jest argumentem to',
    '    wypisz t',
    '  jeżeli t = „(” to włóż t',
    '  jeżeli t = „)” to',
    '    zdejmuj i wypisuj aż do „(”',
    '    zdejmij „(”',
    '  jeżeli t jest operatorem to',
    '    dopóki stos niepusty oraz',
    '        szczyt wyprzedza t wykonuj',
    '      zdejmij szczyt i wypisz go',
    '    włóż t',
    'zdejmij i wypisz resztę stosu',
  ],
  *run({expression}): Steps<ViewState> {
    const tokens = splitTokens(expression);
    validateSize(tokens);
    validateSyntax(tokens);
    const states = [...convertToRpn(tokens)];
    const capacity = Math.max(1, ...states.map(({stack}) => stack.length));
    let pushCount = 0;
    for (const state of states) {
      if (
        state.action === 'pushOperator' ||
        state.action === 'pushParenthesis'
      ) {
        pushCount++;
      }
      const viewState = {...state, tokens, capacity};
      yield {
        state: viewState,
        line: LINES[state.action],
        message: describeState(viewState),
        counters: {
          Włożenia: pushCount,
          Zdjęcia: pushCount - state.stack.length,
        },
      };
    }
  },
  draw: drawState,
  legend: {
    primary: 'bieżący token',
    warning: 'czeka na stosie',
    success: 'wypisany',
  },
  programs: {
    // The example converts a single expression.
    parseInput(text) {
      const [expressionCount, expression] = text.split('\n');
      return expressionCount === '1' ? {expression} : null;
    },
    formatOutput: ({output}) => output.join(' '),
  },
});
