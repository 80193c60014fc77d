import path from 'node:path';
import type {CaseSuite} from '@cases';
import type {ProgramSample} from '@core/content/records';
import type {ArticleDirectory} from '@tools/library/articleDirectories';
import {escapeHtml} from '../markdown/parser';
import {
  createRenderContext,
  type RenderContext,
} from '../markdown/renderContext';
import {renderMarkdown} from '../markdown/renderMarkdown';
import {
  CASES_FILE,
  hasArticleFile,
  listProgramFiles,
} from '../sources/articleFiles';
import {
  createModuleDiagnostic,
  findLine,
  loadArticleModule,
} from '../sources/articleModules';
import type {PartResult} from './partTypes';

interface ProgramSection extends Pick<RenderContext, 'formulas' | 'links'> {
  html: string;
  sample: ProgramSample | null;
}

const EMPTY_SECTION: ProgramSection = {
  html: '',
  sample: null,
  formulas: [],
  links: [],
};

function loadCaseSuite(file: string): CaseSuite {
  const suite = loadArticleModule<{default?: CaseSuite}>(file).default;
  if (
    !suite?.input ||
    !suite.output ||
    suite.cases?.[0]?.expected === undefined
  ) {
    throw new Error(
      'The default export must be defineCases({input, output, cases}).',
    );
  }
  return suite;
}

function renderSample(text: string): string {
  return `<pre>${escapeHtml(text.replaceAll('\r\n', '\n').replace(/\n$/, ''))}</pre>`;
}

function renderSuite(
  articleId: string,
  file: string,
  suite: CaseSuite,
): PartResult<ProgramSection> {
  const context = createRenderContext();
  const renderDescription = (field: 'input' | 'output'): string => {
    const firstLine = findLine(
      file,
      new RegExp(`export default[^]*?\\b${field}:\\s*`),
    );
    return renderMarkdown(
      {articleId, markdown: suite[field], firstLine},
      context,
    ).html;
  };
  const [{input, expected: output}] = suite.cases;
  const html = [
    '<h2 id="wejscie-i-wyjscie-programow">Wejście i\u00A0wyjście programów</h2>',
    `<h3>Wejście</h3>${renderDescription('input')}`,
    `<h3>Wyjście</h3>${renderDescription('output')}`,
    `<h3>Przykładowe wejście</h3>${renderSample(input)}`,
    `<h3>Przykładowe wyjście</h3>${renderSample(output)}`,
  ].join('');
  for (const {line, name} of context.figures) {
    context.faults.push({
      line,
      message: `Figure "${name}" belongs in article.md.`,
    });
  }
  return {
    value: {
      html,
      sample: {input, output},
      formulas: context.formulas,
      links: context.links,
    },
    diagnostics: context.faults.map(fault => ({file, ...fault})),
  };
}

/** Describes the programs' input and output. Empty for an article without programs. */
export function renderProgramSection(
  article: ArticleDirectory,
): PartResult<ProgramSection> {
  if (
    listProgramFiles(article).length === 0 ||
    !hasArticleFile(article, CASES_FILE)
  ) {
    return {value: EMPTY_SECTION, diagnostics: []};
  }
  const file = path.join(article.path, CASES_FILE);
  try {
    return renderSuite(article.id, file, loadCaseSuite(file));
  } catch (error) {
    return {
      value: EMPTY_SECTION,
      diagnostics: [createModuleDiagnostic(file, error)],
    };
  }
}
