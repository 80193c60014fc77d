import fs from 'node:fs';
import type {ArticleDirectory} from '@tools/library/articleDirectories';
import {createRandom} from '@cases';
import type {Diagnostic} from '@tools/library/diagnostic';
import {cloneDeep} from '../model/cloneDeep';
import type {AnyInput, Example} from '../model/definition';
import {InputError, catchInputError} from '../model/InputError';
import {
  getDefaultInput,
  recordRandomTrace,
  recordTrace,
  type Trace,
} from '../model/trace';
import {findCaseFaults} from './findCaseFaults';
import {findTraceFaults} from './findTraceFaults';
import {describeException, runWithTimeout, type Fault} from './faults';
import {getExampleFile, loadExample} from './loadExample';

const RANDOM_INPUT_COUNT = 12;
const MAX_DIAGNOSTICS = 15;

interface Trial {
  name: string;
  /** Undefined when the example may, and does, reject the input. */
  recordTrace(): Trace | undefined;
}

function listTrials(example: Example): Trial[] {
  const defaultInput = getDefaultInput(example);
  const fields = Object.entries(example.fields);
  const createTrial = (name: string, patch: AnyInput): Trial => ({
    name,
    recordTrace: () => recordTrace(example, {...defaultInput, ...patch}),
  });
  const createBoundaryTrial = (name: string, value: unknown): Trial => ({
    name: `boundary value of "${name}"`,
    recordTrace() {
      const result = catchInputError(() =>
        recordTrace(example, {...defaultInput, [name]: value}),
      );
      return result instanceof InputError ? undefined : result;
    },
  });
  return [
    createTrial('default input', {}),
    ...Object.entries(example.presets ?? {}).map(([label, patch]) =>
      createTrial(`preset "${label}"`, patch),
    ),
    ...Array.from({length: RANDOM_INPUT_COUNT}, (_, seed) => ({
      name: 'random input',
      recordTrace: () =>
        recordRandomTrace(
          example,
          defaultInput,
          Object.keys(example.fields),
          createRandom(seed),
        ),
    })),
    ...fields.flatMap(([name, field]) =>
      (field.boundaryValues ?? []).map(value =>
        createBoundaryTrial(name, value),
      ),
    ),
  ];
}

function describeInput({fields}: Example, input: AnyInput): string {
  const descriptions = Object.entries(fields).map(([name, field]) => {
    const value =
      'format' in field ? field.format(input[name] as never) : input[name];
    return `${name}: ${JSON.stringify(value, (_, item) => (typeof item === 'bigint' ? String(item) : item))}`;
  });
  return `{${descriptions.join(', ')}}`;
}

function findTrialFaults(example: Example, article: ArticleDirectory): Fault[] {
  // Recorded here, because an exception from run() does not carry its input.
  let lastInput: AnyInput | undefined;
  const observed: Example = {
    ...example,
    run(input) {
      lastInput = cloneDeep(input);
      return example.run(input);
    },
  };
  const faults: Fault[] = [];
  for (const trial of listTrials(observed)) {
    lastInput = undefined;
    const addContext = (fault: Fault): Fault => ({
      ...fault,
      context: [
        fault.context,
        trial.name,
        lastInput && describeInput(example, lastInput),
      ]
        .filter(Boolean)
        .join(', '),
    });
    try {
      runWithTimeout(() => {
        const trace = trial.recordTrace();
        faults.push(
          ...(trace ? findTraceFaults(example, trace, article) : []).map(
            addContext,
          ),
        );
      });
    } catch (error) {
      return [...faults, addContext(describeException(error, article))];
    }
  }
  return faults;
}

/** Keeps the first of the faults that differ only in their numbers and quotations. */
function removeRepetitions(faults: readonly Fault[]): Fault[] {
  const patterns = faults.map(fault =>
    fault.message.replace(/"[^"]*"|-?[\d.]+/g, ''),
  );
  return faults.filter(
    (_, index) => patterns.indexOf(patterns[index]) === index,
  );
}

function findFaults(article: ArticleDirectory): Fault[] {
  try {
    const example = loadExample(article);
    return [
      ...findTrialFaults(example, article),
      ...findCaseFaults(example, article),
    ];
  } catch (error) {
    return [describeException(error, article)];
  }
}

/** Runs and draws the article's example in Node. An article without one has no faults. */
export async function checkExample(
  article: ArticleDirectory,
): Promise<Diagnostic[]> {
  const exampleFile = getExampleFile(article);
  if (!fs.existsSync(exampleFile)) {
    return [];
  }
  return removeRepetitions(findFaults(article))
    .slice(0, MAX_DIAGNOSTICS)
    .map(({file = exampleFile, line, message, context}) => ({
      file,
      line,
      message: context ? `${message} (${context})` : message,
    }));
}
