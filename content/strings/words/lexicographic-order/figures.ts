import {
  addLegend,
  drawArrayRows,
  drawFlowchart,
  drawSteps,
  drawTable,
  type ArrayRow,
  type CellTone,
  type Drawing,
} from '@kit';

const WORDS = ['zamek', 'łoś', 'las', 'Zosia', 'ósemka', 'lasek', 'ćma'];

function getCommonPrefixLength(first: string, second: string): number {
  const limit = Math.min(first.length, second.length);
  let length = 0;
  while (length < limit && first[length] === second[length]) {
    length++;
  }
  return length;
}

function createRow(
  label: string,
  text: string,
  prefixLength: number,
): ArrayRow {
  const hasEnded = prefixLength === text.length;
  return {
    label,
    values: hasEnded ? [...text, null] : text,
    tones(index: number): CellTone {
      if (index === prefixLength) {
        return {tone: 'warning', dashed: hasEnded};
      }
      return index < prefixLength ? 'success' : 'muted';
    },
  };
}

/** `first` and `second` must differ. */
function createComparisonStep(
  first: string,
  second: string,
): {label: string; drawing: Drawing} {
  const index = getCommonPrefixLength(first, second);
  const relation = first < second ? '<' : '>';
  const isPrefix = index === Math.min(first.length, second.length);
  const reason = isPrefix
    ? `długości ${first.length} ${relation} ${second.length}`
    : `kody ${first.charCodeAt(index)} ${relation} ${second.charCodeAt(index)}`;
  return {
    label: `${reason}, więc s ${relation} t`,
    drawing: drawArrayRows(
      [createRow('s', first, index), createRow('t', second, index)],
      {font: 'mono', cellHeight: 30, rowGap: 5},
    ),
  };
}

export const flowchart = drawFlowchart([
  {input: 's, n, t, m'},
  'i ← 0',
  {
    while: 'i < min(n, m)',
    do: [
      {if: 's[i] ≠ t[i]', then: [{return: 'sgn(s[i] − t[i])'}]},
      'i ← i + 1',
    ],
  },
  {return: 'sgn(n − m)'},
]);

export const comparisons = addLegend(
  drawSteps(
    [
      createComparisonStep('kotwica', 'kotlet'),
      createComparisonStep('kot', 'kotlet'),
      createComparisonStep('Zosia', 'las'),
    ],
    {columns: 1},
  ),
  [
    {tone: 'success', label: 'wspólne'},
    {tone: 'warning', label: 'rozstrzygają'},
    {tone: 'muted', label: 'bez znaczenia'},
  ],
);

const WORD_TONES: Record<string, CellTone> = {Zosia: 'primary', ćma: 'accent'};

const codeOrder = WORDS.toSorted();
const polishOrder = WORDS.toSorted(new Intl.Collator('pl').compare);
const columns = [codeOrder, polishOrder];

export const orders = drawTable(
  codeOrder.map((word, row) => [
    `${word} (${word.charCodeAt(0)})`,
    polishOrder[row],
  ]),
  {
    headers: ['według kodów', 'według alfabetu'],
    align: 'left',
    tones: (row, column) => WORD_TONES[columns[column][row]],
  },
);
