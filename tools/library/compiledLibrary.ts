import path from 'node:path';
import Database from 'better-sqlite3';
import {DATABASE_FILE} from '@core/content/bundleLayout';
import type {ContentStore} from '@core/content/ContentStore';
import {SqliteContentStore} from '@core/content/SqliteContentStore';
import {openNodeDatabase} from './openNodeDatabase';
import {CONTENT_OUTPUT_DIRECTORY} from './paths';

export const COMPILED_DATABASE_FILE = path.join(
  CONTENT_OUTPUT_DIRECTORY,
  DATABASE_FILE,
);

export function openCompiledLibrary(
  file: string = COMPILED_DATABASE_FILE,
): ContentStore {
  return new SqliteContentStore(openNodeDatabase(file, {readonly: true}));
}

export function queryCompiledLibrary<Row>(sql: string): Row[] {
  const database = new Database(COMPILED_DATABASE_FILE, {readonly: true});
  const rows = database.prepare<[], Row>(sql).all();
  database.close();
  return rows;
}
