import type {CaseSuite, Checker, TestCase} from './defineCases';

const INTEGER_PATTERN = /^-?\d+$/;
const NUMBER_PATTERN = /^-?\d+(\.\d+)?(e[-+]?\d+)?$/i;
const EXCERPT_RADIUS = 40;

function splitLines(text: string): string[] {
  return text
    .trimEnd()
    .split('\n')
    .map(line => line.trimEnd());
}

function areNumbersClose(
  expected: string,
  actual: string,
  tolerance: number,
): boolean {
  if (INTEGER_PATTERN.test(expected) && INTEGER_PATTERN.test(actual)) {
    return Math.abs(Number(BigInt(expected) - BigInt(actual))) <= tolerance;
  }
  if (!NUMBER_PATTERN.test(expected) || !NUMBER_PATTERN.test(actual)) {
    return false;
  }
  // In floating point, 0.31 - 0.30 is slightly more than a tolerance of 0.01.
  const roundingError = 1e-14 * Math.max(tolerance, Math.abs(Number(expected)));
  return (
    Math.abs(Number(expected) - Number(actual)) <= tolerance + roundingError
  );
}

/** Replaces each number in `actual` that is close enough by the expected one. */
function applyTolerance(
  expected: string,
  actual: string,
  tolerance: number,
): string {
  const expectedTokens = expected.split(' ');
  return actual
    .split(' ')
    .map((token, index) =>
      areNumbersClose(expectedTokens[index] ?? '', token, tolerance)
        ? expectedTokens[index]
        : token,
    )
    .join(' ');
}

function quoteExcerpt(line: string, column: number): string {
  const start = Math.max(0, column - EXCERPT_RADIUS);
  const end = start + 2 * EXCERPT_RADIUS;
  const prefix = start > 0 ? '…' : '';
  const suffix = end < line.length ? '…' : '';
  return JSON.stringify(prefix + line.slice(start, end) + suffix);
}

function describeDifference(expected: string, actual: string): string {
  let column = 0;
  while (expected[column] === actual[column]) {
    column++;
  }
  return `expected ${quoteExcerpt(expected, column)}, actual ${quoteExcerpt(actual, column)}`;
}

function compareLines(
  expectedOutput: string,
  actualOutput: string,
  tolerance: number | undefined,
): string | null {
  const expectedLines = splitLines(expectedOutput);
  const actualLines = splitLines(actualOutput);
  const lineCount = Math.max(expectedLines.length, actualLines.length);
  for (let index = 0; index < lineCount; index++) {
    const expected = expectedLines[index] ?? '';
    let actual = actualLines[index] ?? '';
    if (tolerance !== undefined) {
      actual = applyTolerance(expected, actual, tolerance);
    }
    if (expected !== actual) {
      return `line ${index + 1}: ${describeDifference(expected, actual)}`;
    }
  }
  return null;
}

function runChecker(
  check: Checker,
  {input, expected}: TestCase,
  actualOutput: string,
): string | null {
  try {
    return check({
      input,
      output: splitLines(actualOutput).join('\n'),
      expected: expected && splitLines(expected).join('\n'),
    });
  } catch (error) {
    // Malformed output often makes a checker's own parsing throw.
    return `the checker threw ${String(error)}`;
  }
}

/** Returns null when `actualOutput` is correct, or else its first fault. */
export function findMismatch(
  suite: CaseSuite,
  testCase: TestCase,
  actualOutput: string,
): string | null {
  const check = testCase.check ?? suite.check;
  const isSample = testCase === suite.cases[0];
  if (!check || isSample) {
    const mismatch = compareLines(
      testCase.expected ?? '',
      actualOutput,
      suite.tolerance,
    );
    if (mismatch !== null) {
      return mismatch;
    }
  }
  return check ? runChecker(check, testCase, actualOutput) : null;
}
