import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const random = createRandom(1);

/** Tries all three operations on the first characters, without memoization. */
function findDistance(a: string, b: string): number {
  if (a === '' || b === '') {
    return a.length + b.length;
  }
  return Math.min(
    findDistance(a.slice(1), b.slice(1)) + (a[0] === b[0] ? 0 : 1),
    findDistance(a.slice(1), b) + 1,
    findDistance(a, b.slice(1)) + 1,
  );
}

function findScriptFault(script: string, a: string, b: string): string | null {
  if (!/^[=ZUW]*$/.test(script)) {
    return 'expected only the operations =, Z, U and W';
  }
  let i = 0;
  let j = 0;
  for (const operation of script) {
    if (operation === '=' && a[i] !== b[j]) {
      return `operation = pairs different characters a[${i}] and b[${j}]`;
    }
    i += operation === 'W' ? 0 : 1;
    j += operation === 'U' ? 0 : 1;
  }
  return i === a.length && j === b.length
    ? null
    : `expected a script for lengths ${a.length} and ${b.length}, actual ${i} and ${j}`;
}

function createCase(
  name: string,
  a: string,
  b: string,
  expectedDistance = findDistance(a, b),
): TestCase {
  return {
    name,
    input: formatLines([a, b]),
    check({output}) {
      const [distanceLine, script = ''] = output.split('\n');
      if (distanceLine !== String(expectedDistance)) {
        return `expected distance ${expectedDistance}, actual ${distanceLine}`;
      }
      const cost = script.replace(/[=]/g, '').length;
      return cost === expectedDistance
        ? findScriptFault(script, a, b)
        : `expected a script of cost ${expectedDistance}, actual ${cost}`;
    },
  };
}

/**
 * Each block gains "#" twice, by one insertion and one substitution. The source
 * has no "#", so every "#" needs an operation and the distance is their count.
 */
function createLargeCase(blockCount: number): TestCase {
  const blocks = random.array(blockCount, () => random.string(10, 'abc'));
  const editedBlocks = blocks.map(
    block => `${block.slice(0, 3)}#${block.slice(3, 7)}#${block.slice(8)}`,
  );
  return createCase(
    'long texts with a known distance',
    blocks.join(''),
    editedBlocks.join(''),
    2 * blockCount,
  );
}

export default defineCases({
  input:
    'Dwa wiersze znaków ASCII: napis początkowy $a$ i docelowy $b$. Każdy może być pusty albo zawierać spacje.',
  output:
    'W pierwszym wierszu odległość. W drugim kolejne decyzje, od początku napisów: `=` to pozostawienie znaku, `Z` zamiana, `U` usunięcie, a `W` wstawienie.',
  cases: [
    {
      ...createCase('worked example', 'krowa', 'rower'),
      expected: '3\nU===WZ\n',
    },
    createCase('both texts empty', '', ''),
    createCase('empty source', '', 'abc'),
    createCase('empty target', '0', ''),
    createCase('one repeated letter', 'aaaa', 'a'),
    createCase('spaces and letter case are significant', ' Ala ma', 'ala  ma '),
    createCase(
      'random short texts',
      random.string(8, 'abc'),
      random.string(8, 'abc'),
    ),
    createLargeCase(40),
  ],
});
