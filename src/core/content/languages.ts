/** In the order in which tabs and chips list them. */
export const LANGUAGE_IDS = [
  'c',
  'cpp',
  'csharp',
  'java',
  'python',
  'javascript',
  'php',
  'pascal',
  'visual-basic',
  'ruby',
] as const;

export type LanguageId = (typeof LANGUAGE_IDS)[number];

export const LANGUAGES: Record<LanguageId, {name: string; extension: string}> =
  {
    c: {name: 'C', extension: 'c'},
    cpp: {name: 'C++', extension: 'cpp'},
    csharp: {name: 'C#', extension: 'cs'},
    java: {name: 'Java', extension: 'java'},
    python: {name: 'Python', extension: 'py'},
    javascript: {name: 'JavaScript', extension: 'js'},
    php: {name: 'PHP', extension: 'php'},
    pascal: {name: 'Pascal', extension: 'pas'},
    'visual-basic': {name: 'Visual Basic', extension: 'vb'},
    ruby: {name: 'Ruby', extension: 'rb'},
  };

export function getImplementationId(
  articleId: string,
  language: LanguageId,
): string {
  return `${articleId}/${language}`;
}

export function parseImplementationId(id: string): {
  articleId: string;
  language: LanguageId;
} {
  const [articleId, language] = id.split('/');
  return {articleId, language: language as LanguageId};
}

export function sortByLanguage<Item extends {language: LanguageId}>(
  items: Item[],
): Item[] {
  return LANGUAGE_IDS.flatMap(id => items.filter(item => item.language === id));
}

/** The item in `language` if there is one, otherwise the first. */
export function selectByLanguage<Item extends {language: LanguageId}>(
  items: Item[],
  language: LanguageId | null,
): Item | undefined {
  return items.find(item => item.language === language) ?? items[0];
}
