import {addLegend, drawArrayRows, drawGrid, type ArrayRow} from '@kit';
import {
  buildMatchTable,
  recordAttempts,
  traceMatch,
  type Attempt,
} from './algorithm';

const TEXT = 'kakao.txt';
const PATTERN = '*ka?.*t';

const matchTable = buildMatchTable(TEXT, PATTERN);
const path = traceMatch(matchTable, PATTERN);

export const table = addLegend(
  drawGrid(
    matchTable.map(row => row.map(isMatch => (isMatch ? '✓' : null))),
    {
      rowHeaders: ['ε', ...PATTERN],
      columnHeaders: ['ε', ...TEXT],
      rowTitle: 'wzorzec',
      columnTitle: 'tekst',
      tones: (row, column) =>
        path.some(([j, i]) => j === row && i === column) && 'success',
    },
  ),
  [{tone: 'success', label: 'droga do pełnego dopasowania'}],
);

function createAttemptRow(attempt: Attempt): ArrayRow {
  const {starStart, blockStart, matchedSymbols, mismatch} = attempt;
  const stars = '*'.repeat(blockStart - starStart);
  const accepted = stars + matchedSymbols;
  return {
    label: `k = ${blockStart}`,
    offset: starStart,
    values: mismatch === null ? accepted : accepted + (mismatch || '∅'),
    tones(index) {
      if (index < stars.length) {
        return 'accent';
      }
      return index < accepted.length ? 'success' : 'danger';
    },
  };
}

export const attempts = addLegend(
  drawArrayRows(
    [
      {label: 'tekst', values: TEXT, indexes: true},
      ...recordAttempts(TEXT, PATTERN).map(createAttemptRow),
    ],
    {font: 'mono', cellHeight: 30, rowGap: 6},
  ),
  [
    {tone: 'accent', label: 'pochłonięte'},
    {tone: 'success', label: 'zgodne'},
    {tone: 'danger', label: 'niezgodność (∅ to koniec wzorca)'},
  ],
);
