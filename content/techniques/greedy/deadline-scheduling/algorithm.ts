export interface Job {
  name: string;
  deadline: number;
  profit: number;
}

/** The state after one job. Both arrays are indexed by day; day 0 is a sentinel. */
export interface State {
  job: Job;
  /** The day assigned to `job`, or 0 if it was rejected. */
  day: number;
  slots: (Job | null)[];
  parents: number[];
}

function findFreeDay(parents: number[], deadline: number): number {
  let day = deadline;
  while (parents[day] !== day) {
    parents[day] = parents[parents[day]];
    day = parents[day];
  }
  return day;
}

export function* scheduleJobs(jobs: readonly Job[]): Generator<State> {
  const slots = new Array<Job | null>(jobs.length + 1).fill(null);
  const parents = [...slots.keys()];
  for (const job of [...jobs].sort((a, b) => b.profit - a.profit)) {
    const day = findFreeDay(parents, Math.min(job.deadline, jobs.length));
    if (day > 0) {
      slots[day] = job;
      parents[day] = day - 1;
    }
    yield {job, day, slots: [...slots], parents: [...parents]};
  }
}
