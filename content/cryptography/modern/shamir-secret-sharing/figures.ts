import {
  MAX_WIDTH,
  addCaption,
  addLegend,
  drawGrid,
  drawPlot,
  drawSteps,
  drawTable,
  formatCellValue,
  type Drawing,
} from '@kit';

interface Share {
  x: number;
  y: number;
}

const PRIME = 13;
const COEFFICIENTS = [9, 4, 7];
const RESIDUES = Array.from({length: PRIME}, (_, residue) => residue);
const REAL_SHARES: Share[] = [
  {x: 1, y: 4},
  {x: 3, y: 3},
  {x: 4, y: 5.5},
];
const ALTERNATIVE_SECRETS = [1, 4, 10];

function evaluatePolynomial(coefficients: number[], x: number): number {
  return coefficients.reduceRight(
    (value, coefficient) => (value * x + coefficient) % PRIME,
  );
}

function createShare(x: number): Share {
  return {x, y: evaluatePolynomial(COEFFICIENTS, x)};
}

/** The value at `x` of the Lagrange basis polynomial of `share`. */
function computeWeight(shares: Share[], share: Share, x: number) {
  let numerator = 1;
  let denominator = 1;
  for (const other of shares) {
    if (other !== share) {
      numerator *= other.x - x;
      denominator *= other.x - share.x;
    }
  }
  return {numerator, denominator};
}

function divideModulo(numerator: number, denominator: number): number {
  return RESIDUES.findIndex(
    quotient => (quotient * denominator - numerator) % PRIME === 0,
  );
}

function interpolateReals(shares: Share[], x: number): number {
  return shares.reduce((sum, share) => {
    const {numerator, denominator} = computeWeight(shares, share, x);
    return sum + (share.y * numerator) / denominator;
  }, 0);
}

function drawParabolas(): Drawing {
  const [first, second] = REAL_SHARES;
  const guesses = ALTERNATIVE_SECRETS.map(y => ({x: 0, y}));
  return drawPlot(
    {
      x: {range: [-1, 5], ticks: [0, 1, 2, 3, 4, 5], title: 'x'},
      y: {range: [0, 12], title: 'y'},
      height: 220,
    },
    [
      ...guesses.map(guess => ({
        fn: (x: number) => interpolateReals([guess, first, second], x),
        range: [0, 5] as [number, number],
        tone: 'neutral' as const,
        dashed: true,
        strokeWidth: 1.25,
      })),
      {
        fn: x => interpolateReals(REAL_SHARES, x),
        range: [0, 5],
        tone: 'primary',
      },
      {points: guesses, tone: 'neutral', hollow: true},
      {points: REAL_SHARES, labels: ['A', 'B', 'C'], tone: 'primary'},
      {
        point: [0, interpolateReals(REAL_SHARES, 0)],
        tone: 'success',
        label: 'sekret',
        labelSide: 'left',
      },
    ],
  );
}

function drawRecovery(shares: Share[]): Drawing {
  const terms = shares.map(share => {
    const {numerator, denominator} = computeWeight(shares, share, 0);
    const weight = divideModulo(numerator, denominator);
    const signedNumerator = Math.sign(denominator) * numerator;
    const fraction = `${formatCellValue(signedNumerator)}/${Math.abs(denominator)}`;
    return {...share, fraction, weight, product: weight * share.y};
  });
  const products = terms.map(term => term.product);
  const total = products.reduce((sum, product) => sum + product);
  return addCaption(
    drawTable(
      terms.map(({x, y, fraction, weight, product}) => [
        `(${x}, ${y})`,
        fraction,
        weight,
        product,
      ]),
      {
        headers: ['udział (x, y)', 'ułamek', 'waga w', 'w · y'],
        tones: (_, column) => column === 3 && 'primary',
      },
    ),
    `s = (${products.join(' + ')}) mod ${PRIME} = ${total % PRIME}`,
    {tone: 'success', font: 'semibold', size: 13, maxWidth: MAX_WIDTH},
  );
}

function drawCandidates(shares: Share[]): Drawing {
  const polynomials = RESIDUES.flatMap(secret =>
    RESIDUES.flatMap(a1 => RESIDUES.map(a2 => [secret, a1, a2])),
  ).filter(coefficients =>
    shares.every(({x, y}) => evaluatePolynomial(coefficients, x) === y),
  );
  const rows = COEFFICIENTS.map((_, degree) =>
    polynomials.map(coefficients => coefficients[degree]),
  );
  return addLegend(
    drawGrid(rows, {
      rowHeaders: ['s', 'a_{1}', 'a_{2}'],
      cellHeight: 30,
      tones: (_, column) => rows[0][column] === COEFFICIENTS[0] && 'success',
    }),
    [{tone: 'success', label: 'wielomian użyty do podziału'}],
  );
}

export const parabolas = drawParabolas();

export const recovery = drawSteps(
  [
    [1, 3, 4],
    [2, 4, 5],
  ].map(participants => ({
    label: `Wspólnicy ${participants.join(', ')}`,
    drawing: drawRecovery(participants.map(createShare)),
  })),
  {columns: 1, numbered: false},
);

export const candidates = drawCandidates([1, 3].map(createShare));
