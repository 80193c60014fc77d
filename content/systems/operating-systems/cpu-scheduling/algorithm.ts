export const POLICY_NAMES = {
  fcfs: 'FCFS',
  sjf: 'SJF',
  srtf: 'SRTF',
  roundRobin: 'Round Robin',
};

export type Policy = keyof typeof POLICY_NAMES;

export const POLICIES: Policy[] = ['fcfs', 'sjf', 'srtf', 'roundRobin'];

export interface Process {
  arrival: number;
  burst: number;
}

export interface Slice {
  id: number;
  start: number;
  end: number;
}

export interface State {
  action: 'idle' | 'run' | 'preempt' | 'finish';
  time: number;
  ready: number[];
  /** The processes that joined `ready` at the latest admission. */
  admitted: number[];
  remaining: number[];
  /** Null until the process finishes. */
  waitingTimes: (number | null)[];
  slices: Slice[];
}

export const SAMPLE_QUANTUM = 2;
export const SAMPLE_PROCESSES: Process[] = [
  {arrival: 0, burst: 8},
  {arrival: 1, burst: 4},
  {arrival: 3, burst: 1},
  {arrival: 4, burst: 2},
];

/** A process's id is its index in `processes`, which may be in any order. */
export function* scheduleProcesses(
  processes: Process[],
  policy: Policy,
  quantum: number,
): Generator<State> {
  function compareArrivals(a: number, b: number): number {
    return processes[a].arrival - processes[b].arrival || a - b;
  }

  const remaining = processes.map(({burst}) => burst);
  const waitingTimes: State['waitingTimes'] = processes.map(() => null);
  const slices: Slice[] = [];
  const pending = [...processes.keys()].sort(compareArrivals);
  const ready: number[] = [];
  let admitted: number[] = [];
  let time = 0;

  function createState(action: State['action']): State {
    return {
      action,
      time,
      admitted,
      ready: [...ready],
      remaining: [...remaining],
      waitingTimes: [...waitingTimes],
      slices: [...slices],
    };
  }

  function admitArrivals(): void {
    admitted = pending.filter(id => processes[id].arrival <= time);
    pending.splice(0, admitted.length);
    ready.push(...admitted);
  }

  function selectProcess(): number {
    if (policy === 'fcfs' || policy === 'roundRobin') {
      return ready[0];
    }
    return [...ready].sort(
      (a, b) => remaining[a] - remaining[b] || compareArrivals(a, b),
    )[0];
  }

  function getMaxDuration(): number {
    if (policy === 'srtf' && pending.length > 0) {
      return processes[pending[0]].arrival - time;
    }
    return policy === 'roundRobin' ? quantum : Infinity;
  }

  while (ready.length > 0 || pending.length > 0) {
    if (ready.length === 0) {
      time = processes[pending[0]].arrival;
      admitArrivals();
      yield createState('idle');
    }
    const id = selectProcess();
    ready.splice(ready.indexOf(id), 1);
    const duration = Math.min(remaining[id], getMaxDuration());
    slices.push({id, start: time, end: time + duration});
    time += duration;
    remaining[id] -= duration;
    yield createState('run');

    admitArrivals();
    if (remaining[id] > 0) {
      ready.push(id);
      yield createState('preempt');
    } else {
      waitingTimes[id] = time - processes[id].arrival - processes[id].burst;
      yield createState('finish');
    }
  }
}

export function getFinalState(
  processes: Process[],
  policy: Policy,
  quantum: number,
): State {
  const states = [...scheduleProcesses(processes, policy, quantum)];
  return states[states.length - 1];
}
