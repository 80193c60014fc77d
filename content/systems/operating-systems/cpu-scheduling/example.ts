import {formatLines} from '@cases';
import {MAX_WIDTH, addTitle, drawArray, stackVertically} from '@kit';
import {
  defineChoiceField,
  defineExample,
  defineIntegerField,
  defineRowsField,
  formatDecimal,
  readNumbers,
  type Steps,
} from '@player';
import {
  POLICIES,
  POLICY_NAMES,
  SAMPLE_PROCESSES,
  SAMPLE_QUANTUM,
  getFinalState,
  scheduleProcesses,
  type Policy,
  type Process,
  type State,
} from './algorithm';
import {drawGanttChart, formatProcess} from './drawing';

const LINES: Record<State['action'], number[]> = {
  idle: [2, 3],
  run: [4, 5],
  preempt: [6, 7],
  finish: [6, 8],
};

const SELECTION_REASONS: Record<Policy, string> = {
  fcfs: 'jest pierwszy w kolejce',
  sjf: 'jest najkrótszy z gotowych',
  srtf: 'ma najmniej pozostałej pracy',
  roundRobin: 'jest pierwszy w kolejce',
};

function describeArrivals({admitted}: State): string {
  if (admitted.length === 0) {
    return '';
  }
  const verb = admitted.length === 1 ? 'dołącza' : 'dołączają';
  return `Do kolejki ${verb} ${admitted.map(formatProcess).join(', ')}.`;
}

function describeState(
  state: State,
  processes: Process[],
  policy: Policy,
): string {
  const {action, time, slices, remaining, waitingTimes} = state;
  const arrivals = describeArrivals(state);
  if (action === 'idle') {
    return `W chwili ${time} procesor jest wolny. ${arrivals}`;
  }
  const {id, start} = slices[slices.length - 1];
  const {arrival, burst} = processes[id];
  const name = formatProcess(id);
  switch (action) {
    case 'run':
      return `${name} ${SELECTION_REASONS[policy]}. Pracuje od chwili ${start} do ${time}.`;
    case 'preempt':
      return `${arrivals} Proces ${name} staje na końcu kolejki z pozostałą pracą ${remaining[id]}.`.trim();
    case 'finish':
      return `${arrivals} Proces ${name} kończy pracę. Jego czas oczekiwania to ${time} − ${arrival} − ${burst} = ${waitingTimes[id]}.`.trim();
  }
}

function formatMeanWaitingTime({waitingTimes}: State): string {
  const knownTimes = waitingTimes.filter(time => time !== null);
  if (knownTimes.length === 0) {
    return '–';
  }
  const total = knownTimes.reduce((sum, time) => sum + time, 0);
  return formatDecimal(total / knownTimes.length, 2);
}

export default defineExample({
  title: 'Przydział procesora',
  fields: {
    policy: defineChoiceField({
      label: 'Strategia',
      default: 'roundRobin',
      options: POLICY_NAMES,
    }),
    quantum: defineIntegerField({
      label: 'Kwant q',
      default: SAMPLE_QUANTUM,
      min: 1,
      max: 9,
      random: false,
    }),
    processes: defineRowsField({
      label: 'Procesy',
      columns: {
        arrival: {label: 'zgłoszenie', min: 0, max: 15},
        burst: {label: 'praca', min: 1, max: 12},
      },
      default: SAMPLE_PROCESSES,
      maxRows: 6,
    }),
  },
  visibleWhen: {quantum: input => input.policy === 'roundRobin'},
  presets: {
    'Równe procesy': {
      processes: [
        {arrival: 0, burst: 4},
        {arrival: 0, burst: 4},
        {arrival: 0, burst: 4},
      ],
    },
    'Z przestojem': {
      processes: [
        {arrival: 0, burst: 2},
        {arrival: 5, burst: 6},
        {arrival: 6, burst: 1},
      ],
    },
  },
  pseudocode: [
    'dopóki zostały procesy wykonuj',
    '  jeżeli Q jest pusta to',
    '    czekaj na następne zgłoszenie',
    '  i ← proces z Q, d ← jego przydział',
    '  t ← t + d, z[i] ← z[i] − d',
    '  dodaj do Q zgłoszone do chwili t',
    '  jeżeli z[i] > 0 to dodaj i do Q',
    '  w przeciwnym razie oblicz W[i]',
  ],
  *run({processes, policy, quantum}): Steps<State> {
    for (const state of scheduleProcesses(processes, policy, quantum)) {
      yield {
        state,
        line: LINES[state.action],
        message: describeState(state, processes, policy),
        counters: {
          t: state.time,
          'Średnie oczekiwanie': formatMeanWaitingTime(state),
        },
      };
    }
  },
  draw(state, {input: {processes, policy, quantum}}) {
    const endTime = getFinalState(processes, policy, quantum).time;
    const queue = drawArray(state.ready.map(formatProcess), {
      tone: 'warning',
      indexes: false,
      notes: state.ready.map(id => String(state.remaining[id])),
    });
    return stackVertically([
      drawGanttChart(processes, state, endTime),
      addTitle(queue, 'kolejka Q i pozostała praca', {maxWidth: MAX_WIDTH}),
    ]);
  },
  legend: {primary: 'pracuje', warning: 'czeka'},
  programs: {
    parseInput(text) {
      const [processCount, quantum, ...times] = readNumbers(text);
      const processes = Array.from({length: processCount}, (_, id) => ({
        arrival: times[2 * id],
        burst: times[2 * id + 1],
      }));
      return {quantum, processes};
    },
    formatOutput: (_, {processes, quantum}) =>
      formatLines(
        POLICIES.map(policy =>
          getFinalState(processes, policy, quantum).waitingTimes.join(' '),
        ),
      ),
  },
});
