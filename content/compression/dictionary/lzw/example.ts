import {
  drawArray,
  drawArrayRows,
  drawText,
  overlay,
  type CellTone,
  type Drawing,
} from '@kit';
import {defineExample, defineTextField, type Steps} from '@player';
import {
  FIRST_PHRASE_CODE,
  getCode,
  traceRoundTrip,
  type State,
} from './algorithm';

const CODE_BIT_COUNT = 12;

function markSpaces(text: string): string {
  return text.replaceAll(' ', '␣');
}

function quotePhrase(phrase: string): string {
  return `„${markSpaces(phrase)}”`;
}

function getLines({action, codeIndex}: State): number[] {
  switch (action) {
    case 'start':
      return [2];
    case 'extend':
      return [4, 5];
    case 'emit':
      return [7, 8, 9];
    case 'flush':
      return [10];
    case 'lookup':
      return codeIndex === 0 ? [12, 13] : [15, 16, 19];
    case 'infer':
      return [17, 18, 19];
    case 'add':
      return [20, 21];
  }
}

function describeState({action, phrase, entries}: State): string {
  const quoted = quotePhrase(phrase);
  const code = getCode(phrase, entries);
  const nextCode = FIRST_PHRASE_CODE + entries.length;
  const newEntry = quotePhrase(entries.at(-1) ?? '');
  switch (action) {
    case 'start':
      return `Słownik zna na razie tylko pojedyncze znaki. Zaczynamy od frazy ${quoted}.`;
    case 'extend':
      return `Fraza ${quoted} jest w słowniku pod numerem ${code}, więc czytamy dalej.`;
    case 'emit':
      return `Frazy ${newEntry} nie było w słowniku, więc dostaje numer ${nextCode - 1}. Wypisujemy ${code}, czyli kod ${quoted}.`;
    case 'flush':
      return `Tekst się skończył. Wypisujemy ${code}, czyli kod ostatniej frazy ${quoted}.`;
    case 'lookup':
      return `Dekoder czyta kod ${code} i znajduje w swoim słowniku frazę ${quoted}.`;
    case 'infer':
      return `Kodu ${nextCode} nie ma jeszcze w słowniku. Do poprzedniej frazy doklejamy jej pierwszy znak i mamy ${quoted}.`;
    case 'add':
      return `Poprzednia fraza i pierwszy znak bieżącej tworzą wpis ${newEntry} o numerze ${nextCode - 1}.`;
  }
}

function getSymbolTone(
  {action, start, phrase}: State,
  index: number,
): CellTone {
  const end = start + phrase.length;
  if (start <= index && index < end) {
    return 'primary';
  }
  return action === 'emit' && index === end && 'warning';
}

function getEntryTone(state: State, index: number): CellTone {
  const {action, phrase, entries} = state;
  if ((action === 'emit' || action === 'add') && index === entries.length - 1) {
    return 'success';
  }
  return entries[index] === phrase && 'primary';
}

function drawHeading(text: string, y: number): Drawing {
  return drawText(text, {x: 0, y}, {anchor: 'left', color: 'text-secondary'});
}

function drawState(state: State, textLength: number): Drawing {
  const {phase, text, codes, codeIndex, entries} = state;
  const isEncoding = phase === 'encode';
  const symbols = markSpaces(text);
  const listLayout = {cellHeight: 24, rowGap: 0};
  return overlay(
    drawHeading(isEncoding ? 'tekst t' : 'odtworzony tekst', -13),
    drawArray(
      Array.from({length: textLength}, (_, index) => symbols[index] ?? null),
      {
        indexes: false,
        cellHeight: 30,
        maxWidth: 318,
        tones: index => getSymbolTone(state, index),
      },
    ),
    drawHeading('kody', 47),
    drawArrayRows(
      [{values: codes, tones: index => index === codeIndex && 'primary'}],
      {...listLayout, columns: 8, cellWidth: 36, origin: {x: 0, y: 60}},
    ),
    drawHeading(isEncoding ? 'słownik kodera' : 'słownik dekodera', 133),
    drawArrayRows(
      [
        {
          values: entries.map(
            (entry, index) =>
              `${FIRST_PHRASE_CODE + index}: ${markSpaces(entry)}`,
          ),
          tones: index => getEntryTone(state, index),
        },
      ],
      {...listLayout, columns: 4, cellWidth: 77, origin: {x: 0, y: 146}},
    ),
  );
}

export default defineExample({
  title: 'Algorytm LZW',
  fields: {
    text: defineTextField({
      label: 'Tekst',
      default: 'BANANANANA',
      maxLength: 15,
      alphabet: 'ABCDEFGHIJKLMNOPQRSTUVWXYZ0123456789 ',
      random: random => random.string(14, 'AAB'),
    }),
  },
  presets: {
    'Nieznane kody': {text: 'AAAAAAAAAA'},
    'Dwa słowa': {text: 'BARBARA BARAN'},
    'Bez powtórzeń': {text: 'ALGORYTM'},
  },
  pseudocode: [
    'funkcja koduj(t, n)',
    '  w ← t[0]',
    '  dla i = 1, 2, …, n − 1 wykonuj',
    '    jeżeli w + t[i] jest w słowniku to',
    '      w ← w + t[i]',
    '    w przeciwnym razie',
    '      wypisz kod frazy w',
    '      dodaj w + t[i] do słownika',
    '      w ← t[i]',
    '  wypisz kod frazy w',
    'funkcja dekoduj(kody)',
    '  p ← S[pierwszy kod]',
    '  wypisz p',
    '  dla każdego dalszego kodu k wykonuj',
    '    jeżeli k jest w słowniku to',
    '      w ← S[k]',
    '    w przeciwnym razie',
    '      w ← p + p[0]',
    '    wypisz w',
    '    dodaj p + w[0] do słownika',
    '    p ← w',
  ],
  *run({text}): Steps<State> {
    for (const state of traceRoundTrip(text)) {
      yield {
        state,
        line: getLines(state),
        message: describeState(state),
        counters: {
          'Bity tekstu': 8 * text.length,
          'Bity kodów': CODE_BIT_COUNT * state.codes.length,
        },
      };
    }
  },
  draw: (state, stage) => drawState(state, stage.input.text.length),
  legend: {
    primary: 'bieżąca fraza',
    warning: 'początek następnej',
    success: 'nowy wpis',
  },
  programs: {
    parseInput: input => ({text: input.split('\n')[0]}),
    formatOutput: ({codes, text}) => `${codes.join(' ')}\n${text}`,
  },
});
