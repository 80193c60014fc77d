import fs from 'node:fs';
import path from 'node:path';
import type {Cost} from '@core/content/records';
import type {ArticleDirectory} from '@tools/library/articleDirectories';
import {compileFormula} from '../formulas/compileFormula';
import {
  createRenderContext,
  createTexFault,
  type RenderContext,
} from '../markdown/renderContext';
import {renderMarkdown} from '../markdown/renderMarkdown';
import {ARTICLE_FILE, CASES_FILE} from '../sources/articleFiles';
import {type FrontMatter, parseArticleSource} from '../sources/frontMatter';
import type {ParsedYaml} from '../sources/parseYaml';
import type {PartResult, TextPart} from './partTypes';
import {renderProgramSection} from './renderProgramSection';

function compileHeader(
  {value, faults, getLine}: ParsedYaml<FrontMatter>,
  context: RenderContext,
): TextPart['header'] {
  context.faults.push(...faults);
  if (!value) {
    return null;
  }
  const {title, summary, order, updated, aliases, complexity = {}} = value;
  const costs: Cost[] = [];
  for (const [label, tex] of Object.entries(complexity)) {
    const line = getLine(['complexity', label]);
    if (tex.startsWith('$')) {
      context.faults.push({
        line,
        message: `Write the cost "${label}" without $ signs.`,
      });
      continue;
    }
    try {
      const formula = compileFormula(tex, false);
      context.formulas.push(formula);
      costs.push({label, formulaId: formula.id});
    } catch (error) {
      context.faults.push(createTexFault(tex, line, error));
    }
  }
  return {title, summary, order, updatedAt: updated, aliases, costs};
}

export function compileText(article: ArticleDirectory): PartResult<TextPart> {
  const file = path.join(article.path, ARTICLE_FILE);
  const {frontMatter, ...source} = parseArticleSource(
    fs.readFileSync(file, 'utf8'),
  );
  const context = createRenderContext();
  const header = compileHeader(frontMatter, context);
  const body = renderMarkdown({articleId: article.id, ...source}, context);
  const {value: section, diagnostics} = renderProgramSection(article);
  const formulasById = new Map(
    [...context.formulas, ...section.formulas].map(formula => [
      formula.id,
      formula,
    ]),
  );
  return {
    value: {
      header,
      bodyHtml: body.html + section.html,
      bodyText: body.text,
      sample: section.sample,
      formulas: [...formulasById.values()],
      wideFormulas: context.wideFormulas,
      figureReferences: context.figures,
      links: [
        ...context.links.map(link => ({...link, fileName: ARTICLE_FILE})),
        ...section.links.map(link => ({...link, fileName: CASES_FILE})),
      ],
    },
    diagnostics: [
      ...context.faults.map(fault => ({file, ...fault})),
      ...diagnostics,
    ],
  };
}
