import type {Random} from '@tools/cases/random';
import {getDistance, type Point} from '@tools/kit/core';
import type {GraphRules} from './graphField';
import {isEdgeObstructed, type GraphInput, type InputEdge} from './graphInput';

type VertexPair = Omit<InputEdge, 'weight'>;

const FORWARD_PROBABILITY = 0.75;

function getOrientation(start: Point, end: Point, point: Point): number {
  return (
    (end.x - start.x) * (point.y - start.y) -
    (end.y - start.y) * (point.x - start.x)
  );
}

function areEdgesCrossing(
  first: VertexPair,
  second: VertexPair,
  positions: readonly Point[],
): boolean {
  const isStraddling = (line: VertexPair, {from, to}: VertexPair): boolean =>
    getOrientation(positions[line.from], positions[line.to], positions[from]) *
      getOrientation(positions[line.from], positions[line.to], positions[to]) <
    0;
  return isStraddling(first, second) && isStraddling(second, first);
}

/** Returns a maximal set of edges that cross neither a vertex nor each other. */
function generatePlanarPairs(
  random: Random,
  positions: readonly Point[],
): VertexPair[] {
  const candidates = positions
    .flatMap((end, to) =>
      positions.slice(0, to).map((start, from) => ({
        from,
        to,
        cost: getDistance(start, end) * random.real(1, 1.3),
      })),
    )
    .filter(pair => !isEdgeObstructed(pair, positions))
    .sort((first, second) => first.cost - second.cost);
  const pairs: VertexPair[] = [];
  for (const candidate of candidates) {
    if (!pairs.some(pair => areEdgesCrossing(pair, candidate, positions))) {
      pairs.push(candidate);
    }
  }
  return pairs;
}

/** Joins the vertices of `template` with new edges: a spanning tree, then others. */
export function generateGraph(
  random: Random,
  template: GraphInput,
  {directed, weights}: GraphRules,
): GraphInput {
  let components = template.positions.map((_, vertex) => vertex);
  const treePairs: VertexPair[] = [];
  const otherPairs: VertexPair[] = [];
  for (const pair of random.shuffle(
    generatePlanarPairs(random, template.positions),
  )) {
    const kept = components[pair.from];
    const merged = components[pair.to];
    (kept === merged ? otherPairs : treePairs).push(pair);
    components = components.map(component =>
      component === merged ? kept : component,
    );
  }
  const edges = [...treePairs, ...otherPairs]
    .slice(0, template.edges.length)
    .map(({from, to}) => {
      const weight = weights ? random.integer(weights.min, weights.max) : 1;
      // Mostly forward, so that vertex 0 reaches most of a directed graph.
      const isForward =
        !directed || from === 0 || random.boolean(FORWARD_PROBABILITY);
      return isForward ? {from, to, weight} : {from: to, to: from, weight};
    });
  edges.sort(
    (first, second) => first.from - second.from || first.to - second.to,
  );
  return {...template, edges};
}
