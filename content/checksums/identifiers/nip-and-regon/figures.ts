import {addCaption, drawArrayRows, stackVertically, type Drawing} from '@kit';

const NIP_WEIGHTS = [6, 5, 7, 2, 3, 4, 5, 6, 7];
const REGON_WEIGHTS = [8, 9, 2, 3, 4, 5, 6, 7];
const DIGITS = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9];
const MISTYPED_INDEX = 7;

function drawWeightedSum(
  digits: string,
  weights: number[],
  highlightedIndex?: number,
): Drawing {
  const products = weights.map(
    (weight, index) => weight * Number(digits[index]),
  );
  const sum = products.reduce((total, product) => total + product);
  const rows = drawArrayRows([
    {
      label: 'cyfra',
      values: digits,
      tones: index =>
        index === weights.length
          ? 'accent'
          : index === highlightedIndex && 'warning',
    },
    {label: 'waga', values: weights, tone: 'muted'},
    {
      label: 'iloczyn',
      values: products,
      tones: index => index === highlightedIndex && 'warning',
    },
  ]);
  return addCaption(rows, `suma ${sum}, reszta ${sum} mod 11 = ${sum % 11}`);
}

export const nipTrace = drawWeightedSum('3141592659', NIP_WEIGHTS);

export const residues = drawArrayRows([
  {label: 'cyfra d', values: DIGITS},
  {
    label: '6d mod 10',
    values: DIGITS.map(digit => (6 * digit) % 10),
    tones: digit => digit >= 5 && 'danger',
    ranges: [
      {from: 5, to: 9, label: 'te same reszty', side: 'bottom', tone: 'danger'},
    ],
  },
  {
    label: '6d mod 11',
    values: DIGITS.map(digit => (6 * digit) % 11),
    tone: 'success',
    ranges: [
      {
        from: 0,
        to: 9,
        label: 'każda reszta inna',
        side: 'bottom',
        tone: 'success',
      },
    ],
  },
]);

export const regonCollision = stackVertically(
  ['271828170', '271828140'].map(regon =>
    drawWeightedSum(regon, REGON_WEIGHTS, MISTYPED_INDEX),
  ),
  {gap: 24},
);
