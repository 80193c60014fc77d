import {addLegend, drawArrayRows, drawFlowchart} from '@kit';
import {SAMPLE_CAPACITY, SAMPLE_STEPS, runOperations} from './algorithm';
import {drawRing} from './drawing';

const stepResults = SAMPLE_STEPS.map((_, step) => {
  const operations = SAMPLE_STEPS.slice(0, step + 1).flat();
  const states = [...runOperations(SAMPLE_CAPACITY, operations)];
  return states[states.length - 1];
});

export const enqueueFlowchart = drawFlowchart(
  [
    {if: 'n = c', then: [{return: 'fałsz'}]},
    'k ← (p + n) mod c\na[k] ← x\nn ← n + 1',
    {return: 'prawda'},
  ],
  {start: 'dodaj(x)'},
);

export const trace = addLegend(
  drawArrayRows(
    stepResults.map(({cells, head}, step) => ({
      label: `krok ${step + 1}`,
      values: cells,
      indexes: step === 0,
      tones: (index: number) =>
        index === head
          ? {tone: 'primary', solid: true}
          : cells[index] !== null && 'warning',
    })),
  ),
  [
    {tone: 'primary', solid: true, label: 'początek, a[p]'},
    {tone: 'warning', label: 'reszta kolejki'},
  ],
);

export const ring = drawRing(stepResults[stepResults.length - 1]);
