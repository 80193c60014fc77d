import {defineCases, formatLines, type TestCase} from '@cases';

const PEGS = ['A', 'B', 'C'];

/** Character i of a state names the peg of disk i + 1. */
function findMovesByBreadthFirstSearch(diskCount: number): string[] {
  const goal = 'C'.repeat(diskCount);
  const paths = new Map<string, string[]>([['A'.repeat(diskCount), []]]);
  // Map iteration visits entries added during the loop, so it acts as a queue.
  for (const [state, path] of paths) {
    if (state === goal) {
      return path;
    }
    for (const source of new Set(state)) {
      const topIndex = state.indexOf(source);
      const smallerDiskPegs = state.slice(0, topIndex);
      for (const target of PEGS) {
        const next = smallerDiskPegs + target + state.slice(topIndex + 1);
        if (!smallerDiskPegs.includes(target) && !paths.has(next)) {
          paths.set(next, [...path, `${topIndex + 1} ${source} ${target}`]);
        }
      }
    }
  }
  throw new Error(`No solution for diskCount = ${diskCount}.`);
}

/** The move number selects the disk, and each disk cycles in one direction. */
function findMovesByBinaryCounter(diskCount: number): string[] {
  return Array.from({length: 2 ** diskCount - 1}, (_, index) => {
    let disk = 1;
    let oddPart = index + 1;
    while (oddPart % 2 === 0) {
      oddPart /= 2;
      disk++;
    }
    const cycle = (diskCount - disk) % 2 === 0 ? 'ACB' : 'ABC';
    const previousMoveCount = (oddPart - 1) / 2;
    const source = cycle[previousMoveCount % cycle.length];
    const target = cycle[(previousMoveCount + 1) % cycle.length];
    return `${disk} ${source} ${target}`;
  });
}

function createCase(
  name: string,
  diskCount: number,
  findMoves = findMovesByBreadthFirstSearch,
): TestCase {
  const moves = findMoves(diskCount);
  return {
    name,
    input: formatLines([diskCount]),
    expected: formatLines([...moves, moves.length]),
  };
}

export default defineCases({
  input: 'Liczba krążków $n$, od 0 do 20.',
  output:
    'Po jednym wierszu na ruch: numer krążka, słupek, z którego go zdejmujemy, i słupek, na który trafia. W ostatnim wierszu liczba ruchów.',
  cases: [
    createCase('worked example', 3),
    createCase('no disks', 0),
    createCase('one disk', 1),
    createCase('two disks', 2),
    createCase('even disk count', 6),
    createCase('odd disk count', 7),
    createCase('large output', 13, findMovesByBinaryCounter),
  ],
});
