import {
  addLegend,
  arrangeInGrid,
  drawFlowchart,
  drawStack,
  drawTree,
  type TreeData,
} from '@kit';
import {SAMPLE_TOKENS, evaluateRpn, formatToken, type Token} from './algorithm';

function buildTree(tokens: Token[]): TreeData {
  const subtrees: TreeData[] = [];
  for (const [index, token] of tokens.entries()) {
    const isNumber = typeof token === 'number';
    const children = isNumber ? [] : subtrees.splice(-2);
    subtrees.push({
      id: index,
      label: formatToken(token),
      tone: isNumber ? 'neutral' : 'primary',
      note: `${index + 1}.`,
      children,
    });
  }
  return subtrees[0];
}

const states = [...evaluateRpn(SAMPLE_TOKENS)].filter(
  ({action}) => action === 'push' || action === 'apply',
);

export const expressionTree = drawTree(buildTree(SAMPLE_TOKENS));

export const flowchart = drawFlowchart([
  {
    while: 'został token',
    do: [
      {input: 't'},
      {
        if: 't jest liczbą',
        then: ['włóż t'],
        else: ['b ← zdejmij\na ← zdejmij\nwłóż oblicz(a, t, b)'],
      },
    ],
  },
  {output: 'szczyt stosu'},
]);

export const trace = addLegend(
  arrangeInGrid(
    states.map(({action, index, stack}) =>
      drawStack(stack, {
        capacity: 3,
        cellWidth: 40,
        label: `po ${formatToken(SAMPLE_TOKENS[index])}`,
        tones: {[stack.length - 1]: action === 'push' ? 'primary' : 'success'},
      }),
    ),
    {columns: 5, rowGap: 20},
  ),
  [
    {tone: 'primary', label: 'wczytana liczba'},
    {tone: 'success', label: 'wynik działania'},
  ],
);
