import {
  drawPlot,
  drawTree,
  formatCellValue,
  type Mark,
  type TreeData,
} from '@kit';

const SAMPLE = 'matematyka';

function computeEntropy(probabilities: number[]): number {
  return probabilities
    .filter(p => p > 0)
    .reduce((sum, p) => sum + p * Math.log2(1 / p), 0);
}

/** The first outcome takes half of the probability `1 / denominator`. */
function buildQuestionTree(outcomes: string[], denominator: number): TreeData {
  const probability = denominator === 1 ? '1' : `1/${denominator}`;
  const [first, ...rest] = outcomes;
  if (rest.length === 0) {
    return {label: `${first}\n${probability}`, shape: 'box', tone: 'success'};
  }
  return {
    label: probability,
    children: [[first], rest].map((group, bit) => ({
      ...buildQuestionTree(group, 2 * denominator),
      edge: {label: bit},
    })),
  };
}

export const questions = drawTree(
  buildQuestionTree(['słońce', 'chmury', 'deszcz', 'burza'], 1),
);

const letters = [...new Set(SAMPLE)]
  .sort()
  .map(letter => ({
    letter,
    p: [...SAMPLE].filter(other => other === letter).length / SAMPLE.length,
  }))
  .sort((a, b) => b.p - a.p);
const entropy = computeEntropy(letters.map(({p}) => p));

function createLetterBars(): Mark[] {
  const marks: Mark[] = [];
  let left = 0;
  for (const {letter, p} of letters) {
    marks.push(
      {
        rect: [
          [left, 0],
          [left + p, Math.log2(1 / p)],
        ],
        tone: 'primary',
      },
      {text: letter, at: [left + p / 2, 0.5], anchor: 'center'},
    );
    left += p;
  }
  return marks;
}

export const information = drawPlot(
  {
    x: {range: [0, 1], title: 'suma prawdopodobieństw'},
    y: {range: [0, 3.5], ticks: [0, 1, 2, 3], title: 'informacja w bitach'},
    grid: false,
  },
  [
    ...createLetterBars(),
    {horizontal: entropy, dashed: true, tone: 'accent'},
    {
      text: `H ≈ ${formatCellValue(entropy)}`,
      at: [0.03, entropy + 0.25],
      anchor: 'left',
      tone: 'accent',
    },
  ],
);

const computeCoinEntropy = (p: number): number => computeEntropy([p, 1 - p]);

export const coin = drawPlot(
  {
    x: {
      range: [0, 1],
      ticks: [0.1, 0.3, 0.5, 0.7, 0.9],
      title: 'prawdopodobieństwo orła',
    },
    y: {range: [0, 1.2], ticks: [0, 0.5, 1], title: 'entropia w bitach'},
  },
  [
    {fn: computeCoinEntropy, tone: 'primary'},
    ...[0.6, 0.9].map((p): Mark => ({
      point: [p, computeCoinEntropy(p)],
      label: formatCellValue(computeCoinEntropy(p)),
      tone: 'accent',
    })),
  ],
);
