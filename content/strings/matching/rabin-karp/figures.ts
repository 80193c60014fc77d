import {
  addLegend,
  drawArrayRows,
  drawFlowchart,
  type ArrayRow,
  type CellTone,
} from '@kit';
import {searchRabinKarp, type State} from './algorithm';

const INPUT = {text: '6183527146', pattern: '527', base: 10, modulus: 13};
const VERDICT_TONES: Partial<Record<State['action'], CellTone>> = {
  reject: 'muted',
  collide: {tone: 'danger', dashed: true},
  report: {tone: 'success', solid: true},
};

export const flowchart = drawFlowchart([
  {input: 't, p'},
  'w ← B^{m−1} mod M\ncel ← H(p)\nh ← H(t[0..m − 1])',
  {
    for: 's',
    from: 0,
    to: 'n − m',
    do: [
      {if: 'h = cel', then: [{if: 'okno = p', then: [{output: 's'}]}]},
      {if: 's < n − m', then: ['usuń t[s] z hasza h\ndopisz t[s + m] do h']},
    ],
  },
]);

function createWindowRow({action, windowHashes}: State): ArrayRow {
  const start = windowHashes.length - 1;
  return {
    label: `h_{${start}} = ${windowHashes[start]}`,
    values: INPUT.text.slice(start, start + INPUT.pattern.length),
    offset: start,
    tone: VERDICT_TONES[action],
  };
}

const verdictStates = [...searchRabinKarp(INPUT)].filter(
  ({action}) => action in VERDICT_TONES,
);

export const windows = addLegend(
  drawArrayRows(
    [
      {label: 't', values: INPUT.text, indexes: true},
      ...verdictStates.map(createWindowRow),
    ],
    {rowGap: 4},
  ),
  [
    {tone: 'muted', label: 'inny hasz'},
    {tone: 'danger', dashed: true, label: 'kolizja'},
    {tone: 'success', solid: true, label: 'wystąpienie'},
  ],
);
