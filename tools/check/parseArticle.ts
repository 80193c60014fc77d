import {parser, type Token} from '@tools/compiler/markdown/parser';
import {
  parseArticleSource,
  type ArticleSource,
} from '@tools/compiler/sources/frontMatter';
import type {ArticleDirectory} from '@tools/library/articleDirectories';
import {readArticleFile} from './articleFiles';

export interface Block {
  token: Token;
  line: number;
}

export interface ParsedArticle {
  frontMatter: ArticleSource['frontMatter'];
  blocks: Block[];
}

export function parseBlocks(markdown: string, firstLine: number): Block[] {
  let line = firstLine;
  return parser.parse(markdown, {}).map(token => {
    // A table cell has no position of its own, and takes its row's.
    line = token.map ? firstLine + token.map[0] : line;
    return {token, line};
  });
}

/** Accepts a faulty article too: the compiler reports the faults. */
export function parseArticle(article: ArticleDirectory): ParsedArticle {
  const {frontMatter, markdown, firstLine} = parseArticleSource(
    readArticleFile(article),
  );
  return {frontMatter, blocks: parseBlocks(markdown, firstLine)};
}
