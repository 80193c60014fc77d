import {createRandom} from '@cases';
import {addLegend, drawBarChart, drawTree} from '@kit';

interface Item {
  weight: number;
  value: number;
}

interface SearchNode {
  /** For each decided item, whether it is taken. */
  decisions: boolean[];
  value: number;
  bound: number;
  children: SearchNode[];
}

/** An upper bound on the value that `items` can add within `capacity`. */
type BoundFunction = (items: Item[], capacity: number) => number;

const CAPACITY = 13;
const ITEMS: Item[] = [
  {weight: 5, value: 50},
  {weight: 4, value: 36},
  {weight: 8, value: 64},
  {weight: 7, value: 42},
  {weight: 3, value: 12},
];

function computeFractionalBound(items: Item[], capacity: number): number {
  let bound = 0;
  let freeCapacity = capacity;
  for (const {weight, value} of items) {
    if (weight > freeCapacity) {
      return bound + Math.floor((freeCapacity * value) / weight);
    }
    freeCapacity -= weight;
    bound += value;
  }
  return bound;
}

function sumValues(items: Item[]): number {
  return items.reduce((sum, item) => sum + item.value, 0);
}

function getInfiniteBound(items: Item[]): number {
  return items.length > 0 ? Infinity : 0;
}

/** Runs the search. The returned tree keeps nodes down to `maxStoredDepth`. */
function runSearch(
  items: Item[],
  capacity: number,
  computeBound: BoundFunction,
  maxStoredDepth = 0,
) {
  const suffixes = [...items.map((_, index) => items.slice(index)), []];
  let bestValue = 0;
  let nodeCount = 0;

  function visitNode(
    decisions: boolean[],
    freeCapacity: number,
    value: number,
  ): SearchNode {
    const depth = decisions.length;
    const bound = value + computeBound(suffixes[depth], freeCapacity);
    const children: SearchNode[] = [];
    nodeCount++;
    bestValue = Math.max(bestValue, value);
    if (bound > bestValue) {
      const item = items[depth];
      if (item.weight <= freeCapacity) {
        children.push(
          visitNode(
            [...decisions, true],
            freeCapacity - item.weight,
            value + item.value,
          ),
        );
      }
      children.push(visitNode([...decisions, false], freeCapacity, value));
    }
    return {
      decisions,
      value,
      bound,
      children: depth < maxStoredDepth ? children : [],
    };
  }

  const root = visitNode([], capacity, 0);
  return {root, bestValue, nodeCount};
}

const sample = runSearch(ITEMS, CAPACITY, computeFractionalBound, ITEMS.length);

export const searchTree = addLegend(
  drawTree<SearchNode>(sample.root, {
    children: node => node.children,
    labels: node => `≤ ${node.bound}\nz = ${node.value}`,
    shapes: 'box',
    levelGap: 38,
    edges: ({decisions}) => ({
      label: `${decisions.at(-1) ? 'weź' : 'pomiń'} ${decisions.length - 1}`,
    }),
    tones: node =>
      node.value === sample.bestValue
        ? 'success'
        : node.children.length === 0 && 'danger',
  }),
  [
    {tone: 'success', label: 'optimum'},
    {tone: 'danger', label: 'niżej nie ma nic ponad rekord'},
  ],
);

const random = createRandom(1960);
const randomItems = random
  .array(20, () => ({
    weight: random.integer(1, 1000),
    value: random.integer(1, 1000),
  }))
  .sort((a, b) => b.value * a.weight - a.value * b.weight);
const totalWeight = randomItems.reduce((sum, item) => sum + item.weight, 0);

function countNodes(computeBound: BoundFunction): number {
  const capacity = Math.floor(totalWeight / 2);
  return runSearch(randomItems, capacity, computeBound).nodeCount;
}

export const nodeCounts = drawBarChart(
  [
    {label: 'bez ograniczenia', value: countNodes(getInfiniteBound)},
    {label: 'suma pozostałych\nwartości', value: countNodes(sumValues)},
    {
      label: 'plecak ciągły',
      value: countNodes(computeFractionalBound),
      tone: 'success',
    },
  ],
  {horizontal: true, log: true, title: 'węzły (skala logarytmiczna)'},
);
