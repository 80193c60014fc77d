import {drawTable, type CellTone, type Drawing} from '@kit';
import {
  defineExample,
  defineIntegerField,
  defineIntegerListField,
  formatCount,
  readNumbers,
  type Steps,
} from '@player';
import {
  findOptimalChange,
  makeGreedyChange,
  POLISH_DENOMINATIONS,
} from './algorithm';

/** A value is null until the algorithm computes it. */
interface Row {
  amount: number | null;
  denomination: number;
  count: number | null;
  remainder: number | null;
}

interface State {
  rows: Row[];
  currentIndex: number | null;
  remainder: number;
  coinCount: number;
}

function formatCoins(count: number): string {
  return formatCount(count, 'monetę', 'monety', 'monet');
}

function formatChange(coins: number[]): string {
  return [...new Set(coins)]
    .sort((a, b) => b - a)
    .map(coin => `${coins.filter(other => other === coin).length} × ${coin}`)
    .join(' + ');
}

function describeResult(state: State, optimalCoins: number[] | null): string {
  if (optimalCoins === null) {
    return `Zostaje r = ${state.remainder}. Tej kwoty nie da się wydać podanymi nominałami w żaden sposób.`;
  }
  if (state.remainder > 0) {
    return `Metoda utknęła przy r = ${state.remainder}, choć rozwiązanie istnieje: ${formatChange(optimalCoins)}.`;
  }
  if (optimalCoins.length < state.coinCount) {
    return `Wydaliśmy ${formatCoins(state.coinCount)}, a wystarczyło wziąć ${formatCoins(optimalCoins.length)}: ${formatChange(optimalCoins)}.`;
  }
  return `Wydaliśmy ${formatCoins(state.coinCount)} i dla tej kwoty jest to wynik optymalny.`;
}

function getRowTone({rows, currentIndex}: State, index: number): CellTone {
  if (index === currentIndex) {
    return 'primary';
  }
  const {count} = rows[index];
  return count !== null && (count > 0 ? 'success' : 'muted');
}

function drawState(state: State): Drawing {
  return drawTable(
    state.rows.map(({amount, denomination, count, remainder}) => [
      amount,
      denomination,
      count,
      remainder,
    ]),
    {
      headers: ['do wydania', 'nominał', 'sztuk', 'zostaje'],
      align: 'right',
      tones: index => getRowTone(state, index),
    },
  );
}

export default defineExample({
  title: 'Zachłanne wydawanie reszty',
  fields: {
    amount: defineIntegerField({
      label: 'Kwota w groszach',
      default: 894,
      min: 0,
      max: 9999,
      random: random => random.integer(1, 1999),
    }),
    denominations: defineIntegerListField({
      label: 'Nominały w groszach',
      default: POLISH_DENOMINATIONS,
      min: 1,
      max: 9999,
      maxLength: 9,
      distinct: true,
      random: false,
    }),
  },
  presets: {
    'Polskie monety': {amount: 488, denominations: POLISH_DENOMINATIONS},
    'Za dużo monet': {amount: 60, denominations: [50, 20, 1]},
    'Ślepy zaułek': {amount: 6, denominations: [5, 2]},
  },
  pseudocode: [
    'r ← K',
    'dla i = 0, 1, …, n − 1 wykonuj',
    '  k[i] ← r div c[i]',
    '  r ← r mod c[i]',
    'jeżeli r > 0 to',
    '  zwróć brak',
    'zwróć k',
  ],
  *run(input): Steps<State> {
    const divisions = makeGreedyChange(input.denominations, input.amount);
    const state: State = {
      rows: divisions.map(({denomination}, index) => ({
        amount: index === 0 ? input.amount : null,
        denomination,
        count: null,
        remainder: null,
      })),
      currentIndex: null,
      remainder: input.amount,
      coinCount: 0,
    };
    yield {
      state,
      line: 1,
      counters: {'Kwota r': input.amount, Monety: 0},
      message: `Do wydania jest ${input.amount} gr. Nominały przeglądamy od największego.`,
    };
    for (const [index, division] of divisions.entries()) {
      const {amount, denomination, count, remainder} = division;
      state.currentIndex = index;
      state.coinCount += count;
      if (count > 0) {
        state.rows[index] = {...division, remainder: null};
        yield {
          state,
          line: 3,
          counters: {Monety: state.coinCount},
          message: `${amount} div ${denomination} = ${count}, więc bierzemy ${formatCoins(count)} o nominale ${denomination} gr.`,
        };
      }
      state.rows[index] = division;
      state.remainder = remainder;
      yield {
        state,
        line: count > 0 ? 4 : [3, 4],
        counters: {'Kwota r': remainder},
        message:
          count > 0
            ? `Do wydania zostaje ${amount} mod ${denomination} = ${remainder} gr.`
            : `Nominał ${denomination} gr nie mieści się w kwocie ${amount} gr, więc go pomijamy.`,
      };
    }
    state.currentIndex = null;
    yield {
      state,
      line: state.remainder > 0 ? [5, 6] : 7,
      message: describeResult(
        state,
        findOptimalChange(input.denominations, input.amount),
      ),
    };
  },
  draw: drawState,
  legend: {primary: 'bieżący nominał', success: 'użyty', muted: 'pominięty'},
  programs: {
    parseInput(text) {
      const [, amount, ...denominations] = readNumbers(text);
      return {amount, denominations};
    },
    formatOutput({rows, remainder, coinCount}) {
      if (remainder > 0) {
        return 'BRAK';
      }
      const lines = rows
        .filter(({count}) => count !== 0)
        .map(({denomination, count}) => [denomination, count].join(' '));
      return [coinCount, ...lines].join('\n');
    },
  },
});
