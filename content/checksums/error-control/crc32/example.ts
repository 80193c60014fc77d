import {drawArrayRows, type ArrayRow, type Tone} from '@kit';
import {
  InputError,
  defineChoiceField,
  defineExample,
  defineTextField,
  formatCount,
  type InputOf,
  type Steps,
} from '@player';
import {
  INITIAL_REGISTER,
  appendZeros,
  dividePolynomials,
  formatByte,
  formatWord,
  formatWordBytes,
  traceRegister,
} from './algorithm';

const fields = {
  mode: defineChoiceField({
    label: 'Rachunek',
    default: 'division',
    options: {division: 'Dzielenie w słupku', text: 'CRC-32 tekstu'},
  }),
  bits: defineTextField({
    label: 'Wiadomość M',
    default: '111001',
    maxLength: 10,
    alphabet: '01',
  }),
  divisor: defineTextField({
    label: 'Dzielnik G',
    default: '1011',
    minLength: 2,
    maxLength: 6,
    alphabet: '01',
    samples: ['1011', '1101', '10011', '100101'],
  }),
  text: defineTextField({
    label: 'Tekst',
    default: 'kot',
    minLength: 0,
    maxLength: 30,
    samples: ['archiwum', 'żółw', 'Ala ma kota', 'ramka 17'],
  }),
};

type Input = InputOf<typeof fields>;

/** The rows of the written calculation. */
type State = ArrayRow[];

function isDivision({mode}: Input): boolean {
  return mode === 'division';
}

function* runDivision({bits, divisor}: Input): Steps<State> {
  if (!divisor.startsWith('1')) {
    throw new InputError('Dzielnik musi zaczynać się od jedynki.', 'divisor');
  }
  const degree = divisor.length - 1;
  let dividend = appendZeros(bits, divisor);
  const subtractions = [...dividePolynomials(dividend, divisor)];
  yield {
    state: [
      {
        label: 'a',
        values: dividend,
        indexes: true,
        indexSide: 'top',
        tones: Array.from(dividend, (_, i) => i >= bits.length && 'warning'),
      },
    ],
    line: 1,
    message: `Dzielnik ${divisor} ma stopień r = ${degree}, więc dopisujemy ${formatCount(degree, 'zero', 'zera', 'zer')}.`,
    counters: {Odejmowania: 0},
  };
  for (const [step, {offset, before, after}] of subtractions.entries()) {
    const rows: State = [
      {label: 'a', values: before, indexes: true, tones: {[offset]: 'primary'}},
      {label: 'G', values: divisor, offset, tone: 'info'},
    ];
    yield {
      state: rows,
      line: 3,
      message: `Pierwsza jedynka stoi na pozycji ${offset}. Podpisujemy pod nią dzielnik.`,
    };
    const end = offset + divisor.length;
    yield {
      state: [...rows, {label: '=', values: after}],
      line: 4,
      message: `${before.slice(offset, end)} xor ${divisor} = ${after.slice(offset, end)}, więc jedynka z pozycji ${offset} znika.`,
      counters: {Odejmowania: step + 1},
    };
    dividend = after;
  }
  const remainder = dividend.slice(bits.length);
  yield {
    state: [
      {
        label: 'a',
        values: dividend,
        indexes: true,
        indexSide: 'top',
        tones: Array.from(dividend, (_, i) => i >= bits.length && 'success'),
      },
    ],
    line: 5,
    message: `W miejscu wiadomości są same zera. Reszta to ${remainder}, więc wysyłamy ${bits}${remainder}.`,
  };
}

function createWordRow(label: string, word: number, tone?: Tone): ArrayRow {
  return {label, values: formatWordBytes(word), tone};
}

function* runCrc32(text: string): Steps<State> {
  const updates = [...traceRegister(text)];
  yield {
    state: [createWordRow('c', INITIAL_REGISTER)],
    line: 1,
    message: `Tekst zajmuje ${formatCount(updates.length, 'bajt', 'bajty', 'bajtów')}. Rejestr wypełniamy jedynkami, czyli szesnastkowo cyframi f.`,
    counters: {Bajty: 0},
  };
  for (const [step, update] of updates.entries()) {
    const {byte, before, tableIndex, tableEntry, after} = update;
    const registerRow = createWordRow('c', before);
    const entryLabel = `T[${formatByte(tableIndex)}]`;
    const entryRow = createWordRow(entryLabel, tableEntry, 'info');
    yield {
      state: [{...registerRow, tones: {3: 'primary'}}, entryRow],
      line: 3,
      message: `Bajt danych to ${formatByte(byte)}. Z najmłodszym bajtem rejestru daje indeks ${formatByte(before)} xor ${formatByte(byte)} = ${formatByte(tableIndex)}.`,
    };
    yield {
      state: [
        registerRow,
        entryRow,
        createWordRow('c div 256', before >>> 8),
        createWordRow('nowe c', after, 'success'),
      ],
      line: 4,
      message: `Przesuwamy rejestr o bajt i odejmujemy ${entryLabel}: ${formatWord(before >>> 8)} xor ${formatWord(tableEntry)} = ${formatWord(after)}.`,
      counters: {Bajty: step + 1},
    };
  }
  const register = updates.at(-1)?.after ?? INITIAL_REGISTER;
  yield {
    state: [
      createWordRow('c', register),
      createWordRow('CRC-32', ~register, 'success'),
    ],
    line: 5,
    message: `Negujemy wszystkie bity rejestru. Suma CRC-32 to ${formatWord(~register)}.`,
  };
}

export default defineExample({
  title: 'Suma kontrolna CRC',
  fields,
  presets: {
    'Reszta zero': {mode: 'division', bits: '111001101', divisor: '1011'},
    'Bit parzystości': {mode: 'division', bits: '1011011', divisor: '11'},
    'Słowo „kot”': {mode: 'text', text: 'kot'},
    'Napis testowy': {mode: 'text', text: '123456789'},
  },
  visibleWhen: {
    bits: isDivision,
    divisor: isDivision,
    text: input => !isDivision(input),
  },
  pseudocode(input) {
    if (isDivision(input)) {
      return [
        'a ← M z dopisanymi r zerami',
        'dla każdej pozycji i w M wykonuj',
        '  jeżeli a[i] = 1 to',
        '    a[i..i + r] ← a[i..i + r] xor G',
        'zwróć r ostatnich bitów a',
      ];
    }
    return [
      'c ← 0xFFFFFFFF',
      'dla każdego b z d wykonuj',
      '  i ← (c xor b) mod 256',
      '  c ← (c div 256) xor T[i]',
      'zwróć c xor 0xFFFFFFFF',
    ];
  },
  *run(input): Steps<State> {
    yield* isDivision(input) ? runDivision(input) : runCrc32(input.text);
  },
  draw: rows => drawArrayRows(rows, {font: 'mono'}),
  legend: {
    warning: 'dopisane zera',
    primary: 'sprawdzane bity',
    info: 'odejmowana wartość',
    success: 'wynik',
  },
  programs: {
    parseInput: text => ({mode: 'text' as const, text: text.split('\n')[0]}),
    formatOutput: ([, checksumRow]) => [...checksumRow.values].join(''),
  },
});
