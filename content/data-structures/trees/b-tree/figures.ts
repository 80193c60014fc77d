import {
  addLegend,
  drawBeforeAfter,
  drawSteps,
  drawTree,
  type Drawing,
} from '@kit';
import {SAMPLE_OPERATIONS, runOperations, type Operation} from './algorithm';

const states = [...runOperations(SAMPLE_OPERATIONS, 2)];

/** The tree before and after an operation, with `movedKeys` highlighted. */
function drawOperation(
  type: Operation['type'],
  key: number,
  movedKeys: number[],
): Drawing {
  const steps = states.filter(
    ({operation}) => operation.type === type && operation.key === key,
  );
  const keyTone = type === 'insert' ? 'success' : 'danger';
  const [before, after] = [
    states[states.indexOf(steps[0]) - 1],
    steps[steps.length - 1],
  ].map(({root}) =>
    drawTree(root, {
      maxWidth: 140,
      nodeSize: 28,
      keyTones: other =>
        other === key ? keyTone : movedKeys.includes(Number(other)) && 'accent',
    }),
  );
  return drawBeforeAfter(before, after);
}

export const ranges = drawTree({
  keys: [20, 40, 70],
  children: ['< 20', '21–39', '41–69', '> 70'].map(label => ({
    label,
    shape: 'box' as const,
    tone: {tone: 'info' as const, dashed: true},
  })),
});

export const splits = addLegend(
  drawSteps(
    [
      {label: 'podział korzenia', drawing: drawOperation('insert', 40, [20])},
      {label: 'podział liścia', drawing: drawOperation('insert', 60, [40])},
    ],
    {columns: 1, numbered: false},
  ),
  [
    {tone: 'accent', label: 'środkowy klucz'},
    {tone: 'success', label: 'wstawiony'},
  ],
);

export const removals = addLegend(
  drawSteps(
    [
      {
        label: 'zastąpienie poprzednikiem',
        drawing: drawOperation('remove', 40, [35]),
      },
      {
        label: 'pożyczka od prawego brata',
        drawing: drawOperation('remove', 30, [35, 50]),
      },
      {label: 'scalenie', drawing: drawOperation('remove', 10, [20])},
    ],
    {columns: 1},
  ),
  [
    {tone: 'danger', label: 'usuwany'},
    {tone: 'accent', label: 'zmienia poziom'},
  ],
);
