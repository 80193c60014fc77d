import {drawTimeline, type Drawing, type TimelineInterval} from '@kit';
import type {Process, State} from './algorithm';

export function formatProcess(id: number): string {
  return `P_{${id}}`;
}

/** The periods in which the process has waited or run, up to `state.time`. */
function getIntervals(
  id: number,
  arrival: number,
  state: State,
): TimelineInterval[] {
  const row = formatProcess(id);
  const waitingStyle = {row, tone: 'warning', dashed: true} as const;
  const intervals: TimelineInterval[] = [];
  let readySince = arrival;
  for (const {start, end} of state.slices.filter(slice => slice.id === id)) {
    intervals.push(
      {...waitingStyle, start: readySince, end: start},
      {row, start, end, tone: 'primary', solid: true},
    );
    readySince = end;
  }
  if (state.remaining[id] > 0) {
    intervals.push({...waitingStyle, start: readySince, end: state.time});
  }
  return intervals.filter(({start, end}) => start < end);
}

export function drawGanttChart(
  processes: Process[],
  state: State,
  endTime: number,
): Drawing {
  return drawTimeline(
    processes.flatMap(({arrival}, id) => getIntervals(id, arrival, state)),
    {rows: processes.map((_, id) => formatProcess(id)), min: 0, max: endTime},
  );
}
