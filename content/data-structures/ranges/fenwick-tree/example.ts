import {formatLines} from '@cases';
import type {Tone} from '@kit';
import {
  InputError,
  defineExample,
  defineIntegerField,
  defineIntegerListField,
  defineOperationsField,
  formatDecimal,
  readNumbers,
  type Steps,
} from '@player';
import {
  SAMPLE_QUERY,
  SAMPLE_VALUES,
  buildTree,
  getLowestBit,
  visitCoveringCells,
  visitPrefixCells,
  type Operation,
} from './algorithm';
import {drawBlocks} from './drawing';

interface State {
  values: number[];
  tree: number[];
  blockTones: Record<number, Tone>;
  /** The highlighted elements, as a half-open range. */
  range: [number, number];
  answers: number[];
}

const MAX_LENGTH = 10;
const MAX_VALUE = 99;

function* sumPrefix(
  state: State,
  length: number,
  tone: Tone,
): Steps<State, number> {
  let sum = 0;
  for (const cell of visitPrefixCells(length)) {
    sum += state.tree[cell];
    // A block that belongs to both prefixes cancels out.
    state.blockTones[cell] = cell in state.blockTones ? 'info' : tone;
    yield {
      state,
      line: 3,
      counters: getCounters(cell),
      message: `Prefiks długości ${length}: czytamy t[${cell}] = ${formatDecimal(state.tree[cell])}, więc s = ${formatDecimal(sum)}. Indeks maleje do ${cell - getLowestBit(cell)}.`,
    };
  }
  return sum;
}

function* sumRange(state: State, left: number, right: number): Steps<State> {
  if (left > right) {
    throw new InputError(
      `Początek przedziału (${left}) nie może być większy niż koniec (${right}).`,
    );
  }
  state.range = [left, right];
  const rightSum = yield* sumPrefix(state, right, 'success');
  const leftSum = yield* sumPrefix(state, left, 'danger');
  state.answers.push(rightSum - leftSum);
  yield {
    state,
    line: 5,
    counters: getCounters(0),
    message: `Od ${formatDecimal(rightSum)} odejmujemy ${formatDecimal(leftSum)}. Suma przedziału [${left}, ${right}) wynosi ${formatDecimal(rightSum - leftSum)}.`,
  };
}

function* addValue(state: State, index: number, delta: number): Steps<State> {
  const {values, tree} = state;
  values[index] += delta;
  if (Math.abs(values[index]) > MAX_VALUE) {
    throw new InputError(
      `Element a[${index}] wyniósłby ${formatDecimal(values[index])}, a rysunek mieści liczby od −${MAX_VALUE} do ${MAX_VALUE}.`,
    );
  }
  state.range = [index, index + 1];
  yield {
    state,
    line: 7,
    counters: getCounters(index + 1),
    message: `Dodajemy ${formatDecimal(delta)} do a[${index}]. Pierwszy blok z tym elementem to t[${index + 1}].`,
  };
  for (const cell of visitCoveringCells(index, values.length)) {
    tree[cell] += delta;
    state.blockTones[cell] = 'warning';
    const parent = cell + getLowestBit(cell);
    const ending = parent > values.length ? ' i wychodzi poza tablicę' : '';
    yield {
      state,
      line: 9,
      counters: getCounters(cell),
      message: `Teraz t[${cell}] = ${formatDecimal(tree[cell])}. Indeks rośnie do ${parent}${ending}.`,
    };
  }
}

function getCounters(cell: number): Record<string, number | string> {
  return {i: cell, Dwójkowo: cell.toString(2), 'b(i)': getLowestBit(cell)};
}

function* runOperation(state: State, operation: Operation): Steps<State> {
  state.blockTones = {};
  state.range = [0, 0];
  const lastIndex =
    operation.type === 'add' ? operation.index : operation.right - 1;
  // Not an InputError: the history must not prevent entering a shorter array.
  if (lastIndex >= state.values.length) {
    yield {
      state,
      message: `Tablica nie ma elementu a[${lastIndex}], więc pomijamy tę operację.`,
    };
  } else if (operation.type === 'add') {
    yield* addValue(state, operation.index, operation.delta);
  } else {
    yield* sumRange(state, operation.left, operation.right);
  }
}

function parseOperation([type, first, second]: number[]): Operation {
  return type === 0
    ? {type: 'add', index: first, delta: second}
    : {type: 'sum', left: first, right: second};
}

const valueLimits = {min: -MAX_VALUE, max: MAX_VALUE};
const indexLimits = {min: 0, max: MAX_LENGTH - 1};
const boundaryLimits = {min: 0, max: MAX_LENGTH};

export default defineExample({
  title: 'Drzewo potęgowe',
  fields: {
    values: defineIntegerListField({
      label: 'Początkowa tablica',
      default: SAMPLE_VALUES,
      maxLength: MAX_LENGTH,
      ...valueLimits,
    }),
    history: defineOperationsField({
      parameters: {
        index: defineIntegerField({label: 'p', default: 4, ...indexLimits}),
        delta: defineIntegerField({label: 'x', default: 5, ...valueLimits}),
        left: defineIntegerField({label: 'ℓ', default: 3, ...boundaryLimits}),
        right: defineIntegerField({label: 'r', default: 7, ...boundaryLimits}),
      },
      operations: {
        add: {label: 'Zwiększ a[p] o x', parameters: ['index', 'delta']},
        sum: {label: 'Zsumuj [ℓ, r)', parameters: ['left', 'right']},
      },
      default: [SAMPLE_QUERY],
    }),
  },
  random(random) {
    const {length} = SAMPLE_VALUES;
    const left = random.integer(0, length - 2);
    const right = random.integer(left + 2, length);
    return {
      values: random.integers(length, 0, 9),
      history: [{type: 'sum' as const, left, right}],
    };
  },
  pseudocode: [
    'funkcja prefiks(i)  // sumuje w s',
    '  dopóki i > 0 wykonuj',
    '    s ← s + t[i], i ← i − b(i)',
    'funkcja suma(l, r)',
    '  zwróć prefiks(r) − prefiks(l)',
    'funkcja dodaj(p, x)',
    '  i ← p + 1',
    '  dopóki i ≤ n wykonuj',
    '    t[i] ← t[i] + x, i ← i + b(i)',
  ],
  *run({values, history}): Steps<State> {
    const state: State = {
      values,
      tree: buildTree(values),
      blockTones: {},
      range: [0, 0],
      answers: [],
    };
    yield {
      state,
      message: 'Każdy blok t[i] przechowuje sumę elementów leżących pod nim.',
    };
    for (const operation of history) {
      yield* runOperation(state, operation);
    }
  },
  draw: ({values, tree, blockTones, range: [start, end]}) =>
    drawBlocks(
      values,
      tree,
      cell => blockTones[cell] ?? 'neutral',
      index => start <= index && index < end && 'primary',
    ),
  legend: {
    primary: 'wybrane elementy',
    success: 'dodany',
    danger: 'odjęty',
    info: 'dodany i odjęty',
    warning: 'zmieniony',
  },
  programs: {
    parseInput(text) {
      const [, values = [], ...rows] = text.trim().split('\n').map(readNumbers);
      return {values, history: rows.map(parseOperation)};
    },
    formatOutput: ({answers}) => formatLines(answers),
  },
});
