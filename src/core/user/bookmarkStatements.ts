import type {SqlStatement} from '@platform/Platform';
import {parseImplementationId} from '../content/languages';
import type {Bookmark, BookmarkTarget} from './records';

// Each change gives its row a position between two integers, then renumbers.
const RENUMBER: SqlStatement = {
  sql: `UPDATE user_bookmark SET position = ranked.position
        FROM (SELECT id, row_number() OVER (ORDER BY position) - 1 AS position
              FROM user_bookmark) AS ranked
        WHERE ranked.id = user_bookmark.id`,
};

export function buildBookmarkInsert(
  {targetType, targetId}: BookmarkTarget,
  createdAt: string,
): SqlStatement[] {
  const articleId =
    targetType === 'article'
      ? targetId
      : parseImplementationId(targetId).articleId;
  return [
    {
      sql: `INSERT INTO user_bookmark
              (target_type, target_id, article_id, position, created_at)
            VALUES (?, ?, ?, -0.5, ?)`,
      params: [targetType, targetId, articleId, createdAt],
    },
    RENUMBER,
  ];
}

export function buildBookmarkDelete(id: string): SqlStatement[] {
  return [
    {sql: 'DELETE FROM user_bookmark WHERE id = ?', params: [id]},
    RENUMBER,
  ];
}

export function buildBookmarkRestore(bookmark: Bookmark): SqlStatement[] {
  const {id, targetType, targetId, articleId, position, createdAt} = bookmark;
  return [
    {
      sql: `INSERT OR IGNORE INTO user_bookmark
              (id, target_type, target_id, article_id, position, created_at)
            VALUES (?, ?, ?, ?, ? - 0.5, ?)`,
      params: [id, targetType, targetId, articleId, position, createdAt],
    },
    RENUMBER,
  ];
}

export function buildBookmarkMove(
  id: string,
  position: number,
): SqlStatement[] {
  return [
    {
      sql: `UPDATE user_bookmark
            SET position = ? + iif(position < ?, 0.5, -0.5) WHERE id = ?`,
      params: [position, position, id],
    },
    RENUMBER,
  ];
}
