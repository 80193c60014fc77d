import {drawTable, drawTree} from '@kit';

const TEXT = 'tatataktamtakatak';
const HIGHLIGHTED_PHRASE = 'taka';

/** Returns the phrases by their numbers, starting with the empty phrase. */
function splitIntoPhrases(text: string): string[] {
  const result = [''];
  let phrase = '';
  for (let index = 0; index < text.length; index++) {
    phrase += text[index];
    if (!result.includes(phrase) || index === text.length - 1) {
      result.push(phrase);
      phrase = '';
    }
  }
  return result;
}

const phrases = splitIntoPhrases(TEXT);

const tableRows = phrases.slice(1).map((phrase, index) => {
  const prefix = phrase.slice(0, -1);
  const pair = `(${phrases.indexOf(prefix)},${phrase.slice(-1)})`;
  return [index + 1, phrase, prefix || '–', pair];
});

export const phraseTable = drawTable(tableRows, {
  headers: ['numer', 'fraza', 'znana część', 'para'],
  align: ['center', 'left', 'left', 'center'],
  font: [undefined, 'mono', 'mono', 'mono'],
  tones: row => row === tableRows.length - 1 && 'warning',
});

const trieNodes = [...new Set(phrases.slice(1))];

function getPathTone(phrase: string): 'primary' | undefined {
  return HIGHLIGHTED_PHRASE.startsWith(phrase) ? 'primary' : undefined;
}

export const phraseTrie = drawTree<string>('', {
  children: parent => trieNodes.filter(node => node.slice(0, -1) === parent),
  labels: phrase => phrases.indexOf(phrase),
  notes: phrase => (phrase === '' ? 'pusta' : `„${phrase}”`),
  tones: getPathTone,
  edges: phrase => ({label: phrase.slice(-1), tone: getPathTone(phrase)}),
});
