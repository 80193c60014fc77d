import type {LiteElement} from '@mathjax/src/js/adaptors/lite/Element.js';
import {liteAdaptor} from '@mathjax/src/js/adaptors/liteAdaptor.js';
import type {MmlNode} from '@mathjax/src/js/core/MmlTree/MmlNode.js';
import {RegisterHTMLHandler} from '@mathjax/src/js/handlers/html.js';
import {TeX} from '@mathjax/src/js/input/tex.js';
import '@mathjax/src/js/input/tex/ams/AmsConfiguration.js';
import '@mathjax/src/js/input/tex/boldsymbol/BoldsymbolConfiguration.js';
import '@mathjax/src/js/input/tex/cancel/CancelConfiguration.js';
import '@mathjax/src/js/input/tex/mathtools/MathtoolsConfiguration.js';
import '@mathjax/src/js/input/tex/textmacros/TextMacrosConfiguration.js';
import {mathjax} from '@mathjax/src/js/mathjax.js';
import {SVG} from '@mathjax/src/js/output/svg.js';

export interface TypesetFormula {
  svg: LiteElement;
  mathml: MmlNode;
}

const UNESCAPED_PERCENT = /(?<!\\)%/;
/** These outlive their formula, so the output would depend on the build order. */
const STATEFUL_MACRO = /\\(Declare\w+|label|mathtoolsset|newcolumntype)\b/;

// The font loads ranges such as the Polish letters on first use.
mathjax.asyncLoad = require;
mathjax.asyncIsSynchronous = true;

export const adaptor = liteAdaptor();
RegisterHTMLHandler(adaptor);

const outputJax = new SVG({fontCache: 'none', linebreaks: {inline: false}});
const mathDocument = mathjax.document('', {
  InputJax: new TeX({
    packages: [
      'base',
      'ams',
      'boldsymbol',
      'cancel',
      'mathtools',
      'textmacros',
    ],
    formatError: (_jax: unknown, error: unknown) => {
      throw error;
    },
  }),
  OutputJax: outputJax,
});

export function getChildElements(element: LiteElement): LiteElement[] {
  return element.children.filter(child => 'children' in child);
}

/** Throws when `tex` is invalid. */
export function typesetTex(tex: string, isDisplay: boolean): TypesetFormula {
  if (UNESCAPED_PERCENT.test(tex)) {
    throw new Error('% starts a TeX comment; write \\%');
  }
  const statefulMacro = STATEFUL_MACRO.exec(tex);
  if (statefulMacro) {
    throw new Error(
      `${statefulMacro[0]} is not supported: each formula stands alone`,
    );
  }
  const container = mathDocument.convert(tex, {display: isDisplay});
  const [svg] = getChildElements(container);
  if (!svg.attributes.viewBox) {
    throw new Error(
      '\\tag, multline and an inline \\\\ are not supported; use aligned in a display formula',
    );
  }
  return {svg, mathml: outputJax.math.root};
}
