import pLimit from 'p-limit';
import type {SqlDatabase, SqlStatement, SqlValue} from '@platform/Platform';
import {MAX_QUERY_LENGTH} from '../search/limits';
import {foldText} from '../text/foldText';
import {countCodePoints, truncateText} from '../text/textLength';
import {
  buildBookmarkDelete,
  buildBookmarkInsert,
  buildBookmarkMove,
  buildBookmarkRestore,
} from './bookmarkStatements';
import {
  MAX_HISTORY_COUNT,
  MAX_NOTE_LENGTH,
  MAX_RECENT_QUERY_COUNT,
  REPEAT_VISIT_WINDOW_MS,
} from './limits';
import type {
  ArticleReference,
  Bookmark,
  BookmarkTarget,
  HistoryEntry,
  Note,
  Preferences,
  RecentQuery,
  Settings,
} from './records';
import type {Clock, UserStore} from './UserStore';

export class SqliteUserStore implements UserStore {
  // Some writes depend on a read, and a double tap must not interleave them.
  private readonly runExclusively = pLimit(1);

  constructor(
    private readonly database: SqlDatabase,
    private readonly clock: Clock,
  ) {}

  getBookmarks(): Promise<Bookmark[]> {
    return this.queryWithArticles({
      table: 'user_bookmark',
      columns: `target_type AS targetType, target_id AS targetId, position,
        created_at AS createdAt`,
      availability: `iif(target_type = 'article',
        target_id IN (SELECT id FROM article),
        target_id IN (SELECT id FROM implementation))`,
      order: 'position',
    });
  }

  toggleBookmark(target: BookmarkTarget): Promise<boolean> {
    return this.runExclusively(async () => {
      const [existing] = await this.database.query<{id: string}>(
        'SELECT id FROM user_bookmark WHERE target_type = ? AND target_id = ?',
        [target.targetType, target.targetId],
      );
      await this.database.runTransaction(
        existing
          ? buildBookmarkDelete(existing.id)
          : buildBookmarkInsert(target, this.getTimestamp()),
      );
      return !existing;
    });
  }

  deleteBookmark(id: string): Promise<void> {
    return this.writeAll(buildBookmarkDelete(id));
  }

  restoreBookmark(bookmark: Bookmark): Promise<void> {
    return this.writeAll(buildBookmarkRestore(bookmark));
  }

  moveBookmark(id: string, position: number): Promise<void> {
    return this.writeAll(buildBookmarkMove(id, position));
  }

  getNotes(): Promise<Note[]> {
    return this.queryWithArticles({
      table: 'user_note',
      columns: 'text, updated_at AS updatedAt',
      order: 'updated_at DESC',
    });
  }

  async saveNote(articleId: string, text: string): Promise<void> {
    if (text.trim() === '') {
      return this.writeOne('DELETE FROM user_note WHERE article_id = ?', [
        articleId,
      ]);
    }
    const length = countCodePoints(text);
    if (length > MAX_NOTE_LENGTH) {
      throw new RangeError(
        `text has ${length} code points; the limit is ${MAX_NOTE_LENGTH}.`,
      );
    }
    return this.writeOne(
      `INSERT INTO user_note (article_id, text, updated_at) VALUES (?, ?, ?)
       ON CONFLICT (article_id)
       DO UPDATE SET text = excluded.text, updated_at = excluded.updated_at`,
      [articleId, text, this.getTimestamp()],
    );
  }

  getHistory(): Promise<HistoryEntry[]> {
    return this.queryWithArticles({
      table: 'user_history',
      columns: 'visited_at AS visitedAt',
      order: 'visited_at DESC',
    });
  }

  recordVisit(articleId: string): Promise<void> {
    return this.runExclusively(async () => {
      const now = this.getTimestamp();
      const [recent] = await this.database.query<{id: string}>(
        `SELECT id FROM user_history
         WHERE article_id = ? AND visited_at BETWEEN ? AND ?
         ORDER BY visited_at DESC LIMIT 1`,
        [articleId, this.getTimestamp(-REPEAT_VISIT_WINDOW_MS), now],
      );
      await this.database.runTransaction(
        recent
          ? [
              {
                sql: 'UPDATE user_history SET visited_at = ? WHERE id = ?',
                params: [now, recent.id],
              },
            ]
          : [
              // Pruning first keeps the new row even if the clock was set back.
              {
                sql: `DELETE FROM user_history WHERE rowid NOT IN (
                        SELECT rowid FROM user_history
                        ORDER BY visited_at DESC, rowid DESC LIMIT ?)`,
                params: [MAX_HISTORY_COUNT - 1],
              },
              {
                sql: 'INSERT INTO user_history (article_id, visited_at) VALUES (?, ?)',
                params: [articleId, now],
              },
            ],
      );
    });
  }

  deleteHistoryEntry(id: string): Promise<void> {
    return this.writeOne('DELETE FROM user_history WHERE id = ?', [id]);
  }

  clearHistory(): Promise<void> {
    return this.writeAll([
      {sql: 'DELETE FROM user_history'},
      {sql: 'DELETE FROM user_reading_position'},
    ]);
  }

  async getReadingPosition(articleId: string): Promise<number> {
    const [row] = await this.database.query<{fraction: number}>(
      'SELECT fraction FROM user_reading_position WHERE article_id = ?',
      [articleId],
    );
    return row?.fraction ?? 0;
  }

  saveReadingPosition(articleId: string, fraction: number): Promise<void> {
    return this.writeOne(
      'REPLACE INTO user_reading_position (article_id, fraction) VALUES (?, ?)',
      [articleId, fraction],
    );
  }

  async getCompletedArticleIds(): Promise<string[]> {
    const rows = await this.database.query<{id: string}>(
      'SELECT article_id AS id FROM user_completed_article ORDER BY id',
    );
    return rows.map(row => row.id);
  }

  setArticleCompleted(articleId: string, isCompleted: boolean): Promise<void> {
    return this.writeOne(
      isCompleted
        ? 'REPLACE INTO user_completed_article (article_id) VALUES (?)'
        : 'DELETE FROM user_completed_article WHERE article_id = ?',
      [articleId],
    );
  }

  getRecentQueries(): Promise<RecentQuery[]> {
    return this.database.query(
      'SELECT id, text, used_at AS usedAt FROM user_recent_query ORDER BY rowid DESC',
    );
  }

  async pushRecentQuery(text: string): Promise<void> {
    const query = truncateText(
      text.trim().replace(/\s+/g, ' '),
      MAX_QUERY_LENGTH,
    );
    if (query === '') {
      return;
    }
    return this.writeAll([
      // REPLACE gives a duplicate a new rowid, which moves it to the top.
      {
        sql: 'REPLACE INTO user_recent_query (text, folded_text, used_at) VALUES (?, ?, ?)',
        params: [query, foldText(query), this.getTimestamp()],
      },
      {
        sql: `DELETE FROM user_recent_query WHERE rowid NOT IN (
                SELECT rowid FROM user_recent_query ORDER BY rowid DESC LIMIT ?)`,
        params: [MAX_RECENT_QUERY_COUNT],
      },
    ]);
  }

  clearRecentQueries(): Promise<void> {
    return this.writeOne('DELETE FROM user_recent_query');
  }

  async getSettings(): Promise<Settings> {
    const [row] = await this.database.query<Settings>(
      `SELECT font_step AS fontStep, theme, preferred_language AS preferredLanguage,
         wraps_code AS wrapsCode, db_version AS dbVersion
       FROM user_settings`,
    );
    return {...row, wrapsCode: Boolean(row.wrapsCode)};
  }

  updateSettings(changes: Partial<Preferences>): Promise<void> {
    return this.runExclusively(async () => {
      const settings = {...(await this.getSettings()), ...changes};
      await this.database.runTransaction([
        {
          sql: `UPDATE user_settings
                SET font_step = ?, theme = ?, preferred_language = ?, wraps_code = ?`,
          params: [
            settings.fontStep,
            settings.theme,
            settings.preferredLanguage,
            Number(settings.wrapsCode),
          ],
        },
      ]);
    });
  }

  private getTimestamp(offsetMs = 0): string {
    return new Date(this.clock() + offsetMs).toISOString();
  }

  private writeAll(statements: SqlStatement[]): Promise<void> {
    return this.runExclusively(() => this.database.runTransaction(statements));
  }

  private writeOne(sql: string, params?: SqlValue[]): Promise<void> {
    return this.writeAll([{sql, params}]);
  }

  private async queryWithArticles<Row extends ArticleReference>({
    table,
    columns,
    order,
    availability = 'article_id IN (SELECT id FROM article)',
  }: {
    table: string;
    columns: string;
    order: string;
    availability?: string;
  }): Promise<Row[]> {
    const rows = await this.database.query<Row>(
      `SELECT id, ${columns}, article_id AS articleId,
         coalesce(title, article_id) AS title, ${availability} AS isAvailable
       FROM ${table} LEFT JOIN user_known_title USING (article_id)
       ORDER BY ${order}, ${table}.rowid DESC`,
    );
    return rows.map(row => ({...row, isAvailable: Boolean(row.isAvailable)}));
  }
}
