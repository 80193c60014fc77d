import {
  addLegend,
  addTitle,
  drawTimeline,
  stackVertically,
  type Drawing,
  type Tone,
} from '@kit';
import {
  POLICIES,
  POLICY_NAMES,
  SAMPLE_PROCESSES,
  SAMPLE_QUANTUM,
  getFinalState,
  type Policy,
} from './algorithm';
import {drawGanttChart, formatProcess} from './drawing';

const PROCESS_TONES: Tone[] = ['neutral', 'accent', 'success', 'info'];

function drawSchedule(policy: Policy): Drawing {
  const {slices} = getFinalState(SAMPLE_PROCESSES, policy, SAMPLE_QUANTUM);
  const intervals = slices.map(({id, start, end}) => ({
    start,
    end,
    row: 0,
    label: formatProcess(id),
    tone: PROCESS_TONES[id],
  }));
  return addTitle(
    drawTimeline(intervals, {ticks: 'endpoints'}),
    POLICY_NAMES[policy],
  );
}

export const comparison = stackVertically(POLICIES.map(drawSchedule));

const finalState = getFinalState(
  SAMPLE_PROCESSES,
  'roundRobin',
  SAMPLE_QUANTUM,
);

export const roundRobin = addLegend(
  drawGanttChart(SAMPLE_PROCESSES, finalState, finalState.time),
  [
    {tone: 'primary', solid: true, label: 'pracuje'},
    {tone: 'warning', dashed: true, label: 'czeka w kolejce'},
  ],
);
