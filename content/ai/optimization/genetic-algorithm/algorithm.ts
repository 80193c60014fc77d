export type Edge = [number, number];
export type Chromosome = number[];

export interface Settings {
  geneCount: number;
  populationSize: number;
  generationCount: number;
  seed: number;
}

export interface Offspring {
  parents: [Chromosome, Chromosome];
  crossoverPoint: number;
  genes: Chromosome;
}

export interface Generation {
  population: Chromosome[];
  offspring: Offspring[];
}

const MULTIPLIER = 48271;
const MODULUS = 2 ** 31 - 1;

export function countCutEdges(edges: Edge[], genes: Chromosome): number {
  return edges.filter(([u, v]) => genes[u] !== genes[v]).length;
}

/** Yields the initial population, then each following generation. */
export function* evolvePopulation(
  edges: Edge[],
  {geneCount, populationSize, generationCount, seed}: Settings,
): Generator<Generation> {
  let generatorState = seed;

  function generateIndex(bound: number): number {
    generatorState = (generatorState * MULTIPLIER) % MODULUS;
    return generatorState % bound;
  }

  function selectParentIndex(fitness: number[]): number {
    const first = generateIndex(populationSize);
    const second = generateIndex(populationSize);
    return fitness[first] >= fitness[second] ? first : second;
  }

  function createChild(candidates: Chromosome[], fitness: number[]): Offspring {
    const first = candidates[selectParentIndex(fitness)];
    const second = candidates[selectParentIndex(fitness)];
    const crossoverPoint = 1 + generateIndex(geneCount - 1);
    const beforeMutation = [
      ...first.slice(0, crossoverPoint),
      ...second.slice(crossoverPoint),
    ];
    const genes = beforeMutation.map(gene =>
      generateIndex(geneCount) === 0 ? 1 - gene : gene,
    );
    return {parents: [first, second], crossoverPoint, genes};
  }

  let population = Array.from({length: populationSize}, () =>
    Array.from({length: geneCount}, () => generateIndex(2)),
  );
  yield {population, offspring: []};
  for (let generation = 0; generation < generationCount; generation++) {
    const fitness = population.map(genes => countCutEdges(edges, genes));
    const elite = population[fitness.indexOf(Math.max(...fitness))];
    const offspring: Offspring[] = [];
    while (offspring.length < populationSize - 1) {
      offspring.push(createChild(population, fitness));
    }
    population = [elite, ...offspring.map(child => child.genes)];
    yield {population, offspring};
  }
}
