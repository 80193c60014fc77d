import {quoteText} from '../model/formatting';
import {InputError} from '../model/InputError';

const INTEGER_PATTERN = /^[-+]?\d+$/;
const REAL_PATTERN = /^[-+]?(\d+[.,]?\d*|[.,]\d+)(e[-+]?\d+)?$/i;
const GROUPED_DIGITS_PATTERN = /^[-+]?\d{1,3}(\s\d{3})+([.,]\d+)?$/;

export function normalizeMinus(text: string): string {
  return text.replace(/[−–—]/g, '-');
}

function normalizeNumber(text: string): string {
  const token = normalizeMinus(text).trim().replace(/^-\s+/, '-');
  if (token === '') {
    throw new InputError('Wpisz liczbę.');
  }
  return GROUPED_DIGITS_PATTERN.test(token) ? token.replace(/\s/g, '') : token;
}

export function parseBigInteger(text: string): bigint {
  const token = normalizeNumber(text);
  if (!INTEGER_PATTERN.test(token)) {
    throw new InputError(
      `${quoteText(text.trim())} nie jest liczbą całkowitą.`,
    );
  }
  return BigInt(token);
}

export function parseInteger(text: string): number {
  return Number(parseBigInteger(text));
}

export function parseReal(text: string): number {
  const token = normalizeNumber(text);
  if (!REAL_PATTERN.test(token)) {
    throw new InputError(`${quoteText(text.trim())} nie jest liczbą.`);
  }
  return Number(token.replace(',', '.'));
}

/** With `hasDecimalComma`, a token's only comma between digits is not a separator. */
export function splitTokens(text: string, hasDecimalComma = false): string[] {
  return text
    .split(/,?[\s;()[\]{}]+|,$/)
    .flatMap(token =>
      hasDecimalComma && /^[^.,]*\d,\d[^.,]*$/.test(token)
        ? token
        : token.split(','),
    )
    .filter(token => token !== '');
}

export function parseNumbers(text: string, real = false): number[] {
  return splitTokens(text, real).map(real ? parseReal : parseInteger);
}

/** Rows end at a new line, a semicolon or a closing bracket. */
export function splitRows(text: string): string[] {
  return text
    .split(/[\n;)\]}]/)
    .map(row => row.replace(/^[\s,([{]+|[\s,]+$/g, ''))
    .filter(row => row !== '');
}

/** Like `splitRows`, but commas also end rows when they separate groups, as in `1 2, 3 4`. */
export function splitTuples(text: string, hasDecimalComma = false): string[] {
  return splitRows(text).flatMap(row => {
    const groups = row
      .split(hasDecimalComma ? /,\s/ : ',')
      .map(group => group.trim());
    return groups.some(group => /\s/.test(group))
      ? groups.filter(group => group !== '')
      : row;
  });
}

/** Parses a row of two or more numbers, where a lone `1,2` can only be a pair. */
export function parseTuple(row: string, real = false): number[] {
  return splitTokens(row, real && /\s/.test(row)).map(
    real ? parseReal : parseInteger,
  );
}

/** Reads the numbers of a test case's input, which white space separates. */
export function readNumbers(text: string): number[] {
  return (text.match(/\S+/g) ?? []).map(Number);
}
