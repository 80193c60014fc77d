import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import {DATABASE_FILE} from '@core/content/bundleLayout';
import {
  compileContent,
  type CompileOptions,
} from '@tools/compiler/compileContent';
import {CompilationError} from '@tools/compiler/errors';
import {listFiles} from '@tools/compiler/fileSystem';
import type {BundleResult} from '@tools/compiler/output/writeBundle';

export const CATEGORIES = `sorting:
  title: Sortowanie
  summary: Porządkowanie danych.
  icon: arrow-down-short-wide
  subcategories:
    simple: {title: Metody proste, summary: Zamiany., icon: list}
    fast: {title: Metody szybkie, summary: Podział., icon: bolt}
graphs:
  title: Grafy
  summary: Wierzchołki i krawędzie.
  icon: circle-nodes
  subcategories:
    flows: {title: Przepływy, summary: Sieci., icon: route}
`;

export const FIGURES = `import {drawRect} from '@kit';

export const box = drawRect({x: 0, y: 0, width: 40, height: 20});
`;

export const EXAMPLE = `import {drawRect} from '@kit';
import {defineExplorer} from '@player';

export default defineExplorer({
  title: 'Prostokąt',
  fields: {},
  run: () => ({state: 40, message: 'Szerokość wynosi 40.'}),
  draw: width => drawRect({x: 0, y: 0, width, height: 20}),
});
`;

export const CASES = `import {defineCases} from '@cases';

export default defineCases({
  input: 'Liczba $n$.',
  output: 'Słowo **TAK**.',
  cases: [{name: 'sample', input: '1 < 2\\n', expected: 'TAK\\n'}],
});
`;

/** `body` starts on line 8, after any `extraFields`, which start on line 7. */
export function formatArticle(body: string, ...extraFields: string[]): string {
  return [
    '---',
    'title: Sortowanie bąbelkowe',
    'summary: Zamienia sąsiadów.',
    'order: 1',
    'updated: 2027-01-09',
    'aliases: [bubble sort]',
    ...extraFields,
    '---',
    body,
  ].join('\n');
}

/** A library with its own output and cache, in a temporary directory. */
export class FixtureLibrary {
  private readonly root = fs.realpathSync(
    fs.mkdtempSync(path.join(os.tmpdir(), 'algownik-compiler-')),
  );
  readonly contentDirectory = path.join(this.root, 'content');
  readonly outputDirectory = path.join(this.root, 'output');
  readonly cacheDirectory = path.join(this.root, 'cache');

  constructor() {
    this.writeFile('categories.yaml', CATEGORIES);
  }

  writeFile(relativePath: string, contents: string | Buffer): void {
    const file = path.join(this.contentDirectory, relativePath);
    fs.mkdirSync(path.dirname(file), {recursive: true});
    fs.writeFileSync(file, contents);
  }

  /** Writes an article of sorting/simple. `files` may replace its article.md. */
  writeArticle(
    id: string,
    body: string,
    files: Record<string, string | Buffer> = {},
  ): void {
    const allFiles = {'article.md': formatArticle(body), ...files};
    for (const [name, contents] of Object.entries(allFiles)) {
      this.writeFile(`sorting/simple/${id}/${name}`, contents);
    }
  }

  compileContent(options: CompileOptions = {}): Promise<BundleResult> {
    const {contentDirectory, outputDirectory, cacheDirectory} = this;
    return compileContent({
      contentDirectory,
      outputDirectory,
      cacheDirectory,
      ...options,
    });
  }

  /** Compiles, and returns each diagnostic as `<file name>:<line>: <message>`. */
  async listFaults(): Promise<string[]> {
    try {
      await this.compileContent();
      return [];
    } catch (error) {
      if (!(error instanceof CompilationError)) {
        throw error;
      }
      return error.diagnostics.map(
        ({file, line, message}) => `${path.basename(file)}:${line}: ${message}`,
      );
    }
  }

  /** Compiles, and returns how many articles were not in the cache. */
  async countStaleArticles(options: CompileOptions = {}): Promise<number> {
    let count = 0;
    await this.compileContent({...options, onProgress: () => count++});
    return count;
  }

  queryRows<Row = Record<string, unknown>>(sql: string): Row[] {
    const database = new Sqlite(
      path.join(this.outputDirectory, DATABASE_FILE),
      {readonly: true},
    );
    try {
      return database.prepare<[], Row>(sql).all();
    } finally {
      database.close();
    }
  }

  readOutputFile(relativePath: string): Buffer {
    return fs.readFileSync(path.join(this.outputDirectory, relativePath));
  }

  listOutputFiles(): string[] {
    return listFiles(this.outputDirectory).map(file =>
      path.relative(this.outputDirectory, file),
    );
  }

  removeFiles(): void {
    fs.rmSync(this.root, {recursive: true, force: true});
  }
}
