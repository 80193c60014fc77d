import {
  addLegend,
  drawFlowchart,
  drawTree,
  stackVertically,
  type TreeData,
} from '@kit';
import {generateTrials} from './algorithm';
import {drawTrials} from './drawTrials';

/** A prime, or a product of two such expressions. */
type Product = number | [Product, Product];

function evaluateProduct(product: Product): number {
  return typeof product === 'number'
    ? product
    : evaluateProduct(product[0]) * evaluateProduct(product[1]);
}

function buildFactorTree(product: Product, id = 'root'): TreeData {
  if (typeof product === 'number') {
    return {id, label: product, tone: 'success'};
  }
  return {
    id,
    label: evaluateProduct(product),
    shape: 'box',
    children: product.map((factor, index) =>
      buildFactorTree(factor, `${id}.${index}`),
    ),
  };
}

// prettier-ignore
const PRODUCTS: Product[] = [
  [[2, 5], [[2, 3], [3, 13]]],
  [[[2, 2], [3, 3]], [5, 13]],
];

export const factorTrees = stackVertically(
  PRODUCTS.map(product =>
    drawTree(buildFactorTree(product), {nodeSize: 28, levelGap: 18}),
  ),
  {gap: 20},
);

export const flowchart = drawFlowchart([
  {input: 'n'},
  'd ← 2',
  {
    while: 'd · d ≤ n',
    do: [
      {
        if: 'n mod d = 0',
        then: [{output: 'd'}, 'n ← n div d'],
        else: ['d ← d + 1'],
      },
    ],
  },
  {output: 'n'},
]);

export const trace = addLegend(drawTrials([...generateTrials(2340)]), [
  {tone: 'success', label: 'czynnik'},
  {tone: 'danger', label: 'nieudana próba'},
  {tone: 'warning', label: 'd · d > n'},
]);
