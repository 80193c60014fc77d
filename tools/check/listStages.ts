import path from 'node:path';
import {hashFiles} from '@tools/compiler/cache/hashes';
import {listFiles} from '@tools/compiler/fileSystem';
import {
  ARTICLE_FILE,
  CASES_FILE,
  EXAMPLE_FILE,
  FIGURES_FILE,
  hasArticleFile,
  listModuleFiles,
  listProgramFiles,
} from '@tools/compiler/sources/articleFiles';
import type {ArticleDirectory} from '@tools/library/articleDirectories';
import {listModules, readArticleFile, readRawFrontMatter} from './articleFiles';
import {
  checkEachArticle,
  type ArticleCheck,
  type BatchCheck,
  type Stage,
} from './stage';
import {checkParts} from './stages/parts';
import {findRepeatedSentences} from './stages/prose';

// A stage imports its code only when it runs, because ESLint, TypeScript and
// MathJax take far longer to load than to check an article.

export interface CheckOptions {
  /** Rewrites unformatted files instead of reporting them. */
  fix: boolean;
  /** Runs Prettier, ESLint and the type checker. */
  lint: boolean;
  /** Formats, compiles and runs the programs, which needs the toolchains. */
  programs: boolean;
}

const BASE_PATHS = ['package-lock.json', 'tools/check', 'tools/library'];
const SPELLING_PATHS = [
  ...BASE_PATHS,
  'content/vocabulary.yaml',
  'tools/compiler',
];
const AUTHOR_API_PATHS = [
  'assets',
  'src/core/text',
  'src/shared/theme',
  'tools/cases',
  'tools/kit',
  'tools/player',
];

/** `checkParts` reports a required file that is missing. */
function checkIfPresent(fileName: string, check: ArticleCheck): BatchCheck {
  return checkEachArticle(article =>
    hasArticleFile(article, fileName) ? check(article) : [],
  );
}

/** A stage named after the first of the modules that it loads. */
function createModuleStage(fileNames: string[], check: ArticleCheck): Stage {
  return {
    name: path.parse(fileNames[0]).name,
    run: checkIfPresent(fileNames[0], check),
    dependencies: {
      projectPaths: [...SPELLING_PATHS, ...AUTHOR_API_PATHS],
      readInputs: article => {
        const files = fileNames.flatMap(name =>
          listModuleFiles(path.join(article.path, name)),
        );
        return [readRawFrontMatter(article), hashFiles(files, article.path)];
      },
    },
  };
}

function hashImportedFiles(article: ArticleDirectory): string {
  return hashFiles(listModules(article).flatMap(listModuleFiles), article.path);
}

function hashPrograms(article: ArticleDirectory): string {
  const files = listProgramFiles(article).map(({file}) => file);
  return hashFiles(files, article.path);
}

const CONTENT_STAGES: Stage[] = [
  {name: 'parts', run: checkEachArticle(checkParts)},
  {name: 'sentences', run: async articles => findRepeatedSentences(articles)},
  {
    name: 'compilation',
    run: checkIfPresent(ARTICLE_FILE, async article =>
      (await import('./stages/compilation')).checkCompilation(article),
    ),
    dependencies: {
      projectPaths: [
        ...BASE_PATHS,
        ...AUTHOR_API_PATHS,
        'content/categories.yaml',
        'tools/compiler',
      ],
      readInputs: article => [
        hashFiles(listFiles(article.path), article.path),
        hashImportedFiles(article),
      ],
    },
  },
  {
    name: 'text',
    run: checkIfPresent(ARTICLE_FILE, async article =>
      (await import('./stages/text')).checkText(article),
    ),
    dependencies: {
      projectPaths: SPELLING_PATHS,
      readInputs: article => [readArticleFile(article)],
    },
  },
  createModuleStage([FIGURES_FILE], async article =>
    (await import('./stages/figures')).checkFigures(article),
  ),
  createModuleStage([CASES_FILE], async article =>
    (await import('./stages/cases')).checkCases(article),
  ),
  createModuleStage([EXAMPLE_FILE, CASES_FILE], async article =>
    (await import('./stages/example')).checkExampleModules(article),
  ),
  {
    name: 'comments',
    run: checkEachArticle(async article =>
      (await import('./stages/comments')).checkComments(article),
    ),
    dependencies: {
      projectPaths: SPELLING_PATHS,
      readInputs: article => [
        readRawFrontMatter(article),
        hashPrograms(article),
      ],
    },
  },
];

function listLintStages(fix: boolean): Stage[] {
  return [
    {
      name: 'prettier',
      run: checkEachArticle(async article =>
        (await import('./stages/formatting')).formatModules(article, {
          write: fix,
        }),
      ),
      dependencies: {
        projectPaths: [...BASE_PATHS, '.prettierrc.js'],
        readInputs: article => [hashFiles(listModules(article), article.path)],
      },
    },
    {
      name: 'eslint',
      run: async articles =>
        (await import('./stages/lint')).lintArticles(articles),
      dependencies: {
        projectPaths: [...BASE_PATHS, '.eslintrc.js'],
        readInputs: article => [hashFiles(listModules(article), article.path)],
      },
    },
    {
      name: 'types',
      run: async articles =>
        (await import('./stages/types')).checkTypes(articles),
      dependencies: {
        projectPaths: [...BASE_PATHS, ...AUTHOR_API_PATHS, 'tsconfig.json'],
        readInputs: article => [hashImportedFiles(article)],
      },
    },
  ];
}

/** The verifier has its own cache, whose keys include the toolchains. */
function listProgramStages(fix: boolean): Stage[] {
  return [
    {
      name: 'program-style',
      run: async articles =>
        (await import('@tools/verifier/formatPrograms')).formatPrograms(
          articles,
          {write: fix},
        ),
    },
    {
      name: 'programs',
      run: async articles =>
        (await import('./stages/programs')).checkPrograms(articles),
    },
  ];
}

/** Each formatter precedes the stages that report lines of its files. */
export function listStages({fix, lint, programs}: CheckOptions): Stage[] {
  return [
    ...(programs ? listProgramStages(fix) : []),
    ...(lint ? listLintStages(fix) : []),
    ...CONTENT_STAGES,
  ];
}
