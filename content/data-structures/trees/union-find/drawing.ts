import {drawParentForest, type Drawing, type Tone} from '@kit';
import type {Forest} from './algorithm';

/** Highlights `nodes` and the arrows that leave them. Roots show their sizes. */
export function drawSets(
  {parents, sizes}: Forest,
  nodes: number[],
  tone: Tone,
): Drawing {
  const getTone = (node: number) => nodes.includes(node) && tone;
  return drawParentForest(parents, {
    tones: getTone,
    edges: getTone,
    notes: node =>
      parents[node] === node && sizes[node] > 1 && `s = ${sizes[node]}`,
    nodeSize: 28,
    levelGap: 20,
  });
}
