import {
  addCaption,
  addLegend,
  drawGraph,
  drawGrid,
  drawPlane,
  stackHorizontally,
  type Drawing,
  type Tone,
} from '@kit';

type Matrix = number[][];

interface Route {
  cost: number;
  cities: number[];
}

const WEIGHTS = [
  [0, 3, 5, 9],
  [3, 0, 4, 6],
  [5, 4, 0, 7],
  [9, 6, 7, 0],
];
const CITIES = [0, 1, 2, 3];
const SUBSETS = [[], [1], [2], [3], [1, 2], [1, 3], [2, 3], [1, 2, 3]];
const MAP_POINTS: [number, number][] = [
  [90, 10],
  [75, 40],
  [5, 0],
  [20, 90],
  [50, 0],
  [40, 75],
  [85, 85],
  [15, 30],
  [40, 95],
  [10, 65],
  [55, 65],
];

/** Returns the memoized Held-Karp recurrence d(u, S) for `weights`. */
function createRouteFinder(weights: Matrix) {
  const cache = new Map<string, Route>();

  return function findRoute(u: number, remaining: number[]): Route {
    if (remaining.length === 0) {
      return {cost: weights[u][0], cities: [u, 0]};
    }
    const key = `${u}:${remaining.join()}`;
    const cachedRoute = cache.get(key);
    if (cachedRoute) {
      return cachedRoute;
    }
    let best: Route = {cost: Infinity, cities: []};
    for (const v of remaining) {
      const suffix = findRoute(
        v,
        remaining.filter(city => city !== v),
      );
      const cost = weights[u][v] + suffix.cost;
      if (cost < best.cost) {
        best = {cost, cities: [u, ...suffix.cities]};
      }
    }
    cache.set(key, best);
    return best;
  };
}

function findOptimalTour(weights: Matrix): Route {
  return createRouteFinder(weights)(0, [...weights.keys()].slice(1));
}

function findNearestNeighborTour(weights: Matrix): Route {
  const cities = [0];
  while (cities.length < weights.length) {
    const distances = weights[cities[cities.length - 1]].map((weight, v) =>
      cities.includes(v) ? Infinity : weight,
    );
    cities.push(distances.indexOf(Math.min(...distances)));
  }
  cities.push(0);
  const cost = cities
    .slice(1)
    .reduce((sum, v, index) => sum + weights[cities[index]][v], 0);
  return {cost, cities};
}

function drawTour({cost, cities}: Route, title: string, tone: Tone): Drawing {
  const plane = drawPlane(
    {
      x: [-5, 100],
      y: [-5, 100],
      grid: false,
      axes: false,
      margin: 2,
      maxWidth: 154,
    },
    [
      {polyline: cities.map(city => MAP_POINTS[city]), tone},
      {points: MAP_POINTS.slice(1), tone: 'neutral'},
      {point: MAP_POINTS[0], radius: 6, tone: 'primary'},
    ],
  );
  return addCaption(plane, `${title}\n${cost} km`);
}

const findSampleRoute = createRouteFinder(WEIGHTS);
const tour = findOptimalTour(WEIGHTS).cities;
const tourCells = tour.slice(0, -1).map((city, index): [number, number] => {
  const remainingKey = tour
    .slice(index + 1, -1)
    .sort()
    .join();
  return [SUBSETS.findIndex(subset => subset.join() === remainingKey), city];
});
const mapWeights = MAP_POINTS.map(([x1, y1]) =>
  MAP_POINTS.map(([x2, y2]) => Math.round(Math.hypot(x2 - x1, y2 - y1))),
);

export const roads = addLegend(
  drawGraph(
    {
      vertices: CITIES,
      edges: CITIES.flatMap(u =>
        CITIES.slice(u + 1).map(v => [u, v, WEIGHTS[u][v]]),
      ),
    },
    {
      positions: [
        [0, 3],
        [2, 1.9],
        [2, 0],
        [4, 3],
      ],
      height: 220,
      tones: {0: 'primary'},
      edges: Object.fromEntries(
        tour
          .slice(1)
          .map((v, index) => [`${tour[index]}-${v}`, 'success'] as const),
      ),
    },
  ),
  [
    {tone: 'primary', symbol: 'circle', label: 'piekarnia'},
    {tone: 'success', symbol: 'line', label: 'najkrótsza trasa'},
  ],
);

export const costTable = drawGrid(
  SUBSETS.map(subset =>
    CITIES.map(u =>
      subset.includes(u) ? null : findSampleRoute(u, subset).cost,
    ),
  ),
  {
    rowHeaders: SUBSETS.map(subset =>
      subset.length === 0 ? '∅' : `{${subset.join(', ')}}`,
    ),
    columnHeaders: true,
    rowTitle: 'pozostałe miasta S',
    columnTitle: 'bieżące miasto u',
    cellWidth: 54,
    cellHeight: 32,
    tones(row, column) {
      if (SUBSETS[row].includes(column)) {
        return 'muted';
      }
      return (
        tourCells.some(cell => cell[0] === row && cell[1] === column) &&
        'success'
      );
    },
    arrows: tourCells
      .slice(1)
      .map((to, index) => ({from: tourCells[index], to, tone: 'success'})),
  },
);

export const nearestNeighbor = addLegend(
  stackHorizontally([
    drawTour(
      findNearestNeighborTour(mapWeights),
      'najbliższy sąsiad',
      'warning',
    ),
    drawTour(findOptimalTour(mapWeights), 'optimum', 'success'),
  ]),
  [{tone: 'primary', solid: true, symbol: 'circle', label: 'początek trasy'}],
);
