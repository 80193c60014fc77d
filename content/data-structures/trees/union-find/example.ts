import {formatLines} from '@cases';
import {drawArray, overlay, placeAt, type Drawing, type Tone} from '@kit';
import {
  InputError,
  defineExample,
  defineIntegerField,
  defineOperationsField,
  readNumbers,
  type Steps,
} from '@player';
import {
  SAMPLE_QUERY,
  SAMPLE_SIZE,
  SAMPLE_STEPS,
  createForest,
  createUnions,
  runOperation,
  type Forest,
  type ForestEvent,
  type Operation,
} from './algorithm';
import {drawSets} from './drawing';

interface Highlight {
  nodes: number[];
  tone: Tone;
}

interface State extends Highlight {
  forest: Forest;
  answers: number[];
}

const MAX_SIZE = 10;
const FOREST_TOP = {x: 0, y: 12};

const LINES: Record<ForestEvent['action'], number[]> = {
  find: [2],
  compress: [3],
  compare: [5, 6],
  link: [7, 8],
};
const QUERY_LINE = 10;

function describeRoots(
  [a, b]: [number, number],
  {type, u, v}: Operation,
  {sizes}: Forest,
): string {
  if (type === 'query') {
    return a === b
      ? `Elementy ${u} i ${v} mają wspólny korzeń ${a}, więc są w jednym zbiorze.`
      : `Korzenie ${a} i ${b} są różne, więc ${u} i ${v} należą do różnych zbiorów.`;
  }
  return a === b
    ? `Elementy ${u} i ${v} mają już wspólny korzeń ${a}. Nie ma czego łączyć.`
    : `Łączymy zbiory o korzeniach ${a} i ${b}. Ich rozmiary to ${sizes[a]} i ${sizes[b]}.`;
}

function describeEvent(
  event: ForestEvent,
  operation: Operation,
  forest: Forest,
): string {
  switch (event.action) {
    case 'find':
      return event.path.length === 1
        ? `Element ${event.path[0]} sam jest korzeniem.`
        : `Szukamy korzenia dla elementu ${event.path[0]}: ${event.path.join(' → ')}.`;
    case 'compress':
      return `Kompresja ścieżki: przepinamy ${event.node} wprost do korzenia ${event.root}.`;
    case 'compare':
      return describeRoots(event.roots, operation, forest);
    case 'link':
      return `Podczepiamy ${event.node} pod ${event.root}. Rozmiar zbioru rośnie do ${forest.sizes[event.root]}.`;
  }
}

function getHighlight(event: ForestEvent): Highlight {
  switch (event.action) {
    case 'find':
      return {nodes: event.path, tone: 'primary'};
    case 'compare':
      return {nodes: event.roots, tone: 'success'};
    default:
      return {nodes: [event.node], tone: 'warning'};
  }
}

function validateOperation({u, v}: Operation, size: number): void {
  if (Math.max(u, v) >= size) {
    throw new InputError(
      `Operacja używa elementu ${Math.max(u, v)}, a dla n = ${size} ostatni ma numer ${size - 1}. Zwiększ n albo zmień operacje.`,
    );
  }
}

/** The array stays in position while the forest below it changes size. */
function drawState({forest, nodes, tone}: State): Drawing {
  const parents = drawArray(forest.parents, {
    label: 'p',
    tones: index => nodes.includes(index) && tone,
    cellHeight: 28,
  });
  return overlay(
    placeAt(parents, {x: 0, y: 0}, 'bottom'),
    placeAt(drawSets(forest, nodes, tone), FOREST_TOP, 'top'),
  );
}

function defineElementField(label: string, defaultValue: number) {
  return defineIntegerField({
    label,
    default: defaultValue,
    min: 0,
    max: MAX_SIZE - 1,
  });
}

export default defineExample({
  title: 'Zbiory rozłączne',
  fields: {
    size: defineIntegerField({
      label: 'Liczba elementów n',
      default: SAMPLE_SIZE,
      min: 1,
      max: MAX_SIZE,
      random: false,
    }),
    history: defineOperationsField({
      parameters: {
        u: defineElementField('Element u', 3),
        v: defineElementField('Element v', 5),
      },
      operations: {
        unite: {label: 'Połącz', parameters: ['u', 'v']},
        query: {label: 'Sprawdź', parameters: ['u', 'v']},
      },
      default: [...SAMPLE_STEPS.flat(), SAMPLE_QUERY],
    }),
  },
  presets: {
    'Cztery pary': {size: SAMPLE_SIZE, history: SAMPLE_STEPS[0]},
    Cykl: {size: 4, history: createUnions([1, 0], [2, 1], [3, 2], [0, 3])},
  },
  random: (random, {size}) => ({
    history: random.array(size - 1, (): Operation => {
      const [u, v] = random.shuffle([...new Array(size).keys()]);
      return {type: 'unite', u, v};
    }),
  }),
  pseudocode: [
    'funkcja znajdź(v)',
    '  idź od v do korzenia r',
    '  przepnij ścieżkę do r, zwróć r',
    'funkcja połącz(u, v)',
    '  a ← znajdź(u), b ← znajdź(v)',
    '  jeżeli a = b to zwróć fałsz',
    '  jeżeli s[a] < s[b] to zamień a z b',
    '  p[b] ← a, s[a] ← s[a] + s[b]',
    'funkcja sprawdź(u, v)',
    '  zwróć znajdź(u) = znajdź(v)',
  ],
  *run({size, history}): Steps<State> {
    const forest = createForest(size);
    const answers: number[] = [];
    const counters = {Zbiory: size, 'Kroki w górę': 0};
    yield {
      state: {forest, answers, nodes: [], tone: 'neutral'},
      counters,
      message: 'Każdy element tworzy osobny zbiór i jest własnym rodzicem.',
    };
    for (const operation of history) {
      validateOperation(operation, size);
      for (const event of runOperation(forest, operation)) {
        const isAnswer =
          event.action === 'compare' && operation.type === 'query';
        if (isAnswer) {
          answers.push(event.roots[0] === event.roots[1] ? 1 : 0);
        } else if (event.action === 'find') {
          counters['Kroki w górę'] += event.path.length - 1;
        } else if (event.action === 'link') {
          counters.Zbiory--;
        }
        yield {
          state: {forest, answers, ...getHighlight(event)},
          counters,
          line: isAnswer ? QUERY_LINE : LINES[event.action],
          message: describeEvent(event, operation, forest),
        };
      }
    }
  },
  draw: drawState,
  legend: {
    primary: 'ścieżka do korzenia',
    success: 'reprezentant',
    warning: 'ma nowego rodzica',
  },
  programs: {
    parseInput(text) {
      const [[size], ...rows] = text.trim().split('\n').map(readNumbers);
      return {
        size,
        history: rows.map(([type, u, v]): Operation => ({
          type: type === 0 ? 'unite' : 'query',
          u,
          v,
        })),
      };
    },
    formatOutput: ({answers}) => formatLines(answers),
  },
});
