export interface CheckerArguments {
  input: string;
  /** The program's output, with LF line ends and no trailing white space. */
  output: string;
  /** The case's `expected`, if it has one, normalized like `output`. */
  expected?: string;
}

/** Returns null for a correct output, or else what is wrong with it. */
export type Checker = (result: CheckerArguments) => string | null;

export interface TestCase {
  name: string;
  input: string;
  expected?: string;
  /** Overrides the suite's checker. */
  check?: Checker;
}

export interface SampleCase extends TestCase {
  expected: string;
}

export interface CaseSuiteDefinition {
  /** The input format, in Polish Markdown. */
  input: string;
  /** The output format, in Polish Markdown. */
  output: string;
  cases: readonly TestCase[];
  /** Judges every case instead of `expected`. The sample must satisfy both. */
  check?: Checker;
  /** The largest absolute difference at which two numbers count as equal. */
  tolerance?: number;
}

export interface CaseSuite extends CaseSuiteDefinition {
  /** The first case is the sample that readers see. */
  cases: readonly [SampleCase, ...TestCase[]];
}

export function defineCases(definition: CaseSuiteDefinition): CaseSuite {
  const [sample, ...otherCases] = definition.cases;
  if (sample?.expected === undefined) {
    throw new Error('cases[0] is the sample, and needs `expected`.');
  }
  for (const {name, expected, check} of otherCases) {
    if (expected === undefined && !check && !definition.check) {
      throw new Error(`Case "${name}" needs \`expected\` or \`check\`.`);
    }
  }
  return {
    ...definition,
    cases: [{...sample, expected: sample.expected}, ...otherCases],
  };
}
