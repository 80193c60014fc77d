import {
  addTitle,
  drawArray,
  stackVertically,
  type Drawing,
  type Tone,
} from '@kit';
import {
  defineChoiceField,
  defineExample,
  defineIntegerField,
  defineTextField,
  formatCount,
  type Steps,
} from '@player';
import {getPeriod, listVisits, type Visit} from './algorithm';
import {drawFence} from './drawing';

type Mode = 'encrypt' | 'decrypt';

interface State {
  visits: Visit[];
  plaintext: (string | null)[];
  ciphertext: (string | null)[];
  copiedCount: number;
  /** The ciphertext index of the character being copied. */
  currentPosition: number | null;
}

function getTone(state: State, position: number): Tone {
  if (position === state.currentPosition) {
    return 'primary';
  }
  return position < state.copiedCount ? 'success' : 'neutral';
}

function drawState(state: State): Drawing {
  return stackVertically([
    drawFence(
      state.visits.map((visit, position) => ({
        ...visit,
        character: state.plaintext[visit.index],
        tone: getTone(state, position),
      })),
    ),
    addTitle(
      drawArray(state.ciphertext, {
        font: 'mono',
        cellHeight: 26,
        indexSide: 'bottom',
        tones: position => getTone(state, position),
      }),
      'szyfrogram c',
    ),
  ]);
}

function describeRow(row: number, rowCount: number): string {
  const period = getPeriod(rowCount);
  return row === 0 || row === rowCount - 1
    ? `Wiersz ${row} jest skrajny, więc od indeksu ${row} skaczemy zawsze o ${period}.`
    : `W wierszu ${row} zaczynamy od indeksu ${row} i skaczemy na przemian o ${period - 2 * row} i o ${2 * row}.`;
}

export default defineExample({
  title: 'Zygzakiem przez płot',
  fields: {
    text: defineTextField({
      label: 'Tekst',
      default: 'KLUCZPODDONICA',
      maxLength: 16,
      alphabet: 'ABCDEFGHIJKLMNOPQRSTUVWXYZĄĆĘŁŃÓŚŹŻ0123456789',
      samples: [
        'SKARBPODDĘBEM',
        'ZBIÓRKAOŚWICIE',
        'IDŹNAPÓŁNOC',
        'MAPAWDZIUPLI',
      ],
    }),
    rowCount: defineIntegerField({
      label: 'Liczba wierszy k',
      default: 4,
      min: 1,
      max: 7,
      random: random => random.integer(2, 6),
    }),
    mode: defineChoiceField({
      label: 'Działanie',
      default: 'encrypt',
      options: {encrypt: 'Szyfruj', decrypt: 'Odszyfruj'},
    }),
  },
  presets: {
    Odszyfrowanie: {text: 'KOCLPDIAUZDNCO', rowCount: 4, mode: 'decrypt'},
    'Zły klucz': {text: 'KOCLPDIAUZDNCO', rowCount: 3, mode: 'decrypt'},
    'Za wysoki płot': {text: 'SKARB', rowCount: 6, mode: 'encrypt'},
  },
  pseudocode: ({mode}) => [
    'T ← max(1, 2 · (k − 1)), j ← 0',
    'dla r = 0, …, min(k, n) − 1 wykonuj',
    '  i ← r, d ← T − 2 · r',
    '  dopóki i < n wykonuj',
    '    jeżeli d > 0 to',
    mode === 'encrypt'
      ? '      c[j] ← t[i], j ← j + 1'
      : '      t[i] ← c[j], j ← j + 1',
    '    i ← i + d, d ← T − d',
    mode === 'encrypt' ? 'zwróć c' : 'zwróć t',
  ],
  *run({text, rowCount, mode}): Steps<State> {
    const isEncrypting = mode === 'encrypt';
    const source = [...text];
    const result = source.map((): string | null => null);
    const state: State = {
      visits: listVisits(source.length, rowCount),
      plaintext: isEncrypting ? source : result,
      ciphertext: isEncrypting ? result : source,
      copiedCount: 0,
      currentPosition: null,
    };
    yield {
      state,
      line: 1,
      counters: {'Przepisane znaki': 0},
      message: `Zygzak ma ${formatCount(source.length, 'kratkę', 'kratki', 'kratek')}, a jego okres dla k = ${rowCount} wynosi T = ${getPeriod(rowCount)}.`,
    };
    for (const [position, {row, index, distance}] of state.visits.entries()) {
      if (distance === 0) {
        state.currentPosition = null;
        yield {state, line: [2, 3], message: describeRow(row, rowCount)};
      }
      if (isEncrypting) {
        result[position] = source[index];
      } else {
        result[index] = source[position];
      }
      state.currentPosition = position;
      state.copiedCount++;
      const moveMessage =
        distance === 0
          ? `Stoimy na indeksie ${index}.`
          : `Skok o ${distance} prowadzi do indeksu ${index}.`;
      yield {
        state,
        line: 6,
        counters: {'Przepisane znaki': state.copiedCount},
        message: isEncrypting
          ? `${moveMessage} Znak „${source[index]}” przepisujemy do c[${position}].`
          : `${moveMessage} Wpisujemy tu znak c[${position}] = „${source[position]}”.`,
      };
    }
    state.currentPosition = null;
    yield {
      state,
      line: 8,
      message: isEncrypting
        ? `Wszystkie wiersze są odczytane. Szyfrogram to „${result.join('')}”.`
        : `Płot jest pełny. Wzdłuż zygzaka czytamy „${result.join('')}”.`,
    };
  },
  draw: drawState,
  legend: {primary: 'bieżący znak', success: 'przepisane'},
  programs: {
    parseInput(input) {
      const [queryCount, command, rowCount, text] = input.split(/\s+/);
      if (Number(queryCount) !== 1) {
        return null;
      }
      const mode: Mode = command === 'E' ? 'encrypt' : 'decrypt';
      return {text, rowCount: Number(rowCount), mode};
    },
    formatOutput: ({plaintext, ciphertext}, {mode}) =>
      (mode === 'encrypt' ? ciphertext : plaintext).join(''),
  },
});
