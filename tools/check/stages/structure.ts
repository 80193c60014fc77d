import type {ArticleDirectory} from '@tools/library/articleDirectories';
import {getArticleFile} from '../articleFiles';
import {parseArticle, type Block} from '../parseArticle';
import type {Finding} from '../stage';

type TextFinding = Omit<Finding, 'file'>;

const SELF_CHECK_HEADING = 'Sprawdź się';
const MIN_QUESTION_COUNT = 2;
const MAX_QUESTION_COUNT = 3;
const MAX_COLUMN_COUNT = 38;

function checkReferences(blocks: Block[], articleId: string): TextFinding[] {
  const inlineTokens = blocks.flatMap(({token}) => token.children ?? []);
  const hasLink = inlineTokens
    .map(token => token.attrGet('href'))
    .some(url => url?.startsWith('article:') && url !== `article:${articleId}`);
  const findings: TextFinding[] = [];
  if (!inlineTokens.some(token => token.type === 'image')) {
    findings.push({message: 'The text shows no figure.'});
  }
  if (!hasLink) {
    findings.push({message: 'The text links to no other article.'});
  }
  return findings;
}

function checkQuestions(blocks: Block[]): TextFinding[] {
  const headingIndex = blocks.findLastIndex(
    ({token}) => token.type === 'heading_open' && token.tag === 'h2',
  );
  const [title, ...section] = blocks.slice(headingIndex + 1);
  if (headingIndex === -1 || title.token.content !== SELF_CHECK_HEADING) {
    return [{message: `The last section must be "## ${SELF_CHECK_HEADING}".`}];
  }
  const questionCount = section.filter(
    ({token}) => token.type === 'container_question_open',
  ).length;
  const message = `Expected ${MIN_QUESTION_COUNT} or ${MAX_QUESTION_COUNT} self-check questions, found ${questionCount}.`;
  return questionCount < MIN_QUESTION_COUNT ||
    questionCount > MAX_QUESTION_COUNT
    ? [{line: title.line, message}]
    : [];
}

/** A `text` block may hold data that cannot be broken, so it gets only advice. */
function checkFenceWidth({token, line}: Block): TextFinding[] {
  const language = token.info.trim();
  const isAdvice = language !== 'pseudocode';
  const findings = token.content.split('\n').flatMap((text, index) => {
    const columnCount = [...text.trimEnd()].length;
    const message = `The ${language} line has ${columnCount} columns; ${MAX_COLUMN_COUNT} fit a phone.`;
    return columnCount > MAX_COLUMN_COUNT
      ? {line: line + 1 + index, message, isAdvice}
      : [];
  });
  return isAdvice ? findings.slice(0, 1) : findings;
}

export function checkStructure(article: ArticleDirectory): Finding[] {
  const {frontMatter, blocks} = parseArticle(article);
  const findings = [
    ...checkReferences(blocks, article.id),
    ...checkQuestions(blocks),
    ...blocks
      .filter(({token}) => token.type === 'fence')
      .flatMap(checkFenceWidth),
  ];
  if (frontMatter.value?.aliases.length === 0) {
    findings.push({
      line: frontMatter.getLine(['aliases']),
      message: '`aliases` needs at least the English name.',
    });
  }
  return findings.map(finding => ({file: getArticleFile(article), ...finding}));
}
