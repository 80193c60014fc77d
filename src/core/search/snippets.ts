import {createMatcher, findMatches} from './findMatches';
import type {SearchResult, Snippet, TextRange} from './records';
import {stemWord} from './stemWord';
import {splitWords} from './tokenize';

const CONTEXT_BEFORE = 30;
const CONTEXT_AFTER = 130;

function createSnippet(
  text: string,
  stems: string[],
  lineNumber: number | null = null,
): Snippet {
  return {text, matches: findMatches(text, stems), lineNumber};
}

/** Cuts whole words around `match`. */
function cutExcerpt(line: string, match: TextRange): string {
  const before = line.slice(0, match.start).trimStart();
  const after = line.slice(match.end).trimEnd();
  return [
    before.length > CONTEXT_BEFORE
      ? before.slice(-CONTEXT_BEFORE).replace(/^\S*\s?/, '…')
      : before,
    line.slice(match.start, match.end),
    after.length > CONTEXT_AFTER
      ? after.slice(0, CONTEXT_AFTER).replace(/\s?\S*$/, '…')
      : after,
  ].join('');
}

export interface ArticleText {
  aliases: string[];
  summary: string;
  bodyText: string;
}

/** Shows the summary of an article found by name, and otherwise what the title lacks. */
export function createArticleSnippet(
  {title, isTitleMatch}: SearchResult,
  {aliases, summary, bodyText}: ArticleText,
  stems: string[],
): Snippet {
  const titleStems = splitWords(title).map(stemWord);
  const otherStems = stems.filter(stem => !titleStems.includes(stem));
  const matchText = createMatcher(otherStems);
  if (isTitleMatch) {
    const alias = aliases.find(name => !matchText(name).next().done);
    return createSnippet(alias ? `${alias} · ${summary}` : summary, stems);
  }
  for (const paragraph of [summary, ...bodyText.split('\n')]) {
    const [match] = matchText(paragraph);
    if (match) {
      return createSnippet(cutExcerpt(paragraph, match), stems);
    }
  }
  return createSnippet(summary, stems);
}

/** Shows the first of the lines that match the most of `stems`. */
export function createCodeSnippet(code: string, stems: string[]): Snippet {
  const lines = code.split('\n');
  const matchText = createMatcher(stems);
  const matches = lines.map(line => [...matchText(line)]);
  const stemCounts = matches.map(
    tokens => new Set(tokens.map(token => stemWord(token.word))).size,
  );
  const index = stemCounts.reduce(
    (best, count, i) => (count > stemCounts[best] ? i : best),
    0,
  );
  if (stemCounts[index] === 0) {
    // The program matched only by its article's name, so its opening comment is shown.
    return createSnippet(/\S+( \S+){3,}/.exec(code)?.[0] ?? '', stems);
  }
  return createSnippet(
    cutExcerpt(lines[index], matches[index][0]),
    stems,
    index + 1,
  );
}
