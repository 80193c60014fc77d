import {compileInlineFormula} from '../formulas/compileFormula';
import {escapeHtml, type Token} from './parser';
import {
  createTexFault,
  type Fragment,
  type RenderContext,
} from './renderContext';

const ARTICLE_SCHEME = 'article:';
const LEADING_PUNCTUATION = /^[.,;:?!]+/;
const SPACE_AFTER_ONE_LETTER_WORD = /(?<=(?:^|[\s(„])[aiouwz]) /gi;
const NO_BREAK_SPACE = '\u00A0';
/** Stands for a formula or code span, so that `$i$` is not taken for a word. */
const OBJECT_REPLACEMENT = '\uFFFC';

function getLeadingPunctuation(token: Token | undefined): string {
  return token?.type === 'text'
    ? (LEADING_PUNCTUATION.exec(token.content)?.[0] ?? '')
    : '';
}

class InlineRenderer {
  private html = '';
  private text = '';
  private precedingProse = '';

  constructor(
    private line: number,
    private readonly context: RenderContext,
  ) {}

  renderTokens(tokens: Token[]): Fragment {
    tokens.forEach((token, index) =>
      this.addToken(token, tokens[index - 1], tokens[index + 1]),
    );
    return {html: this.html, text: this.text};
  }

  private addToken(token: Token, previous?: Token, next?: Token): void {
    switch (token.type) {
      case 'text':
        if (token.content.includes('$')) {
          this.reportFault(
            'Unmatched $. Write $x$ with no space inside the dollars, $$ on a line of its own, \\vert for | in a table, and \\$ for a dollar sign.',
          );
        }
        this.addProse(
          previous?.type === 'math_inline'
            ? token.content.replace(LEADING_PUNCTUATION, '')
            : token.content,
        );
        break;
      case 'text_special':
        this.addProse(token.content);
        break;
      case 'softbreak':
        this.addProse(' ');
        this.line++;
        break;
      case 'hardbreak':
        this.html += '<br>';
        this.text += '\n';
        this.precedingProse = '';
        this.line++;
        break;
      case 'code_inline':
        this.addObject(
          `<code>${escapeHtml(token.content)}</code>`,
          token.content,
        );
        break;
      case 'math_inline':
        this.addFormula(token.content, getLeadingPunctuation(next));
        this.line += token.content.split('\n').length - 1;
        break;
      case 'link_open':
        this.openLink(token.attrGet('href') ?? '');
        break;
      case 'image':
        this.reportFault(
          'A figure needs a paragraph of its own, between blank lines.',
        );
        break;
      default:
        this.html += token.nesting === 1 ? `<${token.tag}>` : `</${token.tag}>`;
    }
  }

  private addProse(prose: string): void {
    // The one-letter word may be in an earlier token than the space after it.
    this.precedingProse = (this.precedingProse + prose).replace(
      SPACE_AFTER_ONE_LETTER_WORD,
      NO_BREAK_SPACE,
    );
    this.html += escapeHtml(
      this.precedingProse.slice(this.precedingProse.length - prose.length),
    );
    this.text += prose;
  }

  private addObject(html: string, text: string): void {
    this.html += html;
    this.text += text;
    this.precedingProse = OBJECT_REPLACEMENT;
  }

  private addFormula(tex: string, punctuation: string): void {
    try {
      const {pieces, text} = compileInlineFormula(tex, punctuation);
      this.context.formulas.push(...pieces);
      this.addObject(
        pieces.map(({id}) => `<span data-formula="${id}"></span>`).join(''),
        text,
      );
    } catch (error) {
      this.context.faults.push(createTexFault(tex, this.line, error));
    }
  }

  private openLink(href: string): void {
    if (href.startsWith(ARTICLE_SCHEME)) {
      this.context.links.push({
        line: this.line,
        articleId: href.slice(ARTICLE_SCHEME.length),
      });
    } else {
      this.reportFault(
        `Link "${href}" is not of the form article:<id>. The app is offline.`,
      );
    }
    this.html += `<a href="${escapeHtml(href)}">`;
  }

  private reportFault(message: string): void {
    this.context.faults.push({line: this.line, message});
  }
}

/** Renders the inline `tokens` that start on `line`. */
export function renderInline(
  tokens: Token[] | null,
  line: number,
  context: RenderContext,
): Fragment {
  return new InlineRenderer(line, context).renderTokens(tokens ?? []);
}
