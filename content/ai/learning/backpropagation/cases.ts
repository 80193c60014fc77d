import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

/** A row for each hidden neuron, then one for the output; the bias is first. */
type Weights = number[][];

interface Training {
  epochCount: number;
  learningRate: number;
  initialWeights: Weights;
  /** Each holds the features, then the target. */
  samples: number[][];
}

const DIFFERENCE_STEP = 1e-5;

const random = createRandom(1986);

function activateNeuron(weights: number[], inputs: number[]): number {
  const sum = [1, ...inputs].reduce((total, x, i) => total + weights[i] * x, 0);
  return (1 + Math.tanh(sum / 2)) / 2;
}

function predictOutput(weights: Weights, sample: number[]): number {
  const hidden = weights
    .slice(0, -1)
    .map(row => activateNeuron(row, sample.slice(0, -1)));
  return activateNeuron(weights[weights.length - 1], hidden);
}

/** Central differences of the loss, independent of the chain rule. */
function estimateGradient(weights: Weights, sample: number[]): Weights {
  const target = sample[sample.length - 1];
  return weights.map((row, j) =>
    row.map((weight, i) => {
      const [lower, upper] = [-DIFFERENCE_STEP, DIFFERENCE_STEP].map(offset => {
        const shifted = weights.with(j, row.with(i, weight + offset));
        return (predictOutput(shifted, sample) - target) ** 2 / 2;
      });
      return (upper - lower) / (2 * DIFFERENCE_STEP);
    }),
  );
}

function createCase(name: string, training: Training): TestCase {
  const {epochCount, learningRate, initialWeights, samples} = training;
  let weights = initialWeights;
  for (let epoch = 0; epoch < epochCount; epoch++) {
    for (const sample of samples) {
      const gradient = estimateGradient(weights, sample);
      weights = weights.map((row, j) =>
        row.map((weight, i) => weight - learningRate * gradient[j][i]),
      );
    }
  }
  const outputs = samples.map(sample => predictOutput(weights, sample));
  return {
    name,
    input: formatLines([
      [
        samples.length,
        samples[0].length - 1,
        weights.length - 1,
        epochCount,
        learningRate,
      ],
      ...initialWeights,
      ...samples,
    ]),
    expected: formatLines(
      [...weights, outputs].map(row => row.map(value => value.toFixed(4))),
    ),
  };
}

function createRandomRow(length: number): number[] {
  return random.integers(length, -100, 100).map(value => value / 100);
}

const XOR_TRAINING: Training = {
  epochCount: 2000,
  learningRate: 1,
  initialWeights: [
    [-0.5, 1, 0.5],
    [-1, 0.5, 1],
    [0, 1, -1],
  ],
  samples: [
    [1, 0, 1],
    [0, 1, 1],
    [0, 0, 0],
    [1, 1, 0],
  ],
};

export default defineCases({
  input:
    'Dodatnie liczby $n$, $d$ i $m$, liczba epok oraz współczynnik $\\eta$. Dalej wagi początkowe, zawsze od wyrazu wolnego: $m$ wierszy po $d + 1$ dla neuronów ukrytych i $m + 1$ dla wyjścia. Na końcu $n$ przykładów: $d$ cech i oczekiwana odpowiedź od 0 do 1.',
  output:
    'Wagi po nauce, w tym samym układzie, a w ostatnim wierszu odpowiedzi sieci dla kolejnych przykładów. Wszystkie liczby mają cztery cyfry po kropce.',
  tolerance: 1e-4,
  cases: [
    createCase('worked example', XOR_TRAINING),
    createCase('first step of the worked example', {
      ...XOR_TRAINING,
      epochCount: 1,
      samples: XOR_TRAINING.samples.slice(0, 1),
    }),
    createCase('zero epochs', {...XOR_TRAINING, epochCount: 0}),
    createCase('zero weights stay symmetric', {
      ...XOR_TRAINING,
      epochCount: 100,
      initialWeights: [
        [0, 0, 0],
        [0, 0, 0],
        [0, 0, 0],
      ],
    }),
    createCase('sums that overflow a naive sigmoid', {
      epochCount: 3,
      learningRate: 0.5,
      initialWeights: [
        [0.5, 200],
        [-0.25, 1],
      ],
      samples: [
        [-100, 0],
        [100, 1],
      ],
    }),
    createCase('five inputs and six hidden neurons', {
      epochCount: 40,
      learningRate: 0.3,
      initialWeights: [
        ...random.array(6, () => createRandomRow(6)),
        createRandomRow(7),
      ],
      samples: random.array(20, () => [
        ...createRandomRow(5),
        random.integer(0, 10) / 10,
      ]),
    }),
  ],
});
