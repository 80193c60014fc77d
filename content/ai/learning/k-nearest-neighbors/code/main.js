// Metoda k najbliższych sąsiadów: klasyfikacja przez głosowanie.
// Wejście: n, d, k, q, potem n przykładów (d cech, etykieta) i q zapytań.
// Wyjście: etykieta dla każdego zapytania.
'use strict';

const fs = require('node:fs');

function computeSquaredDistance(a, b) {
  return a.reduce((sum, value, j) => sum + (value - b[j]) ** 2, 0);
}

function classifyByNeighbors(samples, k, query) {
  const ranking = samples.map(({features, label}) => ({
    distance: computeSquaredDistance(features, query),
    label,
  }));
  // Sortowanie jest stabilne: równe odległości zachowują kolejność z danych.
  ranking.sort((a, b) => a.distance - b.distance);
  const labels = ranking.slice(0, k).map(({label}) => label);

  const votes = new Map();
  for (const label of labels) {
    votes.set(label, (votes.get(label) ?? 0) + 1);
  }
  // Z etykiet o równej liczbie głosów wygrywa pierwsza, czyli bliższa.
  const mostVotes = Math.max(...votes.values());
  return labels.find(label => votes.get(label) === mostVotes);
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/).values();
  const readNumber = () => Number(tokens.next().value);
  const readNumbers = length => Array.from({length}, readNumber);

  const [count, dimension, k, queryCount] = readNumbers(4);
  const samples = Array.from({length: count}, () => ({
    features: readNumbers(dimension),
    label: readNumber(),
  }));
  for (let i = 0; i < queryCount; i++) {
    console.log(classifyByNeighbors(samples, k, readNumbers(dimension)));
  }
}

main();
