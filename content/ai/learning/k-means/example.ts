import {addCaption, createPlane, drawPlane, overlay, type Point} from '@kit';
import {
  defineChoiceField,
  defineExample,
  definePointsField,
  formatDecimal,
  readNumbers,
  type Steps,
} from '@player';
import {
  HOUSES,
  INITIAL_CENTERS,
  LOCAL_MINIMUM_CENTERS,
  computeCost,
  getPointName,
  runKMeans,
  type State,
} from './algorithm';
import {CLUSTER_TONES, createClusterMarks, createMoveMarks} from './marks';

const LINES: Record<State['action'], number[]> = {
  start: [1],
  assign: [3, 4],
  finish: [5, 6],
  move: [7, 8, 9],
};

const POINT_LIMITS = {x: [0, 12], y: [0, 8], distinct: true} as const;

// The extra half unit keeps a center's marker clear of the tick labels.
const plane = createPlane({x: [-0.5, 12.5], y: [-0.5, 8.5]});

function formatCenter({x, y}: Point, cluster: number): string {
  return `c_{${cluster}}\u00a0=\u00a0(${formatDecimal(x, 2)};\u00a0${formatDecimal(y, 2)})`;
}

function describeAssignment({
  centers,
  assignment,
  reassigned = [],
}: State): string {
  const transfers = centers.flatMap((_, cluster) => {
    const names = reassigned
      .filter(index => assignment[index] === cluster)
      .map(getPointName);
    return names.length > 0 ? [`${names.join(', ')} do c_{${cluster}}`] : [];
  });
  const suffix =
    reassigned.length < assignment.length ? ' Reszta nie zmienia skupień.' : '';
  return `Wybieramy najbliższe środki i przypisujemy ${transfers.join('; ')}.${suffix}`;
}

function describeMove({centers, assignment}: State): string {
  const results = centers.map((center, cluster) =>
    assignment.includes(cluster)
      ? formatCenter(center, cluster)
      : `c_{${cluster}} zostaje (nie ma punktów)`,
  );
  return `Środkami stają się średnie skupień: ${results.join(', ')}.`;
}

function describeState(state: State): string {
  switch (state.action) {
    case 'start':
      return `Na początku ${state.centers.map(formatCenter).join(', ')}. Żaden punkt nie należy jeszcze do skupienia.`;
    case 'assign':
      return describeAssignment(state);
    case 'move':
      return describeMove(state);
    case 'finish':
      return `Żaden punkt nie zmienia skupienia, więc kończymy z kosztem ${formatDecimal(computeCost(state), 2)}.`;
  }
}

function toPoints(coordinates: number[]): Point[] {
  return Array.from({length: coordinates.length / 2}, (_, i) => ({
    x: coordinates[2 * i],
    y: coordinates[2 * i + 1],
  }));
}

export default defineExample({
  title: 'Algorytm k-średnich',
  fields: {
    editedField: defineChoiceField({
      label: 'Dotyk na rysunku zmienia',
      default: 'points',
      options: {points: 'Punkty', centers: 'Środki'},
    }),
    points: definePointsField({
      label: 'Punkty',
      default: HOUSES,
      maxCount: 14,
      ...POINT_LIMITS,
    }),
    centers: definePointsField({
      label: 'Środki początkowe',
      default: INITIAL_CENTERS,
      maxCount: CLUSTER_TONES.length,
      ...POINT_LIMITS,
    }),
  },
  presets: {
    'Minimum lokalne': {points: HOUSES, centers: LOCAL_MINIMUM_CENTERS},
    'Puste skupienie': {
      points: HOUSES,
      centers: [
        {x: 4, y: 4},
        {x: 9, y: 3},
        {x: 0, y: 8},
      ],
    },
    'Punkty na prostej': {
      points: Array.from({length: 11}, (_, i) => ({x: i + 1, y: 4})),
      centers: [
        {x: 1, y: 1},
        {x: 2, y: 1},
      ],
    },
  },
  pseudocode: [
    'a[0..n − 1] ← brak',
    'powtarzaj',
    '  dla i = 0, …, n − 1 wykonuj',
    '    a[i] ← numer najbliższego środka',
    '  jeżeli w a nie było zmian to',
    '    zwróć a, c',
    '  dla j = 0, …, k − 1 wykonuj',
    '    jeżeli skupienie j ma punkty to',
    '      c[j] ← średnia tych punktów',
  ],
  *run({points, centers}): Steps<State> {
    let iteration = 0;
    for (const state of runKMeans(points, centers)) {
      if (state.action === 'assign' || state.action === 'finish') {
        iteration++;
      }
      const cost =
        state.action === 'start' ? '–' : formatDecimal(computeCost(state), 2);
      yield {
        state,
        line: LINES[state.action],
        counters: {Iteracja: iteration, 'Koszt J': cost},
        message: describeState(state),
      };
    }
  },
  draw(state, stage) {
    const {editedField, centers: initialCenters} = stage.input;
    const otherField = editedField === 'points' ? 'centers' : 'points';
    return addCaption(
      overlay(
        drawPlane(plane, [
          // The drag handles stay at the initial centers in every step.
          editedField === 'centers' && {
            points: initialCenters,
            tone: 'muted',
            radius: 10,
          },
          ...createMoveMarks(state),
          ...createClusterMarks(state, {isCompact: false}),
        ]),
        // The last target takes the touches. The first only keeps the form
        // from showing a second plane for `otherField`.
        stage.editPoints(otherField, plane.toDrawing),
        stage.editPoints(editedField, plane.toDrawing),
      ),
      '● punkt, ○ środek skupienia',
    );
  },
  hint: 'Dotykiem przesuwasz, dodajesz i usuwasz punkty albo środki, zależnie od wyboru poniżej.',
  programs: {
    parseInput(text) {
      const [count, dimension, , ...coordinates] = readNumbers(text);
      if (dimension !== 2) {
        return null;
      }
      const points = toPoints(coordinates);
      return {points: points.slice(0, count), centers: points.slice(count)};
    },
    formatOutput: state =>
      [
        computeCost(state).toFixed(4),
        state.assignment.join(' '),
        ...state.centers.map(({x, y}) => `${x.toFixed(4)} ${y.toFixed(4)}`),
      ].join('\n'),
  },
});
