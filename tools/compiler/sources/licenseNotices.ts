import fs from 'node:fs';
import path from 'node:path';
import type {LicenseNotice} from '@core/content/bundleLayout';
import {PROJECT_ROOT} from '@tools/library/paths';
import bundledPackages from '../../../assets/licenses/packages.json';

const NOTICE_DIRECTORY = path.join(PROJECT_ROOT, 'assets/licenses');

function readPackageNotice(name: string): LicenseNotice {
  const directory = path.join(PROJECT_ROOT, 'node_modules', name);
  const readFile = (file: string): string =>
    fs.readFileSync(path.join(directory, file), 'utf8');
  const licenseFile = fs
    .readdirSync(directory)
    .find(file => /^licen[cs]e/i.test(file));
  const manifest = JSON.parse(readFile('package.json'));
  // Some packages only name their license.
  return {
    name: manifest.name,
    text: licenseFile ? readFile(licenseFile) : manifest.license,
  };
}

/** The notices of the bundled fonts and photos, then those of the bundled packages. */
export function readLicenseNotices(): LicenseNotice[] {
  const assetNotices = fs
    .readdirSync(NOTICE_DIRECTORY)
    .filter(file => file.endsWith('.txt'))
    .map(file => ({
      name: path.basename(file, '.txt'),
      text: fs.readFileSync(path.join(NOTICE_DIRECTORY, file), 'utf8'),
    }));
  return [...assetNotices, ...bundledPackages.map(readPackageNotice)];
}
