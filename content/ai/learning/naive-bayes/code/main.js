// Naiwny klasyfikator Bayesa: rozpoznaje klasę tekstu po częstości słów.
// Wejście: n, c, q, n par (klasa, tekst) i q tekstów (liczba słów, słowa).
// Wyjście: dla każdego z q tekstów klasa i prawdopodobieństwa wszystkich klas.
'use strict';

const fs = require('node:fs');

class NaiveBayes {
  #classes;
  #vocabulary = new Set();

  constructor(classCount) {
    this.#classes = Array.from({length: classCount}, () => ({
      textCount: 0,
      wordTotal: 0,
      wordCounts: new Map(),
    }));
  }

  addText(words, label) {
    const counts = this.#classes[label];
    counts.textCount++;
    counts.wordTotal += words.length;
    for (const word of words) {
      counts.wordCounts.set(word, (counts.wordCounts.get(word) ?? 0) + 1);
      this.#vocabulary.add(word);
    }
  }

  computeProbabilities(words) {
    const scores = this.#classes.map(counts =>
      this.#computeLogScore(words, counts),
    );
    // Po odjęciu maksimum największa potęga to 1, więc suma nie jest zerem.
    const bestScore = Math.max(...scores);
    const weights = scores.map(score => Math.exp(score - bestScore));
    const total = weights.reduce((sum, weight) => sum + weight);
    return weights.map(weight => weight / total);
  }

  #computeLogScore(words, {textCount, wordTotal, wordCounts}) {
    const denominator = wordTotal + this.#vocabulary.size;
    // Dzielenie przez n pomijamy, bo jest wspólne dla wszystkich klas.
    let score = Math.log(textCount);
    for (const word of words) {
      if (this.#vocabulary.has(word)) {
        const count = wordCounts.get(word) ?? 0;
        score += Math.log((count + 1) / denominator);
      }
    }
    return score;
  }
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/).values();
  const readToken = () => tokens.next().value;
  const readNumber = () => Number(readToken());
  const readText = () => Array.from({length: readNumber()}, readToken);

  const count = readNumber();
  const classCount = readNumber();
  const queryCount = readNumber();
  const model = new NaiveBayes(classCount);
  for (let i = 0; i < count; i++) {
    const label = readNumber();
    model.addText(readText(), label);
  }

  for (let i = 0; i < queryCount; i++) {
    const probabilities = model.computeProbabilities(readText());
    const bestLabel = probabilities.indexOf(Math.max(...probabilities));
    const texts = probabilities.map(value => value.toFixed(4));
    console.log([bestLabel, ...texts].join(' '));
  }
}

main();
