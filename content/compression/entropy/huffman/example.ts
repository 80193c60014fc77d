import {
  MAX_WIDTH,
  ORIGIN,
  drawText,
  overlay,
  placeAt,
  stackVertically,
  type Drawing,
} from '@kit';
import {
  InputError,
  defineExample,
  defineTextField,
  formatCount,
  type Steps,
} from '@player';
import {
  SAMPLE,
  isLeaf,
  runHuffman,
  type HuffmanNode,
  type State,
} from './algorithm';
import {drawHuffmanForest, formatSymbols} from './drawing';

const ALPHABET = 'abcdefghijklmnopqrstuvwxyząćęłńóśźż0123456789 ';
const MAX_LENGTH = 20;
const MAX_SYMBOL_COUNT = 10;
const OUTPUT_GAP = 6;

const LINES: Record<State['action'], number[]> = {
  count: [1],
  select: [2, 3],
  merge: [4],
  assign: [5],
  encode: [6],
  descend: [7, 8],
  decode: [8, 9],
};

function describeTree(node: HuffmanNode): string {
  const kind = isLeaf(node) ? 'liść' : 'drzewo';
  return `${kind} „${formatSymbols(node.symbols)}” o wadze ${node.weight}`;
}

function describeState(state: State, text: string): string {
  const {forest, activeIds, path, codewords, decoded} = state;
  switch (state.action) {
    case 'count':
      return `Tekst ma ${formatCount(forest.length, 'rodzaj', 'rodzaje', 'rodzajów')} znaków. Każdy dostaje liść o wadze równej liczbie wystąpień.`;
    case 'select':
      return `Najlżejsze są ${describeTree(forest[0])} oraz ${describeTree(forest[1])}.`;
    case 'merge': {
      const [parent] = forest.filter(({id}) => activeIds.includes(id));
      return `Z połączenia powstaje ${describeTree(parent)}.`;
    }
    case 'assign':
      return isLeaf(forest[0])
        ? 'Drzewo jest pojedynczym liściem, więc jedynemu znakowi nadajemy słowo 0.'
        : `Zostało jedno drzewo o wadze ${forest[0].weight}. Krawędzie w lewo oznaczamy zerem, a w prawo jedynką.`;
    case 'encode':
      return `Znak „${formatSymbols(text[codewords.length - 1])}” zapisujemy jako ${path}.`;
    case 'descend':
      return `Dekodujemy: po odczytaniu ${path} nie jesteśmy jeszcze w liściu, więc czytamy dalej.`;
    case 'decode': {
      const conclusion =
        decoded === text
          ? 'Cały tekst jest odtworzony.'
          : 'Wracamy do korzenia.';
      return `Dekodujemy: słowo ${path} prowadzi do liścia „${formatSymbols(decoded.slice(-1))}”. ${conclusion}`;
    }
  }
}

/** The codewords written so far, and under them the decoded text. */
function drawOutput({codewords, decoded}: State): Drawing {
  const style = {font: 'mono', size: 12, maxWidth: MAX_WIDTH} as const;
  const rows = [drawText(codewords.join(' '), ORIGIN, style)];
  if (decoded !== '') {
    rows.push(
      drawText(formatSymbols(decoded), ORIGIN, {...style, tone: 'success'}),
    );
  }
  return stackVertically(rows, {gap: 2});
}

export default defineExample({
  title: 'Od liczników do bitów',
  fields: {
    text: defineTextField({
      label: 'Tekst',
      default: SAMPLE,
      maxLength: MAX_LENGTH,
      alphabet: ALPHABET,
      hint: `Litery, cyfry i spacje: najwyżej ${MAX_LENGTH} znaków, w tym do ${MAX_SYMBOL_COUNT} różnych.`,
      samples: [
        'matematyka',
        'kukurydza',
        'rabarbar',
        'mama ma kota',
        'katamaran',
        'kolorowe korale',
      ],
    }),
  },
  presets: {
    'Jeden znak': {text: 'aaaa'},
    'Równe wagi': {text: 'algorytm'},
    'Wysokie drzewo': {text: 'abccddddeeeeeeee'},
  },
  pseudocode: [
    'Q ← liście z licznikami znaków',
    'dopóki rozmiar(Q) > 1 wykonuj',
    '  pobierz z Q dwa najlżejsze drzewa',
    '  połącz je i dodaj wynik do Q',
    'odczytaj słowa ze ścieżek do liści',
    'zastąp każdy znak jego słowem',
    'dla każdego bitu wykonuj',
    '  zejdź w lewo (0) lub w prawo (1)',
    '  w liściu wypisz znak i wróć',
  ],
  *run({text}): Steps<State> {
    const symbolCount = new Set(text).size;
    if (symbolCount > MAX_SYMBOL_COUNT) {
      throw new InputError(
        `Tekst ma ${symbolCount} różnych znaków, a na rysunku mieści się ${MAX_SYMBOL_COUNT}.`,
        'text',
      );
    }
    for (const state of runHuffman(text)) {
      yield {
        state,
        line: LINES[state.action],
        counters: {
          Łączenia: symbolCount - state.forest.length,
          'Zapisane bity': state.codewords.join('').length,
        },
        message: describeState(state, text),
      };
    }
  },
  draw(state) {
    const forest = drawHuffmanForest(state, {nodeSize: 24, levelGap: 22});
    const outputTop = {x: 0, y: forest.bounds.height + OUTPUT_GAP};
    return overlay(
      placeAt(forest, ORIGIN, 'top'),
      state.codewords.length > 0 &&
        placeAt(drawOutput(state), outputTop, 'top'),
    );
  },
  legend: {
    warning: 'dwa najlżejsze',
    primary: 'nowy węzeł lub ścieżka',
    success: 'odczytany tekst',
  },
  programs: {
    parseInput: input => ({text: input.split('\n')[0]}),
    formatOutput({codes, codewords, decoded}) {
      const table = [...codes].map(entry => entry.join(' ')).sort();
      return [codes.size, ...table, codewords.join(''), decoded].join('\n');
    },
  },
});
