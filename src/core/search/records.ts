import type {LanguageId} from '../content/languages';

export type SearchScope = 'all' | 'articles' | 'implementations';

export interface SearchFilter {
  scope: SearchScope;
  language: LanguageId | null;
}

export interface SearchResult {
  docType: 'article' | 'implementation';
  articleId: string;
  title: string;
  /** Whether the title and the other names hold every word of the query. */
  isTitleMatch: boolean;
  /** The article's matching programs. An implementation result has at least one. */
  languages: LanguageId[];
}

export interface SearchResponse {
  results: SearchResult[];
  /** Whether more than MAX_RESULT_COUNT results matched. */
  isCapped: boolean;
  /** If set, the query matched nothing, and `results` are for this spelling of it. */
  suggestion: string | null;
  /** The stems that were searched for; they select the words to highlight. */
  stems: string[];
}

/** A half-open range of UTF-16 offsets. */
export interface TextRange {
  start: number;
  end: number;
}

export interface Snippet {
  text: string;
  matches: TextRange[];
  /** For code, the first matching line, counted from 1. */
  lineNumber: number | null;
}
