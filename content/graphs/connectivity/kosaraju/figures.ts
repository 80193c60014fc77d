import {
  drawArray,
  drawGraph,
  drawLabel,
  overlay,
  stackVertically,
  type Tone,
} from '@kit';
import {createGraphInput} from '@player';
import {findSccKosaraju, listComponents, SAMPLE_GRAPH} from './algorithm';

const COMPONENT_TONES: Tone[] = ['primary', 'success', 'warning', 'accent'];

const input = createGraphInput(SAMPLE_GRAPH);
const states = [...findSccKosaraju(input)];
const finalState = states[states.length - 1];
const {order, components} = finalState;
const members = listComponents(finalState);
const groups = members.map((vertices, index) => ({
  vertices,
  tone: COMPONENT_TONES[index],
}));
const roots = states
  .filter(({action}) => action === 'close')
  .map(({vertex}) => vertex);

export const streets = drawGraph(
  {
    vertices: input.vertexCount,
    edges: input.edges.map(({from, to}) => ({from, to})),
    directed: true,
  },
  {positions: input.positions, height: 220, groups},
);

export const secondPass = stackVertically([
  drawGraph(
    {
      vertices: input.vertexCount,
      edges: input.edges.map(({from, to}) => ({
        from: to,
        to: from,
        dashed: components[from] !== components[to],
      })),
      directed: true,
    },
    {
      positions: input.positions,
      height: 220,
      groups: groups.map((group, index) => ({...group, label: `c = ${index}`})),
    },
  ),
  drawArray(order, {
    label: 'P',
    indexes: false,
    tones: index => COMPONENT_TONES[components[order[index]]],
    pointers: roots.map((root, component) => ({
      index: order.indexOf(root),
      label: `c = ${component}`,
      tone: COMPONENT_TONES[component],
    })),
  }),
]);

const componentGraph = drawGraph(
  {
    vertices: members.length,
    labels: members.map(vertices => `{${vertices.join(', ')}}`),
    edges: input.edges
      .map(({from, to}) => ({from: components[from], to: components[to]}))
      .filter(({from, to}) => from !== to),
    directed: true,
  },
  {
    method: 'line',
    tones: COMPONENT_TONES,
    margin: 0,
  },
);

export const condensation = overlay(
  componentGraph,
  COMPONENT_TONES.map((tone, component) =>
    drawLabel(
      `c = ${component}`,
      componentGraph.getVertexBox(component),
      'bottom',
      {tone},
    ),
  ),
);
