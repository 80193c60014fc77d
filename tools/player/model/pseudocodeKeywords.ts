// Only at the start and the end of a line, where these words cannot be prose.
const LINE_PATTERN =
  /^((?:(?:dla|każdego|każdej|dopóki|powtarzaj|aż|jeżeli|w przeciwnym razie|zwróć|funkcja|procedura|przerwij|zakończ|wypisz)(?:[ ,:]+|$))*)(.*?)( (?:wykonuj|to):?)?(\s*\/\/.*)?$/s;

export function splitKeywords(
  line: string,
): {text: string; isKeyword: boolean}[] {
  const [, opening = '', body = '', closing = '', comment = ''] =
    LINE_PATTERN.exec(line) ?? [];
  return [
    {text: opening, isKeyword: true},
    {text: body, isKeyword: false},
    {text: closing, isKeyword: true},
    {text: comment, isKeyword: false},
  ].filter(part => part.text !== '');
}
