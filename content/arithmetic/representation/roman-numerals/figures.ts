import {
  addLegend,
  drawArrayRows,
  drawFlowchart,
  drawGrid,
  drawTable,
  type CellValue,
  type Drawing,
} from '@kit';

const YEAR = 1974;

const SYMBOL_VALUES: Record<string, number> = {
  M: 1000,
  CM: 900,
  D: 500,
  CD: 400,
  C: 100,
  XC: 90,
  L: 50,
  XL: 40,
  X: 10,
  IX: 9,
  V: 5,
  IV: 4,
  I: 1,
};

function selectSymbols(n: number): string[] {
  const selected: string[] = [];
  for (const [symbol, value] of Object.entries(SYMBOL_VALUES)) {
    while (n >= value) {
      selected.push(symbol);
      n -= value;
    }
  }
  return selected;
}

function drawSymbols(): Drawing {
  const rows = [
    ['', '', '', 'M'],
    ['CM', 'D', 'CD', 'C'],
    ['XC', 'L', 'XL', 'X'],
    ['IX', 'V', 'IV', 'I'],
  ];
  const grid = drawGrid(rows, {
    cellWidth: 52,
    columnHeaders: ['9', '5', '4', '1'],
    rowHeaders: ['tysiące', 'setki', 'dziesiątki', 'jedności'],
    tones(row, column) {
      const symbol = rows[row][column];
      return symbol === '' ? 'muted' : symbol.length === 2 && 'accent';
    },
  });
  return addLegend(grid, [{tone: 'accent', label: 'para z odejmowaniem'}]);
}

function drawEncoding(): Drawing {
  const selected = selectSymbols(YEAR);
  const rows: CellValue[][] = [];
  let remaining = YEAR;
  let numeral = '';
  for (const symbol of selected) {
    const value = SYMBOL_VALUES[symbol];
    numeral += symbol;
    rows.push([remaining, `${symbol} = ${value}`, remaining - value, numeral]);
    remaining -= value;
  }
  return drawTable(rows, {
    headers: ['n', 'symbol', 'zostaje', 'napis s'],
    align: ['right', 'center', 'right', 'left'],
    tones: {[`${rows.length - 1},3`]: 'success'},
  });
}

function drawDecoding(): Drawing {
  const numeral = selectSymbols(YEAR).join('');
  const values = [...numeral].map(letter => SYMBOL_VALUES[letter]);
  const terms = values.map((value, index) =>
    value < (values[index + 1] ?? 0) ? -value : value,
  );
  const totals: number[] = [];
  for (const term of terms) {
    totals.push((totals.at(-1) ?? 0) + term);
  }
  const tones = terms.map(term => term < 0 && ('accent' as const));
  return addLegend(
    drawArrayRows([
      {values: numeral, tones},
      {values: terms, tones},
      {values: totals, tone: 'info', tones: {[totals.length - 1]: 'success'}},
    ]),
    [
      {tone: 'accent', label: 'odejmowany'},
      {tone: 'info', label: 'suma dotąd'},
      {tone: 'success', label: 'wynik'},
    ],
  );
}

export const symbols = drawSymbols();

export const flowchart = drawFlowchart([
  {input: 'n'},
  's ← pusty napis\ni ← 0',
  {
    while: 'n > 0',
    do: [
      {while: 'n ≥ w[i]', do: ['dopisz z[i] do s\nn ← n − w[i]']},
      'i ← i + 1',
    ],
  },
  {output: 's'},
]);

export const encoding = drawEncoding();

export const decoding = drawDecoding();
