import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

interface Tree {
  cost: number;
  preorder: number[];
}

const random = createRandom(1);

/** Every search tree on the keys [i, j), the smallest roots first. */
function listTrees(
  frequencies: number[],
  i: number,
  j: number,
  level: number,
): Tree[] {
  if (i === j) {
    return [{cost: 0, preorder: []}];
  }
  const trees: Tree[] = [];
  for (let root = i; root < j; root++) {
    const rightTrees = listTrees(frequencies, root + 1, j, level + 1);
    for (const left of listTrees(frequencies, i, root, level + 1)) {
      for (const right of rightTrees) {
        trees.push({
          cost: frequencies[root] * level + left.cost + right.cost,
          preorder: [root, ...left.preorder, ...right.preorder],
        });
      }
    }
  }
  return trees;
}

function createCase(name: string, frequencies: number[]): TestCase {
  const n = frequencies.length;
  const {cost, preorder} = listTrees(frequencies, 0, n, 1).reduce(
    (best, tree) => (tree.cost < best.cost ? tree : best),
  );
  return {
    name,
    input: formatLines([n, frequencies]),
    expected: formatLines([cost, preorder]),
  };
}

/** For 2^height − 1 equal frequencies, only the perfect tree is optimal. */
function createUniformCase(height: number, frequency: number): TestCase {
  const n = 2 ** height - 1;
  const preorder: number[] = [];
  let cost = 0;

  function visitRange(i: number, j: number, level: number): void {
    if (i < j) {
      const root = Math.floor((i + j) / 2);
      preorder.push(root);
      cost += frequency * level;
      visitRange(i, root, level + 1);
      visitRange(root + 1, j, level + 1);
    }
  }

  visitRange(0, n, 1);
  return {
    name: `${n} equal frequencies`,
    input: formatLines([n, new Array<number>(n).fill(frequency)]),
    expected: formatLines([cost, preorder]),
  };
}

export default defineCases({
  input:
    'Liczba kluczy $n$ od $0$ do $1000$, a po niej częstości kluczy $0, \\dots, n - 1$: liczby całkowite od $0$ do $10^9$.',
  output:
    'W pierwszym wierszu najmniejszy koszt. W drugim klucze optymalnego drzewa w kolejności preorder: korzeń, lewe poddrzewo, prawe poddrzewo. Wstawione w tym porządku do pustego drzewa BST odtworzą jego kształt. Przy remisie korzeniem zostaje najmniejszy klucz.',
  cases: [
    createCase('worked example', [7, 6, 1, 3, 8]),
    createCase('no keys', []),
    createCase('one key', [5]),
    createCase('zero frequencies', [0, 0, 3, 0, 0, 3, 0]),
    createCase('the optimal tree is a path', [1, 3, 9, 27, 81, 243]),
    createCase('many ties', random.integers(10, 0, 2)),
    createCase('cost beyond 32 bits', random.integers(10, 0, 1e9)),
    createUniformCase(8, 1e9),
  ],
});
