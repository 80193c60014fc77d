import {drawArrayRows, type CellTone, type Drawing} from '@kit';
import {
  defineExample,
  defineIntegerField,
  defineIntegerListField,
  formatCount,
  readNumbers,
  type Steps,
} from '@player';
import {SAMPLE_COINS, SAMPLE_TARGET, makeChange, type State} from './algorithm';

const LINES: Record<State['action'], number[]> = {
  start: [1],
  initialize: [2, 3],
  improve: [5, 6],
  keep: [5],
  restore: [9, 10],
  finish: [11],
};
const UNREACHABLE_LINE = 7;
const MAX_COLUMNS = 12;

function hasFailed({action, fewest, amount}: State): boolean {
  return action === 'finish' && fewest[amount] === Infinity;
}

function describeAttempt({action, fewest, amount, coin}: State): string {
  const remainder = amount - coin;
  const prefix = `Po monecie ${coin} zostaje kwota ${remainder}`;
  if (fewest[remainder] === Infinity) {
    return `${prefix}, której nie da się wydać.`;
  }
  const total = formatCount(fewest[remainder] + 1, 'moneta', 'monety', 'monet');
  const verdict =
    action === 'improve'
      ? `Zapisujemy to w t[${amount}].`
      : `To nie poprawia t[${amount}] = ${fewest[amount]}.`;
  return `${prefix}, więc razem ${fewest[remainder]} + 1 = ${total}. ${verdict}`;
}

function describeState(state: State, coins: number[]): string {
  const {action, amount, coin, change} = state;
  switch (action) {
    case 'start':
      return 'Kwota 0 nie wymaga żadnej monety, więc t[0] = 0.';
    case 'initialize':
      return amount < Math.min(...coins)
        ? `Każdy nominał jest większy od kwoty ${amount}, więc t[${amount}] = ∞.`
        : `Przechodzimy do kwoty ${amount}. Nie znamy jeszcze sposobu jej wydania, więc wpisujemy ∞.`;
    case 'improve':
    case 'keep':
      return describeAttempt(state);
    case 'restore':
      return `Wydajemy monetę p[${amount}] = ${coin}. Zostaje kwota ${amount - coin}.`;
    case 'finish':
      return hasFailed(state)
        ? `W polu t[${amount}] została nieskończoność: tej kwoty nie da się wydać.`
        : `Najmniejsza liczba monet dla kwoty ${amount} to ${change.length}. Wydajemy: ${change.map(entry => entry.coin).join(' + ')}.`;
  }
}

function drawState(state: State): Drawing {
  const {action, fewest, lastCoins, amount, coin, change} = state;
  const tones: Record<number, CellTone> = {[amount]: 'primary'};
  for (const entry of change) {
    tones[entry.amount] = 'success';
  }
  const isAttempt = action === 'improve' || action === 'keep';
  return drawArrayRows(
    [
      {
        label: 't',
        values: lastCoins.map((_, index) => fewest[index] ?? null),
        indexes: true,
        tones: isAttempt ? {...tones, [amount - coin]: 'warning'} : tones,
      },
      {label: 'p', values: lastCoins, tones},
    ],
    {
      columns: Math.min(lastCoins.length, MAX_COLUMNS),
      cellHeight: 30,
      rowGap: 4,
    },
  );
}

export default defineExample({
  title: 'Najmniej monet',
  fields: {
    coins: defineIntegerListField({
      label: 'Nominały',
      default: SAMPLE_COINS,
      min: 1,
      max: 50,
      maxLength: 6,
      distinct: true,
      random: random => [
        random.integer(1, 3),
        random.integer(4, 6),
        random.integer(7, 10),
      ],
    }),
    target: defineIntegerField({
      label: 'Kwota',
      default: SAMPLE_TARGET,
      min: 1,
      max: 35,
      random: random => random.integer(8, 23),
    }),
  },
  presets: {
    'Lepiej niż zachłannie': {coins: [1, 4, 5], target: 8},
    'Nie da się wydać': {coins: [4, 6], target: 11},
    'Polskie monety': {coins: [1, 2, 5], target: 9},
  },
  pseudocode: [
    't[0] ← 0',
    'dla x = 1, 2, …, K wykonuj',
    '  t[x] ← ∞',
    '  dla każdego nominału c ≤ x wykonuj',
    '    jeżeli t[x − c] + 1 < t[x] to',
    '      t[x] ← t[x − c] + 1, p[x] ← c',
    'jeżeli t[K] = ∞ to zwróć −1',
    'x ← K',
    'dopóki x > 0 wykonuj',
    '  wypisz p[x], x ← x − p[x]',
    'zwróć t[K]',
  ],
  *run({coins, target}): Steps<State> {
    let attemptCount = 0;
    for (const state of makeChange(coins, target)) {
      if (state.action === 'improve' || state.action === 'keep') {
        attemptCount++;
      }
      yield {
        state,
        line: hasFailed(state) ? UNREACHABLE_LINE : LINES[state.action],
        counters: {Próby: attemptCount, 'Wydane monety': state.change.length},
        message: describeState(state, coins),
      };
    }
  },
  draw: drawState,
  legend: {
    primary: 'bieżąca kwota',
    warning: 'kwota po odjęciu monety',
    success: 'wydane monety',
  },
  programs: {
    parseInput(text) {
      const [, target, ...coins] = readNumbers(text);
      return {coins, target};
    },
    formatOutput: state =>
      hasFailed(state)
        ? '-1'
        : `${state.change.length}\n${state.change.map(({coin}) => coin).join(' ')}`,
  },
});
