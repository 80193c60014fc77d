import path from 'node:path';
import ts from 'typescript';
import type {ArticleDirectory} from '@tools/library/articleDirectories';
import {PROJECT_ROOT} from '@tools/library/paths';
import {listModules} from '../articleFiles';
import type {Finding} from '../stage';

const UNRESOLVED_REFERENCE = /^Cannot find (?:name|module)/;

function createProgram(
  files: string[],
  overrides: ts.CompilerOptions,
): ts.Program {
  const {config} = ts.readConfigFile(
    path.join(PROJECT_ROOT, 'tsconfig.json'),
    ts.sys.readFile,
  );
  const {options} = ts.parseJsonConfigFileContent(
    {...config, include: [], files},
    ts.sys,
    PROJECT_ROOT,
    overrides,
  );
  // An article uses neither React nor the DOM, whose types are large.
  delete options.jsx;
  options.lib = options.lib?.filter(name => !name.startsWith('lib.dom'));
  const host = ts.createCompilerHost(options);
  host.jsDocParsingMode = ts.JSDocParsingMode.ParseForTypeErrors;
  return ts.createProgram(files, options, host);
}

function findTypeErrors(
  files: string[],
  overrides: ts.CompilerOptions = {},
): Finding[] {
  const program = createProgram(files, overrides);
  return files.flatMap(file => {
    const sourceFile = program.getSourceFile(file);
    if (!sourceFile) {
      return [{file, message: 'The type checker cannot read this file.'}];
    }
    const [syntaxError] = program.getSyntacticDiagnostics(sourceFile);
    const diagnostics = syntaxError
      ? [syntaxError]
      : program.getSemanticDiagnostics(sourceFile);
    return diagnostics.map(({start = 0, messageText, code}) => ({
      file,
      line: sourceFile.getLineAndCharacterOfPosition(start).line + 1,
      message: `${ts.flattenDiagnosticMessageText(messageText, '\n')} (TS${code})`,
    }));
  });
}

/** Checks the articles' own modules. What they import is only parsed. */
export function checkTypes(articles: ArticleDirectory[]): Finding[] {
  const files = articles.flatMap(listModules);
  // Node's types are slow to parse, and few articles need them.
  const findings = findTypeErrors(files, {types: []});
  return findings.some(({message}) => UNRESOLVED_REFERENCE.test(message))
    ? findTypeErrors(files)
    : findings;
}
