import {
  drawArray,
  drawFlowchart,
  drawSteps,
  drawTree,
  type Drawing,
} from '@kit';
import {advancePermutation, type Step} from './algorithm';

const TREE_DIGITS = ['1', '2', '3'];

const STEP_LABELS: Partial<Record<Step['action'], string>> = {
  findPivot: 'szukamy malejącej końcówki',
  findSuccessor: 'zamieniamy a[i] z a[j]',
  swap: 'odwracamy końcówkę',
  reverse: 'następna permutacja',
};

function drawStep({action, values, i, j = i}: Step): Drawing {
  const last = values.length - 1;
  const reversalArcs = Array.from(
    {length: Math.floor((last - i) / 2)},
    (_, offset) => ({from: i + 1 + offset, to: last - offset, swap: true}),
  );
  if (action === 'reverse') {
    return drawArray(values, {indexes: false, tone: 'success'});
  }
  return drawArray(values, {
    indexes: false,
    tones: index => (index === i ? 'accent' : index > i && 'info'),
    pointers: [
      action !== 'swap' && {index: i, label: 'i', tone: 'accent'},
      action === 'findSuccessor' && {index: j, label: 'j', tone: 'info'},
    ],
    ranges: [
      action === 'findPivot' && {from: i + 1, to: last, label: 'końcówka'},
    ],
    arcs:
      action === 'swap'
        ? reversalArcs
        : [action === 'findSuccessor' && {from: i, to: j, swap: true}],
  });
}

export const successor = drawSteps(
  [...advancePermutation([2, 3, 6, 5, 4, 1])]
    .filter(({action}) => action in STEP_LABELS)
    .map(step => ({label: STEP_LABELS[step.action], drawing: drawStep(step)})),
  {columns: 1},
);

export const flowchart = drawFlowchart(
  [
    'i ← n − 2',
    {while: 'i ≥ 0 oraz\na[i] ≥ a[i + 1]', do: ['i ← i − 1']},
    {if: 'i < 0', then: [{return: 'fałsz'}]},
    'j ← n − 1',
    {while: 'a[j] ≤ a[i]', do: ['j ← j − 1']},
    'zamień a[i] z a[j]\nodwróć a[i + 1..n − 1]',
    {return: 'prawda'},
  ],
  {start: 'następna(a, n)'},
);

export const prefixTree = drawTree<string>('', {
  children: prefix =>
    TREE_DIGITS.filter(digit => !prefix.includes(digit)).map(
      digit => prefix + digit,
    ),
  labels: prefix => [...prefix.padEnd(TREE_DIGITS.length, '·')].join(' '),
  tones: prefix => prefix.length === TREE_DIGITS.length && 'success',
  shapes: 'box',
});
