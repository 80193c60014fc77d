import path from 'node:path';
import type {LanguageId} from '@core/content/languages';
import {PROJECT_ROOT} from '@tools/library/paths';
import {findExecutable} from '../executables';
import type {Command} from '../runCommand';

export interface StyleTools {
  /**
   * Each takes file names after its `args`, formats the files in place, and
   * prints each fault as `file:line:column: message`.
   */
  commands: Command[];
  /** Installed files whose change invalidates cached passes. */
  dependencies: string[];
}

function getConfigFile(name: string): string {
  return path.join(__dirname, 'config', name);
}

function getPackageFile(name: string): string {
  return path.join(PROJECT_ROOT, 'node_modules', name);
}

function createSystemTool(name: string, ...argLists: string[][]): StyleTools {
  const executable = findExecutable(name);
  return {
    commands: argLists.map(args => ({executable, args})),
    dependencies: [executable],
  };
}

function createNodeCommand(script: string, args: string[]): Command {
  return {executable: process.execPath, args: [script, ...args]};
}

const PRETTIER = getPackageFile('.bin/prettier');
const PRETTIER_CONFIG = path.join(PROJECT_ROOT, '.prettierrc.js');
const PRETTIER_FLAGS = [
  `--config=${PRETTIER_CONFIG}`,
  '--write',
  '--log-level=warn',
];

function findJavaScriptTools(): StyleTools {
  const eslint = getPackageFile('.bin/eslint');
  return {
    commands: [
      createNodeCommand(PRETTIER, PRETTIER_FLAGS),
      createNodeCommand(eslint, [
        '--no-eslintrc',
        `--config=${getConfigFile('eslintrc.json')}`,
        '--format=unix',
      ]),
    ],
    dependencies: [PRETTIER, PRETTIER_CONFIG, eslint],
  };
}

function findPhpTools(): StyleTools {
  const plugin = getPackageFile('@prettier/plugin-php/src/index.mjs');
  return {
    commands: [
      createNodeCommand(PRETTIER, [
        ...PRETTIER_FLAGS,
        `--plugin=${plugin}`,
        '--php-version=8.2',
      ]),
    ],
    dependencies: [PRETTIER, PRETTIER_CONFIG, plugin],
  };
}

function findPythonTools(): StyleTools {
  const flags = [`--config=${getConfigFile('ruff.toml')}`, '--no-cache'];
  return createSystemTool(
    'ruff',
    ['format', ...flags],
    ['check', ...flags, '--fix', '--output-format=concise'],
  );
}

/** Throws when one of the language's tools is not installed. */
export function findStyleTools(language: LanguageId): StyleTools {
  switch (language) {
    case 'c':
    case 'cpp':
    case 'csharp':
    case 'java':
      return createSystemTool('clang-format', [
        `--style=file:${getConfigFile('clang-format.yaml')}`,
        '-i',
      ]);
    case 'python':
      return findPythonTools();
    case 'javascript':
      return findJavaScriptTools();
    case 'php':
      return findPhpTools();
    case 'ruby':
      return createSystemTool('rubocop', [
        `--config=${getConfigFile('rubocop.yaml')}`,
        '--except=Bundler,Gemspec,Metrics,Naming,Security,Style',
        '--autocorrect',
        '--cache=false',
        '--format=emacs',
      ]);
    case 'pascal':
    case 'visual-basic':
      return {commands: [], dependencies: []};
  }
}
