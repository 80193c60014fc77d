/** The half-open interval [start, end). */
export interface Interval {
  start: number;
  end: number;
}

export interface Activity extends Interval {
  name: string;
}

export interface Decision {
  activity: Activity;
  isSelected: boolean;
  /** The end of the last activity selected before this one, or -Infinity. */
  lastEnd: number;
}

export const SAMPLE_INTERVALS: Interval[] = [
  {start: 8, end: 13},
  {start: 9, end: 11},
  {start: 10, end: 12},
  {start: 11, end: 15},
  {start: 12, end: 19},
  {start: 14, end: 16},
  {start: 15, end: 18},
  {start: 18, end: 20},
];

/** Names the intervals A, B, C and so on, in input order. */
export function createActivities(intervals: readonly Interval[]): Activity[] {
  return intervals.map((interval, index) => ({
    ...interval,
    name: String.fromCharCode('A'.charCodeAt(0) + index),
  }));
}

/** Yields a decision for each activity, in order of end time. */
export function* selectActivities(
  activities: readonly Activity[],
): Generator<Decision> {
  let lastEnd = -Infinity;
  for (const activity of [...activities].sort((a, b) => a.end - b.end)) {
    const isSelected = activity.start >= lastEnd;
    yield {activity, isSelected, lastEnd};
    if (isSelected) {
      lastEnd = activity.end;
    }
  }
}
