import {getArticleFile, readArticleFile} from '@tools/check/articleFiles';
import {runStage} from '@tools/check/runStage';
import {
  checkEachArticle,
  type BatchCheck,
  type Finding,
} from '@tools/check/stage';
import type {ArticleDirectory} from '@tools/library/articleDirectories';
import {ContentFixture} from './ContentFixture';

let content: ContentFixture;
let first: ArticleDirectory;
let second: ArticleDirectory;

beforeEach(() => {
  content = new ContentFixture();
  first = content.writeArticle('first');
  second = content.writeArticle('second');
});

function runCached(
  run: BatchCheck,
  projectPaths: string[] = [],
): Promise<Finding[]> {
  return runStage(
    {
      name: 'test',
      run,
      dependencies: {
        projectPaths,
        readInputs: article => [readArticleFile(article)],
      },
    },
    [first, second],
    content.cacheDirectory,
  );
}

async function listUncachedIds(projectPaths?: string[]): Promise<string[]> {
  const ids: string[] = [];
  await runCached(async articles => {
    ids.push(...articles.map(({id}) => id));
    return [];
  }, projectPaths);
  return ids;
}

test('only an edited article is checked again', async () => {
  await runCached(async () => []);
  content.writeEditedArticle('second', 'Początek', 'Koniec');
  expect(await listUncachedIds()).toEqual(['second']);
});

test('a fault is not cached', async () => {
  await runCached(async () => [{file: first.path, message: 'Fault'}]);
  expect(await listUncachedIds()).toEqual(['first']);
});

test('a fault outside the articles prevents every pass', async () => {
  await runCached(async () => [{file: content.directory, message: 'Fault'}]);
  expect(await listUncachedIds()).toEqual(['first', 'second']);
});

test('different tool sources invalidate every pass', async () => {
  await runCached(async () => [], ['tsconfig.json']);
  expect(await listUncachedIds(['app.json'])).toEqual(['first', 'second']);
});

test('an article saved during the run gets no pass', async () => {
  await runCached(async () => {
    content.writeEditedArticle('first', 'Początek', 'Koniec');
    return [];
  });
  content.writeArticle('first');
  expect(await listUncachedIds()).toEqual(['first']);
});

test('a cached pass repeats its advice', async () => {
  const advice = {file: getArticleFile(first), message: 'Wide', isAdvice: true};
  await runCached(async () => [advice]);
  expect(await runCached(async () => [])).toEqual([advice]);
});

test('an exception in one article does not stop the next', async () => {
  const check = checkEachArticle(({id}) => {
    throw new Error(id);
  });
  expect(await check([first, second])).toEqual([
    {file: first.path, message: 'first'},
    {file: second.path, message: 'second'},
  ]);
});
