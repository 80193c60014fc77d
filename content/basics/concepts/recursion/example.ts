import {drawArray, drawStack, stackVertically, type Drawing} from '@kit';
import {
  defineChoiceField,
  defineExample,
  defineIntegerListField,
  formatDecimal,
  readNumbers,
  type InputOf,
  type Steps,
} from '@player';
import {EXAMPLE_VALUES, sumPrefix, sumRange, type SumCall} from './algorithm';

const fields = {
  values: defineIntegerListField({
    label: 'Liczby',
    default: EXAMPLE_VALUES,
    min: -99,
    max: 99,
    maxLength: 7,
  }),
  method: defineChoiceField({
    label: 'Zmniejszanie zadania',
    default: 'prefix',
    options: {prefix: 'O jeden element', halves: 'Na połowy'},
  }),
};

type Input = InputOf<typeof fields>;

interface State {
  stack: SumCall[];
  /** The value that the top call returns, or null while it is running. */
  returnValue: number | null;
}

interface Description {
  line: number | number[];
  message: string;
}

const PSEUDOCODE = {
  prefix: [
    'funkcja suma(a, n)',
    '  jeżeli n = 0 to',
    '    zwróć 0',
    '  s ← suma(a, n − 1)',
    '  zwróć s + a[n − 1]',
  ],
  halves: [
    'funkcja fragment(a, l, r)',
    '  jeżeli l = r to',
    '    zwróć 0',
    '  jeżeli r − l = 1 to',
    '    zwróć a[l]',
    '  m ← (l + r) div 2',
    '  x ← fragment(a, l, m)',
    '  y ← fragment(a, m, r)',
    '  zwróć x + y',
  ],
};

function formatCall({left, right}: SumCall, {method}: Input): string {
  return method === 'prefix'
    ? `suma(a, ${right})`
    : `fragment(a, ${left}, ${right})`;
}

function describeSubcall(
  caller: SumCall,
  index: number,
  input: Input,
): Description {
  const callerName = formatCall(caller, input);
  const subcallName = formatCall(caller.subcalls[index], input);
  if (input.method === 'prefix') {
    return {
      line: 4,
      message: `Wywołanie ${callerName} musi poczekać. Na stos trafia ${subcallName}.`,
    };
  }
  if (index === 0) {
    return {
      line: [6, 7],
      message: `Wywołanie ${callerName} pyta o lewą połowę. Na stos trafia ${subcallName}.`,
    };
  }
  return {
    line: 8,
    message: `Lewa połowa dała ${formatDecimal(caller.subcalls[0].result)}. Prawą zsumuje ${subcallName}.`,
  };
}

function describeReturn(call: SumCall, input: Input): Description {
  const outcome = `${formatCall(call, input)} zwraca ${formatDecimal(call.result)}`;
  const terms = call.subcalls.map(({result}) => formatDecimal(result));
  if (call.left === call.right) {
    return {
      line: [2, 3],
      message: `Przypadek bazowy: nie ma czego dodawać, więc ${outcome}.`,
    };
  }
  if (input.method === 'prefix') {
    const element = formatDecimal(input.values[call.right - 1]);
    return {
      line: 5,
      message: `Do otrzymanej sumy ${terms[0]} dodajemy ${element}, więc ${outcome}.`,
    };
  }
  if (terms.length === 0) {
    return {
      line: [4, 5],
      message: `Przypadek bazowy: został jeden element, więc ${outcome}.`,
    };
  }
  return {
    line: 9,
    message: `Połowy dały ${terms[0]} i ${terms[1]}, więc ${outcome}.`,
  };
}

function drawState({stack, returnValue}: State, input: Input): Drawing {
  const topIndex = stack.length - 1;
  const {left, right} = stack[topIndex];
  const tone = returnValue === null ? 'primary' : 'success';
  const frames = stack.map(call => formatCall(call, input));
  if (returnValue !== null) {
    frames[topIndex] += ` = ${formatDecimal(returnValue)}`;
  }
  return stackVertically([
    drawArray(input.values, {
      tones: index => (left <= index && index < right ? tone : 'muted'),
    }),
    drawStack(frames, {
      label: 'stos wywołań',
      capacity: input.values.length + 1,
      cellWidth: 220,
      cellHeight: 24,
      tones: index => (index === topIndex ? tone : 'warning'),
    }),
  ]);
}

export default defineExample({
  title: 'Stos wywołań',
  fields,
  pseudocode: ({method}) => PSEUDOCODE[method],
  *run(input): Steps<State> {
    const stack: SumCall[] = [];
    let callCount = 0;
    let maxDepth = 0;

    function* traceCall(call: SumCall, entry: Description): Steps<State> {
      stack.push(call);
      callCount++;
      maxDepth = Math.max(maxDepth, stack.length);
      yield {
        state: {stack, returnValue: null},
        counters: {Wywołania: callCount, 'Największa głębokość': maxDepth},
        ...entry,
      };
      for (const [index, subcall] of call.subcalls.entries()) {
        yield* traceCall(subcall, describeSubcall(call, index, input));
      }
      yield {
        state: {stack, returnValue: call.result},
        ...describeReturn(call, input),
      };
      stack.pop();
    }

    const {values, method} = input;
    const root =
      method === 'prefix'
        ? sumPrefix(values, values.length)
        : sumRange(values, 0, values.length);
    yield* traceCall(root, {
      line: 1,
      message: `Zaczynamy od wywołania ${formatCall(root, input)}, które obejmuje całą tablicę.`,
    });
  },
  draw: (state, stage) => drawState(state, stage.input),
  legend: {primary: 'pracuje', warning: 'czeka', success: 'zwraca wynik'},
  programs: {
    parseInput: text => ({values: readNumbers(text).slice(1)}),
    formatOutput: ({returnValue}) => `${returnValue}\n${returnValue}`,
  },
});
