import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const random = createRandom(1);

function findCelebrityByDefinition(knows: number[][]): number | undefined {
  const people = [...knows.keys()];
  return people.find(person =>
    people.every(
      other =>
        other === person ||
        (knows[other][person] === 1 && knows[person][other] === 0),
    ),
  );
}

function createMatrixWithCelebrity(
  size: number,
  celebrity: number,
): number[][] {
  const knows = random.array(size, () => random.integers(size, 0, 1));
  for (const row of knows) {
    row[celebrity] = 1;
  }
  knows[celebrity].fill(0);
  return knows;
}

function flipCell(knows: number[][], row: number, column: number): number[][] {
  return knows.with(row, knows[row].with(column, 1 - knows[row][column]));
}

function createCase(name: string, knows: number[][]): TestCase {
  return {
    name,
    input: formatLines([knows.length, ...knows]),
    expected: formatLines([findCelebrityByDefinition(knows) ?? 'BRAK']),
  };
}

export default defineCases({
  input:
    'Liczba osób $n \\ge 1$, a po niej $n$ wierszy po $n$ zer i jedynek oddzielonych spacjami. Jedynka w wierszu $i$ i kolumnie $j$ oznacza, że osoba $i$ zna osobę $j$. Przekątna nie ma znaczenia.',
  output: 'Numer idola, liczony od zera, albo słowo `BRAK`.',
  cases: [
    createCase('worked example', [
      [0, 0, 1, 1, 0, 0],
      [1, 0, 0, 1, 0, 0],
      [0, 0, 0, 1, 0, 1],
      [0, 0, 0, 0, 0, 0],
      [0, 1, 0, 1, 0, 1],
      [0, 0, 0, 1, 1, 0],
    ]),
    createCase('one person', [[0]]),
    createCase('ones on the diagonal', [
      [1, 1],
      [0, 1],
    ]),
    createCase('celebrity at index 0', createMatrixWithCelebrity(7, 0)),
    createCase(
      'candidate knows person 0',
      flipCell(createMatrixWithCelebrity(8, 5), 5, 0),
    ),
    createCase(
      'last person does not know the candidate',
      flipCell(createMatrixWithCelebrity(8, 2), 7, 2),
    ),
    createCase(
      'large, celebrity at the last index',
      createMatrixWithCelebrity(200, 199),
    ),
  ],
});
