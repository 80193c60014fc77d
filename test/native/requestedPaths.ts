import {
  CONTENT_DIRECTORY,
  DATABASE_FILE,
  LICENSES_FILE,
  MANIFEST_FILE,
} from '@core/content/bundleLayout';
import {queryCompiledLibrary} from '@tools/library/compiledLibrary';

/** Every content file that the native Platform can be asked for, relative to the app bundle. */
export function listRequestedContentPaths(): string[] {
  const rows = queryCompiledLibrary<{path: string}>(
    'SELECT path FROM asset UNION SELECT html_path FROM example',
  );
  return [
    DATABASE_FILE,
    MANIFEST_FILE,
    LICENSES_FILE,
    ...rows.map(row => row.path),
  ].map(file => `${CONTENT_DIRECTORY}/${file}`);
}
