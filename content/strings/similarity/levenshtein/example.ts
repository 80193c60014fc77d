import {drawGrid, overlay, type Drawing} from '@kit';
import {defineExample, defineTextField, type Steps} from '@player';
import {
  OPERATION_SYMBOLS,
  SAMPLE,
  computeLevenshtein,
  type Edit,
  type State,
} from './algorithm';
import {OPERATION_TONES, drawDistanceTable} from './drawing';

const ALPHABET = 'abcdefghijklmnopqrstuvwxyząćęłńóśźż0123456789';
const MAX_LENGTH = 8;
const CELL_WIDTH = 33;
const CELL_HEIGHT = 29;
const EDIT_CELL_SIZE = 24;
const EDITS_GAP = 10;

const LINES: Record<State['action'], number[]> = {
  start: [1],
  fill: [4, 5, 6, 7, 8, 9],
  trace: [10],
  finish: [11],
};

const EQUAL_CHARACTERS_LINES = [4, 5, 7, 8, 9];

function getLines({action, cell}: State, a: string, b: string): number[] {
  const [i, j] = cell;
  return action === 'fill' && a[i - 1] === b[j - 1]
    ? EQUAL_CHARACTERS_LINES
    : LINES[action];
}

function describeFill({table, cell}: State, a: string, b: string): string {
  const [i, j] = cell;
  const diagonal = table[i - 1][j - 1];
  const pairing =
    a[i - 1] === b[j - 1]
      ? `Pozostawienie „${a[i - 1]}” daje ${diagonal}`
      : `Zamiana „${a[i - 1]}” na „${b[j - 1]}” daje ${diagonal} + 1`;
  return `${pairing}, usunięcie ${table[i - 1][j]} + 1, a wstawienie ${table[i][j - 1]} + 1. Wpisujemy ${table[i][j]}.`;
}

function describeEdit({operation, source, target}: Edit): string {
  switch (operation) {
    case 'keep':
      return `Cofamy się po skosie: znak „${source}” zostaje bez zmiany.`;
    case 'replace':
      return `Cofamy się po skosie: zamieniamy „${source}” na „${target}”.`;
    case 'delete':
      return `Cofamy się w górę: usuwamy „${source}”.`;
    case 'insert':
      return `Cofamy się w lewo: wstawiamy „${target}”.`;
  }
}

function describeState(state: State, a: string, b: string): string {
  switch (state.action) {
    case 'start':
      return 'Wypełniamy brzegi: odległość prefiksu od pustego napisu ε to jego długość.';
    case 'fill':
      return describeFill(state, a, b);
    case 'trace':
      return describeEdit(state.edits[0]);
    case 'finish':
      return `Odległość między „${a || 'ε'}” i „${b || 'ε'}” wynosi ${state.table[a.length][b.length]}.`;
  }
}

function drawEdits({edits, table}: State): Drawing {
  return drawGrid(
    [edits.map(({source}) => source), edits.map(({target}) => target)],
    {
      rowHeaders: ['a', 'b'],
      font: 'mono',
      cellWidth: EDIT_CELL_SIZE,
      cellHeight: EDIT_CELL_SIZE,
      origin: {x: 0, y: table.length * CELL_HEIGHT + EDITS_GAP},
      tones: (_, index) => OPERATION_TONES[edits[index].operation],
    },
  );
}

export default defineExample({
  title: 'Od słowa do słowa',
  fields: {
    a: defineTextField({
      label: 'Napis a',
      default: SAMPLE.a,
      minLength: 0,
      maxLength: MAX_LENGTH,
      alphabet: ALPHABET,
      samples: ['korona', 'sroka', 'wrona', 'troska', 'brama'],
    }),
    b: defineTextField({
      label: 'Napis b',
      default: SAMPLE.b,
      minLength: 0,
      maxLength: MAX_LENGTH,
      alphabet: ALPHABET,
      samples: ['kromka', 'strona', 'droga', 'kostka', 'ramka'],
    }),
  },
  presets: {
    'Przestawione litery': {a: 'kto', b: 'kot'},
    'Te same litery': {a: 'algorytm', b: 'logarytm'},
    'Same wstawienia': {a: 'rak', b: 'traktor'},
  },
  pseudocode: [
    'brzegi: D[i][0] ← i, D[0][j] ← j',
    'dla i = 1, 2, …, n wykonuj',
    '  dla j = 1, 2, …, m wykonuj',
    '    z ← D[i − 1][j − 1]',
    '    jeżeli a[i − 1] ≠ b[j − 1] to',
    '      z ← z + 1',
    '    u ← D[i − 1][j] + 1',
    '    w ← D[i][j − 1] + 1',
    '    D[i][j] ← min(z, u, w)',
    'cofaj się od (n, m) do (0, 0)',
    'zwróć D[n][m]',
  ],
  *run({a, b}): Steps<State> {
    let cellCount = 0;
    for (const state of computeLevenshtein(a, b)) {
      if (state.action === 'fill') {
        cellCount++;
      }
      const changes = state.edits.filter(({operation}) => operation !== 'keep');
      yield {
        state,
        line: getLines(state, a, b),
        counters: {'Obliczone pola': cellCount, Operacje: changes.length},
        message: describeState(state, a, b),
      };
    }
  },
  draw: (state, {input}) =>
    overlay(
      drawDistanceTable(state, input, {
        cellWidth: CELL_WIDTH,
        cellHeight: CELL_HEIGHT,
      }),
      state.edits.length > 0 && drawEdits(state),
    ),
  legend: {
    primary: 'obliczane',
    warning: 'porównywane',
    success: 'bez zmiany',
    accent: 'zamiana',
    danger: 'usunięcie',
    info: 'wstawienie',
  },
  programs: {
    parseInput(text) {
      const [a, b] = text.split('\n');
      return {a, b};
    },
    formatOutput({table, edits}, {a, b}) {
      const symbols = edits.map(({operation}) => OPERATION_SYMBOLS[operation]);
      return `${table[a.length][b.length]}\n${symbols.join('')}`;
    },
  },
});
