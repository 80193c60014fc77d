import {
  drawArrayRows,
  drawFlowchart,
  drawGraph,
  drawLabel,
  overlay,
  type Drawing,
} from '@kit';
import {formatState, runTuringMachine} from './algorithm';
import {INCREMENT_RULES} from './machines';

function drawStateDiagram(): Drawing {
  const edges: {from: number; to: number; label: string}[] = [];
  for (const [from, symbol, to, writtenSymbol, move] of INCREMENT_RULES) {
    const label = `${symbol} → ${writtenSymbol}, ${move}`;
    const parallelEdge = edges.find(
      edge => edge.from === from && edge.to === to,
    );
    if (parallelEdge) {
      parallelEdge.label += `\n${label}`;
    } else {
      edges.push({from, to, label});
    }
  }
  return drawGraph(
    {vertices: 3, directed: true, labels: [0, 1, 2].map(formatState), edges},
    {
      // On a horizontal edge, the underscore in a label merges with the line.
      positions: [
        [0, 0],
        [1, 1.3],
        [2, 0],
      ],
      start: 0,
      accepting: [2],
    },
  );
}

function drawTrace(): Drawing {
  const configurations = [...runTuringMachine(INCREMENT_RULES, '1011', 1)];
  const rows = drawArrayRows(
    configurations.map(({tape, head, stepCount}) => ({
      label: stepCount === 0 ? 'start' : `krok ${stepCount}`,
      values: tape,
      tones: {[head]: {tone: 'primary', solid: true}},
    })),
    {cellWidth: 32, cellHeight: 28, rowGap: 5},
  );
  const stateLabels = configurations.map(({tape, state}, row) =>
    drawLabel(
      formatState(state),
      rows.getCellBox(row, tape.length - 1),
      'right',
      {
        gap: 10,
        size: 15,
      },
    ),
  );
  return overlay(rows, stateLabels);
}

export const flowchart = drawFlowchart([
  {input: 'δ, taśma'},
  'q ← 0\ni ← 0',
  {
    while: 'jest reguła\nδ(q, taśma[i])',
    do: [
      '(q, s, ruch) ← δ(q, taśma[i])\ntaśma[i] ← s',
      {if: 'ruch = P', then: ['i ← i + 1'], else: ['i ← i − 1']},
    ],
  },
  {output: 'q, taśma'},
]);

export const stateDiagram = drawStateDiagram();

export const trace = drawTrace();
