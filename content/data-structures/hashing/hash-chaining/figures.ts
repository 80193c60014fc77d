import {
  addTitle,
  drawBuckets,
  drawFlowchart,
  stackHorizontally,
  type Drawing,
  type Tone,
} from '@kit';
import {SAMPLE_OPERATIONS, runOperations, type State} from './algorithm';

const states = [...runOperations(SAMPLE_OPERATIONS)];
const removalIndex = states.findIndex(({action}) => action === 'remove');
const overloadIndex = states.findIndex(({action}) => action === 'overloaded');

function drawChains({chains}: State, keyTones: Record<number, Tone>): Drawing {
  return drawBuckets(chains, {
    maxWidth: 170,
    tones: (bucket, index) => keyTones[chains[bucket][index]],
  });
}

export const searchFlowchart = drawFlowchart(
  [
    'v ← T[x mod m]',
    {
      while: 'v ≠ brak',
      do: [{if: 'v.klucz = x', then: [{return: 'prawda'}]}, 'v ← v.następny'],
    },
    {return: 'fałsz'},
  ],
  {start: 'szukaj(x)'},
);

export const removal = stackHorizontally(
  [
    addTitle(drawChains(states[removalIndex - 1], {37: 'danger'}), 'przed'),
    addTitle(drawChains(states[removalIndex], {}), 'po'),
  ],
  {gap: 20},
);

const [beforeGrowth, afterGrowth] = [
  states[overloadIndex],
  states[states.length - 1],
].map(state =>
  addTitle(drawChains(state, {42: 'accent'}), `x mod ${state.chains.length}`),
);

export const rehashing = stackHorizontally([beforeGrowth, afterGrowth], {
  gap: 26,
  align: 'start',
});
