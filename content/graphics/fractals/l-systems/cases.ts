import {defineCases, formatLines, type TestCase} from '@cases';
import type {Rules} from './algorithm';
import {
  BINARY_TREE,
  DRAGON_CURVE,
  KOCH_SNOWFLAKE,
  PLANT,
  type LSystem,
} from './systems';

type Vector = [x: number, y: number];

function expandDepthFirst(word: string, rules: Rules, depth: number): string {
  if (depth === 0) {
    return word;
  }
  return Array.from(word, symbol =>
    expandDepthFirst(rules[symbol] ?? symbol, rules, depth - 1),
  ).join('');
}

function rotateVector([x, y]: Vector, degrees: number): Vector {
  const cos = Math.cos((degrees * Math.PI) / 180);
  const sin = Math.sin((degrees * Math.PI) / 180);
  return [x * cos - y * sin, x * sin + y * cos];
}

/** Uses recursive descent and a direction vector, not a stack and a heading. */
function listSegments(word: string, angle: number): number[][] {
  const segments: number[][] = [];
  let index = 0;

  function parseBranch([x, y]: Vector, direction: Vector): void {
    while (index < word.length) {
      const symbol = word[index++];
      if (symbol === ']') {
        return;
      }
      if (symbol === '[') {
        parseBranch([x, y], direction);
      } else if (symbol === '+' || symbol === '-') {
        direction = rotateVector(direction, symbol === '+' ? angle : -angle);
      } else if (symbol === 'F') {
        const start = [x, y];
        x += direction[0];
        y += direction[1];
        segments.push([...start, x, y]);
      }
    }
  }

  parseBranch([0, 0], [0, 1]);
  return segments;
}

function createCase(
  name: string,
  {axiom, rules, angle, generationCount}: LSystem,
): TestCase {
  const ruleLines = Object.entries(rules).map(rule => rule.join(' '));
  const word = expandDepthFirst(axiom, rules, generationCount);
  const segmentLines = listSegments(word, angle).map(segment =>
    segment.map(coordinate => coordinate.toFixed(4)),
  );
  return {
    name,
    input: formatLines([
      [generationCount, angle],
      axiom,
      ruleLines.length,
      ...ruleLines,
    ]),
    expected: formatLines([word, ...segmentLines]),
  };
}

export default defineCases({
  input:
    'W pierwszym wierszu liczba pokoleń $n$ i kąt w stopniach, w drugim aksjomat, w trzecim liczba reguł. Każda reguła zajmuje wiersz: znak inny niż nawias, a po spacji jego niepusty zamiennik. Aksjomat i zamienniki mają do 255 znaków i składają się z liter A–Z, plusów, minusów i poprawnie sparowanych nawiasów kwadratowych. Napis może rosnąć wykładniczo, a w żadnym pokoleniu nie powinien przekroczyć $100\\,000$ znaków.',
  output:
    'Napis po $n$ pokoleniach, a pod nim odcinki w kolejności rysowania: współrzędne początku i końca, z czterema cyframi po kropce.',
  tolerance: 1e-4,
  cases: [
    createCase('worked example', {...BINARY_TREE, generationCount: 2}),
    createCase('zero generations', {...BINARY_TREE, generationCount: 0}),
    createCase('nested brackets without rules', {
      axiom: 'F[+F[-F]F][]F',
      rules: {},
      angle: 90,
      generationCount: 3,
    }),
    createCase('simultaneous replacement', {
      axiom: 'A',
      rules: {A: 'AB', B: 'A'},
      angle: 0,
      generationCount: 8,
    }),
    createCase('closed curve', KOCH_SNOWFLAKE),
    createCase('mutually recursive rules', DRAGON_CURVE),
    createCase('large plant with a fractional angle', {
      ...PLANT,
      angle: 22.5,
      generationCount: 6,
    }),
  ],
});
