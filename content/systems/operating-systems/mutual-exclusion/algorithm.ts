export type Instruction =
  'setFlag' | 'setTurn' | 'readFlag' | 'readTurn' | 'clearFlag';

export type Variant = 'peterson' | 'swapped';

export interface State {
  /** Each thread's next instruction. `clearFlag` means that it is in the critical section. */
  nextInstructions: Instruction[];
  flags: boolean[];
  turn: number;
}

export interface Transition {
  thread: number;
  instruction: Instruction;
  /** The state after the instruction. */
  state: State;
}

const ENTRY_WRITES: Record<Variant, [Instruction, Instruction]> = {
  peterson: ['setFlag', 'setTurn'],
  swapped: ['setTurn', 'setFlag'],
};

/** A schedule lists the thread that executes each step. */
export const CONTENTION_SCHEDULE = [0, 1, 0, 1, 1, 1, 0, 0, 0, 1];
export const VIOLATION_SCHEDULE = [0, 1, 1, 1, 0, 0, 0];

export function createInitialState(variant: Variant): State {
  const [firstWrite] = ENTRY_WRITES[variant];
  return {
    nextInstructions: [firstWrite, firstWrite],
    flags: [false, false],
    turn: 0,
  };
}

export function isInSection(state: State, thread: number): boolean {
  return state.nextInstructions[thread] === 'clearFlag';
}

export function isExclusionViolated(state: State): boolean {
  return isInSection(state, 0) && isInSection(state, 1);
}

/** Executes one access to shared memory. */
function executeStep(state: State, thread: number, variant: Variant): State {
  const [firstWrite, secondWrite] = ENTRY_WRITES[variant];
  const instruction = state.nextInstructions[thread];
  const afterWrite = instruction === firstWrite ? secondWrite : 'readFlag';
  const otherThread = 1 - thread;
  const nextInstructions = [...state.nextInstructions];
  const flags = [...state.flags];
  let {turn} = state;
  switch (instruction) {
    case 'setFlag':
      flags[thread] = true;
      nextInstructions[thread] = afterWrite;
      break;
    case 'setTurn':
      turn = otherThread;
      nextInstructions[thread] = afterWrite;
      break;
    case 'readFlag':
      nextInstructions[thread] = flags[otherThread] ? 'readTurn' : 'clearFlag';
      break;
    case 'readTurn':
      nextInstructions[thread] =
        turn === otherThread ? 'readFlag' : 'clearFlag';
      break;
    case 'clearFlag':
      flags[thread] = false;
      nextInstructions[thread] = firstWrite;
      break;
  }
  return {nextInstructions, flags, turn};
}

export function* runSchedule(
  schedule: number[],
  variant: Variant,
): Generator<Transition> {
  let state = createInitialState(variant);
  for (const thread of schedule) {
    const instruction = state.nextInstructions[thread];
    state = executeStep(state, thread, variant);
    yield {thread, instruction, state};
  }
}

/** A breadth-first search over all schedules. */
export function findReachableStates(variant: Variant): State[] {
  const queue = [createInitialState(variant)];
  const visited = new Set([JSON.stringify(queue[0])]);
  for (const state of queue) {
    for (const thread of [0, 1]) {
      const successor = executeStep(state, thread, variant);
      const key = JSON.stringify(successor);
      if (!visited.has(key)) {
        visited.add(key);
        queue.push(successor);
      }
    }
  }
  return queue;
}
