// Algorytm genetyczny: szuka dużego przekroju grafu.
// Wejście: n, m, rozmiar populacji, liczba pokoleń, ziarno i m krawędzi u v.
// Wyjście: najlepsze znalezione przystosowanie, a pod nim chromosom.
'use strict';

const fs = require('node:fs');

const MULTIPLIER = 48271;
const MODULUS = 2 ** 31 - 1;

function runGeneticAlgorithm(computeFitness, settings) {
  const {geneCount, populationSize, generationCount, seed} = settings;
  const generateIndex = createLehmerGenerator(seed);

  function createRandomIndividual() {
    const genes = Array.from({length: geneCount}, () => generateIndex(2));
    return {genes, fitness: computeFitness(genes)};
  }

  function selectParent(population) {
    const first = population[generateIndex(populationSize)];
    const second = population[generateIndex(populationSize)];
    return chooseFitter(first, second);
  }

  function createChild(population) {
    const first = selectParent(population);
    const second = selectParent(population);
    const k = 1 + generateIndex(geneCount - 1);
    const inherited = [...first.genes.slice(0, k), ...second.genes.slice(k)];
    // Mutacja zmienia średnio jeden gen potomka.
    const genes = inherited.map(gene =>
      generateIndex(geneCount) === 0 ? 1 - gene : gene,
    );
    return {genes, fitness: computeFitness(genes)};
  }

  let population = Array.from({length: populationSize}, createRandomIndividual);
  for (let generation = 0; generation < generationCount; generation++) {
    // Elita przechodzi bez zmian, więc rekord nigdy nie spada.
    const nextPopulation = [population.reduce(chooseFitter)];
    while (nextPopulation.length < populationSize) {
      nextPopulation.push(createChild(population));
    }
    population = nextPopulation;
  }
  return population.reduce(chooseFitter);
}

function chooseFitter(first, second) {
  return first.fitness >= second.fitness ? first : second;
}

// Zwraca funkcję, która losuje liczbę od 0 do bound - 1.
function createLehmerGenerator(seed) {
  let state = seed;
  return bound => {
    state = (state * MULTIPLIER) % MODULUS;
    return state % bound;
  };
}

function main() {
  const numbers = fs.readFileSync(0, 'utf8').trim().split(/\s+/).map(Number);
  const [n, m, populationSize, generationCount, seed, ...endpoints] = numbers;
  const edges = Array.from({length: m}, (_, i) =>
    endpoints.slice(2 * i, 2 * i + 2),
  );

  const best = runGeneticAlgorithm(
    genes => edges.filter(([u, v]) => genes[u] !== genes[v]).length,
    {geneCount: n, populationSize, generationCount, seed},
  );

  console.log(`${best.fitness}\n${best.genes.join('')}`);
}

main();
