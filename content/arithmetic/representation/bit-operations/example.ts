import {drawArrayRows, formatBits, type Drawing, type Tone} from '@kit';
import {
  defineChoiceField,
  defineExample,
  defineIntegerField,
  formatCount,
  formatDecimal,
  type InputOf,
  type Steps,
} from '@player';
import {BIT_COUNT, BIT_POSITIONS, clearLowestOnes} from './algorithm';

const fields = {
  operation: defineChoiceField({
    label: 'Operacja',
    default: 'countOnes',
    options: {
      countOnes: 'Zliczanie jedynek',
      and: 'AND',
      or: 'OR',
      xor: 'XOR',
      not: 'NOT',
      shiftLeft: 'Przesunięcie w lewo',
      shiftRight: 'Przesunięcie w prawo',
    },
  }),
  a: defineIntegerField({label: 'Liczba a', default: 180, min: 0, max: 255}),
  b: defineIntegerField({label: 'Liczba b', default: 108, min: 0, max: 255}),
  k: defineIntegerField({label: 'Przesunięcie k', default: 2, min: 0, max: 7}),
};

type Input = InputOf<typeof fields>;

interface State {
  operands: Record<string, number>;
  /** Indexed by bit position; a missing entry is not computed yet. */
  resultBits: number[];
  /** The highlighted bit position of the operands. */
  sourcePosition: number | null;
}

interface BitRule {
  pseudocode: string;
  computeBit(aBit: number, bBit: number): number;
  /** Result bit i is computed from operand bit i + direction * k. */
  direction: -1 | 0 | 1;
}

const BIT_RULES: Record<Exclude<Input['operation'], 'countOnes'>, BitRule> = {
  and: {pseudocode: 'a[i] and b[i]', computeBit: (a, b) => a & b, direction: 0},
  or: {pseudocode: 'a[i] or b[i]', computeBit: (a, b) => a | b, direction: 0},
  xor: {pseudocode: 'a[i] xor b[i]', computeBit: (a, b) => a ^ b, direction: 0},
  not: {pseudocode: '1 − a[i]', computeBit: a => 1 - a, direction: 0},
  shiftLeft: {pseudocode: 'a[i − k]', computeBit: a => a, direction: -1},
  shiftRight: {pseudocode: 'a[i + k]', computeBit: a => a, direction: 1},
};

function hasSecondOperand({operation}: Input): boolean {
  return operation === 'and' || operation === 'or' || operation === 'xor';
}

function isShift({operation}: Input): boolean {
  return operation === 'shiftLeft' || operation === 'shiftRight';
}

function getBit(value: number, position: number): number {
  return BIT_POSITIONS.includes(position) ? (value >> position) & 1 : 0;
}

function describeSource(input: Input, position: number): string {
  if (!BIT_POSITIONS.includes(position)) {
    return `Pozycja ${formatDecimal(position)} leży poza bajtem`;
  }
  const aBit = getBit(input.a, position);
  if (hasSecondOperand(input)) {
    return `Bity liczb a i b to ${aBit} i ${getBit(input.b, position)}`;
  }
  return `Bit ${position} liczby a to ${aBit}`;
}

function* applyRule(rule: BitRule, input: Input): Steps<State> {
  const {a, b, k} = input;
  const state: State = {
    operands: hasSecondOperand(input) ? {a, b} : {a},
    resultBits: [],
    sourcePosition: null,
  };
  const subject = hasSecondOperand(input) ? `${a} i ${b}` : a;
  yield {
    state,
    line: 1,
    message: `Zapisujemy ${subject} na ośmiu bitach. Procesor oblicza wszystkie bity wyniku naraz, my obejrzymy je po kolei.`,
  };
  let result = 0;
  for (let i = 0; i < BIT_COUNT; i++) {
    const source = i + rule.direction * k;
    const bit = rule.computeBit(getBit(a, source), getBit(b, source));
    result |= bit << i;
    state.resultBits.push(bit);
    state.sourcePosition = source;
    const reason = describeSource(input, source);
    yield {
      state,
      line: 2,
      message: `${reason}, więc bit ${i} wyniku to ${bit}.`,
    };
  }
  state.sourcePosition = null;
  yield {state, line: 3, message: `Otrzymany bajt to liczba ${result}.`};
}

function* countOnes(a: number): Steps<State> {
  let count = 0;
  yield {
    state: {operands: {a}, resultBits: [], sourcePosition: null},
    line: 1,
    message: `Liczymy jedynki w zapisie dwójkowym liczby ${a}.`,
    counters: {Jedynki: count},
  };
  for (const {before, after, position} of clearLowestOnes(a)) {
    const state: State = {
      operands: {a: before, 'a − 1': before - 1},
      resultBits: [],
      sourcePosition: position,
    };
    yield {
      state,
      line: 3,
      message: `Odjęcie 1 od ${before} zeruje najmłodszą jedynkę, czyli bit ${position}. Na lewo od niego nic się nie zmienia.`,
    };
    count++;
    state.resultBits = [...formatBits(after, BIT_COUNT)].reverse().map(Number);
    yield {
      state,
      line: [3, 4],
      message: `Wspólne jedynki obu liczb dają ${after}. To nowa wartość a, a licznik rośnie do ${count}.`,
      counters: {Jedynki: count},
    };
  }
  const total = formatCount(count, 'jedynkę', 'jedynki', 'jedynek');
  yield {
    state: {operands: {a: 0}, resultBits: [], sourcePosition: null},
    line: 5,
    message: `Teraz a = 0, więc kończymy. Zapis liczby ${a} ma ${total}.`,
  };
}

function drawState({operands, resultBits, sourcePosition}: State): Drawing {
  const operandRows = Object.entries(operands).map(([label, value], row) => ({
    label,
    values: formatBits(value, BIT_COUNT),
    indexes: row === 0 && BIT_POSITIONS.map(String),
    indexSide: 'top' as const,
    tones: (index: number): Tone =>
      BIT_POSITIONS[index] === sourcePosition ? 'primary' : 'neutral',
  }));
  const resultCells = BIT_POSITIONS.map(bit => resultBits[bit] ?? null);
  const resultRow = {
    label: 'wynik',
    values: resultCells,
    tones: (index: number): Tone =>
      resultCells[index] === null ? 'muted' : 'success',
  };
  return drawArrayRows(
    resultBits.length > 0 ? [...operandRows, resultRow] : operandRows,
    {font: 'mono', cellWidth: 30},
  );
}

export default defineExample({
  title: 'Operacje bitowe',
  fields,
  presets: {
    'Same jedynki': {operation: 'countOnes', a: 255},
    'Ustaw bit 3': {operation: 'or', a: 180, b: 0b00001000},
    'Wyzeruj bit 4': {operation: 'and', a: 180, b: 0b11101111},
    'Utrata bitu': {operation: 'shiftLeft', a: 180, k: 1},
  },
  visibleWhen: {b: hasSecondOperand, k: isShift},
  pseudocode({operation}) {
    if (operation === 'countOnes') {
      return [
        'c ← 0',
        'dopóki a ≠ 0 wykonuj',
        '  a ← a and (a − 1)',
        '  c ← c + 1',
        'zwróć c',
      ];
    }
    return [
      'dla i = 0, 1, …, 7 wykonuj',
      `  wynik[i] ← ${BIT_RULES[operation].pseudocode}`,
      'zwróć wynik',
    ];
  },
  *run(input): Steps<State> {
    if (input.operation === 'countOnes') {
      yield* countOnes(input.a);
    } else {
      yield* applyRule(BIT_RULES[input.operation], input);
    }
  },
  draw: drawState,
  legend: {primary: 'bieżący bit', success: 'obliczony bit'},
});
