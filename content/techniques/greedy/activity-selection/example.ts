import {drawTimeline, type CellStyle, type Drawing} from '@kit';
import {
  defineExample,
  defineRowsField,
  formatDecimal,
  InputError,
  readNumbers,
  type Steps,
} from '@player';
import {
  createActivities,
  SAMPLE_INTERVALS,
  selectActivities,
  type Activity,
  type Interval,
} from './algorithm';

type Status = 'pending' | 'current' | 'selected' | 'rejected';

interface State {
  activities: Activity[];
  statuses: Status[];
  /** Null until the first activity is selected. */
  lastEnd: number | null;
}

const STYLES: Record<Status, CellStyle> = {
  pending: {tone: 'neutral'},
  current: {tone: 'primary', solid: true},
  selected: {tone: 'success'},
  rejected: {tone: 'danger', dashed: true},
};

function validateIntervals(intervals: Interval[]): void {
  for (const [index, {start, end}] of intervals.entries()) {
    if (start >= end) {
      throw new InputError(
        `Wiersz ${index + 1}: koniec (${end}) musi być późniejszy niż początek (${start}).`,
        'intervals',
      );
    }
  }
}

function getSelectedActivities({activities, statuses}: State): Activity[] {
  return activities.filter((_, index) => statuses[index] === 'selected');
}

function formatNames(activities: Activity[]): string {
  return activities.map(({name}) => name).join(', ');
}

function drawState({activities, statuses, lastEnd}: State): Drawing {
  return drawTimeline(
    activities.map(({start, end, name}, index) => ({
      start,
      end,
      row: name,
      ...STYLES[statuses[index]],
    })),
    {
      markers: [
        lastEnd !== null && {
          time: lastEnd,
          label: `t = ${lastEnd}`,
          tone: 'accent',
        },
      ],
    },
  );
}

export default defineExample({
  title: 'Wybór zajęć',
  fields: {
    intervals: defineRowsField({
      label: 'Godziny zajęć',
      columns: {
        start: {label: 'początek', min: 0, max: 23},
        end: {label: 'koniec', min: 1, max: 24},
      },
      default: SAMPLE_INTERVALS,
      maxRows: 9,
      random: random =>
        random
          .integers(8, 7, 18)
          .map(start => ({start, end: start + random.integer(1, 5)})),
    }),
  },
  presets: {
    'Całodniowe zgłoszenie': {
      intervals: [
        {start: 8, end: 20},
        {start: 9, end: 12},
        {start: 13, end: 15},
        {start: 16, end: 19},
      ],
    },
    'Krótkie na styku': {
      intervals: [
        {start: 13, end: 15},
        {start: 8, end: 14},
        {start: 14, end: 20},
      ],
    },
    'Wspólny koniec': {
      intervals: [
        {start: 9, end: 16},
        {start: 12, end: 16},
        {start: 14, end: 16},
        {start: 8, end: 11},
      ],
    },
  },
  pseudocode: [
    'posortuj przedziały według końców',
    't ← −∞',
    'dla i = 0, 1, …, n − 1 wykonuj',
    '  jeżeli p[i] ≥ t to',
    '    wypisz p[i], k[i]',
    '    t ← k[i]',
  ],
  *run({intervals}): Steps<State> {
    validateIntervals(intervals);
    const activities = createActivities(intervals);
    const decisions = [...selectActivities(activities)];
    const state: State = {
      activities,
      statuses: activities.map(() => 'pending'),
      lastEnd: null,
    };
    yield {
      state,
      counters: {Przyjęte: 0, Sprawdzone: 0},
      message: `Zgłoszenia oznaczamy literami w kolejności wpisania: ${formatNames(activities)}.`,
    };
    state.activities = decisions.map(({activity}) => activity);
    yield {
      state,
      line: [1, 2],
      message: `Kolejność według końców to ${formatNames(state.activities)}. Sala jest na razie wolna.`,
    };
    for (const [index, decision] of decisions.entries()) {
      const {name, start, end} = decision.activity;
      const lastEnd = formatDecimal(decision.lastEnd);
      state.statuses[index] = 'current';
      yield {
        state,
        line: 3,
        message: `Grupa ${name} prosi o salę w godzinach ${start}–${end}.`,
      };
      state.statuses[index] = decision.isSelected ? 'selected' : 'rejected';
      if (decision.isSelected) {
        state.lastEnd = end;
      }
      yield {
        state,
        line: decision.isSelected ? [4, 5, 6] : 4,
        counters: {
          Przyjęte: getSelectedActivities(state).length,
          Sprawdzone: index + 1,
        },
        message: decision.isSelected
          ? `${start} ≥ ${lastEnd}, więc przyjmujemy grupę ${name}. Sala zwolni się o godzinie ${end}.`
          : `${start} < ${lastEnd}, więc grupa ${name} koliduje z ostatnio przyjętą i odpada.`,
      };
    }
    yield {
      state,
      message: `Gotowy plan: ${formatNames(getSelectedActivities(state))}. Więcej grup nie zmieści się w jednej sali.`,
    };
  },
  draw: drawState,
  legend: {primary: 'rozpatrywane', success: 'przyjęte', danger: 'odrzucone'},
  programs: {
    parseInput(text) {
      const [count, ...times] = readNumbers(text);
      return {
        intervals: Array.from({length: count}, (_, index) => ({
          start: times[2 * index],
          end: times[2 * index + 1],
        })),
      };
    },
    formatOutput(state) {
      const lines = getSelectedActivities(state).map(
        ({start, end}) => `${start} ${end}`,
      );
      return [lines.length, ...lines].join('\n');
    },
  },
});
