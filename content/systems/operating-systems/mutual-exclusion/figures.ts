import {drawGrid, drawTable, type CellTone, type Drawing} from '@kit';
import {
  CONTENTION_SCHEDULE,
  VIOLATION_SCHEDULE,
  findReachableStates,
  isExclusionViolated,
  isInSection,
  runSchedule,
  type Instruction,
  type Transition,
  type Variant,
} from './algorithm';

const GRID_AXIS: {instruction: Instruction; label: string}[] = [
  {instruction: 'setFlag', label: 'zapis\nflagi'},
  {instruction: 'setTurn', label: 'zapis\ntury'},
  {instruction: 'readFlag', label: 'odczyt\nflagi'},
  {instruction: 'readTurn', label: 'odczyt\ntury'},
  {instruction: 'clearFlag', label: 'sekcja'},
];

function formatTransition({thread, instruction, state}: Transition): string {
  const hasEntered = isInSection(state, thread);
  switch (instruction) {
    case 'setFlag':
      return `chce[${thread}] ← prawda`;
    case 'setTurn':
      return `tura ← ${state.turn}`;
    case 'readFlag':
      return `chce[${1 - thread}]? ${hasEntered ? 'nie, wchodzi' : 'tak'}`;
    case 'readTurn':
      return `tura = ${1 - thread}? ${hasEntered ? 'nie, wchodzi' : 'tak, czeka'}`;
    case 'clearFlag':
      return `chce[${thread}] ← fałsz`;
  }
}

function getTransitionTone({thread, instruction, state}: Transition): CellTone {
  if (isInSection(state, thread)) {
    return isExclusionViolated(state) ? 'danger' : 'success';
  }
  return instruction === 'readTurn' && 'warning';
}

function drawSchedule(schedule: number[], variant: Variant): Drawing {
  const transitions = [...runSchedule(schedule, variant)];
  return drawTable(
    transitions.map(transition =>
      [0, 1].map(thread =>
        thread === transition.thread ? formatTransition(transition) : null,
      ),
    ),
    {
      headers: ['wątek 0', 'wątek 1'],
      align: 'left',
      tones: (row, column) =>
        transitions[row]?.thread === column &&
        getTransitionTone(transitions[row]),
    },
  );
}

export const contention = drawSchedule(CONTENTION_SCHEDULE, 'peterson');

export const swappedWrites = drawSchedule(VIOLATION_SCHEDULE, 'swapped');

const states = findReachableStates('peterson');

function listTurns(first: Instruction, second: Instruction): number[] {
  return states
    .filter(({nextInstructions: [a, b]}) => a === first && b === second)
    .map(({turn}) => turn)
    .sort((a, b) => a - b);
}

const turnGrid = GRID_AXIS.map(row =>
  GRID_AXIS.map(column => listTurns(row.instruction, column.instruction)),
);

export const reachableStates = drawGrid(
  turnGrid.map(row => row.map(turns => turns.join(', ') || '✗')),
  {
    rowHeaders: GRID_AXIS.map(({label}) => label),
    columnHeaders: GRID_AXIS.map(({label}) => label),
    rowTitle: 'wątek 0',
    columnTitle: 'wątek 1',
    cellWidth: 48,
    cellHeight: 38,
    tones: (row, column) => turnGrid[row][column].length === 0 && 'danger',
  },
);
