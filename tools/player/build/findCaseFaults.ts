import path from 'node:path';
import {findMismatch, type CaseSuite, type TestCase} from '@cases';
import type {ArticleDirectory} from '@tools/library/articleDirectories';
import type {AnyInput, Example, ProgramLink} from '../model/definition';
import {InputError, catchInputError} from '../model/InputError';
import {getDefaultInput, recordTrace} from '../model/trace';
import {describeException, runWithTimeout, type Fault} from './faults';

function computeOutput(
  example: Example,
  programs: ProgramLink<AnyInput, unknown>,
  testCase: TestCase,
): string {
  const patch = programs.parseInput(testCase.input);
  if (patch === null) {
    throw new InputError('programs.parseInput returned null.');
  }
  const {input, steps} = recordTrace(example, {
    ...getDefaultInput(example),
    ...patch,
  });
  return programs.formatOutput(steps[steps.length - 1].state, input);
}

/** Judges the final state on each case within the example's limits. The sample must be one. */
export function findCaseFaults(
  example: Example,
  article: ArticleDirectory,
): Fault[] {
  const {programs} = example;
  if (!programs) {
    return [];
  }
  const suite: CaseSuite = require(path.join(article.path, 'cases.ts')).default;
  return suite.cases.flatMap((testCase, caseIndex): Fault[] => {
    const context = `case "${testCase.name}"`;
    try {
      const output = runWithTimeout(() =>
        catchInputError(() => computeOutput(example, programs, testCase)),
      );
      if (output instanceof InputError) {
        return caseIndex === 0
          ? [
              {
                message: `The example rejects the sample: ${output.message}`,
                context,
              },
            ]
          : [];
      }
      const mismatch = findMismatch(suite, testCase, output);
      return mismatch === null
        ? []
        : [
            {
              message: `The final state disagrees with cases.ts: ${mismatch}`,
              context,
            },
          ];
    } catch (error) {
      return [{...describeException(error, article), context}];
    }
  });
}
