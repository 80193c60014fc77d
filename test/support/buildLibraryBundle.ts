import type {ContentManifest} from '@core/content/bundleLayout';
import {buildDatabase} from '@tools/compiler/output/buildDatabase';
import type {Row} from '@tools/compiler/output/createTables';
import {countRecords, getBodyText, type LibraryRecords} from './libraryRecords';

export interface LibraryBundle {
  manifest: ContentManifest;
  bytes: Buffer;
}

function convertToRow(record: object): Row {
  return Object.fromEntries(
    Object.entries(record).map(([key, value]) => [
      key === 'order'
        ? 'sort_order'
        : key.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`),
      typeof value === 'object' && value !== null
        ? JSON.stringify(value)
        : value,
    ]),
  );
}

export function buildLibraryBundle(library: LibraryRecords): LibraryBundle {
  const bytes = buildDatabase(
    {
      category: library.categories.map(convertToRow),
      article: library.articles.map(article =>
        convertToRow({...article, bodyText: getBodyText(article)}),
      ),
      asset: library.assets.map(convertToRow),
      glyph: [],
      formula: [],
      article_formula: [],
      implementation: library.implementations.map(convertToRow),
      example: library.examples.map(convertToRow),
      reading_path: library.paths.map((path, order) =>
        convertToRow({...path, order}),
      ),
    },
    countRecords(library),
  );
  return {
    bytes,
    manifest: {version: library.version, databaseBytes: bytes.length},
  };
}
