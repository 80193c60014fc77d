import fs from 'node:fs';
import path from 'node:path';
import {XMLParser} from 'fast-xml-parser';
import {FONTS} from '@shared/theme/fonts';
import {dependencies} from '../../package.json';
import {listRequestedContentPaths} from './requestedPaths';

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: name => name === 'uses-permission',
});

const readText = (file: string) => fs.readFileSync(file, 'utf8');
const readManifest = (sourceSet: string) =>
  parser.parse(readText(`${sourceSet}/AndroidManifest.xml`)).manifest;
const listPermissions = (sourceSet: string): {name: string; node?: string}[] =>
  readManifest(sourceSet)['uses-permission'] ?? [];

test('the release manifest removes every permission of the app and its libraries', () => {
  const librarySourceSets = Object.keys(dependencies)
    .map(name => `node_modules/${name}/android/src/main`)
    .filter(directory => fs.existsSync(`${directory}/AndroidManifest.xml`));
  const permissions = [
    'android/app/src/main',
    'android/app/src/release',
    ...librarySourceSets,
  ].flatMap(listPermissions);
  const requested = permissions
    .filter(({node}) => node !== 'remove')
    .map(({name}) => name);
  const removed = permissions
    .filter(({node}) => node === 'remove')
    .map(({name}) => name);
  expect(requested).toContain('android.permission.WRITE_EXTERNAL_STORAGE');
  expect(removed).toEqual(
    expect.arrayContaining([...requested, 'android.permission.INTERNET']),
  );
});

test('cloud backup is off', () => {
  expect(readManifest('android/app/src/main').application.allowBackup).toBe(
    'false',
  );
});

test('FTS5 is switched on through the property that nitro-sqlite reads', () => {
  const [, property] = /SQLITE_FLAGS = rootProject\.properties\['(\w+)'\]/.exec(
    readText('node_modules/react-native-nitro-sqlite/android/build.gradle'),
  )!;
  expect(readText('android/gradle.properties').split('\n')).toContain(
    `${property}=-DSQLITE_ENABLE_FTS5=1`,
  );
});

test('Gradle packs exactly the files that the app asks for', () => {
  const copyRules = readText('android/app/content.gradle').matchAll(
    /from\("\$projectRoot\/(.+?)"\) \{ into "(.+?)" \}/g,
  );
  const packedPaths = [...copyRules].flatMap(([, source, destination]) =>
    fs
      .readdirSync(source, {recursive: true, encoding: 'utf8'})
      .filter(path.extname)
      .map(file => `${destination}/${file}`),
  );
  const fontPaths = Object.values(FONTS).map(name => `fonts/${name}.ttf`);
  expect(packedPaths.sort()).toEqual(
    [...listRequestedContentPaths(), ...fontPaths].sort(),
  );
});
