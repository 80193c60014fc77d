import {drawGraph, type Drawing, type EdgeStyle, type GraphOptions} from '@kit';
import type {Edge, Graph, State} from './algorithm';

export function getRightLabel(right: number): string {
  return String.fromCharCode('A'.charCodeAt(0) + right);
}

/** A left vertex's id is its number as a string, a right one's its letter. */
export function drawMatching(
  graph: Graph,
  {partners, path}: Pick<State, 'partners' | 'path'>,
  options: GraphOptions<string>,
): Drawing {
  function getEdgeStyle({left, right}: Edge): EdgeStyle {
    if (partners[right] === left) {
      return {tone: 'success'};
    }
    return path.some(edge => edge.left === left && edge.right === right)
      ? {tone: 'primary', dashed: true, thick: true}
      : {};
  }

  const positions: Record<string, number[]> = Object.fromEntries([
    ...graph.map((_, left) => [String(left), [0, left]]),
    ...partners.map((_, right) => [getRightLabel(right), [4, right]]),
  ]);
  const edges = graph.flatMap((neighbors, left) =>
    neighbors.map(right => ({
      from: String(left),
      to: getRightLabel(right),
      bend: 0,
      ...getEdgeStyle({left, right}),
    })),
  );
  return drawGraph(
    {vertices: Object.keys(positions), edges},
    {positions, margin: 0, radius: 13, ...options},
  );
}
