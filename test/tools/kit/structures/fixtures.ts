import {flattenPath, type Drawing, type GraphEdge, type Point} from '@kit';
import {createRandom, type Random} from '@tools/cases/random';
import {findDrawingFaults} from '@tools/kit/checks/findDrawingFaults';

const SEED_COUNT = 12;

export interface SearchNode {
  key: number;
  left: SearchNode | null;
  right: SearchNode | null;
}

function insertKey(node: SearchNode | null, key: number): SearchNode {
  if (!node) {
    return {key, left: null, right: null};
  }
  return key < node.key
    ? {...node, left: insertKey(node.left, key)}
    : {...node, right: insertKey(node.right, key)};
}

export function createSearchTree(keys: readonly number[]): SearchNode | null {
  return keys.reduce<SearchNode | null>(insertKey, null);
}

export function createDistinctKeys(random: Random, count: number): number[] {
  return random.shuffle(random.array(99, index => index + 1)).slice(0, count);
}

/** A random spanning tree with further edges, none of them parallel. */
export function createConnectedGraph(
  random: Random,
  vertexCount: number,
  edgeCount: number,
): {vertices: number; edges: GraphEdge<number>[]} {
  const treePairs = random.array(vertexCount - 1, index => [
    random.integer(0, index),
    index + 1,
  ]);
  const otherPairs = random
    .array(vertexCount, to => random.array(to, from => [from, to]))
    .flat()
    .filter(([from, to]) => treePairs[to - 1][0] !== from);
  const edges = [...treePairs, ...random.shuffle(otherPairs)]
    .slice(0, edgeCount)
    .map(pair => {
      const [from, to] = random.shuffle(pair);
      return {from, to, weight: random.integer(-3, 20)};
    });
  return {vertices: vertexCount, edges};
}

export function findFaultsAcrossSeeds(
  createDrawing: (random: Random) => Drawing,
): string[] {
  return Array.from({length: SEED_COUNT}, (_, seed) =>
    findDrawingFaults(createDrawing(createRandom(seed))).map(
      fault => `Seed ${seed}: ${fault}`,
    ),
  ).flat();
}

/** Returns each edge or link as a polyline, without its arrowhead. */
export function getLines({shapes}: Drawing): Point[][] {
  return shapes.flatMap(shape =>
    shape.type === 'path' ? flattenPath(shape.segments) : [],
  );
}

export function getLineStrokes({shapes}: Drawing): (string | undefined)[] {
  return shapes
    .filter(shape => shape.type === 'path')
    .map(({stroke}) => stroke);
}
