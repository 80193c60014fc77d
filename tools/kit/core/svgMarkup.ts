import type {Paint} from './types';

export type Attributes = Record<string, string | number | undefined>;

export function formatCoordinate(value: number): string {
  return String(Math.round(value * 100) / 100);
}

export function formatPaint(paint: Paint | undefined): string | undefined {
  return paint === undefined || paint.startsWith('#')
    ? paint
    : `var(--${paint})`;
}

export function formatAttributes(attributes: Attributes): string {
  return Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(
      ([name, value]) =>
        ` ${name}="${typeof value === 'number' ? formatCoordinate(value) : value}"`,
    )
    .join('');
}

export function formatElement(
  tag: string,
  attributes: Attributes,
  content?: string,
): string {
  const opening = `<${tag}${formatAttributes(attributes)}`;
  return content === undefined
    ? `${opening}/>`
    : `${opening}>${content}</${tag}>`;
}

/**
 * react-native-svg decodes no entities, but reads CDATA as browsers do.
 * Browsers collapse leading, trailing and repeated spaces, and it does not, so
 * those become no-break spaces.
 */
export function escapeText(text: string): string {
  const spaced = text.replace(/^ +| +$| {2,}/g, spaces =>
    '\u00a0'.repeat(spaces.length),
  );
  if (!/[<&]|]]>/.test(spaced)) {
    return spaced;
  }
  return `<![CDATA[${spaced.replace(/]]>/g, ']]]]><![CDATA[>')}]]>`;
}
