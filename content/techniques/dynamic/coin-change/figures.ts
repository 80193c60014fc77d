import {
  addLegend,
  drawArray,
  drawArrayRows,
  drawFlowchart,
  type IndexArc,
} from '@kit';
import {SAMPLE_COINS, SAMPLE_TARGET, makeChange} from './algorithm';

const states = [...makeChange(SAMPLE_COINS, SAMPLE_TARGET)];
const {fewest, lastCoins, change} = states[states.length - 1];

export const flowchart = drawFlowchart([
  {input: 'n, K, c'},
  't[0] ← 0\nt[1..K] ← ∞',
  {
    for: 'x',
    from: 1,
    to: 'K',
    do: [
      {
        for: 'i',
        from: 0,
        to: 'n − 1',
        do: [
          {if: 'c[i] ≤ x', then: ['y ← t[x − c[i]] + 1\nt[x] ← min(t[x], y)']},
        ],
      },
    ],
  },
  {output: 't[K]'},
]);

const candidateArcs = SAMPLE_COINS.map((coin): IndexArc => ({
  from: SAMPLE_TARGET - coin,
  to: SAMPLE_TARGET,
  label: `+${coin}`,
  tone: fewest[SAMPLE_TARGET - coin] === Infinity ? 'danger' : 'warning',
}));

export const candidates = addLegend(
  drawArray(fewest, {
    label: 't',
    cellHeight: 32,
    arcs: candidateArcs,
    tones: amount =>
      amount === SAMPLE_TARGET
        ? 'primary'
        : candidateArcs.find(({from}) => from === amount)?.tone,
  }),
  [
    {tone: 'danger', label: 'ślepa uliczka'},
    {tone: 'warning', label: 'kandydaci'},
    {tone: 'primary', label: 'wynik'},
  ],
);

const changeTones = Object.fromEntries(
  change.map(({amount}) => [amount, 'success'] as const),
);

export const traceback = drawArrayRows(
  [
    {label: 't', values: fewest, indexes: true, tones: changeTones},
    {
      label: 'p',
      values: lastCoins,
      tones: changeTones,
      arcs: change.map(({amount, coin}) => ({
        from: amount,
        to: amount - coin,
        label: `${coin} zł`,
        tone: 'success',
        side: 'bottom',
      })),
    },
  ],
  {cellHeight: 32},
);
