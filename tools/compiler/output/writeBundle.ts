import fs from 'node:fs';
import path from 'node:path';
import {
  type ContentManifest,
  DATABASE_FILE,
  MANIFEST_FILE,
} from '@core/content/bundleLayout';
import {CONTENT_SCHEMA} from '@core/content/contentSchema';
import type {ContentMeta} from '@core/content/records';
import {hashProjectSource, hashValues} from '../cache/hashes';
import type {OutputFile} from '../compiledArticle';
import {readFileIfPresent, writeFileAtomically} from '../fileSystem';
import type {Tables} from './createTables';

const VERSION_LENGTH = 16;
/** The search index is a function of the rows and of these sources. */
const SEARCH_SOURCES = ['tools/search', 'src/core/search', 'src/core/text'];
/** Stale files are removed from these only, whatever else the output holds. */
const FILE_DIRECTORIES = ['figures', 'examples'];

export interface BundleResult {
  meta: ContentMeta;
  /** False when the output was up to date, and nothing was written. */
  hasChanged: boolean;
}

function createMeta(tables: Tables, files: OutputFile[]): ContentMeta {
  const hash = hashValues([
    CONTENT_SCHEMA,
    ...SEARCH_SOURCES.map(hashProjectSource),
    JSON.stringify(tables),
    ...files.flatMap(file => [file.path, file.contents]),
  ]);
  return {
    version: hash.slice(0, VERSION_LENGTH),
    articleCount: tables.article.length,
    assetCount: tables.asset.length,
    formulaCount: tables.formula.filter(row => row.is_display).length,
    exampleCount: tables.example.length,
    implementationCount: tables.implementation.length,
    totalLines: tables.implementation.reduce(
      (total, row) => total + Number(row.line_count),
      0,
    ),
  };
}

function formatManifest(manifest: ContentManifest): string {
  return `${JSON.stringify(manifest)}\n`;
}

function isDatabaseCurrent(directory: string, version: string): boolean {
  const stats = fs.statSync(path.join(directory, DATABASE_FILE), {
    throwIfNoEntry: false,
  });
  const manifest = readFileIfPresent(path.join(directory, MANIFEST_FILE));
  return (
    stats !== undefined &&
    manifest?.toString() ===
      formatManifest({version, databaseBytes: stats.size})
  );
}

function removeStaleFiles(directory: string, currentFiles: Set<string>): void {
  if (!fs.existsSync(directory)) {
    return;
  }
  for (const entry of fs.readdirSync(directory, {withFileTypes: true})) {
    const entryPath = path.join(directory, entry.name);
    if (entry.isDirectory()) {
      removeStaleFiles(entryPath, currentFiles);
    } else if (!currentFiles.has(entryPath)) {
      fs.rmSync(entryPath, {force: true});
    }
  }
  if (fs.readdirSync(directory).length === 0) {
    fs.rmdirSync(directory);
  }
}

/** Brings `directory` up to date, writing only what differs. */
export async function writeBundle(
  directory: string,
  tables: Tables,
  files: OutputFile[],
): Promise<BundleResult> {
  const resolvePath = (relativePath: string): string =>
    path.resolve(directory, relativePath);
  const meta = createMeta(tables, files);

  const changedFiles = files.filter(
    file => !readFileIfPresent(resolvePath(file.path))?.equals(file.contents),
  );
  for (const file of changedFiles) {
    writeFileAtomically(resolvePath(file.path), file.contents);
  }

  const isDatabaseStale = !isDatabaseCurrent(directory, meta.version);
  if (isDatabaseStale) {
    const {buildDatabase} = await import('./buildDatabase');
    const database = buildDatabase(tables, meta);
    writeFileAtomically(resolvePath(DATABASE_FILE), database);
    // The manifest comes last, so that an interrupted run is repeated.
    writeFileAtomically(
      resolvePath(MANIFEST_FILE),
      formatManifest({version: meta.version, databaseBytes: database.length}),
    );
  }

  const currentFiles = new Set(files.map(file => resolvePath(file.path)));
  for (const name of FILE_DIRECTORIES) {
    removeStaleFiles(resolvePath(name), currentFiles);
  }
  return {meta, hasChanged: isDatabaseStale || changedFiles.length > 0};
}
