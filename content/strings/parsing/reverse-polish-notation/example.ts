import {
  drawArray,
  drawStack,
  overlay,
  placeAt,
  type CellTone,
  type Drawing,
} from '@kit';
import {
  InputError,
  defineExample,
  defineTextField,
  formatCount,
  formatDecimal,
  type Steps,
} from '@player';
import {
  SAMPLE_TOKENS,
  evaluateRpn,
  formatToken,
  type Operator,
  type State,
  type Token,
} from './algorithm';

interface ViewState extends State {
  tokens: Token[];
  /** The largest stack size of the whole run. */
  capacity: number;
}

const MAX_TOKEN_COUNT = 13;
const MAX_STACK_SIZE = 7;
const MAX_MAGNITUDE = 1e9;
const STACK_CELL_WIDTH = 160;
const OPERATORS = new Map<string, Operator>([
  ['+', '+'],
  ['-', '-'],
  ['*', '*'],
  ['×', '*'],
  ['·', '*'],
  ['/', '/'],
  [':', '/'],
  ['÷', '/'],
]);
const LINES: Record<State['action'], number[]> = {
  start: [1],
  push: [2],
  rejectMissingOperand: [4],
  selectOperands: [5, 6],
  rejectDivisionByZero: [7, 8],
  apply: [9],
  rejectExtraOperands: [10],
  finish: [11],
};

function parseToken(text: string): Token {
  const normalized = text.replace(/[−–]/g, '-').replace(',', '.');
  const operator = OPERATORS.get(normalized);
  if (operator) {
    return operator;
  }
  if (!/^-?\d+(\.\d+)?$/.test(normalized)) {
    throw new InputError(
      `„${text}” nie jest liczbą ani operatorem. Oddzielaj tokeny spacjami.`,
      'expression',
    );
  }
  if (!/^-?\d{1,3}(\.\d{1,2})?$/.test(normalized)) {
    throw new InputError(
      `Liczba ${text} jest za długa. Wpisz najwyżej trzy cyfry przed przecinkiem i dwie po nim.`,
      'expression',
    );
  }
  return Number(normalized);
}

function parseTokens(expression: string): Token[] {
  const tokens = (expression.match(/\S+/g) ?? []).map(parseToken);
  if (tokens.length === 0 || tokens.length > MAX_TOKEN_COUNT) {
    throw new InputError(
      `Wpisz od 1 do ${MAX_TOKEN_COUNT} tokenów.`,
      'expression',
    );
  }
  return tokens;
}

function validateStack({stack}: State): void {
  if (stack.length > MAX_STACK_SIZE) {
    throw new InputError(
      `Stos na rysunku mieści ${MAX_STACK_SIZE} liczb. Wstaw wcześniej jakiś operator.`,
      'expression',
    );
  }
  if (stack.some(value => Math.abs(value) > MAX_MAGNITUDE)) {
    throw new InputError(
      'Wartość bezwzględna jednego z wyników przekracza miliard. Zmień liczby.',
      'expression',
    );
  }
}

/** Formats `operator` with the two topmost numbers of `stack` as its operands. */
function formatOperation(stack: number[], operator: Token): string {
  const [left, right] = stack.slice(-2);
  const rightText =
    right < 0 ? `(${formatDecimal(right)})` : formatDecimal(right);
  return `${formatDecimal(left)} ${formatToken(operator)} ${rightText}`;
}

function describeState(
  {action, index, stack, tokens}: ViewState,
  previousStack: number[],
): string {
  const [top, belowTop] = stack.map(value => formatDecimal(value)).reverse();
  switch (action) {
    case 'start':
      return `Stos jest pusty. Do przeczytania mamy ${formatCount(tokens.length, 'token', 'tokeny', 'tokenów')}.`;
    case 'push':
      return `Token ${top} jest liczbą, więc trafia na stos.`;
    case 'selectOperands':
      return `Operator „${formatToken(tokens[index])}” zdejmuje najpierw b = ${top}, a potem a = ${belowTop}.`;
    case 'apply':
      return `Obliczamy ${formatOperation(previousStack, tokens[index])} i wkładamy wynik: ${top}.`;
    case 'finish':
      return `Na stosie została jedna liczba. Wartość wyrażenia to ${top}.`;
    case 'rejectMissingOperand':
      return `Błąd: operator „${formatToken(tokens[index])}” potrzebuje dwóch liczb, a ${stack.length === 0 ? 'stos jest pusty' : `na stosie leży tylko ${top}`}.`;
    case 'rejectDivisionByZero':
      return `Nie można podzielić ${belowTop} przez 0, więc wyrażenie nie ma wartości.`;
    case 'rejectExtraOperands':
      return `Błąd: tokeny się skończyły, a stos zawiera ${formatCount(stack.length, 'liczbę', 'liczby', 'liczb')} zamiast jednej.`;
  }
}

function getStackTone({action, stack}: State, index: number): CellTone {
  const depth = stack.length - 1 - index;
  switch (action) {
    case 'push':
      return depth === 0 && 'primary';
    case 'selectOperands':
      return depth < 2 && 'warning';
    case 'apply':
    case 'finish':
      return depth === 0 && 'success';
    case 'rejectDivisionByZero':
      return depth === 0 && 'danger';
    default:
      return 'danger';
  }
}

function drawState(state: ViewState): Drawing {
  const {action, stack, tokens, capacity} = state;
  const hasOperands =
    action === 'selectOperands' || action === 'rejectDivisionByZero';
  const tokenRow = drawArray(tokens.map(formatToken), {
    indexes: false,
    cellHeight: 28,
    tones: index =>
      index < state.index
        ? 'muted'
        : index === state.index && {tone: 'primary', solid: true},
  });
  const stackDrawing = drawStack(
    stack.map(value => formatDecimal(value)),
    {
      capacity,
      label: 'stos',
      cellWidth: STACK_CELL_WIDTH,
      cellHeight: 24,
      tones: stack.map((_, index) => getStackTone(state, index)),
      pointers: [
        hasOperands && {index: stack.length - 1, label: 'b', tone: 'warning'},
        hasOperands && {index: stack.length - 2, label: 'a', tone: 'warning'},
      ],
    },
  );
  // Positions the stack by its left edge, which the pointers do not move.
  return overlay(
    placeAt(tokenRow, {x: 0, y: 0}, 'bottom'),
    placeAt(stackDrawing, {x: -STACK_CELL_WIDTH / 2, y: 20}, 'top-left'),
  );
}

export default defineExample({
  title: 'Kalkulator ONP',
  fields: {
    expression: defineTextField({
      label: 'Wyrażenie w ONP',
      default: SAMPLE_TOKENS.join(' '),
      maxLength: 60,
      hint: `Liczby i operatory + − * / oddzielone spacjami, razem najwyżej ${MAX_TOKEN_COUNT}.`,
      random: random =>
        random
          .pick(['# # @ # # @ @', '# # # @ @ # # @ @', '# # @ # # # @ @ @'])
          .replace(/#/g, () => String(random.integer(1, 12)))
          .replace(/@/g, () => random.pick(['+', '-', '*', '/'])),
    }),
  },
  presets: {
    'Wysoki stos': {expression: '1 2 3 4 5 6 7 + * + * + *'},
    'Ułamki i ujemne': {expression: '-7 2 / 0,25 -'},
    'Brak argumentu': {expression: '3 + 4 5 *'},
    'Brak operatora': {expression: '1 2 3 +'},
    'Dzielenie przez zero': {expression: '8 5 5 - /'},
  },
  pseudocode: [
    'dla każdego tokenu t wykonuj',
    '  jeżeli t jest liczbą to włóż t',
    '  w przeciwnym razie',
    '    jeżeli rozmiar < 2 to zwróć brak',
    '    b ← zdejmij',
    '    a ← zdejmij',
    '    jeżeli t = „/” oraz b = 0 to',
    '      zwróć brak',
    '    włóż oblicz(a, t, b)',
    'jeżeli rozmiar ≠ 1 to zwróć brak',
    'zwróć szczyt stosu',
  ],
  *run({expression}): Steps<ViewState> {
    const tokens = parseTokens(expression);
    const states = [...evaluateRpn(tokens)];
    states.forEach(validateStack);
    const capacity = Math.max(1, ...states.map(({stack}) => stack.length));
    let operationCount = 0;
    let previousStack: number[] = [];
    for (const state of states) {
      if (state.action === 'apply') {
        operationCount++;
      }
      const viewState = {...state, tokens, capacity};
      yield {
        state: viewState,
        line: LINES[state.action],
        message: describeState(viewState, previousStack),
        counters: {
          Działania: operationCount,
          'Rozmiar stosu': state.stack.length,
        },
      };
      previousStack = state.stack;
    }
  },
  draw: drawState,
  legend: {
    primary: 'bieżący token',
    warning: 'argumenty',
    success: 'wynik',
    danger: 'błąd',
  },
  programs: {
    // The example evaluates a single expression.
    parseInput(text) {
      const [expressionCount, expression] = text.split('\n');
      return expressionCount === '1' ? {expression} : null;
    },
    formatOutput: ({action, stack}) =>
      action === 'finish' ? stack[0].toFixed(4) : 'BRAK',
  },
});
