import fs from 'node:fs';
import path from 'node:path';
import {findMismatch, type CaseSuite, type TestCase} from '@cases';
import {appendLog, quoteText} from './excerpts';
import {runCommand, type Command} from './runCommand';
import type {Toolchain} from './toolchains/toolchain';

interface RunContext {
  suite: CaseSuite;
  /** Holds the compiled program. */
  directory: string;
  cpuLimitSeconds: number;
}

interface Run {
  testCase: TestCase;
  input: string;
  variant?: string;
}

function listRuns({cases}: CaseSuite): Run[] {
  const [sample] = cases;
  const unterminatedInput = sample.input.replace(/\r?\n$/, '');
  return [
    ...cases.map(testCase => ({testCase, input: testCase.input})),
    {
      testCase: sample,
      input: `${unterminatedInput}\n`.replace(/\r?\n/g, '\r\n'),
      variant: 'CRLF line ends',
    },
    {testCase: sample, input: unterminatedInput, variant: 'no final newline'},
  ];
}

async function runInProcess(
  command: Command,
  {testCase, input, variant}: Run,
  {suite, directory, cpuLimitSeconds}: RunContext,
  culture?: string,
): Promise<string | null> {
  const {stdout, stderr, failure} = await runCommand(command, {
    directory,
    input,
    cpuLimitSeconds,
  });
  const fault =
    failure || stderr
      ? appendLog(failure ?? 'wrote to stderr', stderr, directory)
      : findMismatch(suite, testCase, stdout);
  if (fault === null) {
    return null;
  }
  const conditions = [variant, culture].filter(Boolean).join(', ');
  return [
    `case "${testCase.name}"${conditions && ` (${conditions})`}: ${fault}`,
    `  input:    ${quoteText(input)}`,
    ...(testCase.expected
      ? [`  expected: ${quoteText(testCase.expected)}`]
      : []),
    `  actual:   ${quoteText(stdout)}`,
  ].join('\n');
}

/** Returns the runs that did not pass. */
async function runInHost(
  host: Command,
  runs: Run[],
  {suite, directory, cpuLimitSeconds}: RunContext,
): Promise<Run[]> {
  runs.forEach(({input}, index) =>
    fs.writeFileSync(path.join(directory, `${index}.in`), input),
  );
  const {stderr, failure} = await runCommand(host, {
    directory,
    cpuLimitSeconds,
  });
  if (failure || stderr) {
    return runs;
  }
  return runs.filter(({testCase}, index) => {
    const outputFile = path.join(directory, `${index}.out`);
    return (
      !fs.existsSync(outputFile) ||
      findMismatch(suite, testCase, fs.readFileSync(outputFile, 'utf8')) !==
        null
    );
  });
}

/** Returns the first failure of a compiled program, or null. */
export async function runCases(
  {command, polishCommand, hostCommand}: Toolchain,
  context: RunContext,
): Promise<string | null> {
  const allRuns = listRuns(context.suite);
  const sampleFailure = await runInProcess(command, allRuns[0], context);
  if (sampleFailure) {
    return sampleFailure;
  }
  let runs = polishCommand ? allRuns : allRuns.slice(1);
  if (hostCommand) {
    // Only a process of its own can fail a run, so a host's limits fail none.
    runs = await runInHost(hostCommand, runs, context);
  }
  for (const run of runs) {
    const failure = polishCommand
      ? await runInProcess(polishCommand, run, context, 'Polish culture')
      : await runInProcess(command, run, context);
    if (failure) {
      return failure;
    }
  }
  return null;
}
