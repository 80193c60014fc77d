import {
  MAX_WIDTH,
  addTitle,
  drawArray,
  drawTable,
  overlay,
  placeAt,
  type CellTone,
  type Drawing,
} from '@kit';
import {
  defineExample,
  defineRowsField,
  formatDecimal,
  readNumbers,
  type Steps,
} from '@player';
import {
  WORKED_EXAMPLE,
  listCandidates,
  mergeCongruences,
  reduceModulo,
  type Congruence,
  type Merge,
} from './algorithm';

const SECTION_GAP = 12;

interface State {
  /** The solution of each merged prefix of the system. */
  solutions: Congruence[];
  current: {index: number; merge: Merge} | null;
  status: 'searching' | 'found' | 'contradiction';
}

function formatCongruence({remainder, modulus}: Congruence): string {
  return `x ≡ ${formatDecimal(remainder)} (mod ${modulus})`;
}

function createSystem(...pairs: number[][]): {congruences: Congruence[]} {
  return {
    congruences: pairs.map(([remainder, modulus]) => ({remainder, modulus})),
  };
}

function drawSystem(state: State, congruences: Congruence[]): Drawing {
  const {solutions, current, status} = state;
  const results = solutions.map(
    ({remainder, modulus}) => `${remainder} + k · ${modulus}`,
  );
  if (status === 'contradiction') {
    results.push('brak');
  }

  function getTone(row: number, column: number): CellTone {
    if (row === current?.index) {
      return status === 'contradiction' ? 'danger' : 'primary';
    }
    const isFinalSolution = current === null && row === solutions.length - 1;
    return isFinalSolution && column === 1 && 'success';
  }

  return drawTable(
    congruences.map((congruence, index) => [
      formatCongruence(congruence),
      results[index] ?? null,
    ]),
    {headers: ['kongruencja', 'rozwiązania dotąd'], tones: getTone},
  );
}

function drawResidues(merge: Merge, status: State['status']): Drawing {
  const {previous, congruence, result} = merge;
  const residues = listCandidates(merge).map(x => x % congruence.modulus);
  return addTitle(
    drawArray(residues, {
      cellHeight: 28,
      tone: status === 'contradiction' && 'danger',
      tones: index =>
        status === 'found' && index === result?.stepCount && 'success',
    }),
    `(${previous.remainder} + k · ${previous.modulus}) mod ${congruence.modulus} dla kolejnych k`,
    {maxWidth: MAX_WIDTH},
  );
}

function drawState(state: State, congruences: Congruence[]): Drawing {
  const table = placeAt(drawSystem(state, congruences), {x: 0, y: 0}, 'top');
  const position = {x: 0, y: table.bounds.height + SECTION_GAP};
  return overlay(
    table,
    state.current &&
      placeAt(drawResidues(state.current.merge, state.status), position, 'top'),
  );
}

function* explainMerge(state: State, merge: Merge): Steps<State> {
  const {previous, congruence, gcd, difference, factor, result} = merge;
  const coefficient = formatDecimal(merge.coefficient);
  state.status = 'searching';
  yield {
    state,
    line: [2, 3],
    message: `Dołączamy ${formatCongruence(congruence)}. Dla liczb ${previous.modulus} i ${congruence.modulus} algorytm Euklidesa daje g = ${gcd} oraz u = ${coefficient}.`,
  };
  yield {
    state,
    line: 4,
    message: `Brakująca różnica to d = (${formatDecimal(congruence.remainder)} − ${previous.remainder}) mod ${congruence.modulus} = ${difference}.`,
  };
  if (result === null) {
    const target = reduceModulo(congruence.remainder, congruence.modulus);
    state.status = 'contradiction';
    yield {
      state,
      line: [5, 6],
      message: `Liczba g = ${gcd} nie dzieli d = ${difference}, więc żadne k nie da reszty ${target}. Układ jest sprzeczny.`,
    };
    return;
  }
  const {stepCount, solution} = result;
  state.status = 'found';
  yield {
    state,
    line: [7, 8],
    message: `Reszty powtarzają się z okresem t = ${factor}. Właściwą daje k = (${coefficient} · ${difference / gcd}) mod ${factor} = ${stepCount}.`,
  };
  state.solutions.push(solution);
  yield {
    state,
    line: [9, 10],
    message: `Teraz x = ${previous.remainder} + ${stepCount} · ${previous.modulus} = ${solution.remainder} oraz M = ${previous.modulus} · ${factor} = ${solution.modulus}.`,
    counters: {x: solution.remainder, M: solution.modulus},
  };
}

export default defineExample({
  title: 'Chińskie twierdzenie o resztach',
  fields: {
    congruences: defineRowsField({
      label: 'Kongruencje',
      columns: {
        remainder: {label: 'reszta', min: -99, max: 99},
        modulus: {label: 'moduł', min: 1, max: 30},
      },
      default: WORKED_EXAMPLE,
      maxRows: 5,
    }),
  },
  presets: {
    'Względnie pierwsze': createSystem([2, 3], [3, 5], [2, 7]),
    'Wspólne dzielniki': createSystem([5, 6], [3, 10], [8, 15]),
    'Układ sprzeczny': createSystem([3, 4], [1, 5], [2, 6]),
  },
  random(random) {
    // Remainders of one number always form a consistent system.
    const solution = random.integer(100, 9999);
    const moduli = random.shuffle([3, 4, 5, 6, 7, 8, 9, 10, 11]).slice(0, 3);
    return createSystem(...moduli.map(m => [solution % m, m]));
  },
  pseudocode: [
    '(x, M) ← (0, 1)',
    'dla każdej pary (a, m) wykonuj',
    '  (g, u) ← Euklides(M, m)',
    '  d ← (a − x) mod m',
    '  jeżeli d mod g ≠ 0 to',
    '    zwróć brak',
    '  t ← m div g',
    '  k ← (u · (d div g)) mod t',
    '  x ← x + k · M',
    '  M ← M · t',
    'zwróć (x, M)',
  ],
  *run({congruences}): Steps<State> {
    const state: State = {solutions: [], current: null, status: 'searching'};
    yield {
      state,
      line: 1,
      message: 'Bez żadnych warunków pasuje każda liczba, więc x = 0 i M = 1.',
      counters: {x: 0, M: 1},
    };
    for (const merge of mergeCongruences(congruences)) {
      state.current = {index: state.solutions.length, merge};
      yield* explainMerge(state, merge);
      if (merge.result === null) {
        return;
      }
    }
    const {remainder, modulus} = state.solutions[congruences.length - 1];
    state.current = null;
    yield {
      state,
      line: 11,
      message: `Najmniejsze nieujemne rozwiązanie to ${remainder}, a następne pojawiają się co ${modulus}.`,
    };
  },
  draw: (state, stage) => drawState(state, stage.input.congruences),
  legend: {primary: 'dołączana', success: 'pasuje', danger: 'sprzeczność'},
  programs: {
    parseInput(text) {
      const [count, ...numbers] = readNumbers(text);
      const pairs = Array.from({length: count}, (_, index) =>
        numbers.slice(2 * index, 2 * index + 2),
      );
      return createSystem(...pairs);
    },
    formatOutput({solutions, status}) {
      if (status === 'contradiction') {
        return 'BRAK';
      }
      const {remainder, modulus} = solutions[solutions.length - 1];
      return `${remainder} ${modulus}`;
    },
  },
});
