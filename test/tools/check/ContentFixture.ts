import {spawnSync} from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import type {ArticleDirectory} from '@tools/library/articleDirectories';
import {CONTENT_SOURCE_DIRECTORY, PROJECT_ROOT} from '@tools/library/paths';

const CATEGORY_ID = 'sorting/simple';

export const ARTICLE = `---
title: Sortowanie bąbelkowe
summary: Zamienia sąsiednie elementy.
order: 1
updated: 2027-01-09
aliases: [bubble sort]
---

Początek. Zobacz [algorytm Dijkstry](article:second).

${'Porównujemy dwa sąsiednie elementy. '.repeat(100)}

![Dwie liczby.](figure:pair)

## Sprawdź się

::: question Ile jest zamian?
Jedna.
:::

::: question Ile jest porównań?
Jedno.
:::
`;

export const FIGURES = `import {drawText} from '@kit';

export const pair = drawText('para liczb', {x: 0, y: 0});
`;

const rootDirectory = fs.realpathSync(
  fs.mkdtempSync(path.join(os.tmpdir(), 'algownik-check-')),
);

afterAll(() => fs.rmSync(rootDirectory, {recursive: true}));

/** A temporary content directory. */
export class ContentFixture {
  readonly directory = fs.mkdtempSync(path.join(rootDirectory, 'content-'));
  readonly cacheDirectory = `${this.directory}-cache`;

  constructor() {
    fs.copyFileSync(
      path.join(CONTENT_SOURCE_DIRECTORY, 'categories.yaml'),
      path.join(this.directory, 'categories.yaml'),
    );
  }

  /** Writes a valid article, with `files` added or replaced. */
  writeArticle(
    id: string,
    files: Record<string, string> = {},
  ): ArticleDirectory {
    const articlePath = path.join(this.directory, CATEGORY_ID, id);
    const allFiles = {'article.md': ARTICLE, 'figures.ts': FIGURES, ...files};
    for (const [name, contents] of Object.entries(allFiles)) {
      const file = path.join(articlePath, name);
      fs.mkdirSync(path.dirname(file), {recursive: true});
      fs.writeFileSync(file, contents);
    }
    return {id, categoryId: CATEGORY_ID, path: articlePath};
  }

  /** Writes a valid article with `oldText` replaced in article.md. */
  writeEditedArticle(
    id: string,
    oldText: string | RegExp,
    newText: string,
  ): ArticleDirectory {
    return this.writeArticle(id, {
      'article.md': ARTICLE.replace(oldText, () => newText),
    });
  }

  runCheck(...args: string[]): {status: number | null; output: string} {
    const {status, stdout, stderr} = spawnSync(
      process.execPath,
      [
        '--import=tsx',
        'tools/check/main.ts',
        `--content=${this.directory}`,
        '--no-programs',
        ...args,
      ],
      {
        cwd: PROJECT_ROOT,
        encoding: 'utf8',
        // Shared by the tests, so that the dictionary is converted once.
        env: {
          ...process.env,
          XDG_CACHE_HOME: path.join(rootDirectory, 'cache'),
        },
      },
    );
    // ESLint's React plugin warns on stderr about files outside the project.
    return {status, output: stdout || stderr};
  }
}
