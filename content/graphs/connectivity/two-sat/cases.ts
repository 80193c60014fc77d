import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Clause = [number, number];

const random = createRandom(1);

function isSatisfied(clauses: Clause[], values: boolean[]): boolean {
  return clauses.every(clause =>
    clause.some(literal =>
      literal > 0 ? values[literal - 1] : !values[-literal - 1],
    ),
  );
}

/** Brute force over every assignment that starts with `prefix`. */
function hasSolution(n: number, clauses: Clause[], prefix: boolean[]): boolean {
  return prefix.length === n
    ? isSatisfied(clauses, prefix)
    : [false, true].some(value => hasSolution(n, clauses, [...prefix, value]));
}

function formatInput(n: number, clauses: Clause[]): string {
  return formatLines([[n, clauses.length], ...clauses]);
}

function createRandomClauses(n: number, m: number): Clause[] {
  const createLiteral = (): number =>
    random.integer(1, n) * random.pick([-1, 1]);
  return random.array(m, () => [createLiteral(), createLiteral()]);
}

/** Keeps the random clauses that one hidden assignment satisfies. */
function createSatisfiableClauses(n: number, maxCount: number): Clause[] {
  const values = random.array(n, () => random.boolean(0.5));
  return createRandomClauses(n, maxCount).filter(clause =>
    isSatisfied([clause], values),
  );
}

function createSatisfiableCase(
  name: string,
  n: number,
  clauses: Clause[],
): TestCase {
  return {
    name,
    input: formatInput(n, clauses),
    check({output}) {
      const [verdict, valueLine = ''] = output.split('\n');
      const digits = valueLine.split(' ');
      if (
        verdict !== 'TAK' ||
        digits.length !== n ||
        digits.some(digit => digit !== '0' && digit !== '1')
      ) {
        return `expected TAK and ${n} binary values`;
      }
      const values = digits.map(digit => digit === '1');
      return isSatisfied(clauses, values) ? null : 'a clause is not satisfied';
    },
  };
}

/** Adds random clauses until brute force finds no solution. */
function createUnsatisfiableCase(name: string, n: number): TestCase {
  const clauses: Clause[] = [];
  while (hasSolution(n, clauses, [])) {
    clauses.push(...createRandomClauses(n, 1));
  }
  return {name, input: formatInput(n, clauses), expected: 'NIE\n'};
}

const chain = random.array<Clause>(1999, index => [-(index + 1), index + 2]);

export default defineCases({
  input:
    'Liczba zmiennych $n \\ge 1$ i liczba klauzul $m$, a potem $m$ par literałów. Liczba $i$ od $1$ do $n$ oznacza $x_i$, a liczba $-i$ oznacza $\\lnot x_i$. Programy są rekurencyjne: łańcuch implikacji dłuższy niż 2000 literałów może przepełnić stos.',
  output:
    '`NIE`, gdy formuła jest niespełnialna. W przeciwnym razie `TAK`, a w drugim wierszu wartości kolejnych zmiennych w jednym z rozwiązań: `1` to prawda, `0` to fałsz.',
  cases: [
    {
      name: 'worked example',
      input: '3 4\n1 2\n-1 -2\n-1 3\n2 -3\n',
      expected: 'TAK\n0 1 0\n',
    },
    createSatisfiableCase('no clauses', 1, []),
    {
      name: 'unit, duplicate and tautological clauses',
      input: '2 4\n1 1\n-2 -2\n1 1\n2 -2\n',
      expected: 'TAK\n1 0\n',
    },
    {
      name: 'contradiction in the last variable only',
      input: '3 3\n1 2\n3 3\n-3 -3\n',
      expected: 'NIE\n',
    },
    createUnsatisfiableCase('random unsatisfiable formula', 10),
    {
      name: 'implication chain of 2,000 variables',
      input: formatInput(2000, [...chain, [1, 1]]),
      expected: formatLines(['TAK', new Array<number>(2000).fill(1)]),
    },
    createSatisfiableCase('dense', 30, createSatisfiableClauses(30, 200)),
    createSatisfiableCase(
      'large',
      5000,
      createSatisfiableClauses(5000, 12_000),
    ),
  ],
});
