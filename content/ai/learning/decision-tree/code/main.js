// Drzewo decyzyjne ID3: dzieli przykłady według przyrostu informacji.
// Wejście: n, d, q, liczby wartości cech, n przykładów z etykietą i q zapytań.
// Wyjście: drzewo w zapisie nawiasowym, a pod nim etykiety dla zapytań.
'use strict';

const fs = require('node:fs');

const LABEL_COUNT = 10;
const EPSILON = 1e-9;

function countLabels(samples) {
  const counts = new Array(LABEL_COUNT).fill(0);
  for (const {label} of samples) {
    counts[label]++;
  }
  return counts;
}

function computeEntropy(samples) {
  return countLabels(samples)
    .filter(count => count > 0)
    .map(count => count / samples.length)
    .reduce((entropy, share) => entropy - share * Math.log2(share), 0);
}

function splitSamples(samples, feature, valueCount) {
  const parts = Array.from({length: valueCount}, () => []);
  for (const sample of samples) {
    parts[sample.features[feature]].push(sample);
  }
  return parts;
}

// Największy przyrost daje cecha o najmniejszej entropii warunkowej.
function chooseSplit(samples, valueCounts, unused) {
  let best = {entropy: Infinity};
  for (const feature of unused) {
    const parts = splitSamples(samples, feature, valueCounts[feature]);
    let entropy = 0;
    for (const part of parts) {
      entropy += (part.length / samples.length) * computeEntropy(part);
    }
    // Dzięki tolerancji o remisie nie rozstrzygają błędy zaokrągleń.
    if (entropy < best.entropy - EPSILON) {
      best = {entropy, feature, parts};
    }
  }
  return best;
}

// Liść ma tylko etykietę, a węzeł wewnętrzny cechę i dzieci.
function buildDecisionTree(samples, valueCounts, unused) {
  const counts = countLabels(samples);
  const leaf = {label: counts.indexOf(Math.max(...counts))};
  if (counts[leaf.label] === samples.length || unused.length === 0) {
    return leaf;
  }

  const {feature, parts} = chooseSplit(samples, valueCounts, unused);
  const remaining = unused.filter(other => other !== feature);
  const children = parts.map(part =>
    part.length === 0 ? leaf : buildDecisionTree(part, valueCounts, remaining),
  );
  return {feature, children};
}

function predictLabel(root, features) {
  let node = root;
  while (node.children) {
    node = node.children[features[node.feature]];
  }
  return node.label;
}

function formatTree({label, feature, children}) {
  if (!children) {
    return String(label);
  }
  return `x${feature}(${children.map(formatTree).join(' ')})`;
}

function main() {
  const tokens = fs.readFileSync(0, 'utf8').trim().split(/\s+/).values();
  const readInteger = () => Number(tokens.next().value);
  const readIntegers = length => Array.from({length}, readInteger);

  const [count, dimension, queryCount] = readIntegers(3);
  const valueCounts = readIntegers(dimension);
  const samples = Array.from({length: count}, () => ({
    features: readIntegers(dimension),
    label: readInteger(),
  }));

  const root = buildDecisionTree(samples, valueCounts, [...valueCounts.keys()]);

  console.log(formatTree(root));
  for (let i = 0; i < queryCount; i++) {
    console.log(predictLabel(root, readIntegers(dimension)));
  }
}

main();
