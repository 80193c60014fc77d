import {
  drawFlowchart,
  drawSteps,
  drawText,
  ORIGIN,
  stackHorizontally,
  stackVertically,
} from '@kit';
import {SAMPLE, runHuffman} from './algorithm';
import {drawHuffmanForest} from './drawing';

const states = [...runHuffman(SAMPLE)];
const finalState = states[states.length - 1];

export const flowchart = drawFlowchart([
  {input: 'tekst'},
  'policz wystąpienia znaków\nutwórz las z liści',
  {
    while: 'liczba drzew > 1',
    do: [
      'pobierz dwa najlżejsze',
      'nadaj im wspólny korzeń\nzsumuj ich wagi\ndodaj drzewo do lasu',
    ],
  },
  {output: 'ścieżki do liści'},
]);

export const merges = drawSteps(
  states
    .filter(({action}) => action === 'select')
    .map(state => {
      const [left, right] = state.forest;
      return {
        label: `${left.weight} + ${right.weight} = ${left.weight + right.weight}`,
        drawing: drawHuffmanForest(state, {
          nodeSize: 26,
          levelGap: 14,
        }),
      };
    }),
  {columns: 1},
);

export const codeTree = stackVertically([
  drawHuffmanForest({...finalState, activeIds: []}, {leafNote: 'codeword'}),
  stackHorizontally(
    finalState.codewords.map((codeword, index) =>
      stackVertically(
        [
          drawText(SAMPLE[index], ORIGIN, {font: 'semibold'}),
          drawText(codeword, ORIGIN, {font: 'mono', tone: 'primary'}),
        ],
        {gap: 2},
      ),
    ),
    {gap: 10},
  ),
]);
