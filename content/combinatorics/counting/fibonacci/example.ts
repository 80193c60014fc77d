import {drawArray, drawTree, type Drawing, type Tone} from '@kit';
import {
  InputError,
  defineChoiceField,
  defineExample,
  defineIntegerField,
  readNumbers,
  type Steps,
} from '@player';
import {iterateFibonacci} from './algorithm';

const MAX_RECURSIVE_N = 6;

const PSEUDOCODE = {
  loop: [
    'jeżeli n = 0 to zwróć 0',
    'a ← 0',
    'b ← 1',
    'dla i = 2, 3, …, n wykonuj',
    '  c ← a + b',
    '  a ← b',
    '  b ← c',
    'zwróć b',
  ],
  recursion: [
    'funkcja fib(n)',
    '  jeżeli n < 2 to zwróć n',
    '  zwróć fib(n − 1) + fib(n − 2)',
  ],
  memoization: [
    'funkcja fib(n)',
    '  jeżeli n < 2 to zwróć n',
    '  jeżeli F[n] = brak to',
    '    F[n] ← fib(n − 1) + fib(n − 2)',
    '  zwróć F[n]',
  ],
};

interface LoopState {
  kind: 'loop';
  terms: number[];
  /** The index of the term stored in `b`. */
  bIndex: number;
  result?: number;
}

interface Call {
  argument: number;
  children: Call[];
  tone: Tone;
  result?: number;
}

interface RecursionState {
  kind: 'recursion';
  root: Call;
}

type State = LoopState | RecursionState;

function* runLoop(n: number): Steps<State> {
  if (n === 0) {
    yield {
      state: {kind: 'loop', terms: [0], bIndex: 0, result: 0},
      line: 1,
      message: 'Z definicji F_{0} = 0, więc pętla nie jest potrzebna.',
      counters: {Dodawania: 0},
    };
    return;
  }
  const state: LoopState = {kind: 'loop', terms: [0, 1], bIndex: 1};
  yield {
    state,
    line: [2, 3],
    message: 'Zaczynamy od wyrazów F_{0} = 0 i F_{1} = 1.',
    counters: {Dodawania: 0},
  };
  for (const {index, a, b, sum} of iterateFibonacci(n)) {
    state.terms.push(sum);
    yield {
      state,
      line: 5,
      message: `Następny wyraz to F_{${index}} = ${a} + ${b} = ${sum}.`,
      counters: {Dodawania: index - 1},
    };
    state.bIndex = index;
    yield {
      state,
      line: [6, 7],
      message: `Przesuwamy parę: teraz a = ${b} i b = ${sum}.`,
    };
  }
  state.result = state.terms[n];
  yield {state, line: 8, message: `Wynik to F_{${n}} = ${state.result}.`};
}

function createCall(argument: number): Call {
  return {argument, children: [], tone: 'primary'};
}

function* runRecursion(n: number, isMemoized: boolean): Steps<State> {
  const state: RecursionState = {kind: 'recursion', root: createCall(n)};
  const memo = new Map<number, number>();
  let callCount = 0;
  let additionCount = 0;

  function createStep(line: number | number[], message: string) {
    const counters = {Wywołania: callCount, Dodawania: additionCount};
    return {state, line, message, counters};
  }

  function* evaluateChild(
    parent: Call,
    argument: number,
  ): Steps<State, number> {
    const child = createCall(argument);
    parent.children.push(child);
    return yield* evaluateCall(child);
  }

  function* evaluateCall(call: Call): Steps<State, number> {
    const {argument} = call;
    const term = `F_{${argument}}`;
    callCount++;
    if (argument < 2) {
      call.result = argument;
      call.tone = 'success';
      yield createStep(2, `To przypadek bazowy: ${term} = ${argument}.`);
      return argument;
    }
    const storedResult = memo.get(argument);
    if (storedResult !== undefined) {
      call.result = storedResult;
      call.tone = 'info';
      yield createStep(5, `Odczytujemy z tablicy ${term} = ${storedResult}.`);
      return storedResult;
    }

    yield createStep(
      isMemoized ? [3, 4] : 3,
      `Do obliczenia ${term} potrzebujemy F_{${argument - 1}} i F_{${argument - 2}}.`,
    );
    call.tone = 'warning';
    const first = yield* evaluateChild(call, argument - 1);
    const second = yield* evaluateChild(call, argument - 2);
    const sum = first + second;
    additionCount++;
    call.result = sum;
    call.tone = 'success';
    const equation = `${term} = ${first} + ${second} = ${sum}`;
    if (isMemoized) {
      memo.set(argument, sum);
      yield createStep([4, 5], `Zapisujemy w tablicy i zwracamy ${equation}.`);
    } else {
      yield createStep(3, `Zwracamy ${equation}.`);
    }
    return sum;
  }

  yield* evaluateCall(state.root);
}

function drawTerms({terms, bIndex, result}: LoopState, n: number): Drawing {
  const cells = Array.from({length: n + 1}, (_, index) => terms[index] ?? null);
  const layout = {columns: 7, cellWidth: 42};
  if (result !== undefined) {
    return drawArray(cells, {
      ...layout,
      tones: {[n]: 'success'},
      pointers: [{index: n, label: 'wynik', tone: 'success'}],
    });
  }
  const sumIndex = bIndex + 1;
  const hasSum = sumIndex < terms.length;
  return drawArray(cells, {
    ...layout,
    tone: 'muted',
    tones: {
      [bIndex - 1]: 'warning',
      [bIndex]: 'warning',
      ...(hasSum && {[sumIndex]: 'primary'}),
    },
    pointers: [
      {index: bIndex - 1, label: 'a', tone: 'warning'},
      {index: bIndex, label: 'b', tone: 'warning'},
      hasSum && {index: sumIndex, label: 'c', tone: 'primary'},
    ],
  });
}

function drawCalls(root: Call): Drawing {
  return drawTree<Call>(root, {
    children: call => call.children,
    labels: call => `F_{${call.argument}}`,
    tones: call => call.tone,
    nodeSize: 26,
    levelGap: 18,
  });
}

export default defineExample({
  title: 'Ciąg Fibonacciego',
  fields: {
    n: defineIntegerField({
      label: 'Numer wyrazu n',
      default: 6,
      min: 0,
      max: 20,
      hint: `Od 0 do 20, a w metodach rekurencyjnych do ${MAX_RECURSIVE_N}.`,
    }),
    method: defineChoiceField({
      label: 'Metoda',
      default: 'loop',
      options: {
        loop: 'Pętla',
        recursion: 'Rekurencja',
        memoization: 'Spamiętywanie',
      },
    }),
  },
  presets: {
    'Pełne drzewo wywołań': {n: 6, method: 'recursion'},
    'Drzewo bez powtórek': {n: 6, method: 'memoization'},
    'Dwudziesty wyraz': {n: 20, method: 'loop'},
  },
  pseudocode: ({method}) => PSEUDOCODE[method],
  *run({n, method}): Steps<State> {
    if (method === 'loop') {
      yield* runLoop(n);
      return;
    }
    if (n > MAX_RECURSIVE_N) {
      throw new InputError(
        `Drzewo wywołań mieści się na ekranie dla n ≤ ${MAX_RECURSIVE_N}. Zmniejsz n albo wybierz pętlę.`,
        'n',
      );
    }
    yield* runRecursion(n, method === 'memoization');
  },
  draw: (state, {input}) =>
    state.kind === 'loop' ? drawTerms(state, input.n) : drawCalls(state.root),
  centered: true,
  legend: {
    primary: 'bieżący wyraz',
    warning: 'czeka na dodawanie',
    success: 'gotowy wynik',
    info: 'odczyt z tablicy',
  },
  programs: {
    parseInput: text => ({n: readNumbers(text)[0]}),
    formatOutput(state) {
      const {result} = state.kind === 'loop' ? state : state.root;
      return `${result}\n${result}`;
    },
  },
});
