import {formatCount as formatPolishCount} from '@shared/text/formatCount';

/** Formats `value` with a decimal comma, a true minus sign and no trailing zeros. */
export function formatDecimal(
  value: number | bigint,
  maxFractionDigits = 6,
): string {
  const text =
    typeof value === 'bigint' || Number.isSafeInteger(value)
      ? String(value)
      : value.toLocaleString('en-US', {
          useGrouping: false,
          maximumFractionDigits: maxFractionDigits,
        });
  return text.replace(/^-0$/, '0').replace('.', ',').replace('-', '−');
}

/** `formatCount(5, 'zamiana', 'zamiany', 'zamian')` is `5 zamian`. */
export function formatCount(
  count: number,
  one: string,
  few: string,
  many: string,
): string {
  return formatPolishCount(count, [one, few, many]);
}

const MAX_QUOTE_LENGTH = 20;

export function quoteText(text: string): string {
  const characters = [...text];
  const ellipsis = characters.length > MAX_QUOTE_LENGTH ? '…' : '';
  return `„${characters.slice(0, MAX_QUOTE_LENGTH).join('')}${ellipsis}”`;
}
