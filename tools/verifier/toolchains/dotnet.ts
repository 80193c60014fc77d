import fs from 'node:fs';
import path from 'node:path';
import {getArtifact} from '../cache';
import {findExecutable, getFileFingerprint} from '../executables';
import {runOrThrow, type Command} from '../runCommand';
import {createCompiler, type Toolchain} from './toolchain';

interface DotnetSdk {
  executable: string;
  compilerDirectory: string;
  referenceDirectory: string;
  runtimeVersion: string;
}

const HOST_FILE = path.join(__dirname, 'hosts/CaseHost.cs');
const IMPLICIT_USINGS_FILE = path.join(__dirname, 'ImplicitUsings.cs');

const RUNTIME_ENV = {
  DOTNET_CLI_TELEMETRY_OPTOUT: '1',
  DOTNET_EnableDiagnostics: '0',
  DOTNET_TieredPGO: '0',
  DOTNET_gcServer: '0',
  DOTNET_gcConcurrent: '0',
  DOTNET_GCHeapHardLimit: '0x80000000',
};

function findNewestVersion(...segments: string[]): string {
  const directory = path.join(...segments);
  const versions = fs.existsSync(directory) ? fs.readdirSync(directory) : [];
  const newest = versions
    .sort(new Intl.Collator('en', {numeric: true}).compare)
    .at(-1);
  if (!newest) {
    throw new Error(`dotnet has no SDK: ${directory} is missing or empty.`);
  }
  return path.join(directory, newest);
}

function findSdk(): DotnetSdk {
  const executable = fs.realpathSync(findExecutable('dotnet'));
  const root = path.dirname(executable);
  const pack = findNewestVersion(root, 'packs/Microsoft.NETCore.App.Ref');
  const runtime = findNewestVersion(root, 'shared/Microsoft.NETCore.App');
  return {
    executable,
    compilerDirectory: path.join(
      findNewestVersion(root, 'sdk'),
      'Roslyn/bincore',
    ),
    referenceDirectory: findNewestVersion(pack, 'ref'),
    runtimeVersion: path.basename(runtime),
  };
}

/** Calls Roslyn's compiler server: `dotnet build` takes seconds a program. */
function createCompileCommand(
  {executable, compilerDirectory, referenceDirectory}: DotnetSdk,
  compiler: 'csc' | 'vbc',
  args: string[],
): Command {
  const references = fs
    .readdirSync(referenceDirectory)
    .filter(name => name.endsWith('.dll'))
    .map(name => `-r:${path.join(referenceDirectory, name)}`);
  return {
    executable,
    args: [
      path.join(compilerDirectory, `${compiler}.dll`),
      ...['-shared', '-nologo', '-noconfig', '-nostdlib', '-warnaserror+'],
      '-debug:embedded',
      ...references,
      ...args,
    ],
    env: RUNTIME_ENV,
  };
}

function buildHost(sdk: DotnetSdk): Promise<string> {
  const framework = {
    name: 'Microsoft.NETCore.App',
    version: sdk.runtimeVersion,
  };
  const runtimeConfig = JSON.stringify({runtimeOptions: {framework}});
  return getArtifact(
    [runtimeConfig, fs.readFileSync(HOST_FILE, 'utf8')],
    directory => {
      fs.writeFileSync(
        path.join(directory, 'runtimeconfig.json'),
        runtimeConfig,
      );
      return runOrThrow(
        createCompileCommand(sdk, 'csc', ['-out:CaseHost.dll', HOST_FILE]),
        directory,
      );
    },
  );
}

async function createToolchain(
  sdk: DotnetSdk,
  compileCommands: Command[],
): Promise<Toolchain> {
  const hostDirectory = await buildHost(sdk);
  const runtimeConfigFile = path.join(hostDirectory, 'runtimeconfig.json');

  function createRunCommand(assembly: string, locale: string): Command {
    return {
      executable: sdk.executable,
      args: ['exec', '--runtimeconfig', runtimeConfigFile, assembly],
      env: {...RUNTIME_ENV, LANG: `${locale}.UTF-8`},
    };
  }

  return {
    fingerprint: `${getFileFingerprint(sdk.compilerDirectory)} ${sdk.runtimeVersion}`,
    compile: createCompiler(() => compileCommands),
    command: createRunCommand('main.dll', 'en_US'),
    polishCommand: createRunCommand('main.dll', 'pl_PL'),
    hostCommand: createRunCommand(
      path.join(hostDirectory, 'CaseHost.dll'),
      'pl_PL',
    ),
  };
}

export function openCSharpToolchain(): Promise<Toolchain> {
  const sdk = findSdk();
  const plainArgs = ['-out:main.dll', 'main.cs'];
  // What a `dotnet new console` project adds.
  const projectArgs = ['-nullable:enable', '-warn:10', IMPLICIT_USINGS_FILE];
  return createToolchain(sdk, [
    createCompileCommand(sdk, 'csc', plainArgs),
    createCompileCommand(sdk, 'csc', [...plainArgs, ...projectArgs]),
  ]);
}

export function openVisualBasicToolchain(): Promise<Toolchain> {
  const sdk = findSdk();
  const runtime = path.join(
    sdk.referenceDirectory,
    'Microsoft.VisualBasic.Core.dll',
  );
  return createToolchain(sdk, [
    createCompileCommand(sdk, 'vbc', [
      `-vbruntime:${runtime}`,
      '-define:_MYTYPE="Empty"',
      '-optioninfer+',
      '-out:main.dll',
      'main.vb',
    ]),
  ]);
}
