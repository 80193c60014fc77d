import type {LanguageId} from '../content/languages';

/** The article that a user record points at, which an update may have removed. */
export interface ArticleReference {
  articleId: string;
  /** The last known title. */
  title: string;
  isAvailable: boolean;
}

export interface BookmarkTarget {
  targetType: 'article' | 'implementation';
  targetId: string;
}

// Timestamps are ISO 8601 strings in UTC.

export interface Bookmark extends BookmarkTarget, ArticleReference {
  id: string;
  position: number;
  createdAt: string;
}

export interface Note extends ArticleReference {
  id: string;
  text: string;
  updatedAt: string;
}

export interface HistoryEntry extends ArticleReference {
  id: string;
  visitedAt: string;
}

export interface RecentQuery {
  id: string;
  text: string;
  usedAt: string;
}

export type FontStep = 0 | 1 | 2;
export type ThemeSetting = 'system' | 'light' | 'dark';

export interface Preferences {
  fontStep: FontStep;
  theme: ThemeSetting;
  preferredLanguage: LanguageId | null;
  wrapsCode: boolean;
}

export interface Settings extends Preferences {
  /** The version of the installed content. */
  dbVersion: string;
}
