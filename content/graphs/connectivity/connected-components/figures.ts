import {drawFlowchart, drawGraph, drawTable} from '@kit';
import {createGraphInput} from '@player';
import {findComponents, listComponents, SAMPLE_GRAPH} from './algorithm';

const input = createGraphInput(SAMPLE_GRAPH);
const states = [...findComponents(input)];
const expansions = states.filter(({action}) => action === 'expand');

export const flowchart = drawFlowchart([
  {input: 'n, L'},
  'wypełnij c wartością −1\nk ← 0',
  {
    for: 's',
    from: 0,
    to: 'n − 1',
    do: [{if: 'c[s] = −1', then: [{call: 'oznacz(s, k)'}, 'k ← k + 1']}],
  },
  {output: 'k oraz c'},
]);

export const contacts = drawGraph(
  {
    vertices: input.vertexCount,
    edges: input.edges.map(({from, to}) => ({from, to})),
  },
  {
    positions: input.positions,
    height: 190,
    groups: listComponents(states[states.length - 1]).map(
      (vertices, index) => ({
        vertices,
        label: `składowa ${index}`,
      }),
    ),
  },
);

export const trace = drawTable(
  expansions.map(({componentCount, vertex, discovered, stack}) => [
    componentCount,
    vertex,
    discovered.join(', ') || '–',
    stack.join(', ') || 'pusty',
  ]),
  {
    headers: ['k', 'zdjęty', 'nowi sąsiedzi', 'stos'],
    tones: row => expansions[row].stack.length === 0 && 'success',
  },
);
