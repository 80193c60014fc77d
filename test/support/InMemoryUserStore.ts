import {randomUUID} from 'node:crypto';
import {MAX_QUERY_LENGTH} from '@core/search/limits';
import {foldText} from '@core/text/foldText';
import {countCodePoints, truncateText} from '@core/text/textLength';
import {
  MAX_HISTORY_COUNT,
  MAX_NOTE_LENGTH,
  MAX_RECENT_QUERY_COUNT,
  REPEAT_VISIT_WINDOW_MS,
} from '@core/user/limits';
import type {
  Bookmark,
  BookmarkTarget,
  HistoryEntry,
  Note,
  Preferences,
  RecentQuery,
} from '@core/user/records';
import type {Clock, UserStore} from '@core/user/UserStore';
import type {LibraryRecords} from './libraryRecords';

/** Of two items with the same time, the one added later comes first. */
function sortNewestFirst<Item>(
  items: Item[],
  getTime: (item: Item) => string,
): Item[] {
  return [...items]
    .reverse()
    .sort(
      (first, second) =>
        Date.parse(getTime(second)) - Date.parse(getTime(first)),
    );
}

export class InMemoryUserStore implements UserStore {
  private bookmarks: Bookmark[] = [];
  private notes: Note[] = [];
  private history: HistoryEntry[] = [];
  private recentQueries: RecentQuery[] = [];
  private completedIds: string[] = [];
  private readingPositions = new Map<string, number>();
  private preferences: Preferences = {
    fontStep: 1,
    theme: 'system',
    preferredLanguage: null,
    wrapsCode: false,
  };

  constructor(
    private readonly library: LibraryRecords,
    private readonly clock: Clock,
  ) {}

  async getBookmarks() {
    return this.bookmarks.map((bookmark, position) => ({
      ...bookmark,
      position,
    }));
  }

  async toggleBookmark(target: BookmarkTarget) {
    const existing = this.findBookmark(target);
    if (existing) {
      await this.deleteBookmark(existing.id);
      return false;
    }
    const targets =
      target.targetType === 'article'
        ? this.library.articles
        : this.library.implementations;
    const isAvailable = targets.some(({id}) => id === target.targetId);
    this.bookmarks.unshift({
      ...this.createRecord(target.targetId.split('/')[0]),
      ...target,
      isAvailable,
      position: 0,
      createdAt: this.getTimestamp(),
    });
    return true;
  }

  async deleteBookmark(id: string) {
    this.bookmarks = this.bookmarks.filter(bookmark => bookmark.id !== id);
  }

  async restoreBookmark(bookmark: Bookmark) {
    if (!this.findBookmark(bookmark)) {
      this.bookmarks.splice(bookmark.position, 0, bookmark);
    }
  }

  async moveBookmark(id: string, position: number) {
    const moved = this.bookmarks.filter(bookmark => bookmark.id === id);
    this.bookmarks = this.bookmarks
      .filter(bookmark => bookmark.id !== id)
      .toSpliced(position, 0, ...moved);
  }

  async getNotes() {
    return sortNewestFirst(this.notes, note => note.updatedAt);
  }

  async saveNote(articleId: string, text: string) {
    const index = this.notes.findIndex(note => note.articleId === articleId);
    const updatedAt = this.getTimestamp();
    if (text.trim() === '') {
      this.notes = this.notes.filter(note => note.articleId !== articleId);
    } else if (countCodePoints(text) > MAX_NOTE_LENGTH) {
      throw new RangeError(`text exceeds ${MAX_NOTE_LENGTH} code points.`);
    } else if (index >= 0) {
      this.notes[index] = {...this.notes[index], text, updatedAt};
    } else {
      this.notes.push({...this.createRecord(articleId), text, updatedAt});
    }
  }

  async getHistory() {
    return sortNewestFirst(this.history, entry => entry.visitedAt);
  }

  async recordVisit(articleId: string) {
    const visitedAt = this.getTimestamp();
    const entries = sortNewestFirst(this.history, entry => entry.visitedAt);
    const recent = entries.find(entry => {
      const age = this.clock() - Date.parse(entry.visitedAt);
      return (
        entry.articleId === articleId &&
        age >= 0 &&
        age <= REPEAT_VISIT_WINDOW_MS
      );
    });
    if (recent) {
      this.history = this.history.map(entry =>
        entry === recent ? {...entry, visitedAt} : entry,
      );
    } else {
      const pruned = entries.slice(MAX_HISTORY_COUNT - 1);
      this.history = [
        ...this.history.filter(entry => !pruned.includes(entry)),
        {...this.createRecord(articleId), visitedAt},
      ];
    }
  }

  async deleteHistoryEntry(id: string) {
    this.history = this.history.filter(entry => entry.id !== id);
  }

  async clearHistory() {
    this.history = [];
    this.readingPositions.clear();
  }

  async getReadingPosition(articleId: string) {
    return this.readingPositions.get(articleId) ?? 0;
  }

  async saveReadingPosition(articleId: string, fraction: number) {
    this.readingPositions.set(articleId, fraction);
  }

  async getCompletedArticleIds() {
    return this.completedIds.toSorted();
  }

  async setArticleCompleted(articleId: string, isCompleted: boolean) {
    this.completedIds = this.completedIds
      .filter(id => id !== articleId)
      .concat(isCompleted ? [articleId] : []);
  }

  async getRecentQueries() {
    return this.recentQueries;
  }

  async pushRecentQuery(query: string) {
    const text = truncateText(
      query.trim().split(/\s+/).join(' '),
      MAX_QUERY_LENGTH,
    );
    if (text !== '') {
      const others = this.recentQueries.filter(
        item => foldText(item.text) !== foldText(text),
      );
      this.recentQueries = [
        {id: randomUUID(), text, usedAt: this.getTimestamp()},
        ...others,
      ].slice(0, MAX_RECENT_QUERY_COUNT);
    }
  }

  async clearRecentQueries() {
    this.recentQueries = [];
  }

  async getSettings() {
    return {...this.preferences, dbVersion: this.library.version};
  }

  async updateSettings(changes: Partial<Preferences>) {
    this.preferences = {...this.preferences, ...changes};
  }

  private getTimestamp() {
    return new Date(this.clock()).toISOString();
  }

  private findBookmark({targetType, targetId}: BookmarkTarget) {
    return this.bookmarks.find(
      bookmark =>
        bookmark.targetType === targetType && bookmark.targetId === targetId,
    );
  }

  private createRecord(articleId: string) {
    const article = this.library.articles.find(({id}) => id === articleId);
    return {
      id: randomUUID(),
      articleId,
      title: article?.title ?? articleId,
      isAvailable: article !== undefined,
    };
  }
}
