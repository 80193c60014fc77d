import {drawArray, stackVertically} from '@kit';
import {
  defineExample,
  defineIntegerField,
  readNumbers,
  type Steps,
} from '@player';
import {generateTrials, type Trial} from './algorithm';
import {drawTrials} from './drawTrials';

const VISIBLE_TRIAL_COUNT = 5;

interface State {
  trials: Trial[];
  factors: number[];
}

function describeResult(n: number, factors: number[]): string {
  return factors.length === 1
    ? `Wypisujemy ${n}. Liczba pierwsza jest swoim jedynym czynnikiem.`
    : `Wypisujemy ostatni czynnik. Wynik: ${n} = ${factors.join(' · ')}.`;
}

export default defineExample({
  title: 'Rozkład na czynniki pierwsze',
  fields: {
    n: defineIntegerField({
      label: 'Liczba n',
      default: 2340,
      min: 2,
      max: 1_000_000,
      // A uniformly random n often needs hundreds of trials.
      random: random =>
        random.integer(2, 12) * random.integer(2, 30) * random.integer(2, 99),
    }),
  },
  presets: {
    'Liczba pierwsza': {n: 211},
    'Potęga dwójki': {n: 1024},
    'Kwadrat liczby pierwszej': {n: 169},
  },
  pseudocode: [
    'd ← 2',
    'dopóki d · d ≤ n wykonuj',
    '  jeżeli n mod d = 0 to',
    '    wypisz d',
    '    n ← n div d',
    '  w przeciwnym razie',
    '    d ← d + 1',
    'wypisz n',
  ],
  *run(input): Steps<State> {
    const state: State = {trials: [], factors: []};
    yield {
      state,
      line: 1,
      message: `Rozkładamy liczbę ${input.n}. Zaczynamy od dzielnika d = 2.`,
      counters: {Próby: 0},
    };
    for (const trial of generateTrials(input.n)) {
      const {n, divisor, remainder} = trial;
      state.trials.push(trial);
      if (remainder === null) {
        yield {
          state,
          line: 2,
          message: `${divisor} · ${divisor} > ${n}, więc kończymy pętlę: ${n} jest liczbą pierwszą.`,
        };
        state.factors.push(n);
      } else if (remainder === 0) {
        state.factors.push(divisor);
        yield {
          state,
          line: [3, 4, 5],
          message: `${n} dzieli się przez ${divisor}. Wypisujemy ${divisor}, a do rozłożenia zostaje ${n / divisor}.`,
          counters: {Próby: state.trials.length},
        };
      } else {
        yield {
          state,
          line: [3, 7],
          message: `${n} przy dzieleniu przez ${divisor} daje resztę ${remainder}. Zwiększamy d do ${divisor + 1}.`,
          counters: {Próby: state.trials.length},
        };
      }
    }
    yield {state, line: 8, message: describeResult(input.n, state.factors)};
  },
  draw: ({trials, factors}) =>
    stackVertically(
      [
        drawArray(factors, {
          label: 'czynniki',
          indexes: false,
          tone: 'success',
        }),
        drawTrials(trials.slice(-VISIBLE_TRIAL_COUNT)),
      ],
      {align: 'start'},
    ),
  legend: {success: 'czynnik', danger: 'nieudana próba', warning: 'd · d > n'},
  programs: {
    parseInput: text => ({n: readNumbers(text)[0]}),
    formatOutput: ({factors}) => factors.join(' '),
  },
});
