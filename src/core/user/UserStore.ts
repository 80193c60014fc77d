import type {
  Bookmark,
  BookmarkTarget,
  HistoryEntry,
  Note,
  Preferences,
  RecentQuery,
  Settings,
} from './records';

/** Returns the current time in milliseconds since the epoch. */
export type Clock = () => number;

export interface UserStore {
  /** By position, unavailable ones included. Positions count from 0 without gaps. */
  getBookmarks(): Promise<Bookmark[]>;
  /** Adds the bookmark at position 0, or removes it. Returns whether it now exists. */
  toggleBookmark(target: BookmarkTarget): Promise<boolean>;
  deleteBookmark(id: string): Promise<void>;
  /** Undoes a deletion, unless the target has been bookmarked again since. */
  restoreBookmark(bookmark: Bookmark): Promise<void>;
  /** Moves a bookmark to `position`, shifting those in between. */
  moveBookmark(id: string, position: number): Promise<void>;

  /** Newest first. */
  getNotes(): Promise<Note[]>;
  /** Deletes the note if `text` is blank. Rejects text over MAX_NOTE_LENGTH. */
  saveNote(articleId: string, text: string): Promise<void>;

  /** Newest first. */
  getHistory(): Promise<HistoryEntry[]>;
  recordVisit(articleId: string): Promise<void>;
  deleteHistoryEntry(id: string): Promise<void>;
  /** Also forgets reading positions. */
  clearHistory(): Promise<void>;

  /** The scroll offset as a fraction of the article's height; 0 if none is saved. */
  getReadingPosition(articleId: string): Promise<number>;
  saveReadingPosition(articleId: string, fraction: number): Promise<void>;

  /** Sorted by id. */
  getCompletedArticleIds(): Promise<string[]>;
  setArticleCompleted(articleId: string, isCompleted: boolean): Promise<void>;

  /** Newest first. */
  getRecentQueries(): Promise<RecentQuery[]>;
  pushRecentQuery(text: string): Promise<void>;
  clearRecentQueries(): Promise<void>;

  getSettings(): Promise<Settings>;
  updateSettings(changes: Partial<Preferences>): Promise<void>;
}
