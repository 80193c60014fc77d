import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const random = createRandom(5);

/** Counts the edits through the quadratic longest common subsequence table. */
function countEdits(a: string[], b: string[]): number {
  let previous = new Array<number>(b.length + 1).fill(0);
  for (const line of a) {
    const current = [0];
    for (const [j, other] of b.entries()) {
      current.push(
        line === other
          ? previous[j] + 1
          : Math.max(previous[j + 1], current[j]),
      );
    }
    previous = current;
  }
  return a.length + b.length - 2 * previous[b.length];
}

function restoresVersion(
  diff: string[],
  omittedSign: string,
  expectedLines: string[],
): boolean {
  const lines = diff.filter(line => !line.startsWith(omittedSign));
  return (
    lines.length === expectedLines.length &&
    lines.every((line, index) => line.slice(2) === expectedLines[index])
  );
}

function createCase(
  name: string,
  a: string[],
  b: string[],
  expectedCount = countEdits(a, b),
): TestCase {
  return {
    name,
    input: formatLines([[a.length, b.length], ...a, ...b]),
    check({output}) {
      const [countLine, ...diff] = output.split('\n');
      if (countLine !== String(expectedCount)) {
        return `expected edit count ${expectedCount}, actual ${countLine}`;
      }
      if (!diff.every(line => /^[-+=]( |$)/.test(line))) {
        return 'expected every diff line to start with -, + or =';
      }
      const editCount = diff.filter(line => !line.startsWith('=')).length;
      if (editCount !== expectedCount) {
        return `expected ${expectedCount} edited lines, actual ${editCount}`;
      }
      return restoresVersion(diff, '+', a) && restoresVersion(diff, '-', b)
        ? null
        : 'expected a diff that restores both versions';
    },
  };
}

const numberedLines = Array.from({length: 10_000}, (_, i) => `line ${i}`);

export default defineCases({
  input:
    'W pierwszym wierszu liczby $n$ i $m$. Potem $n$ wierszy starej wersji i $m$ wierszy nowej, każdy długości od $0$ do $1000$ znaków ASCII.',
  output:
    'Najmniejsza liczba zmian, a pod nią zestawienie obu wersji. Każdy wiersz poprzedzają znak i spacja: `-` oznacza wiersz usunięty, `+` wstawiony, a `=` wspólny.',
  cases: [
    {
      ...createCase(
        'worked example',
        ['sok', 'chleb', 'ser', 'jajka', 'mleko', 'kawa'],
        ['chleb', 'ser', 'sok', 'mleko', 'kawa'],
      ),
      expected: '3\n- sok\n= chleb\n= ser\n- jajka\n+ sok\n= mleko\n= kawa\n',
    },
    createCase('both files empty', [], []),
    createCase('empty old file', [], ['0', 'x'.repeat(1000), '']),
    createCase('empty new file', ['a', 'a', 'a', 'a'], []),
    createCase('identical files', ['a', '', 'a'], ['a', '', 'a']),
    createCase(
      'indentation, signs and numeric lines are compared as text',
      ['if x:', '  y = 1', '', '- item', '10', 'End'],
      ['if x:', 'y = 1', '', '+ item', '- item', '1e1', 'end', ''],
    ),
    createCase(
      'random files with many repeated lines',
      [...random.string(200, 'abcd')],
      [...random.string(130, 'abcd')],
    ),
    // Each of the 10 rewritten lines needs one deletion and one insertion.
    createCase(
      'large file with few edits',
      numberedLines,
      numberedLines.map((line, i) => (i % 1000 === 500 ? `new ${line}` : line)),
      20,
    ),
  ],
});
