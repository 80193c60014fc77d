import {formatLines} from '@cases';
import {drawTree, type Drawing, type Tone} from '@kit';
import {
  InputError,
  defineExample,
  defineIntegerListField,
  defineRowsField,
  readNumbers,
  type Steps,
} from '@player';
import {
  SAMPLE_PARENTS,
  buildJumpTable,
  findLca,
  listChildren,
  type State,
} from './algorithm';

interface ExampleState extends State {
  answers: number[];
}

interface Query {
  u: number;
  v: number;
}

const MAX_VERTEX = SAMPLE_PARENTS.length - 1;
const MAX_HEIGHT = 7;
const MAX_LEAF_COUNT = 7;

const LINES: Record<State['action'], number[]> = {
  start: [1],
  skip: [3],
  lift: [3, 4],
  aligned: [5],
  meet: [5],
  reject: [7],
  jump: [7, 8],
  finish: [9],
};

function validateInput(
  parents: number[],
  depths: number[],
  queries: Query[],
): void {
  const vertexCount = depths.length;
  const maxParent = Math.max(...parents);
  if (maxParent >= vertexCount) {
    throw new InputError(
      `Rodzic ${maxParent} nie istnieje: ostatni wierzchołek ma numer ${vertexCount - 1}.`,
      'parents',
    );
  }
  if (depths.includes(-1)) {
    throw new InputError(
      `Z wierzchołka ${depths.indexOf(-1)} nie da się dojść do korzenia 0, bo rodzice tworzą cykl.`,
      'parents',
    );
  }
  const height = Math.max(...depths);
  if (height > MAX_HEIGHT) {
    throw new InputError(
      `Drzewo ma wysokość ${height}, a na rysunku mieści się najwyżej ${MAX_HEIGHT}.`,
      'parents',
    );
  }
  const leafCount = vertexCount - new Set(parents).size;
  if (leafCount > MAX_LEAF_COUNT) {
    throw new InputError(
      `Drzewo ma ${leafCount} liści, a na rysunku mieści się najwyżej ${MAX_LEAF_COUNT}.`,
      'parents',
    );
  }
  const maxQueryVertex = Math.max(...queries.flatMap(({u, v}) => [u, v]));
  if (maxQueryVertex >= vertexCount) {
    throw new InputError(
      `W drzewie nie ma wierzchołka ${maxQueryVertex}.`,
      'queries',
    );
  }
}

function describeState(
  {action, u, v, jumpLength, jumps, answer}: State,
  depths: number[],
  query: Query,
): string {
  const result = `LCA(${query.u}, ${query.v}) = ${answer}`;
  switch (action) {
    case 'start':
      return `Pytamy o parę ${query.u} i ${query.v}. Bierzemy u = ${u} na głębokości ${depths[u]} oraz v = ${v} na głębokości ${depths[v]}.`;
    case 'skip':
      return `Różnica głębokości wynosi ${depths[u] - depths[v]}, więc skok o ${jumpLength} byłby za długi.`;
    case 'lift':
      return `Podnosimy u o ${jumpLength}, z wierzchołka ${jumps[0].from} do ${u}. Różnica głębokości spada do ${depths[u] - depths[v]}.`;
    case 'aligned':
      return `Wierzchołki ${u} i ${v} są różne i leżą na głębokości ${depths[u]}. Odtąd skaczą razem.`;
    case 'meet':
      return `Mamy u = v = ${u}, więc druga faza jest zbędna: ${result}.`;
    case 'reject':
      return `Skok o ${jumpLength} prowadzi z ${u} i z ${v} do tego samego wierzchołka ${jumps[0].to}. Pomijamy go.`;
    case 'jump':
      return `Skok o ${jumpLength} prowadzi z ${jumps[0].from} do ${u}, a z ${jumps[1].from} do ${v}. To różne wierzchołki, więc go wykonujemy.`;
    case 'finish':
      return `Wierzchołki ${u} i ${v} mają wspólnego rodzica: ${result}.`;
  }
}

function getVertexTone(
  {action, u, v, jumps, answer}: State,
  vertex: number,
): Tone {
  if (vertex === answer) {
    return 'success';
  }
  if (vertex === u || vertex === v) {
    return 'primary';
  }
  return action === 'reject' && vertex === jumps[0].to ? 'danger' : 'neutral';
}

function drawState(state: State, parents: number[]): Drawing {
  const {action, u, v, jumps} = state;
  return drawTree<number>(0, {
    children: vertex => listChildren(parents, vertex),
    nodeSize: 26,
    levelGap: 12,
    noteWidth: 20,
    tones: vertex => getVertexTone(state, vertex),
    notes: u === v ? {[u]: 'u, v'} : {[u]: 'u', [v]: 'v'},
    links: jumps.map(jump => ({
      ...jump,
      tone: action === 'reject' ? 'danger' : 'primary',
      dashed: action === 'reject',
    })),
  });
}

export default defineExample({
  title: 'Najniższy wspólny przodek',
  fields: {
    parents: defineIntegerListField({
      label: 'Rodzice wierzchołków 1, 2, 3, …',
      hint: `Najwyżej ${MAX_VERTEX} liczb. Korzeń ma numer 0. Drzewo może mieć wysokość do ${MAX_HEIGHT} i do ${MAX_LEAF_COUNT} liści.`,
      default: SAMPLE_PARENTS.slice(1),
      min: 0,
      max: MAX_VERTEX,
      maxLength: MAX_VERTEX,
      random: random =>
        random.array(MAX_VERTEX, i => random.integer(Math.max(0, i - 3), i)),
    }),
    queries: defineRowsField({
      label: 'Pary wierzchołków',
      columns: {
        u: {label: 'u', min: 0, max: MAX_VERTEX},
        v: {label: 'v', min: 0, max: MAX_VERTEX},
      },
      default: [
        {u: 13, v: 10},
        {u: 12, v: 3},
      ],
      maxRows: 5,
    }),
  },
  presets: {
    'Dwie gałęzie': {
      parents: [0, 0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10],
      queries: [{u: 11, v: 12}],
    },
    'Drzewo binarne': {
      parents: [0, 0, 1, 1, 2, 2, 3, 3, 4, 4, 5, 5],
      queries: [
        {u: 7, v: 10},
        {u: 6, v: 9},
      ],
    },
  },
  pseudocode: [
    'jeżeli d[u] < d[v] to zamień u z v',
    'dla k = K − 1, …, 0 malejąco wykonuj',
    '  jeżeli d[u] − d[v] ≥ 2^{k} to',
    '    u ← P[k][u]',
    'jeżeli u = v to zwróć u',
    'dla k = K − 1, …, 0 malejąco wykonuj',
    '  jeżeli P[k][u] ≠ P[k][v] to',
    '    u ← P[k][u], v ← P[k][v]',
    'zwróć P[0][u]',
  ],
  *run({parents, queries}): Steps<ExampleState> {
    const table = buildJumpTable([0, ...parents]);
    validateInput(parents, table.depths, queries);
    const answers: number[] = [];
    for (const query of queries) {
      let jumpCount = 0;
      let edgeCount = 0;
      for (const state of findLca(table, query.u, query.v)) {
        if (state.action !== 'reject') {
          jumpCount += state.jumps.length;
          edgeCount += state.jumps.length * state.jumpLength;
        }
        if (state.answer !== undefined) {
          answers.push(state.answer);
        }
        yield {
          state: {...state, answers},
          counters: {Skoki: jumpCount, 'Przebyte krawędzie': edgeCount},
          line: LINES[state.action],
          message: describeState(state, table.depths, query),
        };
      }
    }
  },
  draw: (state, {input}) => drawState(state, [0, ...input.parents]),
  legend: {primary: 'u oraz v', danger: 'pominięty skok', success: 'wynik'},
  programs: {
    parseInput(text) {
      const [n, q, ...numbers] = readNumbers(text);
      const pairs = numbers.slice(n - 1);
      return {
        parents: numbers.slice(0, n - 1),
        queries: Array.from({length: q}, (_, i) => ({
          u: pairs[2 * i],
          v: pairs[2 * i + 1],
        })),
      };
    },
    formatOutput: ({answers}) => formatLines(answers),
  },
});
