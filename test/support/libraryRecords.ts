import {splitCodeLines} from '@core/content/codeLines';
import {getImplementationId, type LanguageId} from '@core/content/languages';
import type {
  Article,
  Asset,
  Category,
  ContentMeta,
  Example,
  Implementation,
  ReadingPath,
} from '@core/content/records';

/** A library as plain arrays, from which tests build both kinds of store. */
export interface LibraryRecords {
  version: string;
  categories: Category[];
  articles: Article[];
  assets: Asset[];
  implementations: Implementation[];
  examples: Example[];
  paths: ReadingPath[];
}

export function createArticle(
  id: string,
  title: string,
  overrides: Partial<Article> = {},
): Article {
  return {
    id,
    categoryId: 'sorting/simple',
    title,
    summary: 'Krótki opis.',
    order: 1,
    exampleId: null,
    bodyHtml: '<p>Treść.</p>',
    updatedAt: '2027-01-09',
    aliases: [],
    costs: [],
    sample: null,
    ...overrides,
  };
}

export function createImplementation(
  articleId: string,
  language: LanguageId,
  code: string,
): Implementation {
  return {
    id: getImplementationId(articleId, language),
    articleId,
    language,
    lineCount: splitCodeLines(code).length,
    code,
    highlights: '',
  };
}

function createCategory(
  id: string,
  title: string,
  order: number,
  articleCount: number,
): Category {
  return {
    id,
    parentId: id.includes('/') ? id.split('/')[0] : null,
    title,
    summary: 'Opis działu.',
    icon: 'book',
    order,
    articleCount,
  };
}

export function getBodyText(article: Article): string {
  return article.bodyHtml.replace(/<[^>]+>/g, '');
}

export function countRecords(library: LibraryRecords): ContentMeta {
  return {
    version: library.version,
    articleCount: library.articles.length,
    assetCount: library.assets.length,
    formulaCount: 0,
    exampleCount: library.examples.length,
    implementationCount: library.implementations.length,
    totalLines: library.implementations.reduce(
      (total, {lineCount}) => total + lineCount,
      0,
    ),
  };
}

export function removeArticle(
  library: LibraryRecords,
  id: string,
): LibraryRecords {
  const belongsElsewhere = (item: {articleId: string}) => item.articleId !== id;
  return {
    ...library,
    version: `${library.version}-without-${id}`,
    articles: library.articles.filter(article => article.id !== id),
    assets: library.assets.filter(belongsElsewhere),
    implementations: library.implementations.filter(belongsElsewhere),
    examples: library.examples.filter(belongsElsewhere),
  };
}

export const FIXTURE_LIBRARY: LibraryRecords = {
  version: 'v1',
  categories: [
    createCategory('sorting', 'Sortowanie', 1, 2),
    createCategory('sorting/simple', 'Metody proste', 1, 1),
    createCategory('sorting/fast', 'Metody szybkie', 2, 1),
    createCategory('graphs', 'Grafy', 2, 1),
    createCategory('graphs/traversal', 'Podstawy', 1, 1),
  ],
  articles: [
    createArticle('bubble-sort', 'Sortowanie bąbelkowe', {
      aliases: ['bubble sort'],
      exampleId: 'bubble-sort',
      sample: {input: '2\n9 4\n', output: '4 9\n'},
      bodyHtml:
        '<p>Zamienia sąsiednie elementy, wolniej niż quicksort. </p><figure data-asset="bubble-sort/pass"><figcaption>Pierwszy przebieg</figcaption></figure>',
    }),
    createArticle('quicksort', 'Sortowanie szybkie (quicksort)', {
      categoryId: 'sorting/fast',
    }),
    createArticle('dfs', 'Przeszukiwanie w głąb (DFS)', {
      categoryId: 'graphs/traversal',
    }),
  ],
  assets: [
    {
      id: 'bubble-sort/pass',
      articleId: 'bubble-sort',
      kind: 'image',
      path: 'figures/bubble-sort/pass.svg',
      caption: 'Pierwszy przebieg',
      width: 200,
      height: 100,
    },
  ],
  implementations: [
    createImplementation(
      'bubble-sort',
      'c',
      '// Zamiany\nvoid bubble_sort(void) {}\n',
    ),
    createImplementation(
      'bubble-sort',
      'python',
      '# Zamiany\ndef bubble_sort(): pass\n',
    ),
    createImplementation(
      'quicksort',
      'java',
      '// Podział\nvoid quickSort() { int pivot; }\n',
    ),
    createImplementation(
      'quicksort',
      'python',
      '# Podział\n\ndef quick_sort(): pivot = 0\n',
    ),
  ],
  examples: [
    {
      id: 'bubble-sort',
      articleId: 'bubble-sort',
      htmlPath: 'examples/bubble-sort/index.html',
      title: 'Bąbelki',
    },
  ],
  paths: [
    {
      id: 'school',
      title: 'Szkoła',
      summary: 'Na początek.',
      icon: 'book',
      stages: [
        {
          title: 'Sortowanie',
          description: 'Dwie metody.',
          articleIds: ['quicksort', 'bubble-sort'],
        },
      ],
    },
  ],
};
