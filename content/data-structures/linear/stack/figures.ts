import {addLegend, arrangeInGrid, drawFlowchart, drawStack} from '@kit';
import {SAMPLE_OPERATIONS, runOperations} from './algorithm';

const states = [...runOperations(SAMPLE_OPERATIONS)].filter(
  ({action}) => action === 'push' || action === 'pop',
);

export const popFlowchart = drawFlowchart(
  [{if: 'n = 0', then: [{return: 'brak'}]}, 'n ← n − 1', {return: 'a[n]'}],
  {start: 'zdejmij()'},
);

export const trace = addLegend(
  arrangeInGrid(
    states.map(({action, cells, size}) =>
      drawStack(cells.slice(0, size), {
        capacity: 3,
        label:
          action === 'push'
            ? `włóż ${cells[size - 1]}`
            : `zdejmij ${cells[size]}`,
        tones: index => index === size - 1 && 'primary',
      }),
    ),
    {columns: 4, rowGap: 20},
  ),
  [{tone: 'primary', label: 'szczyt'}],
);
