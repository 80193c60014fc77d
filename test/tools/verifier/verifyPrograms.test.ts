import {spawnSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import {PROJECT_ROOT} from '@tools/library/paths';
import {ArticleFixture} from './ArticleFixture';

let fixture: ArticleFixture;

beforeEach(() => {
  fixture = new ArticleFixture('javascript');
});

function appendStatement(statement: string): void {
  fs.appendFileSync(fixture.programFile, `${statement}\n`);
}

test('a correct program passes', async () => {
  expect(await fixture.verifyProgram()).toBe('');
});

test('a wrong answer is reported once, with its input and outputs', async () => {
  fixture.replaceText('/ 2', '/ 3');
  expect((await fixture.verifyProgram()).split('\n')).toEqual([
    'case "sample": line 1: expected "środek 1.5", actual "środek 1.0"',
    '  input:    "2\\n2 1\\n"',
    '  expected: "środek 1.5"',
    '  actual:   "środek 1.0\\n"',
  ]);
});

test('a large input is truncated in the report', async () => {
  fixture.replaceText('slice(1)', 'slice(1, 200)');
  expect(await fixture.verifyProgram()).toMatch(
    /"2000 random values".*\n {2}input: .{60,70}….{60,70}\n/,
  );
});

test.each([
  ['an infinite loop', 'for (;;);', 'exceeded the CPU time limit of 1 s'],
  ['a non-zero exit code', 'process.exitCode = 3;', 'exited with code 3'],
  ['output on stderr', "console.error('debug');", 'wrote to stderr\n    debug'],
  [
    'excessive output',
    "console.log('x'.repeat(2e7));",
    'exceeded the output limit',
  ],
])('%s fails', async (_, statement, message) => {
  appendStatement(statement);
  expect(await fixture.verifyProgram({cpuLimitSeconds: 1})).toContain(message);
});

test('a program that mishandles CRLF fails', async () => {
  fixture.replaceText('.trim().split(/\\s+/)', '.match(/-?\\d+(?=[ \\n]|$)/g)');
  expect(await fixture.verifyProgram()).toContain('(CRLF line ends)');
});

test('a program that needs a final newline fails', async () => {
  fixture.replaceText('.trim().split(/\\s+/)', '.match(/-?\\d+\\s/g)');
  expect(await fixture.verifyProgram()).toContain('(no final newline)');
});

test('a missing program is reported', async () => {
  fs.rmSync(fixture.programFile);
  expect(await fixture.verifyProgram()).toBe('The program is missing.');
});

test('a cases.ts that throws is reported', async () => {
  fs.appendFileSync(fixture.casesFile, "throw new Error('unfinished');");
  expect(await fixture.verifyProgram()).toBe('Error: unfinished');
});

test('a missing toolchain fails the command', () => {
  const {status, stderr} = spawnSync(
    process.execPath,
    ['--import=tsx', 'tools/verifier/main.ts', '--languages=pascal'],
    {cwd: PROJECT_ROOT, env: {PATH: fixture.directory}, encoding: 'utf8'},
  );
  expect(stderr).toContain('fpc is not on PATH');
  expect(status).toBe(1);
});

describe('the cache', () => {
  test('skips a program that has passed', async () => {
    const markerFile = path.join(fixture.directory, 'marker');
    appendStatement(`fs.writeFileSync(${JSON.stringify(markerFile)}, '');`);
    await fixture.verifyProgram();
    fs.rmSync(markerFile);
    await fixture.verifyProgram();
    expect(fs.existsSync(markerFile)).toBe(false);
  });

  test('holds no failure', async () => {
    fixture.replaceText('/ 2', '/ 3');
    await fixture.verifyProgram();
    expect(await fixture.verifyProgram()).toContain('case "sample"');
  });

  test('misses after the program changes', async () => {
    await fixture.verifyProgram();
    fixture.replaceText('/ 2', '/ 3');
    expect(await fixture.verifyProgram()).toContain('case "sample"');
  });

  test('misses after a module that cases.ts imports changes', async () => {
    const checkerFile = path.join(fixture.directory, 'verdict.json');
    fixture.replaceText(
      'cases: [',
      "check: () => require('./verdict.json'), cases: [",
      fixture.casesFile,
    );
    fs.writeFileSync(checkerFile, 'null');
    expect(await fixture.verifyProgram()).toBe('');
    fs.writeFileSync(checkerFile, '"rejected"');
    jest.resetModules();
    expect(await fixture.verifyProgram()).toContain('rejected');
  });
});
