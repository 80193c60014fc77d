import {addLegend, drawArray, drawArrayRows, drawFlowchart} from '@kit';
import {checkPalindrome, normalizeText, type State} from './algorithm';
import {getCharacterTone} from './tones';

function listComparisons(characters: readonly string[]): State[] {
  return [...checkPalindrome(characters)].filter(
    ({action}) => action === 'match' || action === 'reject',
  );
}

export const flowchart = drawFlowchart([
  {input: 's, n'},
  'ℓ ← 0\nr ← n − 1',
  {
    while: 'ℓ < r',
    do: [
      {if: 's[ℓ] ≠ s[r]', then: [{return: 'fałsz'}]},
      'ℓ ← ℓ + 1\nr ← r − 1',
    ],
  },
  {return: 'prawda'},
]);

const sentence = normalizeText('Kobyła ma mały bok');
const middle = Math.floor(sentence.length / 2);

export const pairs = drawArray(sentence, {
  indexSide: 'bottom',
  tones: index => index !== middle && 'success',
  arcs: listComparisons(sentence).map(({left, right}) => ({
    from: left,
    to: right,
    swap: true,
    tone: 'success',
  })),
  pointers: [{index: middle, label: 'ℓ = r'}],
});

export const mismatch = addLegend(
  drawArrayRows(
    listComparisons([...'kajmak']).map(state => ({
      label: `ℓ = ${state.left}, r = ${state.right}`,
      values: state.characters,
      indexes: state.left === 0,
      tones: (index: number) => getCharacterTone(state, index),
    })),
  ),
  [
    {tone: 'warning', label: 'porównywane'},
    {tone: 'success', label: 'zgodne'},
    {tone: 'danger', label: 'różne'},
  ],
);
