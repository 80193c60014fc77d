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
  addValue,
  buildTree,
  decomposeRange,
  type Operation,
  type QueryState,
} from './algorithm';
import {drawSegmentTree} from './drawing';

interface State {
  nodes: number[];
  answers: number[];
  query?: QueryState;
  updatedNodes?: number[];
}

const MAX_LENGTH = 8;
const MAX_VALUE = 99;

const QUERY_LINES: Record<QueryState['action'], number> = {
  start: 2,
  takeLeft: 4,
  takeRight: 5,
  ascend: 6,
};

function describeQuery({action, i, j}: QueryState, nodes: number[]): string {
  switch (action) {
    case 'start':
      return `Zaczynamy na poziomie liści: i = ${i}, j = ${j}.`;
    case 'takeLeft':
      return `Węzeł ${i - 1} na lewym brzegu nie ma pary. Bierzemy jego wartość ${formatDecimal(nodes[i - 1])}.`;
    case 'takeRight':
      return `Węzeł ${j} na prawym brzegu nie ma pary. Bierzemy jego wartość ${formatDecimal(nodes[j])}.`;
    case 'ascend':
      return i < j
        ? `Pozostałe pary zastępujemy rodzicami: i = ${i}, j = ${j}.`
        : `Teraz i = j = ${i}, więc nie zostało nic do policzenia.`;
  }
}

function* runQuery(tree: State, left: number, right: number): Steps<State> {
  if (left > right) {
    throw new InputError(
      `Przedział [${left}, ${right}) kończy się przed swoim początkiem.`,
    );
  }
  const {nodes, answers} = tree;
  const state = {...tree};
  let sum = 0;
  for (const query of decomposeRange(nodes.length / 2, left, right)) {
    state.query = query;
    sum = query.takenNodes.reduce((total, v) => total + nodes[v], 0);
    yield {
      state,
      line: QUERY_LINES[query.action],
      counters: {i: query.i, j: query.j, 'L + R': sum},
      message: describeQuery(query, nodes),
    };
  }
  answers.push(sum);
  yield {
    state,
    line: 7,
    message: `Suma przedziału [${left}, ${right}) wynosi ${formatDecimal(sum)}.`,
  };
}

function* runUpdate(tree: State, index: number, delta: number): Steps<State> {
  const {nodes} = tree;
  const leaf = nodes.length / 2 + index;
  if (Math.abs(nodes[leaf] + delta) > MAX_VALUE) {
    throw new InputError(
      `Po tej zmianie a[${index}] wyjdzie poza zakres od −${MAX_VALUE} do ${MAX_VALUE}.`,
    );
  }
  const updatedNodes: number[] = [];
  for (const v of addValue(nodes, index, delta)) {
    updatedNodes.push(v);
    const value = formatDecimal(nodes[v]);
    yield {
      state: {...tree, updatedNodes},
      line: v === leaf ? 9 : 10,
      message:
        v === leaf
          ? `Do a[${index}] dodajemy ${formatDecimal(delta)}, czyli wpisujemy ${value} do liścia ${v}.`
          : `Przeliczamy rodzica: t[${v}] = t[${2 * v}] + t[${2 * v + 1}] = ${value}.`,
    };
  }
}

function parseOperation([type, first, second]: number[]): Operation {
  return type === 0
    ? {type: 'add', index: first, delta: second}
    : {type: 'query', left: first, right: second};
}

const valueLimits = {min: -MAX_VALUE, max: MAX_VALUE};
const indexLimits = {min: 0, max: MAX_LENGTH - 1};
const boundaryLimits = {min: 0, max: MAX_LENGTH};

export default defineExample({
  title: 'Drzewo przedziałowe',
  fields: {
    values: defineIntegerListField({
      label: 'Początkowa tablica',
      default: SAMPLE_VALUES,
      maxLength: MAX_LENGTH,
      ...valueLimits,
    }),
    history: defineOperationsField({
      parameters: {
        index: defineIntegerField({label: 'p', default: 3, ...indexLimits}),
        delta: defineIntegerField({label: 'x', default: 8, ...valueLimits}),
        left: defineIntegerField({label: 'ℓ', default: 2, ...boundaryLimits}),
        right: defineIntegerField({label: 'r', default: 8, ...boundaryLimits}),
      },
      operations: {
        add: {label: 'Zwiększ a[p] o x', parameters: ['index', 'delta']},
        query: {label: 'Zsumuj [ℓ, r)', parameters: ['left', 'right']},
      },
      default: [SAMPLE_QUERY],
    }),
  },
  random(random) {
    const left = random.integer(0, MAX_LENGTH - 3);
    const right = random.integer(left + 3, MAX_LENGTH);
    return {
      values: random.integers(MAX_LENGTH, 1, 12),
      history: [{type: 'query' as const, left, right}],
    };
  },
  pseudocode: [
    'funkcja zapytaj(l, r)',
    '  i ← m + l, j ← m + r',
    '  dopóki i < j wykonuj',
    '    nieparzyste i: weź t[i], i ← i + 1',
    '    nieparzyste j: j ← j − 1, weź t[j]',
    '    i ← i div 2, j ← j div 2',
    '  zwróć sumę wziętych węzłów',
    'funkcja zwiększ(p, x)',
    '  t[m + p] ← t[m + p] + x',
    '  przelicz przodków liścia od dołu',
  ],
  *run({values, history}): Steps<State> {
    const tree: State = {nodes: buildTree(values), answers: []};
    yield {
      state: tree,
      message: `Drzewo jest zbudowane. Liście zaczynają się od numeru m = ${tree.nodes.length / 2}.`,
    };
    for (const operation of history) {
      const end =
        operation.type === 'add' ? operation.index + 1 : operation.right;
      // Skipping keeps an old history valid when the array gets shorter.
      if (end > values.length) {
        yield {
          state: tree,
          message: `Pomijamy operację, bo element a[${end - 1}] leży poza tablicą.`,
        };
      } else if (operation.type === 'add') {
        yield* runUpdate(tree, operation.index, operation.delta);
      } else {
        yield* runQuery(tree, operation.left, operation.right);
      }
    }
  },
  draw({nodes, query, updatedNodes = []}, {input}) {
    function getTone(v: number): Tone | false {
      if (!query) {
        return updatedNodes.includes(v) && 'warning';
      }
      return query.takenNodes.includes(v)
        ? 'success'
        : query.i <= v && v < query.j && 'primary';
    }

    return drawSegmentTree(nodes, input.values.length, getTone);
  },
  centered: true,
  legend: {
    primary: 'do policzenia',
    success: 'doliczony',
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
