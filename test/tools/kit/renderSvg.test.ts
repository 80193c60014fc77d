import {chromium, type Browser} from '@playwright/test';
import {buildSync} from 'esbuild';
import type {XmlAST, parse} from 'react-native-svg';
import {ORIGIN, drawLine, drawRect, drawText, renderSvg} from '@kit';
import {findChromium} from '@tools/library/chromium';
import {PROJECT_ROOT} from '@tools/library/paths';
import {evaluateModule} from './evaluateModule';

const SPECIAL_TEXTS = [
  'a < b',
  'a && b',
  'a > b',
  '"a" \'b\'',
  '&lt;',
  't[p[i]]>0',
  '</text>',
];

describe('react-native-svg', () => {
  // The package's web entry has the same parser, and loads without a native runtime.
  const {outputFiles} = buildSync({
    stdin: {
      contents: "export {parse} from 'react-native-svg';",
      resolveDir: PROJECT_ROOT,
    },
    alias: {'react-native': 'react-native-web'},
    resolveExtensions: ['.web.js', '.js'],
    bundle: true,
    format: 'cjs',
    write: false,
  });
  const library = evaluateModule<{parse: typeof parse}>(outputFiles[0].text);

  function getTextContent(node: XmlAST | string): string {
    return typeof node === 'string'
      ? node
      : node.children.map(getTextContent).join('');
  }

  test.each(SPECIAL_TEXTS)('parses the label %s unchanged', text => {
    const middleware = jest.fn((root: XmlAST) => ({...root}));
    library.parse(renderSvg(drawText(text, ORIGIN)).svg, middleware);
    expect(getTextContent(middleware.mock.calls[0][0])).toBe(text);
  });
});

describe('a browser', () => {
  let browser: Browser;

  beforeAll(async () => {
    browser = await chromium.launch({executablePath: findChromium()});
  });
  afterAll(() => browser.close());

  async function renderLabels(
    texts: string[],
  ): Promise<{text: string | null; glyphCount: number}[]> {
    const page = await browser.newPage();
    await page.setContent(
      texts.map(text => renderSvg(drawText(text, ORIGIN)).svg).join(''),
    );
    return page.$$eval('text', (labels: SVGTextElement[]) =>
      labels.map(label => ({
        text: label.textContent,
        glyphCount: label.getNumberOfChars(),
      })),
    );
  }

  test('parses labels with markup characters unchanged', async () => {
    const labels = await renderLabels(SPECIAL_TEXTS);
    expect(labels.map(({text}) => text)).toEqual(SPECIAL_TEXTS);
  });

  test('keeps leading and repeated spaces', async () => {
    const [label] = await renderLabels(['  a   b']);
    expect(label.glyphCount).toBe(7);
  });
});

test('a tone becomes color roles', () => {
  const {svg} = renderSvg(
    drawRect({...ORIGIN, width: 9, height: 9}, {tone: 'success'}),
  );
  expect(svg).toContain('fill="var(--success-fill)" stroke="var(--success)"');
});

test('the size is whole and includes a thick stroke', () => {
  const line = drawLine(ORIGIN, {x: 10.2, y: 0}, {strokeWidth: 6});
  expect(renderSvg(line)).toMatchObject({width: 17, height: 6});
});

test('a sign that Inter lacks is set in the monospaced font', () => {
  expect(renderSvg(drawText('x ∈ A', ORIGIN)).svg).toContain(
    'font-family="NotoSansMono-Regular">∈<',
  );
});
