import {drawGrid, type CellTone, type Drawing} from '@kit';
import {
  defineExample,
  defineIntegerField,
  formatCount,
  readNumbers,
  type Steps,
} from '@player';
import {createNumberRows, sieveOfEratosthenes} from './algorithm';

interface State {
  n: number;
  primes: number[];
  composites: Set<number>;
  p?: number;
  multiple?: number;
}

function getTone(value: number | null, state: State): CellTone {
  if (value === null) {
    return {fill: 'none', stroke: 'none'};
  }
  if (value === state.multiple) {
    return 'danger';
  }
  if (value === state.p) {
    return 'primary';
  }
  if (state.composites.has(value)) {
    return 'muted';
  }
  return state.primes.includes(value) ? 'success' : {stroke: 'line'};
}

function drawState(state: State): Drawing {
  const rows = createNumberRows(state.n);
  return drawGrid(rows, {
    cellHeight: 26,
    tones: (row, column) => getTone(rows[row][column], state),
  });
}

function findUnmarkedNumbers({n, composites}: State): number[] {
  return Array.from({length: n - 1}, (_, index) => index + 2).filter(
    value => !composites.has(value),
  );
}

export default defineExample({
  title: 'Sito Eratostenesa',
  fields: {
    n: defineIntegerField({
      label: 'Górna granica n',
      default: 50,
      min: 2,
      max: 100,
      random: random => random.integer(20, 100),
    }),
  },
  presets: {
    'Kwadrat na końcu': {n: 25},
    'Do stu': {n: 100},
  },
  pseudocode: [
    't[2..n] ← prawda',
    'p ← 2',
    'dopóki p · p ≤ n wykonuj',
    '  jeżeli t[p] to',
    '    m ← p · p',
    '    dopóki m ≤ n wykonuj',
    '      t[m] ← fałsz',
    '      m ← m + p',
    '  p ← p + 1',
    'wypisz liczby niewykreślone',
  ],
  *run({n}): Steps<State> {
    const state: State = {n, primes: [], composites: new Set()};
    let markCount = 0;
    yield {
      state,
      line: [1, 2],
      message: `Na początku żadna liczba od 2 do ${n} nie jest wykreślona.`,
      counters: {Wykreślenia: 0, 'W tym ponowne': 0},
    };
    for (const event of sieveOfEratosthenes(n)) {
      const {p} = event;
      if (event.type === 'prime') {
        state.primes.push(p);
        yield {
          state: {...state, p},
          line: [4, 5],
          message: `Liczba ${p} nie jest wykreślona, więc jest pierwsza. Jej przebieg zaczynamy od ${p} · ${p} = ${p * p}.`,
        };
      } else if (event.type === 'composite') {
        yield {
          state: {...state, p},
          line: 4,
          message: `Liczba ${p} jest już wykreślona, tak jak wszystkie jej wielokrotności. Pomijamy ją.`,
        };
      } else {
        const {multiple, isRepeated} = event;
        const product = `${multiple} = ${p} · ${multiple / p}`;
        state.composites.add(multiple);
        markCount++;
        yield {
          state: {...state, p, multiple},
          line: 7,
          message: isRepeated
            ? `Liczba ${product} odpadła już wcześniej. Ponowne wykreślenie niczego nie zmienia.`
            : `Wykreślamy ${product}.`,
          counters: {
            Wykreślenia: markCount,
            'W tym ponowne': markCount - state.composites.size,
          },
        };
      }
    }
    const finalP = Math.floor(Math.sqrt(n)) + 1;
    yield {
      state: {...state, p: finalP},
      line: 3,
      message: `${finalP} · ${finalP} = ${finalP * finalP} to więcej niż ${n}, więc nie ma już czego wykreślać.`,
    };
    const primes = findUnmarkedNumbers(state);
    const primeCount = formatCount(
      primes.length,
      'liczba pierwsza',
      'liczby pierwsze',
      'liczb pierwszych',
    );
    yield {
      state: {...state, primes},
      line: 10,
      message: `Wynik to ${primeCount}: ${primes.join(', ')}.`,
    };
  },
  draw: drawState,
  legend: {
    primary: 'p',
    danger: 'wykreślana',
    muted: 'wykreślona',
    success: 'pierwsza',
  },
  programs: {
    parseInput: text => ({n: readNumbers(text)[0]}),
    formatOutput: ({primes}) => `${primes.length}\n${primes.join(' ')}`,
  },
});
