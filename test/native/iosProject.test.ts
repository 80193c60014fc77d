import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import * as plist from 'plist';
import xcode from 'xcode';
import {FONTS} from '@shared/theme/fonts';
import {createTemporaryDirectory} from '../support/temporaryDirectory';
import {listRequestedContentPaths} from './requestedPaths';

const FONT_FILES = Object.values(FONTS).map(name => `${name}.ttf`);

const readText = (file: string) => fs.readFileSync(file, 'utf8');

test('the Xcode target runs the packing script', () => {
  const project = xcode
    .project('ios/Algownik.xcodeproj/project.pbxproj')
    .parseSync();
  const scriptPhases = project.hash.project.objects.PBXShellScriptBuildPhase;
  const scripts = project
    .getFirstTarget()
    .firstTarget.buildPhases.map(({value}) => scriptPhases[value]?.shellScript);
  expect(scripts).toContainEqual(
    expect.stringContaining('$SRCROOT/pack-content.sh'),
  );
});

test('the packing script packs exactly the files that the app asks for', () => {
  const directory = createTemporaryDirectory();
  // `true` stands in for the compiler, whose output other tests are reading.
  execFileSync('ios/pack-content.sh', {
    env: {
      PATH: process.env.PATH,
      NODE_BINARY: 'true',
      SRCROOT: path.resolve('ios'),
      TARGET_BUILD_DIR: directory,
      UNLOCALIZED_RESOURCES_FOLDER_PATH: 'Algownik.app',
    },
  });
  const packedPaths = fs
    .readdirSync(path.join(directory, 'Algownik.app'), {
      recursive: true,
      encoding: 'utf8',
    })
    .filter(path.extname);
  expect(packedPaths.sort()).toEqual(
    [...listRequestedContentPaths(), ...FONT_FILES].sort(),
  );
});

test('Info.plist registers every font', () => {
  expect(plist.parse(readText('ios/Algownik/Info.plist')).UIAppFonts).toEqual(
    expect.arrayContaining([
      ...FONT_FILES,
      'FontAwesome6_Solid.ttf',
      'FontAwesome6_Regular.ttf',
    ]),
  );
});

test('Info.plist asks for no permission', () => {
  expect(readText('ios/Algownik/Info.plist')).not.toContain('UsageDescription');
});

test('the privacy manifest declares the disk space check, and no data collection', () => {
  expect(plist.parse(readText('ios/Algownik/PrivacyInfo.xcprivacy'))).toEqual({
    NSPrivacyAccessedAPITypes: expect.arrayContaining([
      {
        NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryDiskSpace',
        NSPrivacyAccessedAPITypeReasons: ['E174.1'],
      },
    ]),
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyTracking: false,
  });
});

test("the Podfile switches FTS5 on in nitro-sqlite's pod", () => {
  const [, podName] = /s\.name\s+= "(\w+)"/.exec(
    readText('node_modules/react-native-nitro-sqlite/RNNitroSQLite.podspec'),
  )!;
  expect(readText('ios/Podfile')).toMatch(
    new RegExp(
      `name == '${podName}'.*GCC_PREPROCESSOR_DEFINITIONS.*SQLITE_ENABLE_FTS5=1`,
      's',
    ),
  );
});
