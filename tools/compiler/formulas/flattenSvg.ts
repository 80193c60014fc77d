import type {LiteElement} from '@mathjax/src/js/adaptors/lite/Element.js';
import svgpath from 'svgpath';
import type {Glyph, Placement} from '../compiledArticle';
import {outlineLine, outlineRect} from './ruleOutlines';
import {adaptor, getChildElements} from './typesetTex';

/** One top-level node of a formula, such as a letter or a whole fraction. */
export interface Atom {
  left: number;
  /** Includes the space before the next atom. */
  right: number;
  /** y points down, and is 0 on the baseline. */
  placements: Placement[];
}

interface Transform {
  x: number;
  y: number;
  scaleX: number;
  scaleY: number;
}

const ROOT_TRANSFORM: Transform = {x: 0, y: 0, scaleX: 1, scaleY: -1};

const glyphCache = new Map<string, Glyph>();

function applyTranslation(
  transform: Transform,
  x: number,
  y: number,
): Transform {
  return {
    ...transform,
    x: transform.x + x * transform.scaleX,
    y: transform.y + y * transform.scaleY,
  };
}

function getTransform(element: LiteElement, parent: Transform): Transform {
  const attribute: string = element.attributes.transform ?? '';
  let transform = parent;
  for (const [, name, values] of attribute.matchAll(/(\w+)\(([^)]*)\)/g)) {
    const [first, second] = values
      .trim()
      .split(/[\s,]+/)
      .map(Number);
    if (name === 'translate') {
      transform = applyTranslation(transform, first, second ?? 0);
    } else if (name === 'scale') {
      transform = {
        ...transform,
        scaleX: transform.scaleX * first,
        scaleY: transform.scaleY * (second ?? first),
      };
    } else {
      throw new Error(`The SVG transform ${name}() is not supported`);
    }
  }
  return transform;
}

function getViewBox(svg: LiteElement): number[] {
  return svg.attributes.viewBox.split(' ').map(Number);
}

function createGlyph(pathData: string, scaleX: number, scaleY: number): Glyph {
  // Rounding relative coordinates would add their errors up along the contour.
  const path = svgpath(pathData).abs().scale(scaleX, scaleY).round(0);
  const xs: number[] = [];
  const ys: number[] = [];
  // A font has an on-curve point at each extremum, so control points are skipped.
  path.iterate((_segment, index, x, y) => {
    if (index > 0) {
      xs.push(x);
      ys.push(y);
    }
  });
  return {
    outline: path.rel().toString().replace(/^M/, 'm'),
    bounds: {
      left: Math.min(...xs),
      top: Math.min(...ys),
      right: Math.max(...xs),
      bottom: Math.max(...ys),
    },
  };
}

function placePath(
  pathData: string,
  {x, y, scaleX, scaleY}: Transform,
): Placement[] {
  if (!pathData) {
    return [];
  }
  const key = `${scaleX} ${scaleY} ${pathData}`;
  const glyph = glyphCache.get(key) ?? createGlyph(pathData, scaleX, scaleY);
  glyphCache.set(key, glyph);
  return [{glyph, x: Math.round(x), y: Math.round(y)}];
}

/**
 * MathJax stretches a delimiter's extender too far and clips it with a nested
 * <svg>. Extenders are straight bars, so clamping their points equals clipping.
 */
function flattenExtender(svg: LiteElement, transform: Transform): Placement[] {
  const [clipX, clipY, width, height] = getViewBox(svg);
  const origin = applyTranslation(
    transform,
    Number(svg.attributes.x),
    Number(svg.attributes.y),
  );
  return getChildElements(svg).flatMap(({attributes}) => {
    let clampedPath = '';
    svgpath(attributes.d)
      .transform(attributes.transform ?? '')
      .translate(-clipX, -clipY)
      .abs()
      .iterate(([command, ...coordinates]) => {
        const clamped = coordinates.map((value, index) => {
          const isY = command === 'V' || index % 2 === 1;
          return Math.min(Math.max(value, 0), isY ? height : width);
        });
        clampedPath += command + clamped.join(' ');
      });
    return placePath(clampedPath, origin);
  });
}

function flattenElement(element: LiteElement, parent: Transform): Placement[] {
  const transform = getTransform(element, parent);
  switch (element.kind) {
    case 'g':
      return getChildElements(element).flatMap(child =>
        flattenElement(child, transform),
      );
    case 'path':
      return placePath(element.attributes.d, transform);
    case 'rect':
      return placePath(outlineRect(element), transform);
    case 'line':
      return placePath(outlineLine(element), transform);
    case 'svg':
      return flattenExtender(element, transform);
    case 'text':
      throw new Error(
        `The math font has no glyph for "${adaptor.textContent(element)}"`,
      );
    default:
      throw new Error(`The SVG element <${element.kind}> is not supported`);
  }
}

/** Turns MathJax's SVG into filled outlines, grouped by top-level node. */
export function flattenSvg(svg: LiteElement): Atom[] {
  const [, , width] = getViewBox(svg);
  const [flippedGroup] = getChildElements(svg);
  const [mathGroup] = getChildElements(flippedGroup);
  const transform = getTransform(mathGroup, ROOT_TRANSFORM);
  const elements = getChildElements(mathGroup);
  const offsets = elements.map((element, index) =>
    index === 0 ? 0 : Math.round(getTransform(element, transform).x),
  );
  return elements.map((element, index) => ({
    left: offsets[index],
    right: offsets[index + 1] ?? Math.round(width),
    placements: flattenElement(element, transform),
  }));
}
