import {
  drawArray,
  drawGrid,
  placeAt,
  overlay,
  getCenter,
  uniteBoxes,
  type Drawing,
} from '@kit';
import {
  defineChoiceField,
  defineExample,
  defineTextField,
  type InputOf,
  type Steps,
} from '@player';
import {
  findRule,
  formatState,
  runTuringMachine,
  type Configuration,
} from './algorithm';
import {BLANK, EQUAL_RUNS_RULES, INCREMENT_RULES, type Rule} from './machines';

// Incrementing a word of ones leaves the head two cells before the word.
const TAPE_PADDING = 2;
const RULE_TABLE_Y = 78;
const SYMBOLS = ['0', '1', BLANK];
const MACHINES = {
  increment: {rules: INCREMENT_RULES, finalState: 2},
  equalRuns: {rules: EQUAL_RUNS_RULES, finalState: 4},
};

const fields = {
  machine: defineChoiceField({
    label: 'Maszyna',
    default: 'increment',
    options: {increment: 'Dodaj jeden', equalRuns: 'k zer, k jedynek'},
  }),
  word: defineTextField({
    label: 'Słowo na taśmie',
    default: '1011',
    maxLength: 8,
    alphabet: '01',
  }),
};

type Input = InputOf<typeof fields>;

function getTapeWord(tape: string[]): string {
  return tape.filter(symbol => symbol !== BLANK).join('');
}

function describeSymbol(symbol: string): string {
  return symbol === BLANK ? 'symbol pusty' : symbol;
}

function describeRule([
  state,
  symbol,
  nextState,
  writtenSymbol,
  move,
]: Rule): string {
  const writeAction =
    writtenSymbol === symbol
      ? 'nie zmieni komórki'
      : `zapisze ${describeSymbol(writtenSymbol)}`;
  const direction = move === 'P' ? 'prawo' : 'lewo';
  const stateAction = nextState === state ? 'zostanie w' : 'przejdzie do';
  return `W stanie ${formatState(state)} maszyna widzi ${describeSymbol(symbol)}, więc ${writeAction}, przesunie głowicę w ${direction} i ${stateAction} ${formatState(nextState)}.`;
}

function describeResult(
  {tape, head, state}: Configuration,
  {machine, word}: Input,
): string {
  if (machine === 'increment') {
    const result = getTapeWord(tape);
    return `Stan ${formatState(state)} nie ma reguł, więc maszyna staje. Z ${word} (dziesiętnie ${parseInt(word, 2)}) powstało ${result} (dziesiętnie ${parseInt(result, 2)}).`;
  }
  if (state === MACHINES[machine].finalState) {
    return `Każde zero zniknęło w parze z jedynką. Maszyna staje w stanie ${formatState(state)} i akceptuje słowo ${word}.`;
  }
  return `W stanie ${formatState(state)} maszyna widzi ${describeSymbol(tape[head])} i nie ma na to reguły. Staje i odrzuca słowo ${word}.`;
}

function formatRuleCell(rule: Rule | undefined): string {
  if (!rule) {
    return 'stop';
  }
  const [, , nextState, writtenSymbol, move] = rule;
  return `${formatState(nextState)}, ${writtenSymbol}, ${move}`;
}

function drawConfiguration(
  {tape, head, state}: Configuration,
  {machine}: Input,
): Drawing {
  const {rules, finalState} = MACHINES[machine];
  const states = Array.from({length: finalState + 1}, (_, index) => index);
  const cells = drawArray(tape, {
    indexes: false,
    tones: {[head]: 'primary'},
    pointers: [{index: head, label: formatState(state)}],
  });
  const ruleTable = drawGrid(
    states.map(rowState =>
      SYMBOLS.map(symbol => formatRuleCell(findRule(rules, rowState, symbol))),
    ),
    {
      rowHeaders: states.map(formatState),
      columnHeaders: SYMBOLS.map(symbol => `widzi ${symbol}`),
      cellWidth: 84,
      cellHeight: 30,
      tones: (row, column) =>
        row === state && SYMBOLS[column] === tape[head] && 'warning',
    },
  );
  const {x} = getCenter(
    uniteBoxes(tape.map((_, index) => cells.getCellBox(index))),
  );
  return overlay(cells, placeAt(ruleTable, {x, y: RULE_TABLE_Y}, 'top'));
}

export default defineExample({
  title: 'Maszyna Turinga',
  fields,
  presets: {
    '111 + 1': {machine: 'increment', word: '111'},
    'Akceptuje 0011': {machine: 'equalRuns', word: '0011'},
    'Odrzuca 00011': {machine: 'equalRuns', word: '00011'},
  },
  pseudocode: [
    'dopóki jest δ(q, taśma[i]) wykonuj',
    '  (q, s, ruch) ← δ(q, taśma[i])',
    '  taśma[i] ← s',
    '  jeżeli ruch = P to',
    '    i ← i + 1',
    '  w przeciwnym razie',
    '    i ← i − 1',
    'zwróć q, taśma',
  ],
  *run(input): Steps<Configuration> {
    const {rules} = MACHINES[input.machine];
    for (const state of runTuringMachine(rules, input.word, TAPE_PADDING)) {
      const counters = {'Wykonane kroki': state.stepCount};
      if (state.rule) {
        const [, , , , move] = state.rule;
        const line = [2, 3, move === 'P' ? 5 : 7];
        yield {state, counters, line, message: describeRule(state.rule)};
      } else {
        yield {state, counters, line: 8, message: describeResult(state, input)};
      }
    }
  },
  draw: (state, stage) => drawConfiguration(state, stage.input),
  legend: {primary: 'głowica', warning: 'nowy stan, zapis, ruch'},
  programs: {
    parseInput(text) {
      const [, stepLimit, ...tokens] = text.trim().split(/\s+/);
      const word = tokens[tokens.length - 1];
      const ruleText = tokens.slice(0, -1).join(' ');
      const machine = (['increment', 'equalRuns'] as const).find(
        name => MACHINES[name].rules.flat().join(' ') === ruleText,
      );
      if (!machine) {
        return null;
      }
      // The example has no step limit, so it skips runs that exceed one.
      const configurations = [
        ...runTuringMachine(MACHINES[machine].rules, word, TAPE_PADDING),
      ];
      return configurations.length - 1 <= Number(stepLimit)
        ? {machine, word}
        : null;
    },
    formatOutput: ({tape, state, stepCount}) =>
      `TAK\n${state} ${stepCount}\n${getTapeWord(tape) || BLANK}`,
  },
});
