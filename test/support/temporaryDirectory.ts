import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const root = fs.mkdtempSync(path.join(os.tmpdir(), 'algownik-test-'));

afterAll(() => fs.rmSync(root, {recursive: true}));

/** An empty directory, deleted after the test file has run. */
export function createTemporaryDirectory(): string {
  return fs.mkdtempSync(path.join(root, 'case-'));
}

export function copyToTemporaryDirectory(source: string): string {
  const directory = createTemporaryDirectory();
  fs.cpSync(source, directory, {recursive: true});
  return directory;
}
