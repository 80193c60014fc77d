import os from 'node:os';
import path from 'node:path';
import {CONTENT_DIRECTORY} from '@core/content/bundleLayout';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');
export const CONTENT_SOURCE_DIRECTORY = path.join(PROJECT_ROOT, 'content');
export const FONT_DIRECTORY = path.join(PROJECT_ROOT, 'assets/fonts');
export const BUILD_DIRECTORY = path.join(PROJECT_ROOT, 'build');

/** Everything in this directory is packed into the app bundle. */
export const BUNDLE_DIRECTORY = path.join(BUILD_DIRECTORY, 'bundle');
export const CONTENT_OUTPUT_DIRECTORY = path.join(
  BUNDLE_DIRECTORY,
  CONTENT_DIRECTORY,
);

/** Outside the checkout, so that a fresh clone reuses it. */
export const CACHE_DIRECTORY = path.join(
  process.env.XDG_CACHE_HOME ?? path.join(os.homedir(), '.cache'),
  'algownik',
);
