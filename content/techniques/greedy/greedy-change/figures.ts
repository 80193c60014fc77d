import {
  addTitle,
  drawCircle,
  drawFlowchart,
  drawTable,
  drawText,
  MAX_WIDTH,
  ORIGIN,
  overlay,
  stackHorizontally,
  stackVertically,
  type Drawing,
  type Tone,
} from '@kit';
import {
  findOptimalChange,
  makeGreedyChange,
  POLISH_DENOMINATIONS,
} from './algorithm';

const NON_CANONICAL_DENOMINATIONS = [50, 20, 1];
const COUNTEREXAMPLE_AMOUNT = 60;
const COIN_RADII: Record<number, number> = {50: 22, 20: 18, 1: 12};

const divisions = makeGreedyChange(POLISH_DENOMINATIONS, 894);
const greedyCoins = makeGreedyChange(
  NON_CANONICAL_DENOMINATIONS,
  COUNTEREXAMPLE_AMOUNT,
).flatMap(({denomination, count}) =>
  new Array<number>(count).fill(denomination),
);
const optimalCoins =
  findOptimalChange(NON_CANONICAL_DENOMINATIONS, COUNTEREXAMPLE_AMOUNT) ?? [];

function drawCoins(title: string, coins: number[], tone: Tone): Drawing {
  const circles = coins.map(coin =>
    overlay(
      drawCircle(ORIGIN, COIN_RADII[coin], {tone}),
      drawText(coin, ORIGIN, {font: 'semibold'}),
    ),
  );
  return addTitle(
    stackHorizontally(circles, {gap: 3}),
    `${title}, liczba monet: ${coins.length}`,
    {maxWidth: MAX_WIDTH},
  );
}

export const flowchart = drawFlowchart([
  {input: 'K, n, c'},
  'r ← K',
  {for: 'i', from: 0, to: 'n − 1', do: ['k[i] ← r div c[i]\nr ← r mod c[i]']},
  {if: 'r > 0', then: [{output: 'BRAK'}], else: [{output: 'k'}]},
]);

export const trace = drawTable(
  divisions.map(({amount, denomination, count, remainder}) => [
    amount,
    denomination,
    count,
    remainder,
  ]),
  {
    headers: ['do wydania', 'nominał', 'sztuk', 'zostaje'],
    align: 'right',
    tones: (row, column) =>
      divisions[row].count === 0 ? 'muted' : column === 2 && 'success',
  },
);

export const counterexample = stackVertically(
  [
    drawCoins('zachłannie', greedyCoins, 'danger'),
    drawCoins('optymalnie', optimalCoins, 'success'),
  ],
  {gap: 16},
);
