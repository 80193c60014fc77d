import {foldText} from '@core/text/foldText';
import {compileFormula, UNITS_PER_EM} from '../formulas/compileFormula';
import {highlightPseudocode} from './highlightPseudocode';
import {escapeHtml, parser, type Token} from './parser';
import {
  createTexFault,
  type Fragment,
  type RenderContext,
} from './renderContext';
import {renderInline} from './renderInline';

const FIGURE_SCHEME = 'figure:';
const MAX_DISPLAY_WIDTH_EM = 19;

export interface MarkdownSource {
  articleId: string;
  markdown: string;
  /** The line of its file on which `markdown` starts. */
  firstLine: number;
}

function findLoneImage(inline: Token): Token | undefined {
  const [first, ...rest] = inline.children ?? [];
  return first?.type === 'image' && rest.length === 0 ? first : undefined;
}

class BlockRenderer {
  private html = '';
  private text = '';
  private line: number;
  private openQuestionLine: number | null = null;
  private readonly headingIds = new Set<string>();
  private readonly sourceLines: string[];

  constructor(
    private readonly source: MarkdownSource,
    private readonly context: RenderContext,
  ) {
    this.line = source.firstLine;
    this.sourceLines = source.markdown.split('\n');
  }

  renderDocument(): Fragment {
    const tokens = parser.parse(this.source.markdown, {});
    for (let index = 0; index < tokens.length; index++) {
      const [token, next] = [tokens[index], tokens[index + 1]];
      if (token.map) {
        this.line = this.source.firstLine + token.map[0];
      }
      const image = token.type === 'paragraph_open' && findLoneImage(next);
      if (image) {
        this.addFigure(image);
        // The figure replaces the paragraph's inline and closing tokens too.
        index += 2;
      } else {
        this.addToken(token, next);
      }
    }
    return {html: this.html, text: this.text.replace(/\s*\n\s*/g, '\n').trim()};
  }

  private addToken(token: Token, next: Token): void {
    switch (token.type) {
      case 'inline':
        this.addInline(token);
        break;
      case 'heading_open':
        this.openHeading(token.tag, next.content);
        break;
      case 'ordered_list_open': {
        const start = token.attrGet('start');
        this.html += start === null ? '<ol>' : `<ol start="${start}">`;
        break;
      }
      case 'th_open':
      case 'td_open': {
        const align =
          token.attrGet('style')?.replace('text-align:', '') ?? 'left';
        this.html += `<${token.tag} align="${align}">`;
        break;
      }
      case 'th_close':
      case 'td_close':
        this.html += `</${token.tag}>`;
        this.text += ' ';
        break;
      case 'fence':
        this.addFence(token);
        break;
      case 'math_block':
        this.addFormula(token);
        break;
      case 'container_question_open':
        this.openQuestion(token, next);
        break;
      case 'container_question_close':
        this.openQuestionLine = null;
        this.closeBlock('details');
        break;
      case 'code_block':
        this.reportFault(
          'Indented code is not supported. Use a ```text block.',
        );
        break;
      case 'hr':
        this.reportFault('A horizontal rule is not supported. Use a heading.');
        break;
      default:
        if (token.nesting === 1) {
          this.html += `<${token.tag}>`;
        } else {
          this.closeBlock(token.tag);
        }
    }
  }

  private closeBlock(tag: string): void {
    this.html += `</${tag}>`;
    this.text += '\n';
  }

  private addInline(token: Token): Fragment {
    if (/^:::/m.test(token.content)) {
      this.reportFault(
        'Unexpected ":::". The only container is "::: question <text>".',
      );
    }
    const fragment = renderInline(token.children, this.line, this.context);
    this.html += fragment.html;
    this.text += fragment.text;
    return fragment;
  }

  private openHeading(tag: string, title: string): void {
    if (tag === 'h2') {
      this.html += `<h2 id="${this.createHeadingId(title)}">`;
    } else if (tag === 'h3') {
      this.html += '<h3>';
    } else {
      this.reportFault(`Heading level ${tag} is not supported. Use ## or ###.`);
    }
  }

  private createHeadingId(title: string): string {
    const slug =
      foldText(title)
        .match(/[a-z\d]+/g)
        ?.join('-') ?? 'section';
    let id = slug;
    for (let suffix = 2; this.headingIds.has(id); suffix++) {
      id = `${slug}-${suffix}`;
    }
    this.headingIds.add(id);
    return id;
  }

  private addFence({info, content}: Token): void {
    const language = info.trim();
    const code = content.replace(/\n$/, '');
    if (language === 'pseudocode') {
      this.html += `<pre>${highlightPseudocode(code)}</pre>`;
    } else if (language === 'text') {
      this.html += `<pre>${escapeHtml(code)}</pre>`;
      this.text += `${code}\n`;
    } else {
      this.reportFault(
        `A fenced block's language must be "pseudocode" or "text", not "${language}".`,
      );
    }
  }

  private addFormula({content: tex, map}: Token): void {
    const lastLine = this.sourceLines[map![1] - 1];
    if (!lastLine.trimEnd().endsWith('$$') || /\$\$|\n\s*\n/.test(tex.trim())) {
      this.reportFault(
        'Unclosed display formula. It must end with $$ at the end of a line, before any blank line.',
      );
      return;
    }
    try {
      const formula = compileFormula(tex, true);
      const widthEm = formula.width / UNITS_PER_EM;
      if (widthEm > MAX_DISPLAY_WIDTH_EM) {
        this.context.wideFormulas.push({line: this.line, widthEm});
      }
      this.context.formulas.push(formula);
      this.html += `<div data-formula="${formula.id}"></div>`;
      this.text += `${formula.text}\n`;
    } catch (error) {
      this.context.faults.push(createTexFault(tex, this.line, error));
    }
  }

  private addFigure(image: Token): void {
    const url = image.attrGet('src') ?? '';
    if (!url.startsWith(FIGURE_SCHEME)) {
      this.reportFault(`Image "${url}" is not of the form figure:<name>.`);
      return;
    }
    const name = url.slice(FIGURE_SCHEME.length);
    if (image.content.trim() === '') {
      this.reportFault(`Figure "${name}" has no caption.`);
    }
    if (this.context.figures.some(figure => figure.name === name)) {
      this.reportFault(`Figure "${name}" is used twice.`);
    }
    const assetId = escapeHtml(`${this.source.articleId}/${name}`);
    this.html += `<figure data-asset="${assetId}"><figcaption>`;
    const {text: caption} = this.addInline(image);
    this.closeBlock('figcaption');
    this.closeBlock('figure');
    this.context.figures.push({line: this.line, name, caption});
  }

  private openQuestion({info, map}: Token, next: Token): void {
    const question = info.trim().slice('question'.length).trim();
    const hasClosingLine = this.sourceLines[map![1]]?.trim().endsWith(':::');
    // The parser nests a question inside an earlier one that was left open.
    if (this.openQuestionLine !== null || !hasClosingLine) {
      this.context.faults.push({
        line: this.openQuestionLine ?? this.line,
        message: 'The question has no closing ":::" line.',
      });
    }
    if (question === '' || next.type === 'container_question_close') {
      this.reportFault(
        'A question needs its text after "::: question", and its answer below.',
      );
    }
    this.openQuestionLine = this.line;
    this.html += '<details><summary>';
    this.addInline(parser.parseInline(question, {})[0]);
    this.closeBlock('summary');
  }

  private reportFault(message: string): void {
    this.context.faults.push({line: this.line, message});
  }
}

export function renderMarkdown(
  source: MarkdownSource,
  context: RenderContext,
): Fragment {
  return new BlockRenderer(source, context).renderDocument();
}
