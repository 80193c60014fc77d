import type {SqlDatabase} from '@platform/Platform';
import {getImplementationId} from '../content/languages';
import type {SearchResult, Snippet} from './records';
import {
  createArticleSnippet,
  createCodeSnippet,
  type ArticleText,
} from './snippets';

/** An implementation result gets the snippet of its first language. */
export async function loadSnippet(
  database: SqlDatabase,
  result: SearchResult,
  stems: string[],
): Promise<Snippet> {
  if (result.docType === 'implementation') {
    const [{code}] = await database.query<{code: string}>(
      'SELECT code FROM implementation WHERE id = ?',
      [getImplementationId(result.articleId, result.languages[0])],
    );
    return createCodeSnippet(code, stems);
  }
  const [row] = await database.query<Record<keyof ArticleText, string>>(
    'SELECT aliases, summary, body_text AS bodyText FROM article WHERE id = ?',
    [result.articleId],
  );
  return createArticleSnippet(
    result,
    {...row, aliases: JSON.parse(row.aliases)},
    stems,
  );
}
