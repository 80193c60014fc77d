import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Formula = number[][];

const random = createRandom(1962);

function isClauseSatisfied(clause: number[], values: number[]): boolean {
  return clause.some(
    literal => values[Math.abs(literal) - 1] === (literal > 0 ? 1 : 0),
  );
}

/** Brute force: tries every assignment of `n` variables. */
function hasModel(n: number, formula: Formula): boolean {
  for (let mask = 0; mask < 2 ** n; mask++) {
    const values = random.array(n, index => (mask >> index) & 1);
    if (formula.every(clause => isClauseSatisfied(clause, values))) {
      return true;
    }
  }
  return false;
}

function createCase(
  name: string,
  n: number,
  formula: Formula,
  isSatisfiable = hasModel(n, formula),
): TestCase {
  const input = formatLines([
    [n, formula.length],
    ...formula.map(clause => [...clause, 0]),
  ]);
  if (!isSatisfiable) {
    return {name, input, expected: 'NIE\n'};
  }
  return {
    name,
    input,
    check({output}) {
      if (!new RegExp(`^TAK\n[01]( [01]){${n - 1}}$`).test(output)) {
        return `Expected TAK and a line of ${n} bits.`;
      }
      const values = output.split(/\s/).slice(1).map(Number);
      const index = formula.findIndex(
        clause => !isClauseSatisfied(clause, values),
      );
      return index === -1 ? null : `Clause ${index} is not satisfied.`;
    },
  };
}

function createRandomFormula(n: number, clauseCount: number): Formula {
  return random.array(clauseCount, () =>
    random.integers(3, 1, n).map(variable => variable * random.pick([1, -1])),
  );
}

/** Unsatisfiable: `holeCount + 1` pigeons, each in a hole of its own. */
function createPigeonholeFormula(holeCount: number): Formula {
  const pigeons = random.array(holeCount + 1, pigeon =>
    random.array(holeCount, hole => pigeon * holeCount + hole + 1),
  );
  const exclusions = pigeons.flatMap((first, index) =>
    pigeons
      .slice(index + 1)
      .flatMap(second =>
        first.map((variable, hole) => [-variable, -second[hole]]),
      ),
  );
  return [...pigeons, ...exclusions];
}

const plantedModel = random.integers(50, 0, 1);

export default defineCases({
  input:
    'Liczba zmiennych $n \\le 500$ i liczba klauzul $m$, a potem $m$ klauzul. Każda jest ciągiem literałów zakończonym zerem: `-1 3 0` to $\\lnot x_1 \\lor x_3$.',
  output:
    '`TAK` i wiersz z wartościami zmiennych od $x_1$ do $x_n$ (`1` to prawda, `0` to fałsz) albo samo `NIE`.',
  cases: [
    {
      name: 'worked example',
      input:
        '5 7\n1 2 0\n-1 3 0\n-1 4 0\n-3 -4 0\n-2 3 4 0\n-2 -3 0\n1 3 -5 0\n',
      expected: 'TAK\n0 1 0 1 0\n',
    },
    createCase('no clauses', 2, []),
    createCase('empty clause', 1, [[1], []]),
    createCase('contradictory unit clauses', 1, [[1], [-1]]),
    createCase('repeated literals and a tautology', 3, [
      [1, -1],
      [-1, -1],
      [2, 2, 1],
    ]),
    createCase('overconstrained random 3-SAT', 12, createRandomFormula(12, 80)),
    createCase('pigeonhole principle', 30, createPigeonholeFormula(5), false),
    createCase(
      'planted model of 50 variables',
      plantedModel.length,
      createRandomFormula(plantedModel.length, 260).filter(clause =>
        isClauseSatisfied(clause, plantedModel),
      ),
      true,
    ),
  ],
});
