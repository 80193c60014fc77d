import {createRandom} from '@cases';
import {addLegend, drawPlot, drawTable, drawTree, stackVertically} from '@kit';

import {
  buildSearchTree,
  listNodes,
  type Formula,
  type Rule,
  type SearchNode,
} from './algorithm';

const FORMULA: Formula = [
  [1, 2],
  [-1, 3],
  [-1, 4],
  [-3, -4],
  [-2, 3, 4],
  [-2, -3],
  [1, 3, -5],
];
const RULE_LABELS: Record<Rule, string> = {
  unit: 'propagacja',
  pure: 'czysty literał',
  decision: 'decyzja',
};
const VARIABLE_COUNT = 30;
const SAMPLE_SIZE = 40;
const CLAUSE_RATIOS = [1, 2, 3, 3.5, 4, 4.5, 5, 5.5, 6, 7, 8];

function formatLiteral(literal: number): string {
  return `${literal < 0 ? '¬' : ''}x_{${Math.abs(literal)}}`;
}

function formatNode({literals, rule}: SearchNode): string {
  return rule === null
    ? 'F'
    : `${formatLiteral(literals[literals.length - 1])}\n${RULE_LABELS[rule]}`;
}

/** Returns the unassigned literals of `clause`, or null if it is satisfied. */
function reduceClause(clause: number[], literals: number[]): number[] | null {
  return clause.some(literal => literals.includes(literal))
    ? null
    : clause.filter(literal => !literals.includes(-literal));
}

const root = buildSearchTree(FORMULA);

export const searchTree = addLegend(
  drawTree<SearchNode>(root, {
    children: node => node.children,
    labels: formatNode,
    shapes: 'box',
    levelGap: 16,
    tones(node) {
      if (node.children.length === 0) {
        return node.isSatisfiable ? 'success' : 'danger';
      }
      return node.rule === 'decision' && 'accent';
    },
  }),
  [
    {tone: 'danger', label: 'pusta klauzula'},
    {tone: 'success', label: 'wszystko spełnione'},
  ],
);

// The table shows the states that contain a unit clause.
const assignments = listNodes(root)
  .filter(node => node.isSatisfiable && node.rule === 'unit')
  .map(node => node.literals.slice(0, -1));
const reducedClauses = FORMULA.map(clause => [
  clause,
  ...assignments.map(literals => reduceClause(clause, literals)),
]);

export const propagation = addLegend(
  drawTable(
    reducedClauses.map(row =>
      row.map(clause => clause?.map(formatLiteral).join(' ∨ ') ?? '✓'),
    ),
    {
      headers: [
        'klauzula',
        ...assignments.map((literals, index) =>
          (index === 0 ? literals : literals.slice(-1))
            .map(formatLiteral)
            .join(', '),
        ),
      ],
      align: 'center',
      tones: (row, column) =>
        reducedClauses[row][column]?.length === 1 && 'warning',
    },
  ),
  [{tone: 'warning', label: 'klauzula jednostkowa'}],
);

const random = createRandom(1962);
const variables = random.array(VARIABLE_COUNT, index => index + 1);

function createRandomClause(): number[] {
  return random
    .shuffle(variables)
    .slice(0, 3)
    .map(variable => (random.boolean(0.5) ? variable : -variable));
}

const measurements = CLAUSE_RATIOS.map(ratio => {
  const trees = random.array(SAMPLE_SIZE, () =>
    buildSearchTree(random.array(ratio * VARIABLE_COUNT, createRandomClause)),
  );
  const satisfiableCount = trees.filter(tree => tree.isSatisfiable).length;
  return {
    ratio,
    satisfiablePercent: (100 * satisfiableCount) / SAMPLE_SIZE,
    meanCallCount: trees.flatMap(listNodes).length / SAMPLE_SIZE,
  };
});

export const phaseTransition = stackVertically([
  drawPlot(
    {
      x: {range: [1, 8]},
      y: {range: [0, 100], title: 'formuły spełnialne (%)'},
      height: 90,
    },
    [
      {
        polyline: measurements.map(row => ({
          x: row.ratio,
          y: row.satisfiablePercent,
        })),
        markers: true,
        tone: 'success',
      },
    ],
  ),
  drawPlot(
    {
      x: {range: [1, 8], title: 'liczba klauzul na zmienną'},
      y: {range: [0, 250], title: 'średnia liczba wywołań'},
      height: 120,
    },
    [
      {
        polyline: measurements.map(row => ({
          x: row.ratio,
          y: row.meanCallCount,
        })),
        markers: true,
        tone: 'primary',
      },
    ],
  ),
]);
