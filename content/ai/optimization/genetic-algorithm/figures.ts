import {createRandom} from '@cases';
import {
  addCaption,
  addLegend,
  drawArrayRows,
  drawGraph,
  drawPlot,
  drawTable,
  stackHorizontally,
  type CellTone,
  type Drawing,
} from '@kit';

import {
  countCutEdges,
  evolvePopulation,
  type Chromosome,
  type Edge,
} from './algorithm';

const SAMPLE_EDGES: Edge[] = [
  [0, 1],
  [0, 3],
  [1, 2],
  [1, 3],
  [1, 4],
  [2, 5],
  [3, 4],
  [4, 5],
];
const SAMPLE_SETTINGS = {
  geneCount: 6,
  populationSize: 4,
  generationCount: 2,
  seed: 6099,
};
const LARGE_EDGE_COUNT = 120;
const LARGE_SETTINGS = {
  geneCount: 40,
  populationSize: 30,
  generationCount: 100,
  seed: 1,
};

function computeFitness(genes: Chromosome): number {
  return countCutEdges(SAMPLE_EDGES, genes);
}

function computeMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

function findFittestIndex(population: Chromosome[]): number {
  const fitness = population.map(computeFitness);
  return fitness.indexOf(Math.max(...fitness));
}

function drawFittestCut(population: Chromosome[]): Drawing {
  const genes = population[findFittestIndex(population)];
  const graph = drawGraph(
    {vertices: genes.length, edges: SAMPLE_EDGES},
    {
      positions: genes.map((_, v) => ({x: v % 3, y: Math.floor(v / 3)})),
      maxWidth: 144,
      radius: 13,
      margin: 0,
      tones: genes.map(gene => gene === 1 && {tone: 'primary', solid: true}),
      edges(_, index) {
        const [u, v] = SAMPLE_EDGES[index];
        return genes[u] === genes[v]
          ? {tone: 'danger', dashed: true}
          : 'success';
      },
    },
  );
  return addCaption(graph, `${genes.join('')}, f = ${computeFitness(genes)}`);
}

const history = [...evolvePopulation(SAMPLE_EDGES, SAMPLE_SETTINGS)];
const populations = history.map(generation => generation.population);
const lastGeneration = history[history.length - 1];

export const cuts = stackHorizontally(
  [populations[0], lastGeneration.population].map(drawFittestCut),
  {gap: 30},
);

const [bestChild] = lastGeneration.offspring;
const {parents, crossoverPoint} = bestChild;

function createGeneRow(
  name: string,
  genes: Chromosome,
  prefixTone: CellTone,
  suffixTone: CellTone,
) {
  return {
    label: `${name}\nf = ${computeFitness(genes)}`,
    values: genes,
    gapsBefore: [crossoverPoint],
    tones: (index: number) =>
      index < crossoverPoint ? prefixTone : suffixTone,
  };
}

export const crossover = drawArrayRows(
  [
    createGeneRow('rodzic a', parents[0], 'primary', 'muted'),
    createGeneRow('potomek', bestChild.genes, 'primary', 'info'),
    createGeneRow('rodzic b', parents[1], 'muted', 'info'),
  ],
  {
    arrows: bestChild.genes.map((_, index) => ({
      from: [index < crossoverPoint ? 0 : 2, index],
      to: [1, index],
      tone: index < crossoverPoint ? 'primary' : 'info',
    })),
  },
);

export const generations = addLegend(
  drawTable(
    [
      ...populations[0].map((_, index) =>
        populations
          .map(population => population[index])
          .map(genes => `${genes.join('')} → ${computeFitness(genes)}`),
      ),
      populations.map(population => {
        const mean = computeMean(population.map(computeFitness));
        return `średnia ${mean.toLocaleString('pl')}`;
      }),
    ],
    {
      headers: populations.map((_, index) => `pokolenie ${index}`),
      align: 'center',
      tones: (row, column) =>
        row === findFittestIndex(populations[column]) && 'success',
    },
  ),
  [{tone: 'success', label: 'najlepszy w pokoleniu'}],
);

const random = createRandom(1975);
const vertexPairs = random
  .array(LARGE_SETTINGS.geneCount, v => random.array(v, (u): Edge => [u, v]))
  .flat();
const largeEdges = random.shuffle(vertexPairs).slice(0, LARGE_EDGE_COUNT);
const fitnessByGeneration = [
  ...evolvePopulation(largeEdges, LARGE_SETTINGS),
].map(({population}) =>
  population.map(genes => countCutEdges(largeEdges, genes)),
);

export const fitnessHistory = drawPlot(
  {
    x: {range: [0, LARGE_SETTINGS.generationCount], title: 'pokolenie'},
    y: {range: [55, 95], title: 'przystosowanie'},
  },
  [
    {
      steps: fitnessByGeneration.map((fitness, x) => ({
        x,
        y: Math.max(...fitness),
      })),
      tone: 'success',
      label: 'najlepszy',
    },
    {
      polyline: fitnessByGeneration.map((fitness, x) => ({
        x,
        y: computeMean(fitness),
      })),
      tone: 'primary',
      label: 'średnia',
    },
  ],
);
