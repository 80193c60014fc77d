import {createRandom, defineCases, formatLines, type TestCase} from '@cases';
import {COMPANY_PREFERENCES, STUDENT_PREFERENCES} from './sample';

const random = createRandom(1);

/** Brute force: each student's best company over all stable matchings. */
function findStudentOptimalMatching(
  students: number[][],
  companies: number[][],
): number[] {
  /** Whether `student` and the company matched to `other` form a blocking pair. */
  function isBlocking(
    matching: number[],
    student: number,
    other: number,
  ): boolean {
    const company = matching[other];
    return (
      students[student].indexOf(company) <
        students[student].indexOf(matching[student]) &&
      companies[company].indexOf(student) < companies[company].indexOf(other)
    );
  }

  function findStableExtensions(matching: number[]): number[][] {
    const last = matching.length - 1;
    if (
      matching.some(
        (_, i) =>
          isBlocking(matching, i, last) || isBlocking(matching, last, i),
      )
    ) {
      return [];
    }
    if (matching.length === students.length) {
      return [matching];
    }
    return [...companies.keys()]
      .filter(company => !matching.includes(company))
      .flatMap(company => findStableExtensions([...matching, company]));
  }

  const stableMatchings = findStableExtensions([]);
  return students.map((ranking, student) => {
    const ranks = stableMatchings.map(matching =>
      ranking.indexOf(matching[student]),
    );
    return ranking[Math.min(...ranks)];
  });
}

function createCase(
  name: string,
  students: number[][],
  companies: number[][],
  expectedMatching = findStudentOptimalMatching(students, companies),
): TestCase {
  return {
    name,
    input: formatLines([students.length, ...students, ...companies]),
    expected: formatLines([expectedMatching]),
  };
}

function createRandomRanking(n: number): number[] {
  return random.shuffle(random.array(n, i => i));
}

function createRandomPreferences(n: number): number[][] {
  return random.array(n, () => createRandomRanking(n));
}

function createCyclicPreferences(n: number, offset: number): number[][] {
  return random.array(n, i => random.array(n, rank => (i + offset + rank) % n));
}

/**
 * When all students share one ranking, the stable matching is unique: in that
 * order, each company takes its best unmatched student.
 */
function createSharedRankingCase(name: string, n: number): TestCase {
  const sharedRanking = createRandomRanking(n);
  const companies = createRandomPreferences(n);
  const matching: number[] = [];
  for (const company of sharedRanking) {
    const [student] = companies[company].filter(
      candidate => matching[candidate] === undefined,
    );
    matching[student] = company;
  }
  return createCase(
    name,
    random.array(n, () => sharedRanking),
    companies,
    matching,
  );
}

export default defineCases({
  input:
    'Liczba $n \\ge 0$, potem $n$ list studentów i $n$ list firm. Każda lista to numery od $0$ do $n - 1$, ustawione od najlepszego partnera. W przykładzie obie strony są ponumerowane alfabetycznie.',
  output:
    'Numery firm przydzielonych kolejnym studentom w tym stabilnym skojarzeniu, które jest najlepsze dla studentów.',
  cases: [
    createCase('worked example', STUDENT_PREFERENCES, COMPANY_PREFERENCES),
    {name: 'no participants', input: '0\n', expected: '\n'},
    {name: 'one pair', input: '1\n0\n0\n', expected: '0\n'},
    createCase(
      'every company gets its last choice',
      createCyclicPreferences(6, 2),
      createCyclicPreferences(6, 5),
    ),
    createCase(
      '7 random pairs',
      createRandomPreferences(7),
      createRandomPreferences(7),
    ),
    createCase(
      '12 random pairs',
      createRandomPreferences(12),
      createRandomPreferences(12),
    ),
    createSharedRankingCase('large, quadratic number of proposals', 200),
  ],
});
