import type {HistoryEntry} from '@core/user/records';

const MAX_ARTICLE_COUNT = 5;

/** The latest entry of each of the last few available articles. */
export function listRecentArticles(history: HistoryEntry[]): HistoryEntry[] {
  const entries = new Map<string, HistoryEntry>();
  for (const entry of history) {
    if (entry.isAvailable && !entries.has(entry.articleId)) {
      entries.set(entry.articleId, entry);
    }
  }
  return [...entries.values()].slice(0, MAX_ARTICLE_COUNT);
}
