// Propagacja wsteczna: uczy sieć neuronową z jedną warstwą ukrytą.
// Wejście: n, d, m, liczba epok, współczynnik uczenia, wagi i n przykładów.
// Wyjście: wagi po nauce, a pod nimi odpowiedzi sieci dla przykładów.
'use strict';

const fs = require('node:fs');

function computeSigmoid(z) {
  return 1 / (1 + Math.exp(-z));
}

class Neuron {
  constructor(bias, weights) {
    this.bias = bias;
    this.weights = weights;
  }

  computeActivation(inputs) {
    const sum = this.weights.reduce((total, w, i) => total + w * inputs[i], 0);
    return computeSigmoid(this.bias + sum);
  }

  updateWeights(inputs, step) {
    this.bias -= step;
    this.weights = this.weights.map((w, i) => w - step * inputs[i]);
  }
}

class Network {
  constructor(hidden, output) {
    this.hidden = hidden;
    this.output = output;
  }

  computeHidden(features) {
    return this.hidden.map(neuron => neuron.computeActivation(features));
  }

  predictOutput(features) {
    return this.output.computeActivation(this.computeHidden(features));
  }

  backpropagate({features, target}, learningRate) {
    const h = this.computeHidden(features);
    const y = this.output.computeActivation(h);
    const delta = (y - target) * y * (1 - y);
    for (const [j, neuron] of this.hidden.entries()) {
      const hiddenDelta = delta * this.output.weights[j] * h[j] * (1 - h[j]);
      neuron.updateWeights(features, learningRate * hiddenDelta);
    }
    // Wyjście poprawiamy na końcu, bo błąd wraca przez jego stare wagi.
    this.output.updateWeights(h, learningRate * delta);
  }
}

function printReals(values) {
  console.log(values.map(value => value.toFixed(4)).join(' '));
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/).values();
  const readNumber = () => Number(tokens.next().value);
  const readNumbers = length => Array.from({length}, readNumber);
  const readNeuron = length => new Neuron(readNumber(), readNumbers(length));

  const [count, dimension, hiddenCount, epochCount] = readNumbers(4);
  const learningRate = readNumber();
  const hidden = Array.from({length: hiddenCount}, () => readNeuron(dimension));
  const network = new Network(hidden, readNeuron(hiddenCount));
  const samples = Array.from({length: count}, () => ({
    features: readNumbers(dimension),
    target: readNumber(),
  }));

  for (let epoch = 0; epoch < epochCount; epoch++) {
    for (const sample of samples) {
      network.backpropagate(sample, learningRate);
    }
  }

  for (const {bias, weights} of [...network.hidden, network.output]) {
    printReals([bias, ...weights]);
  }
  printReals(samples.map(({features}) => network.predictOutput(features)));
}

main();
