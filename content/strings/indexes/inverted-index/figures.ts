import {
  addLegend,
  drawArrayRows,
  drawBuckets,
  drawSteps,
  type Drawing,
  type Tone,
} from '@kit';
import {RECIPES} from './recipes';

const QUERY = ['jajka', 'mąka', 'ser'];

function buildIndex(documents: string[]): Map<string, number[]> {
  const lists = new Map<string, number[]>();
  for (const [id, document] of documents.entries()) {
    for (const word of new Set(document.split(' '))) {
      lists.set(word, [...(lists.get(word) ?? []), id]);
    }
  }
  return lists;
}

const postings = buildIndex(RECIPES);
const words = [...postings.keys()].sort((a, b) => a.localeCompare(b, 'pl'));
const wordTones = words.map<Tone>(word =>
  QUERY.includes(word) ? 'primary' : 'neutral',
);

export const postingLists = drawBuckets(
  words.map(word => postings.get(word)!),
  {labels: words, bucketTones: wordTones, tones: row => wordTones[row]},
);

function createRow(word: string, currentIndex: number, common: number[]) {
  const values = postings.get(word)!;
  const tones = values.map((id, index): Tone => {
    if (common.includes(id)) {
      return 'success';
    }
    if (index === currentIndex) {
      return 'warning';
    }
    return index < currentIndex ? 'muted' : 'neutral';
  });
  return {label: word, values, tones};
}

function drawIntersection(firstWord: string, secondWord: string): Drawing {
  const first = postings.get(firstWord)!;
  const second = postings.get(secondWord)!;
  const common: number[] = [];
  const steps = [];
  let i = 0;
  let j = 0;
  while (i < first.length && j < second.length) {
    const smaller = Math.min(first[i], second[j]);
    const isMatch = first[i] === second[j];
    if (isMatch) {
      common.push(smaller);
    }
    steps.push({
      label: `${isMatch ? 'zapisujemy' : 'pomijamy'} ${smaller}`,
      drawing: drawArrayRows(
        [createRow(firstWord, i, common), createRow(secondWord, j, common)],
        {cellWidth: 25, cellHeight: 28, maxWidth: 153},
      ),
    });
    if (first[i] === smaller) {
      i++;
    }
    if (second[j] === smaller) {
      j++;
    }
  }
  return drawSteps(steps, {columns: 2});
}

export const intersection = addLegend(drawIntersection('ser', 'mąka'), [
  {tone: 'warning', label: 'porównywane'},
  {tone: 'success', label: 'wspólne'},
]);
