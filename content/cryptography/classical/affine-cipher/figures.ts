import {
  addLegend,
  addTitle,
  drawArray,
  drawArrayRows,
  stackVertically,
  type CellTone,
  type Drawing,
} from '@kit';
import {ALPHABET, invertKey, traceAffine, type Key} from './algorithm';

const KEY: Key = {a: 7, b: 3};
const PLAINTEXT = 'ZEGAR';

function getPreimageTone(preimageCount: number): CellTone {
  if (preimageCount === 0) {
    return 'muted';
  }
  return preimageCount === 1 ? 'success' : 'danger';
}

function drawPreimageCounts(key: Key): Drawing {
  const {outputIndexes} = traceAffine(ALPHABET, key);
  const counts = [...ALPHABET].map(
    (_, index) => outputIndexes.filter(y => y === index).length,
  );
  return addTitle(
    drawArray(ALPHABET, {
      indexes: false,
      columns: 13,
      cellHeight: 28,
      notes: counts.map(String),
      tones: counts.map(getPreimageTone),
    }),
    `a = ${key.a}, b = ${key.b}`,
  );
}

export const multipliers = addLegend(
  stackVertically([drawPreimageCounts(KEY), drawPreimageCounts({a: 4, b: 3})], {
    gap: 18,
  }),
  [
    {tone: 'success', label: 'jednoznaczna'},
    {tone: 'danger', label: 'dwuznaczna'},
    {tone: 'muted', label: 'nieużyta'},
  ],
);

const inverseKey = invertKey(KEY);
const encryption = traceAffine(PLAINTEXT, KEY);
const decryption = traceAffine(encryption.output, inverseKey);

export const roundTrip = drawArrayRows(
  [
    {label: 'tekst jawny', values: PLAINTEXT, tone: 'success'},
    {label: 'x', values: encryption.inputIndexes},
    {label: `${KEY.a}x + ${KEY.b}`, values: encryption.sums},
    {label: 'reszta y', values: encryption.outputIndexes},
    {label: 'szyfrogram', values: encryption.output, tone: 'primary'},
    {label: `${inverseKey.a}y + ${inverseKey.b}`, values: decryption.sums},
    {label: 'reszta x', values: decryption.outputIndexes},
    {label: 'tekst jawny', values: decryption.output, tone: 'success'},
  ],
  {cellWidth: 44, cellHeight: 30, rowGap: 4},
);
