import {escapeHtml} from './parser';

const KEYWORDS = new Set([
  'dla',
  'każdego',
  'każdej',
  'wykonuj',
  'dopóki',
  'powtarzaj',
  'aż',
  'jeżeli',
  'w przeciwnym razie',
  'zwróć',
  'funkcja',
  'procedura',
  'przerwij',
  'zakończ',
  'wypisz',
  'oraz',
  'lub',
]);

/** A comment, a string, a word (`v.lewy` is one), or any other character. */
const TOKEN =
  /\/\/.*|"[^"]*"|„[^”]*”|w przeciwnym razie|[\p{L}\d_]+(?:\.[\p{L}\d_]+)*|./gu;
const COUNTING_LOOP = /(?:^|\s)dla \S+ ?(?:od |=|←)/;

/** `before` and `after` are the rest of the line, around `token`. */
function isKeyword(token: string, before: string, after: string): boolean {
  switch (token) {
    case 'od':
      return /(?:^|\s)dla \S+ $/.test(before);
    case 'do':
      return COUNTING_LOOP.test(before) && !/ (?:do|wykonuj) /.test(before);
    case 'to': {
      const statement = after.replace(/\/\/.*/, '').trim();
      const isInCondition = /jeżeli (?!.* to )/.test(before);
      // In "jeżeli v to liść to", only the last one is syntax.
      return statement === '' || (isInCondition && !statement.endsWith(' to'));
    }
    default:
      return KEYWORDS.has(token);
  }
}

function highlightLine(line: string): string {
  return line.replace(TOKEN, (token, offset: number) =>
    isKeyword(token, line.slice(0, offset), line.slice(offset + token.length))
      ? `<b>${token}</b>`
      : escapeHtml(token),
  );
}

/** Returns `source` as HTML, with its Polish keywords in <b>. */
export function highlightPseudocode(source: string): string {
  return source.split('\n').map(highlightLine).join('\n');
}
