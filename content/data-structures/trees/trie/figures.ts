import {addLegend, drawSteps} from '@kit';
import {SAMPLE_WORDS, buildTrie, createOperations} from './algorithm';
import {drawTrie} from './drawing';

const PREFIX = 'ko';
const insertions = createOperations('insert', SAMPLE_WORDS);
const removals = createOperations('remove', ['kot', 'kotek']);

export const dictionary = addLegend(
  drawTrie(buildTrie(insertions), {
    tones: node =>
      PREFIX.startsWith(node.prefix) ? 'primary' : node.isWord && 'success',
    edges: node => PREFIX.startsWith(node.prefix) && 'primary',
    nodeSize: 28,
    levelGap: 16,
  }),
  [
    {tone: 'primary', symbol: 'circle', label: `ścieżka „${PREFIX}”`},
    {tone: 'success', label: 'koniec słowa'},
  ],
);

export const removal = drawSteps(
  removals.map(({word}, index) => ({
    label: `bez słowa „${word}”`,
    drawing: drawTrie(
      buildTrie([...insertions, ...removals.slice(0, index + 1)]),
      {nodeSize: 24, levelGap: 12},
    ),
  })),
  {columns: 1},
);
