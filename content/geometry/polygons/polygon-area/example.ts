import {ORIGIN, createPlane, drawPlane, overlay, type Point} from '@kit';
import {
  defineExample,
  definePointsField,
  formatDecimal,
  readNumbers,
  type Steps,
} from '@player';
import {
  SAMPLE_POLYGON,
  formatEdgeName,
  formatTerm,
  traceShoelace,
  type Edge,
  type ShoelaceStep,
} from './algorithm';
import {isSimplePolygon, listLatticePoints} from './geometry';

interface State {
  current: ShoelaceStep | null;
  area: number | null;
  boundaryPoints: Point[];
  interiorCount: number | null;
}

const plane = createPlane({x: [0, 10], y: [0, 7]});

function computeGcd(a: number, b: number): number {
  return b === 0 ? Math.abs(a) : computeGcd(b, a % b);
}

/** Excludes `b`, which belongs to the next edge. */
function listEdgePoints([a, b]: Edge): Point[] {
  const count = computeGcd(b.x - a.x, b.y - a.y);
  return Array.from({length: count}, (_, index) => ({
    x: a.x + (index * (b.x - a.x)) / count,
    y: a.y + (index * (b.y - a.y)) / count,
  }));
}

function sortAroundCentroid(points: Point[]): Point[] {
  const centerX = points.reduce((sum, {x}) => sum + x, 0) / points.length;
  const centerY = points.reduce((sum, {y}) => sum + y, 0) / points.length;
  const getAngle = ({x, y}: Point) => Math.atan2(y - centerY, x - centerX);
  return [...points].sort((a, b) => getAngle(a) - getAngle(b));
}

function describeTerm(term: number): string {
  if (term === 0) {
    return 'Leży na jednej prostej z początkiem układu, więc suma się nie zmienia.';
  }
  const action = term > 0 ? 'Dodajemy' : 'Odejmujemy';
  return `${action} trójkąt o polu ${formatDecimal(Math.abs(term) / 2)}.`;
}

export default defineExample({
  title: 'Pole wielokąta',
  fields: {
    polygon: definePointsField({
      label: 'Kolejne wierzchołki',
      default: SAMPLE_POLYGON,
      x: plane.x,
      y: plane.y,
      minCount: 3,
      maxCount: 10,
      distinct: true,
    }),
  },
  presets: {
    'Odwrotny kierunek': {polygon: [...SAMPLE_POLYGON].reverse()},
    Kokarda: {
      polygon: [
        {x: 3, y: 1},
        {x: 8, y: 6},
        {x: 8, y: 1},
        {x: 3, y: 6},
      ],
    },
  },
  random: (_random, {polygon}) => ({polygon: sortAroundCentroid(polygon)}),
  hint: 'Przeciągaj wierzchołki. Dotknięcie dodaje nowy na końcu listy albo usuwa istniejący.',
  pseudocode: [
    's ← 0',
    'B ← 0',
    'dla i = 0, 1, …, n − 1 wykonuj',
    '  j ← (i + 1) mod n',
    '  s ← s + x[i]·y[j] − x[j]·y[i]',
    '  B ← B + NWD(x[j]−x[i], y[j]−y[i])',
    'S ← |s| / 2',
    'W ← S − B / 2 + 1',
  ],
  *run({polygon}): Steps<State> {
    const state: State = {
      current: null,
      area: null,
      boundaryPoints: [],
      interiorCount: null,
    };
    yield {
      state,
      line: [1, 2],
      message: `Obejdziemy wielokąt o ${polygon.length} bokach, zaczynając od wierzchołka P_{0}.`,
      counters: {'Suma s': 0, 'Punkty brzegu B': 0},
    };
    const steps = [...traceShoelace(polygon)];
    for (const step of steps) {
      const {index, edge, term} = step;
      state.current = step;
      yield {
        state,
        line: 5,
        message: `Bok ${formatEdgeName(index, polygon.length)} wnosi ${formatTerm(edge)} = ${formatDecimal(term)}. ${describeTerm(term)}`,
        counters: {'Suma s': step.sum},
      };
      const [a, b] = edge;
      const edgePoints = listEdgePoints(edge);
      state.boundaryPoints.push(...edgePoints);
      yield {
        state,
        line: 6,
        message: `Liczba punktów kratowych na tym boku, bez jego końca, to NWD(${formatDecimal(b.x - a.x)}, ${formatDecimal(b.y - a.y)}) = ${edgePoints.length}.`,
        counters: {'Punkty brzegu B': state.boundaryPoints.length},
      };
    }
    const {sum} = steps[steps.length - 1];
    state.current = null;
    state.area = Math.abs(sum) / 2;
    const areaText = formatDecimal(state.area);
    if (!isSimplePolygon(polygon)) {
      yield {
        state,
        line: 7,
        message: `Wzór daje ${areaText}, ale brzeg przecina lub dotyka sam siebie. Ta liczba nie musi być polem, a wzór Picka nie obowiązuje.`,
      };
      return;
    }
    const direction =
      sum > 0 ? 'przeciwny do wskazówek' : 'zgodny ze wskazówkami';
    yield {
      state,
      line: 7,
      message: `Pole to |${formatDecimal(sum)}| / 2 = ${areaText}. Znak sumy oznacza obieg ${direction} zegara.`,
    };
    const boundaryCount = state.boundaryPoints.length;
    state.interiorCount = state.area - boundaryCount / 2 + 1;
    yield {
      state,
      line: 8,
      message: `Pole wynosi ${areaText}, więc liczba punktów kratowych w środku to ${areaText} − ${boundaryCount} / 2 + 1 = ${state.interiorCount}.`,
    };
  },
  draw({current, boundaryPoints, interiorCount}, stage) {
    const {polygon} = stage.input;
    return overlay(
      drawPlane(plane, [
        {polygon},
        current && {
          polygon: [ORIGIN, ...current.edge],
          tone: current.term < 0 ? 'danger' : 'success',
          strokeWidth: 1,
        },
        current && {vector: current.edge, tone: 'primary', strokeWidth: 3},
        {points: polygon, labels: polygon.map((_, index) => `P_{${index}}`)},
        {points: boundaryPoints, tone: 'primary', hollow: true, radius: 5},
        interiorCount !== null && {
          points: listLatticePoints(polygon).interior,
          tone: 'accent',
        },
      ]),
      stage.editPoints('polygon', plane.toDrawing),
    );
  },
  legend: {
    success: 'dodajemy',
    danger: 'odejmujemy',
    primary: 'brzeg',
    accent: 'wnętrze',
  },
  programs: {
    parseInput(text) {
      const [n, ...coordinates] = readNumbers(text);
      const polygon = Array.from({length: n}, (_, index) => ({
        x: coordinates[2 * index],
        y: coordinates[2 * index + 1],
      }));
      return {polygon};
    },
    formatOutput: ({area, boundaryPoints, interiorCount}) =>
      `${area?.toFixed(1)}\n${boundaryPoints.length} ${interiorCount}`,
  },
});
