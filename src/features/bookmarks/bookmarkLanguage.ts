import {
  LANGUAGES,
  parseImplementationId,
  type LanguageId,
} from '@core/content/languages';
import type {BookmarkTarget} from '@core/user/records';
import {STRINGS} from '@shared/text/strings';

/** Null for an article. */
export function getBookmarkLanguage({
  targetType,
  targetId,
}: BookmarkTarget): LanguageId | null {
  return targetType === 'implementation'
    ? parseImplementationId(targetId).language
    : null;
}

export function describeBookmark(target: BookmarkTarget): string {
  const language = getBookmarkLanguage(target);
  return language
    ? STRINGS.bookmarks.code(LANGUAGES[language].name)
    : STRINGS.bookmarks.article;
}
