import {
  defineCases,
  findMismatch,
  formatLines,
  type Checker,
  type TestCase,
} from '@cases';

const FORMATS = {input: 'Dane.', output: 'Wynik.'};
const SAMPLE = {name: 'sample', input: '', expected: '2'};

const checkEven: Checker = ({output}) =>
  Number(output) % 2 === 0 ? null : 'odd';

function compareOutputs(
  expected: string,
  actual: string,
  tolerance?: number,
): string | null {
  const suite = defineCases({
    ...FORMATS,
    tolerance,
    cases: [{...SAMPLE, expected}],
  });
  return findMismatch(suite, suite.cases[0], actual);
}

function judgeOutput(fields: Partial<TestCase>, actual: string): string | null {
  const testCase = {name: 'second', input: '', ...fields};
  const suite = defineCases({
    ...FORMATS,
    check: checkEven,
    cases: [SAMPLE, testCase],
  });
  return findMismatch(suite, testCase, actual);
}

describe('comparison by lines', () => {
  test('ignores trailing white space', () => {
    expect(compareOutputs('1 2\n3', '1 2 \r\n3\n\n')).toBeNull();
  });

  test.each([
    ['a wrong line', '1\n3', 'line 2: expected "2", actual "3"'],
    ['a missing line', '1', 'line 2: expected "2", actual ""'],
    ['an extra line', '1\n2\n3', 'line 3: expected "", actual "3"'],
    ['leading white space', ' 1\n2', 'line 1: expected "1", actual " 1"'],
  ])('reports %s', (_, actual, mismatch) => {
    expect(compareOutputs('1\n2', actual)).toBe(mismatch);
  });

  test('quotes a long line around its first difference', () => {
    const padding = 'x'.repeat(1000);
    expect(compareOutputs(`${padding}A`, `${padding}B`)).toMatch(
      /^line 1: expected "…x{40}A", actual "…x{40}B"$/,
    );
  });
});

describe('a tolerance of 0.01', () => {
  test.each([
    ['x 0.30', 'x 0.31'],
    ['0.00', '-0.00'],
    ['1500', '1.5E+003'],
  ])('matches %s with %s', (expected, actual) => {
    expect(compareOutputs(expected, actual, 0.01)).toBeNull();
  });

  test.each([
    ['0.30', '0.32'],
    ['1.5', '1,5'],
    ['0.0', 'NaN'],
    ['1 0', '1'],
    ['1000000000000000000', '1000000000000000001'],
  ])('distinguishes %s from %s', (expected, actual) => {
    expect(compareOutputs(expected, actual, 0.01)).toMatch(/^line 1/);
  });
});

describe('a checker', () => {
  test('judges instead of expected', () => {
    expect(judgeOutput({expected: '2'}, '4')).toBeNull();
  });

  test('gives its reason as the mismatch', () => {
    expect(judgeOutput({}, '3')).toBe('odd');
  });

  test("of a case overrides the suite's", () => {
    expect(judgeOutput({check: () => null}, '3')).toBeNull();
  });

  test('that throws rejects the output', () => {
    const check: Checker = ({output}) => (BigInt(output) > 0n ? null : 'small');
    expect(judgeOutput({check}, 'x')).toMatch(/^the checker threw SyntaxError/);
  });

  test('does not excuse the sample from expected', () => {
    const suite = defineCases({...FORMATS, check: checkEven, cases: [SAMPLE]});
    expect(findMismatch(suite, suite.cases[0], '4')).toMatch(/expected "2"/);
  });
});

describe('defineCases', () => {
  const caseWithoutAnswer = {name: 'open', input: ''};

  test('rejects a sample without expected', () => {
    expect(() =>
      defineCases({...FORMATS, check: checkEven, cases: [caseWithoutAnswer]}),
    ).toThrow('cases[0]');
  });

  test('rejects a case that nothing judges', () => {
    expect(() =>
      defineCases({...FORMATS, cases: [SAMPLE, caseWithoutAnswer]}),
    ).toThrow('"open"');
  });
});

test('formatLines puts each item on a line and joins arrays with spaces', () => {
  expect(formatLines([2, [5, 7], [], 'TAK'])).toBe('2\n5 7\n\nTAK\n');
});
