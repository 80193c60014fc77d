import sharp from 'sharp';
import {
  compileFormula,
  compileInlineFormula,
} from '@tools/compiler/formulas/compileFormula';
import {drawFlattened, drawOriginal} from './formulaImages';

const tex = String.raw;
/** Rounding to whole units moves an edge by a tenth of a pixel at most. */
const ALPHA_TOLERANCE = 96;

function rasterizeSvg(svg: string): Promise<Buffer> {
  return sharp(Buffer.from(svg)).extractChannel('alpha').raw().toBuffer();
}

describe('flattening', () => {
  test.each([
    ['fractions', tex`\sum_{i=1}^{n-1} i = \frac{n(n-1)}{2} + \binom{n}{k}`],
    ['roots', tex`\sqrt[3]{x^2+1} + \sqrt{\dfrac{\dfrac ab}{\dfrac cd}}`],
    [
      'cases',
      tex`\begin{cases} 1 & \text{gdy } n = 0 \\ n & \text{inaczej} \end{cases}`,
    ],
    [
      'matrices',
      tex`\begin{pmatrix}1&2\\3&4\\5&6\\7&8\end{pmatrix}\begin{bmatrix}1\\3\\5\\7\end{bmatrix}`,
    ],
    [
      'tall braces',
      tex`\left\{\begin{matrix}1\\2\\3\\4\\5\end{matrix}\right\|`,
    ],
    [
      'horizontal braces',
      tex`\underbrace{a+b+c+d+e}_{n} \overbrace{x+y+z+t+u}^{k}`,
    ],
    ['overline', tex`\overline{abc} + \underline{xyz}`],
    [
      'a framed array',
      tex`\begin{array}{|c|c:c|}\hline a&b&c\\\hline d&e&f\\\hline\end{array}`,
    ],
    [
      'an array with some rules',
      tex`\begin{array}{|r|l}\hline 12&2\\6&3\end{array}`,
    ],
    ['xrightarrow', tex`a \xrightarrow{\text{zamiana}} b`],
    ['rules that cross glyphs', tex`\boxed{x} \cancel{8} \bcancel{8}`],
    [
      'Polish letters',
      tex`\text{ąćęłńóśźż ĄĆĘŁŃÓŚŹŻ} \textbf{żółć} \textit{żółć}`,
    ],
    ['overhanging italics', 'p + f'],
  ])('draws %s as MathJax does', async (_name, source) => {
    const formula = compileFormula(source, true);
    const expected = await rasterizeSvg(drawOriginal(source, formula));
    const actual = await rasterizeSvg(drawFlattened(formula));
    const differentPixels = expected.filter(
      (alpha, index) => Math.abs(alpha - actual[index]) > ALPHA_TOLERANCE,
    );
    expect(expected.includes(255)).toBe(true);
    expect(differentPixels.length).toBe(0);
  });

  test('writes outlines as relative commands with integer coordinates', () => {
    const {placements} = compileFormula(
      tex`x^{\frac{a}{\overline{bcd}}}`,
      false,
    );
    for (const {glyph} of placements) {
      expect(glyph.outline).toMatch(/^m[mlhvcsqtz\d -]+z$/);
    }
  });
});

describe('the plain-text reading', () => {
  test.each([
    ['O(n^2)', 'O(n²)'],
    [tex`a \le b`, 'a ≤ b'],
    [tex`\frac{n(n-1)}{2}`, '(n(n−1))/2'],
    [tex`\frac12 n`, '1/2 n'],
    [tex`O((n+m) \log n)`, 'O((n+m) log n)'],
    [tex`\lfloor \log_2 n \rfloor`, '⌊log₂ n⌋'],
    [tex`\operatorname{NWD}(b, a \bmod b)`, 'NWD(b, a mod b)'],
    [tex`a_0, \dots, a_{n-1}`, 'a₀, …, aₙ₋₁'],
    ['2^{n/2}', '2^(n/2)'],
    ['0{,}5', '0,5'],
    [tex`\sqrt{n+1} \in \mathbb{N}`, '√(n+1) ∈ ℕ'],
    [tex`\binom{n}{k}`, '(n po k)'],
    [tex`\overbrace{a+a}^{k}`, 'a+a (k)'],
    [tex`\underline{\overline{ab}}`, 'ab\u0304'],
    [tex`\begin{bmatrix}1&2\\3&4\end{bmatrix}`, '[1 2; 3 4]'],
  ])('of %s is %s', (source, expected) => {
    expect(compileFormula(source, false).text).toBe(expected);
  });
});

describe('an inline formula', () => {
  const longEquation = 'T(n) + T(n+1) = 2T(n-1) + 1';

  function readPieces(source: string, punctuation?: string): string[] {
    return compileInlineFormula(source, punctuation).pieces.map(
      piece => piece.text,
    );
  }

  test('stays whole when it is short', () => {
    expect(readPieces('a + b = c')).toEqual(['a+b = c']);
  });

  test('splits after a relation rather than an operator', () => {
    expect(readPieces(longEquation)).toEqual(['T(n)+T(n+1) =', '2T(n−1)+1']);
  });

  test('splits a long list after a comma', () => {
    expect(readPieces('[10, 20, 30, 40, 50, 60, 70, 80]')).toEqual([
      '[10, 20, 30, 40,',
      '50, 60, 70, 80]',
    ]);
  });

  test('keeps its total width when split', () => {
    const [first, second] = compileInlineFormula(longEquation).pieces;
    expect(first.width + second.width).toBe(
      compileFormula(longEquation, false).width,
    );
  });

  test('takes punctuation into its last piece', () => {
    expect(readPieces(longEquation, '.')).toEqual([
      'T(n)+T(n+1) =',
      '2T(n−1)+1.',
    ]);
  });

  test('is refused when a piece is wider than 13 em', () => {
    expect(() => compileInlineFormula(tex`\sqrt{a+b+c+d+e+f+g+h+i+j}`)).toThrow(
      'use a display formula',
    );
  });
});

test.each([
  [tex`\unknown`, 'Undefined control sequence'],
  [tex`\text{\unknown}`, 'Undefined control sequence'],
  [tex`\frac{1}{2`, 'Missing close brace'],
  [tex`\text{漢}`, 'no glyph for "漢"'],
  [tex`x \tag{1}`, 'not supported'],
  [tex`\DeclareMathOperator{\nwd}{NWD} \nwd`, 'each formula stands alone'],
  ['50% + 1', 'starts a TeX comment'],
  [tex`\quad`, 'empty'],
])('%s is an error', (source, message) => {
  expect(() => compileFormula(source, true)).toThrow(message);
});
