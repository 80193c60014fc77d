/** The directory of compiled content inside the app bundle. */
export const CONTENT_DIRECTORY = 'content';
export const DATABASE_FILE = 'library.db';
export const MANIFEST_FILE = 'manifest.json';

/** Describes the bundled database, so that a launch need not open it. */
export interface ContentManifest {
  version: string;
  databaseBytes: number;
}

/** Holds a JSON array of LicenseNotice. */
export const LICENSES_FILE = 'licenses.json';

export interface LicenseNotice {
  name: string;
  text: string;
}
