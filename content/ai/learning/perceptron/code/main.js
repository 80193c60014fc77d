// Perceptron: uczy się wag rozdzielających przykłady dwóch klas.
// Wejście: n, d, limit epok, potem n przykładów (d cech, etykieta 1 lub -1).
// Wyjście: TAK lub NIE (czy była epoka bez błędu), a pod spodem d + 1 wag.
'use strict';

const fs = require('node:fs');

class Perceptron {
  constructor(dimension) {
    this.bias = 0;
    this.weights = new Array(dimension).fill(0);
  }

  // Wynik dodatni oznacza klasę 1.
  computeScore(features) {
    return this.weights.reduce(
      (score, weight, j) => score + weight * features[j],
      this.bias,
    );
  }

  // Zwraca prawdę, jeśli któraś epoka minęła bez błędu.
  train(samples, epochLimit) {
    for (let epoch = 0; epoch < epochLimit; epoch++) {
      let hasMistake = false;
      for (const sample of samples) {
        // Zero też jest błędem, inaczej zerowe wagi by się nie ruszyły.
        if (sample.label * this.computeScore(sample.features) <= 0) {
          this.#updateWeights(sample);
          hasMistake = true;
        }
      }
      if (!hasMistake) {
        return true;
      }
    }
    return false;
  }

  #updateWeights({features, label}) {
    // Wyraz wolny to waga cechy stale równej 1.
    this.bias += label;
    for (const [j, value] of features.entries()) {
      this.weights[j] += label * value;
    }
  }
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/);
  const [count, dimension, epochLimit, ...numbers] = tokens.map(Number);
  const samples = Array.from({length: count}, (_, i) => {
    const start = i * (dimension + 1);
    const end = start + dimension;
    return {features: numbers.slice(start, end), label: numbers[end]};
  });

  const perceptron = new Perceptron(dimension);
  console.log(perceptron.train(samples, epochLimit) ? 'TAK' : 'NIE');
  console.log([perceptron.bias, ...perceptron.weights].join(' '));
}

main();
