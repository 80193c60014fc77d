// Runs every step of a release build that needs no phone SDK.
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import {BUILD_DIRECTORY, PROJECT_ROOT} from '@tools/library/paths';
import licensedPackages from '../../assets/licenses/packages.json';
import {dependencies} from '../../package.json';

const PLATFORMS = ['android', 'ios'] as const;
const OUTPUT_DIRECTORY = path.join(BUILD_DIRECTORY, 'native');
const PACKAGES_DIRECTORY = path.join(PROJECT_ROOT, 'node_modules');
const HERMESC = path.join(
  PACKAGES_DIRECTORY,
  'hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

const PACKAGE_PATH =
  /^node_modules\/((?:.*\/node_modules\/)?(?:@[^/]+\/)?[^/]+)/;

type PlatformName = (typeof PLATFORMS)[number];

function runReactNative(...args: string[]): string {
  return execFileSync('npx', ['react-native', ...args], {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
  });
}

function checkAutolinking(platform: PlatformName): void {
  const config = JSON.parse(runReactNative('config', '--platform', platform));
  const nativePackages = Object.keys(dependencies).filter(
    name =>
      name !== 'react-native' &&
      fs
        .readdirSync(path.join(PACKAGES_DIRECTORY, name))
        .some(file => file.endsWith('.podspec')),
  );
  assert(nativePackages.includes('react-native-nitro-sqlite'));
  const unlinked = nativePackages.filter(
    name => !config.dependencies[name]?.platforms[platform],
  );
  assert.deepEqual(
    unlinked,
    [],
    `Autolinking on ${platform} misses ${unlinked.join(', ')}.`,
  );
}

function checkCodegen(platform: PlatformName): void {
  const directory = path.join(OUTPUT_DIRECTORY, `codegen-${platform}`);
  runReactNative('codegen', '--platform', platform, '--outputPath', directory);
  const files = fs.readdirSync(directory, {recursive: true}).join('\n');
  for (const specName of [
    'RNCWebViewSpec',
    'rnsvg',
    'rnscreens',
    'rnreanimated',
  ]) {
    assert(
      files.includes(specName),
      `Codegen on ${platform} wrote nothing for ${specName}.`,
    );
  }
}

function checkReleaseBundle(platform: PlatformName): void {
  const bundleFile = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  runReactNative(
    'bundle',
    '--platform',
    platform,
    '--dev',
    'false',
    '--minify',
    'false',
    '--entry-file',
    'index.js',
    '--bundle-output',
    bundleFile,
    '--sourcemap-output',
    `${bundleFile}.map`,
  );
  const sources: string[] = JSON.parse(
    fs.readFileSync(`${bundleFile}.map`, 'utf8'),
  ).sources;
  const files = sources.map(source => path.relative(PROJECT_ROOT, source));
  assert(files.includes('src/platform/native/nativePlatform.ts'));
  const foreignFiles = files.filter(file =>
    /^(dev|test|tools|content|node_modules\/react-native-web)\//.test(file),
  );
  assert.deepEqual(
    foreignFiles,
    [],
    `The ${platform} bundle holds ${foreignFiles.join(', ')}.`,
  );
  const packages = new Set(
    files.flatMap(file => PACKAGE_PATH.exec(file)?.[1] ?? []),
  );
  const unlicensed = [...packages].filter(
    name => !licensedPackages.includes(name),
  );
  assert.deepEqual(
    unlicensed,
    [],
    `Add ${unlicensed.join(', ')} to assets/licenses/packages.json.`,
  );
  execFileSync(HERMESC, [
    '-emit-binary',
    '-O',
    '-w',
    '-out',
    `${bundleFile}.hbc`,
    bundleFile,
  ]);
}

fs.rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
fs.mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
for (const platform of PLATFORMS) {
  checkAutolinking(platform);
  checkCodegen(platform);
  checkReleaseBundle(platform);
  console.log(
    `${platform}: autolinking, codegen, the release bundle and hermesc pass.`,
  );
}
