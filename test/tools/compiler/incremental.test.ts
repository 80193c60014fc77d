import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {build} from 'esbuild';
import {listFiles} from '@tools/compiler/fileSystem';
import {MIN_ARTICLES_PER_WORKER} from '@tools/compiler/parts/compileLibraryParts';
import {PARTS} from '@tools/compiler/parts/compileParts';
import type {PartName} from '@tools/compiler/parts/partTypes';
import {PROJECT_ROOT} from '@tools/library/paths';
import {
  CASES,
  CATEGORIES,
  FIGURES,
  FixtureLibrary,
  formatArticle,
} from './FixtureLibrary';

const ARTICLE_PATH = 'sorting/simple/bubble-sort';
const BODY = 'Koszt $n^2$.\n\n![Opis.](figure:box)';
const FILES = {
  'figures.ts': FIGURES,
  'cases.ts': CASES,
  'code/main.py': 'print(1)\n',
};

let library: FixtureLibrary;

beforeEach(() => {
  library = new FixtureLibrary();
  library.writeArticle('bubble-sort', BODY, FILES);
  library.writeArticle('comb-sort', 'Tekst.');
});

afterEach(() => {
  library.removeFiles();
  jest.restoreAllMocks();
});

async function compileVersion(): Promise<string> {
  return (await library.compileContent()).meta.version;
}

/** An atomic write replaces the inode, however soon it follows the last one. */
function listOutputInodes(): number[] {
  return listFiles(library.outputDirectory).map(file => fs.statSync(file).ino);
}

describe('the cache', () => {
  test('gains an entry only for the edited part of the edited article', async () => {
    await library.compileContent();
    const oldEntries = listFiles(library.cacheDirectory);
    library.writeFile(`${ARTICLE_PATH}/code/main.py`, 'print(2)\n');
    await library.compileContent();
    const newEntries = listFiles(library.cacheDirectory).filter(
      file => !oldEntries.includes(file),
    );
    expect(newEntries.map(path.dirname)).toEqual([
      path.join(library.cacheDirectory, 'bubble-sort/code'),
    ]);
  });

  test('serves another output directory', async () => {
    expect(await library.countStaleArticles()).toBe(2);
    const outputDirectory = `${library.outputDirectory}-other`;
    expect(await library.countStaleArticles({outputDirectory})).toBe(0);
  });

  test('does not hide a fault on the next run', async () => {
    library.writeArticle('comb-sort', '$\\bad$');
    await library.listFaults();
    expect(await library.listFaults()).toHaveLength(1);
  });

  test('recovers from corrupt entries', async () => {
    const version = await compileVersion();
    listFiles(library.cacheDirectory).forEach(file => fs.truncateSync(file, 2));
    expect(await compileVersion()).toBe(version);
  });

  test('keeps four entries of a part', async () => {
    for (let revision = 0; revision < 6; revision++) {
      library.writeArticle('comb-sort', `Wersja ${revision}`);
      await library.compileContent();
    }
    expect(
      listFiles(path.join(library.cacheDirectory, 'comb-sort/text')),
    ).toHaveLength(4);
  });

  test.each<[PartName, string[]]>([
    ['text', ['tools/compiler/parts/compileText.ts', 'tools/cases/index.ts']],
    ['figures', ['tools/compiler/parts/compileFigures.ts']],
    [
      'example',
      [
        'tools/compiler/parts/compileExample.ts',
        'tools/player/index.ts',
        'tools/player/page/*.ts',
      ],
    ],
    ['code', ['tools/compiler/parts/compileCode.ts']],
  ])(
    'keys the %s part by every source that its compiler imports',
    async (name, entryPoints) => {
      const {metafile} = await build({
        entryPoints,
        absWorkingDir: PROJECT_ROOT,
        bundle: true,
        platform: 'node',
        packages: 'external',
        metafile: true,
        outdir: 'unused',
        write: false,
      });
      const unhashedFiles = Object.keys(metafile.inputs).filter(
        file =>
          !PARTS[name].toolSources.some(source => file.startsWith(source)),
      );
      expect(unhashedFiles).toEqual([]);
    },
  );
});

describe('the version', () => {
  test.each([
    ['text', `${ARTICLE_PATH}/article.md`, formatArticle(`Nowy. ${BODY}`)],
    ['a program', `${ARTICLE_PATH}/code/main.py`, 'print(2)\n'],
    [
      'a category',
      'categories.yaml',
      CATEGORIES.replace('Zamiany.', 'Wstawianie.'),
    ],
  ])('changes with %s', async (_name, relativePath, contents) => {
    const version = await compileVersion();
    library.writeFile(relativePath, contents);
    expect(await compileVersion()).not.toBe(version);
  });

  test('changes with a module that a figure imports, within one process', () => {
    const toneFile = path.join(library.contentDirectory, 'sorting/tone.ts');
    fs.writeFileSync(toneFile, "export const tone = 'primary';");
    library.writeFile(
      `${ARTICLE_PATH}/figures.ts`,
      `import {tone} from '../../tone';\n${FIGURES.replace('})', '}, {tone})')}`,
    );
    // A child process, because Jest ignores deletions from require.cache.
    const script = `
      const {compileContent} = require('./tools/compiler/compileContent');
      const options = ${JSON.stringify(library)};
      (async () => {
        const before = await compileContent(options);
        fs.writeFileSync(${JSON.stringify(toneFile)}, "export const tone = 'success';");
        const after = await compileContent(options);
        console.log(JSON.stringify([before.meta.version, after.meta.version]));
      })();`;
    const output = execFileSync(
      process.execPath,
      ['--import', 'tsx', '--eval', script],
      {cwd: PROJECT_ROOT, encoding: 'utf8'},
    );
    const [oldVersion, newVersion] = JSON.parse(output);
    expect(newVersion).not.toBe(oldVersion);
  });

  test('survives an edit that leaves the output the same', async () => {
    const version = await compileVersion();
    library.writeFile(
      `${ARTICLE_PATH}/article.md`,
      formatArticle(BODY.replace(' $n^2$', '\n$n^{2}$'), 'words: [Knutha]'),
    );
    expect(await compileVersion()).toBe(version);
  });

  test('is the same from worker processes as from one process', async () => {
    for (let index = 0; index < 2 * MIN_ARTICLES_PER_WORKER; index++) {
      library.writeArticle(`sort-${index}`, `$x_{${index}}$ ${BODY}`, FILES);
    }
    const getCoreCount = jest
      .spyOn(os, 'availableParallelism')
      .mockReturnValue(1);
    const version = await compileVersion();
    fs.rmSync(library.cacheDirectory, {recursive: true});
    getCoreCount.mockReturnValue(2);
    expect(await compileVersion()).toBe(version);
  });
});

describe('the output', () => {
  test('is not written when nothing changed', async () => {
    await library.compileContent();
    const inodes = listOutputInodes();
    expect((await library.compileContent()).hasChanged).toBe(false);
    expect(listOutputInodes()).toEqual(inodes);
  });

  test('is not written when an article has a fault', async () => {
    await library.compileContent();
    const inodes = listOutputInodes();
    library.writeArticle('comb-sort', '$\\bad$');
    await library.listFaults();
    expect(listOutputInodes()).toEqual(inodes);
  });

  test('loses the files of a removed article', async () => {
    await library.compileContent();
    fs.rmSync(path.join(library.contentDirectory, ARTICLE_PATH), {
      recursive: true,
    });
    await library.compileContent();
    expect(fs.readdirSync(library.outputDirectory)).toEqual([
      'library.db',
      'licenses.json',
      'manifest.json',
    ]);
  });

  test.each(['library.db', 'manifest.json', 'figures/bubble-sort/box.svg'])(
    'regains a deleted %s',
    async relativePath => {
      await library.compileContent();
      fs.rmSync(path.join(library.outputDirectory, relativePath));
      await library.compileContent();
      expect(library.listOutputFiles()).toContain(relativePath);
    },
  );
});
