import {drawGraph, type Drawing, type EdgeStyle, type Tone} from '@kit';
import type {GraphInput} from '@player';
import {NO_COLOR, type State} from './algorithm';

export const COLOR_NAMES = ['A', 'B'];
export const COLOR_TONES: Tone[] = ['info', 'accent'];

function isCycleEdge(cycle: number[], from: number, to: number): boolean {
  return cycle.some((u, index) => {
    const v = cycle[(index + 1) % cycle.length];
    return (u === from && v === to) || (u === to && v === from);
  });
}

export function drawColoring(
  state: State,
  {vertexCount, edges, positions}: GraphInput,
  height: number,
): Drawing {
  const {colors} = state;

  function getEdgeStyle(index: number): EdgeStyle {
    if (index === state.edgeIndex) {
      return {tone: state.action === 'conflict' ? 'danger' : 'primary'};
    }
    const {from, to} = edges[index];
    return isCycleEdge(state.oddCycle, from, to) ? {tone: 'danger'} : {};
  }

  return drawGraph(
    {vertices: vertexCount, edges: edges.map(({from, to}) => ({from, to}))},
    {
      positions,
      height,
      tones: vertex =>
        colors[vertex] !== NO_COLOR && {
          tone: COLOR_TONES[colors[vertex]],
          solid: vertex === state.vertex,
        },
      notes: vertex =>
        colors[vertex] !== NO_COLOR && COLOR_NAMES[colors[vertex]],
      edges: (_, index) => getEdgeStyle(index),
    },
  );
}
