import {drawGraph, type Drawing, type Tone} from '@kit';
import {formatDecimal, type GraphInput} from '@player';
import type {State} from './algorithm';

function getEdgeTone(
  {edge, previous, cycle}: State,
  from: number,
  to: number,
): Tone | false {
  if (from === edge?.from && to === edge.to) {
    return 'primary';
  }
  if (previous[to] !== from) {
    return false;
  }
  return cycle.includes(to) ? 'danger' : 'success';
}

function getVertexTone({action, edge, cycle}: State, vertex: number): Tone {
  if (cycle.includes(vertex)) {
    return 'danger';
  }
  return action === 'improve' && vertex === edge?.to ? 'warning' : 'neutral';
}

export function drawState(
  state: State,
  {vertexCount, edges, positions}: GraphInput,
): Drawing {
  return drawGraph(
    {vertices: vertexCount, edges, directed: true},
    {
      positions,
      height: 200,
      tones: vertex => getVertexTone(state, vertex),
      notes: vertex => `d = ${formatDecimal(state.distances[vertex])}`,
      edges: ({from, to}) => getEdgeTone(state, from, to),
    },
  );
}
