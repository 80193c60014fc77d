import {
  addCaption,
  addLegend,
  drawFlowchart,
  drawSteps,
  stackHorizontally,
  type Drawing,
} from '@kit';
import {SAMPLE_IMAGE, floodFill, type Connectivity} from './algorithm';
import {drawImage} from './drawing';

/** The number of dequeued pixels after each step of the article's trace. */
const STAGE_DEQUEUE_COUNTS = [1, 4, 6, 8];

function drawResult(connectivity: Connectivity, caption: string): Drawing {
  const states = [...floodFill(SAMPLE_IMAGE, connectivity)];
  const finalState = states[states.length - 1];
  return addCaption(
    drawImage(SAMPLE_IMAGE, finalState, {cellSize: 21, isNumbered: false}),
    `${caption}\npomalowane: ${finalState.filled.length}`,
  );
}

function drawStages(): Drawing {
  const states = [...floodFill(SAMPLE_IMAGE, 'four')];
  return drawSteps(
    STAGE_DEQUEUE_COUNTS.map(dequeueCount => ({
      label: `pobrane: ${dequeueCount}`,
      drawing: drawImage(SAMPLE_IMAGE, states[dequeueCount], {
        cellSize: 19,
        isNumbered: true,
      }),
    })),
    {columns: 2},
  );
}

export const flowchart = drawFlowchart([
  {input: 'obraz, S, nowy'},
  'stary ← kolor[S]',
  {if: 'stary = nowy', then: [{stop: true}]},
  'kolor[S] ← nowy\nQ ← kolejka z pikselem S',
  {
    while: 'Q niepusta',
    do: ['P ← pobierz z Q', 'sąsiadów P starego koloru\npomaluj i dodaj do Q'],
  },
]);

export const stages = addLegend(drawStages(), [
  {label: 'kontur', tone: 'neutral', solid: true},
  {label: 'w kolejce', tone: 'warning'},
  {label: 'pobrane', tone: 'success'},
]);

export const connectivity = stackHorizontally([
  drawResult('four', 'czterech sąsiadów'),
  drawResult('eight', 'ośmiu sąsiadów'),
]);
