export interface Sample {
  features: number[];
  target: number;
}

/** Index 0 of each weight vector is the bias. */
export interface Network {
  hiddenWeights: number[][];
  outputWeights: number[];
}

export interface Activations {
  hidden: number[];
  output: number;
}

export interface Deltas {
  hiddenDeltas: number[];
  outputDelta: number;
}

function activateNeuron(
  [bias, ...weights]: number[],
  inputs: number[],
): number {
  const sum = inputs.reduce((total, x, i) => total + weights[i] * x, bias);
  return 1 / (1 + Math.exp(-sum));
}

function updateWeights(
  weights: number[],
  inputs: number[],
  step: number,
): number[] {
  return [1, ...inputs].map((x, i) => weights[i] - step * x);
}

export function propagateForward(
  network: Network,
  features: number[],
): Activations {
  const hidden = network.hiddenWeights.map(weights =>
    activateNeuron(weights, features),
  );
  return {hidden, output: activateNeuron(network.outputWeights, hidden)};
}

export function propagateBackward(
  {outputWeights}: Network,
  {hidden, output}: Activations,
  target: number,
): Deltas {
  const outputDelta = (output - target) * output * (1 - output);
  const hiddenDeltas = hidden.map(
    (h, j) => outputDelta * outputWeights[j + 1] * h * (1 - h),
  );
  return {hiddenDeltas, outputDelta};
}

export function trainEpoch(
  initialNetwork: Network,
  samples: Sample[],
  learningRate: number,
): Network {
  let network = initialNetwork;
  for (const {features, target} of samples) {
    const activations = propagateForward(network, features);
    const deltas = propagateBackward(network, activations, target);
    network = {
      hiddenWeights: network.hiddenWeights.map((weights, j) =>
        updateWeights(weights, features, learningRate * deltas.hiddenDeltas[j]),
      ),
      outputWeights: updateWeights(
        network.outputWeights,
        activations.hidden,
        learningRate * deltas.outputDelta,
      ),
    };
  }
  return network;
}

export function computeTotalLoss(network: Network, samples: Sample[]): number {
  return samples.reduce(
    (loss, {features, target}) =>
      loss + (propagateForward(network, features).output - target) ** 2 / 2,
    0,
  );
}
