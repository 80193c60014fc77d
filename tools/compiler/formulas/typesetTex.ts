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
  if (/(?<!\\)%/.test(tex)) {
    throw new Error('% starts a TeX comment; write \\%');
  }
  const container = mathDocument.convert(tex, {display: isDisplay});
  const [svg] = getChildElements(container);
  if (!svg.attributes.viewBox) {
    throw new Error('Full-width layout (\\tag, multline) is not supported');
  }
  return {svg, mathml: outputJax.math.root};
}
